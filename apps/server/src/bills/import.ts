import { billApi, billLabel, billLimits } from '@smart-community/core/bills/api';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { sql, type SqlBool } from 'kysely';
import { v7 as newId } from 'uuid';
import { Batches } from '../imports/batches';
import { addImporter } from '../imports/importer';
import { notify } from '../inbox/notify';
import type { Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { billViews, findDebtors, payersOf } from './debtors';
import { compareBills, type Charge } from './import-plan';
import { billSheet } from './sheet-format';

/** A household hears once, with its unit's latest bill, however many it gets. */
interface Change {
  charge: Charge;
  isTold: boolean;
}

function changesOf(charges: Charge[]): Change[] {
  const latest = new Map<string, Charge>();
  for (const charge of charges)
    if (charge.period >= (latest.get(charge.unitId)?.period ?? '')) latest.set(charge.unitId, charge);
  return charges.map(charge => ({ charge, isTold: latest.get(charge.unitId) === charge }));
}

/** Passes over a unit that was deleted, and a bill that was claimed or paid, since the file was checked. */
async function saveChanges(server: Server, tx: Tx, communityId: string, changes: Change[]): Promise<void> {
  const unitIds = [...new Set(changes.map(({ charge }) => charge.unitId))];
  const units = await tx.selectFrom('units').select('id').where('id', 'in', unitIds).execute();
  const standing = new Set(units.map(({ id }) => id));
  const kept = changes.filter(({ charge }) => standing.has(charge.unitId));
  if (kept.length === 0) return;
  const debtor = await findDebtors(tx, communityId, unitIds);
  // Named one by one, here and in the plan, since spreads took a tenth of a long import's time.
  const bills = kept.map(({ charge: { unitId, period, item, itemKey, amountCents, dueDate } }) => ({
    id: newId(),
    communityId,
    createdAt: tx.now,
    occupancyId: debtor(unitId, period),
    unitId,
    period,
    item,
    itemKey,
    amountCents,
    dueDate,
  }));
  await tx
    .insertInto('bills')
    .values(bills)
    .onConflict(conflict =>
      conflict
        .columns(['period', 'unitId', 'itemKey'])
        .where(sql<SqlBool>`status != 'void'`)
        .doUpdateSet(({ ref }) => ({
          amountCents: ref('excluded.amountCents'),
          dueDate: ref('excluded.dueDate'),
        }))
        .where('bills.status', '=', 'unpaid'),
    )
    .execute();
  await notify(server, tx, {
    communityId,
    userIds: await payersOf(
      tx,
      bills.filter((_, index) => kept[index]!.isTold),
    ),
    topic: 'office',
    title: phrase('Your bills have been updated', '您的账单已更新'),
    body: phrase(
      'The office has issued or corrected bills for your home.',
      '物业为您的房屋开具或更正了账单。',
    ),
    link: { screen: 'Bills' },
  });
}

export function addBillImport(server: Server): void {
  const batches = new Batches<Change>(server, {
    name: 'bills',
    save: (tx, communityId, changes) => saveChanges(server, tx, communityId, changes),
    announce: (tx, communityId) => server.live.stale(tx, rooms.community(communityId), ...billViews),
  });
  addImporter(server, {
    ...billSheet,
    route: billApi.import,
    subject: phrase('bills', '账单'),
    maxRows: billLimits.importRows,
    staged: true,
    describe: bill =>
      joinPhrases([
        unitLabel(bill),
        billLabel(bill),
        bill.dueDate && phrase(`due ${bill.dueDate}`, `${bill.dueDate} 截止`),
      ]),
    async plan(db, lines, job) {
      const { communityId } = job.caller;
      await batches.finish(communityId);
      const { created, updated } = await compareBills(db, lines, job);
      return {
        created: created.length,
        updated: updated.length,
        unchanged: lines.length - created.length - updated.length,
        ...(await batches.plan(communityId, changesOf([...created, ...updated]), job.saving)),
      };
    },
  });
}
