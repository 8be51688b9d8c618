import { z } from 'zod';
import {
  because,
  calendarDate,
  done,
  id,
  instant,
  optionalText,
  orNone,
  refuse,
  requestId,
  text,
} from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { importRoute } from '../imports/api';
import { formatCents, MAX_CENTS } from '../money';
import { unitAddressSchema } from '../people/units';
import { joinPhrases, type Phrase } from '../phrase';
import { periodLabel, readPeriod } from './period';

export const billLimits = { importRows: 20_000, paymentMethods: 10 };

export const billStatuses = ['unpaid', 'claimed', 'paid', 'void'] as const;
export type BillStatus = (typeof billStatuses)[number];
/** These count towards the unpaid total. */
export const owedStatuses: BillStatus[] = ['unpaid', 'claimed'];

const billSchema = z.object({
  id,
  unitId: id,
  unit: unitAddressSchema,
  /** `YYYY-MM` */
  period: z.string(),
  item: z.string(),
  amountCents: z.int(),
  currency: z.literal('CNY'),
  dueDate: calendarDate,
  status: z.enum(billStatuses),
  paidAt: instant.nullable(),
  /** `former` is a household that no longer lives there, and `vacant` a time when nobody did. */
  owedBy: z.enum(['current', 'former', 'vacant']),
  claimedAt: instant.nullable(),
  claimNote: z.string(),
  /** Why the office last turned down a claim, took back a payment or voided the bill. */
  officeNote: z.string(),
});
export type Bill = z.output<typeof billSchema>;

export function billLabel({
  period,
  item,
  amountCents,
}: Pick<Bill, 'period' | 'item' | 'amountCents'>): Phrase {
  return joinPhrases([periodLabel(period), item, formatCents(amountCents)]);
}

/** Equal for two spellings of one fee. A unit has one bill for each fee and period. */
export function itemKey(item: string): string {
  return item.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

const period = text(40).transform((typed, context) => {
  const reading = readPeriod(typed);
  return 'fault' in reading ? refuse(context, reading.fault) : reading.value;
});

export const billCents = z
  .int()
  .max(MAX_CENTS)
  .refine(cents => cents > 0, because('The amount must be more than zero', '金额须大于零'));

export const billDetails = z.object({ item: text(60), amountCents: billCents, dueDate: calendarDate });
export const billInput = billDetails.extend({ unitId: id, period, requestId });
export const claimInput = z.object({ note: optionalText(200).default('') });
export const reasonInput = z.object({ reason: text(200) });

export const billQuery = pageQuery.extend({
  /** For staff who also live here: their own bills, not the community's. */
  mine: z.stringbool().default(false),
  /** Void bills are listed only when asked for. */
  status: z.enum(billStatuses).optional(),
  period: period.optional(),
  unitId: id.optional(),
});

export const billApi = {
  list: route({
    method: 'GET',
    path: '/bills',
    summary:
      'The community’s bills for staff who manage them, and otherwise the caller’s. Latest period first',
    access: 'member',
    query: billQuery,
    reply: pageOf(billSchema),
  }),
  total: route({
    method: 'GET',
    path: '/bills/total',
    summary: 'The sum of the caller’s unpaid and claimed bills, and how many are in each state',
    access: 'member',
    reply: z.object({ amountCents: z.int(), unpaid: z.int(), claimed: z.int(), paid: z.int() }),
  }),
  get: route({
    method: 'GET',
    path: '/bills/:id',
    summary: 'One bill. Staff also get the names of those who owe it',
    access: 'member',
    reply: billSchema.extend({ debtors: z.array(z.string()) }),
  }),
  create: route({
    method: 'POST',
    path: '/bills',
    summary: 'Issue a bill',
    access: 'bills.manage',
    body: billInput,
    reply: billSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/bills/:id',
    summary: 'Correct an unpaid bill',
    access: 'bills.manage',
    body: billDetails,
    reply: billSchema,
  }),
  claim: route({
    method: 'POST',
    path: '/bills/:id/claim',
    summary: 'Tell the office that a bill has been paid',
    access: 'resident',
    body: claimInput,
    reply: billSchema,
  }),
  paid: route({
    method: 'POST',
    path: '/bills/:id/paid',
    summary: 'Confirm a claim, or record a payment made at the office',
    access: 'bills.manage',
    reply: billSchema,
  }),
  reject: route({
    method: 'POST',
    path: '/bills/:id/reject',
    summary: 'Turn down a claim',
    access: 'bills.manage',
    body: reasonInput,
    reply: billSchema,
  }),
  reopen: route({
    method: 'POST',
    path: '/bills/:id/reopen',
    summary: 'Take back a payment that was recorded by mistake',
    access: 'bills.manage',
    body: reasonInput,
    reply: billSchema,
  }),
  void: route({
    method: 'POST',
    path: '/bills/:id/void',
    summary: 'Void an unpaid bill',
    access: 'bills.manage',
    body: reasonInput,
    reply: billSchema,
  }),
  import: importRoute('bills', 'bills.manage'),
};

const paymentMethodSchema = z.object({
  id,
  name: z.string(),
  instructions: z.string(),
  /** The office's payment QR code. */
  photoId: id.nullable(),
});
export type PaymentMethod = z.output<typeof paymentMethodSchema>;

export const paymentMethodInput = z.object({
  name: text(40),
  instructions: text(500),
  photoId: orNone(id),
  requestId,
});

export const paymentMethodApi = {
  list: route({
    method: 'GET',
    path: '/payment-methods',
    summary: 'The ways in which the office takes payment',
    access: 'member',
    reply: pageOf(paymentMethodSchema),
  }),
  create: route({
    method: 'POST',
    path: '/payment-methods',
    summary: 'Add a payment method',
    access: 'bills.manage',
    body: paymentMethodInput,
    reply: paymentMethodSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/payment-methods/:id',
    summary: 'Change a payment method',
    access: 'bills.manage',
    body: paymentMethodInput,
    reply: paymentMethodSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/payment-methods/:id',
    summary: 'Remove a payment method',
    access: 'bills.manage',
    reply: done,
  }),
};

/** Why a bill in each state cannot take the step that was asked for. */
export const billStateProblems = {
  unpaid: problem(
    409,
    'bill_unpaid',
    'This bill is unpaid and has no claim',
    '该账单未缴费，也没有待确认的申报',
  ),
  claimed: problem(
    409,
    'bill_claimed',
    'This bill has a claim. Confirm it or turn it down first',
    '该账单有待确认的缴费申报，请先确认或驳回',
  ),
  paid: problem(409, 'bill_paid', 'This bill is already paid', '该账单已缴清'),
  void: problem(409, 'bill_void', 'This bill has been voided', '该账单已作废'),
};

export const billProblems = {
  exists: problem(
    409,
    'bill_exists',
    'This unit already has a bill for that item and period',
    '该房屋在此账期已有同一项目的账单',
  ),
  tooManyMethods: problem(
    409,
    'too_many_payment_methods',
    `A community can have ${billLimits.paymentMethods} payment methods`,
    `每个小区最多 ${billLimits.paymentMethods} 种缴费方式`,
  ),
};
