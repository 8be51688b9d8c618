import { problems } from '@smart-community/core/api/problem';
import { photoUrl } from '@smart-community/core/files/api';
import { unitLabel, type UnitAddress } from '@smart-community/core/people/units';
import { joinPhrases, type Phrase } from '@smart-community/core/phrase';
import type { Ticket, TicketSummary } from '@smart-community/core/tickets/api';
import { maySeeTicket, statusAt } from '@smart-community/core/tickets/rules';
import { ticketLabel } from '@smart-community/core/tickets/wording';
import { toIso } from '@smart-community/core/time';
import type { SelectQueryBuilder } from 'kysely';
import { photoIdsOf } from '../photos/attach';
import type { Caller } from '../platform/caller';
import type { Db, Row, Tables } from '../platform/database/store';

export type TicketRow = Row<'tickets'> & UnitAddress & { userName: string; assigneeName: string | null };
type TicketQuery = SelectQueryBuilder<Tables, 'tickets', TicketRow>;

/** A community's tickets with their people and address. */
export function selectTickets(db: Db, communityId: string): TicketQuery {
  return db
    .selectFrom('tickets')
    .innerJoin('users', 'users.id', 'tickets.userId')
    .innerJoin('units', 'units.id', 'tickets.unitId')
    .leftJoin('users as assignees', 'assignees.id', 'tickets.assigneeId')
    .selectAll('tickets')
    .select(['users.name as userName', 'assignees.name as assigneeName', 'building', 'entrance', 'number'])
    .where('tickets.communityId', '=', communityId) as unknown as TicketQuery;
}

/** The ticket with its status as of `now`. To those who may not see it, it does not exist. */
export async function getTicket(db: Db, caller: Caller, id: string, now: number): Promise<TicketRow> {
  const ticket = await selectTickets(db, caller.communityId).where('tickets.id', '=', id).executeTakeFirst();
  if (!ticket || !maySeeTicket(ticket, caller)) throw problems.notFound();
  return { ...ticket, status: statusAt(ticket, now) };
}

/** "Repair · Plumbing · Building 3 · 1202". What the resident wrote stays out of messages and the audit trail. */
export const describeTicket = (ticket: TicketRow): Phrase =>
  joinPhrases([ticketLabel(ticket), unitLabel(ticket)]);

export function summarise(row: TicketRow, now: number): TicketSummary {
  const { id, kind, userId, userName, unitId, category, text, location } = row;
  const { assigneeId, assigneeName, rating, building, entrance, number } = row;
  return {
    ...{ id, kind, userId, userName, unitId, category, text, location, assigneeId, assigneeName, rating },
    unit: { building, entrance, number },
    photos: photoIdsOf(row).map(photoUrl),
    status: statusAt(row, now),
    createdAt: toIso(row.createdAt),
    closesAt: toIso(row.closesAt),
  };
}

export async function presentTicket(db: Db, caller: Caller, id: string, now: number): Promise<Ticket> {
  const ticket = summarise(await getTicket(db, caller, id, now), now);
  const steps = await db
    .selectFrom('ticketSteps')
    .leftJoin('users', 'users.id', 'ticketSteps.userId')
    .select(['status', 'name', 'ticketSteps.createdAt as at'])
    .where('ticketId', '=', id)
    .orderBy('ticketSteps.id')
    .execute();
  const replies = await db
    .selectFrom('ticketReplies')
    .innerJoin('users', 'users.id', 'ticketReplies.userId')
    .select(['userId as by', 'name', 'text', 'ticketReplies.createdAt as at'])
    .where('ticketId', '=', id)
    .orderBy('position')
    .execute();
  const timeline: Ticket['timeline'] = [
    { status: 'submitted', name: ticket.userName, at: ticket.createdAt },
    ...steps.map(step => ({ ...step, at: toIso(step.at) })),
  ];
  if (ticket.status === 'closed') timeline.push({ status: 'closed', name: null, at: ticket.closesAt! });
  return { ...ticket, timeline, replies: replies.map(reply => ({ ...reply, at: toIso(reply.at) })) };
}
