import { doorApi } from '@smart-community/core/doors/api';
import { deskApi } from '@smart-community/core/doors/desk';
import { HOUR, localTime, SECOND } from '@smart-community/core/time';
import { sql } from 'kysely';
import { sourcesOf, viewOfLog } from '../doors/history';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { logRulesOf } from './retention';

export function addEntriesByHourRoute(server: Server): void {
  const { router, store, clock } = server;
  router.add(deskApi.entriesByHour, async ({ caller: { communityId }, query }) => {
    const { timezone } = await logRulesOf(store.read, communityId);
    const date = query.date ?? localTime(clock.now(), timezone).date;
    const view = await viewOfLog(server, { communityId, asStaff: true, result: 'ok', from: date, to: date });
    // Counted back from midnight, and then named by the wall clock, since a day can have 23 or 25 hours.
    const counts = await sourcesOf(store.read, view)[0]!
      .clearSelect()
      .select(sql<number>`(${sql.lit(view.until - 1)} - at) / ${sql.lit(HOUR)}`.as('hoursLeft'))
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .groupBy('hoursLeft')
      .execute();
    const hours = Array<number>(24).fill(0);
    for (const { hoursLeft, count } of counts)
      hours[Math.floor(localTime(view.until - 1 - hoursLeft * HOUR, timezone).minutes / 60)]! += count;
    return { date, hours };
  });
}

/** Staff hear of openings every few seconds, which keeps the news off the unlock's own path. */
export function announceOpenings({ cluster, sweeps, io }: Server): void {
  const busy = new Set<string>();
  const paths = [doorApi.events, deskApi.entriesByHour, deskApi.board].map(({ path }) => path);
  cluster.on('attemptsSettled', events => {
    // Even the moment of a refresh would give a household's use of its home away.
    for (const { communityId, reason, staffMaySee } of events)
      if (staffMaySee && reason === 'opened') busy.add(communityId);
  });
  sweeps.add('news of openings', 2 * SECOND, async () => {
    for (const communityId of busy)
      io.local.to(rooms.staff(communityId, 'doors.watch')).emit('stale', { paths });
    busy.clear();
  });
}
