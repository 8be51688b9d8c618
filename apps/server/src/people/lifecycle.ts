import { communityApi } from '@smart-community/core/communities/api';
import { membershipApi, membershipProblems } from '@smart-community/core/people/memberships';
import { unitApi } from '@smart-community/core/people/units';
import type { Insertable } from 'kysely';
import { v7 as newId } from 'uuid';
import {
  flag,
  isUniqueViolation,
  refuseOn,
  takeTurn,
  type Row,
  type Tables,
  type Tx,
} from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

type MembershipRow = Row<'memberships'>;

declare module '../platform/hooks' {
  interface HookPayloads {
    /** Any change to a membership, including the two below. */
    membershipChanged: MembershipRow;
    membershipActivated: MembershipRow;
    /** An active membership ended. */
    membershipEnded: MembershipRow;
    /** The last of a household left. Its memberships have already ended. */
    occupancyEnded: Row<'occupancies'>;
  }
}

/** Call after every change to a membership row, so that sockets, gateways and screens follow it. */
export async function announceMembership(server: Server, tx: Tx, membership: MembershipRow): Promise<void> {
  await server.hooks.run('membershipChanged', tx, membership);
  tx.afterCommit(() => server.cluster.publish('rightsChanged', { userId: membership.userId }));
  const staffViews = [membershipApi.list, membershipApi.get, communityApi.overview, unitApi.list];
  server.live.stale(tx, rooms.staff(membership.communityId, 'people.manage'), ...staffViews);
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

function householdOf(tx: Tx, occupancyId: string): Promise<MembershipRow[]> {
  return tx
    .selectFrom('memberships')
    .selectAll()
    .where('occupancyId', '=', occupancyId)
    .where('status', '=', 'active')
    .orderBy('id')
    .execute();
}

async function joinHousehold(
  tx: Tx,
  { communityId, role }: MembershipRow,
  unitId: string,
): Promise<Partial<MembershipRow>> {
  await takeTurn(tx, 'units', unitId);
  const current = await tx
    .selectFrom('occupancies')
    .select('id')
    .where('unitId', '=', unitId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  const occupancyId = current?.id ?? newId();
  if (!current)
    await tx
      .insertInto('occupancies')
      .values({ id: occupancyId, communityId, unitId, createdAt: tx.now })
      .execute();
  const hasHead = (await householdOf(tx, occupancyId)).some(({ isHead }) => isHead);
  return { occupancyId, isHead: flag(role === 'resident' && !hasHead) };
}

/** Turns an application into rights. Of two simultaneous decisions, the second is refused. */
export async function activateMembership(
  server: Server,
  tx: Tx,
  application: MembershipRow,
): Promise<MembershipRow> {
  const household = application.unitId ? await joinHousehold(tx, application, application.unitId) : {};
  const membership = await tx
    .updateTable('memberships')
    .set({ ...household, status: 'active', decidedAt: tx.now })
    .where('id', '=', application.id)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirstOrThrow(membershipProblems.alreadyDecided);
  await server.hooks.run('membershipActivated', tx, membership);
  await announceMembership(server, tx, membership);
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

/** Family stay only while an owner or tenant does, and the longest-standing of those becomes head. */
async function settleHousehold(
  server: Server,
  tx: Tx,
  occupancyId: string,
  leaver: MembershipRow,
): Promise<void> {
  const remaining = await householdOf(tx, occupancyId);
  const successor = remaining.find(({ role }) => role === 'resident');
  if (successor) {
    if (remaining.some(({ isHead }) => isHead)) return;
    await tx.updateTable('memberships').set({ isHead: 1 }).where('id', '=', successor.id).execute();
    return announceMembership(server, tx, { ...successor, isHead: 1 });
  }
  if (leaver.role === 'family' && remaining.length > 0) return;
  for (const { id } of remaining) await endOne(server, tx, id);
  const occupancy = await tx
    .updateTable('occupancies')
    .set({ endedAt: tx.now })
    .where('id', '=', occupancyId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await server.hooks.run('occupancyEnded', tx, occupancy);
}

async function keepAnAdmin(tx: Tx, { id, communityId }: MembershipRow): Promise<void> {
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
  await endOne(server, tx, membership.id);
  if (membership.occupancyId) await settleHousehold(server, tx, membership.occupancyId, membership);
}
