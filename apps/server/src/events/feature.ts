import type { Feature } from '../platform/server';
import { addOrganiserRoutes } from './manage';
import { addSignupRoutes } from './signups';
import { createEventTables } from './tables';

export const events: Feature = {
  migrations: { '0285-events': createEventTables },
  tables: { events: 'none', eventSignups: { by: 'userId', onDeletion: 'erase' } },
  register(server) {
    addSignupRoutes(server);
    addOrganiserRoutes(server);
  },
};
