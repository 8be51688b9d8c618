import { loanApi, loanProblems } from '@smart-community/core/borrowing/api';
import { phrase } from '@smart-community/core/phrase';
import { audit } from '../audit/record';
import { placesOf } from '../people/participants';
import { fetchPage } from '../platform/database/paging';
import type { Server } from '../platform/server';
import { announceLoan, holdLoan, isOverdue, openLoansOf, presentLoan, selectLoans } from './queries';

export function addDeskRoutes(server: Server): void {
  const { router, store, clock } = server;

  router.add(loanApi.desk, async ({ caller: { communityId }, query }) => {
    const { status } = query;
    const now = clock.now();
    let loans = selectLoans(store.read, communityId, now)
      .innerJoin('users', 'users.id', 'loans.userId')
      .select('users.name as userName')
      .where('stage', '=', status === 'overdue' ? 'out' : status);
    if (status !== 'returned') loans = loans.where('dueAt', status === 'overdue' ? '<=' : '>', now);
    const { items, next } = await fetchPage(
      loans,
      status === 'returned'
        ? { by: ['returnedAt', 'loans.id'], direction: 'desc' }
        : { by: ['dueAt', 'loans.id'], direction: 'asc' },
      query,
      row => ({ ...presentLoan(row, now), userName: row.userName }),
    );
    const places = await placesOf(
      store.read,
      communityId,
      items.map(({ userId }) => userId),
    );
    return { items: items.map(loan => ({ ...loan, place: places.get(loan.userId) ?? null })), next };
  });

  router.add(loanApi.handOver, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const loan = await holdLoan(tx, caller.communityId, id);
      if (loan.stage !== 'requested') throw loanProblems.notRequested();
      if ((await openLoansOf(tx, loan)).some(other => isOverdue(other, tx.now))) throw loanProblems.overdue();
      const change = { stage: 'out', handedOverAt: tx.now } as const;
      await tx.updateTable('loans').set(change).where('id', '=', id).execute();
      await audit(
        tx,
        caller,
        phrase(
          `Handed over ${loan.itemName}, due ${loan.dueDate}`,
          `交付了“${loan.itemName}”，应于 ${loan.dueDate} 归还`,
        ),
      );
      announceLoan(server, tx, loan);
      return presentLoan({ ...loan, ...change }, tx.now);
    }),
  );

  router.add(loanApi.takeBack, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const loan = await holdLoan(tx, caller.communityId, id);
      if (loan.stage !== 'out') throw loanProblems.notOut();
      const change = { stage: 'returned', returnedAt: tx.now } as const;
      await tx.updateTable('loans').set(change).where('id', '=', id).execute();
      await audit(
        tx,
        caller,
        phrase(`Recorded the return of ${loan.itemName}`, `登记了“${loan.itemName}”的归还`),
      );
      announceLoan(server, tx, loan);
      return presentLoan({ ...loan, ...change }, tx.now);
    }),
  );
}
