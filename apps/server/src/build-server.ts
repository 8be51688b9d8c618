import { systemClock } from '@smart-community/core/time';
import { mkdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { pino, type Logger } from 'pino';
import { Server as SocketServer } from 'socket.io';
import { authenticate } from './accounts/authenticate';
import { wasAudited } from './audit/record';
import { Attempts } from './doors/attempts';
import { features } from './features';
import { GatewayHub } from './gateways/hub';
import { Cluster } from './platform/cluster';
import { createCourier } from './platform/courier';
import { lockFolder } from './platform/database/folder-lock';
import { migrate } from './platform/database/migrations';
import type { PostgresStore } from './platform/database/postgres';
import { openSqlite } from './platform/database/sqlite';
import type { Store } from './platform/database/store';
import { Hooks } from './platform/hooks';
import { createHttp } from './platform/http/create-http';
import { Router } from './platform/http/router';
import { Live } from './platform/live';
import { RateLimiter } from './platform/rate-limits';
import type { Server, ServerOptions } from './platform/server';
import type { Settings } from './platform/settings';
import { Sweeps } from './platform/sweeps';

export interface BuiltServer extends Server {
  /** Resolves with the address on this machine. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

function createLog({ settings, logTo }: ServerOptions): Logger {
  // Database and mail errors carry the values that they choked on, so only these fields are kept.
  const err = ({ name, message, code, stack }: NodeJS.ErrnoException): object => ({
    name,
    message,
    code,
    stack,
  });
  return pino({ level: settings.LOG_LEVEL, base: null, serializers: { err } }, logTo);
}

/** Opens the database that the settings name, and brings its schema up to date. */
export async function openStore(
  options: ServerOptions,
  log = createLog(options),
): Promise<Store | PostgresStore> {
  const { settings, inMemory, clock = systemClock } = options;
  const host = {
    now: () => clock.now(),
    onError: (err: unknown) => log.error({ err }, 'A background task failed'),
  };
  const store = settings.DATABASE_URL
    ? (await import('./platform/database/postgres')).openPostgres(settings.DATABASE_URL, host)
    : openSqlite(inMemory ? ':memory:' : databaseFileOf(settings), host);
  await migrate(store, Object.assign({}, ...features.map(({ migrations }) => migrations)));
  return store;
}

export function databaseFileOf({ DATA_DIR }: Settings): string {
  return join(privateFolder(DATA_DIR), 'community.db');
}

function privateFolder(path: string): string {
  mkdirSync(path, { recursive: true, mode: 0o700 });
  return path;
}

/** Builds the whole server without listening, so that an entry point can add to it first. */
export async function buildServer(options: ServerOptions): Promise<BuiltServer> {
  const { settings, clock = systemClock } = options;
  const log = createLog(options);
  const unlock =
    settings.DATABASE_URL || options.inMemory ? null : lockFolder(privateFolder(settings.DATA_DIR));
  const store = await openStore(options, log);
  const http = await createHttp(options, clock, log);
  const io = new SocketServer(http.server, { transports: ['websocket'], serveClient: false });
  if ('socketAdapter' in store) io.adapter(store.socketAdapter());
  const limiter = new RateLimiter(clock, options.rateLimits ?? true);
  const cluster = new Cluster(io, store.engine === 'postgres', log);
  const gateways = new GatewayHub(cluster, log);
  const hooks = new Hooks();
  const stops: (() => Promise<void> | void)[] = [];

  let publicUrl = settings.PUBLIC_URL;
  const localUrl = (): string => {
    const { port } = http.server.address() as AddressInfo;
    const isEverywhere = ['0.0.0.0', '::'].includes(settings.HOST);
    const host = isEverywhere
      ? 'localhost'
      : settings.HOST.includes(':')
        ? `[${settings.HOST}]`
        : settings.HOST;
    return `${settings.TLS_CERT ? 'https' : 'http'}://${host}:${port}`;
  };

  const server: BuiltServer = {
    options,
    clock,
    log,
    store,
    http,
    io,
    limiter,
    cluster,
    live: new Live(io),
    hooks,
    sweeps: new Sweeps(clock, log),
    courier: options.courier ?? createCourier(settings),
    gateways,
    attempts: new Attempts({ gateways, cluster, store, clock, hooks }),
    router: new Router({
      http,
      limiter,
      wasAudited,
      authenticate: token => authenticate(store.read, token, clock.now()),
      checkContracts: options.checkContracts ?? false,
    }),
    publicUrl: () => (publicUrl ??= localUrl()),
    async listen() {
      await http.listen({ port: settings.PORT, host: settings.HOST, listenTextResolver: () => 'Listening' });
      for (const feature of features) stops.push((await feature.start?.(server)) ?? (() => {}));
      server.sweeps.start();
      return localUrl();
    },
    async close() {
      await server.sweeps.stop();
      // Requests in flight finish first, since an unlock among them still needs its gateway.
      await server.router.drained();
      for (const stop of stops.reverse()) await stop();
      io.engine.close();
      await server.gateways.settled();
      await http.close();
      await io.close();
      await store.close();
      unlock?.();
    },
  };
  for (const feature of features) feature.register(server);
  return server;
}
