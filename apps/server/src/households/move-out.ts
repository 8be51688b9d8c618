import { problems } from '@smart-community/core/api/problem';
import { rightsOf } from '@smart-community/core/doors/access';
import { householdProblems, householdRules } from '@smart-community/core/people/households';
import { moveOutApi, type MoveOutPreview } from '@smart-community/core/people/move-out';
import { may } from '@smart-community/core/people/permissions';
import { selectDoors } from '../doors/queries';
import { getMember, presentHousemate, selectMembers, type MemberRow } from '../people/members';
import { moveOut, planMoveOut, type Departure } from '../people/move-out';
import type { Caller } from '../platform/caller';
import type { Db } from '../platform/database/store';
import type { Server } from '../platform/server';
import { doorsAwaiting } from '../roster/pending';
import { selectInvitations } from './invitations';
import { visit } from './visit';

type NamedDoor = MoveOutPreview['doors'][number];

async function doorsOpenedBy(db: Db, communityId: string, memberships: MemberRow[]): Promise<NamedDoor[]> {
  if (memberships.length === 0) return [];
  const homes = memberships.flatMap(({ unitId, building, entrance, livesHere }) =>
    unitId ? [{ unitId, building: building!, entrance: entrance!, livesHere: livesHere === 1 }] : [],
  );
  const { groups, isStaff } = rightsOf(homes, homes.length < memberships.length);
  const admitting = db
    .selectFrom('doorGroups')
    .select('doorId')
    .where('communityId', '=', communityId)
    .where('accessGroup', 'in', groups);
  const doors = await selectDoors(db, communityId)
    .where(where =>
      where.or([where('doors.id', 'in', admitting), ...(isStaff ? [where('kind', '!=', 'home')] : [])]),
    )
    .orderBy('sortKey')
    .execute();
  return doors.map(({ id, name }) => ({ id, name }));
}

/** The doors that this membership opens and the person's others do not. */
async function doorsLost(db: Db, member: MemberRow): Promise<NamedDoor[]> {
  const { id, communityId, userId } = member;
  const others = await selectMembers(db)
    .where('memberships.communityId', '=', communityId)
    .where(where => where.and({ userId, status: 'active' }))
    .where('memberships.id', '!=', id)
    .execute();
  const kept = new Set((await doorsOpenedBy(db, communityId, others)).map(door => door.id));
  return (await doorsOpenedBy(db, communityId, [member])).filter(door => !kept.has(door.id));
}

async function countHoldings(
  db: Db,
  now: number,
  leaving: MemberRow[],
): Promise<Pick<MoveOutPreview, 'keys' | 'passes' | 'invitations'>> {
  const userIds = leaving.map(({ userId }) => userId);
  const seatIds = leaving.map(({ id }) => id);
  const keys = await db.selectFrom('phoneKeys').select('keyId').where('userId', 'in', userIds).execute();
  const passes = await db
    .selectFrom('passes')
    .select('id')
    .where('hostId', 'in', userIds)
    .where('unitId', '=', leaving[0]!.unitId ?? '')
    .where('revokedAt', 'is', null)
    .where('validTo', '>', now)
    .execute();
  const invitations = await selectInvitations(db, now).where('inviterSeatId', 'in', seatIds).execute();
  return { keys: keys.length, passes: passes.length, invitations: invitations.length };
}

/** In what capacity the caller ends this membership, if they may. */
async function departureOf(
  db: Db,
  caller: Caller,
  member: MemberRow,
  wholeHousehold: boolean,
): Promise<Departure> {
  if (!member.unitId) {
    if (member.userId === caller.userId) return { by: 'household' };
    if (!may(caller.title, 'staff.manage')) throw problems.notFound();
    return { by: 'office' };
  }
  const { actor, members } = await visit(db, caller, member.unitId);
  if (actor === 'office') return { by: 'office', wholeHousehold };
  if (!members.some(({ id }) => id === member.id)) throw problems.notFound();
  if (wholeHousehold) throw problems.notAllowed();
  if (!householdRules.mayRemove(actor, member))
    throw actor.isHead ? problems.notAllowed() : householdProblems.notHead();
  return { by: 'household' };
}

export function addMoveOutRoutes(server: Server): void {
  const { router, store, clock } = server;

  router.add(moveOutApi.preview, async ({ caller, params, query }) => {
    const db = store.read;
    const member = await getMember(db, caller.communityId, params.id);
    const departure = await departureOf(db, caller, member, query.wholeHousehold);
    const { leaving, staying } = await planMoveOut(db, caller, member, departure);
    return {
      people: leaving.map(presentHousemate),
      staying: staying.map(presentHousemate),
      doors: await doorsLost(db, member),
      ...(await countHoldings(db, clock.now(), leaving)),
    };
  });

  router.add(moveOutApi.carryOut, ({ caller, params, body }) =>
    store.write(async tx => {
      const member = await getMember(tx, caller.communityId, params.id);
      await moveOut(server, tx, caller, member, await departureOf(tx, caller, member, body.wholeHousehold));
      return {};
    }),
  );

  router.add(moveOutApi.confirmations, async ({ caller: { communityId }, params }) => {
    const member = await getMember(store.read, communityId, params.id);
    if (member.status !== 'removed' || !(member.occupancyId ?? member.title)) return { doors: [] };
    const awaiting = await doorsAwaiting(store.read, communityId, member.endsAt!);
    const unaware = new Set(awaiting.map(({ id }) => id));
    const doors = await doorsLost(store.read, member);
    return { doors: doors.map(door => ({ ...door, confirmed: !unaware.has(door.id) })) };
  });
}
