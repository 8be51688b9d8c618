import type { ThreadKind } from '@smart-community/core/chat/api';
import type { Db } from '../platform/database/store';
import { openListings } from '../rentals/listings';
import { stewardOf } from '../steward/assignments';
import type { SeatRow } from './threads';

async function isMember(
  db: Db,
  match: { userId: string; communityId: string; unitId?: string },
  now: number,
): Promise<boolean> {
  const held = await db
    .selectFrom('memberships')
    .select(['status', 'endsAt'])
    .where(where => where.and(match))
    .execute();
  return held.some(({ status, endsAt }) => status === 'active' && (endsAt ?? Infinity) > now);
}

/** Whether a thread takes messages. It is worked out afresh, so no move-out or reassignment has to close one. */
export const isOpenByKind: Record<ThreadKind, (db: Db, seat: SeatRow, now: number) => Promise<boolean>> = {
  steward: async (db, { askerId, answererId, communityId, unitId }, now) =>
    (await stewardOf(db, unitId, now))?.userId === answererId &&
    isMember(db, { userId: askerId, communityId, unitId }, now),

  rental: async (db, { askerId, communityId, subjectId }, now) =>
    Boolean(
      await openListings(db, communityId, now).where('listing.id', '=', subjectId).executeTakeFirst(),
    ) && isMember(db, { userId: askerId, communityId }, now),
};
