import { idOfRequest } from '@smart-community/core/ids';
import type { Insertable } from 'kysely';
import { v7 as newId } from 'uuid';
import { skipAudit } from './audit/record';
import type { Participant } from './platform/caller';
import type { AnyDb } from './platform/database/migrations';
import type { Tables, Tx } from './platform/database/store';

/** The id of a new row, which every retry of one request shares, and nothing of another kind or community. */
export function idOfNew(kind: string, { userId, communityId }: Participant, requestId?: string): string {
  return requestId ? idOfRequest(userId, `${kind} ${communityId} ${requestId}`) : newId();
}

/** Adds a row to the caller's community. False for a retry, which changes nothing and so needs no audit entry. */
export async function insertOnce<Table extends keyof Tables>(
  tx: Tx,
  caller: Participant,
  table: Table,
  row: Omit<Insertable<Tables[Table]>, 'communityId' | 'createdAt'>,
): Promise<boolean> {
  const added = await (tx as unknown as AnyDb)
    .insertInto(table as string)
    .values({ ...row, communityId: caller.communityId, createdAt: tx.now })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) skipAudit(caller);
  return added !== undefined;
}
