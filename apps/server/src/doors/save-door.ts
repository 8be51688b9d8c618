import { problems } from '@smart-community/core/api/problem';
import { communityApi } from '@smart-community/core/communities/api';
import { accessGroups, type DoorKind } from '@smart-community/core/doors/access';
import { doorApi } from '@smart-community/core/doors/api';
import { doorRegistryApi, doorRegistryProblems, type DoorInput } from '@smart-community/core/doors/registry';
import { naturalKey } from '@smart-community/core/natural-key';
import { phrase } from '@smart-community/core/phrase';
import { notifyHousehold } from '../inbox/notify';
import { inSlices } from '../platform/database/paging';
import { isUniqueViolation, refuseOn, type Row, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { resolveController } from './controller-settings';

type DoorRow = Row<'doors'>;

declare module '../platform/hooks' {
  interface HookPayloads {
    /** A door was added, changed or retired. */
    doorChanged: DoorRow;
  }
}

export type DoorDetails = Omit<DoorInput, 'requestId' | 'gatewayId'> & {
  id: string;
  communityId: string;
  gatewayId: string;
};

/** Homes last, then by name, with 2 before 10. */
export function doorSortKey(kind: DoorKind, name: string): string {
  return (kind === 'home' ? 'B' : 'A') + naturalKey(name);
}

async function replaceGroups(
  tx: Tx,
  { id: doorId, communityId, kind, unitIds, buildings }: DoorDetails,
): Promise<void> {
  const distinctUnitIds = [...new Set(unitIds)];
  for (const slice of inSlices(distinctUnitIds)) {
    const known = await tx
      .selectFrom('units')
      .select('id')
      .where('communityId', '=', communityId)
      .where('id', 'in', slice)
      .execute();
    if (known.length < slice.length)
      throw problems.invalid('unitIds', phrase('One of these units does not exist', '所选房屋不存在'));
  }
  const groups = [
    ...(kind === 'common' ? [{ accessGroup: accessGroups.members }] : []),
    ...distinctUnitIds.map(unitId => ({ accessGroup: accessGroups.unit(unitId), unitId })),
    ...buildings.map(pick => ({ accessGroup: accessGroups.building(pick), ...pick })),
  ];
  await tx.deleteFrom('doorGroups').where('doorId', '=', doorId).execute();
  for (const slice of inSlices(groups)) {
    await tx
      .insertInto('doorGroups')
      .values(slice.map(group => ({ communityId, doorId, ...group })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** Tells gateways, phones and, for a home, the household that a door changed. */
export async function announceDoor(server: Server, tx: Tx, door: DoorRow, before?: DoorRow): Promise<void> {
  const { id: doorId, communityId, name } = door;
  const distinct = (ids: (string | null | undefined)[]): string[] => [
    ...new Set(ids.flatMap(id => id ?? [])),
  ];
  await server.hooks.run('doorChanged', tx, door);
  tx.afterCommit(() =>
    server.cluster.publish('doorChanged', {
      doorId,
      gatewayIds: distinct([door.gatewayId, before?.gatewayId]),
    }),
  );
  server.live.stale(tx, rooms.community(communityId), doorApi.mine);
  server.live.stale(
    tx,
    rooms.staff(communityId, 'staff'),
    doorRegistryApi.list,
    doorRegistryApi.get,
    communityApi.overview,
  );
  for (const unitId of distinct([door.unitId, before?.unitId])) {
    await notifyHousehold(server, tx, {
      communityId,
      unitId,
      topic: 'security',
      title: phrase('Your home’s door was changed', '您的入户门设置已变更'),
      body: phrase(
        `The office changed the set-up of ${before?.name ?? name}.`,
        `物业修改了“${before?.name ?? name}”的设置。`,
      ),
    });
  }
}

/** Adds a door, or replaces `before`. */
export async function saveDoor(
  server: Server,
  tx: Tx,
  details: DoorDetails,
  before?: DoorRow,
): Promise<DoorRow> {
  const { id, communityId, name, kind, gatewayId, driver } = details;
  const { settings, deviceId } = await resolveController(tx, details, before);
  const fields = {
    ...{ name, kind, gatewayId, driver },
    sortKey: doorSortKey(kind, name),
    settings: JSON.stringify(settings),
    deviceId,
    ...(before && before.gatewayId !== gatewayId && { formerGatewayId: before.gatewayId }),
  };
  const write = before
    ? tx.updateTable('doors').set(fields).where('id', '=', id)
    : tx.insertInto('doors').values({ ...fields, id, communityId, createdAt: tx.now });
  await write.execute().catch(refuseOn(isUniqueViolation, doorRegistryProblems.relayTaken));
  await replaceGroups(tx, details);
  // Set only now that the unit is known to be this community's.
  const unitId = kind === 'home' ? details.unitIds[0]! : null;
  const door = await tx
    .updateTable('doors')
    .set({ unitId })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await announceDoor(server, tx, door, before);
  return door;
}

/** Takes a door out of service and forgets its device. The row stays for its history. */
export async function retireDoor(server: Server, tx: Tx, before: DoorRow): Promise<void> {
  await tx.deleteFrom('doorGroups').where('doorId', '=', before.id).execute();
  const retired = {
    retiredAt: tx.now,
    gatewayId: null,
    deviceId: null,
    bleId: null,
    unitId: null,
    settings: '{}',
  };
  await tx.updateTable('doors').set(retired).where('id', '=', before.id).execute();
  await announceDoor(server, tx, { ...before, ...retired }, before);
}
