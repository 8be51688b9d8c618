import { z } from 'zod';
import { id } from '../api/fields';
import { pageOf } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { threadSchema } from '../chat/api';
import { unitAddressSchema } from '../people/units';

/** The number that staff gave for residents to call. Never taken from the steward's account. */
export const stewardPhoneSchema = z
  .object({ number: z.string(), extension: z.string().nullable(), dial: z.string() })
  .nullable();

const homeStewardSchema = z.object({
  unitId: id,
  unit: unitAddressSchema,
  steward: z.object({ staffId: id, name: z.string(), phone: stewardPhoneSchema }).nullable(),
});
export type HomeSteward = z.output<typeof homeStewardSchema>;

export const stewardApi = {
  mine: route({
    method: 'GET',
    path: '/stewards',
    summary: 'The steward of each of the caller’s homes, first the one that they live in',
    access: 'resident',
    reply: pageOf(homeStewardSchema),
  }),
  openChat: route({
    method: 'POST',
    path: '/stewards/chat',
    summary: 'The caller’s conversation with a home’s steward, begun if there is none',
    access: 'resident',
    body: z.object({ unitId: id.optional() }),
    reply: threadSchema,
  }),
};

export const stewardProblems = {
  none: problem(409, 'no_steward', 'No steward is assigned to this home', '该房屋尚未分配管家'),
};
