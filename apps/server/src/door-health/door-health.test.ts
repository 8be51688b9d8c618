import { doorApi } from '@smart-community/core/doors/api';
import { doorHealthApi } from '@smart-community/core/doors/health-api';
import { doorRegistryApi } from '@smart-community/core/doors/registry';
import { inboxApi } from '@smart-community/core/inbox/api';
import { SECOND } from '@smart-community/core/time';
import { HikvisionSimulator } from '@smart-community/gateway/simulators/hikvision';
import { describe, expect, test } from 'vitest';
import { onSiteGateway, plugIn } from '../../../../testing/controllers';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const alarmsOf = async person =>
  (await person.call(inboxApi.list)).items
    .filter(({ topic }) => topic === 'doors')
    .map(({ title }) => title.en);

/** An estate with an on-site gateway, and a door on a Hikvision controller. */
async function site(doorOf = _estate => ({})) {
  const estate = await world.estate();
  const { admin } = estate;
  const { gatewayId, gateway } = await onSiteGateway(world, admin);
  const device = new HikvisionSimulator();
  const settings = { ...(await plugIn(device)), contact: true, forcedAlarm: true, heldOpenSeconds: 15 };
  const body = {
    name: 'Side gate',
    kind: 'common',
    gatewayId,
    driver: 'hikvision',
    settings,
    ...doorOf(estate),
  };
  const door = await admin.call(doorRegistryApi.create, { body });
  const params = { id: door.id };
  const health = () => admin.call(doorHealthApi.get, { params });
  const shows = expected => expect.poll(health, { timeout: 40_000 }).toMatchObject(expected);
  const check = (changes = {}, others = {}) =>
    admin.call(doorHealthApi.check, {
      body: { ...body, doorId: door.id, settings: { ...door.settings, ...changes }, ...others },
    });
  if (body.kind !== 'home') await shows({ contact: 'closed' });
  return { ...estate, gateway, device, body, door, params, health, shows, check };
}

describe('setting up a door', () => {
  test('the password is never sent back or logged, and is kept through a change', async () => {
    const { admin, residents, door, device, body, params } = await site();
    const changed = await admin.call(doorRegistryApi.update, {
      params,
      body: { ...body, name: 'West gate', settings: { ...door.settings, password: '' } },
    });
    await residents[0].call(doorApi.unlock, { params, body: {} });
    expect(device.pulses).toBe(1);
    expect(
      JSON.stringify([door, changed, await admin.call(doorRegistryApi.get, { params }), world.logs]),
    ).not.toContain('correct horse');
  });

  test('a kept password goes to no other address, certificate or gateway, whether saving or testing', async () => {
    const { admin, door, body, params, check } = await site();
    const other = new HikvisionSimulator();
    const { address } = await plugIn(other);
    const { gatewayId } = await onSiteGateway(world, admin, 'Other');
    for (const [changes, others] of [
      [{ address }, {}],
      [{ certificate: 'ab'.repeat(32) }, {}],
      [{}, { gatewayId }],
    ]) {
      const refusal = { status: 400, message: expect.stringContaining('Enter the password again') };
      await expect(check(changes, others)).rejects.toMatchObject(refusal);
      const moved = { ...body, ...others, settings: { ...door.settings, ...changes } };
      await expect(admin.call(doorRegistryApi.update, { params, body: moved })).rejects.toMatchObject(
        refusal,
      );
    }
    expect(other.requests).toBe(0);
    // A brand whose password is optional goes without, and the change of brand keeps nothing either.
    expect(await check({ address }, { driver: 'shelly', settings: { address } })).toMatchObject({
      trouble: 'password',
    });
    expect([other.requests, other.wrongPasswords]).toEqual([1, 0]);
  });

  test('testing the connection names what to fix, and opens nothing', async () => {
    const { check, device, gateway, shows } = await site();
    expect(await check()).toEqual({ trouble: null, contact: 'closed' });
    expect((await check({ password: 'wrong' })).trouble).toBe('password');
    expect((await check({ relay: 9 })).trouble).toBe('wrong_relay');
    await expect(check({ relay: 65535 })).rejects.toMatchObject({ status: 400 });
    await expect(check({}, { gatewayId: null })).rejects.toMatchObject({ status: 400 });
    gateway.uplink.disconnect();
    await shows({ trouble: 'gateway' });
    expect([(await check()).trouble, device.pulses]).toEqual(['gateway', 0]);
  });

  test('another community can use neither the door nor its gateway, and a second door cannot take its relay', async () => {
    const { admin, body, door } = await site();
    const { admin: outsider } = await world.estate();
    await expect(
      outsider.call(doorHealthApi.check, { body: { ...body, doorId: door.id } }),
    ).rejects.toMatchObject({ status: 404 });
    await expect(outsider.call(doorHealthApi.check, { body })).rejects.toMatchObject({ status: 400 });
    await expect(admin.call(doorRegistryApi.create, { body })).rejects.toMatchObject({ code: 'relay_taken' });
  });
});

describe('alarms', () => {
  test('a forced door alarms those who watch doors once, and clears when it shuts', async () => {
    const estate = await site();
    const { admin, device, shows, gateway, residents, door } = estate;
    const [guard, clerk] = [await world.staff(estate, 'guard'), await world.staff(estate, 'finance')];
    device.isOpen = true;
    await shows({ alarm: 'forced', contact: 'open' });
    await gateway.heartbeat();
    expect((await guard.call(doorHealthApi.alarms)).items).toMatchObject([{ id: door.id, alarm: 'forced' }]);
    expect(await Promise.all([guard, clerk, residents[0]].map(alarmsOf))).toEqual([
      ['Side gate · Forced open'],
      [],
      [],
    ]);
    device.isOpen = false;
    await shows({ alarm: null, contact: 'closed' });
    expect((await admin.call(doorHealthApi.alarms)).items).toEqual([]);
  });

  test('a door opened by a tap is not forced, and alarms once it is left open', async () => {
    const { admin, residents, params, device, shows } = await site();
    await residents[0].call(doorApi.unlock, { params, body: {} });
    device.isOpen = true;
    await shows({ alarm: null, contact: 'open' });
    await world.advance(15 * SECOND);
    await shows({ alarm: 'held_open' });
    expect(await alarmsOf(admin)).toEqual(['Side gate · Held open']);
  });

  test('a dead controller behind a live gateway shows as offline, with when it last answered', async () => {
    const { admin, device, shows, params } = await site();
    await device.stop();
    await shows({ alarm: 'offline', trouble: 'unreachable', contact: null, lastSeenAt: expect.any(String) });
    expect((await admin.call(doorRegistryApi.get, { params })).online).toBe(false);
    expect(await alarmsOf(admin)).toEqual(['Side gate · Offline']);
    await admin.call(doorRegistryApi.remove, { params });
    expect((await admin.call(doorHealthApi.alarms)).items).toEqual([]);
  });

  test('field case 11: with no heartbeat, staff see offline and last-seen within 60 s, not a frozen state', async () => {
    const { admin, gateway, health, shows } = await site();
    const phone = await world.listen(admin);
    const heartbeat = gateway.heartbeat;
    gateway.heartbeat = async () => {};
    await world.advance(50 * SECOND);
    await world.advance(SECOND);
    const { lastSeenAt, ...state } = await health();
    expect(state).toMatchObject({ alarm: 'offline', trouble: 'gateway', contact: null });
    expect(Date.parse(lastSeenAt)).toBeLessThan(world.now() - 50 * SECOND);
    expect(await alarmsOf(admin)).toEqual(['Gateway Gatehouse is offline']);
    await expect.poll(() => phone.named('stale').flatMap(({ paths }) => paths)).toContain('/door-board');
    await heartbeat.call(gateway);
    await shows({ alarm: null, contact: 'closed' });
  });

  test('a gateway that only reconnects raises no alarm, and one that returns ends its own', async () => {
    const { admin } = await world.estate();
    await world.faults({ uplinkDown: true });
    await world.advance(20 * SECOND);
    expect(await alarmsOf(admin)).toEqual([]);
    await world.advance(40 * SECOND);
    expect(await alarmsOf(admin)).toHaveLength(1);
    expect((await admin.call(doorHealthApi.alarms)).items).toHaveLength(3);
    await world.faults({});
    expect((await admin.call(doorHealthApi.alarms)).items).toEqual([]);
  });

  test('staff learn nothing of a home’s door moving, and a gateway cannot speak for another’s door', async () => {
    const { admin, gateway, door, gateId, health, check } = await site(({ residents }) => ({
      kind: 'home',
      unitIds: [residents[0].unitId],
    }));
    const forced = { alarm: 'forced', contact: 'open', trouble: null, changedAgo: 0, seenAgo: 0 };
    await gateway.uplink.request(
      'health:report',
      [door.id, gateId].map(doorId => ({ doorId, ...forced })),
    );
    expect(await health()).toMatchObject({ alarm: null, contact: null });
    expect(await check({ password: 'correct horse 马' }, { doorId: undefined })).toEqual({
      trouble: null,
      contact: null,
    });
    expect([await alarmsOf(admin), (await admin.call(doorHealthApi.alarms)).items]).toEqual([[], []]);
  });
});
