import { problems } from '@smart-community/core/api/problem';
import type { Home, Participant } from '../platform/caller';
import { flag, takeTurn, type Row, type Tx } from '../platform/database/store';

// Call one of these first in a write that adds something for a member. A move-out then either comes
// first and refuses the write, or waits and finds what it made. One member's own writes take turns
// too, which settles counts and retries.

async function holdIfActive(tx: Tx, membership: Partial<Row<'memberships'>>): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('memberships')
    .set({ status: 'active' })
    .where(where => where.and({ ...membership, status: 'active' }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** For what ends with one membership. */
export async function holdMembership(tx: Tx, id: string): Promise<void> {
  if (!(await holdIfActive(tx, { id }))) throw problems.notMember();
}

/** For what lasts as long as the person has any home or post in the community. */
export async function holdParticipant(tx: Tx, { userId, communityId }: Participant): Promise<void> {
  const held = await tx
    .selectFrom('memberships')
    .select(['id', 'communityId', 'status'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  for (const { id } of held.filter(row => row.communityId === communityId && row.status === 'active'))
    if (await holdIfActive(tx, { id })) return;
  throw problems.notMember();
}

/** For what also ends when the home is let, or its household changes. */
export async function holdHome(
  tx: Tx,
  { membershipId, unitId, occupancyId, livesHere }: Home,
): Promise<void> {
  await takeTurn(tx, 'units', unitId);
  if (!(await holdIfActive(tx, { id: membershipId, occupancyId, livesHere: flag(livesHere) })))
    throw problems.notResident();
}

/** The other side: call it before changing who belongs to a home or, with no unit, to the staff. */
export function holdPlace(tx: Tx, communityId: string, unitId: string | null): Promise<void> {
  return unitId ? takeTurn(tx, 'units', unitId) : takeTurn(tx, 'communities', communityId);
}
