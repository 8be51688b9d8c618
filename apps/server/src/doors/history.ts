import { doorApi } from '@smart-community/core/doors/api';
import { may } from '@smart-community/core/people/permissions';
import { toIso } from '@smart-community/core/time';
import { fetchPage } from '../platform/database/paging';
import type { Server } from '../platform/server';

export function addHistoryRoute({ router, store, clock }: Server): void {
  router.add(doorApi.events, ({ caller, query }) => {
    let events = store.read
      .selectFrom('accessEvents')
      .innerJoin('doors', 'doors.id', 'accessEvents.doorId')
      .leftJoin('users', 'users.id', 'accessEvents.userId')
      .select(['accessEvents.id', 'doorId', 'doors.name as doorName', 'userId', 'users.name as userName'])
      .select(['passId', 'method', 'result', 'reason', 'at'])
      .where('accessEvents.communityId', '=', caller.communityId)
      .where('pendingUntil', '<=', clock.now());
    events =
      may(caller.title, 'log.read') && !query.mine
        ? events.where('staffMaySee', '=', 1)
        : events.where('userId', '=', caller.userId);
    if (query.doorId) events = events.where('doorId', '=', query.doorId);
    return fetchPage(events, { by: ['at', 'accessEvents.id'], direction: 'desc' }, query, event => ({
      ...event,
      at: toIso(event.at),
    }));
  });
}
