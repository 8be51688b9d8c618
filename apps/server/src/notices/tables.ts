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
    /** A notice is published when it is created. */
    notices: CommunityRow & RichText & { title: string };
    noticeReads: Omit<CommunityRow, 'id'> & { noticeId: string; userId: string };
  }
}

export async function createNoticeTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'notices')
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('source', 'text', required)
    .execute();
  // With the title in the index, a list never touches the long rows.
  await addIndex(db, 'notices', ['communityId', 'createdAt', 'id', 'title']);
  await db.schema
    .createTable('noticeReads')
    .addColumn('communityId', 'text', refersTo('communities'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('noticeId', 'text', column => refersTo('notices')(column).onDelete('cascade'))
    .addColumn('userId', 'text', refersTo('users'))
    .addPrimaryKeyConstraint('noticeReads_key', ['userId', 'noticeId'])
    .execute();
  await addIndex(db, 'noticeReads', ['noticeId', 'userId']);
}
