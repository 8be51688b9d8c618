import { profileApi } from '@smart-community/core/accounts/profile';
import { communityApi } from '@smart-community/core/communities/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { addDays, HOUR, instantAt, localTime, MINUTE, minutesOf, toIso } from '@smart-community/core/time';
import { bookingApi, venueApi } from '@smart-community/core/venues/api';
import { slotStarts } from '@smart-community/core/venues/slots';
import { expect, test } from 'vitest';
import { phoneKeyOf } from '../../../../testing/phone-key';
import { tally } from '../../../../testing/race';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const ZONE = 'Asia/Shanghai';

async function withVenue(units = 2, hours = {}) {
  const estate = await world.estate({ units });
  const addVenue = (more = {}) =>
    estate.admin.call(venueApi.create, {
      body: { name: 'Court', openFrom: '08:00', openTo: '22:00', ...hours, ...more },
    });
  const venue = await addVenue();
  const date = addDays(localTime(world.now(), ZONE).date, 2);
  const at = time => instantAt(date, minutesOf(time), ZONE);
  const book = (person, from, to, more = {}) =>
    person.call(bookingApi.create, {
      body: { venueId: venue.id, start: toIso(at(from)), end: toIso(at(to)), ...more },
    });
  const slots = async state =>
    (await estate.admin.call(venueApi.slots, { params: venue, query: { date } })).slots
      .filter(slot => slot.state === state)
      .map(({ start }) => localTime(Date.parse(start), ZONE).time);
  const goTo = time => world.advance(at(time) - world.now());
  return { ...estate, addVenue, venue, date, at, book, slots, goTo };
}

test('acceptance check 5: 10:30–11:30 overlaps 10:00–11:00, while the slots on either side stay free', async () => {
  const {
    residents: [first, second],
    venue,
    book,
    slots,
    at,
  } = await withVenue();
  expect(await book(first, '10:00', '11:00')).toMatchObject({
    venueId: venue.id,
    userId: first.userId,
    start: toIso(at('10:00')),
    end: toIso(at('11:00')),
    status: 'booked',
  });
  for (const [from, to] of [
    ['10:30', '11:30'],
    ['09:30', '10:30'],
    ['09:00', '12:00'],
    ['10:00', '10:30'],
  ])
    await expect(book(second, from, to)).rejects.toMatchObject({ status: 409, code: 'booking_overlap' });
  expect(await slots('taken')).toEqual(['10:00', '10:30']);
  await book(second, '11:00', '11:30');
  await book(second, '09:30', '10:00');
  expect(await slots('free')).toHaveLength(24);
});

test('of 50 simultaneous requests for one slot, exactly one wins', async () => {
  const { residents, book, admin, venue, date } = await withVenue(50);
  const attempts = residents.map((person, index) =>
    index % 2 ? book(person, '10:00', '11:00') : book(person, '10:30', '11:30'),
  );
  expect(await tally(attempts)).toEqual({ won: 1, booking_overlap: 49 });
  expect((await admin.call(venueApi.bookings, { params: venue, query: { date } })).items).toHaveLength(1);
});

test('a booking lasts 30 minutes to 4 hours, in whole slots within the hours, from now to a year ahead', async () => {
  const {
    residents: [person],
    book,
    at,
  } = await withVenue();
  for (const [from, to, code] of [
    ['10:00', '10:29', 'booking_length'],
    ['11:00', '10:00', 'booking_length'],
    ['10:00', '14:30', 'booking_length'],
    ['07:30', '08:30', 'outside_hours'],
    ['21:30', '22:30', 'outside_hours'],
    ['10:15', '10:45', 'outside_hours'],
    ['10:00', '10:45', 'outside_hours'],
  ])
    await expect(book(person, from, to), `${from}–${to}`).rejects.toMatchObject({ code });
  const shifted = days => ({
    start: toIso(at('10:00') + days * 24 * HOUR),
    end: toIso(at('11:00') + days * 24 * HOUR),
  });
  await expect(book(person, '10:00', '11:00', shifted(-3))).rejects.toMatchObject({ code: 'booking_past' });
  await expect(book(person, '10:00', '11:00', shifted(366))).rejects.toMatchObject({
    code: 'booking_too_far_ahead',
  });
  await book(person, '08:00', '08:30');
  await book(person, '18:00', '22:00');
  await expect(book(person, '21:30', '22:00')).rejects.toMatchObject({ code: 'booking_overlap' });
});

test('a person holds two future bookings, even when racing across venues, and a retry makes one', async () => {
  const {
    residents: [person, other],
    book,
    addVenue,
    goTo,
  } = await withVenue();
  const venues = await Promise.all(Array.from({ length: 10 }, () => addVenue()));
  expect(await tally(venues.map(({ id }) => book(person, '10:00', '11:00', { venueId: id })))).toEqual({
    won: 2,
    too_many_bookings: 8,
  });
  const retried = await Promise.all(
    [1, 2, 3].map(() => book(other, '12:00', '13:00', { requestId: 'once' })),
  );
  expect(new Set(retried.map(({ id }) => id)).size).toBe(1);
  await goTo('10:00');
  await book(person, '15:00', '16:00');
  expect((await person.call(bookingApi.list, { query: { when: 'upcoming' } })).items).toHaveLength(3);
  await goTo('11:00');
  expect((await person.call(bookingApi.list, { query: { when: 'upcoming' } })).items).toHaveLength(1);
});

test('only its holder cancels a booking, and not in the last hour, when the office still can', async () => {
  const {
    admin,
    residents: [person, other],
    book,
    slots,
    goTo,
  } = await withVenue();
  const [early, late] = [await book(person, '10:00', '10:30'), await book(person, '10:30', '11:00')];
  await expect(other.call(bookingApi.cancel, { params: late })).rejects.toMatchObject({ status: 404 });
  await goTo('09:01');
  await expect(person.call(bookingApi.cancel, { params: early })).rejects.toMatchObject({
    code: 'too_late_to_cancel',
  });
  expect((await person.call(bookingApi.cancel, { params: late })).status).toBe('cancelled');
  expect([await slots('past'), await slots('taken')]).toEqual([['08:00', '08:30', '09:00'], ['10:00']]);
  await admin.call(bookingApi.revoke, { params: early });
  expect((await person.call(inboxApi.list)).items[0].title.en).toBe('The office cancelled your booking');
  const done = await book(other, '10:00', '11:00');
  await goTo('11:00');
  await expect(admin.call(bookingApi.revoke, { params: done })).rejects.toMatchObject({
    code: 'booking_over',
  });
});

test('hours follow the community’s clocks across a daylight saving change, and length is real time', async () => {
  const zone = 'America/New_York';
  const {
    admin,
    residents: [person],
    venue,
    addVenue,
    date: soon,
  } = await withVenue();
  await admin.call(communityApi.update, {
    body: { name: 'Elm', city: 'NYC', lat: 40, lng: -74, timezone: zone },
  });
  const allDay = { openFrom: '00:00', openTo: '24:00' };
  const date = Array.from({ length: 366 }, (_, days) => addDays(soon, days)).find(
    day => slotStarts(allDay, day, zone).length !== 48,
  );
  const springs = slotStarts(allDay, date, zone).length === 46;
  const opening = async day =>
    (await person.call(venueApi.slots, { params: venue, query: { date: day } })).slots[0].start.slice(11, 16);
  expect([await opening(addDays(date, -1)), await opening(date)]).toEqual(
    springs ? ['13:00', '12:00'] : ['12:00', '13:00'],
  );
  const book = (venueId, start, hours) =>
    person.call(bookingApi.create, {
      body: { venueId, start: toIso(start), end: toIso(start + hours * HOUR) },
    });
  await expect(book(venue.id, instantAt(date, 7 * 60, zone), 1)).rejects.toMatchObject({
    code: 'outside_hours',
  });
  await book(venue.id, instantAt(date, 8 * 60, zone), 1);
  const night = await book((await addVenue(allDay)).id, instantAt(date, 0, zone) - HOUR / 2, 4);
  expect(localTime(Date.parse(night.end), zone).time).toBe(springs ? '04:30' : '02:30');
});

test('check-in takes a current, truly signed My Code from 15 minutes before its holder’s booking until the end', async () => {
  const estate = await withVenue();
  const {
    residents: [holder, other],
    venue,
    book,
    goTo,
    addVenue,
  } = estate;
  const guard = await world.staff(estate, 'guard');
  const [key, otherKey, outsiderKey] = await Promise.all(
    [holder, other, (await world.estate()).admin].map(phoneKeyOf),
  );
  const { id } = await book(holder, '10:00', '11:00');
  const scan = (code, params = venue) => guard.call(venueApi.checkIn, { params, body: { code } });
  const noBooking = { verdict: 'may_enter', booking: null };
  await goTo('09:44');
  expect(await scan(key.codeAt(world.now()))).toMatchObject(noBooking);
  await goTo('09:45');
  expect(await scan(key.codeAt(world.now()), await addVenue())).toMatchObject(noBooking);
  expect(await scan(otherKey.codeAt(world.now(), holder.userId))).toMatchObject(noBooking);
  for (const [code, verdict] of [
    [key.codeAt(world.now() - 2 * MINUTE), 'expired'],
    [key.codeAt(world.now()).slice(0, -8) + 'A'.repeat(8), 'invalid'],
    [outsiderKey.codeAt(world.now()), 'unknown'],
  ])
    expect(await scan(code)).toEqual({ verdict, person: null, booking: null, wasAlreadyIn: false });
  const first = await scan(key.codeAt(world.now()));
  expect(first).toMatchObject({ booking: { id, checkedInAt: expect.any(String) }, wasAlreadyIn: false });
  expect(await scan(key.codeAt(world.now()))).toEqual({ ...first, wasAlreadyIn: true });
  await goTo('11:00');
  expect(await scan(key.codeAt(world.now()))).toMatchObject(noBooking);
});

test('staff change a venue’s hours, and removing it cancels its future bookings', async () => {
  const {
    admin,
    residents: [person],
    venue,
    book,
    addVenue,
    slots,
  } = await withVenue();
  await expect(addVenue({ openTo: '08:15' })).rejects.toThrow('openTo: Must be at least 30 minutes after');
  await expect(addVenue({ openFrom: '8am' })).rejects.toThrow('Use HH:MM');
  await book(person, '10:00', '11:00');
  await admin.call(venueApi.update, {
    params: venue,
    body: { name: 'Hall', openFrom: '23:00', openTo: '00:00' },
  });
  expect(await slots('free')).toEqual(['23:00', '23:30']);
  await admin.call(venueApi.remove, { params: venue });
  expect((await person.call(venueApi.list)).items).toEqual([]);
  expect((await person.call(bookingApi.list)).items).toMatchObject([
    { venueName: 'Hall', status: 'cancelled' },
  ]);
  await expect(book(person, '23:00', '23:30')).rejects.toMatchObject({ status: 404 });
});

test('a move-out or a deleted account frees the slots, and the next household sees no bookings', async () => {
  const estate = await withVenue();
  const {
    admin,
    residents: [mover, deleter],
    book,
    slots,
  } = estate;
  await book(mover, '10:00', '11:00');
  await book(deleter, '12:00', '13:00');
  await admin.call(membershipApi.remove, { params: { id: mover.membershipId } });
  await deleter.call(profileApi.deleteAccount);
  expect(await slots('taken')).toEqual([]);
  const next = await world.member(estate, { role: 'resident', unitId: mover.unitId });
  expect((await next.call(bookingApi.list)).items).toEqual([]);
});

test('another community can neither see nor touch a venue or a booking', async () => {
  const {
    residents: [person],
    venue,
    book,
    date,
  } = await withVenue();
  const booking = await book(person, '10:00', '11:00');
  const { admin: outsider } = await world.estate();
  const attempts = [
    book(outsider, '12:00', '13:00'),
    ...[venueApi.slots, venueApi.bookings, venueApi.remove].map(route =>
      outsider.call(route, { params: venue, query: { date } }),
    ),
    ...[venueApi.update, venueApi.checkIn].map(route =>
      outsider.call(route, { params: venue, body: { ...venue, code: 'x' } }),
    ),
    ...[bookingApi.cancel, bookingApi.revoke].map(route => outsider.call(route, { params: booking })),
  ];
  expect(await tally(attempts)).toEqual({ not_found: 8 });
});
