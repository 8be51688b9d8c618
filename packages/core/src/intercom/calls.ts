import { z } from 'zod';
import { done, id, instant, instantInput, phraseSchema, requestId } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { refusalFor } from '../doors/outcomes';
import { problem, type Problem } from '../api/problem';
import { route } from '../api/route';
import { streamLinkSchema } from '../streams/api';
import { callStatuses } from './status';

/** Who is rung. Door stations call homes and the gatehouse, and residents call their steward. */
export const callKinds = ['home', 'gatehouse', 'steward'] as const;
export type CallKind = (typeof callKinds)[number];

const intercomCallSchema = z.object({
  id,
  communityId: id,
  kind: z.enum(callKinds),
  doorId: id.nullable(),
  unitId: id.nullable(),
  roomId: id,
  status: z.enum(callStatuses),
  startedAt: instant,
  /** When it ended, or when it will if nothing else happens. */
  endsAt: instant,
  isOutgoing: z.boolean(),
  /** The door or person at the other end. */
  otherEnd: phraseSchema,
  answeredBy: z.string().nullable(),
});
export type IntercomCall = z.output<typeof intercomCallSchema>;

export const callApi = {
  history: route({
    method: 'GET',
    path: '/intercom/calls',
    summary: 'Calls to the caller’s household or desk, and calls that they made, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(intercomCallSchema),
  }),
  current: route({
    method: 'GET',
    path: '/intercom/current',
    summary: 'The calls that ring for this phone, or that it is in, in any community',
    access: 'signedIn',
    reply: pageOf(intercomCallSchema),
  }),
  callSteward: route({
    method: 'POST',
    path: '/intercom/calls',
    summary: 'Ring the steward of one of the caller’s homes',
    access: 'resident',
    body: z.object({ unitId: id.optional(), requestId }),
    reply: intercomCallSchema,
  }),
  link: route({
    method: 'POST',
    path: '/intercom/calls/:id/link',
    summary: 'A link, good for a minute, to the stream page in this call’s room',
    access: 'member',
    reply: streamLinkSchema,
  }),
  answer: route({
    method: 'POST',
    path: '/intercom/calls/:id/answer',
    summary: 'Answer a call. The first answer stops the other phones',
    access: 'member',
    reply: intercomCallSchema,
  }),
  open: route({
    method: 'POST',
    path: '/intercom/calls/:id/open',
    summary: 'Open the door that is calling, under the same rules and deadline as any unlock',
    access: 'member',
    body: z.object({ requestId, tappedAt: instantInput.optional() }),
    reply: z.object({ result: z.literal('ok') }),
  }),
  hangUp: route({
    method: 'POST',
    path: '/intercom/calls/:id/hang-up',
    summary: 'End a call, answered or not',
    access: 'member',
    reply: done,
  }),
};

export const callProblems = {
  over: (): Problem => refusalFor('call_over'),
  taken: problem(409, 'call_taken', 'This call was answered on another phone', '该呼叫已在其他手机上接听'),
  notToYou: problem(409, 'call_outgoing', 'You cannot answer your own call', '不能接听自己发起的呼叫'),
  noDoor: problem(409, 'call_has_no_door', 'This call is not from a door', '该呼叫并非来自门口机'),
  noSteward: problem(409, 'no_steward', 'Your home has no steward to call', '您的房屋暂无可呼叫的管家'),
};
