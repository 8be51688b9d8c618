import {
  HEARTBEAT_INTERVAL,
  type AttemptReport,
  type OpenCommand,
} from '@smart-community/core/gateways/protocol';
import type { Clock } from '@smart-community/core/time';
import type { Logger } from 'pino';
import { Doors } from './doors';
import type { DriverFactory, OpenResult } from './drivers/driver';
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
  private readonly extensions: RunningExtension[];
  private readonly unfinished = new Set<Promise<unknown>>();
  private firstHeartbeat: Promise<void> = Promise.resolve();
  private isReporting = false;
  private timer: NodeJS.Timeout | undefined;

  constructor(readonly options: GatewayOptions) {
    const { identity, state, clock, log, drivers, simulatedDoors } = options;
    this.log = log;
    this.uplink = new Uplink(identity, log);
    this.doors = new Doors(state, drivers, { simulatedDoors }, log);
    this.journal = new Journal(state, clock);
    this.serverTime = new ServerTime(clock);
    this.uplink.onConnect(() => (this.firstHeartbeat = this.heartbeat()));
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
    while (this.unfinished.size > 0) await Promise.all(this.unfinished);
    this.doors.close();
  }

  /** Tells the server that this gateway lives, reads its clock, and sends what it has yet to hear. */
  async heartbeat(): Promise<void> {
    if (!this.uplink.isConnected) return;
    await this.track(this.serverTime.synchronize(() => this.uplink.request('heartbeat', null)));
    void this.track(this.report().then(() => this.journal.forgetOld()));
    await Promise.all(
      this.extensions.map(extension => this.track(extension.onHeartbeat?.() ?? Promise.resolve())),
    );
  }

  private async carryOut({ attemptId, doorId, deadline }: OpenCommand): Promise<void> {
    await this.firstHeartbeat;
    const timeLeft = (): number => deadline - this.serverTime.now();
    if (timeLeft() <= 0 || !(await this.journal.claim(attemptId, doorId))) return;
    const result = await this.doors.open(doorId, timeLeft);
    await this.journal.settle({ attemptId, doorId, reason: reasonFor[result] });
    await this.report();
  }

  /** One message at a time, so that reports gather into batches under load. */
  private async report(): Promise<void> {
    if (this.isReporting) return;
    this.isReporting = true;
    try {
      for (let reports; this.uplink.isConnected && (reports = this.journal.unreported()).length > 0;) {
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
