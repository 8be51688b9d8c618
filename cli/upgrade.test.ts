// testing/releases/ holds sample data as released versions stored it, named by their last migration.
import { doorApi } from '@smart-community/core/doors/api';
import { openState } from '@smart-community/gateway/state';
import { restore } from '@smart-community/server/backup';
import { openStore } from '@smart-community/server/build-server';
import { readSettings } from '@smart-community/server/platform/settings';
import Database from 'better-sqlite3';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase } from '../testing/database';
import { World } from '../testing/world';

const folder = join(import.meta.dirname, '../testing/releases');
const releasesOf = part => readdirSync(folder).filter(name => name.startsWith(part));

async function unpack(release, name) {
  const { env, remove } = await scratchDatabase();
  onTestFinished(remove);
  const file = join(env.DATA_DIR, name);
  writeFileSync(file, gunzipSync(readFileSync(join(folder, release))));
  const db = new Database(file);
  const names = db.prepare("select name from sqlite_schema where type = 'table' and name not like 'kysely%'");
  const tables = names
    .pluck()
    .all()
    .map(table => [table, db.prepare(`select * from "${table}"`).all()]);
  db.close();
  return { env, file, tables };
}

const holding = rows => expect.arrayContaining(rows.map(row => expect.objectContaining(row)));

test.each(releasesOf('server'))('%s opens whole, and its residents still open their doors', async release => {
  const { env, file, tables } = await unpack(release, 'old.backup');
  const settings = readSettings(env);
  await restore(settings, file);
  const store = await openStore({ settings });
  for (const [table, rows] of tables)
    expect(await store.read.selectFrom(table).selectAll().execute()).toEqual(holding(rows));
  const { email } = await store.read
    .selectFrom('users')
    .innerJoin('memberships', 'memberships.userId', 'users.id')
    .select('email')
    .where(where => where.and({ role: 'resident', status: 'active' }))
    .executeTakeFirstOrThrow();
  await store.close();

  const world = await new World({ env }).start();
  onTestFinished(() => world.stop());
  const resident = await world.signIn(email);
  const home = (await resident.call(doorApi.mine)).items.find(({ kind }) => kind === 'home');
  expect(await resident.call(doorApi.unlock, { params: home, body: {} })).toEqual({ result: 'ok' });
});

test.each(releasesOf('gateway'))('%s opens whole', async release => {
  const { env, tables } = await unpack(release, 'gateway.db');
  const state = openState(env.DATA_DIR);
  for (const [table, rows] of tables)
    expect(state.prepare(`select * from ${table}`).all()).toEqual(holding(rows));
  expect(tables.flatMap(([, rows]) => rows).length).toBeGreaterThan(5);
  state.close();
});
