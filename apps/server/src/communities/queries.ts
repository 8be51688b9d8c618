import type { Community } from '@smart-community/core/communities/api';
import { v7 as newId } from 'uuid';
import type { Db, Store, Tx } from '../platform/database/store';
import { newSecret } from '../platform/secrets';

export const communityColumns = ['id', 'name', 'city', 'lat', 'lng', 'timezone'] as const;

export function getCommunity(db: Db, id: string): Promise<Community> {
  return db.selectFrom('communities').select(communityColumns).where('id', '=', id).executeTakeFirstOrThrow();
}

export async function timeZoneOf(db: Db, communityId: string): Promise<string> {
  return (await getCommunity(db, communityId)).timezone;
}

export async function createCommunity(tx: Tx, details: Omit<Community, 'id'>): Promise<string> {
  const id = newId();
  await tx
    .insertInto('communities')
    .values({ ...details, id, createdAt: tx.now })
    .execute();
  return id;
}

/** The installation's secret of this name, made on first use. */
export function serverSecret(store: Store, name: string): Promise<string> {
  return store.write(async tx => {
    const { value } = await tx
      .insertInto('serverSecrets')
      .values({ name, value: newSecret() })
      .onConflict(conflict => conflict.column('name').doUpdateSet({ name }))
      .returning('value')
      .executeTakeFirstOrThrow();
    return value;
  });
}
