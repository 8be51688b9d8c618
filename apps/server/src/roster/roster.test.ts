import { profileApi } from '@smart-community/core/accounts/profile';
import { doorRegistryApi } from '@smart-community/core/doors/registry';
import { gatewayApi } from '@smart-community/core/gateways/api';
import { doorApi } from '@smart-community/core/doors/api';
import { rosterApi } from '@smart-community/core/doors/roster';
import { inboxApi } from '@smart-community/core/inbox/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { DAY, HOUR, MINUTE, SECOND } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { myCodeOf, scan as scanAt, twoHourPass } from '../../../../testing/codes';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const scan = (doorId, code) => scanAt(world, doorId, code);
const log = async admin => (await admin.call(doorApi.events, { query: { limit: 200 } })).items;
const reasons = async admin => (await log(admin)).map(({ reason }) => reason).sort();

test('My Code opens each of its holder’s doors once, for ninety seconds', async () => {
  const {
    admin,
    gateId,
    residents: [resident, neighbour],
  } = await world.estate();
  const codeAt = await myCodeOf(resident);
  const code = codeAt(world.now());
  const results = [];
  for (const id of [gateId, gateId, resident.doorId, neighbour.doorId]) results.push(await scan(id, code));
  expect(results).toEqual([true, false, true, false]);
  expect(await scan(gateId, codeAt(world.now() - 90 * SECOND))).toBe(false);
  expect(await reasons(admin)).toEqual(['code_used', 'expired', 'opened']);
});

test('damaged, cut short and foreign codes are refused', async () => {
  const [
    {
      gateId,
      residents: [resident],
    },
    other,
  ] = [await world.estate(), await world.estate()];
  const code = (await myCodeOf(resident))(world.now());
  const flipped = Array.from({ length: 15 }, (_, step) => step * 10 + 2).map(
    at => code.slice(0, at) + (code[at] === 'A' ? 'B' : 'A') + code.slice(at + 1),
  );
  const foreign = [
    (await myCodeOf(other.residents[0]))(world.now()),
    (await twoHourPass(world, other.residents[0], [other.gateId])).code,
  ];
  for (const bad of [...flipped, ...foreign, code.slice(0, -1), '', '\0\uffff', 'A'.repeat(100_000)])
    expect(await scan(gateId, bad)).toBe(false);
  expect([world.pulses(gateId), await scan(gateId, code)]).toEqual([0, true]);
});

test('field case 6: a scan at validTo gives no pulse, and is logged as denied, expired', async () => {
  const {
    admin,
    gateId,
    residents: [host],
  } = await world.estate();
  const pass = await twoHourPass(world, host, [gateId]);
  await world.advance(Date.parse(pass.validTo) - world.now());
  expect([await scan(gateId, pass.code), world.pulses(gateId)]).toEqual([false, 0]);
  expect(await log(admin)).toMatchObject([{ result: 'denied', reason: 'expired', passId: pass.id }]);
});

test('field case 10: a pass opens the gate, a second door five minutes on, and nothing after sixteen', async () => {
  const {
    gateId,
    residents: [host],
  } = await world.estate();
  const [once, often] = [
    await twoHourPass(world, host, [gateId, host.doorId]),
    await twoHourPass(world, host, [gateId], { allowsReentry: true }),
  ];
  expect([
    await scan(gateId, once.code),
    await scan(gateId, often.pin),
    await scan(host.doorId, often.code),
  ]).toEqual([true, true, false]);
  await world.advance(5 * MINUTE);
  expect(await scan(host.doorId, once.code)).toBe(true);
  await world.advance(11 * MINUTE);
  expect([await scan(gateId, once.code), await scan(gateId, often.code)]).toEqual([false, true]);
});

test('five wrong PINs close the keypad for five minutes, and codes still work', async () => {
  const {
    gateId,
    residents: [host],
  } = await world.estate();
  const pass = await twoHourPass(world, host, [gateId], { allowsReentry: true });
  for (let guess = 1; guess <= 5; guess += 1)
    await scan(gateId, String((Number(pass.pin) + guess) % 1e8).padStart(8, '0'));
  expect([await scan(gateId, pass.pin), await scan(gateId, pass.code)]).toEqual([false, true]);
  await world.advance(5 * MINUTE);
  expect(await scan(gateId, `${pass.pin}#`)).toBe(true);
});

test('field case 8: a hundred entries spooled across a restart and uploaded twice are a hundred rows, and no news', async () => {
  const {
    admin,
    gateId,
    gatewayId,
    residents: [host],
  } = await world.estate();
  const pass = await twoHourPass(world, host, [gateId], { allowsReentry: true });
  await world.faults({ uplinkDown: true });
  await world.standIn.restartGateway(gatewayId);
  for (let entry = 0; entry < 100; entry += 1) expect(await scan(gateId, pass.code)).toBe(true);
  const lastEntry = world.now();
  await world.standIn.restartGateway(gatewayId);
  await world.advance(HOUR);
  const { journal, uplink } = world.standIn.gateways.get(gatewayId);
  const spool = journal.unreported();
  await world.faults({});
  await uplink.request('attempts:report', spool);
  const events = await log(admin);
  expect([spool.length, events.length]).toEqual([100, 100]);
  expect(Date.parse(events[0].at)).toBeLessThan(lastEntry + MINUTE);
  expect((await host.call(inboxApi.list)).items).toEqual([]);
});

test('a removal shows as pending at an offline gateway, and ends keys and passes once it is back', async () => {
  const {
    admin,
    gateId,
    residents: [resident],
  } = await world.estate();
  const [codeAt, pass] = [await myCodeOf(resident), await twoHourPass(world, resident, [gateId])];
  const pending = async () => (await admin.call(rosterApi.status)).items[0].pendingRemovals;
  await world.faults({ uplinkDown: true });
  await admin.call(membershipApi.remove, { params: { id: resident.membershipId } });
  expect([await pending(), await scan(gateId, codeAt(world.now()))]).toEqual([1, true]);
  await world.faults({});
  await expect.poll(pending).toBe(0);
  expect([await scan(gateId, codeAt(world.now() + 2 * SECOND)), await scan(gateId, pass.code)]).toEqual([
    false,
    false,
  ]);
});

test('a deleted account shows as a pending removal too', async () => {
  const { admin, residents } = await world.estate();
  const pending = async () => (await admin.call(rosterApi.status)).items[0].pendingRemovals;
  await world.faults({ uplinkDown: true });
  await world.advance(SECOND);
  await residents[0].call(profileApi.deleteAccount);
  expect(await pending()).toBe(1);
  await world.faults();
  await expect.poll(pending).toBe(0);
});

test('entries at a door that moved to another gateway during the outage are kept', async () => {
  const { admin, gateId, residents } = await world.estate();
  const codeAt = await myCodeOf(residents[0]);
  await world.faults({ uplinkDown: true });
  expect(await scan(gateId, codeAt(world.now()))).toBe(true);
  const { id: gatewayId } = await admin.call(gatewayApi.create, { body: { name: 'New' } });
  const body = { name: 'Main gate', kind: 'common', driver: 'simulated', gatewayId };
  await admin.call(doorRegistryApi.update, { params: { id: gateId }, body });
  await world.faults();
  expect(await reasons(admin)).toEqual(['opened']);
});

test('an offline gateway admits people for fourteen days, and then nobody', async () => {
  const {
    gateId,
    residents: [resident],
  } = await world.estate();
  const codeAt = await myCodeOf(resident);
  await world.faults({ uplinkDown: true });
  await world.advance(14 * DAY - HOUR);
  expect(await scan(gateId, codeAt(world.now()))).toBe(true);
  await world.advance(2 * HOUR);
  expect(await scan(gateId, codeAt(world.now()))).toBe(false);
});

test('field case 7: a gateway whose clock went back revives no pass, still takes Bluetooth, and staff see the fault', async () => {
  const {
    admin,
    gateId,
    gatewayId,
    residents: [host],
  } = await world.estate();
  const [{ keyId }, pass] = [await myCodeOf(host), await twoHourPass(world, host, [gateId])];
  await world.advance(3 * HOUR);
  await world.faults({ uplinkDown: true });
  await world.standIn.gateways.get(gatewayId).stop();
  const { constructor: Gateway, options } = world.standIn.gateways.get(gatewayId);
  const rebooted = new Gateway({
    ...options,
    clock: { ...options.clock, now: () => world.now() - 2 * HOUR },
  });
  world.standIn.gateways.set(gatewayId, rebooted);
  expect(await rebooted.entrance.scan(gateId, pass.code)).toBe('clock_fault');
  expect(
    await rebooted.entrance.admitByKey({
      doorId: gateId,
      keyId,
      requestId: 'tap',
      verify: () => true,
      timeLeft: () => 8000,
    }),
  ).toBe('opened');
  await world.faults({});
  expect((await admin.call(rosterApi.status)).items[0].clockFault).toBe(true);
  expect(await rebooted.entrance.scan(gateId, pass.code)).toBe('expired');
});
