import { Aedes } from 'aedes';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { delimiter, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { plugIn, wire } from '../../../../testing/controllers';
import { EsphomeSimulator, TasmotaSimulator } from '../simulators/mqtt-relays';

const account = { user: 'doors', password: 'secret' };
const find = name =>
  which.sync(name, { path: [process.env.PATH, '/usr/sbin'].join(delimiter), nothrow: true });

async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

async function startAedes() {
  const broker = await Aedes.createBroker({
    authenticate: (_client, user, password, done) =>
      done(null, user === account.user && String(password) === account.password),
  });
  const server = createServer(broker.handle);
  return { port: await listen(server), stop: () => broker.close(() => server.close()) };
}

async function startMosquitto() {
  const folder = mkdtempSync(join(tmpdir(), 'mosquitto-'));
  const [config, passwords] = ['config', 'passwords'].map(name => join(folder, name));
  const placeholder = createServer();
  const port = await listen(placeholder);
  await once(placeholder.close(), 'close');
  execFileSync(find('mosquitto_passwd'), ['-b', '-c', passwords, account.user, account.password]);
  writeFileSync(
    config,
    `user ${userInfo().username}\nlistener ${port} 127.0.0.1\npassword_file ${passwords}\n`,
  );
  const child = spawn(find('mosquitto'), ['-c', config], { stdio: ['ignore', 'ignore', 'pipe'] });
  await new Promise((resolve, reject) => {
    child.stderr.on('data', line => String(line).includes('running') && resolve(null));
    child.on('exit', () => reject(new Error('Mosquitto did not start')));
  });
  return { port, stop: () => child.kill() && rmSync(folder, { recursive: true }) };
}

for (const [name, start, isPresent] of [
  ['Aedes', startAedes, true],
  ['Mosquitto', startMosquitto, find('mosquitto')],
] as const) {
  describe.runIf(isPresent)(`through ${name}`, () => {
    let broker;
    beforeAll(async () => void (broker = await start()));
    afterAll(() => void broker.stop());

    /** The gateway reaches the broker through a cable that counts connections and can be pulled. */
    async function rig(brand, traits = {}, settings = {}) {
      const Simulator = brand === 'tasmota' ? TasmotaSimulator : EsphomeSimulator;
      const device = Object.assign(
        new Simulator({ ...account, address: `mqtt://127.0.0.1:${broker.port}` }),
        traits,
      );
      const cable = { isCut: false, sockets: [] };
      const relay = createServer(near => {
        const far = connect(broker.port, '127.0.0.1');
        cable.sockets.push(near);
        for (const [from, to] of [
          [near, far],
          [far, near],
        ])
          from
            .on('error', () => {})
            .on('close', () => to.end())
            .pipe(to);
        if (cable.isCut) near.destroy();
      });
      const address = `127.0.0.1:${await listen(relay)}`;
      onTestFinished(() => void relay.close());
      return { device, cable, door: wire(brand, { ...(await plugIn(device)), address, ...settings }) };
    }
    const troubleOf = door => async () => (await door.look()).trouble;

    describe.each(['tasmota', 'esphome'])('%s', brand => {
      const commandOf = ({ topic }) =>
        brand === 'tasmota' ? `cmnd/${topic}/POWER` : `${topic}/switch/door_relay/command`;

      test('opens, reads the contact, and leaves no command for a device that reconnects', async () => {
        const { device, door } = await rig(brand);
        expect(await door.open()).toBe('accepted');
        expect(await door.look()).toMatchObject({ trouble: null, contact: 'closed' });
        await device.moveDoor(true);
        await expect.poll(async () => (await door.look()).contact).toBe('open');
        await device.stop();
        await expect.poll(troubleOf(door)).toBe('silent');
        expect(await door.open(500)).toBe('unknown');
        device.isReleased = false;
        await device.start();
        await expect.poll(troubleOf(door)).toBeNull();
        expect(device.pulses).toBe(1);
      });

      test('a retained ON is not a reply, and an unanswered open is not resent', async () => {
        const { device, door } = await rig(brand, { fault: 'mute' });
        await device.retain(device.stateTopic ?? `stat/${device.topic}/POWER`, 'ON');
        expect(await door.open(2000)).toBe('unknown');
        expect([(await door.look()).trouble, device.pulses]).toEqual([null, 1]);
      });

      test('an open while the broker is away is not delivered when it returns', async () => {
        const { device, door, cable } = await rig(brand);
        await door.look();
        cable.isCut = true;
        cable.sockets[0].destroy();
        await expect.poll(troubleOf(door)).toBe('unreachable');
        expect(await door.open(500)).toBe('unknown');
        cable.isCut = false;
        expect([await door.open(), device.pulses]).toEqual(['accepted', 1]);
      });

      test('stops after a rejected password', async () => {
        const { door, cable } = await rig(brand, {}, { password: 'wrong' });
        expect([(await door.look()).trouble, await door.open(), (await door.look()).trouble]).toEqual([
          'password',
          'refused',
          'password',
        ]);
        expect(cable.sockets).toHaveLength(1);
      });

      test('reports a command that someone left retained', async () => {
        const { device, door } = await rig(brand);
        await device.retain(commandOf(device), 'ON');
        await expect.poll(troubleOf(door)).toBe('retained_command');
      });
    });

    test.each([0, 131])('Tasmota with PulseTime %i is never switched on', async pulseTime => {
      const { device, door } = await rig('tasmota', { pulseTime });
      expect([(await door.look()).trouble, await door.open(), device.pulses]).toEqual([
        'no_pulse',
        'refused',
        0,
      ]);
    });

    test('Tasmota refuses a relay that it lacks', async () => {
      const { door } = await rig('tasmota', {}, { relay: 2 });
      expect(await door.open()).toBe('refused');
    });

    test('ESPHome gives a second tap a pulse of its own, after the first', async () => {
      const { device, door } = await rig('esphome');
      await door.open();
      const second = door.open();
      await device.endPulse();
      expect([await second, device.pulses]).toEqual(['accepted', 2]);
    });

    test('ESPHome with a misspelt switch says so', async () => {
      const { door } = await rig('esphome', {}, { relay: 'door' });
      expect((await door.look()).trouble).toBe('wrong_relay');
    });
  });
}
