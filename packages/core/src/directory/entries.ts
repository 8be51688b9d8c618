import { z } from 'zod';
import { calendarDate, done, id, instant, optionalText, timeOfDay } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { route } from '../api/route';
import { phrase, type Phrase } from '../phrase';
import { DAY } from '../time';
import { weeklyHoursSchema } from '../weekly-hours';

export const categories = [
  'office',
  'security',
  'repairs',
  'utilities',
  'health',
  'emergency',
  'other',
] as const;
export type Category = (typeof categories)[number];

export const categoryNames: Record<Category, Phrase> = {
  office: phrase('Office', '物业'),
  security: phrase('Security', '安保'),
  repairs: phrase('Repairs', '维修'),
  utilities: phrase('Utilities', '公用事业'),
  health: phrase('Health', '医疗'),
  emergency: phrase('Emergency', '紧急'),
  other: phrase('Other', '其他'),
};

/** All that a dial link may ever be. The comma is the pause before an extension. */
export const DIAL_LINK = /^tel:\+?\d{3,17}(,\d{1,6})?$/;

const dialable = z.object({
  number: z.string(),
  extension: z.string().nullable(),
  dial: z.string().regex(DIAL_LINK),
});
export type Dialable = z.output<typeof dialable>;

const lineSchema = dialable.extend({ name: z.string(), membersOnly: z.boolean() });
export type Line = z.output<typeof lineSchema>;

const shiftSchema = lineSchema.extend({ hours: weeklyHoursSchema });
export type Shift = z.output<typeof shiftSchema>;

/** From `first` to `last` inclusive, these times replace the weekly hours. Without times, it is closed. */
const holidaySchema = z.object({
  first: calendarDate,
  last: calendarDate,
  from: timeOfDay.nullable(),
  to: timeOfDay.nullable(),
});
export type Holiday = z.output<typeof holidaySchema>;

export const servicePhoneSchema = dialable.extend({
  id,
  communityId: id,
  label: z.string(),
  /** The label's syllables, separated by spaces, so that phones need no dictionary. */
  pinyin: z.string(),
  category: z.enum(categories),
  note: z.string(),
  otherNumbers: z.array(lineSchema),
  /** Empty for a line that always answers. */
  hours: weeklyHoursSchema,
  holidays: z.array(holidaySchema),
  /** While the entry is open, the first shift under way supplies the number. */
  rota: z.array(shiftSchema),
  fallbackId: id.nullable(),
  /** Empty for the whole community. */
  buildings: z.array(z.string()),
  emergency: z.boolean(),
  membersOnly: z.boolean(),
  order: z.number(),
  checkedAt: instant,
});
export type ServicePhone = z.output<typeof servicePhoneSchema>;

export function numberLabel({ number, extension }: Pick<Dialable, 'number' | 'extension'>): Phrase {
  return extension
    ? phrase(`${number} ext. ${extension}`, `${number} 转 ${extension}`)
    : phrase(number, number);
}

export function linesOf(entry: Dialable & Pick<ServicePhone, 'otherNumbers' | 'rota'>): Dialable[] {
  return [entry, ...entry.otherNumbers, ...entry.rota];
}

export const CHECK_EVERY = 180 * DAY;

export function isDueForCheck({ checkedAt }: ServicePhone, now: number): boolean {
  return Date.parse(checkedAt) + CHECK_EVERY <= now;
}

export const reportReasons = ['wrong_number', 'no_answer', 'wrong_hours'] as const;
export type ReportReason = (typeof reportReasons)[number];

export const reportReasonNames: Record<ReportReason, Phrase> = {
  wrong_number: phrase('Wrong number', '号码有误'),
  no_answer: phrase('Nobody answers', '无人接听'),
  wrong_hours: phrase('Wrong hours', '时间有误'),
};

export const reportInput = z.object({
  reason: z.enum(reportReasons).default('wrong_number'),
  note: optionalText(200).default(''),
});

/** What every member uses. Home loads this at start, so staff routes and the number reader are in `manage.ts`. */
export const directoryApi = {
  list: route({
    method: 'GET',
    path: '/service-phones',
    summary: 'The service phones that the caller may see, in order. Honours If-None-Match',
    access: 'applicant',
    query: pageQuery,
    reply: pageOf(servicePhoneSchema),
  }),
  report: route({
    method: 'POST',
    path: '/service-phones/:id/report',
    summary: 'Tell the office that an entry is wrong',
    access: 'applicant',
    body: reportInput,
    reply: done,
  }),
};
