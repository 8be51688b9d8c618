import {
  addIndex,
  communityTable,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    /** A removed item stays, to name its past loans. */
    lendItems: CommunityRow & { name: string; note: string; total: number; removedAt: number | null };
    loans: CommunityRow & {
      itemId: string;
      userId: string;
      /** From `dueAt`, one that is out reads as overdue, and a request has lapsed. */
      stage: 'requested' | 'out' | 'returned';
      dueDate: string;
      /** The midnight that ends `dueDate` in the community. */
      dueAt: number;
      handedOverAt: number | null;
      returnedAt: number | null;
      /** When the borrower was told that it is overdue. */
      remindedAt: number | null;
    };
  }
}

export async function createLoanTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'lendItems')
    .addColumn('name', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('total', 'integer', required)
    .addColumn('removedAt', 'bigint')
    .execute();
  await addIndex(db, 'lendItems', ['communityId', 'name', 'id']);

  await communityTable(db, 'loans')
    .addColumn('itemId', 'text', refersTo('lendItems'))
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('stage', 'text', required)
    .addColumn('dueDate', 'text', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('handedOverAt', 'bigint')
    .addColumn('returnedAt', 'bigint')
    .addColumn('remindedAt', 'bigint')
    .execute();
  for (const columns of [
    ['itemId', 'stage', 'dueAt'],
    ['userId', 'communityId', 'createdAt', 'id'],
    ['stage', 'communityId', 'dueAt', 'id'],
    ['stage', 'communityId', 'returnedAt', 'id'],
  ]) {
    await addIndex(db, 'loans', columns);
  }
}
