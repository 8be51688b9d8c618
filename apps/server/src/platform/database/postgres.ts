import { createAdapter } from '@socket.io/postgres-adapter';
import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import { statementNames } from './prepared';
import { runEffects, type Store, type StoreHost, type Tables } from './store';

export type PostgresStore = Store & { socketAdapter(): ReturnType<typeof createAdapter> };

/** The adapter keeps one connection to listen on, and never gives a dead one back to the pool. */
function lendingTo(pool: pg.Pool, lent: Set<pg.PoolClient>): pg.Pool {
  async function connect(): Promise<pg.PoolClient> {
    const client = pool.ending ? null : await pool.connect();
    if (!client || pool.ending) {
      client?.release(true);
      // A rejection would have the adapter try again for ever.
      return new Promise(() => {});
    }
    lent.add(client);
    return client.once('end', () => client.release(true));
  }
  return { connect, query: pool.query.bind(pool) } as pg.Pool;
}

/** Planning costs more than running the queries that every request makes, so each connection plans those once. */
function keepingPlans(pool: pg.Pool): PostgresPool {
  async function connect(): Promise<object> {
    const client = await pool.connect();
    return {
      query: (text: string, values: unknown[]) =>
        client.query({ text, values, name: statementNames.get(text) }),
      release: () => client.release(),
    };
  }
  return { connect, end: () => pool.end() } as PostgresPool;
}

export function openPostgres(connectionString: string, host: StoreHost): PostgresStore {
  // Times, counts and sums fit a double, and SQLite returns them as numbers too.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, max: 20, connectionTimeoutMillis: 5000 });
  pool.on('error', host.onError);
  // A connection lost while checked out fails its query, and without a listener the process too.
  pool.on('connect', client => client.on('error', () => {}));
  const lent = new Set<pg.PoolClient>();
  pool.on('release', (_error, client) => lent.delete(client));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: keepingPlans(pool) }) });
  return {
    engine: 'postgres',
    socketAdapter: () => createAdapter(lendingTo(pool, lent), { errorHandler: host.onError }),
    read: db,
    schema: db,
    async write(work) {
      const effects: (() => void)[] = [];
      const afterCommit = (effect: () => void): void => void effects.push(effect);
      const result = await db
        .transaction()
        .execute(tx => work(Object.assign(tx, { now: host.now(), runsAlone: false, afterCommit })));
      runEffects(effects, host);
      return result;
    },
    writeOne: query => db.executeQuery(query),
    close() {
      // An adapter that was closed before it began to listen still holds its connection.
      for (const client of lent) client.removeAllListeners('end').release(true);
      return db.destroy();
    },
  };
}
