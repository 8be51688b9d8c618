import { SIMULATED, type controllerBrands } from '@smart-community/core/doors/drivers';
import { akuvox } from './akuvox';
import { dahua } from './dahua';
import type { DriverFactory } from './driver';
import { esphome } from './esphome';
import { hikvision } from './hikvision';
import { shelly } from './shelly';
import { simulated } from './simulated';
import { tasmota } from './tasmota';
import { twoN } from './two-n';
import { uhppote } from './uhppote';

/** By the same names as core's `brands`. */
export const drivers: Record<keyof typeof controllerBrands | typeof SIMULATED, DriverFactory> = {
  [SIMULATED]: simulated,
  hikvision,
  dahua,
  akuvox,
  '2n': twoN,
  shelly,
  uhppote,
  tasmota,
  esphome,
};
