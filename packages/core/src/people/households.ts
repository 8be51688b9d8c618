import { z } from 'zod';
import { done, id, requestId } from '../api/fields';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { invitationSchema, inviteeInput } from './invitations';
import { memberSchema, membershipSchema, personName, tenures } from './memberships';
import { lastDayInput } from './terms';
import { unitAddressSchema } from './units';

/** Members and open invitations together. */
export const MAX_HOUSEHOLD = 20;

/** A member as their household sees them: no phone number, e-mail or proof. */
export const housemateSchema = membershipSchema
  .pick({ id: true, userId: true, role: true, title: true, tenure: true, isHead: true })
  .extend({
    livesHere: z.boolean(),
    endsAt: membershipSchema.shape.endsAt,
    name: z.string(),
    /** False for someone with no smartphone. */
    signsIn: z.boolean(),
  });
export type Housemate = z.output<typeof housemateSchema>;

const householdSchema = z.object({
  unitId: id,
  unit: unitAddressSchema,
  isVacant: z.boolean(),
  /** An owner who has let the home is shown only the owners. */
  members: z.array(housemateSchema),
  /** Shown to the head and the office. */
  invitations: z.array(invitationSchema),
});
export type Household = z.output<typeof householdSchema>;

/** What the caller is to a home: their own membership of it, or else the office. Staff are never the office in their own home. */
export type Actor = Pick<Housemate, 'id' | 'tenure' | 'isHead' | 'livesHere'> | 'office';

/** Who may do what in a household. The server enforces these, and the app shows only what they allow. */
export const householdRules = {
  // Never the office: an invitation admits with no proof, so staff could invite themselves into a home.
  mayInvite: (actor: Actor): boolean => actor !== 'office' && actor.isHead,
  mayKeep: (actor: Actor): boolean => actor === 'office' || actor.isHead,
  mayRemove: (actor: Actor, member: Pick<Housemate, 'id' | 'role'>): boolean =>
    actor === 'office' || actor.id === member.id || (actor.isHead && member.role === 'family'),
  mayLead: (member: Housemate): boolean => member.livesHere && member.signsIn,
  mayLet(actor: Actor, members: Housemate[]): boolean {
    const owners = members.filter(({ tenure, livesHere }) => tenure === 'owner' && livesHere);
    if (actor === 'office') return owners.length > 0;
    return (
      owners.some(owner => owner.id === actor.id) && (actor.isHead || !owners.some(({ isHead }) => isHead))
    );
  },
};

export const enrolmentInput = z.object({
  name: personName,
  livesAs: z.enum([...tenures, 'family']),
  requestId,
});

export const tenancyInput = z.object({ lastDay: lastDayInput });

/** `:id` is the unit's. Each route is for its members and for staff who manage people, as `householdRules` says. */
export const householdApi = {
  get: route({
    method: 'GET',
    path: '/households/:id',
    summary: 'Who lives in a unit, for its members and the office',
    access: 'member',
    reply: householdSchema,
  }),
  invite: route({
    method: 'POST',
    path: '/households/:id/invitations',
    summary: 'Invite a family member, as the head of the household',
    access: 'resident',
    body: inviteeInput,
    reply: invitationSchema,
  }),
  cancelInvitation: route({
    method: 'DELETE',
    path: '/households/:id/invitations/:invitationId',
    summary: 'Cancel an invitation to a household',
    access: 'member',
    reply: done,
  }),
  enrol: route({
    method: 'POST',
    path: '/households/:id/people',
    summary: 'Put someone with no smartphone on the roll. The head adds family; the office adds anyone',
    access: 'member',
    body: enrolmentInput,
    reply: housemateSchema,
  }),
  handOver: route({
    method: 'POST',
    path: '/households/:id/head',
    summary: 'Make another member the head of the household',
    access: 'member',
    body: z.object({ membershipId: id }),
    reply: done,
  }),
  letHome: route({
    method: 'POST',
    path: '/households/:id/let',
    summary:
      'Let the whole home to its tenants. The owners stop living there, and each family member is named as staying or leaving',
    access: 'member',
    body: z.object({ headId: id, stayingIds: z.array(id).max(200), leavingIds: z.array(id).max(200) }),
    reply: done,
  }),
  moveBack: route({
    method: 'POST',
    path: '/households/:id/move-back',
    summary: 'Move back into a let home that stands empty, as its owner',
    access: 'resident',
    reply: done,
  }),
  setTenancy: route({
    method: 'PUT',
    path: '/memberships/:id/tenancy',
    summary: 'Set or clear the last day of a tenancy. `:id` is the membership’s',
    access: 'people.manage',
    body: tenancyInput,
    reply: memberSchema,
  }),
};

export const householdProblems = {
  notHead: problem(403, 'not_head', 'Only the head of the household can do this', '仅户主可执行此操作'),
  full: problem(
    409,
    'household_full',
    `A household has at most ${MAX_HOUSEHOLD} people, counting open invitations`,
    `每户最多 ${MAX_HOUSEHOLD} 人（含待接受的邀请）`,
  ),
  cannotLead: problem(
    409,
    'cannot_lead',
    'The head must live here and be able to sign in',
    '户主须在此居住并能登录',
  ),
  notOwner: problem(
    403,
    'not_owner',
    'Only an owner who lives here can let the home, and of several owners only the head',
    '仅在此居住的业主可整租房屋；有多位业主时须由户主操作',
  ),
  needsTenant: problem(
    409,
    'needs_tenant',
    'Choose a tenant who has joined this home',
    '请选择已加入该房屋的租户',
  ),
  changed: problem(
    409,
    'household_changed',
    'The household has changed. Check the list and try again',
    '家庭成员已变化，请核对后重试',
  ),
  notVacant: problem(
    409,
    'not_vacant',
    'Someone still lives here. You can move back once they have left',
    '该房屋仍有人居住，待其迁出后方可搬回',
  ),
  notTenant: problem(409, 'not_tenant', 'Only a current tenant has a last day', '仅在租租户可设置到期日'),
};
