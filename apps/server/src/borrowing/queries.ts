import { problems } from '@smart-community/core/api/problem';
import { lendItemApi, loanApi, type LendItem, type Loan } from '@smart-community/core/borrowing/api';
import { phrase } from '@smart-community/core/phrase';
import { toIso } from '@smart-community/core/time';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { notify } from '../inbox/notify';
import type { Participant } from '../platform/caller';
import { takeTurn, type Db, type Row, type Tables, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

export type LoanRow = Row<'loans'> & { itemName: string };

/** A request that was not collected by its return date is gone, whether or not a sweep has run. */
const hasNotLapsed = (now: number): RawBuilder<SqlBool> => sql`(stage != 'requested' or "dueAt" > ${now})`;

export function selectItems(
  db: Db,
  communityId: string,
  now: number,
): SelectQueryBuilder<Tables, 'lendItems', LendItem> {
  const held = sql`select count(*) from loans where "itemId" = "lendItems".id and stage in ('requested', 'out') and ${hasNotLapsed(now)}`;
  return db
    .selectFrom('lendItems')
    .select(['id', 'name', 'note', 'total', sql<number>`total - (${held})`.as('available')])
    .where('communityId', '=', communityId)
    .where('removedAt', 'is', null);
}

/** An item that nobody else can request or change until this write ends. */
export async function holdItem(tx: Tx, communityId: string, id: string): Promise<LendItem> {
  await takeTurn(tx, 'lendItems', id);
  return selectItems(tx, communityId, tx.now).where('id', '=', id).executeTakeFirstOrThrow(problems.notFound);
}

export function selectLoans(
  db: Db,
  communityId: string,
  now: number,
): SelectQueryBuilder<Tables, 'loans' | 'lendItems', LoanRow> {
  return db
    .selectFrom('loans')
    .innerJoin('lendItems', 'lendItems.id', 'loans.itemId')
    .selectAll('loans')
    .select('lendItems.name as itemName')
    .where('loans.communityId', '=', communityId)
    .where(hasNotLapsed(now));
}

/** A loan that nobody else can move on until this write ends. */
export async function holdLoan(tx: Tx, communityId: string, id: string): Promise<LoanRow> {
  await takeTurn(tx, 'loans', id);
  return selectLoans(tx, communityId, tx.now)
    .where('loans.id', '=', id)
    .executeTakeFirstOrThrow(problems.notFound);
}

export function openLoansOf(tx: Tx, { communityId, userId }: Participant): Promise<LoanRow[]> {
  return selectLoans(tx, communityId, tx.now)
    .where('userId', '=', userId)
    .where('stage', '!=', 'returned')
    .execute();
}

export const isOverdue = ({ stage, dueAt }: LoanRow, now: number): boolean => stage === 'out' && dueAt <= now;

export function presentLoan(row: LoanRow, now: number): Loan {
  const { id, itemId, itemName, userId, dueDate } = row;
  return {
    ...{ id, itemId, itemName, userId, dueDate },
    status: isOverdue(row, now) ? 'overdue' : row.stage,
    createdAt: toIso(row.createdAt),
    handedOverAt: toIso(row.handedOverAt),
    returnedAt: toIso(row.returnedAt),
  };
}

export function announceLoan({ live }: Server, tx: Tx, { communityId, userId }: Participant): void {
  live.stale(tx, rooms.community(communityId), lendItemApi.list, loanApi.desk);
  live.stale(tx, rooms.user(communityId, userId), loanApi.list);
}

/** Deletes a request, which frees its item. False if it has been handed over meanwhile. */
export async function dropRequest(server: Server, tx: Tx, loan: Row<'loans'>): Promise<boolean> {
  const { numDeletedRows } = await tx
    .deleteFrom('loans')
    .where('id', '=', loan.id)
    .where('stage', '=', 'requested')
    .executeTakeFirst();
  if (numDeletedRows) announceLoan(server, tx, loan);
  return numDeletedRows > 0;
}

export async function declineRequest(server: Server, tx: Tx, loan: LoanRow): Promise<void> {
  if (!(await dropRequest(server, tx, loan))) return;
  await notify(server, tx, {
    communityId: loan.communityId,
    userIds: [loan.userId],
    topic: 'office',
    title: phrase('The office declined your request to borrow', '物业未能受理您的借用申请'),
    body: phrase(loan.itemName, loan.itemName),
    link: { screen: 'Borrowing' },
  });
}
