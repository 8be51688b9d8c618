import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DoorMonitor, RELEASE_ALLOWANCE } from './door-monitor';

const closed = { trouble: null, contact: 'closed', isReleased: false };
const open = { ...closed, contact: 'open' };
const pulsed = sighting => ({ ...sighting, isReleased: true });
const failed = trouble => ({ trouble, contact: null, isReleased: false });
const monitorOf = (settings = {}) =>
  new DoorMonitor('gate', { heldOpenSeconds: 60, forcedAlarm: true, ...settings });

/** The alarm after each `[second, sighting]`. */
function alarms(steps, settings = {}) {
  const monitor = monitorOf(settings);
  return steps.map(([second, sighting]) => {
    monitor.observe(sighting, second * 1000);
    return monitor.report(second * 1000).reports.at(-1)?.alarm;
  });
}

test('a door that opens with no release is forced until it shuts', () => {
  expect(
    alarms([
      [0, closed],
      [1, open],
      [2, pulsed(open)],
      [3, closed],
    ]),
  ).toEqual([null, 'forced', 'forced', null]);
  expect(
    alarms(
      [
        [0, closed],
        [1, open],
      ],
      { forcedAlarm: false },
    ),
  ).toEqual([null, null]);
});

test('a door found open at the start was not seen to be forced', () => {
  expect(
    alarms([
      [0, open],
      [60, open],
    ]),
  ).toEqual([null, 'held_open']);
});

test('a door left open after a pulse alarms at its limit', () => {
  expect(
    alarms([
      [0, pulsed(closed)],
      [3, open],
      [62, open],
      [63, open],
      [64, closed],
    ]),
  ).toEqual([null, null, null, 'held_open', null]);
});

test('three misses make a door offline, and a rejected password does so at once', () => {
  const silent = failed('silent');
  expect(
    alarms([
      [0, closed],
      [1, silent],
      [2, silent],
      [3, silent],
      [4, closed],
    ]),
  ).toEqual([null, null, null, 'offline', null]);
  expect(alarms([[0, failed('password')]])).toEqual(['offline']);
});

test('an alarm that ended before the server heard is reported once, with its age', () => {
  const monitor = monitorOf();
  [closed, open, closed].forEach((sighting, second) => monitor.observe(sighting, second * 1000));
  const { reports, acknowledge } = monitor.report(10_000);
  expect(reports).toMatchObject([
    { alarm: 'forced', changedAgo: 9000 },
    { alarm: null, seenAgo: 8000 },
  ]);
  acknowledge();
  expect([monitor.hasNews, monitor.report(11_000).reports.length]).toEqual([false, 1]);
});

test('however a door swings during a hold-open’s pulses, nothing alarms', () => {
  const step = fc.record({
    gap: fc.integer({ min: 1, max: RELEASE_ALLOWANCE / 2000 }),
    between: fc.constantFrom(open, closed),
    at: fc.constantFrom(open, closed),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60 }), steps => {
      let second = 0;
      const looks = steps.flatMap(({ gap, at, between }) => [
        [(second += gap), pulsed(at)],
        [(second += gap), between],
      ]);
      expect(alarms(looks).filter(Boolean)).toEqual([]);
    }),
    { seed: 11 },
  );
});
