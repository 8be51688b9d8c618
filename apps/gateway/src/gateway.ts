import type { AccessReason } from '@smart-community/core/doors/outcomes';
import {
  HEARTBEAT_INTERVAL,
  type AttemptReport,
  type OpenCommand,
} from '@smart-community/core/gateways/protocol';
import type { Clock } from '@smart-community/core/time';
import type { Logger } from 'pino';
import { Doors } from './doors';
import type { DriverFactory, OpenResult } from './drivers/driver';
import { Entrance } from './entrance';
import { DoorClock } from './roster/door-clock';
import { Roster } from './roster/roster';
import { extensions, type RunningExtension } from './extensions';
import { Journal } from './journal';
import type { Identity } from './pairing';
import { ServerTime } from './server-time';
import type { SimulatedDoors } from './simulators/simulated-doors';
import type { State } from './state';
import { Uplink } from './uplink';

export interface GatewayOptions {
  identity: Identity;
  state: State;
  clock: Clock;
  log: Logger;
  drivers: Record<string, DriverFactory>;
  simulatedDoors: SimulatedDoors;
}

interface Outcome {
  reason: AccessReason;
  /** The id was already taken, by any path, so nothing was pulsed now. */
  isRepeat: boolean;
}

type Attempt = Omit<AttemptReport, 'reason'> & { refusal?: AccessReason | null };

const reasonFor: Record<OpenResult, AttemptReport['reason']> = {
  accepted: 'opened',
  refused: 'device_refused',
  unknown: 'no_response',
};

/** Carries out the server's commands on the estate's network. Constructing one starts nothing. */
export class Gateway {
  readonly uplink: Uplink;
  readonly doors: Doors;
  readonly journal: Journal;
  readonly serverTime: ServerTime;
  readonly log: Logger;
  readonly roster: Roster;
  readonly doorClock: DoorClock;
  readonly entrance = new Entrance(this);
  private readonly underWay = new Map<string, Promise<Outcome>>();
  private readonly extensions: RunningExtension[];
  private readonly unfinished = new Set<Promise<unknown>>();
  private synchronized: Promise<void> = Promise.resolve();
  /** This connection's first reading of the server's clock, which commands wait for. */
  private firstReading: Promise<void> = Promise.resolve();
  private isReporting = false;
  private timer: NodeJS.Timeout | undefined;

  constructor(readonly options: GatewayOptions) {
    const { identity, state, clock, log, drivers, simulatedDoors } = options;
    this.log = log;
    this.uplink = new Uplink(identity, log);
    this.doors = new Doors(state, drivers, { simulatedDoors }, log);
    this.journal = new Journal(state, clock);
    this.serverTime = new ServerTime(clock);
    this.roster = new Roster(state);
    this.doorClock = new DoorClock(clock, this.serverTime, this.roster);
    this.uplink.onConnect(() => {
      void this.heartbeat();
      this.firstReading = this.synchronized.catch(() => {});
    });
    this.uplink.on('doors:change', changes => this.doors.apply(changes));
    this.uplink.on('door:open', command => this.track(this.carryOut(command)));
    this.extensions = extensions.map(extend => extend(this));
  }

  start(): void {
    this.uplink.connect();
    for (const extension of this.extensions) extension.start?.();
    this.timer = setInterval(() => void this.heartbeat(), HEARTBEAT_INTERVAL);
  }

  /** Lets attempts under way end and be recorded. The caller closes the state. */
  async stop(): Promise<void> {
    clearInterval(this.timer);
    for (const extension of this.extensions) await extension.stop?.();
    this.uplink.disconnect();
    await this.idle();
    this.doors.close();
  }

  async idle(): Promise<void> {
    while (this.unfinished.size > 0) await Promise.all(this.unfinished);
  }

  /** Tells the server that this gateway lives, reads its clock, and sends what it has yet to hear. */
  async heartbeat(): Promise<void> {
    if (!this.uplink.isConnected) return;
    await this.track(this.greet());
  }

  /** Pulses at most once for an id, whatever path brings it, and records how it ended. */
  async attempt(attempt: Attempt, timeLeft: () => number): Promise<Outcome> {
    const first = this.underWay.get(attempt.attemptId);
    if (first) return { ...(await first), isRepeat: true };
    const outcome = this.pulseOnce(attempt, timeLeft).finally(() => this.underWay.delete(attempt.attemptId));
    this.underWay.set(attempt.attemptId, outcome);
    void this.track(outcome.then(() => this.report()));
    return outcome;
  }

  private async greet(): Promise<void> {
    await (this.synchronized = this.serverTime.synchronize(() => this.uplink.request('heartbeat', null)));
    void this.track(this.report().then(() => this.journal.forgetOld()));
    await Promise.all(
      this.extensions.map(extension => this.track(extension.onHeartbeat?.() ?? Promise.resolve())),
    );
  }

  private async carryOut({ attemptId, doorId, deadline }: OpenCommand): Promise<void> {
    await this.firstReading;
    const timeLeft = (): number => deadline - this.serverTime.now();
    if (timeLeft() > 0) await this.attempt({ attemptId, doorId }, timeLeft);
  }

  private async pulseOnce({ refusal, ...attempt }: Attempt, timeLeft: () => number): Promise<Outcome> {
    const isFirst = await this.journal.claim({ ...attempt, reason: refusal ?? 'no_response' });
    if (!isFirst) return { reason: this.journal.reasonOf(attempt.attemptId), isRepeat: true };
    if (refusal) return { reason: refusal, isRepeat: false };
    const reason = reasonFor[await this.doors.open(attempt.doorId, timeLeft)];
    await this.journal.settle({ ...attempt, reason });
    return { reason, isRepeat: false };
  }

  /** One message at a time, so that reports gather into batches under load. */
  private async report(): Promise<void> {
    if (this.isReporting) return;
    this.isReporting = true;
    try {
      for (
        let reports;
        this.uplink.isConnected &&
        (reports = this.journal.unreported().filter(({ attemptId }) => !this.underWay.has(attemptId)))
          .length > 0;
      ) {
        await this.uplink.request('attempts:report', reports);
        await this.journal.markReported(reports);
      }
    } finally {
      this.isReporting = false;
    }
  }

  private track(work: Promise<void>): Promise<void> {
    const tracked = work
      .catch((err: unknown) =>
        this.log.warn({ err }, 'Unfinished work will be picked up at the next heartbeat'),
      )
      .finally(() => this.unfinished.delete(tracked));
    this.unfinished.add(tracked);
    return tracked;
  }
}
