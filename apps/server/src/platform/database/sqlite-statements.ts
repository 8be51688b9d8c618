import type Database from 'better-sqlite3';
import {
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  type CompiledQuery,
  type QueryResult,
  type SqliteStatement,
} from 'kysely';
import type { Db, Tables } from './store';

const MAX_CACHED_STATEMENTS = 2000;

type Statement = SqliteStatement & { readonly: boolean };
export type Prepare = (sql: string) => Statement;

function statementOf(connection: Database.Database, sql: string): Statement {
  // SQLite plans a statement again at every run if its limit is a bare parameter.
  const statement = connection.prepare<unknown[], unknown[]>(
    sql.replaceAll(' limit ?', ' limit cast(? as integer)'),
  );
  // Rows come as arrays and are given their names here, which is faster than in the native module.
  const names = statement.reader
    ? statement
        .raw()
        .columns()
        .map(({ name }) => name)
    : [];
  function named(values: unknown[]): object {
    const row: Record<string, unknown> = {};
    for (let column = 0; column < names.length; column += 1) row[names[column]!] = values[column];
    return row;
  }
  return {
    reader: statement.reader,
    readonly: statement.readonly,
    run: parameters => statement.run(parameters),
    all: parameters => statement.all(parameters).map(named),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield named(values);
    },
  };
}

function cached(prepare: Prepare): Prepare {
  const statements = new Map<string, Statement>();
  return sql => {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      statements.set(sql, (statement = prepare(sql)));
    }
    return statement;
  };
}

export function statementsOf(connection: Database.Database): Prepare {
  return cached(sql => statementOf(connection, sql));
}

/** Between commits, reads use the writer's connection, since every commit empties the other's page cache. */
export function readingFromEither(writer: Database.Database, reader: Database.Database): Prepare {
  return cached(sql => {
    const onReader = statementOf(reader, sql);
    const onWriter = onReader.reader && onReader.readonly ? statementOf(writer, sql) : onReader;
    return {
      ...onReader,
      all: parameters => (writer.inTransaction || reader.inTransaction ? onReader : onWriter).all(parameters),
    };
  });
}

class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

const statementsBehind = new WeakMap<object, Prepare>();

/** Runs a query that is already built. On SQLite it skips Kysely's layers. */
export async function runCompiled<Selected>(
  db: Db,
  query: CompiledQuery<Selected>,
): Promise<QueryResult<Selected>> {
  const statement = statementsBehind.get(db)?.(query.sql);
  if (!statement) return db.executeQuery(query);
  return statement.reader
    ? { rows: statement.all(query.parameters) as Selected[] }
    : { rows: [], numAffectedRows: BigInt(statement.run(query.parameters).changes) };
}

/** A Kysely handle whose migrations are all or nothing. */
export function kyselyOver(prepare: Prepare): Db {
  const dialect = new SqliteDialect({ database: { prepare, close: () => {} } });
  dialect.createAdapter = () => new TransactionalDdlAdapter();
  const db = new Kysely<Tables>({ dialect });
  statementsBehind.set(db, prepare);
  return db;
}
