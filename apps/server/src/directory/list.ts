import { directoryApi, type ServicePhone } from '@smart-community/core/directory/entries';
import { hash } from 'node:crypto';
import { cursorAfter, readCursor } from '../platform/database/paging';
import { prepared } from '../platform/database/prepared';
import type { Server } from '../platform/server';

const BEFORE_ALL = -(2 ** 31);

const [memberPage, publicPage] = (['entry', 'publicEntry'] as const).map(column =>
  prepared((db, { communityId, after, limit }: { communityId: string; after: number; limit: number }) =>
    db
      .selectFrom('servicePhones')
      .select(({ ref }) => ['position', ref(column).$notNull().as('json')])
      .where('communityId', '=', communityId)
      .where('position', '>', after)
      .where(column, 'is not', null)
      .orderBy('position')
      .limit(limit),
  ),
);

function positionIn(cursor: string | undefined): number {
  const position = cursor && readCursor(cursor, 1)[0];
  return typeof position === 'number' && Math.abs(position) < -BEFORE_ALL ? position : BEFORE_ALL;
}

/** One query of ready-made rows. The tag is a hash of the page, so it holds across servers and restores. */
export function addListRoute({ router, store }: Server): void {
  router.add(directoryApi.list, async ({ caller, query: { limit, cursor }, request, reply }) => {
    const { rows } = await (caller.isActive ? memberPage : publicPage)!(store.read, {
      communityId: caller.communityId,
      after: positionIn(cursor),
      limit: limit + 1,
    });
    const next = rows.length > limit ? cursorAfter([rows[limit - 1]!.position]) : null;
    const items = `[${rows.slice(0, limit).map(({ json }) => json)}]`;
    const tag = `"${hash('sha1', items + next, 'base64url')}"`;
    reply.header('etag', tag);
    // A proxy that compresses the reply hands the tag out as W/"…".
    if (request.headers['if-none-match']?.includes(tag)) {
      reply.code(304).serializer(() => null as never);
      return { items: [], next };
    }
    // The rows go out as stored. Only the tests' check of the contract reads them.
    reply
      .type('application/json; charset=utf-8')
      .serializer(() => `{"items":${items},"next":${JSON.stringify(next)}}`);
    return {
      get items() {
        return JSON.parse(items) as ServicePhone[];
      },
      next,
    };
  });
}
