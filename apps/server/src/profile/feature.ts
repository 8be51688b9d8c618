import type { Feature } from '../platform/server';
import { addDeletionRoute } from './delete-account';
import { addExportRoute } from './export-data';
import { addNumberRoute, addSessionRoutes } from './phones';

export const profile: Feature = {
  migrations: {},
  tables: {},
  register(server) {
    addSessionRoutes(server);
    addNumberRoute(server);
    addExportRoute(server);
    addDeletionRoute(server);
  },
};
