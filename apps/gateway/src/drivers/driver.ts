import type { DoorTrouble } from '@smart-community/core/doors/health';
import type { DrivenDoor } from '@smart-community/core/doors/health-api';
import type { SimulatedDoors } from '../simulators/simulated-doors';
import type { SharedLinks } from './shared-links';

/** `unknown` means that the relay may or may not have moved, so the request is never sent again. */
export type OpenResult = 'accepted' | 'refused' | 'unknown';

/** What a healthy controller says. A part that it cannot tell is left out. */
export interface Reading {
  isOpen?: boolean | undefined;
  /** The lock is released, by whatever means. */
  isReleased?: boolean | undefined;
}

/** Thrown by a driver for a fault that staff can put right. */
export class Trouble extends Error {
  constructor(
    readonly code: DoorTrouble,
    cause?: unknown,
  ) {
    super(code, { cause });
  }
}

/** Speaks to one door's controller. Opens never overlap each other, but a probe may overlap one. */
export interface Driver {
  /**
   * Asks for one pulse, timed by the controller. Once `deadline` aborts, nothing more may be sent,
   * though the reply to a request that has already left may still be awaited briefly.
   */
  open(deadline: AbortSignal): Promise<OpenResult>;
  /** Proves that the controller answers and takes the password, without moving the relay. */
  probe?(deadline: AbortSignal): Promise<Reading>;
  /** Allows one more try of a password that was rejected. */
  forgive?(): void;
  close?(): void;
}

export interface DriverContext {
  simulatedDoors: SimulatedDoors;
  links: SharedLinks;
}

/** Builds a driver without contacting anything. */
export type DriverFactory = (door: DrivenDoor, context: DriverContext) => Driver;

/** A relay that stays on for longer is not a pulse. */
export const LONGEST_PULSE_SECONDS = 30;
