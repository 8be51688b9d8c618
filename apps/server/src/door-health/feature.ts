import type { Feature } from '../platform/server';
import { addCheckRoute } from './checks';
import { showHealth } from './record';
import { takeHealthReports } from './reports';
import { addHealthRoutes } from './routes';
import { watchForSilence } from './silence';
import { createDoorHealthTable } from './tables';

export const doorHealth: Feature = {
  migrations: { '0100-door-health': createDoorHealthTable },
  tables: { doorHealth: 'none' },
  register(server) {
    addHealthRoutes(server);
    addCheckRoute(server);
    takeHealthReports(server);
    watchForSilence(server);
    server.gateways.onDisconnect(({ communityId }) =>
      server.store.write(async tx => showHealth(server, tx, communityId)),
    );
  },
};
