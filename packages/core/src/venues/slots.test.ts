import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, HOUR, instantAt, localTime } from '../time';
import {
  canCancel,
  chooseSlot,
  isAllFree,
  isRunOfSlots,
  MAX_BOOKING_LENGTH,
  SLOT,
  slotStarts,
} from './slots';

const allDay = { openFrom: '00:00', openTo: '24:00' };
const clockTimes = (hours, date, zone) => slotStarts(hours, date, zone).map(at => localTime(at, zone).time);
const hhmm = minutes =>
  [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0')).join(':');

test.each([
  ['Asia/Shanghai', '2027-03-14', 48],
  ['Asia/Kathmandu', '2027-03-14', 48],
  ['America/New_York', '2027-03-14', 46],
  ['America/New_York', '2027-11-07', 50],
  ['America/Santiago', '2027-09-05', 46],
  ['Australia/Lord_Howe', '2027-04-04', 49],
])('%s has on %s %i slots', (zone, date, count) => {
  expect(slotStarts(allDay, date, zone)).toHaveLength(count);
});

test('an hour that the clocks skip has no slots, and one that they repeat has both sets', () => {
  const zone = 'America/New_York';
  expect(clockTimes({ openFrom: '02:30', openTo: '04:00' }, '2027-03-14', zone)).toEqual(['03:00', '03:30']);
  expect(clockTimes({ openFrom: '01:00', openTo: '02:00' }, '2027-11-07', zone)).toEqual([
    '01:00',
    '01:30',
    '01:00',
    '01:30',
  ]);
});

test('slots count from opening time, and the last ends by closing time', () => {
  expect(clockTimes({ openFrom: '08:15', openTo: '09:30' }, '2027-06-01', 'Asia/Shanghai')).toEqual([
    '08:15',
    '08:45',
  ]);
});

test('a half hour can be booked exactly when it is offered, in any zone and on days when the clocks change', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(
        'Asia/Shanghai',
        'Asia/Kathmandu',
        'America/New_York',
        'America/Santiago',
        'Europe/London',
        'Australia/Lord_Howe',
      ),
      fc.constantFrom(
        '2027-03-14',
        '2027-03-28',
        '2027-04-03',
        '2027-04-04',
        '2027-09-05',
        '2027-10-03',
        '2027-10-31',
        '2027-11-07',
      ),
      fc.integer({ min: 0, max: 94 }),
      fc.integer({ min: 2, max: 96 }),
      (zone, date, opens, length) => {
        const hours = { openFrom: hhmm(opens * 15), openTo: hhmm(Math.min(96, opens + length) * 15) };
        const quarters = Array.from(
          { length: 4 * 48 },
          (_, step) => instantAt(addDays(date, -1), 720, zone) + (step * HOUR) / 4,
        );
        const bookable = quarters.filter(
          start =>
            localTime(start, zone).date === date && isRunOfSlots(hours, { start, end: start + SLOT }, zone),
        );
        expect(slotStarts(hours, date, zone)).toEqual(bookable);
      },
    ),
    { seed: 8 },
  );
});

test('whatever is tapped, the choice is a free run of at most four hours', () => {
  const day = Array.from({ length: 24 }, (_, index) => index * SLOT);
  fc.assert(
    fc.property(fc.subarray(day, { minLength: 18 }), fc.array(fc.nat(), { minLength: 1 }), (free, taps) => {
      let chosen = null;
      for (const tap of taps) {
        chosen = chooseSlot(chosen, free[tap % free.length], free);
        if (chosen)
          expect(isAllFree(chosen, free) && chosen.end - chosen.start <= MAX_BOOKING_LENGTH).toBe(true);
      }
    }),
    { seed: 8 },
  );
  expect(chooseSlot({ start: 0, end: SLOT }, 7 * SLOT, day)).toEqual({ start: 0, end: 4 * HOUR });
  expect(chooseSlot({ start: 0, end: SLOT }, 0, day)).toBeNull();
});

test('cancelling is allowed until exactly an hour before', () => {
  expect([canCancel(HOUR, 0), canCancel(HOUR, 1)]).toEqual([true, false]);
});
