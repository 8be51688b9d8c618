import { z } from 'zod';
import { done } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { invitationSchema, inviteeInput } from './invitations';
import { memberSchema } from './memberships';
import { titles } from './permissions';
import { lastDayInput } from './terms';

export const postInput = z.object({ title: z.enum(titles), lastDay: lastDayInput });
export const staffInvitationInput = inviteeInput.extend(postInput.shape);

export const staffApi = {
  list: route({
    method: 'GET',
    path: '/staff',
    summary: 'The community’s staff, longest-serving first',
    access: 'staff.manage',
    query: pageQuery,
    reply: pageOf(memberSchema),
  }),
  update: route({
    method: 'PUT',
    path: '/staff/:id',
    summary: 'Change a colleague’s title or last day',
    access: 'staff.manage',
    body: postInput,
    reply: memberSchema,
  }),
  invitations: route({
    method: 'GET',
    path: '/staff-invitations',
    summary: 'Invitations to the staff that await an answer',
    access: 'staff.manage',
    query: pageQuery,
    reply: pageOf(invitationSchema),
  }),
  invite: route({
    method: 'POST',
    path: '/staff-invitations',
    summary: 'Invite someone to the staff. It replaces an earlier invitation to that address',
    access: 'staff.manage',
    body: staffInvitationInput,
    reply: invitationSchema,
  }),
  cancelInvitation: route({
    method: 'DELETE',
    path: '/staff-invitations/:id',
    summary: 'Cancel an invitation to the staff',
    access: 'staff.manage',
    reply: done,
  }),
};

export const staffProblems = {
  aboveOwnTitle: problem(
    403,
    'outranked',
    'You cannot grant a title above your own',
    '不能授予高于自己的职务',
  ),
};
