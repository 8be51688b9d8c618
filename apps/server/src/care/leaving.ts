import type { Row, Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { membershipsOf } from './circle';
import { endLink } from './links';
import { endSubject } from './subjects';

type MembershipRow = Row<'memberships'>;

/** Consent was given for one household. Leaving it, or the home being let, ends the enrolment. */
async function endEnrolment(
  server: Server,
  tx: Tx,
  { id, status, livesHere, occupancyId }: MembershipRow,
): Promise<void> {
  const subject = await tx
    .selectFrom('careSubjects')
    .selectAll()
    .where('membershipId', '=', id)
    .executeTakeFirst();
  if (subject && (status !== 'active' || !livesHere || occupancyId !== subject.occupancyId))
    await endSubject(server, tx, subject, null);
}

async function forgetLeaver(
  server: Server,
  tx: Tx,
  { communityId, userId, occupancyId }: MembershipRow,
): Promise<void> {
  const theirs = tx.deleteFrom('alertRecipients').where(where => where.and({ userId, communityId }));
  const inHome = tx.selectFrom('careAlerts').select('id').where('occupancyId', '=', occupancyId);
  if (occupancyId) await theirs.where('via', '=', 'household').where('alertId', 'in', inHome).execute();
  if ((await membershipsOf(tx, communityId, userId)).length > 0) return;
  const links = await tx
    .selectFrom('guardianLinks')
    .selectAll()
    .where('communityId', '=', communityId)
    .where(where => where('guardianId', '=', userId).or('wardId', '=', userId))
    .execute();
  for (const link of links) await endLink(server, tx, link, userId);
  await theirs.execute();
}

export function followMoveOuts(server: Server): void {
  const { hooks } = server;
  hooks.on('membershipChanged', (tx, membership) => endEnrolment(server, tx, membership));
  hooks.on('membershipEnded', (tx, membership) => forgetLeaver(server, tx, membership));
  hooks.on('occupancyEnded', (tx, { id }) =>
    tx.deleteFrom('careAlerts').where('occupancyId', '=', id).execute(),
  );
}
