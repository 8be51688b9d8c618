import { z } from 'zod';
import { because, done, id, optionalText, orNone, refuse, requestId, text, typedNumber } from '../api/fields';
import { pageOf } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { readDeviceAddress, writeDeviceAddress } from '../doors/device-address';
import { buildingName, entranceName } from '../people/units';
import { phrase } from '../phrase';
import { elevatorSchema } from './api';
import { floorLimits, readFloors } from './floors';

export const MAX_ELEVATORS = 200;
export const MODBUS_SCHEMES = { tcp: 502 };
/** A board that times its own pulse has room for this many relays at its timed addresses. */
export const MAX_RELAY = 512;

const whole = (min: number, max: number): z.ZodType<number, number | string> =>
  typedNumber(z.int().min(min).max(max));

export const relayBoardInput = z.object({
  gatewayId: z
    .string()
    .refine(value => id.safeParse(value).success, because('Choose a gateway', '请选择网关')),
  address: optionalText(260).transform((typed, context) => {
    const address = readDeviceAddress(typed, MODBUS_SCHEMES);
    return address
      ? writeDeviceAddress(address)
      : refuse(
          context,
          phrase('Enter an address such as 192.168.1.200:502', '请输入地址，例如 192.168.1.200:502'),
        );
  }),
  unitId: whole(1, 255),
  /** Counted from 1, as printed on the board. */
  firstRelay: whole(1, MAX_RELAY),
  /** Who ends a pulse. Only a board can do so while the gateway is dead. */
  timedBy: z.enum(['board', 'gateway']),
  /** A holding register with the car's floor, as a signed number. */
  positionRegister: orNone(whole(0, 65535)),
});

const relayBoardSchema = z.object({
  gatewayId: id,
  address: z.string(),
  unitId: z.int(),
  firstRelay: z.int(),
  timedBy: z.enum(['board', 'gateway']),
  positionRegister: z.int().nullable(),
});
export type RelayBoard = z.output<typeof relayBoardSchema>;

export const floorsInput = z
  .union([z.array(z.int().min(floorLimits.lowest).max(floorLimits.highest)).max(200), optionalText(600)])
  .transform((typed, context) => {
    const reading = readFloors(String(typed));
    if ('fault' in reading) return refuse(context, reading.fault);
    return reading.value.length > 1
      ? reading.value
      : refuse(context, phrase('List at least two floors', '请至少列出两个楼层'));
  });

export const elevatorInput = z.object({
  name: text(60),
  /** With none, every member may call it. */
  building: orNone(buildingName),
  entrance: entranceName.default(''),
  floors: floorsInput,
  /** Null makes it a simulated elevator. */
  board: relayBoardInput.nullable(),
  requestId,
});

const registeredElevatorSchema = elevatorSchema.extend({
  building: z.string().nullable(),
  entrance: z.string(),
  board: relayBoardSchema.nullable(),
});
export type RegisteredElevator = z.output<typeof registeredElevatorSchema>;

export const elevatorRegistryApi = {
  list: route({
    method: 'GET',
    path: '/elevator-registry',
    summary: 'Every elevator, with its controller',
    access: 'devices.manage',
    reply: pageOf(registeredElevatorSchema),
  }),
  create: route({
    method: 'POST',
    path: '/elevators',
    summary: 'Add an elevator',
    access: 'devices.manage',
    body: elevatorInput,
    reply: registeredElevatorSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/elevators/:id',
    summary: 'Change an elevator',
    access: 'devices.manage',
    body: elevatorInput,
    reply: registeredElevatorSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/elevators/:id',
    summary: 'Remove an elevator',
    access: 'devices.manage',
    reply: done,
  }),
};

export const tooManyElevators = problem(
  409,
  'too_many_elevators',
  `A community can have ${MAX_ELEVATORS} elevators`,
  `每个小区最多 ${MAX_ELEVATORS} 部电梯`,
);
