import type { GatewayDoor } from '@smart-community/core/gateways/protocol';
import type { SimulatedDoors } from '../simulators/simulated-doors';

/** `unknown` means that the relay may or may not have moved, so the request is never sent again. */
export type OpenResult = 'accepted' | 'refused' | 'unknown';

/** Speaks to one door's controller. The gateway never calls one twice at the same time. */
export interface Driver {
  /**
   * Asks for one pulse, timed by the controller. Once `deadline` aborts, nothing more may be sent,
   * though the reply to a request that has already left may still be awaited briefly.
   */
  open(deadline: AbortSignal): Promise<OpenResult>;
  close?(): void;
}

export interface DriverContext {
  simulatedDoors: SimulatedDoors;
}

/** Builds a driver without contacting anything. */
export type DriverFactory = (door: GatewayDoor, context: DriverContext) => Driver;
