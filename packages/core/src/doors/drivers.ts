import { z } from 'zod';
import { phrase, type Phrase } from '../phrase';
import {
  addressField,
  certificateField,
  contactField,
  contactRules,
  forcedAlarmField,
  numberField,
  passwordField,
  pulseField,
  toggleField,
  topicField,
  userField,
  type BrandField,
} from './brand-fields';

export const deviceSettingsSchema = z.record(
  z.string().max(40),
  z.union([z.string().max(200), z.number(), z.boolean()]),
);
/** How a gateway reaches one door's controller. Which fields apply depends on the brand. */
export type DeviceSettings = z.output<typeof deviceSettingsSchema>;

export interface Brand<Settings = DeviceSettings> {
  name: Phrase;
  /** What to set on the device itself. */
  advice?: Phrase | undefined;
  fields: Record<string, BrandField>;
  settings: z.ZodType<Settings>;
  /** Settings that the API accepts and never sends back. */
  secrets: string[];
  /** Equal for two doors wired to one relay, so that a second door is no way round the first one's rules. */
  relayOf(settings: DeviceSettings, doorId: string): string;
}

type Fields = Record<string, BrandField>;
type SettingsOf<Of extends Fields> = { [Name in keyof Of]: z.output<Of[Name]['schema']> };

function brand<Of extends Fields>(about: {
  name: Phrase;
  advice: Phrase;
  fields: Of;
  /** The settings that together name one relay. */
  relay: (keyof Of & string)[];
}): Brand<SettingsOf<Of>> {
  const { name, advice, fields, relay } = about;
  const entries = Object.entries(fields);
  const shape = entries.map(([key, { schema, initial }]) => [key, schema.prefault(initial)]);
  // One device answers under several schemes and ports, but a port may also be forwarded to another device.
  const plain = (value: unknown): string => String(value).replace(/^\w+:\/\/|:(80|443|1883|8883)$/g, '');
  return {
    name,
    advice,
    fields,
    settings: z.object(Object.fromEntries(shape)) as z.ZodType<SettingsOf<Of>>,
    secrets: entries.filter(([, { kind }]) => kind === 'secret').map(([key]) => key),
    relayOf: settings => relay.map(key => plain(settings[key])).join(' '),
  };
}

const controllerAddress = phrase('Controller address', '控制器地址');
const address = addressField(controllerAddress, { http: 80, https: 443 });
const certificate = certificateField;
const doorNumber = phrase('Door number', '门编号');
const relayNumber = phrase('Relay number', '继电器编号');
const contact = { contact: contactField, ...contactRules('contact') };
const contactAndLock = { ...contact, forcedAlarm: forcedAlarmField('contact') };
const contactInput = phrase('The contact’s input', '门磁输入端口');
const broker = {
  address: addressField(phrase('Broker address', 'MQTT 服务器地址'), { mqtt: 1883, mqtts: 8883 }),
  user: userField(''),
  password: passwordField('optional'),
};
const contactByTopic = {
  contactTopic: topicField(
    phrase('Door contact topic', '门磁主题'),
    phrase('Optional. Retained, with ON for open and OFF for shut', '选填。保留消息，ON 为开，OFF 为关'),
    'optional',
  ),
  ...contactRules('contactTopic'),
  forcedAlarm: forcedAlarmField('contactTopic'),
};

export const controllerBrands = {
  hikvision: brand({
    name: phrase('Hikvision', '海康威视'),
    advice: phrase(
      'Use an account that may control doors remotely. Wrong passwords can block the gateway for 30 minutes.',
      '请使用有远程控门权限的账号。多次输错密码，设备可能封锁网关 30 分钟。',
    ),
    fields: {
      ...{ address, user: userField('admin'), password: passwordField() },
      // The bound matters: door 65535 means every door.
      relay: numberField(doorNumber, 1, 128),
      ...{ certificate, ...contactAndLock },
    },
    relay: ['address', 'relay'],
  }),
  dahua: brand({
    name: phrase('Dahua', '大华'),
    advice: phrase('Turn on the CGI service on the device.', '请在设备上开启 CGI 服务。'),
    fields: {
      ...{ address, user: userField('admin'), password: passwordField() },
      ...{ relay: numberField(doorNumber, 1, 128), certificate, ...contact },
    },
    relay: ['address', 'relay'],
  }),
  akuvox: brand({
    name: phrase('Akuvox', 'Akuvox'),
    advice: phrase(
      'Turn on the HTTP API on the device, with Digest authentication.',
      '请在设备上开启 HTTP API，并选择 Digest 认证。',
    ),
    fields: {
      ...{ address, user: userField('admin'), password: passwordField('optional') },
      ...{ relay: numberField(relayNumber, 1, 4), pulseSeconds: pulseField },
      normallyClosed: toggleField(
        phrase('Normally closed relay', '常闭继电器'),
        phrase('As the relay is set on the device', '与设备上的继电器设置一致'),
      ),
      certificate,
    },
    relay: ['address', 'relay'],
  }),
  '2n': brand({
    name: phrase('2N', '2N'),
    advice: phrase(
      'Make the switch monostable, and give an HTTP API account the switch and I/O privileges.',
      '请将开关设为单稳态，并为 HTTP API 账号授予开关和 I/O 权限。',
    ),
    fields: {
      ...{ address, user: userField(''), password: passwordField('optional') },
      ...{ relay: numberField(phrase('Switch number', '开关编号'), 1, 4), certificate, ...contactAndLock },
      input: { ...numberField(contactInput, 1, 8), needs: 'contact' },
    },
    relay: ['address', 'relay'],
  }),
  shelly: brand({
    name: phrase('Shelly Gen2+', 'Shelly Gen2+'),
    advice: phrase(
      'Set a password, the power-on state to off, and any contact’s input to detached.',
      '请设置密码，将上电状态设为关，并将门磁输入设为分离模式。',
    ),
    fields: {
      ...{ address, password: passwordField('optional'), relay: numberField(relayNumber, 0, 3) },
      ...{ pulseSeconds: pulseField, certificate, ...contactAndLock },
      input: { ...numberField(contactInput, 0, 199), needs: 'contact' },
    },
    relay: ['address', 'relay'],
  }),
  uhppote: brand({
    name: phrase('UHPPOTE', 'UHPPOTE'),
    advice: phrase(
      'These boards have no password. Keep them on a network that only the gateway can reach.',
      '此类控制板没有密码，请将其放在只有网关能访问的网络中。',
    ),
    fields: {
      address: addressField(controllerAddress, { udp: 60000 }),
      serial: {
        ...numberField(phrase('Serial number', '序列号'), 1, 0xffffffff, ''),
        hint: phrase('Nine digits, on the board’s label', '控制板标签上的九位数字'),
      },
      ...{ relay: numberField(doorNumber, 1, 4), ...contactAndLock },
    },
    relay: ['serial', 'relay'],
  }),
  tasmota: brand({
    name: phrase('Tasmota', 'Tasmota'),
    advice: phrase(
      'In the device’s console, set PulseTime 40 (four seconds) and PowerOnState 0.',
      '请在设备控制台设置 PulseTime 40（4 秒）和 PowerOnState 0。',
    ),
    fields: {
      ...broker,
      topic: topicField(phrase('Topic', '主题'), phrase('Such as tasmota_A1B2C3', '例如 tasmota_A1B2C3')),
      ...{ relay: numberField(relayNumber, 1, 8), ...contactByTopic },
    },
    relay: ['address', 'topic', 'relay'],
  }),
  esphome: brand({
    name: phrase('ESPHome', 'ESPHome'),
    advice: phrase(
      'The switch must turn itself off (a delay in on_turn_on), with restore_mode ALWAYS_OFF.',
      '开关须自行关闭（在 on_turn_on 中延时），且 restore_mode 设为 ALWAYS_OFF。',
    ),
    fields: {
      ...broker,
      topic: topicField(phrase('Topic prefix', '主题前缀'), phrase('Such as north-gate', '例如 north-gate')),
      relay: topicField(phrase('Switch name', '开关名称'), phrase('Such as door_relay', '例如 door_relay')),
      ...contactByTopic,
    },
    relay: ['address', 'topic', 'relay'],
  }),
};

export const SIMULATED = 'simulated';

/** The controllers that a gateway can drive, by driver name. */
export const brands: Record<string, Brand> = {
  [SIMULATED]: {
    name: phrase('Simulated controller', '模拟控制器'),
    fields: {},
    settings: z.object({}),
    secrets: [],
    relayOf: (_settings, doorId) => doorId,
  },
  ...controllerBrands,
};

/** What a brand's form starts with. */
export function initialSettings(driver: string): DeviceSettings {
  const fields = Object.entries(brands[driver]?.fields ?? {});
  return Object.fromEntries(fields.map(([name, { initial }]) => [name, initial]));
}

/** Checks a brand's settings inside a larger input. Secrets may be blank, since the server may hold them. */
export function checkSettings(
  { driver, settings }: { driver: string; settings: DeviceSettings },
  context: z.RefinementCtx,
): void {
  if (!Object.keys(brands).includes(driver)) return;
  const { settings: schema, secrets } = brands[driver]!;
  for (const issue of schema.safeParse(settings).error?.issues ?? []) {
    if (issue.code === 'too_small' && secrets.includes(String(issue.path[0]))) continue;
    context.addIssue({ ...issue, path: ['settings', ...issue.path] });
  }
}
