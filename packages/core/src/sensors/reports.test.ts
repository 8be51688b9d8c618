import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Problem } from '../api/problem';
import { airGradeOf, metricNames, metrics } from '../environment/metrics';
import { readSignal, sensorKinds } from './reports';

const seed = { seed: 9 };

test('a reading is taken exactly when it is within its metric’s range', () => {
  const value = fc.double({ min: -100, max: 50_000, noNaN: true }).map(each => each + 0);
  fc.assert(
    fc.property(fc.constantFrom(...metricNames), value, (metric, number) => {
      const read = () => readSignal('indoor', JSON.stringify({ [metric]: number, battery: 90 }));
      if (number < metrics[metric].min || number > metrics[metric].max) expect(read).toThrow(/outside/);
      else expect(read()).toEqual({ type: 'readings', values: { [metric]: number } });
    }),
    seed,
  );
});

test('any message is either read or refused with a cause', () => {
  fc.assert(
    fc.property(fc.constantFrom(...sensorKinds), fc.oneof(fc.string(), fc.json()), (kind, body) => {
      try {
        expect(readSignal(kind, body).type).toMatch(/readings|sos|motion|alive/);
      } catch (error) {
        expect(error).toBeInstanceOf(Problem);
      }
    }),
    seed,
  );
});

test.each([
  ['button', { sos: true }, 'sos'],
  ['button', { action: 'emergency', battery: 80 }, 'sos'],
  ['button', { action: 'double' }, 'sos'],
  ['button', { action: 'release' }, 'alive'],
  ['button', { action: '', battery: 80 }, 'alive'],
  ['button', { motion: true }, 'alive'],
  ['motion', { occupancy: true }, 'motion'],
  ['motion', { motion: 1 }, 'motion'],
  ['motion', { occupancy: false }, 'alive'],
] as const)('a %s’s %j is %s', (kind, fields, type) => {
  expect(readSignal(kind, JSON.stringify(fields))).toEqual({ type });
});

test('the air’s grade follows the index as it is shown', () => {
  expect([0, 50.4, 50.6, 100, 101, 301].map(aqi => airGradeOf(aqi).zh)).toEqual([
    '优',
    '优',
    '良',
    '良',
    '轻度污染',
    '严重污染',
  ]);
});
