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
    rentalListings: CommunityRow & {
      unitId: string;
      /** The user who listed the home. */
      ownerId: string;
      membershipId: string;
      occupancyId: string;
      rentCents: number;
      areaM2: number | null;
      rooms: number;
      /** JSON `string[]`. */
      photoIds: string;
      status: 'open' | 'closed';
    };
  }
}

export async function createListingTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'rentalListings')
    .addColumn('unitId', 'text', refersTo('units'))
    .addColumn('ownerId', 'text', refersTo('users'))
    .addColumn('membershipId', 'text', refersTo('memberships'))
    .addColumn('occupancyId', 'text', refersTo('occupancies'))
    .addColumn('rentCents', 'integer', required)
    .addColumn('areaM2', 'double precision')
    .addColumn('rooms', 'integer', required)
    .addColumn('photoIds', 'text', required)
    .addColumn('status', 'text', required)
    .execute();
  await addIndex(db, 'rentalListings', ['communityId', 'status', 'createdAt', 'id']);
  await addIndex(db, 'rentalListings', ['ownerId', 'communityId', 'createdAt', 'id']);
  await addIndex(db, 'rentalListings', ['membershipId']);
  await addIndex(db, 'rentalListings', ['occupancyId']);
  await sql`create unique index "rentalListings_open" on "rentalListings" ("unitId") where status = 'open'`.execute(
    db,
  );
}
