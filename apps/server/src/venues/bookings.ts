import { problems } from '@smart-community/core/api/problem';
import { DAY, HOUR } from '@smart-community/core/time';
import { bookingApi, bookingProblems } from '@smart-community/core/venues/api';
import {
  canCancel,
  isRunOfSlots,
  MAX_BOOKING_LEAD_DAYS,
  MAX_BOOKING_LENGTH,
  MAX_FUTURE_BOOKINGS,
  SLOT,
  type Span,
} from '@smart-community/core/venues/slots';
import { timeZoneOf } from '../communities/queries';
import { holdParticipant } from '../people/hold-membership';
import { onLeaving } from '../people/participants';
import type { Participant } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import type { Tx } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import {
  announceBooking,
  cancelBooking,
  getBooking,
  holdVenue,
  overlapping,
  presentBooking,
  selectBookings,
  type BookingRow,
} from './queries';

/** Booking and cancelling in a loop would otherwise store rows without end. */
const TRIES_PER_PERSON: RateLimit = { max: 30, per: HOUR };

function futureBookings(tx: Tx, { communityId, userId }: Participant): Promise<BookingRow[]> {
  return selectBookings(tx, communityId)
    .where('userId', '=', userId)
    .where('status', '=', 'booked')
    .where('startsAt', '>', tx.now)
    .orderBy('bookings.id')
    .execute();
}

async function requireBookable(tx: Tx, booker: Participant, venueId: string, span: Span): Promise<void> {
  const { communityId } = booker;
  const venue = await holdVenue(tx, communityId, venueId);
  const length = span.end - span.start;
  if (length < SLOT || length > MAX_BOOKING_LENGTH) throw bookingProblems.length();
  if (span.start <= tx.now) throw bookingProblems.past();
  if (span.start > tx.now + MAX_BOOKING_LEAD_DAYS * DAY) throw bookingProblems.tooFarAhead();
  if (!isRunOfSlots(venue, span, await timeZoneOf(tx, communityId))) throw bookingProblems.outsideHours();
  if (await overlapping(tx, communityId, venueId, span).executeTakeFirst()) throw bookingProblems.overlap();
  if ((await futureBookings(tx, booker)).length >= MAX_FUTURE_BOOKINGS) throw bookingProblems.tooMany();
}

export function addBookingRoutes(server: Server): void {
  const { router, store, clock, limiter } = server;

  router.add(bookingApi.list, ({ caller, query }) => {
    const now = clock.now();
    const isUpcoming = query.when === 'upcoming';
    let own = selectBookings(store.read, caller.communityId).where('userId', '=', caller.userId);
    if (isUpcoming)
      own = own
        .where('status', '=', 'booked')
        .where('endsAt', '>', now)
        .where('startsAt', '>', now - MAX_BOOKING_LENGTH);
    return fetchPage(
      own,
      { by: ['startsAt', 'bookings.id'], direction: isUpcoming ? 'asc' : 'desc' },
      query,
      presentBooking,
    );
  });

  router.add(bookingApi.create, ({ caller, body: { venueId, start, end, requestId } }) => {
    const { userId, communityId } = caller;
    limiter.spend(TRIES_PER_PERSON, userId);
    const id = idOfNew('booking', caller, requestId);
    return store.write(async tx => {
      await holdParticipant(tx, caller);
      const earlier = await selectBookings(tx, communityId).where('bookings.id', '=', id).executeTakeFirst();
      if (earlier) return presentBooking(earlier);
      await requireBookable(tx, caller, venueId, { start, end });
      await tx
        .insertInto('bookings')
        .values({
          id,
          communityId,
          venueId,
          userId,
          startsAt: start,
          endsAt: end,
          status: 'booked',
          createdAt: tx.now,
        })
        .execute();
      const booking = await getBooking(tx, communityId, id);
      announceBooking(server, tx, booking);
      return presentBooking(booking);
    });
  });

  router.add(bookingApi.cancel, ({ caller, params }) =>
    store.write(async tx => {
      const booking = await getBooking(tx, caller.communityId, params.id);
      if (booking.userId !== caller.userId) throw problems.notFound();
      if (booking.status === 'booked' && !canCancel(booking.startsAt, tx.now))
        throw bookingProblems.tooLate();
      await cancelBooking(server, tx, booking);
      return presentBooking({ ...booking, status: 'cancelled' });
    }),
  );

  onLeaving(server, async (tx, leaver) => {
    for (const booking of await futureBookings(tx, leaver)) await cancelBooking(server, tx, booking);
  });
}
