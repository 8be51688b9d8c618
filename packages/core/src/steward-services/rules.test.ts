import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, localTime, MINUTE } from '../time';
import { isOfferedSlot, ORDER_DAYS_AHEAD, slotsOn } from './rules';

test('the slots that a phone offers are those that the server takes, in any zone and season', () => {
  const zones = fc.constantFrom('Asia/Shanghai', 'Asia/Kathmandu', 'America/New_York', 'Australia/Lord_Howe');
  const moments = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
  fc.assert(
    fc.property(zones, moments, fc.integer({ min: -2, max: 33 }), (zone, now, days) => {
      const date = addDays(localTime(now, zone).date, days);
      const slots = slotsOn(date, now, zone);
      if (days !== 0) expect(slots).toHaveLength(days > 0 && days <= ORDER_DAYS_AHEAD ? 12 : 0);
      for (const slot of slots) {
        expect(localTime(slot, zone)).toMatchObject({
          date,
          time: expect.stringMatching(/^(0[89]|1\d):00$/),
        });
        expect(isOfferedSlot(slot, now, zone)).toBe(true);
        expect(isOfferedSlot(slot + MINUTE, now, zone)).toBe(false);
        expect(isOfferedSlot(slot, slot, zone)).toBe(false);
      }
    }),
    { seed: 7 },
  );
});

test('a date that is not yet typed has no slots', () => {
  expect(slotsOn('', Date.UTC(2027, 0), 'Asia/Shanghai')).toEqual([]);
});
