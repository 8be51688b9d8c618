import type { Feature } from '../platform/server';
import { addApprovalRoutes } from './approval';
import { addLookUpRoute } from './look-up';
import { addOwnerRoutes } from './owners';
import { createVehicleTable } from './tables';

export const vehicles: Feature = {
  migrations: { '0245-vehicles': createVehicleTable },
  tables: { vehicles: { by: 'userId', onDeletion: 'erase' } },
  register(server) {
    addOwnerRoutes(server);
    addApprovalRoutes(server);
    addLookUpRoute(server);
  },
};
