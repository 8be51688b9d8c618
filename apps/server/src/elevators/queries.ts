import { problems } from '@smart-community/core/api/problem';
import type { Elevator } from '@smart-community/core/elevators/api';
import type { RelayBoard } from '@smart-community/core/elevators/registry';
import { naturalKey } from '@smart-community/core/natural-key';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../platform/caller';
import type { Db, Row, Tables } from '../platform/database/store';

export type ElevatorRow = Row<'elevators'> & { onlineUntil: number };

export const floorsOf = ({ floors }: { floors: string }): number[] => JSON.parse(floors) as number[];
export const boardOf = ({ board }: { board: string | null }): RelayBoard | null =>
  board === null ? null : (JSON.parse(board) as RelayBoard);

export function selectElevators(
  db: Db,
  communityId: string,
): SelectQueryBuilder<Tables, 'elevators' | 'gateways', ElevatorRow> {
  return db
    .selectFrom('elevators')
    .innerJoin('gateways', 'gateways.id', 'elevators.gatewayId')
    .selectAll('elevators')
    .select('onlineUntil')
    .where('elevators.communityId', '=', communityId);
}

export function getElevator(db: Db, communityId: string, id: string): Promise<ElevatorRow> {
  return selectElevators(db, communityId)
    .where('elevators.id', '=', id)
    .executeTakeFirstOrThrow(problems.notFound);
}

export function inNameOrder(elevators: ElevatorRow[]): ElevatorRow[] {
  return elevators
    .map(elevator => ({ elevator, key: naturalKey(elevator.name) + elevator.id }))
    .sort((one, other) => (one.key < other.key ? -1 : 1))
    .map(({ elevator }) => elevator);
}

/** As with a lobby door: staff, and those who live in the part of the estate that it serves. */
export function mayCall({ title, homes }: Caller, { building, entrance }: ElevatorRow): boolean {
  if (title !== null || building === null) return true;
  return homes.some(
    home => home.livesHere && home.building === building && [home.entrance, ''].includes(entrance),
  );
}

export function presentElevator(row: ElevatorRow, now: number): Elevator {
  const { id, communityId, deviceId, name } = row;
  return {
    id,
    communityId,
    deviceId,
    name,
    floors: floorsOf(row),
    online: row.onlineUntil > now,
    simulated: row.board === null,
  };
}
