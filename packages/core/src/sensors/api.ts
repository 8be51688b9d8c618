import { z } from 'zod';
import {
  done,
  id,
  instant,
  optionalText,
  orNone,
  phraseSchema,
  refuse,
  requestId,
  text,
} from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { readDeviceAddress, writeDeviceAddress } from '../doors/device-address';
import { unitAddressSchema } from '../people/units';
import { phrase, type Phrase } from '../phrase';
import { isCareDevice, sensorKinds, type SensorKind } from './reports';

export const MAX_SENSORS_PER_GATEWAY = 2000;
/** They are all on one screen. */
export const MAX_ENVIRONMENT_SENSORS = 50;

export const sensorKindNames: Record<SensorKind, Phrase> = {
  outdoor: phrase('Outdoor air', '室外空气'),
  indoor: phrase('Indoor air', '室内空气'),
  button: phrase('Emergency button', '紧急按钮'),
  motion: phrase('Motion sensor', '人体感应器'),
};

const transport = z.enum(['http', 'mqtt']);

const sensorSchema = z.object({
  id,
  name: z.string(),
  kind: z.enum(sensorKinds),
  unitId: id.nullable(),
  unit: unitAddressSchema.nullable(),
  gatewayId: id,
  simulated: z.boolean(),
  transport,
  address: z.string(),
  user: z.string(),
  topic: z.string(),
  state: z.enum(['waiting', 'reporting', 'silent']),
  /** Withheld for motion sensors, where it would show staff when someone is at home. */
  lastSeenAt: instant.nullable(),
  /** Why its last message was refused, or why its broker cannot be used. */
  trouble: phraseSchema.nullable(),
});
export type Sensor = z.output<typeof sensorSchema>;

/** `path` is where an HTTP sensor posts. It is given only when its token is new. */
const savedSensorSchema = sensorSchema.extend({ path: z.string().nullable() });
export type SavedSensor = z.output<typeof savedSensorSchema>;

export const sensorInput = z
  .object({
    name: text(60),
    kind: z.enum(sensorKinds),
    unitId: orNone(id),
    /** None puts it on the built-in gateway, as a simulated sensor. */
    gatewayId: orNone(id),
    transport: transport.default('http'),
    address: optionalText(200).default(''),
    user: optionalText(100).default(''),
    /** Blank keeps the stored one, while the gateway, broker and user stay the same. */
    password: optionalText(200).default(''),
    topic: optionalText(200).default(''),
    requestId,
  })
  .transform((input, context) => {
    const unitId = isCareDevice(input.kind) ? input.unitId : null;
    if (isCareDevice(input.kind) && !unitId)
      refuse(context, phrase('Choose the home that it is in', '请选择所在房屋'), ['unitId']);
    if (input.transport === 'http')
      return { ...input, unitId, address: '', user: '', password: '', topic: '' };
    if (!/^[^#+]+$/.test(input.topic))
      refuse(context, phrase('Enter one topic, without + or #', '请输入一个主题，不含 + 或 #'), ['topic']);
    const broker = readDeviceAddress(input.address, { mqtt: 1883, mqtts: 8883 });
    if (broker) return { ...input, unitId, address: writeDeviceAddress(broker) };
    const example = '192.168.1.20:1883';
    return refuse(context, phrase(`Enter an address such as ${example}`, `请输入地址，例如 ${example}`), [
      'address',
    ]);
  });
export type SensorInput = z.output<typeof sensorInput>;

export const sensorApi = {
  list: route({
    method: 'GET',
    path: '/sensors',
    summary: 'The community’s sensors and care devices',
    access: 'devices.manage',
    query: pageQuery.extend({ search: optionalText(60).optional() }),
    reply: pageOf(sensorSchema),
  }),
  create: route({
    method: 'POST',
    path: '/sensors',
    summary: 'Register a sensor or a care device',
    access: 'devices.manage',
    body: sensorInput,
    reply: savedSensorSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/sensors/:id',
    summary: 'Change a sensor. Its kind stays',
    access: 'devices.manage',
    body: sensorInput,
    reply: savedSensorSchema,
  }),
  renewToken: route({
    method: 'POST',
    path: '/sensors/:id/token',
    summary: 'End an HTTP sensor’s token and get its new path',
    access: 'devices.manage',
    reply: savedSensorSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/sensors/:id',
    summary: 'Delete a sensor and its readings',
    access: 'devices.manage',
    reply: done,
  }),
};

export const sensorProblems = {
  gatewayFull: problem(
    409,
    'too_many_sensors',
    `A gateway takes at most ${MAX_SENSORS_PER_GATEWAY} sensors`,
    `每个网关最多接入 ${MAX_SENSORS_PER_GATEWAY} 个传感器`,
  ),
  tooManyPlaces: problem(
    409,
    'too_many_sensors',
    `A community has at most ${MAX_ENVIRONMENT_SENSORS} air sensors`,
    `每个小区最多 ${MAX_ENVIRONMENT_SENSORS} 个空气传感器`,
  ),
  hasNoToken: problem(409, 'sensor_has_no_token', 'An MQTT sensor has no token', 'MQTT 传感器没有令牌'),
};
