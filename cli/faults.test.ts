import { doorApi } from '@smart-community/core/doors/api';
import { doorRegistryApi } from '@smart-community/core/doors/registry';
import { photoApi } from '@smart-community/core/files/api';
import { gatewayApi } from '@smart-community/core/gateways/api';
import { idOfRequest } from '@smart-community/core/ids';
import { inboxApi } from '@smart-community/core/inbox/api';
import { DAY } from '@smart-community/core/time';
import { membershipApi } from '@smart-community/core/people/memberships';
import { unitApi } from '@smart-community/core/people/units';
import { sql } from 'kysely';
import { randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { administer, scratchDatabase } from '../testing/database';
import { command, startBuiltStandIn, startProcess } from '../testing/processes';
import { World } from '../testing/world';
import { ApiClient } from './api-client';
import { standInApi } from './stand-in/api';

const KILLS = 50;
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** A durable server and a paired gateway with one gate, each in a process of its own. */
async function deployment() {
  const { env, remove } = await scratchDatabase();
  onTestFinished(remove);
  const track = started => (onTestFinished(() => started.stop('SIGKILL')), started);
  const startServer = async (PORT = '0', name = 'first') =>
    track(await startBuiltStandIn({ ...env, PORT, DATA_DIR: join(env.DATA_DIR, name), LOG_LEVEL: 'silent' }));
  const server = await startServer();
  const estate = await new ApiClient(server.url).call(standInApi.scenario, { body: { units: 8 } });
  const admin = new ApiClient(server.url, estate.admin.accessToken);
  const { id: gatewayId, pairingCode } = await admin.call(gatewayApi.create, { body: { name: 'Gatehouse' } });
  const { id } = await admin.call(doorRegistryApi.create, {
    body: { name: 'Gate', kind: 'common', driver: 'simulated', gatewayId },
  });
  const gateways = [];
  async function startGateway(...args) {
    gateways.push(
      track(
        await startProcess(
          [command, 'gateway', '--data', join(env.DATA_DIR, 'gateway'), ...args],
          {},
          /Connected/,
        ),
      ),
    );
  }
  await startGateway('--server', server.url, '--pair', pairingCode);
  const pulses = () =>
    gateways.flatMap(({ lines }) => lines).filter(line => line.includes('simulated door opened')).length;
  return { server, startServer, gateways, startGateway, estate, admin, door: { id }, pulses, env };
}

async function everything(client, route) {
  const items = [];
  for (let cursor, page; !page || (cursor = page.next); items.push(...page.items)) {
    page = await client.call(route, { query: { limit: 200, cursor } });
  }
  return items;
}

test.each(['server', 'gateway'])(
  `killing the %s ${KILLS} times under load loses nothing that was acknowledged`,
  { timeout: 900_000 },
  async victim => {
    const { estate, admin, door, pulses, gateways, startGateway, startServer, ...first } = await deployment();
    let { server } = first;
    const [openings, unitIds] = [[], []];
    let isRunning = true;
    async function keepDoing(work) {
      while (isRunning) await Promise.all([work().catch(() => {}), sleep(60)]);
    }
    const workers = [
      keepDoing(async () =>
        unitIds.push(
          (await admin.call(unitApi.create, { body: { building: '2', number: randomUUID() } })).id,
        ),
      ),
      ...estate.residents.map(({ accessToken, userId }) =>
        keepDoing(async () => {
          const requestId = randomUUID();
          await new ApiClient(server.url, accessToken).call(doorApi.unlock, {
            params: door,
            body: { requestId },
          });
          openings.push(idOfRequest(userId, requestId));
        }),
      ),
    ];
    for (let kill = 0; kill < KILLS; kill += 1) {
      await sleep(60 + ((kill * 37) % 200));
      await (victim === 'server' ? server : gateways.at(-1)).stop('SIGKILL');
      if (victim === 'server') server = await startServer(new URL(server.url).port);
      else await startGateway();
    }
    isRunning = false;
    await Promise.all(workers);
    await admin.call(doorApi.unlock, { params: door, body: {} });
    await admin.call(standInApi.clock, { body: { advanceMs: 8000 } });

    const events = await everything(admin, doorApi.events);
    const opened = new Set(events.filter(({ result }) => result === 'ok').map(({ id }) => id));
    const stored = new Set((await everything(admin, unitApi.list)).map(({ id }) => id));
    expect(Math.min(openings.length, unitIds.length)).toBeGreaterThan(0);
    expect(openings.filter(id => !opened.has(id))).toEqual([]);
    expect(unitIds.filter(id => !stored.has(id))).toEqual([]);
    expect(pulses()).toBeLessThanOrEqual(events.length);
    expect(pulses()).toBeGreaterThanOrEqual(opened.size);
  },
);

test.runIf(!onPostgres)(
  'a full disk gives a clear error, and writes work again once there is room',
  async () => {
    const world = await new World().start();
    onTestFinished(() => world.stop());
    const { admin } = await world.estate();
    const upload = await sharp(randomBytes(900 * 900 * 3), { raw: { width: 900, height: 900, channels: 3 } })
      .jpeg()
      .toBuffer();
    const limitPages = pages =>
      sql.raw(`pragma max_page_count = ${pages}`).execute(world.server.store.schema);
    await limitPages(1);
    await expect(admin.call(photoApi.upload, { upload })).rejects.toMatchObject({
      status: 507,
      code: 'storage_full',
    });
    await limitPages(1_000_000);
    expect(await admin.call(photoApi.upload, { upload })).toHaveProperty('url');
  },
);

test.runIf(onPostgres)('a lost database gives a clear error, and the server recovers by itself', async () => {
  const world = await new World().start();
  onTestFinished(() => world.stop());
  const { admin, gateId } = await world.estate();
  const name = new URL(world.server.options.settings.DATABASE_URL).pathname.slice(1);
  await administer(`alter database ${name} allow_connections false`);
  await administer(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
  await expect(admin.call(doorApi.mine)).rejects.toMatchObject({ status: 503, code: 'storage_away' });
  await administer(`alter database ${name} allow_connections true`);
  expect(await admin.call(doorApi.unlock, { params: { id: gateId }, body: {} })).toEqual({ result: 'ok' });
});

test.runIf(onPostgres)('timed rules act once, though two servers sweep together', async () => {
  const { server, startServer, estate, env } = await deployment();
  const other = await startServer('0', 'other');
  await administer(
    `update memberships set "endsAt" = ${Date.now() + 20 * DAY} where role = 'resident'`,
    env.DATABASE_URL,
  );
  for (const days of [10, 11]) {
    const body = { advanceMs: days * DAY };
    await Promise.all([server, other].map(({ url }) => new ApiClient(url).call(standInApi.clock, { body })));
  }
  for (const { accessToken } of estate.residents) {
    const { items } = await new ApiClient(other.url, accessToken).call(inboxApi.list);
    const titles = items.map(({ title }) => title.en).filter(title => /ends soon|has ended/.test(title));
    expect(titles).toEqual(['A membership has ended', 'Your access ends soon']);
  }
});

test.runIf(onPostgres)('two servers act as one, and either may die', async () => {
  const { server, startServer, estate, admin, door, pulses } = await deployment();
  const other = await startServer('0', 'other');
  const [staying, leaving] = estate.residents;
  const open = (url, { accessToken }) =>
    new ApiClient(url, accessToken).call(doorApi.unlock, { params: door, body: {} });
  expect(await open(other.url, leaving)).toEqual({ result: 'ok' });

  const socket = io(other.url, { auth: { token: leaving.accessToken }, transports: ['websocket'] });
  onTestFinished(() => void socket.disconnect());
  const heard = [];
  socket.onAny(name => heard.push(name));
  await expect.poll(() => heard).toContain('stale');
  await admin.call(membershipApi.remove, { params: { id: leaving.membershipId } });
  await expect.poll(() => heard).toContain('inbox:new');
  await expect(open(other.url, leaving)).rejects.toMatchObject({ status: 403 });

  await other.stop('SIGKILL');
  expect(await open(server.url, staying)).toEqual({ result: 'ok' });
  const third = await startServer('0', 'third');
  await server.stop('SIGKILL');
  const { items } = await new ApiClient(third.url, admin.accessToken).call(doorApi.events);
  expect([items.map(({ result }) => result), pulses()]).toEqual([['ok', 'denied', 'ok'], 2]);
});
