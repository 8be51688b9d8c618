import type { Feature } from '../platform/server';
import { keepGatewaysInformed } from './gateway-sync';
import { addHistoryRoute } from './history';
import { addMyDoorsRoute } from './my-doors';
import { addRegistryRoutes } from './registry';
import { addFormerGateway, createDoorTables } from './tables';
import { addUnlockRoute } from './unlock';

export const doors: Feature = {
  migrations: { '0080-doors': createDoorTables, '0180-former-gateway': addFormerGateway },
  tables: { doors: 'none', doorGroups: 'none', accessEvents: { by: 'userId', onDeletion: 'keep' } },
  register(server) {
    addRegistryRoutes(server);
    addMyDoorsRoute(server);
    addUnlockRoute(server);
    addHistoryRoute(server);
    keepGatewaysInformed(server);
  },
};
