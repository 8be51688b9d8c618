import { alertApi } from '@smart-community/core/care/alerts';
import { environmentApi } from '@smart-community/core/environment/api';
import { sensorApi } from '@smart-community/core/sensors/api';
import { Gateway } from '@smart-community/gateway/gateway';
import { Aedes } from 'aedes';
import mqtt from 'mqtt';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { onSiteGateway } from '../../../../testing/controllers';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const account = { user: 'sensors', password: 'broker-secret' };

/** An estate with an on-site gateway, a broker, and a device connected to it. */
async function site() {
  const broker = await Aedes.createBroker({
    authenticate: (_client, user, password, done) =>
      done(null, user === account.user && String(password) === account.password),
  });
  const server = createServer(broker.handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = `mqtt://127.0.0.1:${server.address().port}`;
  const device = await mqtt.connectAsync(address, { username: account.user, password: account.password });
  onTestFinished(async () => {
    await device.endAsync(true);
    broker.close(() => server.close());
  });
  const { admin, residents } = await world.estate();
  const { gatewayId, gateway } = await onSiteGateway(world, admin);
  const bodyOf = (kind: string, changes = {}) => ({
    ...{ name: kind, kind, topic: kind, unitId: residents[0].unitId, gatewayId, address, transport: 'mqtt' },
    ...account,
    ...changes,
  });
  return {
    ...{ admin, gateway, bodyOf },
    async add(kind: string) {
      const subscribed = once(broker, 'subscribe');
      const sensor = await admin.call(sensorApi.create, { body: bodyOf(kind) });
      await subscribed;
      return sensor;
    },
    publish: (topic: string, fields: object, retain = false) =>
      device.publishAsync(topic, JSON.stringify(fields), { qos: 1, retain }),
    first: async () => (await admin.call(sensorApi.list)).items[0],
    alerts: async () => (await residents[0].call(alertApi.list)).items,
  };
}

test('readings arrive by MQTT, and a bad one shows its cause in the registry', async () => {
  const { admin, add, publish, first } = await site();
  await add('indoor');
  await publish('indoor', { co2: 612, linkquality: 120 });
  await expect
    .poll(async () => (await admin.call(environmentApi.current)).items[0].readings)
    .toMatchObject([{ metric: 'co2', value: 612 }]);
  await publish('indoor', { co2: -4 });
  await expect.poll(async () => (await first()).trouble?.en).toBe('co2 is -4, outside 250 to 40000');
});

test('a retained message is not a press, and a fresh one is', async () => {
  const { add, publish, first, alerts } = await site();
  await publish('button', { action: 'emergency' }, true);
  await add('button');
  await publish('button', { battery: 90 });
  await expect.poll(async () => (await first()).state).toBe('reporting');
  expect(await alerts()).toEqual([]);
  await publish('button', { action: 'emergency' }, true);
  await expect.poll(alerts).toMatchObject([{ type: 'sos' }]);
});

test('a press made while the gateway is off is held by the broker, and arrives once', async () => {
  const { gateway, add, publish, alerts } = await site();
  await add('button');
  await gateway.stop();
  await publish('button', { sos: true });
  const restarted = new Gateway(gateway.options);
  restarted.start();
  onTestFinished(() => restarted.stop());
  await expect.poll(alerts).toMatchObject([{ type: 'sos' }]);
});

test('a wrong password is named. The right one is never sent back, and goes to no other broker', async () => {
  const { admin, bodyOf, first } = await site();
  const params = await admin.call(sensorApi.create, { body: bodyOf('indoor', { password: 'wrong' }) });
  await expect.poll(async () => (await first()).trouble?.en).toMatch('refused the user or password');
  await admin.call(sensorApi.update, { params, body: bodyOf('indoor') });
  await admin.call(sensorApi.update, { params, body: bodyOf('indoor', { name: 'Gym', password: '' }) });
  await expect.poll(first).toMatchObject({ name: 'Gym', trouble: null });
  expect(JSON.stringify([await first(), world.logs])).not.toContain(account.password);
  const elsewhere = bodyOf('indoor', { password: '', address: '127.0.0.1:1' });
  await expect(admin.call(sensorApi.update, { params, body: elsewhere })).rejects.toThrow('password');
});
