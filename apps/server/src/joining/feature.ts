import type { Feature } from '../platform/server';
import { addClaimRoutes } from './claims';
import { addListRoutes } from './entries';
import { followMembers } from './follow-members';
import { addResidentImport } from './import';
import { addPosterRoutes } from './poster';
import { createListTable } from './tables';

export const joining: Feature = {
  migrations: { '0201-listed-residents': createListTable },
  tables: {
    listedResidents: { by: 'userId', onDeletion: 'keep', secret: ['phoneKey', 'emailKey', 'listedBy'] },
  },
  register(server) {
    addResidentImport(server);
    addListRoutes(server);
    addClaimRoutes(server);
    addPosterRoutes(server);
    followMembers(server);
  },
};
