import { problems } from '@smart-community/core/api/problem';
import { loanApi, loanProblems, MAX_LOAN_DAYS, MAX_OPEN_LOANS } from '@smart-community/core/borrowing/api';
import { may } from '@smart-community/core/people/permissions';
import { endOfLastDay } from '@smart-community/core/people/terms';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { addDays, HOUR, localTime } from '@smart-community/core/time';
import { audit } from '../audit/record';
import { timeZoneOf } from '../communities/queries';
import { notifyStaff } from '../inbox/notify';
import { holdParticipant } from '../people/hold-membership';
import { fetchPage } from '../platform/database/paging';
import type { Tx } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import {
  announceLoan,
  declineRequest,
  dropRequest,
  holdItem,
  holdLoan,
  isOverdue,
  openLoansOf,
  presentLoan,
  selectLoans,
} from './queries';

const TRIES_PER_PERSON: RateLimit = { max: 30, per: HOUR };

/** The midnight that ends a return date, if that date is allowed. */
async function dueAtOf(tx: Tx, communityId: string, dueDate: string): Promise<number> {
  const timezone = await timeZoneOf(tx, communityId);
  const today = localTime(tx.now, timezone).date;
  if (dueDate < today || dueDate > addDays(today, MAX_LOAN_DAYS))
    throw problems.invalid(
      'dueDate',
      phrase(
        `Choose today or one of the next ${MAX_LOAN_DAYS} days`,
        `请选择今天起 ${MAX_LOAN_DAYS} 天内的日期`,
      ),
    );
  return endOfLastDay(dueDate, timezone);
}

export function addRequestRoutes(server: Server): void {
  const { router, store, clock, limiter } = server;

  router.add(loanApi.list, ({ caller, query }) => {
    const now = clock.now();
    let own = selectLoans(store.read, caller.communityId, now).where('userId', '=', caller.userId);
    if (query.when === 'open') own = own.where('stage', '!=', 'returned');
    return fetchPage(own, { by: ['loans.createdAt', 'loans.id'], direction: 'desc' }, query, loan =>
      presentLoan(loan, now),
    );
  });

  router.add(loanApi.request, ({ caller, body: { itemId, dueDate, requestId } }) => {
    const { userId, communityId } = caller;
    limiter.spend(TRIES_PER_PERSON, userId);
    const id = idOfNew('loan', caller, requestId);
    return store.write(async tx => {
      await holdParticipant(tx, caller);
      const earlier = await selectLoans(tx, communityId, tx.now)
        .where('loans.id', '=', id)
        .executeTakeFirst();
      if (earlier) return presentLoan(earlier, tx.now);
      const dueAt = await dueAtOf(tx, communityId, dueDate);
      const item = await holdItem(tx, communityId, itemId);
      const open = await openLoansOf(tx, caller);
      if (open.some(loan => isOverdue(loan, tx.now))) throw loanProblems.overdue();
      if (open.length >= MAX_OPEN_LOANS) throw loanProblems.tooMany();
      if (item.available <= 0) throw loanProblems.noneAvailable();
      // A draft sent again days later has the id of its own lapsed request.
      await tx.deleteFrom('loans').where('id', '=', id).execute();
      await tx
        .insertInto('loans')
        .values({ id, communityId, itemId, userId, stage: 'requested', dueDate, dueAt, createdAt: tx.now })
        .execute();
      announceLoan(server, tx, caller);
      const loan = await holdLoan(tx, communityId, id);
      await notifyStaff(server, tx, {
        communityId,
        permission: 'amenities.serve',
        topic: 'office',
        title: phrase('A request to borrow', '有新的借用申请'),
        body: joinPhrases([loan.itemName]),
        link: { screen: 'LendingDesk' },
      });
      return presentLoan(loan, tx.now);
    });
  });

  router.add(loanApi.withdraw, ({ caller, params }) =>
    store.write(async tx => {
      const loan = await holdLoan(tx, caller.communityId, params.id);
      const isOwn = loan.userId === caller.userId;
      if (!isOwn && !may(caller.title, 'amenities.serve')) throw problems.notFound();
      if (loan.stage !== 'requested') throw loanProblems.notRequested();
      if (isOwn) {
        await dropRequest(server, tx, loan);
      } else {
        await declineRequest(server, tx, loan);
        await audit(
          tx,
          caller,
          phrase(`Declined a request to borrow ${loan.itemName}`, `拒绝了“${loan.itemName}”的借用申请`),
        );
      }
      return {};
    }),
  );
}
