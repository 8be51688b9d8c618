import { z } from 'zod';
import { because, done, id, instant, orNone, requestId, text, typedNumber } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { accessMethods, accessResults } from '../doors/outcomes';

export const MAX_WARDS = 10;
export const SHOWN_EVENTS = 20;
export const silenceHours = typedNumber(z.number().int().min(6).max(72));

/** What guardianship and Smart Care both record of a person's agreement. */
export const consentSchema = z.object({
  status: z.enum(['pending', 'active']),
  consentBy: id.nullable(),
  consentByName: z.string().nullable(),
  consentAt: instant.nullable(),
  /** The caller is the person, or the head of the household of someone with no account. */
  mayConsent: z.boolean(),
});
export type Consent = z.output<typeof consentSchema>;

const wardEventSchema = z.object({
  id,
  doorName: z.string(),
  method: z.enum(accessMethods),
  result: z.enum(accessResults),
  at: instant,
});
export type WardEvent = z.output<typeof wardEventSchema>;

const linkSchema = consentSchema.extend({
  id,
  guardianId: id,
  guardianName: z.string(),
  /** Until the ward accepts, a request made by address shows its maker no id, and that address as the name. */
  wardId: id.nullable(),
  wardName: z.string(),
  silenceHours: z.number(),
  /** Only what happened since the ward accepted, and only for the guardian and the ward. */
  lastEvent: wardEventSchema.nullable(),
});
export type GuardianLink = z.output<typeof linkSchema>;

export const linkInput = z
  .object({
    wardId: orNone(id),
    /** The ward's phone number or e-mail address, in place of `wardId`. */
    to: orNone(text(254)),
    silenceHours,
    requestId,
  })
  .refine(
    ({ wardId, to }) => wardId !== null || to !== null,
    because('Choose a person, or enter their phone number or e-mail', '请选择家人，或输入其手机号或邮箱', [
      'to',
    ]),
  );

export const linkChange = z.object({ silenceHours });

export const guardianApi = {
  list: route({
    method: 'GET',
    path: '/guardian-links',
    summary: 'Whom the caller watches over, who watches over them, and requests that they may answer',
    access: 'member',
    query: pageQuery,
    reply: pageOf(linkSchema),
  }),
  create: route({
    method: 'POST',
    path: '/guardian-links',
    summary: 'Ask to watch over a member',
    access: 'member',
    body: linkInput,
    reply: linkSchema,
  }),
  accept: route({
    method: 'POST',
    path: '/guardian-links/:id/accept',
    summary: 'Agree to be watched over, or agree as head of the household for someone with no account',
    access: 'member',
    reply: linkSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/guardian-links/:id',
    summary: 'Set after how many hours without access the guardian is alerted',
    access: 'member',
    body: linkChange,
    reply: linkSchema,
  }),
  end: route({
    method: 'DELETE',
    path: '/guardian-links/:id',
    summary: 'Decline, withdraw or end a link, from either side',
    access: 'member',
    reply: done,
  }),
  events: route({
    method: 'GET',
    path: '/guardian-links/:id/events',
    summary: 'The ward’s last access events since they accepted',
    access: 'member',
    reply: pageOf(wardEventSchema),
  }),
};

export const guardianProblems = {
  exists: problem(409, 'already_linked', 'You have already asked this person', '您已向对方发出过守护请求'),
  tooMany: problem(
    409,
    'too_many_wards',
    `You can watch over at most ${MAX_WARDS} people`,
    `最多可守护 ${MAX_WARDS} 人`,
  ),
  notTheirsToGive: problem(
    403,
    'consent_not_yours',
    'Only the person can agree, or the head of the household for someone with no account',
    '须由本人同意；没有账号的家人由户主决定',
  ),
  notGuardian: problem(403, 'not_guardian', 'Only the guardian can change this', '只有守护人可以修改'),
};
