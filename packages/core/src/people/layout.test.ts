import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addressesIn, layoutInput } from './layout';
import { unitKey } from './units';

const parse = (fields: object) =>
  layoutInput.safeParse({ buildings: '1', floors: '1', roomsPerFloor: 1, ...fields });

test.each([
  ['1-3, 5', ['1', '2', '3', '5']],
  ['１～２，7栋、07', ['1', '2', '7']],
  ['1 至 2 4', ['1', '2', '4']],
  ['a-c; East Tower', ['A', 'B', 'C', 'East Tower']],
  ['Building 3, Tower 2', ['3', 'Tower 2']],
  ['1栋-2栋', ['1', '2']],
])('buildings “%s” are %j', (buildings, expected) => {
  expect(parse({ buildings }).data.buildings).toEqual(expected);
});

test.each([
  [{ buildings: ' ' }, 'buildings'],
  [{ buildings: '3-1' }, 'buildings'],
  [{ floors: '1-999999999' }, 'floors'],
  [{ floors: 'top' }, 'floors'],
  [{ roomsPerFloor: '100' }, 'roomsPerFloor'],
  [{ buildings: '1-100', floors: '1-100', roomsPerFloor: 3 }, 'buildings'],
])('%j is refused at %s', (fields, field) => {
  expect(parse(fields).error.issues[0].path).toEqual([field]);
});

test('every room gets an address of its own', () => {
  const upTo = (max: number) => fc.integer({ min: 1, max });
  const property = fc.property(
    upTo(4),
    upTo(3),
    upTo(30),
    upTo(15),
    (buildings, entrances, floors, roomsPerFloor) => {
      const layout = parse({
        buildings: `1-${buildings}`,
        entrances: `1-${entrances}`,
        floors: `1-${floors}`,
        roomsPerFloor,
      });
      expect(new Set(addressesIn(layout.data).map(unitKey)).size).toBe(
        buildings * entrances * floors * roomsPerFloor,
      );
    },
  );
  fc.assert(property, { seed: 4 });
});
