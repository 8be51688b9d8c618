import { profileApi } from '@smart-community/core/accounts/profile';
import { elevatorApi } from '@smart-community/core/elevators/api';
import { elevatorRegistryApi } from '@smart-community/core/elevators/registry';
import { inboxApi } from '@smart-community/core/inbox/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { unitApi } from '@smart-community/core/people/units';
import { MINUTE, toIso } from '@smart-community/core/time';
import { SimulatedElevator } from '@smart-community/gateway/simulators/elevator';
import { expect, test } from 'vitest';
import { onSiteGateway, plugIn } from '../../../../testing/controllers';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const floors = [-1, 1, 2, 3];

/** An elevator on the real driver and a paired gateway, with a simulated board at the far end. */
async function install(wiring = {}) {
  const estate = await world.estate({ units: 2 });
  const { gatewayId, gateway } = await onSiteGateway(world, estate.admin);
  const car = new SimulatedElevator(floors, 300);
  const board = {
    gatewayId,
    address: await plugIn(car),
    unitId: 1,
    firstRelay: 1,
    timedBy: 'board' as const,
    positionRegister: null,
    ...wiring,
  };
  const details = { name: 'East', building: '1', floors, board };
  const params = await estate.admin.call(elevatorRegistryApi.create, { body: details });
  const [resident] = estate.residents;
  const call = (body = {}, who = resident) =>
    who.call(elevatorApi.call, { params, body: { floor: 2, direction: 'down', ...body } });
  return { ...estate, estate, resident, gateway, gatewayId, car, details, params, call };
}

const storedCalls = ({ id }) =>
  world.server.store.read.selectFrom('elevatorCalls').select('status').where('elevatorId', '=', id).execute();

test('a relay board answers "sent", and one request id presses once however often it comes', async () => {
  const { call, car } = await install();
  const answers = await Promise.all([1, 2, 3].map(() => call({ requestId: 'one' })));
  answers.push(await call({ requestId: 'one' }));
  expect(new Set(answers.map(({ id, status, carFloor }) => `${id} ${status} ${carFloor}`))).toEqual(
    new Set([`${answers[0].id} sent null`]),
  );
  await expect(call({ requestId: 'one', floor: 1 })).rejects.toThrow('request_reused');
  await call({ floor: -1, direction: 'up' });
  expect(car.presses).toEqual(['2 down', '-1 up']);
  await expect.poll(() => car.relaysOn.size).toBe(0);
});

test('with a position register the caller, and only they, follow the car until it arrives', async () => {
  const { call, resident, residents } = await install({ positionRegister: 0 });
  const params = await call({ floor: -1, direction: 'up' });
  await expect
    .poll(() => resident.call(elevatorApi.progress, { params }))
    .toMatchObject({ status: 'arrived', carFloor: -1 });
  await expect(residents[1].call(elevatorApi.progress, { params })).rejects.toThrow('404');
  await resident.call(profileApi.deleteAccount);
  expect(await storedCalls({ id: params.elevatorId })).toEqual([]);
});

test('a refusal, a silent board, a stale tap and a button that does not exist each give their cause', async () => {
  const { call, car } = await install();
  await expect(call({ tappedAt: toIso(world.now() - MINUTE), requestId: 'one' })).rejects.toThrow(
    'stale_tap',
  );
  await expect(call({ floor: 3, direction: 'up' })).rejects.toThrow('no_such_button');
  await expect(call({ floor: 0 })).rejects.toThrow('no_such_button');
  car.fault = 'refuses';
  await expect(call({ requestId: 'one' })).rejects.toThrow('device_refused');
  car.fault = 'dead';
  await expect(call()).rejects.toThrow('504 no_response: Elevator did not respond');
  car.fault = null;
  expect(car.presses).toEqual([]);
});

test('a gateway that is back within the 8 s carries a call out, and never one past its deadline', async () => {
  const { call, car, gateway, gatewayId, params } = await install();
  gateway.uplink.disconnect();
  await expect.poll(() => world.server.gateways.link(gatewayId)).toBeUndefined();
  await expect(call({ floor: 1, tappedAt: toIso(world.now() - 5000) })).rejects.toThrow('504');
  const inTime = call();
  await expect.poll(() => storedCalls(params)).toHaveLength(2);
  gateway.uplink.connect();
  expect((await inTime).status).toBe('sent');
  expect(car.presses).toEqual(['2 down']);
});

test('staff and those who live in its building may call it, until they move out', async () => {
  const { call, car, estate, admin, resident, params } = await install();
  const { id: unitId } = await admin.call(unitApi.create, { body: { building: '2', number: '1' } });
  const neighbour = await world.member(estate, { role: 'resident', tenure: 'owner', unitId });
  const mine = async who => (await who.call(elevatorApi.mine)).items;
  expect(await mine(resident)).toEqual([
    {
      id: params.id,
      communityId: estate.communityId,
      deviceId: params.deviceId,
      name: 'East',
      floors,
      online: true,
      simulated: false,
    },
  ]);
  expect(await mine(neighbour)).toEqual([]);
  await expect(call({}, neighbour)).rejects.toThrow('no_right');
  await expect(call({}, (await world.estate()).admin)).rejects.toThrow('404');
  await admin.call(membershipApi.remove, { params: { id: resident.membershipId } });
  await expect(call()).rejects.toThrow('403');
  await call({}, await world.staff(estate, 'guard'));
  expect(car.presses).toHaveLength(1);
});

test('the registry refuses shared relays, foreign gateways and unknown buildings, and a gateway speaks only for its own', async () => {
  const { admin, details, params, gateway } = await install();
  const other = await install();
  const add = (change = {}, board = {}) =>
    admin.call(elevatorRegistryApi.create, {
      body: { ...details, ...change, board: { ...details.board, firstRelay: 7, ...board } },
    });
  await expect(add({}, { firstRelay: 6 })).rejects.toThrow('East uses relays 1–6');
  await expect(add({}, { gatewayId: other.gatewayId })).rejects.toThrow('Choose a gateway');
  await expect(add({}, { address: 'http://board/relay' })).rejects.toThrow('Enter an address');
  await expect(add({ building: '77' })).rejects.toThrow('No unit is in that building');
  await expect(other.admin.call(elevatorRegistryApi.update, { params, body: other.details })).rejects.toThrow(
    '404',
  );
  await add({ requestId: 'one' });
  await add({ requestId: 'one' });
  expect((await admin.call(elevatorRegistryApi.list)).items).toHaveLength(2);

  for (const reporter of [other.gateway, gateway])
    await reporter.uplink.request('elevators:stuck', { elevatorId: params.id, relay: 3 });
  const alarms = (await admin.call(inboxApi.list)).items.filter(({ title }) => title.en.includes('stuck'));
  expect(alarms).toHaveLength(1);
  await admin.call(elevatorRegistryApi.remove, { params });
  expect((await admin.call(elevatorRegistryApi.list)).items).toHaveLength(1);
});

test('a simulated elevator says so, and its car comes', async () => {
  const { admin, residents } = await world.estate({ units: 1 });
  const elevator = await admin.call(elevatorRegistryApi.create, {
    body: { name: 'Trial', floors: '1-3', board: null },
  });
  expect(elevator.simulated).toBe(true);
  const params = await residents[0].call(elevatorApi.call, {
    params: elevator,
    body: { floor: 3, direction: 'down' },
  });
  await expect
    .poll(() => residents[0].call(elevatorApi.progress, { params }))
    .toMatchObject({ status: 'arrived', carFloor: 3 });
});
