import type { Feature } from '../platform/server';
import { addApplicationRoutes } from './applications';
import { addApprovalRoutes } from './approvals';
import { expireProofs } from './proofs';
import { addRollRoutes } from './roll';
import { createPeopleTables } from './tables';
import { watchTerms } from './terms';
import { addUnitRoutes } from './units';

export const people: Feature = {
  migrations: { '0040-people': createPeopleTables },
  tables: { units: 'none', occupancies: 'none', memberships: { by: 'userId', onDeletion: 'erase' } },
  register(server) {
    addUnitRoutes(server);
    addApplicationRoutes(server);
    addApprovalRoutes(server);
    addRollRoutes(server);
    expireProofs(server);
    watchTerms(server);
  },
};
