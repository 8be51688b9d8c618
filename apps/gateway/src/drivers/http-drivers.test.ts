import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { plugIn, wire } from '../../../../testing/controllers';
import { AkuvoxSimulator } from '../simulators/akuvox';
import { DahuaSimulator } from '../simulators/dahua';
import { HikvisionSimulator } from '../simulators/hikvision';
import { ShellySimulator } from '../simulators/shelly';
import { TwoNSimulator } from '../simulators/two-n';
import { answerChallenge, bestChallenge } from './http-auth';

const simulators = {
  hikvision: HikvisionSimulator,
  dahua: DahuaSimulator,
  akuvox: AkuvoxSimulator,
  '2n': TwoNSimulator,
  shelly: ShellySimulator,
};

async function rig(brand, traits = {}, settings = {}) {
  const device = Object.assign(new simulators[brand](), traits);
  return { device, door: wire(brand, { ...(await plugIn(device)), ...settings }) };
}

async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return `127.0.0.1:${server.address().port}`;
}

describe.each(Object.keys(simulators))('%s', brand => {
  test('opens once for each request, and a probe never opens', async () => {
    const { device, door } = await rig(brand);
    expect(await door.look()).toMatchObject({ trouble: null, contact: null });
    expect(device.pulses).toBe(0);
    expect(await Promise.all([door.open(), door.look(), door.open()])).toMatchObject([
      'accepted',
      { trouble: null },
      'accepted',
    ]);
    expect([device.pulses, device.wrongPasswords]).toEqual([2, 0]);
  });

  test('reads a refusal from the body of an HTTP 200', async () => {
    const { door } = await rig(brand, { fault: 'refuses' });
    expect(await door.open()).toBe('refused');
  });

  test('does not resend an open whose reply is lost', async () => {
    const { device, door } = await rig(brand, { fault: 'mute' });
    expect(await door.open(2000)).toBe('unknown');
    await door.look();
    expect(device.pulses).toBe(1);
  });

  test('sends nothing more once the deadline passes during the challenge', async () => {
    const { device, door } = await rig(brand, { beforeChallenge: () => sleep(200) });
    expect(await door.open(100)).toBe('unknown');
    await door.look();
    expect(device.pulses).toBe(0);
  });

  test('tries a wrong password once for all doors of a device, until staff test it again', async () => {
    const device = new simulators[brand]();
    const settings = { ...(await plugIn(device)), password: 'new one' };
    const door = wire(brand, settings, { ...settings, relay: 2 });
    const results = await Promise.all([door.open(), door.open(8000, '1'), door.look(), door.look(1)]);
    expect(results).toMatchObject(['refused', 'refused', { trouble: 'password' }, { trouble: 'password' }]);
    expect([device.wrongPasswords, device.requests]).toEqual([1, 2]);
    device.password = 'new one';
    expect((await door.check()).trouble).toBeNull();
    expect(await door.open()).toBe('accepted');
  });

  test.each([
    ['a page', response => response.end('<html><body>Welcome</body></html>'), 'unexpected'],
    ['an empty 200', response => response.end(), 'unexpected'],
    ['a redirect', response => response.writeHead(302, { location: '/elsewhere' }).end(), 'unexpected'],
    ['a huge reply', response => response.end('x'.repeat(1e6)), 'unexpected'],
    ['another protocol', response => response.socket.end('SSH-2.0\r\n'), 'unexpected'],
    [
      'a reply cut short',
      response => response.socket.end('HTTP/1.1 200 OK\r\ncontent-length: 9\r\n\r\nOK'),
      'silent',
    ],
  ])('takes %s for no answer', async (_name, respond, trouble) => {
    const paths = [];
    const address = await listen(createServer(({ url }, response) => paths.push(url) && respond(response)));
    const door = wire(brand, { address, password: 'secret' });
    expect(await door.open()).toBe('unknown');
    expect(paths).toHaveLength(1);
    expect((await door.look()).trouble).toBe(trouble);
  });

  test('says when nothing listens at the address', async () => {
    const { device, door } = await rig(brand);
    await device.stop();
    expect([(await door.look()).trouble, await door.open()]).toEqual(['unreachable', 'unknown']);
  });

  test.skipIf(brand === 'akuvox')('reads the door contact, either way round', async () => {
    const device = new simulators[brand]();
    const settings = { ...(await plugIn(device)), contact: true };
    const door = wire(brand, settings, { ...settings, contactInverted: true });
    expect(await door.look()).toMatchObject({ contact: 'closed', isReleased: false });
    Object.assign(device, { isOpen: true, isReleased: true });
    expect(await door.look()).toMatchObject({ contact: 'open', isReleased: brand !== 'dahua' });
    expect((await door.look(1)).contact).toBe('closed');
  });
});

test.each([
  ['hikvision', { offers: ['MD5', 'Basic', 'SHA-256'] }, {}, null, 'accepted', 1],
  ['hikvision', { offers: ['Basic'] }, {}, null, 'accepted', 1],
  ['hikvision', { format: 'json' }, {}, null, 'accepted', 1],
  ['hikvision', { format: 'json', fault: 'refuses' }, {}, null, 'refused', 0],
  ['hikvision', { format: 'prefixed xml' }, {}, null, 'accepted', 1],
  ['hikvision', { isDoorStation: true }, { contact: true }, null, 'accepted', 1],
  ['hikvision', { mode: 3, fault: 'refuses' }, {}, 'kept_shut', 'refused', 0],
  ['hikvision', { wrongPasswords: 5 }, {}, 'password', 'refused', 0],
  ['hikvision', {}, { relay: 3 }, 'wrong_relay', 'refused', 0],
  ['hikvision', {}, { relay: 65535 }, 'outdated', 'refused', 0],
  ['dahua', { opensWith400: true }, {}, null, 'unknown', 1],
  ['dahua', { hasAccessCgi: false }, {}, null, 'refused', 0],
  ['akuvox', { offers: [] }, { password: '' }, null, 'accepted', 1],
  ['akuvox', { hasApi: false }, {}, 'unsupported', 'refused', 0],
  ['2n', { mode: 'bistable' }, {}, 'no_pulse', 'refused', 0],
  ['2n', { isLocked: true, fault: 'refuses' }, {}, 'kept_shut', 'refused', 0],
  ['2n', {}, { relay: 2 }, 'wrong_relay', 'refused', 0],
  ['shelly', { isReleased: true }, {}, null, 'accepted', 1],
  ['shelly', {}, { password: '' }, 'password', 'refused', 0],
  ['shelly', {}, { relay: 1 }, 'wrong_relay', 'refused', 0],
  ['shelly', { errors: ['overtemp'], fault: 'refuses' }, {}, 'device_fault', 'refused', 0],
])('%s as %j with settings %j: trouble %s, open %s', async (brand, traits, settings, ...expected) => {
  const { device, door } = await rig(brand, traits, settings);
  expect([(await door.look()).trouble, await door.open(), device.pulses]).toEqual(expected);
});

test('Akuvox and Shelly are told to end the pulse themselves', async () => {
  const [akuvox, shelly] = [
    await rig('akuvox', {}, { pulseSeconds: 7 }),
    await rig('shelly', {}, { pulseSeconds: 7 }),
  ];
  await Promise.all([akuvox.door.open(), shelly.door.open()]);
  expect(akuvox.device.lastTrigger).toEqual({ num: 1, mode: 0, level: 0, delay: 7 });
  expect(shelly.device.lastPulseSeconds).toBe(7);
});

test('Shelly keeps one nonce with a rising hex count, and takes a new one after a restart', async () => {
  const { device, door } = await rig('shelly');
  for (let count = 0; count < 17; count++) await door.look();
  expect([...device.nonces.values()]).toEqual([17]);
  device.nonces.clear();
  expect([await door.open(), device.pulses, device.wrongPasswords]).toEqual(['accepted', 1, 0]);
});

test.each([
  ['MD5', '8ca523f5e9506fed4657c9700eebdbec'],
  ['SHA-256', '753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1'],
])('Digest with %s gives the answer of RFC 7616’s example', (algorithm, response) => {
  const challenge = bestChallenge(
    `Basic realm="x", Digest realm="http-auth@example.org", qop="auth, auth-int", algorithm=${algorithm}, nonce="7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v"`,
  );
  const request = { method: 'GET', path: '/dir/index.html', count: 1 };
  const header = answerChallenge(
    challenge,
    { user: 'Mufasa', password: 'Circle of Life' },
    request,
    'f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ',
  );
  expect(header).toContain(`response="${response}"`);
});

test.runIf(which.sync('openssl', { nothrow: true }))(
  'a self-signed device hears nothing until its fingerprint is entered',
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'certificate-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const command = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=door -keyout key -out cert';
    execFileSync('openssl', command.split(' '), { cwd: folder, stdio: 'ignore' });
    const [key, cert] = ['key', 'cert'].map(name => readFileSync(join(folder, name)));
    let requests = 0;
    const address = `https://${await listen(createSecureServer({ key, cert }, (_request, response) => response.end(++requests && 'OK')))}`;
    const pins = ['', 'ab'.repeat(32), new X509Certificate(cert).fingerprint256];
    const door = wire('dahua', ...pins.map(certificate => ({ address, password: 'secret', certificate })));
    expect([(await door.look(0)).trouble, (await door.look(1)).trouble, requests]).toEqual([
      'certificate',
      'certificate',
      0,
    ]);
    expect(await door.open(8000, '2')).toBe('accepted');
  },
);
