import type { Consent } from '@smart-community/core/care/guardians';
import { toIso } from '@smart-community/core/time';
import type { Caller } from '../platform/caller';
import type { Db, Row } from '../platform/database/store';
import { householdOf } from '../people/lifecycle';
import { selectMembers, signsIn, type MemberRow } from '../people/members';
import type { ConsentRow } from './tables';

export type Recipient = Pick<Row<'alertRecipients'>, 'userId' | 'via'>;

/** Someone's active memberships of a community. */
export function membershipsOf(db: Db, communityId: string, userId: string): Promise<MemberRow[]> {
  return selectMembers(db)
    .where('memberships.userId', '=', userId)
    .where('status', '=', 'active')
    .orderBy('memberships.id')
    .execute()
    .then(held => held.filter(membership => membership.communityId === communityId));
}

/** Who may agree to a person being watched over: they themselves, or with no account the head of their household. */
export async function consentersOf(db: Db, communityId: string, userId: string): Promise<string[]> {
  const homes = await membershipsOf(db, communityId, userId);
  if (homes.some(signsIn)) return [userId];
  const heads: string[] = [];
  for (const { occupancyId } of homes) {
    const household = occupancyId ? await householdOf(db, occupancyId) : [];
    heads.push(...household.filter(({ isHead }) => isHead).map(head => head.userId));
  }
  return heads;
}

/** The other side of `consentersOf`: everyone for whom the caller may agree. */
export async function spokenForBy(db: Db, { userId, homes }: Caller): Promise<string[]> {
  const headed = homes.filter(({ isHead }) => isHead).map(({ occupancyId }) => occupancyId);
  const household =
    headed.length > 0 ? await selectMembers(db).where('occupancyId', 'in', headed).execute() : [];
  const dependants = household.filter(member => member.status === 'active' && !signsIn(member));
  return [userId, ...dependants.map(dependant => dependant.userId)];
}

export function presentConsent(
  { consentBy, consentAt, consentByName }: ConsentRow & { consentByName: string | null },
  mayConsent: boolean,
): Consent {
  const status = consentAt === null ? 'pending' : 'active';
  return { status, consentBy, consentByName, consentAt: toIso(consentAt), mayConsent };
}

/** Who hears of what happens in a home: those of the household with an account, and the person's guardians. */
export async function carersOf(
  db: Db,
  {
    communityId,
    occupancyId,
    userId,
  }: { communityId: string; occupancyId: string | null; userId: string | null },
): Promise<Recipient[]> {
  const household = occupancyId
    ? await selectMembers(db).where('occupancyId', '=', occupancyId).execute()
    : [];
  const housemates = household
    .filter(
      member => member.status === 'active' && member.livesHere && signsIn(member) && member.userId !== userId,
    )
    .map((member): Recipient => ({ userId: member.userId, via: 'household' }));
  const links = userId
    ? await db
        .selectFrom('guardianLinks')
        .select('guardianId')
        .where(where => where.and({ wardId: userId, communityId }))
        .where('consentAt', 'is not', null)
        .execute()
    : [];
  const guardians = links
    .filter(({ guardianId }) => !housemates.some(housemate => housemate.userId === guardianId))
    .map(({ guardianId }): Recipient => ({ userId: guardianId, via: 'guardian' }));
  return [...housemates, ...guardians];
}

/** Whom the caller looks after, by membership: themselves, their housemates and their wards, where each lives. */
export async function relativesOf(db: Db, { userId, communityId, homes }: Caller): Promise<MemberRow[]> {
  const occupancyIds = homes.filter(({ livesHere }) => livesHere).map(({ occupancyId }) => occupancyId);
  const wards = db
    .selectFrom('guardianLinks')
    .select('wardId')
    .where(where => where.and({ guardianId: userId, communityId }))
    .where('consentAt', 'is not', null);
  const found = [
    ...(occupancyIds.length > 0
      ? await selectMembers(db).where('occupancyId', 'in', occupancyIds).execute()
      : []),
    ...(await selectMembers(db).where('memberships.userId', 'in', wards).execute()),
  ].filter(
    member =>
      member.communityId === communityId && member.status === 'active' && member.unitId && member.livesHere,
  );
  return [...new Map(found.map(member => [member.id, member])).values()].sort((one, other) =>
    one.id < other.id ? -1 : 1,
  );
}
