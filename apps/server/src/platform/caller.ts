import { problems } from '@smart-community/core/api/problem';
import type { Access } from '@smart-community/core/api/route';
import type { MembershipStatus, Role } from '@smart-community/core/people/memberships';
import { hasAccess, standingOf, type Title } from '@smart-community/core/people/permissions';

/** An active membership of a unit. */
export interface Home {
  membershipId: string;
  unitId: string;
  /** Rows that are a household's own carry this, so that the next household never sees them. */
  occupancyId: string;
  building: string;
  entrance: string;
  role: Role;
  isHead: boolean;
  livesHere: boolean;
}

export interface HeldMembership {
  id: string;
  communityId: string;
  status: MembershipStatus;
  title: Title | null;
  home: Home | null;
}

/** Whoever a valid token stands for, with their memberships as of this request. */
export interface Person {
  userId: string;
  sessionId: string;
  /** Set when a community's staff, not a sent code, vouched for this sign-in. It sees no other community. */
  vouchedBy: string | null;
  memberships: HeldMembership[];
  /** From `X-Community-Id`, and not yet checked. */
  askedCommunityId: string | null;
}

/** Someone who takes part in a community as a person, whichever home or post they hold there. */
export interface Participant {
  userId: string;
  communityId: string;
}

/** A person acting within one community. */
export interface Caller extends Person {
  communityId: string;
  title: Title | null;
  homes: Home[];
  isActive: boolean;
}

export function callerIn(
  { userId, sessionId, vouchedBy, memberships, askedCommunityId }: Person,
  communityId: string,
): Caller {
  const here = memberships.filter(membership => membership.communityId === communityId);
  const { status, title } = standingOf(here);
  const homes = here.map(({ home }) => home).filter(home => home !== null);
  // Named one by one, since a spread is measurably slow on a path that every request takes.
  return {
    userId,
    sessionId,
    vouchedBy,
    memberships,
    askedCommunityId,
    communityId,
    title,
    homes,
    isActive: status === 'active',
  };
}

function onlyCommunityOf({ memberships }: Person): string {
  const active = memberships.filter(({ status }) => status === 'active');
  const candidates = active.length > 0 ? active : memberships.filter(({ status }) => status === 'pending');
  const [first] = candidates;
  if (!first) throw problems.notMember();
  if (candidates.some(({ communityId }) => communityId !== first.communityId))
    throw problems.whichCommunity();
  return first.communityId;
}

/** The one guard in front of every route that belongs to a community. */
export function admit(person: Person, access: Access): Caller {
  const communityId = person.askedCommunityId ?? onlyCommunityOf(person);
  const standing = standingOf(
    person.memberships.filter(membership => membership.communityId === communityId),
  );
  if (hasAccess(standing, access)) return callerIn(person, communityId);
  if (standing.status === 'none') throw problems.notMember();
  if (standing.status === 'pending') throw problems.awaitingApproval();
  throw access === 'resident' ? problems.notResident() : problems.notAllowed();
}

/** The caller's home with this unit id, or the first that they live in when none is named. */
export function homeOf({ homes }: Caller, unitId?: string | null): Home {
  const home = unitId
    ? homes.find(candidate => candidate.unitId === unitId)
    : (homes.find(({ livesHere }) => livesHere) ?? homes[0]);
  if (!home) throw problems.notResident();
  return home;
}
