import {
  addIndex,
  communityTable,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';
import type { Flag } from '../platform/database/store';

declare module '../platform/database/store' {
  interface Tables {
    cameras: CommunityRow & {
      name: string;
      sortKey: string;
      isPublic: Flag;
      /** Renewed when the source changes, which ends every link to the old one. */
      streamId: string;
      gatewayId: string;
      /** Empty for a simulated camera. */
      address: string;
      username: string;
      password: string;
    };
  }
}

export async function createCameraTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'cameras')
    .addColumn('name', 'text', required)
    .addColumn('sortKey', 'text', required)
    .addColumn('isPublic', 'integer', required)
    .addColumn('streamId', 'text', column => column.notNull().unique())
    .addColumn('gatewayId', 'text', refersTo('gateways'))
    .addColumn('address', 'text', required)
    .addColumn('username', 'text', required)
    .addColumn('password', 'text', required)
    .execute();
  await addIndex(db, 'cameras', ['communityId', 'sortKey', 'id']);
  await addIndex(db, 'cameras', ['gatewayId']);
}
