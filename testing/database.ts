import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export async function administer(statement: string, url = process.env.TEST_DATABASE_URL) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, when `TEST_DATABASE_URL` names a PostgreSQL server, an empty database on it. */
export async function scratchDatabase() {
  const env: Record<string, string> = { DATA_DIR: mkdtempSync(join(tmpdir(), 'smart-community-')) };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (process.env.TEST_DATABASE_URL) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  }
  return {
    env,
    async remove() {
      rmSync(env.DATA_DIR, { recursive: true, force: true });
      if (env.DATABASE_URL) await administer(`drop database ${name} with (force)`);
    },
  };
}
