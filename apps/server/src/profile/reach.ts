import { signInProblems } from '@smart-community/core/accounts/sign-in';
import { problems } from '@smart-community/core/api/problem';
import { vouchCovers } from '../accounts/authenticate';
import type { Person } from '../platform/caller';
import type { Db } from '../platform/database/store';

/** False for a vouched sign-in whose account has, or once had, a membership that the vouch does not cover. */
export async function reachesWholeAccount(
  db: Db,
  { userId, sessionId, vouchedBy }: Person,
): Promise<boolean> {
  if (vouchedBy === null) return true;
  const vouch = await db
    .selectFrom('sessions')
    .select(['vouchedBy', 'voucherRank'])
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(problems.signedOut);
  const memberships = await db
    .selectFrom('memberships')
    .select(['communityId', 'title'])
    .where('userId', '=', userId)
    .execute();
  return memberships.every(membership => vouchCovers(vouch, membership));
}

export async function requireWholeAccount(db: Db, person: Person): Promise<void> {
  if (!(await reachesWholeAccount(db, person))) throw signInProblems.vouchedOnly();
}
