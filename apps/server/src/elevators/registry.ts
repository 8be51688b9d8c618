import { problems } from '@smart-community/core/api/problem';
import { elevatorApi } from '@smart-community/core/elevators/api';
import { hallButtons } from '@smart-community/core/elevators/floors';
import {
  elevatorRegistryApi,
  MAX_ELEVATORS,
  MAX_RELAY,
  tooManyElevators,
  type elevatorInput,
  type RegisteredElevator,
  type RelayBoard,
} from '@smart-community/core/elevators/registry';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { z } from 'zod';
import { audit } from '../audit/record';
import { ensureSimulatedGateway } from '../gateways/simulated';
import type { Caller } from '../platform/caller';
import { takeTurn, type Db, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import { fingerprint } from '../platform/secrets';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import {
  boardOf,
  floorsOf,
  getElevator,
  inNameOrder,
  presentElevator,
  selectElevators,
  type ElevatorRow,
} from './queries';

type Details = z.output<typeof elevatorInput>;

const lastRelayOf = (board: RelayBoard, floors: number[]): number =>
  board.firstRelay + hallButtons(floors).length - 1;
const boardKey = ({ gatewayId, address, unitId }: RelayBoard): string => `${gatewayId} ${address} ${unitId}`;

function present(row: ElevatorRow, now: number): RegisteredElevator {
  return {
    ...presentElevator(row, now),
    building: row.building,
    entrance: row.entrance,
    board: boardOf(row),
  };
}

async function checkServed(db: Db, communityId: string, { building, entrance }: Details): Promise<void> {
  if (building === null && entrance === '') return;
  const unit =
    building !== null &&
    (await db
      .selectFrom('units')
      .select('id')
      .where(where => where.and({ communityId, building, ...(entrance && { entrance }) }))
      .limit(1)
      .executeTakeFirst());
  if (!unit)
    throw problems.invalid(
      'building',
      phrase('No unit is in that building and entrance', '该楼栋和单元下没有房屋'),
    );
}

async function checkBoard(
  db: Db,
  communityId: string,
  board: RelayBoard,
  floors: number[],
  others: ElevatorRow[],
): Promise<void> {
  // The built-in gateway runs inside the server, which never calls a device's address.
  await db
    .selectFrom('gateways')
    .select('id')
    .where(where => where.and({ communityId, id: board.gatewayId, simulated: 0 }))
    .executeTakeFirstOrThrow(() =>
      problems.invalid(
        'board.gatewayId',
        phrase('Choose a gateway on the same network as the controller', '请选择与控制器在同一网络的网关'),
      ),
    );
  const refuse = (words: Phrase): Error => problems.invalid('board.firstRelay', words);
  const last = lastRelayOf(board, floors);
  if (last > MAX_RELAY)
    throw refuse(
      phrase(`These floors would need relays past ${MAX_RELAY}`, `所需继电器编号超过了 ${MAX_RELAY}`),
    );
  for (const other of others) {
    const theirs = boardOf(other);
    if (!theirs || boardKey(theirs) !== boardKey(board)) continue;
    const range = [theirs.firstRelay, lastRelayOf(theirs, floorsOf(other))] as const;
    if (range[0] <= last && board.firstRelay <= range[1])
      throw refuse(
        phrase(
          `${other.name} uses relays ${range.join('–')} of this board`,
          `${other.name} 已占用该板的继电器 ${range.join('–')}`,
        ),
      );
  }
}

export function addElevatorRegistry(server: Server): void {
  const { router, store, clock, live } = server;

  async function record(tx: Tx, caller: Caller, id: string, what: Phrase): Promise<void> {
    // A call made under the old wiring could press another button.
    await tx
      .updateTable('elevatorCalls')
      .set({ status: 'no_response' })
      .where('elevatorId', '=', id)
      .where('status', '=', 'waiting')
      .execute();
    await audit(tx, caller, what);
    live.stale(tx, rooms.community(caller.communityId), elevatorApi.mine, elevatorRegistryApi.list);
  }

  async function save(
    caller: Caller,
    id: string,
    details: Details,
    mustExist: boolean,
  ): Promise<RegisteredElevator> {
    const { communityId } = caller;
    const { name, building, entrance, floors, board } = details;
    const gatewayId = board?.gatewayId ?? (await ensureSimulatedGateway(server, communityId));
    return store.write(async tx => {
      await takeTurn(tx, 'communities', communityId);
      const all = await selectElevators(tx, communityId).execute();
      const others = all.filter(elevator => elevator.id !== id);
      const isNew = others.length === all.length;
      if (isNew && mustExist) throw problems.notFound();
      if (others.length >= MAX_ELEVATORS) throw tooManyElevators();
      await checkServed(tx, communityId, details);
      if (board) await checkBoard(tx, communityId, board, floors, others);
      const deviceId = fingerprint(board ? `${boardKey(board)} ${board.firstRelay}` : id).slice(0, 16);
      const row = {
        name,
        building,
        entrance,
        gatewayId,
        deviceId,
        floors: JSON.stringify(floors),
        board: board && JSON.stringify(board),
      };
      if (isNew)
        await tx
          .insertInto('elevators')
          .values({ ...row, id, communityId, createdAt: tx.now })
          .execute();
      else await tx.updateTable('elevators').set(row).where('id', '=', id).execute();
      await record(
        tx,
        caller,
        id,
        isNew
          ? phrase(`Added elevator ${name}`, `添加了电梯 ${name}`)
          : phrase(`Changed elevator ${name}`, `修改了电梯 ${name}`),
      );
      return present(await getElevator(tx, communityId, id), tx.now);
    });
  }

  router.add(elevatorRegistryApi.list, async ({ caller }) => ({
    items: inNameOrder(await selectElevators(store.read, caller.communityId).execute()).map(row =>
      present(row, clock.now()),
    ),
    next: null,
  }));

  router.add(elevatorRegistryApi.create, ({ caller, body }) => {
    const id = idOfNew('elevator', caller, body.requestId);
    return save(caller, id, body, false);
  });

  router.add(elevatorRegistryApi.update, ({ caller, params, body }) => save(caller, params.id, body, true));

  router.add(elevatorRegistryApi.remove, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const { name } = await getElevator(tx, caller.communityId, id);
      await tx.deleteFrom('elevators').where('id', '=', id).execute();
      await record(tx, caller, id, phrase(`Removed elevator ${name}`, `删除了电梯 ${name}`));
      return {};
    }),
  );
}
