import { signInApi } from '@smart-community/core/accounts/sign-in';
import { doorApi } from '@smart-community/core/doors/api';
import { doorRegistryApi } from '@smart-community/core/doors/registry';
import { gatewayApi } from '@smart-community/core/gateways/api';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase } from '../testing/database';
import { command, startProcess } from '../testing/processes';
import { ApiClient } from './api-client';
import { standInApi } from './stand-in/api';

// These run the built command, each server and gateway in a process of its own.
const run = (args, env) => promisify(execFile)(process.execPath, [command, ...args], { env });
const tokenIn = text => /#setup=(\S+)/.exec(text)[1];
const details = {
  name: 'Test Court',
  city: 'Test',
  timezone: 'Asia/Shanghai',
  adminName: 'Test Admin',
  to: 'admin@example.com',
};

async function start(args, env, ready) {
  const started = await startProcess([command, ...args], env, ready);
  onTestFinished(() => started.stop('SIGKILL'));
  return started;
}

async function scratchEnv() {
  const database = await scratchDatabase();
  onTestFinished(database.remove);
  return { ...database.env, PORT: '0' };
}

async function firstRun() {
  const env = await scratchEnv();
  const server = await start(['serve'], env, /(http\S+)\/#setup=(\S+)/);
  const [, url, token] = server.match;
  const stranger = new ApiClient(url);
  const { accessToken } = await stranger.call(signInApi.setUp, { body: { ...details, token } });
  return {
    env: { ...env, PORT: new URL(url).port },
    server,
    url,
    token,
    stranger,
    admin: new ApiClient(url, accessToken),
  };
}

test('a set-up link works once, further ones come from a command, and the stand-in’s routes are absent', async () => {
  const { env, token, stranger, url } = await firstRun();
  await expect(stranger.call(signInApi.setUp, { body: { ...details, token } })).rejects.toMatchObject({
    status: 410,
  });
  await expect(stranger.call(standInApi.scenario, { body: {} })).rejects.toMatchObject({ status: 404 });
  const recovery = await run(['setup-link', '--admin', 'Admin@Example.com'], env);
  const { accessToken } = await stranger.call(signInApi.recover, {
    body: { token: tokenIn(recovery.stdout) },
  });
  expect(await new ApiClient(url, accessToken).call(gatewayApi.list)).toEqual({ items: [], next: null });
  const further = await run(['setup-link'], env);
  expect(await stranger.call(signInApi.inspectLink, { body: { token: tokenIn(further.stdout) } })).toEqual({
    purpose: 'create',
  });
});

test(
  'field case 2: open once, kill server and gateway ten times, and there is still one pulse',
  { timeout: 300_000 },
  async () => {
    const first = await firstRun();
    const { env, url, admin } = first;
    const { id: gatewayId, pairingCode } = await admin.call(gatewayApi.create, {
      body: { name: 'Gatehouse' },
    });
    const door = await admin.call(doorRegistryApi.create, {
      body: { name: 'Gate', kind: 'common', driver: 'simulated', gatewayId },
    });
    const data = ['--data', join(env.DATA_DIR, 'gateway')];
    const gateways = [
      await start(
        ['gateway', ...data, '--server', url, '--pair', pairingCode.toLowerCase()],
        {},
        /Connected/,
      ),
    ];
    await expect(
      run(['gateway', '--data', join(env.DATA_DIR, 'second'), '--server', url, '--pair', pairingCode], {}),
    ).rejects.toThrow('wrong, used or expired');
    const open = requestId => admin.call(doorApi.unlock, { params: { id: door.id }, body: { requestId } });
    const pulses = () =>
      gateways.flatMap(({ lines }) => lines).filter(line => line.includes('simulated door opened')).length;
    await open('only');

    let { server } = first;
    for (let round = 0; round < 10; round += 1) {
      await Promise.all([server.stop('SIGKILL'), gateways.at(-1).stop('SIGKILL')]);
      server = await start(['serve'], env, /serving at/);
      gateways.push(await start(['gateway', ...data], {}, /Connected/));
      expect(await open('only')).toEqual({ result: 'ok' });
    }
    expect(pulses()).toBe(1);
    await open('another');
    await expect.poll(pulses).toBe(2);
    expect((await admin.call(doorApi.events)).items.map(({ result }) => result)).toEqual(['ok', 'ok']);
  },
);

test('a gateway reaches a server over TLS, and refuses plain HTTP to another machine', async () => {
  const env = await scratchEnv();
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map(name => join(env.DATA_DIR, name));
  const certificate =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  await promisify(execFile)('openssl', [...certificate.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY]);
  const { match } = await start(['serve'], { ...env, TLS_CERT, TLS_KEY }, /serving at (https\S+)/);
  const pair = (server, trust) =>
    run(['gateway', '--data', join(env.DATA_DIR, 'gateway'), '--server', server, '--pair', 'AAAA'], trust);
  await expect(pair(match[1], { NODE_EXTRA_CA_CERTS: TLS_CERT })).rejects.toThrow('pairing code is wrong');
  await expect(pair(match[1], {})).rejects.toThrow(/self.signed certificate/);
  await expect(pair('http://estate.invalid', {})).rejects.toThrow('Use an https:// address');
});

test('a second server on one SQLite folder is refused', async () => {
  const { DATA_DIR, PORT } = await scratchEnv();
  await start(['serve'], { DATA_DIR, PORT }, /serving at/);
  await expect(run(['serve'], { DATA_DIR, PORT })).rejects.toThrow('Another server is using');
});
