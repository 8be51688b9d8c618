import type { Feature } from '../platform/server';
import { addCreateRoute } from './create';
import { addHostRoutes } from './history';
import { followHostsAndVisitors } from './lifecycle';
import { createPassTable } from './tables';
import { addVisitorPage } from './visitor-page';

export const passes: Feature = {
  migrations: { '0110-passes': createPassTable },
  tables: { passes: { by: 'hostId', onDeletion: 'erase', secret: ['code', 'pin'] } },
  register(server) {
    addCreateRoute(server);
    addHostRoutes(server);
    addVisitorPage(server);
    followHostsAndVisitors(server);
  },
};
