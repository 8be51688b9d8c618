import type { DoorAlarm, DoorContact, DoorTrouble } from '@smart-community/core/doors/health';
import { addIndex, refersTo, required, type AnyDb } from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    /** A door with no row has had nothing to report. */
    doorHealth: {
      doorId: string;
      communityId: string;
      alarm: DoorAlarm | null;
      /** Null without a contact, while offline, and for homes. */
      contact: DoorContact | null;
      /** When `alarm` last changed. */
      since: number;
      /** When the controller last answered. */
      lastSeenAt: number | null;
      /** Why the door is offline. */
      trouble: DoorTrouble | null;
    };
  }
}

export async function createDoorHealthTable(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('doorHealth')
    .addColumn('doorId', 'text', column => column.primaryKey().references('doors.id'))
    .addColumn('communityId', 'text', refersTo('communities'))
    .addColumn('alarm', 'text')
    .addColumn('contact', 'text')
    .addColumn('since', 'bigint', required)
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('trouble', 'text')
    .execute();
  await addIndex(db, 'doorHealth', ['communityId', 'alarm']);
}
