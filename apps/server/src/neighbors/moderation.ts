import { postApi, REPORTS_TO_HIDE } from '@smart-community/core/neighbors/api';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { DAY } from '@smart-community/core/time';
import { v7 as newId } from 'uuid';
import { audit } from '../audit/record';
import { notify, notifyStaff } from '../inbox/notify';
import { holdParticipant } from '../people/hold-membership';
import { photoIdsOf, showPhotos } from '../photos/attach';
import { fetchPage } from '../platform/database/paging';
import { flag, takeTurn, type Tx } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { announceFeed, getPost, presentPost, selectPosts, type PostRow } from './queries';

const REPORTS_PER_PERSON: RateLimit = { max: 30, per: DAY };
const EXCERPT_LENGTH = 60;

/** Quotes the post only to its author, so that nobody else's inbox outlives its deletion. */
export function tellAuthor(
  server: Server,
  tx: Tx,
  post: PostRow,
  title: Phrase,
  link?: 'linked',
): Promise<void> {
  const letters = [...post.text];
  const excerpt = letters.slice(0, EXCERPT_LENGTH).join('') + (letters.length > EXCERPT_LENGTH ? '…' : '');
  return notify(server, tx, {
    communityId: post.communityId,
    userIds: [post.userId],
    topic: 'neighbors',
    title,
    body: excerpt ? phrase(`“${excerpt}”`, `“${excerpt}”`) : phrase('A post with photos', '照片动态'),
    link: link ? { screen: 'Post', params: { id: post.id } } : null,
  });
}

/** A post's photos are hidden and shown with it. */
async function setHidden(server: Server, tx: Tx, post: PostRow, hidden: boolean): Promise<void> {
  await tx
    .updateTable('posts')
    .set({ hidden: flag(hidden) })
    .where('id', '=', post.id)
    .execute();
  await showPhotos(tx, photoIdsOf(post), { access: hidden ? 'posts.moderate' : 'member' });
  announceFeed(server, tx, post.communityId);
}

async function hideForReview(server: Server, tx: Tx, post: PostRow): Promise<void> {
  await setHidden(server, tx, post, true);
  await tellAuthor(
    server,
    tx,
    post,
    phrase('Your post is hidden until the office reviews it', '您的动态已被隐藏，等待物业审核'),
  );
  await notifyStaff(server, tx, {
    communityId: post.communityId,
    permission: 'posts.moderate',
    topic: 'neighbors',
    title: phrase('A post awaits review', '有动态等待审核'),
    body: phrase(`${REPORTS_TO_HIDE} people reported it.`, `已有 ${REPORTS_TO_HIDE} 人举报。`),
    link: { screen: 'ReportedPosts' },
  });
}

export function addModerationRoutes(server: Server): void {
  const { router, store, limiter } = server;

  router.add(postApi.report, ({ caller, params: { id } }) => {
    const { userId, communityId } = caller;
    limiter.spend(REPORTS_PER_PERSON, userId);
    return store.write(async tx => {
      await holdParticipant(tx, caller);
      await takeTurn(tx, 'posts', id);
      const post = await getPost(tx, caller, id);
      if (post.myReports > 0) return { reports: post.reports, hidden: post.hidden === 1 };
      await tx
        .insertInto('postReports')
        .values({ id: newId(), communityId, postId: id, userId, isReviewed: 0, createdAt: tx.now })
        .execute();
      const reports = post.reports + 1;
      const hidden = post.hidden === 1 || reports >= REPORTS_TO_HIDE;
      if (hidden && !post.hidden) await hideForReview(server, tx, post);
      return { reports, hidden };
    });
  });

  router.add(postApi.hidden, ({ caller, query }) =>
    fetchPage(
      selectPosts(store.read, caller).where('hidden', '=', 1),
      { by: ['posts.createdAt', 'posts.id'], direction: 'asc' },
      query,
      presentPost,
    ),
  );

  router.add(postApi.restore, ({ caller, params: { id } }) =>
    store.write(async tx => {
      await takeTurn(tx, 'posts', id);
      const post = await getPost(tx, caller, id);
      await tx.updateTable('postReports').set({ isReviewed: 1 }).where('postId', '=', id).execute();
      await audit(
        tx,
        caller,
        phrase(`Restored a post by ${post.authorName}`, `恢复了${post.authorName}的动态`),
      );
      if (post.hidden) {
        await setHidden(server, tx, post, false);
        await tellAuthor(
          server,
          tx,
          post,
          phrase('Your post is back in the feed', '您的动态已恢复显示'),
          'linked',
        );
      }
      return presentPost(await getPost(tx, caller, id));
    }),
  );
}
