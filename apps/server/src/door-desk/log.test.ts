import { doorApi } from '@smart-community/core/doors/api';
import { deskApi } from '@smart-community/core/doors/desk';
import { addDays, DAY, HOUR, instantAt, localTime } from '@smart-community/core/time';
import { parse } from 'csv-parse/sync';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const ZONE = 'Asia/Shanghai';
const tap = (person, id) => person.call(doorApi.unlock, { params: { id }, body: {} });
const log = async (person, query = {}) => (await person.call(doorApi.events, { query })).items;
const exported = async (person, query = {}) =>
  parse(await (await person.fetch(deskApi.exportLog, { query })).text(), { columns: true });
const insert = (table, rows) => world.server.store.write(tx => tx.insertInto(table).values(rows).execute());
const daysAgo = (days: number) => addDays(localTime(world.now(), ZONE).date, -days);

function record({ communityId, gateId }, events: object[]) {
  const usual = {
    communityId,
    doorId: gateId,
    method: 'app',
    result: 'ok',
    reason: 'opened',
    staffMaySee: 1,
  };
  return insert(
    'accessEvents',
    events.map(event => ({ id: randomUUID(), ...usual, at: world.now() - HOUR, pendingUntil: 0, ...event })),
  );
}

async function passOf({ communityId }, { userId, unitId }, visitorName: string) {
  const { id: occupancyId } = await world.server.store.read
    .selectFrom('occupancies')
    .select('id')
    .where('unitId', '=', unitId)
    .executeTakeFirstOrThrow();
  const id = randomUUID();
  const times = { createdAt: 0, validFrom: 0, validTo: world.now() };
  const pass = { id, communityId, hostId: userId, unitId, occupancyId, visitorName, code: id, pin: id };
  await insert('passes', { ...pass, ...times, doorIds: '[]', allowsReentry: 0 });
  return id;
}

test('staff learn nothing of a household’s use of its home from any filter, count, board or export', async () => {
  const estate = await world.estate();
  const {
    admin,
    residents: [resident, neighbour],
  } = estate;
  await tap(resident, resident.doorId);
  await expect(tap(neighbour, resident.doorId)).rejects.toMatchObject({ status: 403 });
  const passId = await passOf(estate, resident, 'Guest');
  await record(estate, [{ doorId: resident.doorId, passId, method: 'code', staffMaySee: 0 }]);

  for (const doorId of [undefined, resident.doorId])
    for (const userId of [undefined, resident.userId, neighbour.userId])
      for (const result of [undefined, 'ok', 'denied']) {
        expect(await log(admin, { doorId, userId, result })).toEqual([]);
        expect(await exported(admin, { doorId, userId, result })).toEqual([]);
      }
  expect(await log(admin, { mine: 'true', userId: resident.userId })).toEqual([]);
  expect((await admin.call(deskApi.entriesByHour)).hours).toEqual(Array(24).fill(0));
  const { name } = (await resident.call(doorApi.mine)).items.find(({ id }) => id === resident.doorId);
  const board = await admin.call(deskApi.board, { query: { search: name } });
  expect(board.items).toMatchObject([{ id: resident.doorId, lastEntryAt: null, contact: null }]);
  expect(await log(resident)).toHaveLength(2);
});

test('a resident’s history merges their own and their visitors’ entries across pages, and holds nobody else’s', async () => {
  const estate = await world.estate();
  const [host, neighbour] = estate.residents;
  const passId = await passOf(estate, host, 'Aunt Mei');
  const start = world.now() - HOUR;
  // Pairs share a millisecond, so that pages also break inside a tie.
  const events = Array.from({ length: 11 }, (_, index) => ({
    at: start + Math.floor(index / 2),
    ...(index % 3 === 0 ? { passId, method: 'code' } : { userId: host.userId }),
  }));
  await record(estate, [...events, { userId: neighbour.userId }]);
  const whole = await log(host);
  expect(whole).toHaveLength(11);
  expect(
    whole.filter(({ visitorName, method }) => visitorName === 'Aunt Mei' && method === 'code'),
  ).toHaveLength(4);
  for (const limit of [1, 2, 4, 11]) {
    const paged = [];
    let cursor;
    do {
      const page = await host.call(doorApi.events, { query: { limit, cursor } });
      paged.push(...page.items);
      cursor = page.next;
    } while (cursor);
    expect(paged).toEqual(whole);
  }
  expect(await log(neighbour)).toHaveLength(1);
  expect(await log(neighbour, { userId: host.userId })).toEqual([]);
});

test('filters combine, and days and hours are the community’s', async () => {
  const estate = await world.estate();
  const {
    admin,
    gateId,
    residents: [first, second],
  } = estate;
  const date = daysAgo(2);
  const midnight = instantAt(date, 0, ZONE);
  await record(estate, [
    { at: midnight - 1, userId: first.userId },
    { at: midnight, userId: first.userId },
    { at: midnight + 8 * HOUR, userId: second.userId },
    { at: midnight + 9 * HOUR, userId: second.userId, result: 'denied', reason: 'no_right' },
    { at: midnight + DAY - 1, userId: first.userId },
    { at: midnight + DAY, userId: first.userId, result: 'fail', reason: 'no_response' },
  ]);
  const count = async query => (await log(admin, query)).length;
  expect(await count({ from: date, to: date })).toBe(4);
  expect(await count({ from: date, userId: first.userId })).toBe(3);
  expect(await count({ result: 'denied', doorId: gateId })).toBe(1);
  expect(await count({ result: 'fail', userId: second.userId })).toBe(0);
  expect(await count({ doorId: first.doorId })).toBe(0);
  expect(await log((await world.estate()).admin, { doorId: gateId })).toEqual([]);
  const { hours } = await admin.call(deskApi.entriesByHour, { query: { date } });
  expect(hours).toEqual(Array.from({ length: 24 }, (_, hour) => Number([0, 8, 23].includes(hour))));
});

test('an export is whole, in local time, harmless in Excel, and audited', async () => {
  const estate = await world.estate({ events: 1200 });
  const { admin, communityId } = estate;
  const { userId } = await world.member(estate, {
    role: 'family',
    unitId: estate.residents[0].unitId,
    name: '=1+1,"张"',
  });
  await record(estate, [{ userId, at: instantAt(daysAgo(1), 7 * 60 + 5, ZONE) + 9000, method: 'ble' }]);
  expect(await exported(admin)).toHaveLength(1201);
  expect(await exported(admin, { userId })).toMatchObject([
    { Time: `${daysAgo(1)} 07:05:09`, Person: `'=1+1,"张"`, Method: 'Bluetooth', Result: 'Opened' },
  ]);
  const chinese = await admin.fetch(deskApi.exportLog, {
    query: { userId },
    headers: { 'accept-language': 'zh' },
  });
  expect(Buffer.from(await chinese.arrayBuffer()).toString()).toMatch(/^\uFEFF时间,门禁.*\r\n/);
  const trail = await world.server.store.read
    .selectFrom('auditEntries')
    .select('en')
    .where('communityId', '=', communityId)
    .execute();
  expect(trail).toContainEqual({ en: 'Exported the access log (1201)' });
  expect((await (await world.staff(estate, 'guard')).fetch(deskApi.exportLog)).status).toBe(403);
});

test('entries past the retention time vanish at once, and are then deleted, homes’ too', async () => {
  const [estate, other] = [await world.estate(), await world.estate()];
  const {
    admin,
    communityId,
    residents: [{ userId }],
  } = estate;
  const aged = (days: number) => ({ userId, at: world.now() - days * DAY });
  await record(estate, [aged(181), aged(179), { ...aged(40), staffMaySee: 0 }, aged(29)]);
  await record(other, [aged(179)]);
  expect(await admin.call(deskApi.retention)).toEqual({ days: 180 });
  expect(await log(admin)).toHaveLength(2);
  await expect(admin.call(deskApi.setRetention, { body: { days: 0 } })).rejects.toMatchObject({
    status: 400,
  });
  await admin.call(deskApi.setRetention, { body: { days: 30 } });
  expect(await log(admin)).toHaveLength(1);
  await world.server.sweeps.run('all');
  const stored = world.server.store.read.selectFrom('accessEvents').select('id');
  expect(await stored.where('communityId', '=', communityId).execute()).toHaveLength(1);
  expect(await log(other.admin)).toHaveLength(1);
});

test('an opening makes the desk’s screens fetch again', async () => {
  const {
    admin,
    gateId,
    residents: [resident],
  } = await world.estate();
  const desk = await world.listen(admin);
  await tap(resident, gateId);
  await world.server.sweeps.run('all');
  await vi.waitFor(() =>
    expect(desk.named('stale').flatMap(({ paths }) => paths)).toContain(deskApi.entriesByHour.path),
  );
});
