import { problems } from '@smart-community/core/api/problem';
import type { Phrase } from '@smart-community/core/phrase';
import { ticketProblems } from '@smart-community/core/tickets/api';
import {
  deskReaders,
  RATING_WINDOW,
  roleAllows,
  statusAllows,
  type TicketAction,
  type TicketStatus,
} from '@smart-community/core/tickets/rules';
import { v7 as newId } from 'uuid';
import { notify, notifyStaff, type Notification } from '../inbox/notify';
import type { Caller } from '../platform/caller';
import { takeTurn, type Row, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { describeTicket, getTicket, type TicketRow } from './queries';

/** Waits for other changes to the ticket, then refuses unless the caller may take this action now. */
export async function claimTicket(
  tx: Tx,
  caller: Caller,
  id: string,
  action: TicketAction,
): Promise<TicketRow> {
  await takeTurn(tx, 'tickets', id);
  const ticket = await getTicket(tx, caller, id, tx.now);
  if (!roleAllows(ticket, caller, action)) throw problems.notAllowed();
  if (statusAllows(ticket.status, action)) return ticket;
  throw action === 'rate' && ticket.status !== 'closed'
    ? ticketProblems.notDone()
    : ticketProblems.movedOn(ticket.status);
}

/** Sends `ticket:update` to everyone who may see the ticket, and to an assignee who has just lost it. */
export function announceTicket(
  { live }: Server,
  tx: Tx,
  { id, communityId, status, desk, userId, assigneeId }: Row<'tickets'>,
  formerAssigneeId: string | null = null,
): void {
  const people = [userId, assigneeId, formerAssigneeId].filter(person => person !== null);
  const audience = [
    ...people.map(person => rooms.user(communityId, person)),
    rooms.staff(communityId, deskReaders[desk]),
  ];
  live.emit(tx, audience, 'ticket:update', { communityId, id, status });
}

interface Move {
  status: TicketStatus;
  /** Whose name the step carries. */
  userId?: string;
  assigneeId?: string | null;
  rating?: number;
}

/** The one way that a ticket's status changes before its time is up. */
export async function moveTicket(
  server: Server,
  tx: Tx,
  ticket: Row<'tickets'>,
  { userId, ...change }: Move,
): Promise<void> {
  const { id, communityId } = ticket;
  const { status } = change;
  const closesAt = status === 'closed' ? tx.now : status === 'done' ? tx.now + RATING_WINDOW : null;
  await tx
    .updateTable('tickets')
    .set({ ...change, closesAt })
    .where('id', '=', id)
    .execute();
  if (status !== 'closed') {
    await tx
      .insertInto('ticketSteps')
      .values({ id: newId(), communityId, ticketId: id, status, userId, createdAt: tx.now })
      .execute();
  }
  announceTicket(server, tx, { ...ticket, ...change }, ticket.assigneeId);
}

function messageAbout(ticket: TicketRow, title: Phrase): Notification {
  const { id, communityId } = ticket;
  const link = { screen: 'Ticket', params: { id } };
  return { communityId, topic: 'office', title, body: describeTicket(ticket), link };
}

export function tellPeople(
  server: Server,
  tx: Tx,
  ticket: TicketRow,
  { to, except, title }: { to: (string | null)[]; except: string; title: Phrase },
): Promise<void> {
  const userIds = to.filter(userId => userId !== null).filter(userId => userId !== except);
  return notify(server, tx, { ...messageAbout(ticket, title), userIds });
}

/** Tells whoever has the ticket, or the managers while nobody does. */
export function tellOffice(server: Server, tx: Tx, ticket: TicketRow, title: Phrase): Promise<void> {
  return ticket.assigneeId
    ? tellPeople(server, tx, ticket, { to: [ticket.assigneeId], except: ticket.userId, title })
    : notifyStaff(server, tx, { ...messageAbout(ticket, title), permission: 'tickets.manage' });
}
