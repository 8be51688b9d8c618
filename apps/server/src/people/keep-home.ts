import { problems } from '@smart-community/core/api/problem';
import type { Home } from '../platform/caller';
import { takeTurn, type Tx } from '../platform/database/store';

/** Waits for a move-out or letting under way, and makes one that starts now wait and then find this write. */
export async function keepHome(
  tx: Tx,
  { membershipId, unitId, occupancyId, livesHere }: Home,
): Promise<void> {
  await takeTurn(tx, 'units', unitId);
  await tx
    .selectFrom('memberships')
    .select('id')
    .where(where => where.and({ id: membershipId, occupancyId, status: 'active' }))
    .where('livesHere', '=', livesHere ? 1 : 0)
    .executeTakeFirstOrThrow(problems.notResident);
}
