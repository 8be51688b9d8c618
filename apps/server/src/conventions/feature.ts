import type { Feature } from '../platform/server';
import { addConventionRoutes } from './routes';
import { createConventionTables } from './tables';

export const conventions: Feature = {
  migrations: { '0224-conventions': createConventionTables },
  tables: { conventions: 'none', conventionAcks: { by: 'userId', onDeletion: 'erase' } },
  register: addConventionRoutes,
};
