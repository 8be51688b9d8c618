import {
  addIndex,
  communityTable,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';
import type { Feature } from '../platform/server';
import { addAuditRoute } from './search';

declare module '../platform/database/store' {
  interface Tables {
    auditEntries: CommunityRow & { userId: string; en: string; zh: string };
  }
}

async function createAuditTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'auditEntries')
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('en', 'text', required)
    .addColumn('zh', 'text', required)
    .execute();
  await addIndex(db, 'auditEntries', ['communityId', 'createdAt', 'id']);
}

export const auditTrail: Feature = {
  migrations: { '0060-audit': createAuditTable },
  tables: { auditEntries: { by: 'userId', onDeletion: 'keep' } },
  register: addAuditRoute,
};
