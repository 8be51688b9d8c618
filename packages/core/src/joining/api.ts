import { z } from 'zod';
import { done, id, instant, optionalText } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { communitySchema } from '../communities/api';
import { livesAsSchema, membershipSchema } from '../people/memberships';
import { unitAddressSchema } from '../people/units';

/** Only a waiting entry admits anyone, and no entry becomes waiting again. */
export const listingStatuses = ['waiting', 'joined', 'ended'] as const;
export type ListingStatus = (typeof listingStatuses)[number];

const place = { id, unit: unitAddressSchema, livesAs: livesAsSchema, endsAt: instant.nullable() };

/** An entry of the residents list, as the office sees it. */
export const listingSchema = z.object({
  ...place,
  unitId: id,
  /** Empty once the person has deleted their account. */
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  status: z.enum(listingStatuses),
});
export type Listing = z.output<typeof listingSchema>;

/** The same entry, as it is offered to the person. */
const listedHomeSchema = z.object({ ...place, communityId: id, communityName: z.string() });
export type ListedHome = z.output<typeof listedHomeSchema>;

export const listingApi = {
  list: route({
    method: 'GET',
    path: '/listed-residents',
    summary: 'The imported residents list, in the order of its files',
    access: 'people.manage',
    query: pageQuery.extend({
      status: z.enum(listingStatuses).default('waiting'),
      unitId: id.optional(),
      search: optionalText(60).optional(),
    }),
    reply: pageOf(listingSchema),
  }),
  remove: route({
    method: 'DELETE',
    path: '/listed-residents/:id',
    summary: 'End an entry that nobody has claimed. Importing it again does not bring it back',
    access: 'people.manage',
    reply: done,
  }),
  erase: route({
    method: 'POST',
    path: '/listed-residents/:id/erase',
    summary: 'Erase the name and addresses of an entry that has ended',
    access: 'people.manage',
    reply: done,
  }),
  mine: route({
    method: 'GET',
    path: '/me/listed-homes',
    summary: 'Homes for which an office has listed the caller’s phone number or e-mail',
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(listedHomeSchema),
  }),
  confirm: route({
    method: 'POST',
    path: '/me/listed-homes/:id/confirm',
    summary: 'Confirm a listed home, and be active at once',
    access: 'signedIn',
    reply: membershipSchema,
  }),
  decline: route({
    method: 'POST',
    path: '/me/listed-homes/:id/decline',
    summary: 'Say that a listed home is not one’s own, which ends the entry',
    access: 'signedIn',
    reply: done,
  }),
};

export const posterApi = {
  link: route({
    method: 'GET',
    path: '/joining/link',
    summary: 'The link that the poster’s QR code holds',
    access: 'people.manage',
    reply: z.object({ url: z.string() }),
  }),
  poster: route({
    method: 'GET',
    path: '/joining/poster',
    summary: 'An A4 poster for the lobby, in Chinese and English, as a page to print',
    access: 'people.manage',
    reply: 'file',
  }),
  community: route({
    method: 'GET',
    path: '/communities/:id',
    summary: 'The community that a poster’s link names',
    access: 'signedIn',
    reply: communitySchema,
  }),
};

export const listingProblems = {
  notEnded: problem(
    409,
    'not_ended',
    'Only an entry that has ended can be erased',
    '只能清除已失效的名单记录',
  ),
  notWaiting: problem(
    409,
    'not_waiting',
    'That entry has been claimed or has ended. A member is moved out under Members',
    '该条目已被认领或已失效。如需移除成员，请在“成员”中办理迁出',
  ),
};
