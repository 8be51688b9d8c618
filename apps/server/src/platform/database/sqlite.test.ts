import { sql } from 'kysely';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openSqlite } from './sqlite';

async function openNotes() {
  const folder = mkdtempSync(join(tmpdir(), 'sqlite-'));
  const file = join(folder, 'notes.db');
  const errors = [];
  const store = openSqlite(file, { now: Date.now, onError: error => errors.push(error) });
  onTestFinished(async () => {
    await store.close();
    rmSync(folder, { recursive: true });
    expect(errors).toEqual([]);
  });
  await sql`create table notes (text text primary key)`.execute(store.schema);
  const add = text => store.writeOne(sql`insert into notes values (${text})`.compile(store.read));
  return { store, file, add };
}

test('each commit reaches the main file while the server runs', async () => {
  const { file, add } = await openNotes();
  for (const text of ['the first note', 'the second note']) {
    await add(text);
    await expect.poll(() => readFileSync(file).includes(text), { timeout: 10_000 }).toBe(true);
  }
});

test('a write that fails spoils none that shared its commit', async () => {
  const { store, add } = await openNotes();
  const outcomes = await Promise.allSettled(['a', 'a', 'b'].map(add));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect((await sql`select text from notes`.execute(store.read)).rows).toEqual([
    { text: 'a' },
    { text: 'b' },
  ]);
});
