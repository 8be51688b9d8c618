import { z } from 'zod';
import { id, instant } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { route } from '../api/route';
import { MAX_REPORTS_PER_MESSAGE, type GatewayDoor } from '../gateways/protocol';
import { DAY } from '../time';
import { checkSettings } from './drivers';
import { doorAlarms, doorContacts, doorTroubles } from './health';
import { controllerFields } from './registry';

/** What one look at a controller found. With no trouble, it answered and took the password. */
export const findingSchema = z.object({
  trouble: z.enum(doorTroubles).nullable(),
  contact: z.enum(doorContacts).nullable(),
});
export type Finding = z.output<typeof findingSchema>;

const conditionSchema = findingSchema.extend({ alarm: z.enum(doorAlarms).nullable() });
export type DoorCondition = z.output<typeof conditionSchema>;

export const doorHealthSchema = conditionSchema.extend({
  id,
  name: z.string(),
  /** When the alarm began. */
  since: instant.nullable(),
  lastSeenAt: instant.nullable(),
});
export type DoorHealth = z.output<typeof doorHealthSchema>;

/** Milliseconds ago, so that a gateway's wrong clock does not matter. */
const age = z
  .int()
  .min(0)
  .max(36_500 * DAY);
export const healthReportsSchema = z
  .array(conditionSchema.extend({ doorId: id, changedAgo: age, seenAgo: age.nullable() }))
  .max(MAX_REPORTS_PER_MESSAGE);
export type HealthReport = z.output<typeof healthReportsSchema>[number];

/** As much of a door as its driver needs. */
export type DrivenDoor = Pick<GatewayDoor, 'id' | 'name' | 'driver' | 'settings'>;

export const checkResultSchema = findingSchema.extend({ checkId: id });

declare module '../gateways/protocol' {
  interface ServerToGateway {
    /** Asks for one look at a controller that may not be saved yet. It never opens the door. */
    'device:check': (check: { checkId: string; door: DrivenDoor }) => void;
  }
  interface GatewayRequests {
    'device:checked': { send: z.output<typeof checkResultSchema>; reply: null };
    /** Oldest first for each door. */
    'health:report': { send: HealthReport[]; reply: null };
  }
}

export const doorHealthApi = {
  alarms: route({
    method: 'GET',
    path: '/door-alarms',
    summary: 'The doors that are offline, held open or forced now',
    access: 'doors.watch',
    query: pageQuery,
    reply: pageOf(doorHealthSchema),
  }),
  get: route({
    method: 'GET',
    path: '/doors/:id/health',
    summary: 'One door’s alarm, contact and last answer',
    access: 'doors.watch',
    reply: doorHealthSchema,
  }),
  check: route({
    method: 'POST',
    path: '/controller-checks',
    summary: 'Have a gateway test its connection to a controller, without opening the door',
    access: 'doors.manage',
    /** With `doorId`, that door's stored password is used if none is given and the address is the same. */
    body: z.object({ doorId: id.optional(), ...controllerFields }).superRefine(checkSettings),
    reply: findingSchema,
  }),
};
