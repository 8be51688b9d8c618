import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountFaults, formatCents, MAX_CENTS, plainAmount, readAmount, typedAmount } from './money';

test.each([
  [0, '¥0.00'],
  [5, '¥0.05'],
  [120000, '¥1,200.00'],
  [-123456789, '-¥1,234,567.89'],
])('%i cents read %s', (cents, text) => {
  expect(formatCents(cents)).toBe(text);
});

test.each([
  ['19.99', 1999],
  [19.99, 1999],
  ['￥１，２００．５', 120050],
  [' 1 200 元 ', 120000],
  ['RMB 12。5', 1250],
  ['.5', 50],
  ['120.', 12000],
  ['0', 0],
])('%s is %i cents', (typed, cents) => {
  expect(typedAmount.parse(typed)).toBe(cents);
});

test.each([
  ['', 'notAmount'],
  ['1e3', 'notAmount'],
  ['$12', 'notAmount'],
  ['12 50', 'notAmount'],
  ['12,50', 'comma'],
  ['1.200,50', 'comma'],
  ['1.200', 'decimals'],
  ['-¥5', 'negative'],
  ['10000000', 'tooLarge'],
] as const)('"%s" is refused: %s', (typed, fault) => {
  expect(readAmount(typed)).toEqual({ fault: amountFaults[fault] });
});

test('every amount that is shown reads back as the same cents', () => {
  const roundTrip = fc.property(fc.integer({ min: 0, max: MAX_CENTS }), cents => {
    expect(
      [formatCents(cents), plainAmount(cents), cents / 100].map(shown => typedAmount.parse(shown)),
    ).toEqual([cents, cents, cents]);
  });
  fc.assert(roundTrip, { seed: 7, numRuns: 2000 });
});
