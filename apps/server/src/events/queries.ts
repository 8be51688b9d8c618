import { problems } from '@smart-community/core/api/problem';
import { eventApi, type CommunityEvent } from '@smart-community/core/events/api';
import { may } from '@smart-community/core/people/permissions';
import { toIso } from '@smart-community/core/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Caller } from '../platform/caller';
import { takeTurn, type Db, type Row, type Tables, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

type EventRow = Row<'events'> & { taken: number; signups: string | null };

export function selectEvents(
  db: Db,
  { communityId, userId, title }: Caller,
): SelectQueryBuilder<Tables, 'events', EventRow> {
  const ofEvent = sql`from "eventSignups" where "eventId" = events.id`;
  const visible = may(title, 'content.manage') ? sql`` : sql`and "userId" = ${userId}`;
  return db
    .selectFrom('events')
    .selectAll()
    .select([
      sql<number>`(select count(*) ${ofEvent})`.as('taken'),
      sql<string | null>`(select string_agg("userId", ' ') ${ofEvent} ${visible})`.as('signups'),
    ])
    .where('communityId', '=', communityId);
}

export function presentEvent({
  id,
  title,
  startsAt,
  capacity,
  place,
  description,
  taken,
  signups,
}: EventRow): CommunityEvent {
  return {
    id,
    title,
    capacity,
    place,
    description,
    taken,
    startsAt: toIso(startsAt),
    signups: signups?.split(' ') ?? [],
  };
}

export async function getEvent(db: Db, caller: Caller, id: string): Promise<CommunityEvent> {
  return presentEvent(
    await selectEvents(db, caller).where('id', '=', id).executeTakeFirstOrThrow(problems.notFound),
  );
}

/** An event whose places nobody else can take or change until this write ends. */
export async function holdEvent(tx: Tx, caller: Caller, id: string): Promise<CommunityEvent> {
  await takeTurn(tx, 'events', id);
  return getEvent(tx, caller, id);
}

export function announceEvents({ live }: Server, tx: Tx, communityId: string): void {
  live.stale(tx, rooms.community(communityId), eventApi.list, eventApi.get, eventApi.attendees);
}
