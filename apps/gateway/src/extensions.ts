import type { Gateway } from './gateway';
import { readers } from './readers/extension';
import { rosterUpkeep } from './roster/extension';
import { health } from './health/extension';
import { bluetooth } from './bluetooth/extension';
import { holdOpen } from './hold-open/extension';
import { elevators } from './elevators/extension';
import { sensors } from './sensors/extension';
import { cameras } from './cameras/extension';

export interface RunningExtension {
  start?(): void;
  /** Runs with every heartbeat that reaches the server. */
  onHeartbeat?(): Promise<void>;
  stop?(): Promise<void> | void;
}

/** A job that a gateway does beside opening doors. Building one starts nothing. */
export type Extension = (gateway: Gateway) => RunningExtension;

export const extensions: Extension[] = [
  rosterUpkeep,
  readers,
  health,
  bluetooth,
  holdOpen,
  elevators,
  sensors,
  cameras,
];
