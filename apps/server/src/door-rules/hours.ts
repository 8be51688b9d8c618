import { problems } from '@smart-community/core/api/problem';
import { doorRulesApi, doorRulesProblems, type DoorRules } from '@smart-community/core/doors/rules';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { toIso } from '@smart-community/core/time';
import { describeHours, type WeeklyHours } from '@smart-community/core/weekly-hours';
import { audit } from '../audit/record';
import { isOccupied, selectDoors } from '../doors/queries';
import { getDoor } from '../doors/registry';
import { announceDoor } from '../doors/save-door';
import { flag, type Db } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

export async function describeRules(
  db: Db,
  communityId: string,
  id: string,
  now: number,
): Promise<DoorRules> {
  const door = await selectDoors(db, communityId)
    .select(['hours', 'isWayHome', isOccupied.as('occupied')])
    .where('doors.id', '=', id)
    .executeTakeFirstOrThrow(problems.notFound);
  const hold = await db
    .selectFrom('doorHolds')
    .innerJoin('users', 'users.id', 'doorHolds.userId')
    .select(['endsAt', 'name'])
    .where('doorId', '=', id)
    .where('endsAt', '>', now)
    .executeTakeFirst();
  const online = door.onlineUntil > now;
  return {
    id,
    name: door.name,
    kind: door.kind,
    occupied: Boolean(door.occupied),
    online,
    hours: door.hours === null ? null : (JSON.parse(door.hours) as WeeklyHours),
    isWayHome: door.isWayHome === 1,
    hold: hold && online ? { until: toIso(hold.endsAt), byName: hold.name } : null,
  };
}

export function addHoursRoutes(server: Server): void {
  const { router, store, clock, live } = server;

  router.add(doorRulesApi.get, ({ caller, params }) =>
    describeRules(store.read, caller.communityId, params.id, clock.now()),
  );

  router.add(doorRulesApi.setHours, ({ caller, params: { id }, body: { hours, isWayHome } }) =>
    store.write(async tx => {
      const { name, kind } = await getDoor(tx, caller.communityId, id);
      if (kind === 'home') throw doorRulesProblems.homeHasNoHours();
      const door = await tx
        .updateTable('doors')
        .set({ hours: hours && JSON.stringify(hours), isWayHome: flag(isWayHome) })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
      await announceDoor(server, tx, door);
      const rule = isWayHome
        ? phrase('the way home, at any hour', '回家必经之门，不限时段')
        : describeHours(hours);
      await audit(
        tx,
        caller,
        joinPhrases([phrase(`Set the hours of ${name}`, `设置了“${name}”的开放时间`), rule], ': '),
      );
      live.stale(tx, rooms.staff(caller.communityId, 'doors.watch'), doorRulesApi.get);
      return describeRules(tx, caller.communityId, id, tx.now);
    }),
  );
}
