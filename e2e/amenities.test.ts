import { lendItemApi } from '@smart-community/core/borrowing/api';
import { eventApi } from '@smart-community/core/events/api';
import { addDays, DAY, instantAt, localTime, toIso } from '@smart-community/core/time';
import { bookingApi, venueApi } from '@smart-community/core/venues/api';
import { beforeEach, expect, test } from 'vitest';
import { phoneKeyOf } from '../testing/phone-key';
import { holdUpToCamera } from './my-code-screen';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();
const ZONE = 'Asia/Shanghai';
const at = (days: number, minutes: number) =>
  instantAt(addDays(localTime(world.now(), ZONE).date, days), minutes, ZONE);
const court = { name: 'Court', openFrom: '08:00', openTo: '22:00' };

// Every test starts at noon, whenever it is run.
beforeEach(async () => void (await world.advance(at(1, 12 * 60) - world.now())));

test('acceptance check 7: with the only place taken, a second person sees "Full"', async () => {
  const { admin, residents } = await world.estate();
  const [office, first, second] = await Promise.all([admin, ...residents].map(as => openPhone({ as })));
  await office.tap('Manage', 'Events', 'Add an event');
  await office.fill({ Title: 'Piano lesson', 'Number of places': '1' });
  await office.tap('Publish');
  await first.tap('Events', 'Piano lesson', 'Sign up');
  await first.sees('You are signed up');

  await second.tap('Events', /^Piano lesson.*Full$/);
  await second.sees('1 of 1 places taken');
  expect(await second.control('Full').isDisabled()).toBe(true);
  await first.tap('Cancel my sign-up', 'Cancel my sign-up');
  await second.tap('Sign up');
  await office.tap('Piano lesson', '1 of 1 places taken');
  await office.sees(/Building 1 · 2/);
  await office.tap('Back', 'Edit the event', 'Delete the event', 'Delete the event');
  await office.sees('No events planned');
});

test('acceptance check 5: 10:00–11:00 is booked, and a second person’s 10:30–11:30 is refused for the overlap', async () => {
  const { admin, residents } = await world.estate();
  const office = await openPhone({ as: admin });
  await office.tap('Manage', 'Venues and check-in', 'Add a venue');
  await office.fill({ Name: 'Court' });
  await office.tap('Save');
  // The slots are the community's, wherever the phone is.
  const [first, second] = await Promise.all(
    residents.map(as => openPhone({ as, timezoneId: 'America/Los_Angeles' })),
  );
  await second.tap('Venues', 'Court', 'Tomorrow', '10:30', '11:00');
  await first.tap('Venues', 'Court', 'Tomorrow', '10:00', '10:30', 'Book Tomorrow 10:00–11:00');
  await first.sees('My bookings');
  expect((await residents[0].call(bookingApi.list)).items).toMatchObject([{ start: toIso(at(1, 600)) }]);

  await second.tap('Book Tomorrow 10:30–11:30');
  await second.sees('That time overlaps another booking');
  expect(await second.control('10:30, Taken').isDisabled()).toBe(true);
  await first.tap(/^Court.*Booked$/, 'Cancel the booking');
  await first.missing('My bookings');
  await second.tap('Book Tomorrow 10:30–11:30');
  await second.sees('The venue is booked');
});

test('a guard checks a booking in by its holder’s My Code, which can no longer be cancelled', async () => {
  const estate = await world.estate();
  const [holder, other] = estate.residents;
  const { id: venueId } = await estate.admin.call(venueApi.create, { body: court });
  await holder.call(bookingApi.create, {
    body: { venueId, start: toIso(at(0, 780)), end: toIso(at(0, 840)) },
  });
  await world.advance(at(0, 770) - world.now());
  const [key, otherKey] = [await phoneKeyOf(holder), await phoneKeyOf(other)];
  const guard = await openPhone({ as: await world.staff(estate, 'guard') });
  await guard.tap('Manage', 'Venues and check-in', 'Court');
  for (const [code, button, outcome] of [
    [otherKey.codeAt, 'Scan to check in', 'No booking here now'],
    [now => key.codeAt(now - 91_000), 'Scan the next', 'This code has expired'],
    [key.codeAt, 'Scan the next', /^Checked in$/],
  ] as const) {
    await holdUpToCamera(guard, code(world.now()));
    await guard.tap(button);
    await guard.sees(outcome);
  }
  const phone = await openPhone({ as: holder });
  await phone.tap('Venues', /^Court, Today 13:00–14:00, Checked in$/);
  await phone.sees('cannot be cancelled less than 1 hour before');
});

test('an item is requested, handed over, overdue and returned', async () => {
  const { admin, residents } = await world.estate();
  const [office, phone] = await Promise.all([admin, residents[0]].map(as => openPhone({ as })));
  await office.tap('Manage', 'Items to borrow', 'Add an item');
  await office.fill({ Name: 'Ladder' });
  await office.tap('Save');
  await office.sees('1 in all');
  await phone.tap('Borrowing', 'Ladder, 1 available', 'Request it');
  await phone.sees('None available');
  await office.tap('Back', 'Lending desk', 'Hand over');
  await phone.sees('On loan');
  await world.advance(2 * DAY);
  await phone.sees('An overdue item must be returned');
  await office.tap('Overdue', 'Record the return', 'Record the return');
  await phone.sees('1 available');
  await phone.tap('All my loans');
  await phone.sees('Returned');
});

test('offline, the lists come from the cache and say so, and sign-ups, bookings and requests are disabled', async () => {
  const {
    admin,
    residents: [resident],
  } = await world.estate();
  await admin.call(eventApi.create, { body: { title: 'Fair', startsAt: toIso(at(3, 600)), capacity: 5 } });
  await admin.call(venueApi.create, { body: court });
  await admin.call(lendItemApi.create, { body: { name: 'Ladder', total: 1 } });
  const phone = await openPhone({ as: resident });
  async function visit(disabled: boolean) {
    for (const [way, button] of [
      [['Events', 'Fair'], 'Sign up'],
      [['Venues', 'Court', ...(disabled ? [] : ['15:00'])], 'Book Today 15:00–15:30'],
      [['Borrowing', 'Ladder'], 'Request it'],
    ] as const) {
      await phone.tap(...way);
      if (disabled) await phone.sees('This needs a connection.');
      expect(await phone.control(button).isDisabled()).toBe(disabled);
      await phone.tap('Back');
      if (disabled) await phone.sees('Offline · saved');
      await phone.tap('Back');
    }
  }
  await visit(false);
  await phone.loseSignal();
  await phone.page.reload();
  await visit(true);
});
