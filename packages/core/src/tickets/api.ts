import { z } from 'zod';
import { id, instant, orNone, requestId, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { Problem, problem, problems } from '../api/problem';
import { route } from '../api/route';
import { titles } from '../people/permissions';
import { unitAddressSchema } from '../people/units';
import { phrase } from '../phrase';
import { desks, ticketKinds, ticketStatuses, type TicketStatus } from './rules';
import { ticketStatusNames } from './wording';

export const MAX_TICKET_PHOTOS = 6;
export const MAX_OPEN_TICKETS = 20;
/** For each person on one ticket. */
export const MAX_TICKET_REPLIES = 100;
export const MAX_RATING = 5;

const ticketSummarySchema = z.object({
  id,
  kind: z.enum(ticketKinds),
  userId: id,
  userName: z.string(),
  unitId: id,
  unit: unitAddressSchema,
  category: z.string(),
  text: z.string(),
  location: z.string().nullable(),
  /** URLs. */
  photos: z.array(z.string()),
  status: z.enum(ticketStatuses),
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  rating: z.number().nullable(),
  createdAt: instant,
  /** When it closed or, once done, will close unless it is rated first. */
  closesAt: instant.nullable(),
});
export type TicketSummary = z.output<typeof ticketSummarySchema>;

const ticketSchema = ticketSummarySchema.extend({
  /** Oldest first. `name` is the assignee's on an `assigned` step, and null where nobody took the step. */
  timeline: z.array(z.object({ status: z.enum(ticketStatuses), name: z.string().nullable(), at: instant })),
  replies: z.array(z.object({ by: id, name: z.string(), text: z.string(), at: instant })),
});
export type Ticket = z.output<typeof ticketSchema>;

/** The fields that the app's form shares with the request. */
export const ticketDetails = z.object({
  kind: z.enum(ticketKinds),
  category: text(40).default('other'),
  text: text(2000),
  location: orNone(text(80)),
  /** For someone with several homes. */
  unitId: id.nullish(),
});

export const ticketInput = ticketDetails.extend({
  requestId,
  /** The ids of uploads. */
  photos: z
    .array(id)
    .max(MAX_TICKET_PHOTOS)
    .transform(ids => [...new Set(ids)])
    .default([]),
});
export type TicketInput = z.output<typeof ticketInput>;

export const ticketReplyInput = z.object({ requestId, text: text(1000) });

export const boardStages = ['open', 'done', 'closed'] as const;
export type BoardStage = (typeof boardStages)[number];

const change = { method: 'POST', reply: ticketSchema } as const;

export const ticketApi = {
  create: route({
    ...change,
    path: '/tickets',
    summary: 'Ask for a repair, or send a report, a complaint or praise',
    access: 'resident',
    body: ticketInput,
  }),
  list: route({
    method: 'GET',
    path: '/tickets',
    summary: 'The tickets that the caller sent, newest first',
    access: 'member',
    query: pageQuery.extend({ desk: z.enum(desks).optional() }),
    reply: pageOf(ticketSummarySchema),
  }),
  get: route({
    method: 'GET',
    path: '/tickets/:id',
    summary: 'A ticket with its timeline and replies',
    access: 'member',
    reply: ticketSchema,
  }),
  reply: route({
    ...change,
    path: '/tickets/:id/replies',
    summary: 'Write on a ticket that has not closed',
    access: 'member',
    body: ticketReplyInput,
  }),
  withdraw: route({
    ...change,
    path: '/tickets/:id/withdraw',
    summary: 'Close one’s own ticket before it is done',
    access: 'member',
  }),
  rate: route({
    ...change,
    path: '/tickets/:id/rate',
    summary: 'Rate one’s own ticket once it is done, which closes it',
    access: 'member',
    body: z.object({ rating: z.int().min(1).max(MAX_RATING) }),
  }),
  board: route({
    method: 'GET',
    path: '/ticket-board',
    summary: 'The dispatch board. Only managers see feedback that is not assigned to them',
    access: 'tickets.work',
    query: pageQuery.extend({
      desk: z.enum(desks).default('repairs'),
      stage: z.enum(boardStages).default('open'),
      assignee: z.enum(['anyone', 'me']).default('anyone'),
    }),
    reply: pageOf(ticketSummarySchema),
  }),
  workers: route({
    method: 'GET',
    path: '/ticket-workers',
    summary: 'The staff who can be given a ticket',
    access: 'tickets.manage',
    query: pageQuery,
    reply: pageOf(z.object({ id, name: z.string(), title: z.enum(titles) })),
  }),
  assign: route({
    ...change,
    path: '/tickets/:id/assign',
    summary: 'Give a ticket to a member of staff. One that is done is opened again',
    access: 'tickets.manage',
    body: z.object({ assigneeId: id }),
  }),
  start: route({
    ...change,
    path: '/tickets/:id/start',
    summary: 'Start work. A ticket that is nobody’s becomes the caller’s',
    access: 'tickets.work',
  }),
  finish: route({
    ...change,
    path: '/tickets/:id/done',
    summary: 'Mark the work as done. Unless rated, the ticket closes 7 days later',
    access: 'tickets.work',
  }),
  close: route({
    ...change,
    path: '/tickets/:id/close',
    summary: 'Close a ticket that needs no work',
    access: 'tickets.manage',
  }),
};

export const ticketProblems = {
  tooMany: problem(
    409,
    'too_many_tickets',
    `You already have ${MAX_OPEN_TICKETS} open requests. Withdraw one, or wait for the office`,
    `您已有 ${MAX_OPEN_TICKETS} 个未完成的工单，请先撤回一个或等待物业处理`,
  ),
  tooManyReplies: problem(
    409,
    'too_many_replies',
    `You can write at most ${MAX_TICKET_REPLIES} replies on one request`,
    `每个工单最多回复 ${MAX_TICKET_REPLIES} 条`,
  ),
  notDone: problem(409, 'ticket_not_done', 'You can rate this once the work is done', '处理完成后才能评价'),
  movedOn: (status: TicketStatus): Problem => {
    const { en, zh } = ticketStatusNames[status];
    return new Problem(
      409,
      'ticket_moved_on',
      phrase(`This request is already ${en.toLowerCase()}`, `该工单${zh}，无法执行此操作`),
    );
  },
  notAWorker: (): Problem =>
    problems.invalid(
      'assigneeId',
      phrase('Choose a manager, guard or repairer of this community', '请选择本小区的经理、保安或维修人员'),
    ),
};
