import { problems } from '@smart-community/core/api/problem';
import type { Door } from '@smart-community/core/doors/api';
import { brands, SIMULATED, type DeviceSettings } from '@smart-community/core/doors/drivers';
import { doorRegistryApi, type DoorInput, type RegisteredDoor } from '@smart-community/core/doors/registry';
import { idOfRequest } from '@smart-community/core/ids';
import { phrase } from '@smart-community/core/phrase';
import { sql, type SqlBool } from 'kysely';
import { v7 as newId } from 'uuid';
import { audit } from '../audit/record';
import { ensureSimulatedGateway } from '../gateways/simulated';
import { anyContains, fetchPage } from '../platform/database/paging';
import type { Db, Row } from '../platform/database/store';
import type { Server } from '../platform/server';
import { isOccupied, presentDoor, selectDoors, type ListedDoor } from './queries';
import { retireDoor, saveDoor } from './save-door';

const isControllerDown = sql<SqlBool>`exists (
  select 1 from "doorHealth" where "doorId" = doors.id and alarm = 'offline' and trouble <> 'gateway')`.as(
  'isControllerDown',
);

/** To staff a door is online only if its controller answers too. */
function presentToStaff(
  row: ListedDoor & { isControllerDown: SqlBool },
  now: number,
  unitIds?: string[],
): Door {
  const door = presentDoor(row, now, unitIds);
  return { ...door, online: door.online && !row.isControllerDown };
}

function findDoor(db: Db, communityId: string, id: string): Promise<Row<'doors'> | undefined> {
  return db
    .selectFrom('doors')
    .selectAll()
    .where('communityId', '=', communityId)
    .where('id', '=', id)
    .where('retiredAt', 'is', null)
    .executeTakeFirst();
}

export async function getDoor(db: Db, communityId: string, id: string): Promise<Row<'doors'>> {
  const door = await findDoor(db, communityId, id);
  if (!door) throw problems.notFound();
  return door;
}

async function describeDoor(db: Db, communityId: string, id: string, now: number): Promise<RegisteredDoor> {
  const door = await selectDoors(db, communityId)
    .select(['gateways.id as gatewayId', 'settings', isOccupied.as('occupied'), isControllerDown])
    .where('doors.id', '=', id)
    .executeTakeFirstOrThrow(problems.notFound);
  const groups = db.selectFrom('doorGroups').where('doorId', '=', id);
  const units = await groups
    .innerJoin('units', 'units.id', 'doorGroups.unitId')
    .select(['units.id', 'units.building', 'units.entrance', 'number'])
    .orderBy('units.sortKey')
    .execute();
  const buildings = await groups
    .select(['building', 'entrance'])
    .where('building', 'is not', null)
    .orderBy('accessGroup')
    .$narrowType<{ building: string; entrance: string }>()
    .execute();
  const settings = Object.entries(JSON.parse(door.settings) as DeviceSettings);
  return {
    ...presentToStaff(
      door,
      now,
      units.map(unit => unit.id),
    ),
    units,
    buildings,
    occupied: Boolean(door.occupied),
    gatewayId: door.gatewayId,
    driver: door.driver,
    settings: Object.fromEntries(settings.filter(([name]) => !brands[door.driver]?.secrets.includes(name))),
  };
}

export async function gatewayFor(
  server: Server,
  communityId: string,
  { gatewayId, driver }: Pick<DoorInput, 'gatewayId' | 'driver'>,
): Promise<string> {
  return gatewayId ?? (driver === SIMULATED ? ensureSimulatedGateway(server, communityId) : '');
}

export function addRegistryRoutes(server: Server): void {
  const { router, store, clock } = server;

  router.add(doorRegistryApi.list, ({ caller, query }) => {
    let doors = selectDoors(store.read, caller.communityId).select(isControllerDown);
    if (query.search) doors = doors.where(anyContains(['doors.name'], query.search));
    return fetchPage(doors, { by: ['sortKey', 'doors.id'], direction: 'asc' }, query, door =>
      presentToStaff(door, clock.now()),
    );
  });

  router.add(doorRegistryApi.get, ({ caller, params }) =>
    describeDoor(store.read, caller.communityId, params.id, clock.now()),
  );

  router.add(doorRegistryApi.create, async ({ caller, body }) => {
    const { communityId } = caller;
    const id = body.requestId ? idOfRequest(caller.userId, `door ${communityId} ${body.requestId}`) : newId();
    const gatewayId = await gatewayFor(server, communityId, body);
    return store.write(async tx => {
      await saveDoor(
        server,
        tx,
        { ...body, id, communityId, gatewayId },
        await findDoor(tx, communityId, id),
      );
      await audit(tx, caller, phrase(`Added door ${body.name}`, `添加了门禁“${body.name}”`));
      return describeDoor(tx, communityId, id, tx.now);
    });
  });

  router.add(doorRegistryApi.update, async ({ caller, params: { id }, body }) => {
    const { communityId } = caller;
    const gatewayId = await gatewayFor(server, communityId, body);
    return store.write(async tx => {
      await saveDoor(server, tx, { ...body, id, communityId, gatewayId }, await getDoor(tx, communityId, id));
      await audit(tx, caller, phrase(`Changed door ${body.name}`, `修改了门禁“${body.name}”`));
      return describeDoor(tx, communityId, id, tx.now);
    });
  });

  router.add(doorRegistryApi.remove, ({ caller, params }) =>
    store.write(async tx => {
      const door = await getDoor(tx, caller.communityId, params.id);
      await retireDoor(server, tx, door);
      await audit(tx, caller, phrase(`Deleted door ${door.name}`, `删除了门禁“${door.name}”`));
      return {};
    }),
  );
}
