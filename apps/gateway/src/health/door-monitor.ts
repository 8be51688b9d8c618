import type { DeviceSettings } from '@smart-community/core/doors/drivers';
import type { DoorAlarm } from '@smart-community/core/doors/health';
import type { DoorCondition, HealthReport } from '@smart-community/core/doors/health-api';
import { SECOND } from '@smart-community/core/time';
import { unanswered, type Sighting } from '../drivers/controller';

/** One lost packet is not an outage. */
const MISSES_BEFORE_OFFLINE = 3;
/** A door that opens within this long of a pulse or a released lock was not forced. */
export const RELEASE_ALLOWANCE = 30 * SECOND;
const pauses = { contact: SECOND, healthy: 10 * SECOND, doubtful: 2 * SECOND, offline: 15 * SECOND };

interface Spell extends DoorCondition {
  since: number;
}

/** Turns looks at one controller into alarms. Times are the gateway's elapsed milliseconds. */
export class DoorMonitor {
  private current: Spell | null = null;
  /** The latest alarms of each kind that ended before the server heard of them. */
  private readonly missed = new Map<DoorAlarm, Spell>();
  private heard: Spell | null = null;
  private misses = 0;
  private seenAt: number | null = null;
  private releasedAt = -Infinity;
  private openedAt = 0;

  constructor(
    private readonly doorId: string,
    private readonly settings: DeviceSettings,
  ) {}

  get hasNews(): boolean {
    return this.current !== this.heard;
  }

  /** How long to wait before the next look. */
  get pause(): number {
    if (this.misses > 0) return this.current?.alarm === 'offline' ? pauses.offline : pauses.doubtful;
    return this.current?.contact ? pauses.contact : pauses.healthy;
  }

  observe({ trouble, contact, isReleased }: Sighting, now: number): void {
    if (isReleased) this.releasedAt = now;
    const isSilent = trouble !== null && unanswered.includes(trouble);
    if (!isSilent) this.seenAt = now;
    this.misses = trouble ? this.misses + 1 : 0;
    if (isSilent && this.misses < MISSES_BEFORE_OFFLINE) return;
    const alarm = trouble ? 'offline' : contact === 'open' ? this.alarmWhileOpen(now) : null;
    this.become({ alarm, contact, trouble }, now);
  }

  /** What to tell the server, and what to call once it has stored that. */
  report(now: number): { reports: HealthReport[]; acknowledge(): void } {
    const { current, doorId, seenAt } = this;
    const spells = current ? [...this.missed.values(), current] : [];
    const seenAgo = seenAt === null ? null : Math.round(now - seenAt);
    return {
      reports: spells.map(({ since, ...condition }) => ({
        doorId,
        ...condition,
        changedAgo: Math.round(now - since),
        seenAgo,
      })),
      acknowledge: () => {
        this.heard = current;
        for (const [alarm, spell] of this.missed) if (spells.includes(spell)) this.missed.delete(alarm);
      },
    };
  }

  private alarmWhileOpen(now: number): DoorAlarm | null {
    const before = this.current;
    if (before?.contact !== 'open') this.openedAt = now;
    // A forced door stays forced until it shuts, whoever taps meanwhile.
    if (before?.alarm === 'forced') return 'forced';
    const wasForced = before?.contact === 'closed' && now - this.releasedAt > RELEASE_ALLOWANCE;
    if (wasForced && this.settings.forcedAlarm) return 'forced';
    const unattendedFor = now - Math.max(this.openedAt, this.releasedAt);
    return unattendedFor >= Number(this.settings.heldOpenSeconds) * SECOND ? 'held_open' : null;
  }

  private become({ alarm, contact, trouble }: DoorCondition, now: number): void {
    const before = this.current;
    if (before?.alarm === alarm && before.contact === contact && before.trouble === trouble) return;
    if (before?.alarm && before.alarm !== 'offline' && before !== this.heard)
      this.missed.set(before.alarm, before);
    this.current = { alarm, contact, trouble, since: before?.alarm === alarm ? before.since : now };
  }
}
