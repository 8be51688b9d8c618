import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { chmodSync, copyFileSync, existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { databaseFileOf, openStore } from './build-server';
import { lockFolder } from './platform/database/folder-lock';
import type { AnyDb } from './platform/database/migrations';
import type { Store } from './platform/database/store';
import type { Settings } from './platform/settings';

/** Small, since a row can hold a photo. */
const ROWS_AT_ONCE = 200;

/** A SQLite store's tables, each after those that it refers to. */
async function tablesInOrder({ read }: Store): Promise<string[]> {
  const { rows } = await sql<{ name: string; parent: string | null }>`
    select tables.name, keys."table" as parent from sqlite_schema as tables
    left join pragma_foreign_key_list(tables.name) as keys
    where tables.type = 'table' and tables.name not like 'kysely%' and tables.name not like 'sqlite%'`.execute(
    read,
  );
  const [seen, ordered] = [new Set<string>(), [] as string[]];
  function visit(table: string): void {
    if (seen.has(table)) return;
    seen.add(table);
    for (const { name, parent } of rows) if (name === table && parent) visit(parent);
    ordered.push(table);
  }
  for (const { name } of rows) visit(name);
  return ordered;
}

type Rows = Record<string, unknown>[];

async function* batchesFromPostgres(snapshot: AnyDb, table: string): AsyncIterable<Rows> {
  await sql`declare copying cursor for select * from ${sql.id(table)}`.execute(snapshot);
  for (;;) {
    const { rows } = await sql<Rows[number]>`fetch ${sql.lit(ROWS_AT_ONCE)} from copying`.execute(snapshot);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(snapshot);
}

async function* batchesFromSqlite(db: AnyDb, table: string): AsyncIterable<Rows> {
  const rows: Rows = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) === ROWS_AT_ONCE) yield rows.splice(0);
  }
  if (rows.length > 0) yield rows;
}

function fill(
  target: Store,
  tables: string[],
  batchesOf: (table: string) => AsyncIterable<Rows>,
): Promise<void> {
  return target.write(async tx => {
    const db = tx as AnyDb;
    // A first start leaves rows of its own, such as a set-up link.
    for (const table of [...tables].reverse()) await db.deleteFrom(table).execute();
    for (const table of tables) {
      for await (const rows of batchesOf(table)) await db.insertInto(table).values(rows).execute();
    }
  });
}

async function withStore<Result>(
  settings: Settings,
  work: (store: Store) => Promise<Result>,
): Promise<Result> {
  const store = await openStore({ settings });
  return work(store).finally(() => store.close());
}

/** Gives `work` the settings of a SQLite database in a private folder that is removed afterwards. */
async function inScratch(
  parent: string,
  settings: Settings,
  work: (scratch: Settings) => Promise<void>,
): Promise<void> {
  const DATA_DIR = mkdtempSync(join(parent, '.smart-community-'));
  await work({ ...settings, DATA_DIR, DATABASE_URL: undefined }).finally(() =>
    rmSync(DATA_DIR, { recursive: true }),
  );
}

/** Writes one moment's copy of everything, photos and keys included, as a SQLite file. */
export async function backUp(settings: Settings, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name`);
  if (!settings.DATABASE_URL && !existsSync(databaseFileOf(settings))) {
    throw new Error(
      `There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server`,
    );
  }
  await inScratch(dirname(file), settings, async scratch => {
    if (settings.DATABASE_URL) {
      await withStore(settings, ({ read }) =>
        read
          .transaction()
          .setIsolationLevel('repeatable read')
          .execute(snapshot =>
            withStore(scratch, async copy =>
              fill(copy, await tablesInOrder(copy), table => batchesFromPostgres(snapshot, table)),
            ),
          ),
      );
    } else {
      const source = new Database(databaseFileOf(settings), { readonly: true });
      source.prepare('vacuum into ?').run(databaseFileOf(scratch));
      source.close();
    }
    chmodSync(databaseFileOf(scratch), 0o600);
    renameSync(databaseFileOf(scratch), file);
  });
}

function checkBackup(copy: string, name: string): void {
  const db = new Database(copy);
  try {
    db.prepare('select name from kysely_migration').all();
    if (db.pragma('integrity_check', { simple: true }) !== 'ok')
      throw new Error('The integrity check failed');
  } catch (cause) {
    throw new Error(`${name} is damaged, or is not a Smart Community backup`, { cause });
  } finally {
    db.close();
  }
}

/** Fills a database that has no community yet, on either engine, all or nothing. The file is left as it is. */
export async function restore(settings: Settings, file: string): Promise<void> {
  await inScratch(tmpdir(), settings, async scratch => {
    copyFileSync(file, databaseFileOf(scratch));
    checkBackup(databaseFileOf(scratch), file);
    await withStore(settings, async target => {
      const unlock = settings.DATABASE_URL ? undefined : lockFolder(settings.DATA_DIR);
      if (await target.read.selectFrom('communities').select('id').limit(1).executeTakeFirst()) {
        throw new Error(
          'This database already holds a community. Restore into an empty DATA_DIR or database',
        );
      }
      await withStore(scratch, async copy =>
        fill(target, await tablesInOrder(copy), table => batchesFromSqlite(copy.read, table)),
      );
      unlock?.();
    });
  });
}
