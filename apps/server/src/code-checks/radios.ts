import { problems } from '@smart-community/core/api/problem';
import {
  bluetoothApi,
  bluetoothProblems,
  radioReportSchema,
  type BluetoothSetup,
} from '@smart-community/core/bluetooth/api';
import { phrase } from '@smart-community/core/phrase';
import { randomUUID } from 'node:crypto';
import { audit } from '../audit/record';
import { doorRightsOf } from '../doors/queries';
import { announceDoor } from '../doors/save-door';
import { fetchPage } from '../platform/database/paging';
import type { Db, Row, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

type DoorRow = Row<'doors'>;

function doorInService(db: Db, communityId: string, id: string): Promise<DoorRow> {
  return db
    .selectFrom('doors')
    .selectAll()
    .where(where => where.and({ id, communityId }))
    .where('retiredAt', 'is', null)
    .executeTakeFirstOrThrow(problems.notFound);
}

async function setupOf(db: Db, { id, gatewayId, bleId }: DoorRow): Promise<BluetoothSetup> {
  const radio = await db
    .selectFrom('gatewayRadios')
    .leftJoin('doors', 'doors.id', 'gatewayRadios.doorId')
    .select(['state', 'doorId', 'doors.name'])
    .where('gatewayRadios.gatewayId', '=', gatewayId)
    .executeTakeFirst();
  return {
    bleId,
    radio: radio?.state ?? 'absent',
    takenBy: radio && radio.doorId !== id ? radio.name : null,
  };
}

async function takeRadio(tx: Tx, door: DoorRow): Promise<void> {
  if ((await setupOf(tx, door)).radio === 'absent') throw bluetoothProblems.noRadio();
  await tx
    .updateTable('gatewayRadios')
    .set({ doorId: door.id })
    .where('gatewayId', '=', door.gatewayId)
    .where(where => where('doorId', 'is', null).or('doorId', '=', door.id))
    .returning('gatewayId')
    .executeTakeFirstOrThrow(bluetoothProblems.radioTaken);
}

export function addRadios(server: Server): void {
  const { router, store, gateways, hooks, live } = server;

  gateways.answer('radio:report', radioReportSchema, async ({ gatewayId, communityId }, report) => {
    const stored = await store.read
      .selectFrom('gatewayRadios')
      .select(['publicKey', 'state'])
      .where('gatewayId', '=', gatewayId)
      .executeTakeFirst();
    const isNews = stored
      ? stored.state !== report.state || stored.publicKey !== report.publicKey
      : report.state !== 'absent';
    if (!isNews) return null;
    await store.write(async tx => {
      await tx
        .insertInto('gatewayRadios')
        .values({ ...report, gatewayId, communityId })
        .onConflict(conflict => conflict.column('gatewayId').doUpdateSet(report))
        .execute();
      live.stale(tx, rooms.staff(communityId, 'staff'), bluetoothApi.setup);
      if (stored && stored.publicKey !== report.publicKey)
        live.stale(tx, rooms.community(communityId), bluetoothApi.doorKeys);
    });
    return null;
  });

  // A radio stands beside its door, so a door that is retired or moves to another gateway gives it up.
  hooks.on('doorChanged', async (tx, { id, gatewayId, bleId }) => {
    const released = await tx
      .updateTable('gatewayRadios')
      .set({ doorId: null })
      .where('doorId', '=', id)
      .$if(bleId !== null, radios => radios.where('gatewayId', '!=', gatewayId))
      .returning('gatewayId')
      .executeTakeFirst();
    if (released) await tx.updateTable('doors').set({ bleId: null }).where('id', '=', id).execute();
  });

  router.add(bluetoothApi.setup, async ({ caller, params }) =>
    setupOf(store.read, await doorInService(store.read, caller.communityId, params.id)),
  );

  router.add(bluetoothApi.change, ({ caller, params, body: { enabled } }) =>
    store.write(async tx => {
      const before = await doorInService(tx, caller.communityId, params.id);
      if (enabled) await takeRadio(tx, before);
      const door = { ...before, bleId: enabled ? (before.bleId ?? randomUUID()) : null };
      if (door.bleId !== before.bleId) {
        await tx.updateTable('doors').set({ bleId: door.bleId }).where('id', '=', door.id).execute();
        await announceDoor(server, tx, door, before);
        live.stale(tx, rooms.community(caller.communityId), bluetoothApi.doorKeys);
      }
      const [en, zh] = enabled ? ['on', '开启'] : ['off', '关闭'];
      await audit(
        tx,
        caller,
        phrase(`Turned Bluetooth ${en} for ${door.name}`, `${zh}了“${door.name}”的蓝牙开门`),
      );
      return setupOf(tx, door);
    }),
  );

  router.add(bluetoothApi.doorKeys, ({ caller, query }) => {
    const { groups, isStaff } = doorRightsOf(caller);
    const admitting = store.read
      .selectFrom('doorGroups')
      .select('doorId')
      .where('communityId', '=', caller.communityId)
      .where('accessGroup', 'in', groups);
    const radios = store.read
      .selectFrom('gatewayRadios')
      .select(['doorId', 'publicKey'])
      .where('communityId', '=', caller.communityId)
      .where('doorId', 'is not', null)
      .$if(!isStaff, all => all.where('doorId', 'in', admitting))
      .$narrowType<{ doorId: string }>();
    return fetchPage(radios, { by: ['doorId'], direction: 'asc' }, query, radio => radio);
  });
}
