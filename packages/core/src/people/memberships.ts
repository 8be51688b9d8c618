import { z } from 'zod';
import { done, id, instant, optionalText, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { phrase, type Phrase } from '../phrase';
import { titleNames, titles } from './permissions';
import { unitAddressSchema } from './units';

export const roles = ['resident', 'family', 'staff'] as const;
export type Role = (typeof roles)[number];
export const tenures = ['owner', 'tenant'] as const;
export type Tenure = (typeof tenures)[number];
export const membershipStatuses = ['pending', 'active', 'rejected', 'removed'] as const;
export type MembershipStatus = (typeof membershipStatuses)[number];

export const membershipSchema = z.object({
  id,
  communityId: id,
  userId: id,
  unitId: id.nullable(),
  unit: unitAddressSchema.nullable(),
  role: z.enum(roles),
  title: z.enum(titles).nullable(),
  tenure: z.enum(tenures).nullable(),
  isHead: z.boolean(),
  /** False for an owner who has let the whole home. */
  livesHere: z.boolean(),
  status: z.enum(membershipStatuses),
  proofUrl: z.string().nullable(),
  rejectionReason: z.string().nullable(),
  createdAt: instant,
  endsAt: instant.nullable(),
});
export type Membership = z.output<typeof membershipSchema>;

/** A membership with the person behind it, as staff see it. */
export const memberSchema = membershipSchema.extend({
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
});
export type Member = z.output<typeof memberSchema>;

export const livesAsNames = {
  owner: phrase('Owner', '业主'),
  tenant: phrase('Tenant', '租户'),
  family: phrase('Family', '家属'),
};

export const livesAsSchema = z.enum([...tenures, 'family']);
export type LivesAs = z.output<typeof livesAsSchema>;

export function standingAs(livesAs: LivesAs): Pick<Membership, 'role' | 'tenure'> {
  return livesAs === 'family' ? { role: 'family', tenure: null } : { role: 'resident', tenure: livesAs };
}

export function roleName({ title, tenure }: Pick<Membership, 'title' | 'tenure'>): Phrase {
  return title ? titleNames[title] : livesAsNames[tenure ?? 'family'];
}

export const personName = text(60);

export const applicationInput = z.object({
  unitId: id,
  name: personName,
  livesAs: livesAsSchema,
  proofId: id,
});

export const rejectionInput = z.object({ reason: text(300) });

export const membershipApi = {
  apply: route({
    method: 'POST',
    path: '/communities/:id/memberships',
    summary: 'Ask to join a home',
    access: 'signedIn',
    body: applicationInput,
    reply: membershipSchema,
  }),
  withdraw: route({
    method: 'POST',
    path: '/memberships/:id/withdraw',
    summary: 'Withdraw one’s own pending or rejected application',
    access: 'signedIn',
    reply: membershipSchema,
  }),
  list: route({
    method: 'GET',
    path: '/memberships',
    summary: 'Members and applicants, oldest first',
    access: 'people.manage',
    query: pageQuery.extend({
      status: z.enum(membershipStatuses).default('active'),
      unitId: id.optional(),
      search: optionalText(60).optional(),
    }),
    reply: pageOf(memberSchema),
  }),
  get: route({
    method: 'GET',
    path: '/memberships/:id',
    summary: 'One member or applicant',
    access: 'people.manage',
    reply: memberSchema,
  }),
  approve: route({
    method: 'POST',
    path: '/memberships/:id/approve',
    summary: 'Approve an application',
    access: 'people.manage',
    reply: memberSchema,
  }),
  reject: route({
    method: 'POST',
    path: '/memberships/:id/reject',
    summary: 'Reject an application, with a reason that the applicant sees',
    access: 'people.manage',
    body: rejectionInput,
    reply: memberSchema,
  }),
  remove: route({
    method: 'POST',
    path: '/memberships/:id/remove',
    summary: 'End a membership and all access that came with it',
    access: 'people.manage',
    reply: memberSchema,
  }),
  erase: route({
    method: 'POST',
    path: '/memberships/:id/erase',
    summary: 'Erase a former member who had no smartphone, as deleting an account would',
    access: 'people.manage',
    reply: done,
  }),
};

export const membershipProblems = {
  notErasable: problem(
    409,
    'not_erasable',
    'The office can erase only someone who has left and who never had a sign-in',
    '物业只能清除已迁出且没有登录账号的人员',
  ),
  alreadyMember: problem(
    409,
    'already_member',
    'There is already a membership or application for this home',
    '该房屋已有您的成员身份或申请',
  ),
  alreadyDecided: problem(409, 'already_decided', 'Someone has already dealt with this', '该事项已被处理'),
  ownApplication: problem(
    403,
    'own_application',
    'A colleague must decide your own application',
    '您自己的申请须由同事审核',
  ),
  ownMembership: problem(
    403,
    'own_membership',
    'A colleague must change your own membership',
    '您自己的身份须由同事更改',
  ),
  outranked: problem(403, 'outranked', 'That person’s title is above yours', '对方的职务高于您'),
  lastAdmin: problem(409, 'last_admin', 'The community needs at least one admin', '小区至少需要一名管理员'),
  tooManyApplications: problem(
    409,
    'too_many_applications',
    'You have 20 applications waiting. Withdraw one first',
    '您已有 20 个待审核申请，请先撤回一个',
  ),
};
