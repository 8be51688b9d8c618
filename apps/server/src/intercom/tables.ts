import type { CallKind } from '@smart-community/core/intercom/calls';
import type { CallStatus } from '@smart-community/core/intercom/status';
import {
  addIndex,
  communityTable,
  mayReferTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';
import type { Flag } from '../platform/database/store';

declare module '../platform/database/store' {
  interface Tables {
    doorStations: CommunityRow & {
      name: string;
      doorId: string;
      keyHash: string | null;
      pairingHash: string | null;
      pairingExpiresAt: number | null;
      onlineUntil: number;
    };
    intercomCalls: CommunityRow & {
      kind: CallKind;
      /** Who is rung: an occupancy, the community for its gatehouse, or a steward's membership. */
      lineId: string;
      roomId: string;
      unitId: string | null;
      doorId: string | null;
      stationId: string | null;
      callerId: string | null;
      /** The one phone of the caller's that is in the call. */
      callerSession: string | null;
      stewardId: string | null;
      answeredBy: string | null;
      answeredSession: string | null;
      /** Read it through `statusAt`, since a call lapses at `endsAt` whether or not a sweep has run. */
      status: CallStatus;
      endsAt: number;
      doorOpened: Flag;
    };
  }
}

export async function createIntercomTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'doorStations')
    .addColumn('name', 'text', required)
    .addColumn('doorId', 'text', column => column.notNull().references('doors.id').onDelete('cascade'))
    .addColumn('keyHash', 'text', column => column.unique())
    .addColumn('pairingHash', 'text', column => column.unique())
    .addColumn('pairingExpiresAt', 'bigint')
    .addColumn('onlineUntil', 'bigint', required)
    .execute();
  await addIndex(db, 'doorStations', ['communityId', 'name', 'id']);

  await communityTable(db, 'intercomCalls')
    .addColumn('kind', 'text', required)
    .addColumn('lineId', 'text', required)
    .addColumn('roomId', 'text', column => column.notNull().unique())
    .addColumn('unitId', 'text', column => column.references('units.id').onDelete('cascade'))
    .addColumn('doorId', 'text', column => column.references('doors.id').onDelete('cascade'))
    .addColumn('stationId', 'text')
    .addColumn('callerId', 'text', mayReferTo('users'))
    .addColumn('callerSession', 'text')
    .addColumn('stewardId', 'text', mayReferTo('users'))
    .addColumn('answeredBy', 'text', mayReferTo('users'))
    .addColumn('answeredSession', 'text')
    .addColumn('status', 'text', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('doorOpened', 'integer', required)
    .execute();
  await addIndex(db, 'intercomCalls', ['lineId', 'createdAt', 'id']);
  await addIndex(db, 'intercomCalls', ['callerId', 'createdAt', 'id']);
  await addIndex(db, 'intercomCalls', ['status', 'endsAt']);
  await addIndex(db, 'intercomCalls', ['unitId']);
}
