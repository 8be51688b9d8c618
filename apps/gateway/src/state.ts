import Database from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

export type State = Database.Database;

/** Forward-only. The position in this list is the state file's format version. */
const migrations = [
  `create table identity (serverUrl text not null, key text not null);
   create table doors (id text primary key, door text not null);
   create table attempts (
     attemptId text primary key, doorId text not null, reason text not null,
     reported integer not null, at integer not null, entry text
   );
   create index attempts_at on attempts (at);
   create index attempts_unreported on attempts (at) where reported = 0;
   create table people (userId text primary key, person text not null, copyId text not null);
   create table keys (keyId text primary key, userId text not null);
   create index keys_userId on keys (userId);
   create table passes (
     id text primary key, codeHash text not null, pinHash text not null,
     validTo integer not null, pass text not null, copyId text not null
   );
   create index passes_codeHash on passes (codeHash);
   create index passes_pinHash on passes (pinHash);
   create index passes_validTo on passes (validTo);
   create table facts (name text primary key, value text not null);`,
  `create table sensors (id text primary key, sensor text not null);
   create table sensorReports (
     slot text primary key, id text not null unique, isRoutine integer not null,
     at integer not null, report text not null
   );
   create index sensorReports_order on sensorReports (isRoutine, at);`,
];

/** Opens all that a gateway remembers. With no folder it is kept in memory. */
export function openState(folder: string | null): State {
  if (folder) mkdirSync(folder, { recursive: true, mode: 0o700 });
  const state = new Database(folder ? join(folder, 'gateway.db') : ':memory:', { timeout: 500 });
  try {
    // Two gateways on one folder could each pulse for the same request.
    state.pragma('locking_mode = EXCLUSIVE');
    state.pragma('journal_mode = WAL');
  } catch (cause) {
    state.close();
    throw new Error(`The gateway’s state in ${folder} cannot be opened. Is another gateway using it?`, {
      cause,
    });
  }
  state.pragma('synchronous = FULL');
  const version = state.pragma('user_version', { simple: true }) as number;
  if (version > migrations.length) throw new Error(`${folder} was written by a newer release of the gateway`);
  state.transaction(() => {
    for (const migration of migrations.slice(version)) state.exec(migration);
    state.pragma(`user_version = ${migrations.length}`);
  })();
  return state;
}
