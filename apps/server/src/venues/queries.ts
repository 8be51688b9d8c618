import { problems } from '@smart-community/core/api/problem';
import { fixedMomentLabel } from '@smart-community/core/moments';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { toIso } from '@smart-community/core/time';
import { bookingApi, venueApi, type Booking, type Venue } from '@smart-community/core/venues/api';
import { MAX_BOOKING_LENGTH, type Span } from '@smart-community/core/venues/slots';
import type { SelectQueryBuilder } from 'kysely';
import { timeZoneOf } from '../communities/queries';
import { notify } from '../inbox/notify';
import { takeTurn, type Db, type Row, type Tables, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

export type BookingRow = Row<'bookings'> & { venueName: string };
type BookingQuery = SelectQueryBuilder<Tables, 'bookings' | 'venues', BookingRow>;

export function selectVenues(db: Db, communityId: string): SelectQueryBuilder<Tables, 'venues', Venue> {
  return db
    .selectFrom('venues')
    .select(['id', 'name', 'note', 'openFrom', 'openTo'])
    .where('communityId', '=', communityId)
    .where('removedAt', 'is', null);
}

export function getVenue(db: Db, communityId: string, id: string): Promise<Venue> {
  return selectVenues(db, communityId).where('id', '=', id).executeTakeFirstOrThrow(problems.notFound);
}

/** A venue that nobody else can book or change until this write ends. */
export async function holdVenue(tx: Tx, communityId: string, id: string): Promise<Venue> {
  await takeTurn(tx, 'venues', id);
  return getVenue(tx, communityId, id);
}

export function selectBookings(db: Db, communityId: string): BookingQuery {
  return db
    .selectFrom('bookings')
    .innerJoin('venues', 'venues.id', 'bookings.venueId')
    .selectAll('bookings')
    .select('venues.name as venueName')
    .where('bookings.communityId', '=', communityId);
}

export function getBooking(db: Db, communityId: string, id: string): Promise<BookingRow> {
  return selectBookings(db, communityId)
    .where('bookings.id', '=', id)
    .executeTakeFirstOrThrow(problems.notFound);
}

/** The bookings that stand and share any time with a span. */
export function overlapping(
  db: Db,
  communityId: string,
  venueId: string,
  { start, end }: Span,
): BookingQuery {
  return (
    selectBookings(db, communityId)
      .where('venueId', '=', venueId)
      .where('status', '=', 'booked')
      .where('startsAt', '<', end)
      .where('endsAt', '>', start)
      // Implied by the rest, and keeps the index from being read back to the first booking ever.
      .where('startsAt', '>', start - MAX_BOOKING_LENGTH)
  );
}

export function presentBooking({
  id,
  venueId,
  venueName,
  userId,
  startsAt,
  endsAt,
  status,
  checkedInAt,
}: BookingRow): Booking {
  return {
    id,
    venueId,
    venueName,
    userId,
    status,
    start: toIso(startsAt),
    end: toIso(endsAt),
    checkedInAt: toIso(checkedInAt),
  };
}

export function announceBooking({ live }: Server, tx: Tx, { communityId, userId }: BookingRow): void {
  live.stale(tx, rooms.community(communityId), venueApi.slots, venueApi.bookings);
  live.stale(tx, rooms.user(communityId, userId), bookingApi.list);
}

/** Frees a booking's slots. False if it was already cancelled. */
export async function cancelBooking(server: Server, tx: Tx, booking: BookingRow): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('bookings')
    .set({ status: 'cancelled' })
    .where('id', '=', booking.id)
    .where('status', '=', 'booked')
    .executeTakeFirst();
  if (numUpdatedRows) announceBooking(server, tx, booking);
  return numUpdatedRows > 0;
}

export async function cancelForOffice(server: Server, tx: Tx, booking: BookingRow): Promise<void> {
  if (!(await cancelBooking(server, tx, booking))) return;
  const { communityId, userId, venueName, startsAt } = booking;
  const when = fixedMomentLabel(startsAt, await timeZoneOf(tx, communityId));
  await notify(server, tx, {
    communityId,
    userIds: [userId],
    topic: 'office',
    title: phrase('The office cancelled your booking', '物业已取消您的预约'),
    body: joinPhrases([venueName, when]),
    link: { screen: 'Bookings' },
  });
}
