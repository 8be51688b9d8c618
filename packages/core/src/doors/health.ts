import { phrase, type Phrase } from '../phrase';

export const doorAlarms = ['offline', 'held_open', 'forced'] as const;
export type DoorAlarm = (typeof doorAlarms)[number];

export const doorAlarmNames: Record<DoorAlarm, Phrase> = {
  offline: phrase('Offline', '离线'),
  held_open: phrase('Held open', '长时间未关'),
  forced: phrase('Forced open', '被强行打开'),
};

export const doorContacts = ['open', 'closed'] as const;
export type DoorContact = (typeof doorContacts)[number];

export const doorContactNames: Record<DoorContact, Phrase> = {
  open: phrase('The door is open', '门已打开'),
  closed: phrase('The door is closed', '门已关闭'),
};

/** Why a controller cannot be used, each with what to do about it. */
export const troubleAdvice = {
  gateway: phrase(
    'The gateway is not connected. Check its power and its network.',
    '网关未连接，请检查其电源和网络。',
  ),
  unreachable: phrase(
    'The gateway cannot connect to that address. Check the address and port, and the controller’s power and cable.',
    '网关无法连接该地址，请检查地址、端口以及控制器的电源和网线。',
  ),
  silent: phrase(
    'The controller does not answer. Check its power and network, and its address, serial number or topic.',
    '控制器没有应答，请检查其电源、网络以及地址、序列号或主题。',
  ),
  password: phrase(
    'The user name or password was rejected, so the gateway stopped trying. Correct them, check the account’s rights, and test again.',
    '用户名或密码被拒绝，网关已停止尝试。请更正并检查账号权限后重新测试。',
  ),
  certificate: phrase(
    'The device’s certificate is not trusted. Enter or correct its fingerprint.',
    '设备证书不受信任，请填写或更正证书指纹。',
  ),
  unsupported: phrase(
    'The device does not offer this brand’s API. Check the brand, and that the API is turned on.',
    '设备未提供该品牌的接口，请确认品牌并开启其 API。',
  ),
  unexpected: phrase(
    'The reply was not this brand’s. Check the brand, the address and the port.',
    '设备的应答与所选品牌不符，请检查品牌、地址和端口。',
  ),
  wrong_relay: phrase(
    'The controller has no such door or relay, or it is disabled. Check the number.',
    '控制器上没有该门或继电器，或其已被停用，请检查编号。',
  ),
  no_pulse: phrase(
    'The relay would stay on and leave the door unlocked. On the device, set a pulse of 30 seconds or less.',
    '继电器不会自动复位，门会一直开着。请在设备上设置不超过 30 秒的点动时间。',
  ),
  kept_shut: phrase(
    'The controller is set to keep this door shut. Return it to normal on the device.',
    '控制器已将此门设为常闭，请在设备上恢复为正常状态。',
  ),
  retained_command: phrase(
    'The broker holds a retained command, which would work the relay at each reconnection. Clear it.',
    'MQTT 服务器上有保留的指令，设备每次重连都会执行，请将其清除。',
  ),
  device_fault: phrase(
    'The controller reports a fault. Look at its own status page and its wiring.',
    '控制器报告故障，请查看其状态页面并检查接线。',
  ),
  outdated: phrase(
    'The gateway is too old for this controller. Upgrade it.',
    '网关版本过旧，不支持该控制器，请升级。',
  ),
} satisfies Record<string, Phrase>;
export type DoorTrouble = keyof typeof troubleAdvice;
export const doorTroubles = Object.keys(troubleAdvice) as [DoorTrouble, ...DoorTrouble[]];
