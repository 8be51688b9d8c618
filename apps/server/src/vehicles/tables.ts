import type { VehicleStatus } from '@smart-community/core/vehicles/api';
import { sql } from 'kysely';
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
    vehicles: CommunityRow & {
      userId: string;
      unitId: string;
      plate: string;
      /** What searches compare. */
      plateKey: string;
      model: string;
      color: string;
      status: VehicleStatus;
    };
  }
}

export async function createVehicleTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'vehicles')
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('unitId', 'text', refersTo('units'))
    .addColumn('plate', 'text', required)
    .addColumn('plateKey', 'text', required)
    .addColumn('model', 'text', required)
    .addColumn('color', 'text', required)
    .addColumn('status', 'text', required)
    .execute();
  await addIndex(db, 'vehicles', ['userId', 'communityId', 'plate'], 'unique');
  await addIndex(db, 'vehicles', ['communityId', 'status', 'plateKey', 'id']);
  // Only approval is exclusive, so that a resident can neither block a neighbor's plate nor learn of it.
  await sql`create unique index vehicles_approved_once on vehicles (plate, "communityId")
    where status = 'approved'`.execute(db);
}
