import { z } from 'zod';
import { because, done, id, optionalText, orNone, refuse } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { route } from '../api/route';
import { readNumber } from '../directory/numbers';
import { buildingLabel, buildingName, unitAddressSchema, unitLabel } from '../people/units';
import type { Phrase } from '../phrase';
import { stewardPhoneSchema } from './api';

const assignmentSchema = z.object({
  id,
  staffId: id,
  staffName: z.string(),
  /** Either `unitId` and `unit` are set, or `building` is. */
  unitId: id.nullable(),
  unit: unitAddressSchema.nullable(),
  building: z.string().nullable(),
  phone: stewardPhoneSchema,
});
export type Assignment = z.output<typeof assignmentSchema>;

export function coverageOf({ unit, building }: Pick<Assignment, 'unit' | 'building'>): Phrase {
  return unit ? unitLabel(unit) : buildingLabel(building ?? '');
}

const typedPhone = optionalText(60).transform((typed, context) => {
  const reading = readNumber(typed);
  if ('refusal' in reading) return refuse(context, reading.refusal);
  return { number: reading.number, extension: reading.extension, dial: reading.dial };
});

export const assignmentInput = z
  .object({
    staffId: z
      .string()
      .refine(value => id.safeParse(value).success, because('Choose a steward', '请选择管家')),
    unitId: orNone(id),
    building: orNone(buildingName),
    phone: orNone(typedPhone),
  })
  .refine(
    ({ unitId, building }) => (unitId === null) !== (building === null),
    because('Choose one building or one unit', '请选择一栋楼或一套房屋'),
  );

export const assignmentApi = {
  list: route({
    method: 'GET',
    path: '/steward-assignments',
    summary: 'Who is steward of what, newest first',
    access: 'stewards.manage',
    query: pageQuery,
    reply: pageOf(assignmentSchema),
  }),
  assign: route({
    method: 'POST',
    path: '/steward-assignments',
    summary: 'Give a building or a unit its steward, in place of any that it had. A unit’s own comes first',
    access: 'stewards.manage',
    body: assignmentInput,
    reply: assignmentSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/steward-assignments/:id',
    summary: 'End an assignment',
    access: 'stewards.manage',
    reply: done,
  }),
};
