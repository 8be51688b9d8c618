import type { Feature } from '../platform/server';
import { addDeletionRoutes } from './delete-account';
import { addExportRoute } from './export-data';
import { addNumberRoute, addSessionRoutes } from './phones';

export const profile: Feature = {
  migrations: {},
  tables: {},
  register(server) {
    addSessionRoutes(server);
    addNumberRoute(server);
    addExportRoute(server);
    addDeletionRoutes(server);
  },
};
