import type { CompiledQuery, Kysely, QueryResult, Selectable } from 'kysely';

/** Each feature adds its own tables to this interface, beside its migration. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** Booleans are stored as integers, the one form that both engines bind. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export type Db = Kysely<Tables>;

export type Tx = Db & {
  /** The clock's time when this write began. */
  now: number;
  /** True where no other write can run until this one ends, so that no row needs locking. */
  runsAlone: boolean;
  /** Runs once the write is on disk, and not at all if it fails. Sockets and mail go here. */
  afterCommit(effect: () => void): void;
};

export interface Store {
  engine: 'sqlite' | 'postgres';
  /** Sees committed rows only. */
  read: Db;
  /**
   * Runs `work` atomically and resolves once it is on disk. On SQLite every other write waits
   * for it, so `work` only queries `tx`: no network, no long computation, no nested write.
   */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** `write` for a single statement, which needs no transaction around it. */
  writeOne<Returned>(query: CompiledQuery<Returned>): Promise<QueryResult<Returned>>;
  /** The handle that migrations use, before anything else runs. */
  schema: Db;
  close(): Promise<void>;
}

export interface StoreHost {
  now(): number;
  /** An `afterCommit` effect or an idle connection failed. */
  onError(error: unknown): void;
}

export function runEffects(effects: (() => void)[], host: StoreHost): void {
  for (const effect of effects) {
    try {
      effect();
    } catch (error) {
      host.onError(error);
    }
  }
}

/**
 * Makes concurrent writes that touch this row wait for `tx`, on every server. Call it before
 * a check that no unique index can settle, such as a count or an overlap.
 */
export async function takeTurn(tx: Tx, table: keyof Tables, id: string): Promise<void> {
  if (tx.runsAlone) return;
  const anyTable = tx as unknown as Kysely<Record<string, { id: string; createdAt: number }>>;
  await anyTable
    .updateTable(table as string)
    .set(({ ref }) => ({ id: ref('id') }))
    .where('id', '=', id)
    .execute();
}

function errorCode(error: unknown): unknown {
  return (error as { code?: unknown } | null)?.code;
}

export function isUniqueViolation(error: unknown): boolean {
  return ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(
    String(errorCode(error)),
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  return ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'].includes(String(errorCode(error)));
}

/** PostgreSQL refuses a value that does not fit its column's type, where SQLite just compares it. */
export function isWrongType(error: unknown): boolean {
  return ['22P02', '22003'].includes(String(errorCode(error)));
}

/** For `.catch()`: turns one kind of database error into a refusal that names its cause. */
export function refuseOn(
  isKind: (error: unknown) => boolean,
  refusal: () => Error,
): (error: unknown) => never {
  return error => {
    throw isKind(error) ? refusal() : error;
  };
}
