// The app's own unlock code against a real server and real gateways. Only native libraries are replaced.
import { bluetoothApi } from '@smart-community/core/bluetooth/api';
import { doorApi } from '@smart-community/core/doors/api';
import { encodeMyCode } from '@smart-community/core/doors/my-code';
import { doorRegistryApi } from '@smart-community/core/doors/registry';
import { membershipApi } from '@smart-community/core/people/memberships';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { noteOnline } from '../apps/mobile/src/data/connection';
import { doorKeys } from '../apps/mobile/src/data/door-keys';
import { registerPhoneKey, storedPhoneKey, usePhoneKey } from '../apps/mobile/src/data/phone-key';
import { beginSession } from '../apps/mobile/src/data/session';
import { changeSettings } from '../apps/mobile/src/data/settings';
import { unlock } from '../apps/mobile/src/data/unlock';
import { sign } from '../apps/mobile/src/infrastructure/signing';
import { air, stormy } from '../testing/air';
import { doorWithRadio } from '../testing/bluetooth-door';
import { useWorld } from '../testing/use-world';

vi.mock('@stoprocent/bleno', async () => (await import('../testing/air')).bleno);
vi.mock('react-native-ble-plx', async () => (await import('../testing/air')).blePlx);
vi.mock('react-native-quick-crypto', async () => ({ ...(await import('node:crypto')), Buffer }));
vi.mock('react-native', async () => {
  const { air } = await import('../testing/air');
  const requestMultiple = async () => ({ scan: air.phone.isPermitted ? 'granted' : 'never_ask_again' });
  return {
    Platform: { OS: 'android', Version: 34, constants: {} },
    PermissionsAndroid: { PERMISSIONS: {}, RESULTS: { GRANTED: 'granted' }, requestMultiple },
  };
});
vi.mock('../apps/mobile/src/infrastructure/storage', () => ({
  storage: {
    getItem: async () => null,
    setItem: async () => {},
    getAllKeys: async () => [],
    removeMany() {},
  },
}));
vi.mock('../apps/mobile/src/infrastructure/keychain', () => {
  const secrets = new Map();
  return {
    readSecret: async name => secrets.get(name) ?? null,
    writeSecret: async (name, value) => secrets.set(name, value),
    eraseSecret: async name => secrets.delete(name),
  };
});

const world = useWorld();
const realFetch = fetch;
afterEach(() => {
  vi.unstubAllGlobals();
  air.reset();
});

/** Changes what becomes of the phone's unlock requests. Answers the requests made. */
function network(carry: (send: () => Promise<Response>) => Promise<Response>) {
  const requests: string[] = [];
  vi.stubGlobal('fetch', (url, init) => {
    if (!String(url).endsWith('/unlock')) return realFetch(url, init);
    requests.push(init.body);
    return carry(() => realFetch(url, init));
  });
  return requests;
}
const noSignal = () => network(() => Promise.reject(new TypeError('Network request failed')));
const never = () => new Promise<Response>(() => {});

async function residentAtTheDoors(count = 1) {
  const estate = await world.estate();
  const [resident] = estate.residents;
  changeSettings({ serverUrl: world.url });
  await beginSession({ accessToken: resident.accessToken, refreshToken: resident.refreshToken });
  await registerPhoneKey();
  const rigs = [];
  while (rigs.length < count) rigs.push(await (await doorWithRadio(world, estate)).enable());
  for (const { doorId, publicKey } of (await resident.call(bluetoothApi.doorKeys)).items)
    doorKeys.set(doorId, publicKey);
  const { keyId } = await storedPhoneKey();
  for (const { gateway } of rigs) await expect.poll(() => gateway.roster.keyHolder(keyId)).toBeTruthy();
  const mine = (await resident.call(doorApi.mine)).items;
  const doors = rigs.map(({ id }) => mine.find(door => door.id === id));
  const log = async () => (await estate.admin.call(doorApi.events)).items;
  return { ...estate, resident, rigs, rig: rigs[0], doors, door: doors[0], log };
}

const opened = { ending: 'opened' };

test('a tap that the server answers does not use the radio', async () => {
  const { door, rig } = await residentAtTheDoors();
  const scansWhenAnswered = vi.fn();
  network(send => (scansWhenAnswered(air.phone.scans), send()));
  expect(await unlock(door, 'either')).toEqual(opened);
  expect(scansWhenAnswered.mock.calls).toEqual([[0]]);
  expect(rig.pulses()).toBe(1);
});

test('with no signal, a link that drops, delays and repeats packets opens the door once for each tap', async () => {
  const { door, rig, log, resident } = await residentAtTheDoors();
  noSignal();
  for (const seed of [1, 2, 3]) {
    air.weather = stormy(seed, 0.15);
    expect(await unlock(door, 'either')).toEqual(opened);
    expect(rig.pulses()).toBe(seed);
  }
  expect(air.sent.filter(({ packet }) => packet.length > 20)).toEqual([]);
  await expect
    .poll(log)
    .toMatchObject(Array(3).fill({ method: 'ble', result: 'ok', userId: resident.userId }));
});

test('field case 3: the reply is lost and the same id goes by network and by Bluetooth: one pulse, one event', async () => {
  const { door, rig, log } = await residentAtTheDoors();
  const requests = network(send => send().then(() => Promise.reject(new TypeError('Connection reset'))));
  expect(await unlock(door, 'either')).toEqual(opened);
  await expect.poll(() => requests).toHaveLength(2);
  await rig.gateway.heartbeat();
  expect(rig.pulses()).toBe(1);
  expect(await log()).toMatchObject([{ result: 'ok' }]);
});

test('field case 3: a request that reaches the server after Bluetooth has opened does not open again', async () => {
  const { door, rig, log } = await residentAtTheDoors();
  let late;
  network(send => ((late = send), never()));
  noteOnline(false);
  expect(await unlock(door, 'either')).toEqual(opened);
  await late();
  expect(rig.pulses()).toBe(1);
  await expect.poll(log).toMatchObject([{ result: 'ok' }]);
});

test('with the door’s uplink down, Bluetooth opens it and the server’s failure is corrected later', async () => {
  const { door, rig, log } = await residentAtTheDoors();
  rig.gateway.uplink.disconnect();
  expect(await unlock(door, 'either')).toEqual(opened);
  rig.gateway.uplink.connect();
  await expect.poll(log).toMatchObject([{ result: 'ok' }]);
  expect(rig.pulses()).toBe(1);
});

test('field case 14: reported offline but the API answers: the door opens', async () => {
  const { door, rig } = await residentAtTheDoors();
  air.phone.state = 'PoweredOff';
  noteOnline(false);
  expect(await unlock(door, 'either')).toEqual(opened);
  expect(rig.pulses()).toBe(1);
});

test('field case 14: reported online but silent: Bluetooth is tried', async () => {
  const { door, log } = await residentAtTheDoors();
  network(never);
  noteOnline(true);
  expect(await unlock(door, 'either')).toEqual(opened);
  await expect.poll(log).toMatchObject([{ method: 'ble', result: 'ok' }]);
});

test('field case 15: of two doors with one name, only the tapped one opens', async () => {
  const { doors, rigs } = await residentAtTheDoors(2);
  expect(doors[0].name).toBe(doors[1].name);
  expect(await unlock(doors[1], 'bluetooth')).toEqual(opened);
  expect(rigs.map(rig => rig.pulses())).toEqual([0, 1]);
});

test.each([
  ['off', { state: 'PoweredOff' }],
  ['denied', { isPermitted: false }],
  ['denied', { state: 'Unauthorized' }],
  ['too_far', { isNear: false }],
])('Bluetooth trouble is told apart: %s for %o', async (trouble, phone) => {
  const { door, rig } = await residentAtTheDoors();
  noSignal();
  Object.assign(air.phone, phone);
  expect(await unlock(door, 'either')).toMatchObject({ ending: 'no_connection', trouble });
  expect(rig.pulses()).toBe(0);
});

test('a failed first connection, and a link cut before the result, still end in one pulse', async () => {
  const { door, rig } = await residentAtTheDoors();
  const [adapter] = air.advertising(rig.bleId);
  air.phone.failingConnections = 1;
  let cuts = 0;
  air.weather = packet => {
    if (packet[0] === 0x40 && cuts++ === 0) adapter.hangUps.forEach(hangUp => hangUp());
    return [{ packet, delay: 0 }];
  };
  expect(await unlock(door, 'bluetooth')).toEqual(opened);
  expect([cuts > 1, rig.pulses()]).toEqual([true, 1]);
});

test('field case 5: a removed resident is refused by Bluetooth', async () => {
  const { door, rig, admin, resident } = await residentAtTheDoors();
  await admin.call(membershipApi.remove, { params: { id: resident.membershipId } });
  await expect.poll(async () => (await unlock(door, 'bluetooth')).ending).toBe('refused');
  const pulses = rig.pulses();
  expect((await unlock(door, 'bluetooth')).ending).toBe('refused');
  expect(rig.pulses()).toBe(pulses);
});

test('with the server stopped and the gateway restarted, a resident gets in by Bluetooth and by My Code, and each entry is later logged once at its time', async () => {
  const { door, rig, log, resident } = await residentAtTheDoors();
  await world.standIn.close();
  await rig.restart();
  usePhoneKey.setState({ key: null });

  const from = Date.now();
  expect(await unlock(door, 'either')).toEqual(opened);
  const { keyId, secretKey } = await storedPhoneKey();
  const code = encodeMyCode({ userId: resident.userId, keyId, issuedAt: Date.now() }, bytes =>
    sign(secretKey, bytes),
  );
  await rig.gateway.entrance.scan(door.id, code);
  await rig.gateway.entrance.scan(door.id, code);
  expect(rig.pulses()).toBe(2);
  const until = Date.now();

  await rig.restart();
  await sleep(1500);
  await world.start();
  const entries = async () => (await log()).filter(({ result }) => result === 'ok');
  await expect.poll(entries).toHaveLength(2);
  await rig.restart();
  await expect.poll(() => rig.gateway.uplink.isConnected).toBe(true);
  await rig.gateway.heartbeat();
  expect(await entries()).toMatchObject([
    { method: 'code', userId: resident.userId },
    { method: 'ble', userId: resident.userId },
  ]);
  for (const { at } of await entries())
    expect(Date.parse(at)).toSatisfy(time => time > from - 1000 && time < until + 1000);
  expect(rig.pulses()).toBe(2);
});

test('a gateway’s radio serves one door, which gives it up when moved or turned off', async () => {
  const { admin, rig, gateId, resident } = await residentAtTheDoors();
  const change = (id: string, enabled = true) =>
    admin.call(bluetoothApi.change, { params: { id }, body: { enabled } });
  const second = await admin.call(doorRegistryApi.create, { body: { ...rig.details, name: 'Bike shed' } });
  await expect(change(gateId)).rejects.toMatchObject({ code: 'no_radio' });
  await expect(change(second.id)).rejects.toMatchObject({ code: 'radio_taken' });
  expect((await change(rig.id)).bleId).toBe(rig.bleId);

  await admin.call(doorRegistryApi.update, {
    params: { id: rig.id },
    body: { ...rig.details, gatewayId: null },
  });
  expect((await rig.setup()).bleId).toBeNull();
  await expect.poll(() => air.advertising()).toEqual([]);

  const { bleId } = await change(second.id);
  await expect.poll(() => air.advertising(bleId)).toHaveLength(1);
  await change(second.id, false);
  await expect.poll(() => air.advertising()).toEqual([]);
  expect((await resident.call(bluetoothApi.doorKeys)).items).toEqual([]);
});

test('staff see a radio that fails, and the door is offered again when it is back', async () => {
  const { rig, door } = await residentAtTheDoors();
  const [adapter] = air.advertising(rig.bleId);
  adapter.power('poweredOff');
  await expect.poll(rig.setup).toMatchObject({ radio: 'faulty' });
  adapter.power('poweredOn');
  await expect.poll(rig.setup).toMatchObject({ radio: 'ready' });
  expect(await unlock(door, 'bluetooth')).toEqual(opened);
});

test('a gateway whose radio cannot start still opens its door over the network', async () => {
  const estate = await world.estate();
  const rig = await doorWithRadio(world, estate, { adapter: 'not an adapter' });
  expect((await rig.setup()).radio).toBe('faulty');
  await estate.residents[0].call(doorApi.unlock, { params: { id: rig.id }, body: {} });
  expect(rig.pulses()).toBe(1);
});
