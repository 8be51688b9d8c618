import { addIndex, refersTo, required, type AnyDb } from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    /** One for each signed-in phone. A session that staff vouched for holds only in their community. */
    phoneKeys: { keyId: string; sessionId: string; userId: string; publicKey: string; createdAt: number };
  }
}

export async function createPhoneKeyTable(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('phoneKeys')
    .addColumn('keyId', 'text', column => column.primaryKey())
    .addColumn('sessionId', 'text', column =>
      column.notNull().unique().references('sessions.id').onDelete('cascade'),
    )
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('publicKey', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'phoneKeys', ['userId']);
}
