import { z } from 'zod';
import { because, id, optionalText, orNone, text, typedNumber } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { route } from '../api/route';
import { isTimeZone } from '../time';

export const communitySchema = z.object({
  id,
  name: z.string(),
  city: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  timezone: z.string(),
});
export type Community = z.output<typeof communitySchema>;

export const communityInput = z.object({
  name: text(80),
  city: text(80),
  lat: orNone(typedNumber(z.number().min(-90).max(90))),
  lng: orNone(typedNumber(z.number().min(-180).max(180))),
  timezone: text(60).refine(
    isTimeZone,
    because('Use a zone name such as Asia/Shanghai', '请填写时区名，例如 Asia/Shanghai'),
  ),
});

export const communityApi = {
  search: route({
    method: 'GET',
    path: '/communities',
    summary: 'Find a community by name or city',
    access: 'signedIn',
    query: pageQuery.extend({ search: optionalText(80).optional() }),
    reply: pageOf(communitySchema),
  }),
  update: route({
    method: 'PUT',
    path: '/community',
    summary: 'Change the community’s name, place or time zone',
    access: 'community.manage',
    body: communityInput,
    reply: communitySchema,
  }),
  overview: route({
    method: 'GET',
    path: '/community/overview',
    summary: 'The counts at the top of Manage',
    access: 'staff',
    reply: z.object({
      units: z.number(),
      applications: z.number(),
      doors: z.number(),
      doorsOnline: z.number(),
    }),
  }),
};
