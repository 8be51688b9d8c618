import type { Feature } from '../platform/server';
import { addDeskRoutes } from './desk';
import { addItemRoutes } from './items';
import { followLoans } from './lifecycle';
import { addRequestRoutes } from './requests';
import { createLoanTables } from './tables';

export const borrowing: Feature = {
  migrations: { '0295-borrowing': createLoanTables },
  tables: { lendItems: 'none', loans: { by: 'userId', onDeletion: 'keep' } },
  register(server) {
    addItemRoutes(server);
    addRequestRoutes(server);
    addDeskRoutes(server);
    followLoans(server);
  },
};
