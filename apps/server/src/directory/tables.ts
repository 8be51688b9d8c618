import type { ReportReason } from '@smart-community/core/directory/entries';
import {
  addIndex,
  communityTable,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    servicePhones: CommunityRow & {
      position: number;
      /** The JSON `ServicePhone`, as active members get it. */
      entry: string;
      /** The same as pending members get it, or null if they get nothing. */
      publicEntry: string | null;
      checkedAt: number;
      /** When staff were told that it is due for a check. */
      remindedAt: number | null;
    };
    /** Open reports only. Closing one deletes it. */
    servicePhoneReports: CommunityRow & {
      phoneId: string;
      userId: string;
      reason: ReportReason;
      note: string;
    };
  }
}

export async function createDirectoryTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'servicePhones')
    .addColumn('position', 'integer', required)
    .addColumn('entry', 'text', required)
    .addColumn('publicEntry', 'text')
    .addColumn('checkedAt', 'bigint', required)
    .addColumn('remindedAt', 'bigint')
    .execute();
  await addIndex(db, 'servicePhones', ['communityId', 'position']);
  await addIndex(db, 'servicePhones', ['remindedAt', 'checkedAt']);

  await communityTable(db, 'servicePhoneReports')
    .addColumn('phoneId', 'text', refersTo('servicePhones'))
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('reason', 'text', required)
    .addColumn('note', 'text', required)
    .execute();
  await addIndex(db, 'servicePhoneReports', ['phoneId', 'userId'], 'unique');
  await addIndex(db, 'servicePhoneReports', ['communityId', 'id']);
}
