import { Migrator, type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely } from 'kysely';
import type { Store } from './store';

/** Migrations see the schema of their own day, so they are not typed against today's tables. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type AnyDb = Kysely<any>;
export type Migration = (db: AnyDb) => Promise<void>;

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Column = column => column.notNull();
export const refersTo =
  (table: string): Column =>
  column =>
    column.notNull().references(`${table}.id`);
export const mayReferTo =
  (table: string): Column =>
  column =>
    column.references(`${table}.id`);

/** The columns that every row of a community has. Times are `bigint` epoch milliseconds. */
export function communityTable(db: AnyDb, name: string): CreateTableBuilder<string, string> {
  return db.schema
    .createTable(name)
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('communityId', 'text', refersTo('communities'))
    .addColumn('createdAt', 'bigint', required);
}

export interface CommunityRow {
  id: string;
  communityId: string;
  createdAt: number;
}

export async function addIndex(
  db: AnyDb,
  table: string,
  columns: string[],
  unique?: 'unique',
): Promise<void> {
  const index = db.schema
    .createIndex(`${table}_${columns.join('_')}`)
    .on(table)
    .columns(columns);
  await (unique ? index.unique() : index).execute();
}

/** Applies what is missing, in order of name. Refuses a database written by a newer release. */
export async function migrate(store: Store, migrations: Record<string, Migration>): Promise<void> {
  const named = Object.fromEntries(Object.entries(migrations).map(([name, up]) => [name, { up }]));
  const migrator = new Migrator({ db: store.schema, provider: { getMigrations: async () => named } });
  const { error } = await migrator.migrateToLatest();
  if (error)
    throw new Error(`The database could not be brought up to date: ${String(error)}`, { cause: error });
}
