import type { Phrase } from '@smart-community/core/phrase';
import { v7 as newId } from 'uuid';
import type { Tx } from '../platform/database/store';

const audited = new WeakSet<object>();

/** Notes a staff change in the same write as the change. Say what was done and to what, by name. */
export async function audit(
  tx: Tx,
  actor: { communityId: string; userId: string },
  what: Phrase,
): Promise<void> {
  audited.add(actor);
  const { communityId, userId } = actor;
  await tx
    .insertInto('auditEntries')
    .values({ id: newId(), communityId, userId, ...what, createdAt: tx.now })
    .execute();
}

/** Says that this request changed nothing, such as a retry, so that the tests ask for no entry. */
export function skipAudit(actor: object): void {
  audited.add(actor);
}

/** Lets the tests prove that no staff route forgets to call `audit`. */
export function wasAudited(actor: object): boolean {
  return audited.has(actor);
}
