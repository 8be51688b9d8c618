import { z } from 'zod';
import { because, done, id, instant, optionalText, orNone, requestId, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { Problem, problem } from '../api/problem';
import { route } from '../api/route';
import { passStatuses } from '../passes/status';
import { unitAddressSchema } from '../people/units';
import { phrase } from '../phrase';
import { readPlate, typedPlate } from './plate';

/** For each person at one home. */
export const MAX_VEHICLES = 5;
export const SHORTEST_PLATE_SEARCH = 3;
export const MAX_PLATE_MATCHES = 20;

export const vehicleStatuses = ['pending', 'approved'] as const;
export type VehicleStatus = (typeof vehicleStatuses)[number];

const vehicleSchema = z.object({
  id,
  userId: id,
  userName: z.string(),
  unitId: id,
  unit: unitAddressSchema,
  plate: z.string(),
  model: z.string(),
  color: z.string(),
  status: z.enum(vehicleStatuses),
  createdAt: instant,
});
export type Vehicle = z.output<typeof vehicleSchema>;

export const vehicleDetails = z.object({ plate: typedPlate, model: text(40), color: text(20) });
/** `unitId` is for someone with several homes. */
export const vehicleInput = vehicleDetails.extend({ requestId, unitId: id.nullish() });
export const vehicleRemoval = z.object({ reason: orNone(text(200)) });

/** What a guard may know of a pass: never its code or PIN. */
const visitingCarSchema = z.object({
  id,
  plate: z.string(),
  visitorName: z.string(),
  unit: unitAddressSchema,
  validFrom: instant,
  validTo: instant,
  status: z.enum(passStatuses),
  worksNow: z.boolean(),
});
export type VisitingCar = z.output<typeof visitingCarSchema>;

export const vehicleApi = {
  list: route({
    method: 'GET',
    path: '/vehicles',
    summary: 'The caller’s vehicles',
    access: 'member',
    query: pageQuery,
    reply: pageOf(vehicleSchema),
  }),
  create: route({
    method: 'POST',
    path: '/vehicles',
    summary: 'Register a vehicle, which then awaits approval',
    access: 'resident',
    body: vehicleInput,
    reply: vehicleSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/vehicles/:id',
    summary: 'Change one’s own vehicle. A changed plate needs approval again',
    access: 'member',
    body: vehicleDetails,
    reply: vehicleSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/vehicles/:id',
    summary: 'Delete one’s own vehicle',
    access: 'member',
    reply: done,
  }),
  register: route({
    method: 'GET',
    path: '/vehicle-register',
    summary: 'The community’s vehicles by plate. `search` is any part of a plate',
    access: 'vehicles.manage',
    query: pageQuery.extend({
      status: z.enum(vehicleStatuses).default('pending'),
      search: optionalText(60).transform(readPlate).optional(),
    }),
    reply: pageOf(vehicleSchema),
  }),
  approve: route({
    method: 'POST',
    path: '/vehicles/:id/approve',
    summary: 'Approve a vehicle for the gate. `plate` is the one that the caller checked',
    access: 'vehicles.manage',
    body: z.object({ plate: typedPlate }),
    reply: vehicleSchema,
  }),
  refuse: route({
    method: 'POST',
    path: '/vehicles/:id/refuse',
    summary: 'Turn a vehicle down, or take an approved one off the register. Its owner is told',
    access: 'vehicles.manage',
    body: vehicleRemoval,
    reply: done,
  }),
  lookUp: route({
    method: 'GET',
    path: '/plates',
    summary: 'The vehicles, and the visitor passes within a day of now, whose plate contains `search`',
    access: 'vehicles.check',
    query: z.object({
      search: text(60)
        .transform(readPlate)
        .refine(
          part => part.length >= SHORTEST_PLATE_SEARCH,
          because('Type at least 3 characters of the plate', '请至少输入车牌的 3 位'),
        ),
    }),
    reply: z.object({
      vehicles: z.array(vehicleSchema),
      passes: z.array(visitingCarSchema),
      /** More matched than are listed. */
      hasMore: z.boolean(),
    }),
  }),
};

export const vehicleProblems = {
  tooMany: problem(
    409,
    'too_many_vehicles',
    `You can register at most ${MAX_VEHICLES} vehicles. Delete one first`,
    `最多登记 ${MAX_VEHICLES} 辆车，请先删除一辆`,
  ),
  alreadyYours: (): Problem =>
    new Problem(409, 'plate_exists', phrase('You have already added this plate', '您已登记过该车牌'), {
      field: 'plate',
    }),
  plateTaken: problem(
    409,
    'plate_taken',
    'This plate is already approved for someone else. Remove that vehicle first',
    '该车牌已登记在他人名下，请先移除那辆车',
  ),
  plateChanged: problem(
    409,
    'plate_changed',
    'The owner has just changed the plate. Check it again',
    '车主刚刚修改了车牌，请重新核对',
  ),
};
