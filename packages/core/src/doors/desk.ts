import { z } from 'zod';
import { calendarDate, id, instant, instantInput, optionalText, requestId, typedNumber } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { titles } from '../people/permissions';
import { unitAddressSchema } from '../people/units';
import { phrase, type Phrase } from '../phrase';
import { doorKinds } from './access';
import { eventFilter } from './api';
import { doorAlarms, doorContacts } from './health';
import type { AccessMethod, AccessResult } from './outcomes';

export const DEFAULT_RETENTION_DAYS = 180;
export const MAX_EXPORTED_EVENTS = 100_000;

export const methodNames: Record<AccessMethod, Phrase> = {
  app: phrase('App', '应用'),
  ble: phrase('Bluetooth', '蓝牙'),
  code: phrase('Code', '扫码'),
  intercom: phrase('Intercom', '对讲'),
};

export const resultNames: Record<AccessResult, Phrase> = {
  ok: phrase('Opened', '已开门'),
  denied: phrase('Refused', '已拒绝'),
  fail: phrase('Failed', '失败'),
};

/** A deleted account keeps its rows in the log, with no name. */
export const nameless = phrase('Former member', '已注销用户');

export const boardDoorSchema = z.object({
  id,
  name: z.string(),
  kind: z.enum(doorKinds),
  /** `offline` also when its gateway is away. */
  alarm: z.enum(doorAlarms).nullable(),
  /** When the alarm began, or for an offline door when it was last heard from. */
  since: instant.nullable(),
  contact: z.enum(doorContacts).nullable(),
  /** Removals that its gateway has yet to confirm. */
  pendingRemovals: z.number(),
  clockFault: z.boolean(),
  /** Always null for a home. */
  lastEntryAt: instant.nullable(),
});
export type BoardDoor = z.output<typeof boardDoorSchema>;

export const deskPersonSchema = z.object({
  /** The membership. */
  id,
  userId: id,
  name: z.string(),
  /** The last four digits, which is enough to check a caller. */
  phoneEnding: z.string().nullable(),
  unit: unitAddressSchema.nullable(),
  title: z.enum(titles).nullable(),
});
export type DeskPerson = z.output<typeof deskPersonSchema>;

export const openingGrounds = ['member', 'unit', 'building', 'entrance', 'staff'] as const;
export type OpeningGround = (typeof openingGrounds)[number];

export const retentionInput = z.object({ days: typedNumber(z.number().int().min(7).max(1095)) });
const retentionSchema = z.object({ days: z.number() });
const search = optionalText(60).optional();

export const deskApi = {
  board: route({
    method: 'GET',
    path: '/door-board',
    summary:
      'Doors with their health, those in trouble first. A home is listed only in trouble, or by search',
    access: 'doors.watch',
    query: pageQuery.extend({ search }),
    reply: pageOf(boardDoorSchema),
  }),
  entriesByHour: route({
    method: 'GET',
    path: '/access-events/by-hour',
    summary: 'Openings in each hour of a day, today by default. Households’ use of their homes is left out',
    access: 'log.read',
    query: z.object({ date: calendarDate.optional() }),
    reply: z.object({ date: calendarDate, hours: z.array(z.number()).length(24) }),
  }),
  exportLog: route({
    method: 'GET',
    path: '/access-events/export',
    summary: 'The filtered access log as CSV for Excel. Each export is audited',
    access: 'log.export',
    query: eventFilter,
    reply: 'file',
  }),
  retention: route({
    method: 'GET',
    path: '/log-retention',
    summary: 'For how many days the access log is kept',
    access: 'member',
    reply: retentionSchema,
  }),
  setRetention: route({
    method: 'PUT',
    path: '/log-retention',
    summary: 'Set for how many days the access log is kept',
    access: 'community.manage',
    body: retentionInput,
    reply: retentionSchema,
  }),
  openers: route({
    method: 'GET',
    path: '/doors/:id/openers',
    summary: 'Who can open a door, and why',
    access: 'log.read',
    query: pageQuery.extend({ search }),
    reply: pageOf(deskPersonSchema.extend({ ground: z.enum(openingGrounds) })),
  }),
  findPeople: route({
    method: 'GET',
    path: '/door-desk/people',
    summary: 'Find active members by name, pinyin, phone or unit. Answers the best 30',
    access: 'doors.assist',
    query: z.object({ search }),
    reply: pageOf(deskPersonSchema),
  }),
  doorsFor: route({
    method: 'GET',
    path: '/door-desk/people/:id/doors',
    summary: 'The doors that staff may open for a membership: those it admits to, except homes',
    access: 'doors.assist',
    query: pageQuery,
    reply: pageOf(boardDoorSchema.pick({ id: true, name: true, kind: true })),
  }),
  assist: route({
    method: 'POST',
    path: '/doors/:id/assist',
    summary: 'Open a door for a member, and record for whom. Answers as an unlock does',
    access: 'doors.assist',
    body: z.object({ membershipId: id, requestId, tappedAt: instantInput.optional() }),
    reply: z.object({ result: z.literal('ok') }),
    // The access log is its record.
    unaudited: true,
  }),
};

export const deskProblems = {
  notTheirDoor: problem(403, 'not_their_door', 'This person may not use this door', '此人没有该门的通行权限'),
  exportTooLarge: problem(
    400,
    'export_too_large',
    'An export holds up to 100,000 entries. Choose fewer days',
    '每次最多导出 100,000 条记录，请缩小日期范围',
  ),
};
