import { urlOf } from '@smart-community/core/api/route';
import { courseApi } from '@smart-community/core/classroom/api';
import { HOUR, MINUTE } from '@smart-community/core/time';
import type { RateLimit } from '../platform/rate-limits';
import { fingerprint, newSecret } from '../platform/secrets';
import type { Server } from '../platform/server';
import { playerPage } from './player-page';
import { holdLesson } from './queries';

/** A link is needed only to load the page, which then plays for as long as it is open. */
const LINK_LIFETIME = 2 * MINUTE;
const LINKS_PER_PERSON: RateLimit = { max: 30, per: MINUTE };

export function addPlayer({ router, store, clock, limiter, hooks, sweeps }: Server): void {
  router.add(courseApi.openPlayer, ({ caller, params }) => {
    const { communityId, userId } = caller;
    limiter.spend(LINKS_PER_PERSON, userId);
    const key = newSecret();
    return store.write(async tx => {
      await holdLesson(tx, caller, params);
      await tx
        .insertInto('lessonLinks')
        .values({ id: fingerprint(key), communityId, userId, lessonId: params.lessonId, createdAt: tx.now })
        .execute();
      return { path: urlOf(courseApi.player, { params: { key } }) };
    });
  });

  router.add(courseApi.player, async ({ params, reply }) => {
    const lesson = await store.read
      .selectFrom('lessonLinks')
      .innerJoin('lessons', 'lessons.id', 'lessonId')
      .select(['title', 'videoUrl'])
      .where('lessonLinks.id', '=', fingerprint(params.key))
      .where('lessonLinks.createdAt', '>', clock.now() - LINK_LIFETIME)
      .executeTakeFirst();
    const { headers, html } = playerPage(lesson);
    reply.headers(headers).status(lesson ? 200 : 404);
    return { type: 'text/html; charset=utf-8', content: html };
  });

  hooks.on('membershipEnded', (tx, { communityId, userId }) =>
    tx
      .deleteFrom('lessonLinks')
      .where('userId', '=', userId)
      .where('communityId', '=', communityId)
      .execute(),
  );

  sweeps.add('old lesson links', HOUR, now =>
    store.write(tx =>
      tx
        .deleteFrom('lessonLinks')
        .where('createdAt', '<=', now - LINK_LIFETIME)
        .execute(),
    ),
  );
}
