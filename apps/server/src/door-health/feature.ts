import type { Feature } from '../platform/server';
import { createDoorHealthTable } from './tables';

export const doorHealth: Feature = {
  migrations: { '0100-door-health': createDoorHealthTable },
  tables: { doorHealth: 'none' },
  register() {},
};
