import { z } from 'zod';
import { because, done, id, optionalText, refuse, requestId, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { buildingName, entranceName, unitAddressSchema } from '../people/units';
import { phrase, type Phrase } from '../phrase';
import { doorKinds, type DoorKind } from './access';
import { doorSchema } from './api';
import { brands, checkSettings, deviceSettingsSchema } from './drivers';

export const doorKindNames: Record<DoorKind, Phrase> = {
  common: phrase('Common', '公共门'),
  shared: phrase('Shared', '楼栋门'),
  home: phrase('Home', '入户门'),
  staff: phrase('Staff only', '员工门'),
};

export const registeredDoorSchema = doorSchema.extend({
  units: z.array(unitAddressSchema.extend({ id })),
  buildings: z.array(z.object({ building: z.string(), entrance: z.string() })),
  occupied: z.boolean(),
  gatewayId: id,
  driver: z.string(),
  /** Without the brand's secrets. */
  settings: deviceSettingsSchema,
});
export type RegisteredDoor = z.output<typeof registeredDoorSchema>;

export const controllerFields = {
  /** Left out, a simulated door uses the server's own simulated gateway. */
  gatewayId: id.nullable().default(null),
  driver: text(40).refine(name => Object.keys(brands).includes(name), because('Unknown brand', '未知的品牌')),
  /** On a change, a blank secret keeps its stored value, unless the address or the gateway changes. */
  settings: deviceSettingsSchema.default({}),
};

export const doorInput = z
  .object({
    requestId,
    name: text(60),
    kind: z.enum(doorKinds),
    unitIds: z.array(id).max(5000).default([]),
    buildings: z
      .array(z.object({ building: buildingName, entrance: entranceName.default('') }))
      .max(500)
      .default([]),
    ...controllerFields,
  })
  .superRefine(checkSettings)
  .superRefine(({ kind, unitIds, buildings }, context) => {
    if (kind === 'home' && (unitIds.length !== 1 || buildings.length > 0)) {
      refuse(context, phrase('A home door belongs to exactly one unit', '入户门须对应一套房屋'), ['unitIds']);
    }
    if ((kind === 'common' || kind === 'staff') && unitIds.length + buildings.length > 0) {
      refuse(context, phrase('Only shared and home doors list units', '只有楼栋门和入户门可以指定房屋'), [
        'unitIds',
      ]);
    }
  });
export type DoorInput = z.output<typeof doorInput>;

export const doorRegistryApi = {
  list: route({
    method: 'GET',
    path: '/registry/doors',
    summary: 'Every door of the community, homes last',
    access: 'doors.watch',
    query: pageQuery.extend({ search: optionalText(60).optional() }),
    reply: pageOf(doorSchema),
  }),
  get: route({
    method: 'GET',
    path: '/registry/doors/:id',
    summary: 'One door’s set-up',
    access: 'doors.manage',
    reply: registeredDoorSchema,
  }),
  create: route({
    method: 'POST',
    path: '/doors',
    summary: 'Add a door',
    access: 'doors.manage',
    body: doorInput,
    reply: registeredDoorSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/doors/:id',
    summary: 'Change a door. An occupied home’s household is told',
    access: 'doors.manage',
    body: doorInput,
    reply: registeredDoorSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/doors/:id',
    summary: 'Retire a door. Its history stays',
    access: 'doors.manage',
    reply: done,
  }),
};

export const doorRegistryProblems = {
  relayTaken: problem(409, 'relay_taken', 'Another door already uses that relay', '该继电器已被其他门使用'),
};
