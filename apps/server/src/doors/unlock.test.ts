import { doorApi } from '@smart-community/core/doors/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { MINUTE, SECOND, toIso } from '@smart-community/core/time';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const tap = (person, id, body = {}) => person.call(doorApi.unlock, { params: { id }, body });
const history = async person =>
  (await person.call(doorApi.events)).items.map(({ result, reason }) => `${result} ${reason}`);

describe('who may open', () => {
  test('a resident opens the gate and their own door, and not a neighbour’s', async () => {
    const {
      gateId,
      residents: [first, second],
    } = await world.estate();
    expect(await tap(first, gateId)).toEqual({ result: 'ok' });
    expect(await tap(first, first.doorId)).toEqual({ result: 'ok' });
    await expect(tap(first, second.doorId)).rejects.toMatchObject({ status: 403, code: 'no_right' });
    expect([gateId, first.doorId, second.doorId].map(id => world.pulses(id))).toEqual([1, 1, 0]);
    expect(await history(first)).toEqual(['denied no_right', 'ok opened', 'ok opened']);
    expect(await history(second)).toEqual([]);
  });

  test('staff open a home only while it is vacant, and see only their own attempts at it', async () => {
    const {
      admin,
      residents: [resident],
    } = await world.estate();
    await tap(resident, resident.doorId);
    await expect(tap(admin, resident.doorId)).rejects.toMatchObject({ code: 'occupied_home' });
    expect(await history(admin)).toEqual(['denied occupied_home']);
    await admin.call(membershipApi.remove, { params: { id: resident.membershipId } });
    await tap(admin, resident.doorId);
    expect(world.pulses(resident.doorId)).toBe(2);
  });

  test('a removed or waiting member is refused with a token that still works, and it is logged', async () => {
    const estate = await world.estate();
    const {
      admin,
      gateId,
      residents: [resident],
    } = estate;
    await admin.call(membershipApi.remove, { params: { id: resident.membershipId } });
    for (const person of [resident, await world.applicant(estate)]) {
      await expect(tap(person, gateId)).rejects.toMatchObject({ status: 403 });
    }
    expect(await history(admin)).toEqual(['denied no_right', 'denied no_right']);
    expect(world.pulses(gateId)).toBe(0);
  });
});

describe('one request id', () => {
  test('pulses once, however many copies arrive at once or later', async () => {
    const {
      gateId,
      residents: [resident],
    } = await world.estate();
    const again = () => tap(resident, gateId, { requestId: 'once' });
    expect([...(await Promise.all([again(), again(), again()])), await again()]).toEqual(
      Array(4).fill({ result: 'ok' }),
    );
    expect(world.pulses(gateId)).toBe(1);
    expect(await history(resident)).toEqual(['ok opened']);
    await expect(tap(resident, resident.doorId, { requestId: 'once' })).rejects.toMatchObject({
      code: 'request_reused',
    });
  });

  test.each([-10 * MINUTE, 10 * MINUTE])(
    'from a phone %d ms off is turned back with the time, then opens',
    async skew => {
      const {
        gateId,
        residents: [resident],
      } = await world.estate();
      const body = { requestId: 'skewed', tappedAt: toIso(world.now() + skew) };
      const refusal = await (await resident.fetch(doorApi.unlock, { params: { id: gateId }, body })).json();
      expect([refusal.code, world.pulses(gateId)]).toEqual(['stale_tap', 0]);
      await tap(resident, gateId, { ...body, tappedAt: refusal.serverTime });
      expect(await history(resident)).toEqual(['ok opened']);
    },
  );
});

test('a gateway that returns within the eight seconds opens the door', async () => {
  const {
    gateId,
    residents: [resident],
  } = await world.estate();
  await world.faults({ uplinkDown: true });
  const opening = tap(resident, gateId);
  await sleep(200);
  expect(await history(resident)).toEqual([]);
  await world.faults({});
  expect(await opening).toEqual({ result: 'ok' });
});

describe('field case 1: nothing pulses past its deadline', () => {
  const nearlyDead = (left = SECOND) => ({ tappedAt: toIso(world.now() - 8 * SECOND + left) });

  test('held up on the way to the server', async () => {
    const {
      gateId,
      residents: [resident],
    } = await world.estate();
    await world.faults({ latencyMs: 400 });
    await expect(tap(resident, gateId, nearlyDead(200))).rejects.toMatchObject({ code: 'stale_tap' });
    expect(world.pulses(gateId)).toBe(0);
  });

  test('while the gateway was away', async () => {
    const {
      gateId,
      residents: [resident],
    } = await world.estate();
    await world.faults({ uplinkDown: true });
    await expect(tap(resident, gateId, nearlyDead(3 * SECOND))).rejects.toThrow(
      '504 no_response: Door did not respond',
    );
    await world.faults({});
    await tap(resident, resident.doorId);
    expect(world.pulses(gateId)).toBe(0);
    expect(await history(resident)).toEqual(['ok opened', 'fail no_response']);
  });

  test('held up on the way to the gateway', async () => {
    const {
      gateId,
      gatewayId,
      residents: [resident],
    } = await world.estate();
    const link = world.server.gateways.link(gatewayId);
    let held;
    link.send = (_name, command) => (held = command);
    await expect(tap(resident, gateId, nearlyDead(3 * SECOND))).rejects.toMatchObject({ status: 504 });
    delete link.send;
    link.send('door:open', held);
    await tap(resident, resident.doorId);
    expect(world.pulses(gateId)).toBe(0);
  });
});

test('an acknowledgement that comes late corrects the record', async () => {
  const {
    gateId,
    gatewayId,
    residents: [resident],
  } = await world.estate();
  const { uplink } = world.standIn.gateways.get(gatewayId);
  world.server.gateways.link(gatewayId).socket.onAnyOutgoing(() => {
    uplink.request = () => Promise.reject(new Error('The uplink lost the report'));
  });
  await tap(resident, resident.doorId, {}).catch(() => {});
  expect([world.pulses(resident.doorId), world.pulses(gateId)]).toEqual([1, 0]);
  expect(await history(resident)).toEqual(['fail no_response']);
  await world.standIn.restartGateway(gatewayId);
  await expect.poll(() => history(resident)).toEqual(['ok opened']);
});

test('field case 4: twenty people tap at once, each gets a result and an event, and the door relocks', async () => {
  const { admin, gateId, residents } = await world.estate({ units: 20 });
  expect(await Promise.all(residents.map(resident => tap(resident, gateId)))).toEqual(
    Array(20).fill({ result: 'ok' }),
  );
  expect(await history(admin)).toEqual(Array(20).fill('ok opened'));
  await world.advance(5 * SECOND);
  expect(world.standIn.simulatedDoors.stateOf(gateId)).toEqual({ pulses: 20, unlocked: false });
});
