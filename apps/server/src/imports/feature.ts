import type { Feature } from '../platform/server';
import { createBatchTable } from './batches';
import { addBulkUnitRoutes } from './units';

export const imports: Feature = {
  migrations: { '0200-import-batches': createBatchTable },
  tables: { importBatches: 'none' },
  register: addBulkUnitRoutes,
};
