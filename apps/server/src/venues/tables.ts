import type { Booking } from '@smart-community/core/venues/api';
import type { OpeningHours } from '@smart-community/core/venues/slots';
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
    /** A removed venue stays, to name its past bookings. */
    venues: CommunityRow & OpeningHours & { name: string; note: string; removedAt: number | null };
    bookings: CommunityRow & {
      venueId: string;
      userId: string;
      startsAt: number;
      /** Exclusive. */
      endsAt: number;
      status: Booking['status'];
      checkedInAt: number | null;
    };
  }
}

export async function createVenueTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'venues')
    .addColumn('name', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('openFrom', 'text', required)
    .addColumn('openTo', 'text', required)
    .addColumn('removedAt', 'bigint')
    .execute();
  await addIndex(db, 'venues', ['communityId', 'name', 'id']);

  await communityTable(db, 'bookings')
    .addColumn('venueId', 'text', refersTo('venues'))
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('startsAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('checkedInAt', 'bigint')
    .execute();
  await addIndex(db, 'bookings', ['venueId', 'startsAt', 'id']);
  await addIndex(db, 'bookings', ['userId', 'startsAt', 'id']);
}
