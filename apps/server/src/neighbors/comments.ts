import { problems } from '@smart-community/core/api/problem';
import { commentApi, postApi, type PostComment } from '@smart-community/core/neighbors/api';
import { phrase } from '@smart-community/core/phrase';
import { DAY, toIso } from '@smart-community/core/time';
import type { SelectQueryBuilder } from 'kysely';
import { audit } from '../audit/record';
import { holdParticipant } from '../people/hold-membership';
import type { Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import type { Db, Row, Tables, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { idOfNew, insertOnce } from '../retries';
import { tellAuthor } from './moderation';
import { getVisiblePost, holdVisiblePost, moderates } from './queries';

const COMMENTS_PER_PERSON: RateLimit = { max: 200, per: DAY };

type CommentRow = Row<'postComments'> & { authorName: string };

function selectComments(
  db: Db,
  { communityId }: Caller,
): SelectQueryBuilder<Tables, 'postComments' | 'users', CommentRow> {
  return db
    .selectFrom('postComments')
    .innerJoin('users', 'users.id', 'postComments.userId')
    .selectAll('postComments')
    .select('users.name as authorName')
    .where('postComments.communityId', '=', communityId);
}

function getComment(db: Db, caller: Caller, id: string): Promise<CommentRow> {
  return selectComments(db, caller)
    .where('postComments.id', '=', id)
    .executeTakeFirstOrThrow(problems.notFound);
}

function presentComment({ id, postId, userId, authorName, text, createdAt }: CommentRow): PostComment {
  return { id, postId, userId, authorName, text, createdAt: toIso(createdAt) };
}

export function addCommentRoutes(server: Server): void {
  const { router, store, limiter, live } = server;
  const announce = (tx: Tx, { communityId }: Caller): void =>
    live.stale(tx, rooms.community(communityId), commentApi.list, postApi.get);

  router.add(commentApi.list, async ({ caller, params, query }) => {
    const post = await getVisiblePost(store.read, caller, params.id);
    return fetchPage(
      selectComments(store.read, caller).where('postId', '=', post.id),
      { by: ['postComments.createdAt', 'postComments.id'], direction: 'desc' },
      query,
      presentComment,
    );
  });

  router.add(commentApi.create, ({ caller, params: { id: postId }, body }) => {
    const { userId } = caller;
    limiter.spend(COMMENTS_PER_PERSON, userId);
    const id = idOfNew(`comment ${postId}`, caller, body.requestId);
    return store.write(async tx => {
      await holdParticipant(tx, caller);
      const post = await holdVisiblePost(tx, caller, postId);
      const isNew = await insertOnce(tx, caller, 'postComments', { id, postId, userId, text: body.text });
      if (isNew && post.userId !== userId)
        await tellAuthor(
          server,
          tx,
          post,
          phrase('A neighbor commented on your post', '有邻居评论了您的动态'),
          'linked',
        );
      announce(tx, caller);
      return presentComment(await getComment(tx, caller, id));
    });
  });

  router.add(commentApi.remove, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const { userId, authorName } = await getComment(tx, caller, id);
      if (userId !== caller.userId) {
        if (!moderates(caller)) throw problems.notAllowed();
        await audit(tx, caller, phrase(`Removed a comment by ${authorName}`, `删除了${authorName}的评论`));
      }
      await tx.deleteFrom('postComments').where('id', '=', id).execute();
      announce(tx, caller);
      return {};
    }),
  );
}
