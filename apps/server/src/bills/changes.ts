import { problems } from '@smart-community/core/api/problem';
import {
  billApi,
  billLabel,
  billProblems,
  billStateProblems,
  itemKey,
  type Bill,
  type BillStatus,
} from '@smart-community/core/bills/api';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import { audit } from '../audit/record';
import { notify, notifyStaff } from '../inbox/notify';
import { getUnit } from '../people/units';
import type { Caller } from '../platform/caller';
import { isUniqueViolation, refuseOn, takeTurn, type Row, type Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { idOfNew, insertOnce } from '../retries';
import { announceBill, findDebtors, payersOf } from './debtors';
import { getBill, presentBill, type BillRow } from './queries';
import { reaches, reachOf } from './reach';

const noClaim = { claimedAt: null, claimedBy: null, claimNote: '' };

/** What the audit trail says that the office did, and what the household is told. */
const news = {
  create: [phrase('Issued a bill', '开具了账单'), phrase('A new bill', '新账单')],
  update: [phrase('Corrected a bill', '更正了账单'), phrase('A bill was corrected', '账单已更正')],
  paid: [phrase('Marked a bill paid', '确认了账单已缴'), phrase('Your payment is confirmed', '缴费已确认')],
  reject: [
    phrase('Turned down a payment claim', '驳回了缴费申报'),
    phrase('Your payment was not confirmed', '缴费未获确认'),
  ],
  reopen: [
    phrase('Marked a paid bill unpaid', '将已缴账单改为未缴'),
    phrase('A bill is unpaid again', '账单已改为未缴'),
  ],
  void: [phrase('Voided a bill', '作废了账单'), phrase('A bill was voided', '账单已作废')],
} satisfies Record<string, [Phrase, Phrase]>;
type Step = keyof typeof news;

const describe = (bill: BillRow): Phrase => joinPhrases([unitLabel(bill), billLabel(bill)]);

async function lockBill(tx: Tx, { communityId }: Caller, id: string): Promise<BillRow> {
  await takeTurn(tx, 'bills', id);
  return getBill(tx, communityId, id);
}

async function move(
  tx: Tx,
  bill: BillRow,
  from: BillStatus[],
  change: Partial<Row<'bills'>>,
): Promise<BillRow> {
  if (!from.includes(bill.status)) throw billStateProblems[bill.status]();
  await tx
    .updateTable('bills')
    .set(change)
    .where('id', '=', bill.id)
    .execute()
    .catch(refuseOn(isUniqueViolation, billProblems.exists));
  return { ...bill, ...change };
}

export function addBillChanges(server: Server): void {
  const { router, store } = server;

  async function record(
    tx: Tx,
    caller: Caller,
    step: Step,
    bill: BillRow,
    claimant: string | null = null,
  ): Promise<Bill> {
    const [deed, title] = news[step];
    const body = joinPhrases([describe(bill), step !== 'update' && bill.officeNote]);
    await audit(tx, caller, joinPhrases([deed, body], ': '));
    await notify(server, tx, {
      communityId: bill.communityId,
      userIds: [...(await payersOf(tx, [bill])), ...(claimant ? [claimant] : [])],
      topic: 'office',
      title,
      body,
      link: { screen: 'Bill', params: { id: bill.id } },
    });
    await announceBill(server, tx, bill);
    return presentBill(bill);
  }

  function decide(
    caller: Caller,
    id: string,
    step: Step,
    from: BillStatus[],
    change: Partial<Row<'bills'>>,
  ): Promise<Bill> {
    return store.write(async tx => {
      const before = await lockBill(tx, caller, id);
      const stamped = change.status === 'paid' ? { ...change, paidAt: tx.now } : change;
      return record(tx, caller, step, await move(tx, before, from, stamped), before.claimedBy);
    });
  }

  router.add(billApi.create, ({ caller, body: { requestId, ...facts } }) =>
    store.write(async tx => {
      const { communityId } = caller;
      const id = idOfNew('bill', caller, requestId);
      await getUnit(tx, communityId, facts.unitId);
      await takeTurn(tx, 'units', facts.unitId);
      const occupancyId = (await findDebtors(tx, communityId, [facts.unitId]))(facts.unitId, facts.period);
      const isNew = await insertOnce(tx, caller, 'bills', {
        ...facts,
        id,
        occupancyId,
        itemKey: itemKey(facts.item),
      }).catch(refuseOn(isUniqueViolation, billProblems.exists));
      const bill = await getBill(tx, communityId, id);
      return isNew ? record(tx, caller, 'create', bill) : presentBill(bill);
    }),
  );

  router.add(billApi.claim, ({ caller, params, body }) =>
    store.write(async tx => {
      const before = await lockBill(tx, caller, params.id);
      if (!reaches(await reachOf(tx, caller), before)) throw problems.notFound();
      // A retry, or a second person in the household.
      if (before.status === 'claimed') return presentBill(before);
      const bill = await move(tx, before, ['unpaid'], {
        status: 'claimed',
        claimedAt: tx.now,
        claimedBy: caller.userId,
        claimNote: body.note,
        officeNote: '',
      });
      await notifyStaff(server, tx, {
        communityId: bill.communityId,
        permission: 'bills.manage',
        topic: 'office',
        title: phrase('A payment awaits confirmation', '有缴费待确认'),
        body: describe(bill),
        link: { screen: 'OfficeBill', params: { id: bill.id } },
      });
      await announceBill(server, tx, bill);
      return presentBill(bill);
    }),
  );

  router.add(billApi.update, ({ caller, params, body }) =>
    decide(caller, params.id, 'update', ['unpaid'], { ...body, itemKey: itemKey(body.item) }),
  );
  router.add(billApi.paid, ({ caller, params }) =>
    decide(caller, params.id, 'paid', ['unpaid', 'claimed'], { status: 'paid', officeNote: '' }),
  );
  router.add(billApi.reject, ({ caller, params, body }) =>
    decide(caller, params.id, 'reject', ['claimed'], {
      status: 'unpaid',
      officeNote: body.reason,
      ...noClaim,
    }),
  );
  router.add(billApi.reopen, ({ caller, params, body }) =>
    decide(caller, params.id, 'reopen', ['paid'], {
      status: 'unpaid',
      paidAt: null,
      officeNote: body.reason,
      ...noClaim,
    }),
  );
  router.add(billApi.void, ({ caller, params, body }) =>
    decide(caller, params.id, 'void', ['unpaid'], { status: 'void', officeNote: body.reason }),
  );
}
