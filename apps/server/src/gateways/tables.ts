import { sql } from 'kysely';
import {
  addIndex,
  communityTable,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';
import type { Flag } from '../platform/database/store';

declare module '../platform/database/store' {
  interface Tables {
    gateways: CommunityRow & {
      name: string;
      simulated: Flag;
      keyHash: string | null;
      pairingHash: string | null;
      pairingExpiresAt: number | null;
      /** The socket that last reported, so that an older one closing does not mark it offline. */
      connectionId: string | null;
      /** Each heartbeat moves this on. A dead server or gateway therefore lapses to offline. */
      onlineUntil: number;
      lastSeenAt: number | null;
    };
  }
}

export async function createGatewayTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'gateways')
    .addColumn('name', 'text', required)
    .addColumn('simulated', 'integer', required)
    .addColumn('keyHash', 'text', column => column.unique())
    .addColumn('pairingHash', 'text', column => column.unique())
    .addColumn('pairingExpiresAt', 'bigint')
    .addColumn('connectionId', 'text')
    .addColumn('onlineUntil', 'bigint', required)
    .addColumn('lastSeenAt', 'bigint')
    .execute();
  await addIndex(db, 'gateways', ['communityId', 'id']);
  await sql`create unique index gateways_one_simulated on gateways ("communityId") where simulated = 1`.execute(
    db,
  );
}
