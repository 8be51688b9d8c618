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
  timeOfDay,
} from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { importRoute } from '../imports/api';
import { buildingName } from '../people/units';
import { week, weeklyHoursSchema } from '../weekly-hours';
import { categories, reportReasons, servicePhoneSchema, type Dialable } from './entries';
import { readNumber } from './numbers';

export const MAX_ENTRIES = 2000;
export const listLimits = { otherNumbers: 5, rota: 21, holidays: 40 };

const typedLine = {
  number: text(60),
  extension: orNone(optionalText(20)).default(null),
  /** Left out, it is true for a mobile number. */
  membersOnly: z.boolean().nullish(),
};
type TypedLine = z.output<z.ZodObject<typeof typedLine>>;

function tidied<Typed extends TypedLine>(
  { number, extension, membersOnly, ...rest }: Typed,
  context: z.RefinementCtx,
): Omit<Typed, keyof TypedLine> & Dialable & { membersOnly: boolean } {
  const reading = readNumber(number, extension);
  if ('refusal' in reading) return refuse(context, reading.refusal, ['number']);
  const { kind, ...dialable } = reading;
  return { ...rest, ...dialable, membersOnly: membersOnly ?? kind === 'mobile' };
}

const hours = weeklyHoursSchema.transform(spans =>
  spans.map(span => ({ ...span, days: week.filter(day => span.days.includes(day)) })),
);

// A spreadsheet cell holds one line a row, with bars between its parts.
const lineName = optionalText(30)
  .refine(name => !/[|\n\r]/.test(name.normalize('NFKC')), because('Cannot contain |', '不能包含 |'))
  .default('');

const holidayInput = z
  .object({ first: calendarDate, last: calendarDate, from: orNone(timeOfDay), to: orNone(timeOfDay) })
  .refine(
    ({ first, last }) => first <= last,
    because('Cannot be before the first day', '不能早于开始日期', ['last']),
  )
  .refine(
    ({ from, to }) => !from === !to,
    because('Give both times, or neither', '请同时填写起止时间', ['to']),
  );

export const entryFields = {
  ...typedLine,
  label: text(60)
    .overwrite(label => label.replace(/\s+/g, ' '))
    .refine(
      label => !/\p{Cc}/u.test(label),
      because('Contains a character that is not text', '含有无效字符'),
    ),
  category: z.enum(categories).default('other'),
  note: optionalText(200).default(''),
  otherNumbers: z
    .array(z.object({ ...typedLine, name: lineName }).transform(tidied))
    .max(listLimits.otherNumbers)
    .default([]),
  hours: hours.default([]),
  holidays: z.array(holidayInput).max(listLimits.holidays).default([]),
  rota: z
    .array(
      z
        .object({
          ...typedLine,
          name: lineName,
          hours: hours.refine(spans => spans.length > 0, because('Add the shift’s hours', '请添加值班时段')),
        })
        .transform(tidied),
    )
    .max(listLimits.rota)
    .default([]),
  fallbackId: orNone(id).default(null),
  buildings: z
    .array(buildingName)
    .max(100)
    .transform(names => [...new Set(names)])
    .default([]),
  emergency: z.boolean().default(false),
};

export const entryInput = z.object({ ...entryFields, requestId }).transform(tidied);
export type EntryInput = z.input<typeof entryInput>;
export type EntryDetails = Omit<z.output<typeof entryInput>, 'requestId'>;

const phoneReportSchema = z.object({
  id,
  phoneId: id,
  reporter: z.string(),
  reason: z.enum(reportReasons),
  note: z.string(),
  createdAt: instant,
});
export type PhoneReport = z.output<typeof phoneReportSchema>;

const access = 'directory.manage';

export const directoryManageApi = {
  create: route({
    method: 'POST',
    path: '/service-phones',
    summary: 'Add a service phone',
    access,
    body: entryInput,
    reply: servicePhoneSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/service-phones/:id',
    summary: 'Replace an entry. A change of its numbers or hours closes its reports',
    access,
    body: entryInput,
    reply: servicePhoneSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/service-phones/:id',
    summary: 'Delete an entry',
    access,
    reply: done,
  }),
  move: route({
    method: 'POST',
    path: '/service-phones/:id/move',
    summary: 'Move an entry within the list',
    access,
    body: z.object({ to: z.enum(['top', 'up', 'down']) }),
    reply: done,
  }),
  check: route({
    method: 'POST',
    path: '/service-phones/:id/check',
    summary: 'Note that an entry was checked and is right, which closes its reports',
    access,
    reply: done,
  }),
  addStarters: route({
    method: 'POST',
    path: '/service-phones/starter-set',
    summary: 'Add the national numbers that the directory lacks',
    access,
    reply: z.object({ created: z.number() }),
  }),
  reports: route({
    method: 'GET',
    path: '/service-phone-reports',
    summary: 'Open wrong-number reports, oldest first',
    access,
    query: pageQuery,
    reply: pageOf(phoneReportSchema),
  }),
  import: importRoute('service-phones', access),
  export: route({
    method: 'GET',
    path: '/service-phones/export',
    summary: 'The directory as a spreadsheet that the import reads back',
    access,
    query: z.object({ format: z.enum(['xlsx', 'csv']).default('xlsx') }),
    reply: 'file',
  }),
  lobbySheet: route({
    method: 'GET',
    path: '/service-phones/lobby-sheet',
    summary: 'A page to print for a lobby, without members-only numbers',
    access,
    query: z.object({ building: orNone(buildingName) }),
    reply: 'file',
  }),
};

export const directoryProblems = {
  full: problem(
    409,
    'directory_full',
    `A directory holds at most ${MAX_ENTRIES} entries`,
    `电话簿最多收录 ${MAX_ENTRIES} 条`,
  ),
};
