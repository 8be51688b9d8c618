import { MINUTE, type Clock } from '@smart-community/core/time';
import type { ServerTime } from '../server-time';
import type { Roster } from './roster';

const TOLERATED_ERROR = MINUTE;

/** The time by which a gateway judges codes. It never runs backwards, even across a restart. */
export class DoorClock {
  private latest: number;
  private offset: number;

  constructor(
    private readonly clock: Clock,
    private readonly serverTime: ServerTime,
    private readonly roster: Roster,
  ) {
    this.latest = roster.fact('latest') ?? 0;
    this.offset = roster.fact('offset') ?? 0;
  }

  read(): { now: number; isFaulty: boolean } {
    const fromServer = this.serverTime.now();
    const estimate = Number.isFinite(fromServer) ? fromServer : this.clock.now() + this.offset;
    const isFaulty = estimate < this.latest - TOLERATED_ERROR;
    this.latest = Math.max(this.latest, estimate);
    return { now: this.latest, isFaulty };
  }

  /** Takes the server's word, just read. True if this machine's own clock is wrong. */
  correct(): boolean {
    this.latest = this.serverTime.now();
    this.offset = this.latest - this.clock.now();
    return Math.abs(this.offset) > TOLERATED_ERROR;
  }

  save(): void {
    this.roster.noteFacts({ latest: this.read().now, offset: this.offset });
  }
}
