import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeAddress } from './accounts/address';
import { deadlineOf, UNLOCK_TIMEOUT } from './doors/outcomes';
import { naturalKey } from './natural-key';
import { readServerAddress } from './server-address';
import { instantAt, localTime, MINUTE } from './time';

const seeded = { seed: 20270106, numRuns: 300 };

test('a deadline is never past, and never more than eight seconds after the tap or after now', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), tappedAt => {
      const deadline = deadlineOf(tappedAt, 0);
      if (tappedAt <= -UNLOCK_TIMEOUT || tappedAt > 2000) return deadline === null;
      return deadline > 0 && deadline <= Math.min(tappedAt, 0) + UNLOCK_TIMEOUT;
    }),
    seeded,
  );
});

test('a mobile number is the same under any spacing, prefix and digit width', () => {
  const spelling = [
    fc.stringMatching(/^138\d{8}$/),
    fc.constantFrom('', '+86', '0086 ', '(+86)'),
    fc.constantFrom('', ' ', '-', '\u3000'),
    fc.boolean(),
  ] as const;
  fc.assert(
    fc.property(...spelling, (digits, prefix, gap, isWide) => {
      const typed = prefix + [digits.slice(0, 3), digits.slice(3, 7), digits.slice(7)].join(gap);
      const widened = typed.replace(/\d/g, digit => String.fromCharCode(0xff10 + Number(digit)));
      expect(normalizeAddress(isWide ? widened : typed)).toBe(`+86${digits}`);
    }),
    seeded,
  );
  expect(
    ['110', '1380013800', 'call 13800138000', 'a@b', 'a@b.cn\r\nBcc: c@d.cn'].map(normalizeAddress),
  ).toEqual(Array(5).fill(null));
});

test('local time and back again agree, across changes of offset', () => {
  const zones = fc.constantFrom(
    'Asia/Shanghai',
    'America/Los_Angeles',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
  );
  fc.assert(
    fc.property(fc.integer({ min: 29_900_000, max: 30_600_000 }), zones, (minute, zone) => {
      const local = localTime(minute * MINUTE, zone);
      expect(localTime(instantAt(local.date, local.minutes, zone), zone)).toEqual(local);
    }),
    seeded,
  );
  expect(localTime(Date.parse('2027-01-05T16:00Z'), 'Asia/Shanghai')).toEqual({
    date: '2027-01-06',
    time: '00:00',
    minutes: 0,
    weekday: 3,
  });
});

test('natural keys order numbers by value', () => {
  fc.assert(
    fc.property(
      fc.nat(99_999),
      fc.nat(99_999),
      (one, other) => naturalKey(`a${one}`) < naturalKey(`A0${other}`) === one < other,
    ),
    seeded,
  );
});

test.each([
  [' Estate.Example.com/ ', 'https://estate.example.com'],
  ['estate。example。com：８４４３', 'https://estate.example.com:8443'],
  ['localhost:3000', 'http://localhost:3000'],
  ['http://estate.example.com', undefined],
  ['http://127.0.0.1.example.com', undefined],
  ['http://localhost@example.com', undefined],
])('the server address %j reads as %s', (typed, url) => {
  expect(readServerAddress(typed).url).toBe(url);
});
