import { callApi } from '@smart-community/core/intercom/calls';
import { cursorAfter, fetchPage } from '../platform/database/paging';
import type { Server } from '../platform/server';
import { linesOf, LIVE, partIn, presentCall, selectCalls, type NamedCall } from './queries';

const newestFirst = {
  by: ['intercomCalls.createdAt' as const, 'intercomCalls.id' as const],
  direction: 'desc' as const,
};
const byRecency = (one: NamedCall, other: NamedCall): number =>
  other.createdAt - one.createdAt || (other.id < one.id ? -1 : 1);

export function addListRoutes({ router, store, clock }: Server): void {
  router.add(callApi.current, async ({ caller }) => {
    const now = clock.now();
    const communityIds = caller.memberships.map(({ communityId }) => communityId);
    if (communityIds.length === 0) return { items: [], next: null };
    const live = await selectCalls(store.read)
      .where('status', 'in', LIVE)
      .where('endsAt', '>', now)
      .where('intercomCalls.communityId', 'in', communityIds)
      .execute();
    const mine = live.filter(call => partIn(call, caller, now)).sort((one, other) => byRecency(other, one));
    return { items: mine.map(call => presentCall(call, caller, now)), next: null };
  });

  router.add(callApi.history, async ({ caller, query }) => {
    const { communityId, userId, memberships } = caller;
    const calls = selectCalls(store.read).where('intercomCalls.communityId', '=', communityId);
    const lines = linesOf(memberships.filter(membership => membership.communityId === communityId));
    // A page of each, merged here: one query with OR would sort a busy gatehouse's whole history.
    const sources = [
      calls.where('callerId', '=', userId),
      ...lines.map(line => calls.where('lineId', '=', line)),
    ];
    const pages = await Promise.all(
      sources.map(source => fetchPage(source, newestFirst, query, call => call)),
    );
    const merged = pages.flatMap(({ items }) => items).sort(byRecency);
    const hasMore = merged.length > query.limit || pages.some(({ next }) => next);
    const last = merged[query.limit - 1];
    return {
      items: merged.slice(0, query.limit).map(call => presentCall(call, caller, clock.now())),
      next: hasMore && last ? cursorAfter([last.createdAt, last.id]) : null,
    };
  });
}
