import { z } from 'zod';
import { because, id, instant, instantInput } from '../api/fields';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { weeklyHoursSchema } from '../weekly-hours';
import { doorKinds } from './access';

export const MAX_HOLD_MINUTES = 240;

export const doorRulesSchema = z.object({
  id,
  name: z.string(),
  kind: z.enum(doorKinds),
  occupied: z.boolean(),
  online: z.boolean(),
  /** Null is every hour. */
  hours: weeklyHoursSchema.nullable(),
  isWayHome: z.boolean(),
  hold: z.object({ until: instant, byName: z.string() }).nullable(),
});
export type DoorRules = z.output<typeof doorRulesSchema>;

export const doorHoursInput = z.object({
  // No hours at all would be a keep-locked command.
  hours: weeklyHoursSchema
    .refine(
      spans => spans.length > 0,
      because('Give some hours, or null for always', '请填写时段，全天开放请传 null'),
    )
    .nullable(),
  isWayHome: z.boolean(),
});

export const doorRulesApi = {
  get: route({
    method: 'GET',
    path: '/doors/:id/rules',
    summary: 'A door’s hours, and whether it is being held open',
    access: 'doors.watch',
    reply: doorRulesSchema,
  }),
  setHours: route({
    method: 'PUT',
    path: '/doors/:id/rules',
    summary: 'Set a door’s weekly hours, and whether it is the way home, to which hours never apply',
    access: 'doors.manage',
    body: doorHoursInput,
    reply: doorRulesSchema,
  }),
  hold: route({
    method: 'POST',
    path: '/doors/:id/hold-open',
    summary:
      'Open a door and keep it unlocked for a set time. Answers as an unlock does if the door stays shut',
    access: 'doors.assist',
    body: z.object({ minutes: z.int().min(1).max(MAX_HOLD_MINUTES), tappedAt: instantInput.optional() }),
    reply: doorRulesSchema,
  }),
  release: route({
    method: 'DELETE',
    path: '/doors/:id/hold-open',
    summary: 'End a hold-open early',
    access: 'doors.assist',
    reply: doorRulesSchema,
  }),
};

export const doorRulesProblems = {
  homeHasNoHours: problem(
    409,
    'home_has_no_hours',
    'A home’s door has no opening hours',
    '入户门不能设置开放时间',
  ),
  notHeld: problem(409, 'not_held', 'This door is not being held open', '此门当前未处于常开状态'),
};

/** A gateway asks before each pulse of a hold. `isFailing` says that it has given up on the controller. */
export const holdRenewalSchema = z.object({ holdId: id, isFailing: z.boolean() });

declare module '../gateways/protocol' {
  interface ServerToGateway {
    'hold:start': (hold: { holdId: string; doorId: string }) => void;
  }
  interface GatewayRequests {
    /** Answers the milliseconds left, which are 0 once the hold has ended. */
    'hold:renew': { send: z.output<typeof holdRenewalSchema>; reply: number };
  }
}
