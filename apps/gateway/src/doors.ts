import type { DrivenDoor, Finding } from '@smart-community/core/doors/health-api';
import type { DoorChanges } from '@smart-community/core/gateways/protocol';
import type { Logger } from 'pino';
import { Controller } from './drivers/controller';
import type { DriverContext, DriverFactory, OpenResult } from './drivers/driver';
import { SharedLinks } from './drivers/shared-links';
import type { State } from './state';

/** The doors that the server has given this gateway, kept across restarts. */
export class Doors {
  private readonly controllers = new Map<string, Controller>();
  private readonly listeners: (() => void)[] = [];
  private readonly context: DriverContext;

  constructor(
    private readonly state: State,
    private readonly drivers: Record<string, DriverFactory>,
    context: Omit<DriverContext, 'links'>,
    private readonly log: Logger,
  ) {
    this.context = { ...context, links: new SharedLinks() };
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
    for (const listener of this.listeners) listener();
  }

  all(): Controller[] {
    return [...this.controllers.values()];
  }

  onChange(listener: () => void): void {
    this.listeners.push(listener);
  }

  /** Looks once at a controller that need not be installed. A rejected password gets one more try. */
  async check(door: DrivenDoor): Promise<Finding> {
    const controller = this.build(JSON.stringify(door));
    try {
      controller.driver?.forgive?.();
      const { trouble, contact } = await controller.look();
      return { trouble, contact };
    } finally {
      controller.driver?.close?.();
    }
  }

  close(): void {
    for (const id of [...this.controllers.keys()]) this.uninstall(id);
  }

  private build(stored: string): Controller {
    return new Controller(stored, door => this.drivers[door.driver]?.(door, this.context), this.log);
  }

  private install(stored: string): void {
    const controller = this.build(stored);
    this.controllers.set(controller.door.id, controller);
  }

  private uninstall(id: string): void {
    this.controllers.get(id)?.driver?.close?.();
    this.controllers.delete(id);
  }
}
