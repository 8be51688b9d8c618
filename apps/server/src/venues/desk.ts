import { phrase } from '@smart-community/core/phrase';
import { addDays, instantAt } from '@smart-community/core/time';
import { bookingApi, bookingProblems, venueApi } from '@smart-community/core/venues/api';
import { CHECK_IN_LEAD } from '@smart-community/core/venues/slots';
import { audit } from '../audit/record';
import { checkMyCode } from '../code-checks/checks';
import { timeZoneOf } from '../communities/queries';
import { placesOf } from '../people/participants';
import { fetchPage } from '../platform/database/paging';
import type { Server } from '../platform/server';
import {
  announceBooking,
  cancelForOffice,
  getBooking,
  getVenue,
  holdVenue,
  overlapping,
  presentBooking,
} from './queries';

export function addDeskRoutes(server: Server): void {
  const { router, store, clock } = server;

  router.add(venueApi.bookings, async ({ caller: { communityId }, params, query }) => {
    const venue = await getVenue(store.read, communityId, params.id);
    const timezone = await timeZoneOf(store.read, communityId);
    const day = {
      start: instantAt(query.date, 0, timezone),
      end: instantAt(addDays(query.date, 1), 0, timezone),
    };
    const booked = overlapping(store.read, communityId, venue.id, day)
      .innerJoin('users', 'users.id', 'bookings.userId')
      .select('users.name as userName');
    const { items, next } = await fetchPage(
      booked,
      { by: ['startsAt', 'bookings.id'], direction: 'asc' },
      query,
      row => ({ ...presentBooking(row), userName: row.userName }),
    );
    const places = await placesOf(
      store.read,
      communityId,
      items.map(({ userId }) => userId),
    );
    return { items: items.map(booking => ({ ...booking, place: places.get(booking.userId) ?? null })), next };
  });

  router.add(venueApi.checkIn, async ({ caller, params, body }) => {
    const { communityId } = caller;
    const venue = await getVenue(store.read, communityId, params.id);
    const { userId, ...check } = await checkMyCode(store.read, communityId, body.code, clock.now());
    const refused = { ...check, booking: null, wasAlreadyIn: false };
    if (!userId) return refused;
    return store.write(async tx => {
      await holdVenue(tx, communityId, venue.id);
      const soon = { start: tx.now, end: tx.now + CHECK_IN_LEAD + 1 };
      const theirs = await overlapping(tx, communityId, venue.id, soon)
        .where('userId', '=', userId)
        .orderBy('startsAt')
        .execute();
      // Of two bookings back to back, the one that still needs it.
      const booking = theirs.find(({ checkedInAt }) => checkedInAt === null) ?? theirs[0];
      if (!booking) return refused;
      if (booking.checkedInAt !== null)
        return { ...check, booking: presentBooking(booking), wasAlreadyIn: true };
      await tx.updateTable('bookings').set({ checkedInAt: tx.now }).where('id', '=', booking.id).execute();
      await audit(
        tx,
        caller,
        phrase(`Checked in a booking at ${venue.name}`, `为“${venue.name}”的预约办理了签到`),
      );
      announceBooking(server, tx, booking);
      return { ...check, booking: presentBooking({ ...booking, checkedInAt: tx.now }), wasAlreadyIn: false };
    });
  });

  router.add(bookingApi.revoke, ({ caller, params }) =>
    store.write(async tx => {
      const booking = await getBooking(tx, caller.communityId, params.id);
      if (booking.endsAt <= tx.now) throw bookingProblems.over();
      await cancelForOffice(server, tx, booking);
      await audit(
        tx,
        caller,
        phrase(`Cancelled a booking at ${booking.venueName}`, `取消了“${booking.venueName}”的一个预约`),
      );
      return presentBooking({ ...booking, status: 'cancelled' });
    }),
  );
}
