import type { Feature } from '../platform/server';
import { addCatalogueRoutes } from './catalogue';
import { addOrderingRoutes } from './ordering';
import { addProgressRoutes, followHomes } from './progress';
import { createServiceTables } from './tables';

export const stewardServices: Feature = {
  migrations: { '0264-steward-services': createServiceTables },
  tables: { serviceItems: 'none', serviceOrders: { by: 'userId', onDeletion: 'erase' } },
  register(server) {
    addCatalogueRoutes(server);
    addOrderingRoutes(server);
    addProgressRoutes(server);
    followHomes(server);
  },
};
