import type { OrderStatus } from '@smart-community/core/steward-services/rules';
import {
  addIndex,
  communityTable,
  mayReferTo,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    serviceItems: CommunityRow & { name: string; priceCents: number; removedAt: number | null };
    serviceOrders: CommunityRow & {
      itemId: string;
      userId: string;
      unitId: string;
      /** The home's steward. It follows reassignments while the order is open. */
      stewardId: string | null;
      name: string;
      priceCents: number;
      slot: number;
      note: string;
      status: OrderStatus;
    };
  }
}

export async function createServiceTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'serviceItems')
    .addColumn('name', 'text', required)
    .addColumn('priceCents', 'integer', required)
    .addColumn('removedAt', 'bigint')
    .execute();
  await addIndex(db, 'serviceItems', ['communityId', 'removedAt', 'createdAt', 'id']);

  await communityTable(db, 'serviceOrders')
    .addColumn('itemId', 'text', refersTo('serviceItems'))
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('unitId', 'text', refersTo('units'))
    .addColumn('stewardId', 'text', mayReferTo('users'))
    .addColumn('name', 'text', required)
    .addColumn('priceCents', 'integer', required)
    .addColumn('slot', 'bigint', required)
    .addColumn('note', 'text', required)
    .addColumn('status', 'text', required)
    .execute();
  await addIndex(db, 'serviceOrders', ['userId', 'communityId', 'createdAt', 'id']);
  await addIndex(db, 'serviceOrders', ['communityId', 'status', 'slot', 'id']);
  await addIndex(db, 'serviceOrders', ['stewardId', 'communityId', 'status', 'slot', 'id']);
}
