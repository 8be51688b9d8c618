import type { DeviceSettings } from '@smart-community/core/doors/drivers';

/** What every wire-protocol simulator has, for a test to set and to read. They listen on loopback only. */
export abstract class SimulatedDevice {
  /** Open commands carried out. */
  pulses = 0;
  isOpen = false;
  isReleased = false;
  /** `refuses` turns opens down, `mute` carries them out and never says so, and `dead` ignores everything. */
  fault: 'refuses' | 'mute' | 'dead' | null = null;

  /** Resolves with the settings of a door on this device. */
  abstract start(): Promise<DeviceSettings>;
  abstract stop(): Promise<void>;
}
