import { SIMULATED } from '@smart-community/core/doors/drivers';
import type { DriverFactory } from './driver';
import { simulated } from './simulated';

/** By the same names as core's `brands`. */
export const drivers: Record<string, DriverFactory> = {
  [SIMULATED]: simulated,
};
