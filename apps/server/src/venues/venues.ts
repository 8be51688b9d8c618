import { phrase } from '@smart-community/core/phrase';
import { DAY, toIso } from '@smart-community/core/time';
import { venueApi } from '@smart-community/core/venues/api';
import { MAX_BOOKING_LEAD_DAYS, SLOT, slotStarts } from '@smart-community/core/venues/slots';
import { audit } from '../audit/record';
import { timeZoneOf } from '../communities/queries';
import { fetchPage } from '../platform/database/paging';
import type { Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { idOfNew, insertOnce } from '../retries';
import { cancelForOffice, getVenue, holdVenue, overlapping, selectBookings, selectVenues } from './queries';

export function addVenueRoutes(server: Server): void {
  const { router, store, clock, live } = server;
  const announce = (tx: Tx, communityId: string): void =>
    live.stale(tx, rooms.community(communityId), venueApi.list, venueApi.slots);

  router.add(venueApi.list, ({ caller, query }) =>
    fetchPage(
      selectVenues(store.read, caller.communityId),
      { by: ['name', 'id'], direction: 'asc' },
      query,
      venue => venue,
    ),
  );

  router.add(venueApi.slots, async ({ caller: { communityId }, params, query }) => {
    const venue = await getVenue(store.read, communityId, params.id);
    const timezone = await timeZoneOf(store.read, communityId);
    const now = clock.now();
    const starts = slotStarts(venue, query.date, timezone).filter(
      start => start <= now + MAX_BOOKING_LEAD_DAYS * DAY,
    );
    if (starts.length === 0) return { slots: [] };
    const day = { start: starts[0]!, end: starts.at(-1)! + SLOT };
    const booked = await overlapping(store.read, communityId, venue.id, day).execute();
    const isTaken = (start: number): boolean =>
      booked.some(({ startsAt, endsAt }) => startsAt < start + SLOT && endsAt > start);
    return {
      slots: starts.map(start => ({
        start: toIso(start),
        end: toIso(start + SLOT),
        state: start <= now ? ('past' as const) : isTaken(start) ? ('taken' as const) : ('free' as const),
      })),
    };
  });

  router.add(venueApi.create, ({ caller, body: { requestId, ...details } }) =>
    store.write(async tx => {
      const { communityId } = caller;
      const id = idOfNew('venue', caller, requestId);
      const isNew = await insertOnce(tx, caller, 'venues', { ...details, id });
      if (isNew) {
        await audit(tx, caller, phrase(`Added the venue ${details.name}`, `添加了场地“${details.name}”`));
        announce(tx, communityId);
      }
      return getVenue(tx, communityId, id);
    }),
  );

  router.add(venueApi.update, ({ caller, params: { id }, body: { name, note, openFrom, openTo } }) =>
    store.write(async tx => {
      await holdVenue(tx, caller.communityId, id);
      await tx.updateTable('venues').set({ name, note, openFrom, openTo }).where('id', '=', id).execute();
      await audit(tx, caller, phrase(`Changed the venue ${name}`, `修改了场地“${name}”`));
      announce(tx, caller.communityId);
      return getVenue(tx, caller.communityId, id);
    }),
  );

  router.add(venueApi.remove, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const { communityId } = caller;
      const { name } = await holdVenue(tx, communityId, id);
      await tx.updateTable('venues').set({ removedAt: tx.now }).where('id', '=', id).execute();
      const future = selectBookings(tx, communityId)
        .where('venueId', '=', id)
        .where('status', '=', 'booked')
        .where('startsAt', '>', tx.now)
        .orderBy('bookings.id');
      for (const booking of await future.execute()) await cancelForOffice(server, tx, booking);
      await audit(tx, caller, phrase(`Removed the venue ${name}`, `删除了场地“${name}”`));
      announce(tx, communityId);
      return {};
    }),
  );
}
