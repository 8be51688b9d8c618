import { problems } from '@smart-community/core/api/problem';
import { postApi } from '@smart-community/core/neighbors/api';
import { phrase } from '@smart-community/core/phrase';
import { DAY } from '@smart-community/core/time';
import { v7 as newId } from 'uuid';
import { audit } from '../audit/record';
import { holdParticipant } from '../people/hold-membership';
import { attachPhotos, deletePhotos, photoIdsOf } from '../photos/attach';
import { fetchPage } from '../platform/database/paging';
import { takeTurn } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { idOfNew, insertOnce } from '../retries';
import { tellAuthor } from './moderation';
import {
  announceFeed,
  getPost,
  getVisiblePost,
  holdVisiblePost,
  moderates,
  presentPost,
  selectPosts,
} from './queries';

const POSTS_PER_PERSON: RateLimit = { max: 30, per: DAY };

export function addPostRoutes(server: Server): void {
  const { router, store, limiter } = server;

  router.add(postApi.list, ({ caller, query }) =>
    fetchPage(
      selectPosts(store.read, caller).where('hidden', '=', 0),
      { by: ['posts.createdAt', 'posts.id'], direction: 'desc' },
      query,
      presentPost,
    ),
  );

  router.add(postApi.get, async ({ caller, params }) =>
    presentPost(await getVisiblePost(store.read, caller, params.id)),
  );

  router.add(postApi.create, ({ caller, body }) => {
    const { userId, communityId } = caller;
    limiter.spend(POSTS_PER_PERSON, userId);
    const id = idOfNew('post', caller, body.requestId);
    const photoIds = [...new Set(body.images)];
    return store.write(async tx => {
      await holdParticipant(tx, caller);
      const isNew = await insertOnce(tx, caller, 'posts', {
        id,
        userId,
        text: body.text,
        photoIds: JSON.stringify(photoIds),
        hidden: 0,
      });
      if (isNew) {
        await attachPhotos(tx, caller, photoIds, { access: 'member' });
        announceFeed(server, tx, communityId);
      }
      return presentPost(await getPost(tx, caller, id));
    });
  });

  router.add(postApi.remove, ({ caller, params: { id } }) =>
    store.write(async tx => {
      await takeTurn(tx, 'posts', id);
      const post = await getPost(tx, caller, id);
      if (post.userId !== caller.userId) {
        if (!moderates(caller)) throw post.hidden ? problems.notFound() : problems.notAllowed();
        await audit(
          tx,
          caller,
          phrase(`Removed a post by ${post.authorName}`, `删除了${post.authorName}的动态`),
        );
        await tellAuthor(server, tx, post, phrase('The office removed your post', '物业已删除您的动态'));
      }
      await tx.deleteFrom('posts').where('id', '=', id).execute();
      await deletePhotos(tx, photoIdsOf(post));
      announceFeed(server, tx, caller.communityId);
      return {};
    }),
  );

  // A like is not announced: every open feed would be fetched again for each one.
  router.add(postApi.like, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const { userId, communityId } = caller;
      await holdParticipant(tx, caller);
      await holdVisiblePost(tx, caller, id);
      await tx
        .insertInto('postLikes')
        .values({ id: newId(), communityId, postId: id, userId, createdAt: tx.now })
        .onConflict(conflict => conflict.columns(['postId', 'userId']).doNothing())
        .execute();
      return presentPost(await getPost(tx, caller, id));
    }),
  );

  router.add(postApi.unlike, ({ caller, params: { id } }) =>
    store.write(async tx => {
      await tx.deleteFrom('postLikes').where('postId', '=', id).where('userId', '=', caller.userId).execute();
      return presentPost(await getVisiblePost(tx, caller, id));
    }),
  );
}
