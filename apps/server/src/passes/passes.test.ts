import { doorRulesApi } from '@smart-community/core/doors/rules';
import { passApi } from '@smart-community/core/passes/api';
import { HOUR, MINUTE, toIso } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { standInApi } from '../../../../cli/stand-in/api';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const invite = (host, doorIds, more = {}) =>
  host.call(passApi.create, {
    body: {
      visitorName: '<b>Ann',
      doorIds,
      validFrom: toIso(world.now() - MINUTE),
      validTo: toIso(world.now() + 2 * HOUR),
      ...more,
    },
  });
const opens = async (id, code) =>
  (await world.stranger.call(standInApi.scan, { params: { id }, body: { code } })).opened;

test('acceptance check 4: a pass opens, then expires and is denied', async () => {
  const {
    gateId,
    residents: [host],
  } = await world.estate();
  const pass = await invite(host, [gateId], { allowsReentry: true });
  expect(await (await fetch(pass.url)).text()).toContain('&#60;b&#62;Ann');
  await expect.poll(() => opens(gateId, pass.code)).toBe(true);
  await expect.poll(async () => (await host.call(passApi.get, { params: pass })).firstUsedAt).not.toBeNull();
  await world.advance(2 * HOUR);
  expect((await host.call(passApi.list)).items).toMatchObject([{ status: 'expired' }]);
  expect(await opens(gateId, pass.code)).toBe(false);
});

test('racing requests make ten passes, through the host’s doors only, and revoking frees a place', async () => {
  const {
    gateId,
    residents: [host, other],
  } = await world.estate();
  await expect(invite(host, [other.doorId])).rejects.toMatchObject({ code: 'not_your_door' });
  await Promise.allSettled(Array.from({ length: 20 }, () => invite(host, [gateId])));
  const { items } = await host.call(passApi.list);
  expect(items).toHaveLength(10);
  expect((await host.call(passApi.revoke, { params: items[0] })).status).toBe('revoked');
  expect((await invite(host, [gateId])).status).toBe('active');
});

test('field case 9: a pass for an offline door says so', async () => {
  const {
    gateId,
    residents: [host],
  } = await world.estate();
  await world.faults({ uplinkDown: true });
  expect((await invite(host, [gateId])).doors).toMatchObject([{ online: false }]);
});

test('staff hold a gate open by pulses and end it, but never an occupied home', async () => {
  const { gateId, admin, residents } = await world.estate();
  const hold = id => admin.call(doorRulesApi.hold, { params: { id }, body: { minutes: 5 } });
  await expect(hold(residents[0].doorId)).rejects.toMatchObject({ code: 'occupied_home' });
  await hold(gateId);
  await expect.poll(() => world.pulses(gateId), { timeout: 10_000 }).toBeGreaterThan(1);
  expect((await admin.call(doorRulesApi.release, { params: { id: gateId } })).hold).toBeNull();
});
