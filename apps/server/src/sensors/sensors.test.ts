import { alertApi } from '@smart-community/core/care/alerts';
import { environmentApi } from '@smart-community/core/environment/api';
import { unitApi } from '@smart-community/core/people/units';
import { sensorApi } from '@smart-community/core/sensors/api';
import { DAY, HOUR, MINUTE } from '@smart-community/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { fitSensor, postTo } from '../../../../testing/sensors';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();

const valuesOf = async who =>
  (await who.call(environmentApi.current)).items.map(({ readings }) =>
    Object.fromEntries(readings.map(({ metric, value }) => [metric, value])),
  );
const listed = async ({ admin }) => (await admin.call(sensorApi.list)).items;
const report = ({ gatewayId }, ...reports) =>
  world.standIn.gateways.get(gatewayId).uplink.request(
    'sensors:report',
    reports.map(each => ({ id: randomUUID(), at: world.now(), ...each })),
  );

test('residents see what sensors report, outdoors first, and a reading says when it is stale', async () => {
  const estate = await world.estate();
  const [resident] = estate.residents;
  const lobby = await fitSensor(world, estate, 'indoor');
  const garden = await fitSensor(world, estate, 'outdoor');
  await fitSensor(world, estate, 'motion', { unitId: resident.unitId });
  expect(await lobby.send({ pm25: 12, co2: 640, humidity: 45, noise: 41, battery: 80 })).toEqual({
    status: 202,
  });
  await garden.send({ aqi: 48, temperature: -2.5 });
  await lobby.send({ co2: 700 });
  expect(await valuesOf(resident)).toEqual([
    { aqi: 48, temperature: -2.5 },
    { pm25: 12, co2: 700, humidity: 45, noise: 41 },
  ]);
  await world.advance(30 * MINUTE);
  await garden.send({ aqi: 50 });
  const [{ readings }] = (await resident.call(environmentApi.current)).items;
  expect(readings).toMatchObject([
    { source: 'outdoor', sensorId: garden.id, metric: 'aqi', stale: false },
    { metric: 'temperature', stale: true },
  ]);
  expect((await listed(estate)).map(({ state }) => state)).toEqual(['silent', 'reporting', 'waiting']);
});

test('the chart has half-hour means for 24 h, with gaps, and a late reading does not become the latest', async () => {
  const estate = await world.estate();
  const { id } = await fitSensor(world, estate, 'outdoor');
  const step = Math.floor(world.now() / HOUR) * HOUR - 3 * HOUR;
  const at = (time: number, aqi: number) => ({
    sensorId: id,
    at: time,
    signal: { type: 'readings', values: { aqi } },
  });
  await report(
    estate,
    at(step + MINUTE, 60),
    at(step, 40),
    at(step, 40),
    at(step - DAY, 300),
    at(step - 401 * DAY, 1),
  );
  const { points } = await estate.residents[0].call(environmentApi.chart, {
    params: { id },
    query: { metric: 'aqi' },
  });
  expect(points).toHaveLength(48);
  expect(points.filter(({ value }) => value !== null)).toEqual([
    { at: new Date(step).toISOString(), value: 50 },
  ]);
  expect(await valuesOf(estate.admin)).toEqual([{ aqi: 60 }]);
  await world.advance(0);
  const kept = await world.server.store.read
    .selectFrom('envReadings')
    .select('value')
    .where('sensorId', '=', id)
    .execute();
  expect(kept.map(({ value }) => value).sort()).toEqual([300, 40, 60]);
});

test.each([
  ['{"pm25":', 400, 'malformed_report', 'The report is not a JSON object'],
  [{ pm25: '12' }, 400, 'malformed_report', 'pm25 is not a number'],
  [
    { ozone: 3 },
    400,
    'malformed_report',
    'The report has none of aqi, temperature, pm25, co2, humidity, noise',
  ],
  [{ co2: 600, humidity: 140 }, 400, 'out_of_range', 'humidity is 140, outside 0 to 100'],
])(
  '%j is refused with its cause, which staff see until a good report',
  async (body, status, code, message) => {
    const estate = await world.estate();
    const sensor = await fitSensor(world, estate, 'indoor');
    expect(await sensor.send(body)).toEqual({ status, code, message });
    expect(await valuesOf(estate.admin)).toEqual([{}]);
    expect((await listed(estate))[0].trouble.en).toBe(message);
    await sensor.send({ pm25: 5 });
    expect((await listed(estate))[0].trouble).toBeNull();
  },
);

test('another community’s device is refused by the gateway, and its gateway by the server', async () => {
  const [ours, theirs] = [await world.estate(), await world.estate()];
  const air = await fitSensor(world, ours, 'indoor');
  const button = await fitSensor(world, ours, 'button', { unitId: ours.residents[0].unitId });
  expect(await postTo(world, theirs.gatewayId, air.path, { pm25: 9 })).toMatchObject({
    status: 404,
    message: expect.stringContaining('not registered on this community’s gateway'),
  });
  const refused = await report(
    theirs,
    { sensorId: air.id, signal: { type: 'readings', values: { pm25: 9 } } },
    { sensorId: button.id, signal: { type: 'sos' } },
  );
  expect(refused.map(({ code }) => code)).toEqual(['unknown_sensor', 'unknown_sensor']);
  expect(await valuesOf(ours.admin)).toEqual([{}]);
  expect((await ours.residents[0].call(alertApi.list)).items).toEqual([]);
  const chart = theirs.admin.call(environmentApi.chart, { params: air, query: { metric: 'pm25' } });
  await expect(chart).rejects.toMatchObject({ status: 404 });
  await expect(fitSensor(world, theirs, 'indoor', { gatewayId: ours.gatewayId })).rejects.toMatchObject({
    status: 400,
  });
  await expect(fitSensor(world, theirs, 'button', { unitId: button.unitId })).rejects.toMatchObject({
    status: 404,
  });
});

test('the server checks reports again, and a bad one does not hold up an sos beside it', async () => {
  const estate = await world.estate();
  const [resident] = estate.residents;
  const air = await fitSensor(world, estate, 'indoor');
  const button = await fitSensor(world, estate, 'button', { unitId: resident.unitId });
  const refused = await report(
    estate,
    { sensorId: air.id, signal: { type: 'readings', values: { noise: 999 } } },
    { sensorId: air.id, signal: { type: 'sos' } },
    { sensorId: button.id, signal: { type: 'sos' } },
  );
  expect(refused.map(({ code }) => code)).toEqual(['out_of_range', 'wrong_kind']);
  expect((await resident.call(alertApi.list)).items).toMatchObject([{ type: 'sos' }]);
});

test('a renewed or deleted sensor’s token stops working, and a retried create makes one sensor', async () => {
  const estate = await world.estate();
  const lost = await fitSensor(world, estate, 'indoor', { requestId: 'once' });
  const sensor = await fitSensor(world, estate, 'indoor', { requestId: 'once' });
  expect(await listed(estate)).toHaveLength(1);
  expect([(await lost.send({ pm25: 1 })).status, (await sensor.send({ pm25: 1 })).status]).toEqual([
    404, 202,
  ]);
  expect((await sensor.send({ pm25: 1, note: 'x'.repeat(5000) })).status).toBe(413);
  const params = { id: sensor.id };
  const renamed = await estate.admin.call(sensorApi.update, {
    params,
    body: { name: 'Gym', kind: 'indoor' },
  });
  expect([renamed.path, (await sensor.send({ pm25: 1 })).status]).toEqual([null, 202]);
  const { path } = await estate.admin.call(sensorApi.renewToken, { params });
  const withNewPath = async () => (await postTo(world, estate.gatewayId, path, { pm25: 2 })).status;
  expect([(await sensor.send({ pm25: 1 })).status, await withNewPath()]).toEqual([404, 202]);
  await estate.admin.call(sensorApi.remove, { params });
  expect([await withNewPath(), await valuesOf(estate.admin)]).toEqual([404, []]);
});

test('staff cannot tell when someone last moved at home, and the built-in gateway dials no broker', async () => {
  const estate = await world.estate();
  const motion = await fitSensor(world, estate, 'motion', { unitId: estate.residents[0].unitId });
  await motion.send({ motion: true });
  expect(await listed(estate)).toMatchObject([{ state: 'reporting', lastSeenAt: null }]);
  const broker = { transport: 'mqtt', address: '127.0.0.1:1', topic: 'air' };
  await expect(fitSensor(world, estate, 'indoor', broker)).rejects.toThrow('same network');
  await expect(fitSensor(world, estate, 'button')).rejects.toThrow('Choose the home');
});

test('staff find a sensor by part of its name or of its home’s number', async () => {
  const estate = await world.estate();
  const { admin } = estate;
  const { id: unitId } = await admin.call(unitApi.create, { body: { building: '9', number: '907' } });
  await fitSensor(world, estate, 'indoor', { name: 'Lobby 100%' });
  await fitSensor(world, estate, 'button', { name: 'Bedside', unitId });
  const found = async (search: string) =>
    (await admin.call(sensorApi.list, { query: { search } })).items.map(({ name }) => name);
  expect(await found('LOBBY')).toEqual(['Lobby 100%']);
  expect(await found('%')).toEqual(['Lobby 100%']);
  expect(await found('07')).toEqual(['Bedside']);
  expect(await found('Garden')).toEqual([]);
});
