import { z } from 'zod';
import { because, id, instant, instantInput, orNone, refuse, requestId, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { Problem, problem, problems } from '../api/problem';
import { route } from '../api/route';
import { phrase } from '../phrase';
import { DAY, HOUR } from '../time';
import { typedPlate } from '../vehicles/plate';
import { passStatuses } from './status';

export const MAX_ACTIVE_PASSES = 10;
export const MAX_PASS_HOURS = 24;
export const MAX_PASS_DOORS = 20;
export const MAX_PASS_LEAD = 366 * DAY;

export const passSchema = z.object({
  id,
  hostId: id,
  unitId: id,
  visitorName: z.string(),
  plate: z.string().nullable(),
  doorIds: z.array(id),
  /** Those of `doorIds` that are still in service. One that is offline may not know of the pass, or of its end. */
  doors: z.array(z.object({ id, name: z.string(), online: z.boolean() })),
  validFrom: instant,
  validTo: instant,
  /** `validTo`, or earlier once a single visit has begun or the pass is revoked. */
  worksUntil: instant,
  code: z.string(),
  pin: z.string(),
  /** A page for the visitor, which needs no app or account. */
  url: z.string(),
  status: z.enum(passStatuses),
  allowsReentry: z.boolean(),
  firstUsedAt: instant.nullable(),
  createdAt: instant,
});
export type Pass = z.output<typeof passSchema>;

/** The fields that the app's form shares with the request. */
export const passDetails = z.object({
  visitorName: text(60),
  plate: orNone(typedPlate),
  doorIds: z
    .array(id)
    .max(MAX_PASS_DOORS)
    .refine(ids => ids.length > 0, because('Choose at least one door', '请至少选择一个门'))
    .transform(ids => [...new Set(ids)]),
  allowsReentry: z.boolean().default(false),
});

export const passInput = passDetails
  .extend({ requestId, validFrom: instantInput, validTo: instantInput })
  .superRefine(({ validFrom, validTo }, context) => {
    if (validTo <= validFrom)
      refuse(context, phrase('A pass must end after it starts', '结束时间须晚于开始时间'), ['validTo']);
    if (validTo - validFrom > MAX_PASS_HOURS * HOUR)
      refuse(context, phrase('A pass lasts at most 24 hours', '通行证最长 24 小时'), ['validTo']);
  });
export type PassInput = z.output<typeof passInput>;

export const passApi = {
  create: route({
    method: 'POST',
    path: '/passes',
    summary: 'Invite a visitor through some of the caller’s doors, for up to 24 hours',
    access: 'resident',
    body: passInput,
    reply: passSchema,
  }),
  list: route({
    method: 'GET',
    path: '/passes',
    summary: 'The caller’s passes, newest first',
    access: 'member',
    query: pageQuery.extend({ status: z.enum(passStatuses).optional() }),
    reply: pageOf(passSchema),
  }),
  get: route({
    method: 'GET',
    path: '/passes/:id',
    summary: 'One of the caller’s passes',
    access: 'member',
    reply: passSchema,
  }),
  revoke: route({
    method: 'POST',
    path: '/passes/:id/revoke',
    summary: 'End a pass now. One that has already ended is left as it is',
    access: 'member',
    reply: passSchema,
  }),
  page: route({
    method: 'GET',
    path: '/visit/:code',
    summary: 'The visitor’s page, as HTML',
    access: 'public',
    reply: 'file',
  }),
};

export const passProblems = {
  tooMany: problem(
    409,
    'too_many_passes',
    `You already have ${MAX_ACTIVE_PASSES} active passes. Revoke one first`,
    `您已有 ${MAX_ACTIVE_PASSES} 张有效通行证，请先撤销一张`,
  ),
  notLivingHere: problem(
    403,
    'not_living_here',
    'Only people who live here can invite visitors',
    '只有在此居住的住户可以邀请访客',
  ),
  notYourDoor: (): Problem =>
    new Problem(
      403,
      'not_your_door',
      phrase('A pass can open only the doors that your home opens', '通行证只能开启您的房屋有权限的门'),
      { field: 'doorIds' },
    ),
  alreadyOver: (): Problem =>
    problems.invalid('validTo', phrase('That time has already passed', '该时段已经过去')),
  tooFarAhead: (): Problem =>
    problems.invalid('validFrom', phrase('A pass must start within a year', '通行证须在一年内开始')),
};
