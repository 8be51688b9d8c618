import { problems } from '@smart-community/core/api/problem';
import { idOfRequest } from '@smart-community/core/ids';
import { joinPhrases, type Phrase } from '@smart-community/core/phrase';
import { v7 as newId } from 'uuid';
import type { Db, Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { placeOf, selectMembers } from './members';

/** Someone who takes part in a community as a person, whichever home or post they hold there. */
export interface Participant {
  userId: string;
  communityId: string;
}

/** The id of a new row, which every retry of one request shares. */
export function idOfNew(kind: string, { userId, communityId }: Participant, requestId?: string): string {
  return requestId ? idOfRequest(userId, `${kind} ${communityId} ${requestId}`) : newId();
}

/**
 * Puts one person's writes in a row, so that a count of what they hold stays true. A move-out
 * either comes first and refuses this write, or waits and finds what it made. Call it first.
 */
export async function takeOwnTurn(tx: Tx, { userId, communityId }: Participant): Promise<void> {
  const held = await tx
    .selectFrom('memberships')
    .select(['id', 'communityId', 'status'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  for (const { id } of held.filter(row => row.communityId === communityId && row.status === 'active')) {
    const { numUpdatedRows } = await tx
      .updateTable('memberships')
      .set({ status: 'active' })
      .where('id', '=', id)
      .where('status', '=', 'active')
      .executeTakeFirst();
    if (numUpdatedRows) return;
  }
  throw problems.notMember();
}

/** Runs when someone's last active membership of a community ends, also as their account is deleted. */
export function onLeaving({ hooks }: Server, listener: (tx: Tx, leaver: Participant) => Promise<void>): void {
  hooks.on('membershipEnded', async (tx, { userId, communityId }) => {
    const stays = (await placesOf(tx, communityId, [userId])).has(userId);
    if (!stays) await listener(tx, { userId, communityId });
  });
}

/** Where each of these people lives or works, for staff lists. Those who have left have no entry. */
export async function placesOf(db: Db, communityId: string, userIds: string[]): Promise<Map<string, Phrase>> {
  const places = new Map<string, Phrase>();
  if (userIds.length === 0) return places;
  // Narrowed here, since SQLite would otherwise walk the whole community's index.
  for (const member of await selectMembers(db).where('memberships.userId', 'in', userIds).execute()) {
    if (member.communityId === communityId && member.status === 'active')
      places.set(member.userId, joinPhrases([places.get(member.userId), placeOf(member)], '; '));
  }
  return places;
}
