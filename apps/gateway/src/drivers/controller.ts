import type { DoorTrouble } from '@smart-community/core/doors/health';
import type { DrivenDoor, Finding } from '@smart-community/core/doors/health-api';
import { SECOND } from '@smart-community/core/time';
import type { Logger } from 'pino';
import { Trouble, type Driver, type OpenResult } from './driver';

const PROBE_TIMEOUT = 3 * SECOND;

/** Faults that are no answer from the device. They may pass by themselves, and they prove no refusal. */
export const unanswered: DoorTrouble[] = ['unreachable', 'silent', 'unexpected'];

export interface Sighting extends Finding {
  isReleased: boolean;
}

async function within<Result>(
  time: number,
  work: (deadline: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), time);
  try {
    return await work(deadline.signal);
  } finally {
    clearTimeout(timer);
  }
}

/** One door's controller, which takes one open at a time. */
export class Controller {
  readonly door: DrivenDoor;
  readonly driver: Driver | undefined;
  /** Opens handed to the driver, counted before they leave, since the door may move before the reply. */
  pulses = 0;
  private queue: Promise<OpenResult> = Promise.resolve('unknown');

  constructor(
    readonly stored: string,
    buildDriver: (door: DrivenDoor) => Driver | undefined,
    private readonly log: Logger,
  ) {
    this.door = JSON.parse(stored) as DrivenDoor;
    try {
      this.driver = buildDriver(this.door);
    } catch {
      // Settings from a newer server must not stop the other doors. The error may quote a secret.
    }
    const { name, driver } = this.door;
    if (!this.driver) log.error({ door: name, driver }, 'This gateway cannot drive this door. Upgrade it');
  }

  open(timeLeft: () => number): Promise<OpenResult> {
    return (this.queue = this.queue.then(() => this.pulse(timeLeft())));
  }

  async look(): Promise<Sighting> {
    const { driver, door } = this;
    try {
      if (!driver) throw new Trouble('outdated');
      const { isOpen, isReleased = false } = await within(
        PROBE_TIMEOUT,
        async deadline => (await driver.probe?.(deadline)) ?? {},
      );
      // An input with nothing wired to it still reads as something.
      const isWired = Boolean(door.settings.contact || door.settings.contactTopic) && isOpen !== undefined;
      const contact = isOpen === Boolean(door.settings.contactInverted) ? 'closed' : 'open';
      return { trouble: null, contact: isWired ? contact : null, isReleased };
    } catch (error) {
      return { trouble: this.troubleOf(error), contact: null, isReleased: false };
    }
  }

  private async pulse(timeLeft: number): Promise<OpenResult> {
    const { driver } = this;
    if (!driver) return 'refused';
    // Judged last of all, since the wait for the disk and the queue counts too.
    if (timeLeft <= 0) return 'unknown';
    this.pulses++;
    try {
      return await within(timeLeft, deadline => driver.open(deadline));
    } catch (error) {
      const trouble = this.troubleOf(error);
      this.log.warn({ door: this.door.name, trouble }, 'A door did not confirm an open');
      return unanswered.includes(trouble) ? 'unknown' : 'refused';
    }
  }

  private troubleOf(err: unknown): DoorTrouble {
    if (err instanceof Trouble) return err.code;
    this.log.error({ err, door: this.door.name }, 'A driver failed');
    return 'unexpected';
  }
}
