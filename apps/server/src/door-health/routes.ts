import { problems } from '@smart-community/core/api/problem';
import { doorHealthApi, type DoorHealth } from '@smart-community/core/doors/health-api';
import { toIso } from '@smart-community/core/time';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import { fetchPage } from '../platform/database/paging';
import type { Db, Row, Tables } from '../platform/database/store';
import type { Server } from '../platform/server';

type Listed = Pick<Row<'doors'>, 'id' | 'name' | 'sortKey'> &
  Nullable<Omit<Row<'doorHealth'>, 'doorId' | 'communityId'>> & {
    onlineUntil: number;
    gatewaySeenAt: number | null;
  };
type Joined = Omit<Tables, 'doorHealth'> & { doorHealth: Nullable<Tables['doorHealth']> };

function selectHealth(
  db: Db,
  communityId: string,
): SelectQueryBuilder<Joined, 'doors' | 'gateways' | 'doorHealth', Listed> {
  return db
    .selectFrom('doors')
    .innerJoin('gateways', 'gateways.id', 'doors.gatewayId')
    .leftJoin('doorHealth', 'doorId', 'doors.id')
    .select([
      'doors.id',
      'doors.name',
      'sortKey',
      'alarm',
      'contact',
      'trouble',
      'since',
      'doorHealth.lastSeenAt',
    ])
    .select(['onlineUntil', 'gateways.lastSeenAt as gatewaySeenAt'])
    .where('doors.communityId', '=', communityId);
}

/** A gateway that is away overrides whatever it said last, whether or not the sweep has run. */
function presentHealth(row: Listed, now: number): DoorHealth {
  const { id, name, alarm, contact, trouble, gatewaySeenAt } = row;
  const lastSeenAt = toIso(alarm === 'offline' ? row.lastSeenAt : (row.lastSeenAt ?? gatewaySeenAt));
  if (row.onlineUntil <= now) {
    return {
      id,
      name,
      alarm: 'offline',
      trouble: 'gateway',
      contact: null,
      since: toIso(gatewaySeenAt),
      lastSeenAt,
    };
  }
  return { id, name, alarm, trouble, contact, since: toIso(alarm ? row.since : null), lastSeenAt };
}

export function addHealthRoutes({ router, store, clock }: Server): void {
  router.add(doorHealthApi.alarms, ({ caller, query }) => {
    const now = clock.now();
    const doors = selectHealth(store.read, caller.communityId).where(eb =>
      eb('alarm', 'is not', null).or('onlineUntil', '<=', now),
    );
    return fetchPage(doors, { by: ['sortKey', 'doors.id'], direction: 'asc' }, query, row =>
      presentHealth(row, now),
    );
  });

  router.add(doorHealthApi.get, async ({ caller, params }) => {
    const row = await selectHealth(store.read, caller.communityId)
      .where('doors.id', '=', params.id)
      .executeTakeFirstOrThrow(problems.notFound);
    return presentHealth(row, clock.now());
  });
}
