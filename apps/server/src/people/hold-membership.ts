import { problems } from '@smart-community/core/api/problem';
import type { Tx } from '../platform/database/store';

/**
 * Makes this write and a move-out take turns, so that nothing is added for someone who has just left.
 * One member's own writes take turns too, which settles counts and retries.
 */
export async function holdMembership(tx: Tx, membershipId: string): Promise<void> {
  await tx
    .updateTable('memberships')
    .set({ status: 'active' })
    .where('id', '=', membershipId)
    .where('status', '=', 'active')
    .returning('id')
    .executeTakeFirstOrThrow(problems.notMember);
}
