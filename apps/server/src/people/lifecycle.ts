import { communityApi } from '@smart-community/core/communities/api';
import { approvalApi } from '@smart-community/core/people/approvals';
import { householdApi } from '@smart-community/core/people/households';
import { membershipApi, membershipProblems } from '@smart-community/core/people/memberships';
import { staffApi } from '@smart-community/core/people/staff';
import { unitApi } from '@smart-community/core/people/units';
import type { Insertable } from 'kysely';
import { v7 as newId } from 'uuid';
import {
  flag,
  isUniqueViolation,
  refuseOn,
  takeTurn,
  type Db,
  type Row,
  type Tables,
  type Tx,
} from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { selectMembers, signsIn } from './members';

type MembershipRow = Row<'memberships'>;

declare module '../platform/hooks' {
  interface HookPayloads {
    /** Any change to a membership, including the two below. */
    membershipChanged: MembershipRow;
    membershipActivated: MembershipRow;
    /** An active membership ended. */
    membershipEnded: MembershipRow;
    /** The last of a household left, or the home was let. None of its members lives there any more. */
    occupancyEnded: Row<'occupancies'>;
  }
}

/** Call after every change to a membership row, so that sockets, gateways and screens follow it. */
export async function announceMembership(server: Server, tx: Tx, membership: MembershipRow): Promise<void> {
  await server.hooks.run('membershipChanged', tx, membership);
  tx.afterCommit(() => server.cluster.publish('rightsChanged', { userId: membership.userId }));
  const staffViews = [
    approvalApi.queue,
    membershipApi.list,
    membershipApi.get,
    communityApi.overview,
    unitApi.list,
  ];
  const ownView = membership.title ? staffApi.list : householdApi.get;
  server.live.stale(tx, rooms.staff(membership.communityId, 'people.manage'), ...staffViews, ownView);
  if (membership.occupancyId) server.live.stale(tx, rooms.household(membership.occupancyId), ownView);
}

/** Changes an active membership and announces it. */
export async function changeMembership(
  server: Server,
  tx: Tx,
  id: string,
  change: Partial<MembershipRow>,
): Promise<MembershipRow> {
  const changed = await tx
    .updateTable('memberships')
    .set(change)
    .where('id', '=', id)
    .where('status', '=', 'active')
    .returningAll()
    .executeTakeFirstOrThrow(membershipProblems.alreadyDecided);
  await announceMembership(server, tx, changed);
  return changed;
}

export type NewMembership = Omit<Insertable<Tables['memberships']>, 'id' | 'status' | 'createdAt'>;

export function insertApplication(tx: Tx, membership: NewMembership): Promise<MembershipRow> {
  return tx
    .insertInto('memberships')
    .values({ ...membership, id: newId(), status: 'pending', createdAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseOn(isUniqueViolation, membershipProblems.alreadyMember));
}

/** Those who live in the home, longest-standing first. */
export function householdOf(db: Db, occupancyId: string): Promise<MembershipRow[]> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where(where => where.and({ occupancyId, status: 'active', livesHere: 1 }))
    .orderBy('id')
    .execute();
}

/** Closes a person's applications to a home that they are about to enter some other way. */
export async function settleApplications(
  tx: Tx,
  place: Pick<MembershipRow, 'communityId' | 'userId' | 'unitId'>,
): Promise<void> {
  await tx
    .updateTable('memberships')
    .set({ status: 'removed', decidedAt: tx.now, endsAt: tx.now })
    .where(where => where.and(place))
    .where('status', 'in', ['pending', 'rejected'])
    .execute();
}

export async function currentOccupancy(db: Db, unitId: string): Promise<string | null> {
  const current = await db
    .selectFrom('occupancies')
    .select('id')
    .where('unitId', '=', unitId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  return current?.id ?? null;
}

export async function startOccupancy(
  tx: Tx,
  occupancy: { communityId: string; unitId: string; endedAt?: number },
): Promise<string> {
  const id = newId();
  await tx
    .insertInto('occupancies')
    .values({ ...occupancy, id, createdAt: tx.now })
    .execute();
  return id;
}

export async function endOccupancy(server: Server, tx: Tx, id: string): Promise<void> {
  const occupancy = await tx
    .updateTable('occupancies')
    .set({ endedAt: tx.now })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await server.hooks.run('occupancyEnded', tx, occupancy);
}

/** When the last owner or tenant leaves, if all of them have an end. */
function endOf(household: MembershipRow[]): number | null {
  const ends = household.filter(({ role }) => role === 'resident').map(({ endsAt }) => endsAt ?? Infinity);
  const last = Math.max(...ends);
  return Number.isFinite(last) ? last : null;
}

/**
 * Gives family their household's end, so that their rights stop with the tenancy's whether or not
 * a sweep has run. `before` is the household before the change. An earlier end of their own stands.
 */
export async function alignFamily(
  server: Server,
  tx: Tx,
  occupancyId: string,
  before: MembershipRow[],
): Promise<void> {
  const household = await householdOf(tx, occupancyId);
  const [was, now] = [endOf(before), endOf(household)];
  for (const { id, role, endsAt } of household) {
    const follows = endsAt === null || endsAt === was || endsAt > (now ?? Infinity);
    if (role === 'family' && follows && endsAt !== now)
      await changeMembership(server, tx, id, { endsAt: now });
  }
}

/** A further owner of a home that is let joins its owners, and not the tenants' household. */
async function joinHousehold(
  tx: Tx,
  { communityId, livesHere, tenure }: MembershipRow,
  unitId: string,
): Promise<Pick<MembershipRow, 'occupancyId' | 'livesHere'>> {
  await takeTurn(tx, 'units', unitId);
  const landlord = tx
    .selectFrom('memberships')
    .select(['occupancyId', 'livesHere'])
    .where(where => where.and({ unitId, status: 'active', livesHere: 0 }));
  const withLandlord = tenure === 'owner' && (await landlord.executeTakeFirst());
  if (withLandlord) return withLandlord;
  const occupancyId = livesHere
    ? ((await currentOccupancy(tx, unitId)) ?? (await startOccupancy(tx, { communityId, unitId })))
    : await startOccupancy(tx, { communityId, unitId, endedAt: tx.now });
  return { occupancyId, livesHere };
}

/** Turns an application into rights. Of two simultaneous decisions, the second is refused. */
export async function activateMembership(
  server: Server,
  tx: Tx,
  application: MembershipRow,
): Promise<MembershipRow> {
  const { id, unitId, role } = application;
  const { occupancyId, livesHere } = unitId ? await joinHousehold(tx, application, unitId) : application;
  const others = occupancyId ? await householdOf(tx, occupancyId) : [];
  const isHead = flag(role === 'resident' && livesHere === 1 && !others.some(other => other.isHead));
  const membership = await tx
    .updateTable('memberships')
    .set({ occupancyId, livesHere, isHead, status: 'active', decidedAt: tx.now })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirstOrThrow(membershipProblems.alreadyDecided);
  await server.hooks.run('membershipActivated', tx, membership);
  await announceMembership(server, tx, membership);
  if (others.length > 0) await alignFamily(server, tx, occupancyId!, others);
  return membership;
}

/** Makes someone an active member with no application. */
export async function addMember(server: Server, tx: Tx, membership: NewMembership): Promise<MembershipRow> {
  return activateMembership(server, tx, await insertApplication(tx, membership));
}

async function endOne(server: Server, tx: Tx, id: string): Promise<void> {
  const ended = await tx
    .updateTable('memberships')
    .set({ status: 'removed', isHead: 0, endsAt: tx.now })
    .where('id', '=', id)
    .where('status', '=', 'active')
    .returningAll()
    .executeTakeFirstOrThrow(membershipProblems.alreadyDecided);
  await server.hooks.run('membershipEnded', tx, ended);
  await announceMembership(server, tx, ended);
}

/** Who else leaves: family stay only while an owner or tenant does. */
export function leavingWith<Member extends Pick<MembershipRow, 'role'>>(
  leaver: Member,
  others: Member[],
): Member[] {
  return leaver.role === 'resident' && others.every(({ role }) => role === 'family') ? others : [];
}

/** The longest-standing owner or tenant, and one who can sign in if there is any. */
async function appointHead(server: Server, tx: Tx, occupancyId: string): Promise<void> {
  const residents = await selectMembers(tx)
    .where(where => where.and({ occupancyId, status: 'active', role: 'resident', livesHere: 1 }))
    .orderBy('memberships.id')
    .execute();
  const successor = residents.find(signsIn) ?? residents[0];
  if (successor) await changeMembership(server, tx, successor.id, { isHead: 1 });
}

async function settleHousehold(server: Server, tx: Tx, leaver: MembershipRow): Promise<void> {
  const occupancyId = leaver.occupancyId!;
  const others = await householdOf(tx, occupancyId);
  const followers = leavingWith(leaver, others);
  for (const { id } of followers) await endOne(server, tx, id);
  if (followers.length === others.length) return endOccupancy(server, tx, occupancyId);
  if (!others.some(({ isHead }) => isHead)) await appointHead(server, tx, occupancyId);
  await alignFamily(server, tx, occupancyId, [leaver, ...others]);
}

/** Refuses unless another admin, with no end date, remains. */
export async function keepAnAdmin(tx: Tx, { id, communityId }: MembershipRow): Promise<void> {
  await takeTurn(tx, 'communities', communityId);
  await tx
    .selectFrom('memberships')
    .select('id')
    .where(where => where.and({ communityId, status: 'active', title: 'admin' }))
    .where('endsAt', 'is', null)
    .where('id', '!=', id)
    .executeTakeFirstOrThrow(membershipProblems.lastAdmin);
}

/** Ends an active membership and, in the same write, everything that hung on it. */
export async function endMembership(server: Server, tx: Tx, membership: MembershipRow): Promise<void> {
  if (membership.title === 'admin') await keepAnAdmin(tx, membership);
  if (membership.unitId) await takeTurn(tx, 'units', membership.unitId);
  // As it stood once this write had its turn, which the caller's copy may predate.
  const leaver = await tx
    .selectFrom('memberships')
    .selectAll()
    .where('id', '=', membership.id)
    .executeTakeFirstOrThrow();
  await endOne(server, tx, leaver.id);
  if (leaver.occupancyId && leaver.livesHere) await settleHousehold(server, tx, leaver);
}
