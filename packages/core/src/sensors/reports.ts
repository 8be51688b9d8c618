import { z } from 'zod';
import { id } from '../api/fields';
import { Problem, problem } from '../api/problem';
import { metricNames, metrics, type Metric } from '../environment/metrics';
import { MAX_REPORTS_PER_MESSAGE } from '../gateways/protocol';
import { phrase, type Phrase } from '../phrase';

export const sensorKinds = ['outdoor', 'indoor', 'button', 'motion'] as const;
export type SensorKind = (typeof sensorKinds)[number];

/** Care devices are fitted in a home. The others measure a common area. */
export const isCareDevice = (kind: SensorKind): boolean => kind === 'button' || kind === 'motion';

export const MAX_REPORT_BYTES = 4096;

export interface BrokerTopic {
  address: string;
  user: string;
  password: string;
  topic: string;
}

/** What a gateway knows of a sensor: its HTTP token's hash, or where it publishes. */
export interface GatewaySensor {
  id: string;
  kind: SensorKind;
  tokenHash: string | null;
  mqtt: BrokerTopic | null;
}

const signalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('readings'), values: z.record(z.string().max(40), z.number()) }),
  /** `alive` is a care device's message that is neither a press nor a movement. */
  z.object({ type: z.enum(['sos', 'motion', 'alive']) }),
  /** Why the gateway cannot use the sensor, or null once it can again. */
  z.object({
    type: z.literal('trouble'),
    cause: z.object({ en: z.string().max(300), zh: z.string().max(300) }).nullable(),
  }),
]);
export type Signal = z.output<typeof signalSchema>;

const reportSchema = z.object({ id, sensorId: id, at: z.int().min(0), signal: signalSchema });
export type SensorReport = z.output<typeof reportSchema>;
export const sensorReportsSchema = z.array(reportSchema).max(MAX_REPORTS_PER_MESSAGE);

export interface RefusedReport {
  id: string;
  code: string;
  message: string;
}

declare module '../gateways/protocol' {
  interface ServerToGateway {
    'sensors:change': (sensors: GatewaySensor[]) => void;
  }
  interface GatewayRequests {
    'sensors:report': { send: SensorReport[]; reply: RefusedReport[] };
  }
}

const malformed = (words: Phrase): Problem => new Problem(400, 'malformed_report', words);

export const reportProblems = {
  unknownSensor: problem(
    404,
    'unknown_sensor',
    'This sensor is not registered on this community’s gateway, or its token is wrong',
    '该传感器未在本小区的网关上登记，或令牌有误',
  ),
  tooLarge: problem(
    413,
    'report_too_large',
    `A report needs a stated length of at most ${MAX_REPORT_BYTES} bytes`,
    `上报内容须注明长度，且不超过 ${MAX_REPORT_BYTES} 字节`,
  ),
  wrongKind: problem(400, 'wrong_kind', 'This kind of sensor cannot report that', '该类传感器不能上报此内容'),
};

/** The known metrics among `fields`. One bad value refuses them all, since the sensor is then suspect. */
export function readValues(fields: Record<string, unknown>): Partial<Record<Metric, number>> {
  // Zigbee2MQTT sends null for what a device has yet to measure.
  const present = metricNames.filter(name => fields[name] !== undefined && fields[name] !== null);
  if (present.length === 0) {
    const names = metricNames.join(', ');
    throw malformed(phrase(`The report has none of ${names}`, `上报内容不含以下任何一项：${names}`));
  }
  return Object.fromEntries(
    present.map(name => {
      const value = fields[name];
      const { min, max } = metrics[name];
      if (typeof value !== 'number') throw malformed(phrase(`${name} is not a number`, `${name} 不是数字`));
      if (value >= min && value <= max) return [name, value];
      throw new Problem(
        400,
        'out_of_range',
        phrase(
          `${name} is ${value}, outside ${min} to ${max}`,
          `${name} 为 ${value}，超出 ${min} 至 ${max} 的范围`,
        ),
      );
    }),
  );
}

function readFields(body: string): Record<string, unknown> {
  try {
    return z.record(z.string(), z.unknown()).parse(JSON.parse(body));
  } catch {
    throw malformed(phrase('The report is not a JSON object', '上报内容不是 JSON 对象'));
  }
}

function isSet(fields: Record<string, unknown>, name: string): boolean {
  const value = fields[name] ?? false;
  if (value === true || value === 1) return true;
  if (value === false || value === 0) return false;
  throw malformed(phrase(`${name} is neither true nor false`, `${name} 须为 true 或 false`));
}

/** Reads a device's message, or throws the cause. Fields that mean nothing here, such as `battery`, are ignored. */
export function readSignal(kind: SensorKind, body: string): Signal {
  const fields = readFields(body);
  if (kind === 'motion')
    return { type: isSet(fields, 'motion') || isSet(fields, 'occupancy') ? 'motion' : 'alive' };
  if (kind !== 'button') return { type: 'readings', values: readValues(fields) };
  // Someone in trouble may press once, twice or long, so every action counts but letting go.
  const { action } = fields;
  const isPress = typeof action === 'string' && action !== '' && !action.includes('release');
  return { type: isPress || isSet(fields, 'sos') ? 'sos' : 'alive' };
}
