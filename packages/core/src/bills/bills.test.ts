import fc from 'fast-check';
import { expect, test } from 'vitest';
import { debtorOf } from './debtor';
import { lastDayOf, periodFaults, periodLabel, readPeriod } from './period';

test.each([
  '2027-01',
  '2027/1',
  '2027.01',
  '202701',
  '2027年1月',
  '２０２７年０１月份',
  '2027年一月',
  '27年1月',
  '1/2027',
  'Jan-27',
  'January 2027',
  '2027-01-01',
  '2027/1/31',
  '46388',
  '1 Jan 2027',
])('%s is January 2027', typed => {
  expect(readPeriod(typed)).toEqual({ value: '2027-01' });
});

test.each([
  '',
  '2027',
  '1月',
  '2027-13',
  '2027年1-3月',
  '2027-01~2027-03',
  'Jan-Mar 2027',
  '01/02/2027',
  'soon 2027',
])('"%s" is no period', typed => {
  expect(readPeriod(typed)).toEqual({ fault: periodFaults.notMonth });
});

test('2027.1 is refused, since October loses its zero in a number cell', () => {
  expect(readPeriod('2027.1')).toEqual({ fault: periodFaults.lostZero });
});

test('a period reads back from its labels and from its last day', () => {
  const roundTrip = fc.property(
    fc.integer({ min: 2000, max: 2099 }),
    fc.integer({ min: 1, max: 12 }),
    (year, month) => {
      const period = `${year}-${String(month).padStart(2, '0')}`;
      for (const written of [...Object.values(periodLabel(period)), lastDayOf(period)])
        expect(readPeriod(written)).toEqual({ value: period });
    },
  );
  fc.assert(roundTrip, { seed: 7 });
  expect(lastDayOf('2028-02')).toBe('2028-02-29');
});

test.each([
  ['before the records begin', 0, 'first'],
  ['mostly the first household’s', 180, 'first'],
  ['vacant', 220, null],
  ['vacant but for its last days', 275, 'second'],
  ['still to come', 900, 'second'],
])('a month that is %s', (_, start, debtor) => {
  const stays = [
    { id: 'second', createdAt: 300, endedAt: null },
    { id: 'landlord', createdAt: 50, endedAt: 50 },
    { id: 'first', createdAt: 100, endedAt: 200 },
  ];
  expect(debtorOf(stays, { start, end: start + 30 })).toBe(debtor);
});
