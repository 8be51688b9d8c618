import fc from 'fast-check';
import { expect, test } from 'vitest';
import { floorLimits, hallButtons, readFloors, writeFloors } from './floors';

test.each([
  ['B2-3', [-2, -1, 1, 2, 3]],
  ['负1层，１～２楼、5F', [-1, 1, 2, 5]],
  ['-1 0 - 2', [-1, 0, 1, 2]],
  ['3,1,3', [1, 3]],
])('%s lists %j', (typed, value) => {
  expect(readFloors(typed)).toEqual({ value });
});

test.each(['1-999', 'B10', 'G', '1.5', '1-2-3'])('%s is refused', typed => {
  expect(readFloors(typed)).toHaveProperty('fault');
});

test('any floors read back as written, and have two buttons each but at the ends', () => {
  const floorSets = fc.uniqueArray(fc.integer({ min: floorLimits.lowest, max: 20 }), {
    minLength: 2,
    maxLength: 25,
    size: 'max',
  });
  const roundTrip = fc.property(floorSets, floors => {
    floors.sort((one, other) => one - other);
    expect(readFloors(writeFloors(floors))).toEqual({ value: floors });
    expect(hallButtons(floors)).toHaveLength(2 * floors.length - 2);
  });
  fc.assert(roundTrip, { seed: 9 });
});
