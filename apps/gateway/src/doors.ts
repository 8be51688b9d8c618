import type { DoorChanges, GatewayDoor } from '@smart-community/core/gateways/protocol';
import type { Logger } from 'pino';
import type { Driver, DriverContext, DriverFactory, OpenResult } from './drivers/driver';
import type { State } from './state';

/** One door's controller, which takes one request at a time. */
class Controller {
  private queue: Promise<OpenResult> = Promise.resolve('unknown');

  constructor(
    readonly stored: string,
    readonly driver: Driver | undefined,
    private readonly log: Logger,
  ) {}

  open(timeLeft: () => number): Promise<OpenResult> {
    return (this.queue = this.queue.then(() => this.pulse(timeLeft())));
  }

  private async pulse(timeLeft: number): Promise<OpenResult> {
    if (!this.driver) return 'refused';
    // Judged last of all, since the wait for the disk and the queue counts too.
    if (timeLeft <= 0) return 'unknown';
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeLeft);
    try {
      return await this.driver.open(deadline.signal);
    } catch (err) {
      this.log.error({ err }, 'A driver failed');
      return 'unknown';
    } finally {
      clearTimeout(timer);
    }
  }
}

/** The doors that the server has given this gateway, kept across restarts. */
export class Doors {
  private readonly controllers = new Map<string, Controller>();

  constructor(
    private readonly state: State,
    private readonly drivers: Record<string, DriverFactory>,
    private readonly context: DriverContext,
    private readonly log: Logger,
  ) {
    for (const stored of state.prepare<[], string>('select door from doors').pluck().all())
      this.install(stored);
  }

  has(doorId: string): boolean {
    return this.controllers.has(doorId);
  }

  /** `timeLeft` answers the milliseconds until the attempt's deadline. */
  async open(doorId: string, timeLeft: () => number): Promise<OpenResult> {
    return this.controllers.get(doorId)?.open(timeLeft) ?? 'refused';
  }

  apply({ complete, doors, removedIds }: DoorChanges): void {
    const listed = new Map(doors.map(door => [door.id, JSON.stringify(door)]));
    const gone = complete ? [...this.controllers.keys()].filter(id => !listed.has(id)) : removedIds;
    const changed = [...listed].filter(([id, stored]) => this.controllers.get(id)?.stored !== stored);
    for (const id of [...gone, ...changed.map(([id]) => id)]) this.uninstall(id);
    for (const [, stored] of changed) this.install(stored);
    const remove = this.state.prepare('delete from doors where id = ?');
    const put = this.state.prepare('insert or replace into doors values (?, ?)');
    this.state.transaction(() => {
      for (const id of gone) remove.run(id);
      for (const entry of changed) put.run(entry);
    })();
  }

  close(): void {
    for (const id of [...this.controllers.keys()]) this.uninstall(id);
  }

  private install(stored: string): void {
    const door = JSON.parse(stored) as GatewayDoor;
    const driver = this.drivers[door.driver]?.(door, this.context);
    if (!driver)
      this.log.error({ door: door.name, driver: door.driver }, 'This gateway has no such driver. Upgrade it');
    this.controllers.set(door.id, new Controller(stored, driver, this.log));
  }

  private uninstall(id: string): void {
    this.controllers.get(id)?.driver?.close?.();
    this.controllers.delete(id);
  }
}
