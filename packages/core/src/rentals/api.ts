import { z } from 'zod';
import { because, id, instant, requestId, typedNumber } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { threadSchema } from '../chat/api';
import { MAX_CENTS } from '../money';
import { unitAddressSchema, unitInput } from '../people/units';

export const MAX_LISTING_PHOTOS = 9;

/** It has no free text and no contact details: enquiries go through the app. */
export const listingSchema = z.object({
  id,
  unitId: id,
  unit: unitAddressSchema,
  ownerId: id,
  /** For a month. */
  rentCents: z.number(),
  areaM2: z.number().nullable(),
  rooms: z.number(),
  photos: z.array(z.string()),
  status: z.enum(['open', 'closed']),
  createdAt: instant,
});
export type Listing = z.output<typeof listingSchema>;

export const listingInput = z.object({
  unitId: id,
  rentCents: z
    .int()
    .max(MAX_CENTS)
    .refine(cents => cents > 0, because('The rent must be more than 0', '租金须大于 0')),
  /** The unit's registered area, if left out. */
  areaM2: unitInput.shape.areaM2,
  rooms: typedNumber(z.int().min(1).max(20)),
  photoIds: z.array(id).max(MAX_LISTING_PHOTOS).default([]),
  requestId,
});

export const rentalApi = {
  list: route({
    method: 'GET',
    path: '/rentals',
    summary: 'The community’s open listings, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(listingSchema),
  }),
  mine: route({
    method: 'GET',
    path: '/my-rentals',
    summary: 'The caller’s listings, open and closed, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(listingSchema),
  }),
  get: route({
    method: 'GET',
    path: '/rentals/:id',
    summary: 'An open listing, or a closed one of the caller’s',
    access: 'member',
    reply: listingSchema,
  }),
  create: route({
    method: 'POST',
    path: '/rentals',
    summary: 'List a unit where the caller holds an active membership',
    access: 'resident',
    body: listingInput,
    reply: listingSchema,
  }),
  close: route({
    method: 'POST',
    path: '/rentals/:id/close',
    summary: 'Close one’s own listing, which deletes its photos and ends its enquiries',
    access: 'resident',
    reply: listingSchema,
  }),
  takeDown: route({
    method: 'POST',
    path: '/rentals/:id/take-down',
    summary: 'Close somebody’s listing, and tell them',
    access: 'posts.moderate',
    reply: listingSchema,
  }),
  enquire: route({
    method: 'POST',
    path: '/rentals/:id/enquiries',
    summary: 'The caller’s conversation with a listing’s owner, begun if there is none',
    access: 'member',
    reply: threadSchema,
  }),
};

export const rentalProblems = {
  notYourUnit: problem(403, 'not_your_unit', 'You can list only your own home', '只能发布自己的房屋'),
  alreadyListed: problem(409, 'already_listed', 'This home already has an open listing', '该房屋已在出租中'),
  closed: problem(409, 'listing_closed', 'This listing is closed', '该房源已下架'),
};
