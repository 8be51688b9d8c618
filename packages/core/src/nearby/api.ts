import { z } from 'zod';
import { done, id, orNone, requestId, text, typedNumber } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem, problems, type Problem } from '../api/problem';
import { route } from '../api/route';
import { phrase } from '../phrase';
import { datums } from './geo';

export const MAX_PLACES = 200;
/** A place further from the community than this is taken for a typing mistake. */
export const MAX_PLACE_KM = 50;

export const placeCategories = ['pharmacy', 'market', 'clinic', 'transport'] as const;
export type PlaceCategory = (typeof placeCategories)[number];

export const placeSchema = z.object({
  id,
  name: z.string(),
  category: z.enum(placeCategories),
  address: z.string().nullable(),
  /** WGS-84. */
  lat: z.number(),
  lng: z.number(),
});
export type NearbyPlace = z.output<typeof placeSchema>;

export const placeInput = z.object({
  requestId,
  name: text(60),
  category: z.enum(placeCategories),
  address: orNone(text(120)),
  lat: typedNumber(z.number().min(-90).max(90)),
  lng: typedNumber(z.number().min(-180).max(180)),
  /** What `lat` and `lng` are given in. */
  datum: z.enum(datums).default('wgs84'),
});
export type PlaceInput = z.output<typeof placeInput>;

export const placeApi = {
  list: route({
    method: 'GET',
    path: '/places',
    summary: 'The places of the Nearby Guide',
    access: 'member',
    query: pageQuery,
    reply: pageOf(placeSchema),
  }),
  create: route({
    method: 'POST',
    path: '/places',
    summary: 'Add a place to the Nearby Guide',
    access: 'content.manage',
    body: placeInput,
    reply: placeSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/places/:id',
    summary: 'Change a place',
    access: 'content.manage',
    body: placeInput,
    reply: placeSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/places/:id',
    summary: 'Delete a place',
    access: 'content.manage',
    reply: done,
  }),
};

export const placeProblems = {
  tooMany: problem(
    409,
    'too_many_places',
    `The guide holds at most ${MAX_PLACES} places. Delete one first`,
    `周边指南最多 ${MAX_PLACES} 个地点，请先删除一个`,
  ),
  tooFar: (): Problem =>
    problems.invalid(
      'lat',
      phrase(
        `That is over ${MAX_PLACE_KM} km from the community. Check both numbers`,
        `该位置距小区超过 ${MAX_PLACE_KM} 公里，请核对经纬度`,
      ),
    ),
};
