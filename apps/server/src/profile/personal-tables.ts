import type { Kysely } from 'kysely';
import type { Db } from '../platform/database/store';

export interface PersonalTable {
  name: string;
  by: string;
  alsoBy?: string;
  onDeletion: 'erase' | 'keep';
  secret?: string[];
}

/** Every table that a feature declares as holding a person's rows. Each comes after those it refers to. */
export async function personalTables(): Promise<PersonalTable[]> {
  // Loaded late, since the list includes this feature.
  const { features } = await import('../features');
  return features
    .flatMap(({ tables }) => Object.entries(tables))
    .flatMap(([name, relation]) => (relation === 'none' ? [] : [{ name, ...relation }]));
}

/** For queries whose table is known only at run time. */
export function untyped(db: Db): Kysely<Record<string, Record<string, unknown>>> {
  return db as never;
}
