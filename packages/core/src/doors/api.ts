import { z } from 'zod';
import { calendarDate, id, instant, instantInput, requestId } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { doorKinds } from './access';
import { accessMethods, accessReasons, accessResults } from './outcomes';

export const doorSchema = z.object({
  id,
  communityId: id,
  name: z.string(),
  kind: z.enum(doorKinds),
  /** Names the relay without giving away its address. */
  deviceId: z.string(),
  bleId: z.string().nullable(),
  /** A home door's unit. A shared door's units are given only in its set-up. */
  unitIds: z.array(id),
  online: z.boolean(),
  simulated: z.boolean(),
});
export type Door = z.output<typeof doorSchema>;

export const accessEventSchema = z.object({
  id,
  doorId: id,
  doorName: z.string(),
  userId: id.nullable(),
  userName: z.string().nullable(),
  passId: id.nullable(),
  /** Null too once the host has deleted their account. */
  visitorName: z.string().nullable(),
  /** Whom a member of staff opened for. */
  openedFor: z.string().nullable(),
  method: z.enum(accessMethods),
  result: z.enum(accessResults),
  reason: z.enum(accessReasons),
  at: instant,
});
export type AccessEvent = z.output<typeof accessEventSchema>;

export const eventFilter = z.object({
  doorId: id.optional(),
  /** Also matches their visitors, and doors that staff opened for them. */
  userId: id.optional(),
  result: z.enum(accessResults).optional(),
  /** The first and last day, in the community's time zone. */
  from: calendarDate.optional(),
  to: calendarDate.optional(),
});
export type EventFilter = z.output<typeof eventFilter>;

export const doorApi = {
  mine: route({
    method: 'GET',
    path: '/doors',
    summary: 'The doors that the caller may open',
    access: 'member',
    query: pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(200) }),
    reply: pageOf(doorSchema),
  }),
  unlock: route({
    method: 'POST',
    path: '/doors/:id/unlock',
    summary:
      'Open a door. Answers once its controller has acknowledged, or with 504 eight seconds after the tap',
    // Open to former and waiting members so that their refused attempts are logged too.
    access: 'signedIn',
    body: z.object({ requestId, tappedAt: instantInput.optional() }),
    reply: z.object({ result: z.literal('ok') }),
  }),
  events: route({
    method: 'GET',
    path: '/access-events',
    summary:
      'Door history, newest first: the caller’s and their visitors’, or for staff the community’s except use of homes',
    access: 'member',
    query: pageQuery.extend({ ...eventFilter.shape, mine: z.stringbool().optional() }),
    reply: pageOf(accessEventSchema),
  }),
};

export const unlockProblems = {
  requestReused: problem(
    409,
    'request_reused',
    'That request id was used for another door',
    '该请求编号已用于其他门',
  ),
};
