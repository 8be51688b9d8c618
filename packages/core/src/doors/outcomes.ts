import { Problem } from '../api/problem';
import { phrase, type Phrase } from '../phrase';
import { SECOND } from '../time';

/** An unlock is dead this long after the tap, wherever it has got to. */
export const UNLOCK_TIMEOUT = 8 * SECOND;

export const accessResults = ['ok', 'denied', 'fail'] as const;
export type AccessResult = (typeof accessResults)[number];
export const accessMethods = ['app', 'ble', 'code', 'intercom'] as const;
export type AccessMethod = (typeof accessMethods)[number];

interface Outcome {
  result: AccessResult;
  /** The HTTP status of an unlock that ends this way. */
  status: number;
  words: Phrase;
}

const denied = (en: string, zh: string): Outcome => ({
  result: 'denied',
  status: 403,
  words: phrase(en, zh),
});
const failed = (status: number, en: string, zh: string): Outcome => ({
  result: 'fail',
  status,
  words: phrase(en, zh),
});

/** Every way that an attempt can end. The key is the event's `reason` and the error's `code`. */
export const outcomes = {
  opened: { result: 'ok', status: 200, words: phrase('Opened', '已开门') },
  no_right: denied('You may not open this door', '您没有此门的开门权限'),
  occupied_home: denied('Staff cannot open an occupied home', '员工不能打开已入住的房门'),
  outside_hours: denied('This door is closed at this hour', '此门当前不在开放时段'),
  unknown_code: denied('That code is not known here', '无法识别该码'),
  expired: denied('That code has expired', '该码已过期'),
  not_yet_valid: denied('That pass is not valid yet', '通行证尚未生效'),
  pass_revoked: denied('That pass was revoked', '通行证已撤销'),
  code_used: denied('That code has been used', '该码已使用'),
  too_many_tries: denied('Too many wrong PINs. Wait a few minutes', '密码错误次数过多，请稍后再试'),
  clock_fault: denied('The door’s clock is wrong, so it takes no codes', '门禁时钟异常，暂时无法扫码'),
  roster_stale: denied('The door has been offline for too long', '门禁离线时间过长'),
  call_over: { ...denied('This call has ended', '通话已结束'), status: 409 },
  no_response: failed(504, 'Door did not respond', '门禁没有响应'),
  device_refused: failed(424, 'The door’s controller refused to open', '门禁控制器拒绝开门'),
  stale_tap: failed(
    409,
    'The tap was too long ago, or the phone’s clock is wrong',
    '操作已超时，或手机时间不准',
  ),
} as const satisfies Record<string, Outcome>;
export type AccessReason = keyof typeof outcomes;
export const accessReasons = Object.keys(outcomes) as [AccessReason, ...AccessReason[]];

export function refusalFor(reason: AccessReason, details?: Record<string, unknown>): Problem {
  return new Problem(outcomes[reason].status, reason, outcomes[reason].words, details);
}

/** A phone's estimate of the server's clock may run this far ahead. */
const FUTURE_TOLERANCE = 2 * SECOND;

/** When a tap's command dies, or null if the tap is too old or in the future. */
export function deadlineOf(tappedAt: number, now: number): number | null {
  const deadline = Math.min(tappedAt, now) + UNLOCK_TIMEOUT;
  return tappedAt > now + FUTURE_TOLERANCE || deadline <= now ? null : deadline;
}
