import type { Feature } from '../platform/server';
import { addRegistryRoutes } from './registry';
import { keepGatewaysInformed, takeReports } from './reports';
import { createSensorTable } from './tables';

export const sensors: Feature = {
  migrations: { '0300-sensors': createSensorTable },
  tables: { sensors: 'none' },
  register(server) {
    addRegistryRoutes(server);
    keepGatewaysInformed(server);
    takeReports(server);
  },
};
