import { sql } from 'kysely';
import { addIndex, refersTo, required, type AnyDb } from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    /** Whom staff opened a door for. `id` is the access event's. */
    assistedEntries: { id: string; communityId: string; forUserId: string; createdAt: number };
    /** A community with no row keeps its log for the default time. */
    logRetention: { communityId: string; days: number };
  }
}

export async function createDeskTables(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('assistedEntries')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('communityId', 'text', refersTo('communities'))
    .addColumn('forUserId', 'text', refersTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'assistedEntries', ['forUserId']);
  await addIndex(db, 'assistedEntries', ['communityId', 'createdAt']);
  await db.schema
    .createTable('logRetention')
    .addColumn('communityId', 'text', column => column.primaryKey().references('communities.id'))
    .addColumn('days', 'integer', required)
    .execute();
  // Every index slows the unlock. These two hold no row of a member's successful opening.
  await sql`create index "accessEvents_unopened" on "accessEvents" ("communityId", result, at, id)
    where result <> 'ok' and "staffMaySee" = 1`.execute(db);
  await sql`create index "accessEvents_visitors" on "accessEvents" ("passId") where "passId" is not null`.execute(
    db,
  );
}
