import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convert, mapDatumOf, metresBetween, offsetFrom } from './geo';

const seeded = { seed: 20270106, numRuns: 300 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test('a mainland street map is some 500 m off GPS, and a neighbor’s is not', () => {
  const shift = (point, zone: string) => metresBetween(point, convert(point, 'wgs84', mapDatumOf(zone)));
  expect(shift({ lat: 31.2304, lng: 121.4737 }, 'Asia/Shanghai')).toBeCloseTo(481, -1);
  expect(shift({ lat: 39.9042, lng: 116.4074 }, 'Asia/Shanghai')).toBeCloseTo(555, -1);
  expect(shift({ lat: 37.5665, lng: 126.978 }, 'Asia/Seoul')).toBe(0);
});

test('a point taken to a Chinese datum and back moves under a metre', () => {
  fc.assert(
    fc.property(between(20, 50), between(80, 130), fc.constantFrom('gcj02', 'bd09'), (lat, lng, datum) => {
      const back = convert(convert({ lat, lng }, 'wgs84', datum), datum, 'wgs84');
      expect(metresBetween({ lat, lng }, back)).toBeLessThan(1);
    }),
    seeded,
  );
});

test('the flat plan agrees with the distance along the ground, across the date line too', () => {
  const step = between(-0.03, 0.03);
  fc.assert(
    fc.property(between(-65, 65), between(-180, 180), step, step, (lat, lng, north, east) => {
      const [centre, point] = [
        { lat, lng },
        { lat: lat + north, lng: ((lng + east + 540) % 360) - 180 },
      ];
      const offset = offsetFrom(centre, point);
      expect(Math.abs(Math.hypot(offset.east, offset.north) - metresBetween(centre, point))).toBeLessThan(5);
    }),
    seeded,
  );
});
