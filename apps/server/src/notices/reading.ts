import { problems } from '@smart-community/core/api/problem';
import { noticeApi, type Notice } from '@smart-community/core/notices/api';
import { toIso } from '@smart-community/core/time';
import { sql, type SqlBool } from 'kysely';
import type { Caller } from '../platform/caller';
import { cursorAfter, readCursor } from '../platform/database/paging';
import { prepared } from '../platform/database/prepared';
import { isForeignKeyViolation, refuseOn, type Db } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { isEditor, presentRichText } from '../rich-text/render';

interface PageParams {
  communityId: string;
  userId: string;
  beforeAt: number;
  beforeId: string;
  limit: number;
}

// Every opening of Home asks for this.
const noticesBefore = prepared((db, { communityId, userId, beforeAt, beforeId, limit }: PageParams) =>
  db
    .selectFrom('notices')
    .select(['id', 'title', 'createdAt'])
    .select(
      sql<SqlBool>`exists (select 1 from "noticeReads" where "userId" = ${userId} and "noticeId" = notices.id)`.as(
        'read',
      ),
    )
    .where('communityId', '=', communityId)
    .where(sql<SqlBool>`("createdAt", id) < (${beforeAt}, ${beforeId})`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    // One more tells whether a page follows.
    .limit(sql<number>`${limit} + 1`),
);

export async function getNotice(db: Db, caller: Caller, id: string): Promise<Notice> {
  const { communityId, userId } = caller;
  const row = await db
    .selectFrom('notices')
    .selectAll()
    .where('id', '=', id)
    .where('communityId', '=', communityId)
    .executeTakeFirstOrThrow(problems.notFound);
  const reads = await db
    .selectFrom('noticeReads')
    .select('userId')
    .where('noticeId', '=', id)
    .$if(!isEditor(caller), all => all.where('userId', '=', userId))
    .execute();
  const readBy = reads.map(read => read.userId);
  return {
    id,
    communityId,
    title: row.title,
    publishedAt: toIso(row.createdAt),
    ...presentRichText(caller, row),
    read: readBy.includes(userId),
    readBy,
  };
}

export function addReadingRoutes({ router, store, live }: Server): void {
  router.add(noticeApi.list, async ({ caller: { communityId, userId }, query: { limit, cursor } }) => {
    const [at, id] = cursor ? readCursor(cursor, 2) : [Number.MAX_SAFE_INTEGER, ''];
    const { rows } = await noticesBefore(store.read, {
      communityId,
      userId,
      beforeAt: typeof at === 'number' ? at : 0,
      beforeId: String(id),
      limit,
    });
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return {
      items: rows.slice(0, limit).map(row => ({
        id: row.id,
        communityId,
        title: row.title,
        publishedAt: toIso(row.createdAt),
        read: Boolean(row.read),
      })),
      next: last ? cursorAfter([last.createdAt, last.id]) : null,
    };
  });

  router.add(noticeApi.get, ({ caller, params }) => getNotice(store.read, caller, params.id));

  router.add(noticeApi.markRead, async ({ caller, params }) => {
    const { communityId, userId } = caller;
    if ((await getNotice(store.read, caller, params.id)).read) return {};
    await store.write(async tx => {
      await tx
        .insertInto('noticeReads')
        .values({ communityId, userId, noticeId: params.id, createdAt: tx.now })
        .onConflict(conflict => conflict.doNothing())
        .execute()
        .catch(refuseOn(isForeignKeyViolation, problems.notFound));
      live.stale(tx, rooms.user(communityId, userId), noticeApi.list);
    });
    return {};
  });
}
