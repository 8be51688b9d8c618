import { id } from '@smart-community/core/api/fields';
import { elevatorApi } from '@smart-community/core/elevators/api';
import { callReportSchema, type ElevatorCommand } from '@smart-community/core/elevators/protocol';
import { phrase } from '@smart-community/core/phrase';
import { z } from 'zod';
import { notifyStaff } from '../inbox/notify';
import type { Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { boardOf, floorsOf } from './queries';

/** The conditional update is what makes a call act once, whatever restarts or reconnects. */
async function handOver(tx: Tx, gatewayId: string): Promise<ElevatorCommand[]> {
  const calls = await tx
    .updateTable('elevatorCalls')
    .set({ status: 'taken' })
    .where(where => where.and({ gatewayId, status: 'waiting' }))
    .where('deadline', '>', tx.now)
    .returningAll()
    .execute();
  const commands: ElevatorCommand[] = [];
  for (const { id: callId, elevatorId, floor, direction, deadline } of calls) {
    const elevator = await tx
      .selectFrom('elevators')
      .select(['floors', 'board'])
      .where('id', '=', elevatorId)
      .executeTakeFirstOrThrow();
    commands.push({
      callId,
      elevatorId,
      floor,
      direction,
      floors: floorsOf(elevator),
      board: boardOf(elevator),
      timeLeft: deadline - tx.now,
    });
  }
  return commands;
}

/** The gateways' side of a call. Each can take, and speak of, only its own. */
export function answerGateways(server: Server): void {
  const { gateways, store, cluster, clock, live } = server;

  gateways.answer('elevators:take', z.null(), ({ gatewayId }) => store.write(tx => handOver(tx, gatewayId)));

  // A gateway that comes back within a call's eight seconds still gets it.
  cluster.on('gatewayReady', async ({ gatewayId }) => {
    const link = gateways.link(gatewayId);
    await link?.inTurn(async () => {
      const waiting = await store.read
        .selectFrom('elevatorCalls')
        .select('id')
        .where(where => where.and({ gatewayId, status: 'waiting' }))
        .where('deadline', '>', clock.now())
        .executeTakeFirst();
      if (waiting) link.send('elevators:waiting', null);
    });
  });

  gateways.answer(
    'elevators:report',
    callReportSchema,
    ({ gatewayId, communityId }, { callId, ...outcome }) =>
      store.write(async tx => {
        const call = await tx
          .updateTable('elevatorCalls')
          .set(outcome)
          .where(where => where.and({ id: callId, gatewayId }))
          .where('status', 'in', ['taken', 'coming'])
          .returning('userId')
          .executeTakeFirst();
        if (!call) return null;
        tx.afterCommit(() => cluster.publish('elevatorAnswered', { callId }));
        live.stale(tx, rooms.user(communityId, call.userId), elevatorApi.progress);
        return null;
      }),
  );

  gateways.answer(
    'elevators:stuck',
    z.object({ elevatorId: id, relay: z.int() }),
    ({ gatewayId, communityId }, { elevatorId, relay }) =>
      store.write(async tx => {
        const elevator = await tx
          .selectFrom('elevators')
          .select('name')
          .where(where => where.and({ id: elevatorId, gatewayId }))
          .executeTakeFirst();
        if (!elevator) return null;
        await notifyStaff(server, tx, {
          communityId,
          permission: 'devices.manage',
          topic: 'doors',
          title: phrase('An elevator relay may be stuck on', '电梯继电器可能未断开'),
          body: phrase(
            `Relay ${relay} of ${elevator.name} has not confirmed that it is off. The gateway keeps trying. Check the board’s power and network.`,
            `${elevator.name} 的 ${relay} 号继电器未确认断开，网关仍在重试。请检查继电器板的电源和网络。`,
          ),
          link: { screen: 'ElevatorRegistry' },
        });
        return null;
      }),
  );
}
