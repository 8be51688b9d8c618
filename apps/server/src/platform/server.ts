import type { Phrase } from '@smart-community/core/phrase';
import type { Clock } from '@smart-community/core/time';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';
import type { Attempts } from '../doors/attempts';
import type { GatewayHub } from '../gateways/hub';
import type { Cluster } from './cluster';
import type { Courier } from './courier';
import type { Migration } from './database/migrations';
import type { Row, Store, Tables } from './database/store';
import type { Hooks } from './hooks';
import type { Router } from './http/router';
import type { Live } from './live';
import type { RateLimiter } from './rate-limits';
import type { Settings } from './settings';
import type { Sweeps } from './sweeps';

/** What an entry point may add to, or swap in, a server. */
export interface ServerOptions {
  settings: Settings;
  clock?: Clock;
  courier?: Courier;
  /** Where logs go, if not to standard output. */
  logTo?: { write(line: string): void };
  inMemory?: boolean;
  rateLimits?: boolean;
  /** The browser build to serve at `/`. */
  webRoot?: string;
  /** Fails a reply that strays from its schema, or a staff change that left no audit entry. */
  checkContracts?: boolean;
  /** Runs a gateway with simulated controllers in this process. */
  hostSimulator?(gateway: { id: string; key: string; serverUrl: string }): Promise<void>;
  /** Makes this the demo: codes are shown on screen, and these accounts sign in with one tap. */
  sampleAccounts?: { key: string; label: Phrase }[];
}

/** Everything that a feature may use. */
export interface Server {
  options: ServerOptions;
  clock: Clock;
  log: Logger;
  store: Store;
  router: Router;
  http: FastifyInstance;
  io: SocketServer;
  live: Live;
  cluster: Cluster;
  hooks: Hooks;
  sweeps: Sweeps;
  limiter: RateLimiter;
  courier: Courier;
  gateways: GatewayHub;
  attempts: Attempts;
  /** The address to put in links. Known once the server listens. */
  publicUrl(): string;
}

/** How one table's rows relate to a person, for exporting their data and deleting their account. */
export type PersonalData<Table extends keyof Tables> =
  | 'none'
  | {
      /** The column that holds the person's user id. */
      by: keyof Row<Table> & string;
      /** A second person whom a row is about, and whose export has it too. */
      alsoBy?: keyof Row<Table> & string;
      /** `keep` leaves rows that the estate needs, pointing at the anonymised user. */
      onDeletion: 'erase' | 'keep';
      /** Left out of the export. */
      secret?: (keyof Row<Table> & string)[];
    };

export interface Feature {
  /** Named `NNNN-subject`, run in that order across all features, and never edited once released. */
  migrations: Record<string, Migration>;
  /** Every table that the migrations create. */
  tables: { [Table in keyof Tables]?: PersonalData<Table> };
  /** Adds routes, sweeps and listeners. It starts nothing. */
  register(server: Server): void;
  /** Runs once the server listens. May return what stops it again. */
  start?(server: Server): Promise<(() => Promise<void> | void) | void>;
}
