import type { CreateTableBuilder } from 'kysely';
import {
  addIndex,
  communityTable,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';
import type { Flag } from '../platform/database/store';

type OnPost = CommunityRow & { postId: string; userId: string };

declare module '../platform/database/store' {
  interface Tables {
    posts: CommunityRow & {
      userId: string;
      text: string;
      /** JSON `string[]`. */
      photoIds: string;
      hidden: Flag;
    };
    postComments: OnPost & { text: string };
    postLikes: OnPost;
    /** A reviewed report no longer counts, and stays so that its maker cannot repeat it. */
    postReports: OnPost & { isReviewed: Flag };
  }
}

export async function createPostTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'posts')
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('text', 'text', required)
    .addColumn('photoIds', 'text', required)
    .addColumn('hidden', 'integer', required)
    .execute();
  await addIndex(db, 'posts', ['communityId', 'hidden', 'createdAt', 'id']);

  const onPost = (name: string): CreateTableBuilder<string, string> =>
    communityTable(db, name)
      .addColumn('postId', 'text', column => refersTo('posts')(column).onDelete('cascade'))
      .addColumn('userId', 'text', refersTo('users'));
  await onPost('postComments').addColumn('text', 'text', required).execute();
  await onPost('postLikes').execute();
  await onPost('postReports').addColumn('isReviewed', 'integer', required).execute();
  await addIndex(db, 'postComments', ['postId', 'createdAt', 'id']);
  await addIndex(db, 'postLikes', ['postId', 'userId'], 'unique');
  await addIndex(db, 'postReports', ['postId', 'userId'], 'unique');
  for (const table of ['posts', 'postComments', 'postLikes', 'postReports'])
    await addIndex(db, table, ['userId']);
}
