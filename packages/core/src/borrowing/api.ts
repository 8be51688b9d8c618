import { z } from 'zod';
import {
  calendarDate,
  done,
  id,
  instant,
  optionalText,
  phraseSchema,
  requestId,
  text,
  typedNumber,
} from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';

export const MAX_LOAN_DAYS = 30;
export const MAX_OPEN_LOANS = 5;

export const lendItemInput = z.object({
  name: text(60),
  total: typedNumber(z.int().min(0).max(999)),
  note: optionalText(500).default(''),
  requestId,
});

const lendItemSchema = z.object({
  id,
  name: z.string(),
  note: z.string(),
  total: z.number(),
  /** Neither lent nor set aside for a request. */
  available: z.number(),
});
export type LendItem = z.output<typeof lendItemSchema>;

export const loanInput = z.object({ itemId: id, dueDate: calendarDate, requestId });

export const loanStatuses = ['requested', 'out', 'overdue', 'returned'] as const;
export type LoanStatus = (typeof loanStatuses)[number];

const loanSchema = z.object({
  id,
  itemId: id,
  itemName: z.string(),
  userId: id,
  /** The last day, on the community's clocks. */
  dueDate: calendarDate,
  status: z.enum(loanStatuses),
  createdAt: instant,
  handedOverAt: instant.nullable(),
  returnedAt: instant.nullable(),
});
export type Loan = z.output<typeof loanSchema>;

const deskLoanSchema = loanSchema.extend({ userName: z.string(), place: phraseSchema.nullable() });
export type DeskLoan = z.output<typeof deskLoanSchema>;

export const lendItemApi = {
  list: route({
    method: 'GET',
    path: '/lend-items',
    summary: 'The items to borrow, by name, and how many of each are available',
    access: 'member',
    query: pageQuery,
    reply: pageOf(lendItemSchema),
  }),
  create: route({
    method: 'POST',
    path: '/lend-items',
    summary: 'Add an item to borrow',
    access: 'amenities.manage',
    body: lendItemInput,
    reply: lendItemSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/lend-items/:id',
    summary: 'Change an item. Its total cannot fall below what is lent or requested',
    access: 'amenities.manage',
    body: lendItemInput,
    reply: lendItemSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/lend-items/:id',
    summary: 'Remove an item of which none is out, and decline its requests',
    access: 'amenities.manage',
    reply: done,
  }),
};

export const loanApi = {
  list: route({
    method: 'GET',
    path: '/loans',
    summary: 'The caller’s loans, newest first. `when=open` leaves out those returned',
    access: 'member',
    query: pageQuery.extend({ when: z.enum(['open', 'all']).default('all') }),
    reply: pageOf(loanSchema),
  }),
  request: route({
    method: 'POST',
    path: '/loans',
    summary: 'Ask for an item until a date, which sets one aside',
    access: 'member',
    body: loanInput,
    reply: loanSchema,
  }),
  withdraw: route({
    method: 'DELETE',
    path: '/loans/:id',
    summary: 'Withdraw one’s own request, or as staff decline anyone’s',
    access: 'member',
    reply: done,
  }),
  desk: route({
    method: 'GET',
    path: '/lending-desk',
    summary: 'Everyone’s loans in one state: by due date, or for returned ones latest first',
    access: 'amenities.serve',
    query: pageQuery.extend({ status: z.enum(loanStatuses).default('requested') }),
    reply: pageOf(deskLoanSchema),
  }),
  handOver: route({
    method: 'POST',
    path: '/loans/:id/hand-over',
    summary: 'Record that a requested item was handed over',
    access: 'amenities.serve',
    reply: loanSchema,
  }),
  takeBack: route({
    method: 'POST',
    path: '/loans/:id/return',
    summary: 'Record that an item came back',
    access: 'amenities.serve',
    reply: loanSchema,
  }),
};

export const loanProblems = {
  noneAvailable: problem(409, 'none_available', 'None is available now', '该物品已全部借出'),
  overdue: problem(
    409,
    'loan_overdue',
    'An overdue item must be returned before borrowing again',
    '须先归还逾期物品才能再次借用',
  ),
  tooMany: problem(
    409,
    'too_many_loans',
    `You can borrow or request ${MAX_OPEN_LOANS} items at a time`,
    `每人同时最多借用或申请 ${MAX_OPEN_LOANS} 件物品`,
  ),
  notRequested: problem(409, 'not_requested', 'This item has already been handed over', '该物品已交付'),
  notOut: problem(409, 'not_out', 'This item is not out on loan', '该物品不在借出状态'),
  stillOut: problem(
    409,
    'still_out',
    'Some are out on loan. Record their return first',
    '该物品尚有借出，请先登记归还',
  ),
};
