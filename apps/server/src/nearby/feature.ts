import type { Feature } from '../platform/server';
import { addPlaceRoutes } from './places';
import { createPlaceTable } from './tables';

export const nearby: Feature = {
  migrations: { '0250-places': createPlaceTable },
  tables: { places: 'none' },
  register: addPlaceRoutes,
};
