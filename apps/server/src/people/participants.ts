import { joinPhrases, type Phrase } from '@smart-community/core/phrase';
import type { Participant } from '../platform/caller';
import type { Db, Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { placeOf, selectMembers } from './members';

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
