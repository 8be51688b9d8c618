import { z } from 'zod';
import { done, id, orNone, requestId, typedNumber } from '../api/fields';
import { pageOf } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { unitAddressSchema } from '../people/units';
import { sensorKinds } from '../sensors/reports';
import { consentSchema, silenceHours } from './guardians';

export const MAX_DEVICES = 10;

const subjectSchema = consentSchema.extend({
  id,
  userId: id,
  unitId: id,
  unit: unitAddressSchema,
  name: z.string(),
  deviceIds: z.array(id),
  noMotionHours: z.number(),
  /** Null when door events raise no alert. */
  silenceHours: z.number().nullable(),
});
export type CareSubject = z.output<typeof subjectSchema>;

const deviceSchema = z.object({
  id,
  name: z.string(),
  kind: z.enum(sensorKinds),
  simulated: z.boolean(),
  /** Its gateway is connected, and knows of nothing wrong with it. */
  connected: z.boolean(),
  subjectId: id.nullable(),
});
export type CareDevice = z.output<typeof deviceSchema>;

/** Someone whom the caller may enrol: themselves, a housemate or a ward. `id` is their membership's. */
const relativeSchema = z.object({
  id,
  userId: id,
  name: z.string(),
  unitId: id,
  unit: unitAddressSchema,
  /** The caller's word is enough to enrol them. */
  mayConsent: z.boolean(),
  devices: z.array(deviceSchema),
});
export type Relative = z.output<typeof relativeSchema>;

export const subjectSettings = z.object({
  deviceIds: z.array(id).max(MAX_DEVICES).default([]),
  noMotionHours: typedNumber(z.number().int().min(2).max(72)).default(12),
  silenceHours: orNone(silenceHours),
});

export const subjectInput = subjectSettings.extend({ membershipId: id, requestId });

export const subjectApi = {
  relatives: route({
    method: 'GET',
    path: '/care/relatives',
    summary: 'The caller, their housemates and their wards, with the care devices in their homes',
    access: 'member',
    reply: pageOf(relativeSchema),
  }),
  list: route({
    method: 'GET',
    path: '/care/subjects',
    summary: 'Who is enrolled in Smart Care, among the caller’s households and wards',
    access: 'member',
    reply: pageOf(subjectSchema),
  }),
  create: route({
    method: 'POST',
    path: '/care/subjects',
    summary: 'Enrol someone, which waits for their consent',
    access: 'member',
    body: subjectInput,
    reply: subjectSchema,
  }),
  accept: route({
    method: 'POST',
    path: '/care/subjects/:id/accept',
    summary: 'Agree to Smart Care, or agree as head of the household for someone with no account',
    access: 'member',
    reply: subjectSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/care/subjects/:id',
    summary: 'Change someone’s devices and alert times',
    access: 'member',
    body: subjectSettings,
    reply: subjectSchema,
  }),
  end: route({
    method: 'DELETE',
    path: '/care/subjects/:id',
    summary: 'Decline or end an enrolment',
    access: 'member',
    reply: done,
  }),
};

export const subjectProblems = {
  exists: problem(409, 'already_enrolled', 'This person is already enrolled', '该家人已加入智慧关怀'),
};
