import { doorApi } from '@smart-community/core/doors/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { MINUTE, toIso } from '@smart-community/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { myCodeOf, scan } from '../../../../testing/codes';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const kinds = [
  'tap',
  'tap',
  'late tap',
  'bluetooth',
  'scan',
  'replay',
  'remove',
  'uplink',
  'restart',
  'wait',
];
const steps = fc.array(fc.record({ kind: fc.constantFrom(...kinds), who: fc.nat(2), id: fc.nat(4) }), {
  minLength: 20,
  maxLength: 30,
});

test(
  'under any mix of taps, scans, removals, delays, outages and restarts, each pulse is rightful, timely, single and logged',
  { timeout: 300_000 },
  () =>
    fc.assert(
      fc.asyncProperty(steps, async plan => {
        const { admin, gateId, gatewayId, residents } = await world.estate({ units: 3 });
        const codes = await Promise.all(residents.map(myCodeOf));
        await world.faults({});
        const [removed, knownRemoved, spent] = [new Set(), new Set(), new Set()];
        const lastCodes = [];
        let isDown = false;

        for (const { kind, who, id } of plan) {
          const before = world.pulses(gateId);
          const tap = age =>
            residents[who].fetch(doorApi.unlock, {
              params: { id: gateId },
              body: { requestId: `${id}`, tappedAt: toIso(world.now() - age) },
            });
          let request = `${who} ${id}`;
          if (kind === 'tap') await tap(isDown ? 7950 : 0);
          if (kind === 'late tap') await tap(8000);
          if (kind === 'bluetooth') {
            const { entrance } = world.standIn.gateways.get(gatewayId);
            await entrance.admitByKey({
              doorId: gateId,
              keyId: codes[who].keyId,
              requestId: `${id}`,
              verify: () => true,
              timeLeft: () => 8000,
            });
          }
          if (kind === 'scan') lastCodes[who] = codes[who](world.now());
          if (kind === 'scan' || kind === 'replay')
            await scan(world, gateId, (request = lastCodes[who] ?? ''));
          if (kind === 'remove' && !removed.has(who)) {
            removed.add(who);
            await admin.call(membershipApi.remove, { params: { id: residents[who].membershipId } });
          }
          if (kind === 'restart') await world.standIn.restartGateway(gatewayId);
          if (kind === 'wait') await world.advance(id * MINUTE);
          if (kind === 'uplink') isDown = !isDown;
          await world.faults({ uplinkDown: isDown });

          const mayPulse = {
            tap: !isDown && !removed.has(who),
            bluetooth: !knownRemoved.has(who),
            scan: !knownRemoved.has(who),
            replay: !knownRemoved.has(who),
          }[kind];
          const pulsed = world.pulses(gateId) - before;
          expect(pulsed).toBeLessThanOrEqual(mayPulse && !spent.has(request) ? 1 : 0);
          if (pulsed) spent.add(request);
          if (!isDown) for (const person of removed) knownRemoved.add(person);
        }

        await world.faults({});
        const opened = async () =>
          (await admin.call(doorApi.events, { query: { limit: 200 } })).items.filter(
            ({ result }) => result === 'ok',
          ).length;
        await expect.poll(opened).toBe(world.pulses(gateId));
      }),
      { seed: 20270106, numRuns: 6, endOnFailure: true },
    ),
);
