import type { Feature } from '../platform/server';
import { createPassTable } from './tables';

export const passes: Feature = {
  migrations: { '0110-passes': createPassTable },
  tables: { passes: { by: 'hostId', onDeletion: 'erase', secret: ['code', 'pin'] } },
  register() {},
};
