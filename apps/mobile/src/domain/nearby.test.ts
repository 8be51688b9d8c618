import { distanceLabel, outlookOf, reachFor } from './nearby';

const north = (degrees: number) => ({ lat: 31 + degrees, lng: 121 });

test('the map follows someone in the neighborhood, but not someone across town', () => {
  expect(outlookOf(north(0), north(0.02), [])).toEqual({ centre: north(0.02), from: 'you' });
  expect(outlookOf(north(0), north(0.2), [])).toEqual({ centre: north(0), from: 'community' });
});

test('a community with no position centers on its most central place, whatever one stray says', () => {
  expect(outlookOf(null, null, [north(9), north(0), north(0.01)])?.centre).toEqual(north(0.01));
  expect(outlookOf(null, north(0), [])).toBeNull();
});

test('one distant place does not shrink the rest to a dot', () => {
  expect([[], [400, 900], [400, 30_000]].map(reachFor)).toEqual([500, 1000, 500]);
});

test('distances are rounded to what a walker cares about', () => {
  expect([4, 994, 996, 1260].map(metres => distanceLabel(metres).en)).toEqual([
    '0 m',
    '990 m',
    '1 km',
    '1.3 km',
  ]);
});
