import type { Feature } from '../platform/server';
import { addEntriesByHourRoute, announceOpenings } from './activity';
import { addAssistRoutes } from './assist';
import { addBoardRoute } from './board';
import { addLogExportRoute } from './export-log';
import { addOpenersRoute } from './openers';
import { addRetention } from './retention';
import { createDeskTables } from './tables';

export const doorDesk: Feature = {
  migrations: { '0160-door-desk': createDeskTables },
  tables: { assistedEntries: { by: 'forUserId', onDeletion: 'keep' }, logRetention: 'none' },
  register(server) {
    addBoardRoute(server);
    addEntriesByHourRoute(server);
    addLogExportRoute(server);
    addOpenersRoute(server);
    addAssistRoutes(server);
    addRetention(server);
    announceOpenings(server);
  },
};
