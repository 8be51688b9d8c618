import { problems } from '@smart-community/core/api/problem';
import { deskApi } from '@smart-community/core/doors/desk';
import { rosterApi, type Reader } from '@smart-community/core/doors/roster';
import { phrase } from '@smart-community/core/phrase';
import { HOUR, toIso } from '@smart-community/core/time';
import { z } from 'zod';
import { audit } from '../audit/record';
import { getDoor } from '../doors/registry';
import { announceDoor } from '../doors/save-door';
import { notifyStaff } from '../inbox/notify';
import { flag, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import { newSecret } from '../platform/secrets';
import type { Feature, Server } from '../platform/server';
import { createErasedRemovals, pendingRemovals, rememberErasedRemovals } from './pending';
import { keepRostersCurrent } from './sync';

function hearGateways(server: Server): void {
  const { gateways, store, live } = server;
  const showChange = (tx: Tx, communityId: string): void =>
    live.stale(tx, rooms.staff(communityId, 'doors.watch'), rosterApi.status, deskApi.board);

  gateways.answer('roster:confirm', z.int(), ({ gatewayId, communityId }, asOf) =>
    store.write(async tx => {
      await tx
        .updateTable('gateways')
        .set({ rosterAt: Math.min(asOf, tx.now) })
        .where('id', '=', gatewayId)
        .execute();
      showChange(tx, communityId);
      return null;
    }),
  );

  gateways.answer(
    'roster:status',
    z.object({ clockFault: z.boolean() }),
    async ({ gatewayId, communityId }, { clockFault }) => {
      const gateway = await store.read
        .selectFrom('gateways')
        .select(['name', 'offlineHours', 'clockFault'])
        .where('id', '=', gatewayId)
        .executeTakeFirstOrThrow();
      if (gateway.clockFault !== flag(clockFault)) {
        await store.write(async tx => {
          await tx
            .updateTable('gateways')
            .set({ clockFault: flag(clockFault) })
            .where('id', '=', gatewayId)
            .execute();
          showChange(tx, communityId);
          if (!clockFault) return;
          await notifyStaff(server, tx, {
            communityId,
            permission: 'doors.watch',
            topic: 'doors',
            title: phrase('A gateway’s clock is wrong', '网关时钟异常'),
            body: phrase(
              `Check the clock and its battery on ${gateway.name}.`,
              `请检查“${gateway.name}”的时钟及其电池。`,
            ),
            link: { screen: 'Rosters' },
          });
        });
      }
      return gateway.offlineHours * HOUR;
    },
  );
}

function addRosterRoutes(server: Server): void {
  const { router, store } = server;

  router.add(rosterApi.status, async ({ caller: { communityId } }) => {
    const pending = await pendingRemovals(store.read, communityId);
    const gateways = await store.read
      .selectFrom('gateways')
      .selectAll()
      .where('communityId', '=', communityId)
      .orderBy('id')
      .execute();
    const items = gateways.map(({ id, name, offlineHours, ...gateway }) => ({
      ...{ id, name, offlineHours },
      simulated: gateway.simulated === 1,
      clockFault: gateway.clockFault === 1,
      lastSeenAt: toIso(gateway.lastSeenAt),
      pendingRemovals: pending.find(({ gatewayId }) => gatewayId === id)?.count ?? 0,
    }));
    return { items, next: null };
  });

  router.add(rosterApi.setOfflineHours, ({ caller, params, body }) =>
    store.write(async tx => {
      const { name } = await tx
        .updateTable('gateways')
        .set(body)
        .where('id', '=', params.id)
        .where('communityId', '=', caller.communityId)
        .returning('name')
        .executeTakeFirstOrThrow(problems.notFound);
      await audit(
        tx,
        caller,
        phrase(
          `Let gateway ${name} work offline for ${body.offlineHours} h`,
          `将网关 ${name} 的离线时长设为 ${body.offlineHours} 小时`,
        ),
      );
      return {};
    }),
  );

  router.add(rosterApi.reader, async ({ caller, params }) => {
    const reader = JSON.parse((await getDoor(store.read, caller.communityId, params.id)).reader) as Reader;
    return reader.kind === 'http' ? { kind: reader.kind } : reader;
  });

  router.add(rosterApi.setReader, ({ caller, params: { id }, body }) =>
    store.write(async tx => {
      const door = await getDoor(tx, caller.communityId, id);
      const gateway = await tx
        .selectFrom('gateways')
        .select('simulated')
        .where('id', '=', door.gatewayId)
        .executeTakeFirstOrThrow();
      if (gateway.simulated && body.kind !== 'none') {
        throw problems.invalid('kind', phrase('A reader needs a gateway on site', '读头需要连接现场网关'));
      }
      const reader: Reader = body.kind === 'http' ? { kind: 'http', token: newSecret() } : body;
      await tx
        .updateTable('doors')
        .set({ reader: JSON.stringify(reader) })
        .where('id', '=', id)
        .execute();
      await announceDoor(server, tx, door);
      await audit(tx, caller, phrase(`Changed the reader of ${door.name}`, `修改了“${door.name}”的读头`));
      return { postPath: reader.kind === 'http' ? `/scan/${id}/${reader.token}` : null };
    }),
  );
}

export const roster: Feature = {
  migrations: { '0181-erased-removals': createErasedRemovals },
  tables: { erasedRemovals: 'none' },
  register(server) {
    keepRostersCurrent(server);
    hearGateways(server);
    rememberErasedRemovals(server);
    addRosterRoutes(server);
  },
};
