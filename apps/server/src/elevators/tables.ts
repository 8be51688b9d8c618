import type { Direction } from '@smart-community/core/elevators/floors';
import type { CallReport } from '@smart-community/core/elevators/protocol';
import {
  addIndex,
  communityTable,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    elevators: CommunityRow & {
      name: string;
      /** Null where every member may call it. */
      building: string | null;
      entrance: string;
      /** JSON, ascending. */
      floors: string;
      gatewayId: string;
      /** A JSON `RelayBoard`, or null for a simulated elevator. */
      board: string | null;
      deviceId: string;
    };
    /** Kept for a day, so that a repeated request is known. */
    elevatorCalls: CommunityRow & {
      elevatorId: string;
      gatewayId: string;
      userId: string;
      floor: number;
      direction: Direction;
      deadline: number;
      /** `waiting` until its gateway has `taken` it. */
      status: 'waiting' | 'taken' | CallReport['status'];
      carFloor: number | null;
    };
  }
}

export async function createElevatorTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'elevators')
    .addColumn('name', 'text', required)
    .addColumn('building', 'text')
    .addColumn('entrance', 'text', required)
    .addColumn('floors', 'text', required)
    .addColumn('gatewayId', 'text', refersTo('gateways'))
    .addColumn('board', 'text')
    .addColumn('deviceId', 'text', required)
    .execute();
  await addIndex(db, 'elevators', ['communityId']);

  await communityTable(db, 'elevatorCalls')
    .addColumn('elevatorId', 'text', column => refersTo('elevators')(column).onDelete('cascade'))
    .addColumn('gatewayId', 'text', required)
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('floor', 'integer', required)
    .addColumn('direction', 'text', required)
    .addColumn('deadline', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('carFloor', 'integer')
    .execute();
  for (const columns of [['gatewayId', 'deadline'], ['elevatorId'], ['userId'], ['createdAt']])
    await addIndex(db, 'elevatorCalls', columns);
}
