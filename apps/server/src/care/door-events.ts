import type { WardEvent } from '@smart-community/core/care/guardians';
import { toIso } from '@smart-community/core/time';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../platform/database/store';

interface Span {
  communityId: string;
  userId: string;
  since: number;
  now: number;
}

/** A person's own attempts and the doors that staff opened for them, newest first. Their visitors' are not theirs. */
export async function doorEventsOf(
  db: Db,
  { communityId, userId, since, now }: Span,
  limit: number,
): Promise<WardEvent[]> {
  const events = db
    .selectFrom('accessEvents')
    .innerJoin('doors', 'doors.id', 'accessEvents.doorId')
    .select(['accessEvents.id', 'doors.name as doorName', 'method', 'result', 'at'])
    // `|| ''` keeps the planner off the community's index, which is far wider than the person's.
    .where(sql<SqlBool>`"accessEvents"."communityId" || '' = ${communityId}`)
    .where('at', '>=', since)
    .where('pendingUntil', '<=', now)
    .orderBy('at', 'desc')
    .limit(limit);
  const own = await events.where('userId', '=', userId).execute();
  const openedFor = db.selectFrom('assistedEntries').select('id').where('forUserId', '=', userId);
  const assisted = await events.where('accessEvents.id', 'in', openedFor).execute();
  return [...new Map([...own, ...assisted].map(event => [event.id, event])).values()]
    .sort((one, other) => other.at - one.at)
    .slice(0, limit)
    .map(event => ({ ...event, at: toIso(event.at) }));
}
