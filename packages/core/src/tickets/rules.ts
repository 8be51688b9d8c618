import { may, type Permission, type Title } from '../people/permissions';
import { DAY } from '../time';

export const ticketKinds = ['repair', 'report', 'complaint', 'praise'] as const;
export type TicketKind = (typeof ticketKinds)[number];

export const ticketStatuses = ['submitted', 'assigned', 'in_progress', 'done', 'closed'] as const;
export type TicketStatus = (typeof ticketStatuses)[number];

/** The two lists: Repairs & Reports, and Complaints & Praise. */
export const desks = ['repairs', 'feedback'] as const;
export type Desk = (typeof desks)[number];

export const deskOf = (kind: TicketKind): Desk =>
  kind === 'repair' || kind === 'report' ? 'repairs' : 'feedback';

/** Who sees all of a desk's tickets. A complaint may be about a guard or a repairer. */
export const deskReaders: Record<Desk, Permission> = { repairs: 'tickets.work', feedback: 'tickets.manage' };

/** How long a ticket that is done waits for its rating. */
export const RATING_WINDOW = 7 * DAY;

/** Derived at each read, so that closing needs no sweep. `closesAt` is null until the work is done. */
export function statusAt(
  ticket: { status: TicketStatus; closesAt: number | null },
  now: number,
): TicketStatus {
  return ticket.closesAt !== null && ticket.closesAt <= now ? 'closed' : ticket.status;
}

export interface TicketFacts {
  kind: TicketKind;
  status: TicketStatus;
  userId: string;
  assigneeId: string | null;
}

export interface Viewer {
  userId: string;
  title: Title | null;
}

const isAssignee = (ticket: TicketFacts, { userId, title }: Viewer): boolean =>
  ticket.assigneeId === userId && may(title, 'tickets.work');

export function maySeeTicket(ticket: TicketFacts, viewer: Viewer): boolean {
  return (
    ticket.userId === viewer.userId ||
    may(viewer.title, deskReaders[deskOf(ticket.kind)]) ||
    isAssignee(ticket, viewer)
  );
}

export type TicketAction = 'reply' | 'withdraw' | 'rate' | 'assign' | 'start' | 'finish' | 'close';

const open: TicketStatus[] = ['submitted', 'assigned', 'in_progress'];

const allowedFrom: Record<TicketAction, TicketStatus[]> = {
  reply: [...open, 'done'],
  withdraw: open,
  rate: ['done'],
  // From `done`, this sends unfinished work back.
  assign: [...open, 'done'],
  start: ['submitted', 'assigned'],
  finish: open,
  // Not from `done`, which would take the rating away.
  close: open,
};

export const statusAllows = (status: TicketStatus, action: TicketAction): boolean =>
  allowedFrom[action].includes(status);

/** Whether the action is this person's to take, whatever the status. */
export function roleAllows(ticket: TicketFacts, viewer: Viewer, action: TicketAction): boolean {
  const manages = may(viewer.title, 'tickets.manage');
  switch (action) {
    case 'reply':
      return maySeeTicket(ticket, viewer);
    case 'withdraw':
    case 'rate':
      return ticket.userId === viewer.userId;
    case 'assign':
    case 'close':
      return manages;
    case 'start':
    case 'finish':
      return (
        manages ||
        isAssignee(ticket, viewer) ||
        (ticket.assigneeId === null && may(viewer.title, deskReaders[deskOf(ticket.kind)]))
      );
  }
}

/** The server's checks and the app's buttons both come from here. */
export function mayTake(ticket: TicketFacts, viewer: Viewer, action: TicketAction): boolean {
  return roleAllows(ticket, viewer, action) && statusAllows(ticket.status, action);
}
