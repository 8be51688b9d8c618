import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import { notify, notifyStaff } from '../inbox/notify';
import { onLeaving } from '../people/participants';
import type { Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { announceLoan, dropRequest, openLoansOf, type LoanRow } from './queries';

async function remind(server: Server, tx: Tx, loan: LoanRow): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('loans')
    .set({ remindedAt: tx.now })
    .where('id', '=', loan.id)
    .where('stage', '=', 'out')
    .where('remindedAt', 'is', null)
    .executeTakeFirst();
  if (!numUpdatedRows) return;
  announceLoan(server, tx, loan);
  await notify(server, tx, {
    communityId: loan.communityId,
    userIds: [loan.userId],
    topic: 'office',
    title: phrase(`${loan.itemName} is overdue`, `“${loan.itemName}”已逾期`),
    body: phrase(
      `It was due on ${loan.dueDate}. Please bring it back to the office.`,
      `应还日期为 ${loan.dueDate}，请尽快归还物业。`,
    ),
    link: { screen: 'Loans' },
  });
}

export function followLoans(server: Server): void {
  const { store, sweeps, hooks } = server;

  sweeps.add('loans past their date', MINUTE, async now => {
    const due = await store.read
      .selectFrom('loans')
      .innerJoin('lendItems', 'lendItems.id', 'loans.itemId')
      .selectAll('loans')
      .select('lendItems.name as itemName')
      .where('stage', 'in', ['requested', 'out'])
      .where('dueAt', '<=', now)
      .where('remindedAt', 'is', null)
      .execute();
    for (const loan of due)
      await store.write<unknown>(tx =>
        loan.stage === 'out' ? remind(server, tx, loan) : dropRequest(server, tx, loan),
      );
  });

  onLeaving(server, async (tx, leaver) => {
    const stillOut: string[] = [];
    for (const loan of await openLoansOf(tx, leaver))
      if (!(await dropRequest(server, tx, loan))) stillOut.push(loan.itemName);
    if (stillOut.length === 0) return;
    await notifyStaff(server, tx, {
      communityId: leaver.communityId,
      permission: 'amenities.serve',
      topic: 'office',
      title: phrase('Someone has left with borrowed items', '有成员离开时尚未归还借用物品'),
      body: joinPhrases(stillOut),
      link: { screen: 'LendingDesk' },
    });
  });

  // What is still out stays, without a name, since the count of items depends on it.
  hooks.on('accountDeleting', (tx, { userId }) =>
    tx.deleteFrom('loans').where('userId', '=', userId).where('stage', '!=', 'out').execute(),
  );
}
