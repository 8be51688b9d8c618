import { membershipProblems } from '@smart-community/core/people/memberships';
import { outranks } from '@smart-community/core/people/permissions';
import { phrase } from '@smart-community/core/phrase';
import { getUser } from '../accounts/users';
import { audit } from '../audit/record';
import { notify } from '../inbox/notify';
import type { Caller } from '../platform/caller';
import type { Db, Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { holdPlace } from './hold-membership';
import { endMembership, leavingWith } from './lifecycle';
import { describeMember, getMember, placeOf, selectMembers, type MemberRow } from './members';

export interface Departure {
  by: 'office' | 'household';
  wholeHousehold?: boolean;
}

/** Who leaves, the member first, and who stays. The preview and the move-out both ask this. */
export async function planMoveOut(
  db: Db,
  caller: Caller,
  member: MemberRow,
  { wholeHousehold }: Departure,
): Promise<{ leaving: MemberRow[]; staying: MemberRow[] }> {
  if (outranks(member.title, caller.title)) throw membershipProblems.outranked();
  if (member.status !== 'active') throw membershipProblems.alreadyDecided();
  const { id, occupancyId, livesHere } = member;
  if (!occupancyId || !livesHere) return { leaving: [member], staying: [] };
  const others = await selectMembers(db)
    .where(where => where.and({ occupancyId, status: 'active', livesHere: 1 }))
    .where('memberships.id', '!=', id)
    .orderBy('memberships.id')
    .execute();
  const followers = wholeHousehold ? others : leavingWith(member, others);
  return { leaving: [member, ...followers], staying: others.filter(other => !followers.includes(other)) };
}

/** Ends a membership at someone's word, and tells everyone it touches. */
export async function moveOut(
  server: Server,
  tx: Tx,
  caller: Caller,
  { id, unitId }: MemberRow,
  departure: Departure,
): Promise<void> {
  const { communityId } = caller;
  await holdPlace(tx, communityId, unitId);
  const member = await getMember(tx, communityId, id);
  const { leaving, staying } = await planMoveOut(tx, caller, member, departure);
  const { name } = await getUser(tx, caller.userId);
  const actor = departure.by === 'office' ? phrase('The office', '物业') : phrase(name, name);
  const [names, place] = [leaving.map(leaver => leaver.name).join(', '), placeOf(member)];
  await notify(server, tx, {
    communityId,
    userIds: [...leaving, ...staying].map(({ userId }) => userId).filter(userId => userId !== caller.userId),
    topic: 'security',
    title: phrase('A membership has ended', '成员身份已终止'),
    body:
      member.userId === caller.userId
        ? phrase(`${names} left ${place.en}.`, `${names} 已离开 ${place.zh}。`)
        : phrase(
            `${actor.en} removed ${names} from ${place.en}.`,
            `${actor.zh}已将 ${names} 从 ${place.zh} 移除。`,
          ),
  });
  // Family first, since the last owner or tenant would take them along.
  const isFamily = (leaver: MemberRow): number => Number(leaver.role === 'family');
  for (const leaver of leaving.sort((one, other) => isFamily(other) - isFamily(one))) {
    await endMembership(server, tx, leaver);
    const who = describeMember(leaver);
    if (departure.by === 'office' || leaver.title)
      await audit(tx, caller, phrase(`Removed ${who.en}`, `移除了 ${who.zh}`));
  }
}
