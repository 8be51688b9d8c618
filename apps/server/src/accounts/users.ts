import { isEmail } from '@smart-community/core/accounts/address';
import type { User } from '@smart-community/core/accounts/api';
import { toIso } from '@smart-community/core/time';
import { v7 as newId } from 'uuid';
import type { Db, Row, Tx } from '../platform/database/store';

export const addressColumn = (address: string): 'email' | 'phone' => (isEmail(address) ? 'email' : 'phone');

export function presentUser({ id, name, phone, email, createdAt }: Row<'users'>): User {
  return { id, name, phone, email, avatarUrl: null, createdAt: toIso(createdAt) };
}

export function getUser(db: Db, id: string): Promise<Row<'users'>> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function findUser(db: Db, address: string): Promise<Row<'users'> | undefined> {
  return db.selectFrom('users').selectAll().where(addressColumn(address), '=', address).executeTakeFirst();
}

/** The account with this normalised address, made if there is none. A name already given is kept. */
export async function ensureUser(tx: Tx, address: string, name = ''): Promise<string> {
  const column = addressColumn(address);
  const user = await tx
    .insertInto('users')
    .values({ id: newId(), name, [column]: address, createdAt: tx.now })
    .onConflict(conflict =>
      conflict.column(column).doUpdateSet(({ fn, ref, val }) => ({
        name: fn.coalesce(fn<string>('nullif', [ref('users.name'), val('')]), ref('excluded.name')),
      })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}
