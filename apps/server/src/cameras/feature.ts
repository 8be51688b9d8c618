import type { Feature, Server } from '../platform/server';
import { addPageRoutes } from '../streams/pages';
import { addRegistryRoutes } from './registry';
import { createCameraTable } from './tables';
import { playCameras } from './watch';

const stops = new WeakMap<Server, () => Promise<void>>();

export const cameras: Feature = {
  migrations: { '0320-cameras': createCameraTable },
  tables: { cameras: 'none' },
  register(server) {
    addPageRoutes(server);
    addRegistryRoutes(server);
    stops.set(server, playCameras(server));
  },
  start: async server => stops.get(server),
};
