import {
  addIndex,
  communityTable,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';
import type { RichText } from '../rich-text/render';

declare module '../platform/database/store' {
  interface Tables {
    /** A version's text never changes, since people have acknowledged it. */
    conventions: CommunityRow & RichText & { version: number; withdrawnAt: number | null };
    conventionAcks: CommunityRow & { userId: string; version: number };
  }
}

export async function createConventionTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'conventions')
    .addColumn('version', 'integer', required)
    .addColumn('withdrawnAt', 'bigint')
    .addColumn('body', 'text', required)
    .addColumn('source', 'text', required)
    .execute();
  await addIndex(db, 'conventions', ['communityId', 'version'], 'unique');
  await communityTable(db, 'conventionAcks')
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('version', 'integer', required)
    .execute();
  await addIndex(db, 'conventionAcks', ['communityId', 'version', 'userId'], 'unique');
  await addIndex(db, 'conventionAcks', ['userId']);
}
