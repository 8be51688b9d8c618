import { deskApi } from '@smart-community/core/doors/desk';
import type { DoorAlarm } from '@smart-community/core/doors/health';
import { toIso } from '@smart-community/core/time';
import { sql } from 'kysely';
import { anyContains, fetchPage } from '../platform/database/paging';
import type { Db } from '../platform/database/store';
import type { Server } from '../platform/server';
import { pendingRemovals } from '../roster/pending';

const CALM = 4;

/** Asked of one page's doors only, and never of homes. */
async function lastEntries(db: Db, doorIds: string[]): Promise<Map<string, number | null>> {
  if (doorIds.length === 0) return new Map();
  const latest = sql<number | null>`(select at from "accessEvents"
    where "doorId" = doors.id and result || '' = 'ok' and "staffMaySee" = 1 order by at desc limit 1)`;
  const doors = await db
    .selectFrom('doors')
    .select(['id', latest.as('at')])
    .where('id', 'in', doorIds)
    .execute();
  return new Map(doors.map(({ id, at }) => [id, at]));
}

export function addBoardRoute({ router, store, clock }: Server): void {
  router.add(deskApi.board, async ({ caller: { communityId }, query }) => {
    const now = clock.now();
    // A gateway's silence shows at once, without waiting for a sweep to raise the alarm.
    const alarm = sql<DoorAlarm | null>`case when "onlineUntil" <= ${now} then 'offline' else "doorHealth".alarm end`;
    const urgency = sql<number>`case (${alarm})
      when 'forced' then 1 when 'held_open' then 2 when 'offline' then 3 else ${sql.lit(CALM)} end`;
    const doors = store.read
      .selectFrom('doors')
      .innerJoin('gateways', 'gateways.id', 'doors.gatewayId')
      .leftJoin('doorHealth', 'doorHealth.doorId', 'doors.id')
      .select(['doors.id', 'doors.name', 'kind', 'sortKey', 'doors.gatewayId', 'onlineUntil', 'contact'])
      .select(['doorHealth.since', 'doorHealth.lastSeenAt', 'gateways.lastSeenAt as gatewaySeenAt'])
      .select([alarm.as('alarm'), urgency.as('urgency'), 'gateways.clockFault'])
      .where('doors.communityId', '=', communityId);
    const listed = store.read
      .selectFrom(doors.as('board'))
      .selectAll()
      .where(where =>
        query.search
          ? anyContains(['name'], query.search)
          : where('kind', '!=', 'home').or('urgency', '<', CALM),
      );
    const page = await fetchPage(
      listed,
      { by: ['urgency', 'sortKey', 'id'], direction: 'asc' },
      query,
      door => door,
    );
    const entries = await lastEntries(
      store.read,
      page.items.filter(({ kind }) => kind !== 'home').map(({ id }) => id),
    );
    const pending = await pendingRemovals(store.read, communityId);
    return {
      next: page.next,
      items: page.items.map(({ id, name, kind, ...door }) => {
        const lastHeard = door.onlineUntil > now ? door.lastSeenAt : door.gatewaySeenAt;
        const isOffline = door.alarm === 'offline';
        return {
          id,
          name,
          kind,
          alarm: door.alarm,
          since: toIso(isOffline ? lastHeard : door.alarm && door.since),
          contact: isOffline || kind === 'home' ? null : door.contact,
          pendingRemovals: pending.find(({ gatewayId }) => gatewayId === door.gatewayId)?.count ?? 0,
          clockFault: Boolean(door.clockFault),
          lastEntryAt: toIso(entries.get(id) ?? null),
        };
      }),
    };
  });
}
