import type { Feature } from '../platform/server';
import { createAssignmentTable } from './tables';

export const steward: Feature = {
  migrations: { '0262-steward': createAssignmentTable },
  tables: { stewardAssignments: { by: 'staffId', onDeletion: 'erase' } },
  register() {},
};
