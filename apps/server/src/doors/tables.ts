import type { Generated } from 'kysely';
import type { DoorKind } from '@smart-community/core/doors/access';
import type { AccessMethod, AccessReason, AccessResult } from '@smart-community/core/doors/outcomes';
import {
  addIndex,
  communityTable,
  mayReferTo,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';
import type { Flag } from '../platform/database/store';

declare module '../platform/database/store' {
  interface Tables {
    doors: CommunityRow & {
      name: string;
      kind: DoorKind;
      /** Orders lists: homes last, then by name. */
      sortKey: string;
      /** The one unit of a home door. */
      unitId: string | null;
      /** Null once retired, as is `deviceId`. */
      gatewayId: string | null;
      deviceId: string | null;
      /** The gateway that it was last moved from, which may still hold entries from an outage. */
      formerGatewayId: string | null;
      bleId: string | null;
      driver: string;
      /** JSON `DeviceSettings`, secrets included. */
      settings: string;
      retiredAt: number | null;
      /** JSON `WeeklyHours`. Null is always. */
      hours: string | null;
      isWayHome: Generated<Flag>;
      /** JSON `Reader`. */
      reader: Generated<string>;
    };
    /** Who a door admits. A row picks a unit, or a building and entrance, or (neither) every member. */
    doorGroups: {
      communityId: string;
      doorId: string;
      accessGroup: string;
      unitId: string | null;
      building: string | null;
      entrance: string | null;
    };
    accessEvents: {
      /** Derived from the person and their request id, so that every path names an attempt alike. */
      id: string;
      communityId: string;
      doorId: string;
      userId: string | null;
      passId: string | null;
      method: AccessMethod;
      result: AccessResult;
      reason: AccessReason;
      /** 0 for a household's use of its own door. */
      staffMaySee: Flag;
      at: number;
      /** An unanswered attempt is stored as a failure, hidden until this time. A crash thus leaves none pending. */
      pendingUntil: number;
    };
  }
}

export async function createDoorTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'doors')
    .addColumn('name', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('sortKey', 'text', required)
    .addColumn('unitId', 'text', mayReferTo('units'))
    .addColumn('gatewayId', 'text', mayReferTo('gateways'))
    .addColumn('deviceId', 'text')
    .addColumn('bleId', 'text')
    .addColumn('driver', 'text', required)
    .addColumn('settings', 'text', required)
    .addColumn('retiredAt', 'bigint')
    .addColumn('hours', 'text')
    .addColumn('isWayHome', 'integer', column => column.notNull().defaultTo(0))
    .addColumn('reader', 'text', column => column.notNull().defaultTo('{"kind":"none"}'))
    .execute();
  await addIndex(db, 'doors', ['communityId', 'sortKey', 'id']);
  await addIndex(db, 'doors', ['communityId', 'deviceId'], 'unique');
  await addIndex(db, 'doors', ['gatewayId']);
  await addIndex(db, 'doors', ['unitId']);

  await db.schema
    .createTable('doorGroups')
    .addColumn('communityId', 'text', refersTo('communities'))
    .addColumn('doorId', 'text', refersTo('doors'))
    .addColumn('accessGroup', 'text', required)
    .addColumn('unitId', 'text', mayReferTo('units'))
    .addColumn('building', 'text')
    .addColumn('entrance', 'text')
    .addPrimaryKeyConstraint('doorGroups_key', ['doorId', 'accessGroup'])
    .execute();
  await addIndex(db, 'doorGroups', ['communityId', 'accessGroup', 'doorId']);
  await addIndex(db, 'doorGroups', ['unitId']);

  await db.schema
    .createTable('accessEvents')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('communityId', 'text', refersTo('communities'))
    .addColumn('doorId', 'text', refersTo('doors'))
    .addColumn('userId', 'text', mayReferTo('users'))
    .addColumn('passId', 'text')
    .addColumn('method', 'text', required)
    .addColumn('result', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('staffMaySee', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addColumn('pendingUntil', 'bigint', required)
    .execute();
  await addIndex(db, 'accessEvents', ['communityId', 'staffMaySee', 'at', 'id']);
  await addIndex(db, 'accessEvents', ['doorId', 'at', 'id']);
  await addIndex(db, 'accessEvents', ['userId', 'at', 'id']);
}

export async function addFormerGateway(db: AnyDb): Promise<void> {
  await db.schema.alterTable('doors').addColumn('formerGatewayId', 'text').execute();
}
