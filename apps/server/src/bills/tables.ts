import type { BillStatus } from '@smart-community/core/bills/api';
import { sql, type Generated } from 'kysely';
import {
  addIndex,
  communityTable,
  mayReferTo,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';

export interface BillFacts extends CommunityRow {
  unitId: string;
  /** The household that owes it. Null for a time when the unit was vacant. */
  occupancyId: string | null;
  period: string;
  item: string;
  itemKey: string;
  amountCents: number;
  dueDate: string;
}

declare module '../platform/database/store' {
  interface Tables {
    bills: BillFacts & {
      status: Generated<BillStatus>;
      paidAt: number | null;
      claimedAt: number | null;
      claimedBy: string | null;
      claimNote: Generated<string>;
      officeNote: Generated<string>;
    };
    paymentMethods: CommunityRow & { name: string; instructions: string; photoId: string | null };
  }
}

export async function createBillTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'bills')
    .addColumn('period', 'text', required)
    .addColumn('item', 'text', required)
    .addColumn('itemKey', 'text', required)
    .addColumn('amountCents', 'integer', required)
    .addColumn('dueDate', 'text', required)
    .addColumn('unitId', 'text', refersTo('units'))
    .addColumn('occupancyId', 'text', mayReferTo('occupancies'))
    .addColumn('status', 'text', column => column.notNull().defaultTo('unpaid'))
    .addColumn('paidAt', 'bigint')
    .addColumn('claimedAt', 'bigint')
    .addColumn('claimedBy', 'text', mayReferTo('users'))
    .addColumn('claimNote', 'text', column => column.notNull().defaultTo(''))
    .addColumn('officeNote', 'text', column => column.notNull().defaultTo(''))
    .execute();
  await addIndex(db, 'bills', ['communityId', 'period', 'id']);
  await addIndex(db, 'bills', ['communityId', 'status', 'period', 'id']);
  await addIndex(db, 'bills', ['unitId', 'period', 'id']);
  await sql`create unique index bills_once on bills (period, "unitId", "itemKey") where status != 'void'`.execute(
    db,
  );
  await sql`create index bills_claimant on bills ("claimedBy") where "claimedBy" is not null`.execute(db);
  await sql`create index occupancies_to_bill on occupancies ("unitId", "createdAt")`.execute(db);

  await communityTable(db, 'paymentMethods')
    .addColumn('name', 'text', required)
    .addColumn('instructions', 'text', required)
    .addColumn('photoId', 'text', column => column.references('photos.id').onDelete('set null'))
    .execute();
  await addIndex(db, 'paymentMethods', ['communityId']);
}
