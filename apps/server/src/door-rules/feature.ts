import type { Feature } from '../platform/server';
import { addHoldRoutes, superviseHolds } from './holds';
import { addHoursRoutes } from './hours';
import { createHoldTable } from './tables';

export const doorRules: Feature = {
  migrations: { '0130-door-holds': createHoldTable },
  tables: { doorHolds: { by: 'userId', onDeletion: 'erase' } },
  register(server) {
    addHoursRoutes(server);
    addHoldRoutes(server);
    superviseHolds(server);
  },
};
