import { accessGroups, decideAccess, type DoorRule } from '@smart-community/core/doors/access';
import {
  decodeMyCode,
  isMyCodeCurrent,
  requestIdOfMyCode,
  type MyCode,
} from '@smart-community/core/doors/my-code';
import { UNLOCK_TIMEOUT, type AccessReason } from '@smart-community/core/doors/outcomes';
import { isPassCode, isPin } from '@smart-community/core/doors/pass-code';
import { passRefusal, rightsAt, type RosterPass } from '@smart-community/core/doors/roster';
import type { LocalEntry } from '@smart-community/core/gateways/protocol';
import { idOfRequest } from '@smart-community/core/ids';
import { DAY, MINUTE } from '@smart-community/core/time';
import { hash, randomUUID } from 'node:crypto';
import type { Gateway } from './gateway';
import { isSignedBy } from './signatures';

const DEFAULT_LIFETIME = 14 * DAY;
/** Per door. Past this many wrong PINs its keypad takes none, until the window ends. */
const WRONG_PINS = { max: 5, per: 5 * MINUTE };
/** Per door. Further refusals still happen, and are not written down, so that nobody can fill the disk. */
const LOGGED_REFUSALS = { max: 60, per: MINUTE };

/** What the roster makes of a credential at one door. */
interface Verdict extends Pick<LocalEntry, 'userId' | 'passId'> {
  refusal: AccessReason | null;
  actsAsStaff?: boolean;
  /** Set where the credential may act only once. */
  attemptId?: string;
}

export interface KeyRequest {
  doorId: string;
  keyId: string;
  requestId: string;
  verify(publicKey: string): boolean;
  timeLeft(): number;
}

const unknown: Verdict = { refusal: 'unknown_code', userId: null, passId: null };

/** Decides Bluetooth requests and scanned codes from the roster, with or without the server. */
export class Entrance {
  private readonly windows = new Map<string, { endsAt: number; count: number }>();

  constructor(private readonly gateway: Gateway) {}

  async admitByKey({
    doorId,
    keyId,
    requestId,
    verify: isSigned,
    timeLeft,
  }: KeyRequest): Promise<AccessReason> {
    const rule = this.gateway.roster.door(doorId)?.rule;
    if (!rule) return 'no_right';
    const { now, isFaulty } = this.gateway.doorClock.read();
    // With no trustworthy time, a door's hours cannot be judged, and people must still get home.
    const verdict = this.judgeKey(isFaulty ? { ...rule, hours: null } : rule, keyId, isSigned, now);
    const attempt = verdict.userId
      ? { attemptId: idOfRequest(verdict.userId, requestId) }
      : { refusal: 'no_right' as const };
    return (await this.act(doorId, rule, 'ble', { ...verdict, ...attempt }, timeLeft)).reason;
  }

  /** Whatever a reader or keypad at this door has read. */
  async scan(doorId: string, text: string): Promise<AccessReason> {
    const rule = this.gateway.roster.door(doorId)?.rule;
    if (!rule) return 'no_right';
    const { clock } = this.gateway.options;
    const deadline = clock.elapsed() + UNLOCK_TIMEOUT;
    const verdict = this.judgeCode(doorId, rule, text);
    const timeLeft = (): number => deadline - clock.elapsed();
    const { reason, isRepeat } = await this.act(doorId, rule, 'code', verdict, timeLeft);
    if (isRepeat)
      return (await this.act(doorId, rule, 'code', { ...verdict, refusal: 'code_used' }, timeLeft)).reason;
    if (reason === 'opened' && verdict.passId)
      this.gateway.roster.notePassUse(verdict.passId, this.gateway.doorClock.read().now);
    return reason;
  }

  judgeCode(doorId: string, rule: DoorRule, text: string): Verdict {
    const code = text.slice(0, 400).replace(/[\s#]/g, '').toUpperCase();
    const { now, isFaulty } = this.gateway.doorClock.read();
    const myCode = decodeMyCode(code);
    const verdict = myCode
      ? this.judgeMyCode(doorId, rule, myCode, now)
      : this.judgePassCode(doorId, rule, code, now);
    return isFaulty && verdict !== unknown ? { ...verdict, refusal: 'clock_fault' } : verdict;
  }

  private judgeKey(rule: DoorRule, keyId: string, isSigned: KeyRequest['verify'], now: number): Verdict {
    const person = this.gateway.roster.keyHolder(keyId);
    const key = person?.keys.find(candidate => candidate.keyId === keyId);
    if (!person || !key || !isSigned(key.publicKey)) return unknown;
    const rights = rightsAt(person, now, key.asStaff);
    const decision = decideAccess(rule, rights, now);
    const actsAsStaff = rights.isStaff && !(decision.allowed && decision.as === 'member');
    return {
      userId: person.userId,
      passId: null,
      actsAsStaff,
      refusal: decision.allowed ? this.staleness(now) : decision.reason,
    };
  }

  private judgeMyCode(doorId: string, rule: DoorRule, code: MyCode, now: number): Verdict {
    const verdict = this.judgeKey(rule, code.keyId, x => isSignedBy(x, code), now);
    if (verdict.userId !== code.userId) return unknown;
    if (!isMyCodeCurrent(code, now)) return { ...verdict, refusal: 'expired' };
    return { ...verdict, attemptId: idOfRequest(code.userId, requestIdOfMyCode(code, doorId)) };
  }

  private judgePassCode(doorId: string, rule: DoorRule, code: string, now: number): Verdict {
    const guesses = isPin(code) ? this.window(`pins ${doorId}`, WRONG_PINS.per) : null;
    if (guesses && guesses.count >= WRONG_PINS.max) return { ...unknown, refusal: 'too_many_tries' };
    const pass =
      (guesses ?? isPassCode(code)) &&
      this.gateway.roster.pass(guesses ? 'pinHash' : 'codeHash', hash('sha256', code, 'base64url'));
    if (guesses && !pass) guesses.count += 1;
    if (!pass) return unknown;
    return {
      userId: null,
      passId: pass.id,
      refusal: passRefusal(pass, doorId, now) ?? this.hostRefusal(pass, rule, now) ?? this.staleness(now),
    };
  }

  private hostRefusal({ hostId, unitId }: RosterPass, rule: DoorRule, now: number): AccessReason | null {
    const host = this.gateway.roster.person(hostId);
    const rights = host && rightsAt(host, now, false);
    if (!rights?.groups.includes(accessGroups.unit(unitId))) return 'no_right';
    const decision = decideAccess(rule, rights, now);
    return decision.allowed ? null : decision.reason;
  }

  private staleness(now: number): AccessReason | null {
    const { roster } = this.gateway;
    return now >= (roster.fact('contactAt') ?? now) + (roster.fact('lifetime') ?? DEFAULT_LIFETIME)
      ? 'roster_stale'
      : null;
  }

  private async act(
    doorId: string,
    rule: DoorRule,
    method: LocalEntry['method'],
    verdict: Verdict,
    timeLeft: () => number,
  ): ReturnType<Gateway['attempt']> {
    const { userId, passId, refusal, actsAsStaff = false } = verdict;
    if (
      refusal &&
      (this.window(`refusals ${doorId}`, LOGGED_REFUSALS.per).count += 1) > LOGGED_REFUSALS.max
    ) {
      return { reason: refusal, isRepeat: false };
    }
    const entry = {
      userId,
      passId,
      method,
      at: Math.round(this.gateway.doorClock.read().now),
      staffMaySee: rule.kind !== 'home' || actsAsStaff,
    };
    // A refused scan must not use the code up.
    const attemptId = (refusal && method === 'code' ? null : verdict.attemptId) ?? randomUUID();
    return this.gateway.attempt({ attemptId, doorId, entry, refusal }, timeLeft);
  }

  private window(key: string, length: number): { count: number } {
    const now = this.gateway.options.clock.elapsed();
    const current = this.windows.get(key);
    return current && current.endsAt > now
      ? current
      : this.windows.set(key, { endsAt: now + length, count: 0 }).get(key)!;
  }
}
