import { z } from 'zod';
import { signInAddress } from '../accounts/address';
import { done, id, instant } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { DAY } from '../time';
import { membershipSchema, personName } from './memberships';
import { titles } from './permissions';
import { unitAddressSchema } from './units';

export const INVITATION_LIFETIME = 14 * DAY;

/** An offer of a title, or else of a place in a household. It grants nothing until it is accepted. */
export const invitationSchema = z.object({
  id,
  communityId: id,
  communityName: z.string(),
  inviterName: z.string(),
  to: z.string(),
  name: z.string(),
  title: z.enum(titles).nullable(),
  unit: unitAddressSchema.nullable(),
  /** When the membership would end. */
  endsAt: instant.nullable(),
  expiresAt: instant,
});
export type Invitation = z.output<typeof invitationSchema>;

export const inviteeInput = z.object({ name: personName, to: signInAddress });

export const invitationApi = {
  mine: route({
    method: 'GET',
    path: '/me/invitations',
    summary: 'Invitations to the caller’s phone number or e-mail',
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(invitationSchema),
  }),
  accept: route({
    method: 'POST',
    path: '/invitations/:id/accept',
    summary: 'Accept an invitation, and be active at once',
    access: 'signedIn',
    reply: membershipSchema,
  }),
  decline: route({
    method: 'POST',
    path: '/invitations/:id/decline',
    summary: 'Decline an invitation',
    access: 'signedIn',
    reply: done,
  }),
};

export const invitationProblems = {
  alreadyIn: problem(409, 'already_member', 'That person is already a member', '对方已是成员'),
};
