import { sql, type Generated } from 'kysely';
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
      /** It has confirmed every removal up to this time. */
      rosterAt: Generated<number>;
      offlineHours: Generated<number>;
      clockFault: Generated<Flag>;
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
    .addColumn('rosterAt', 'bigint', column => column.notNull().defaultTo(0))
    .addColumn('offlineHours', 'integer', column => column.notNull().defaultTo(14 * 24))
    .addColumn('clockFault', 'integer', column => column.notNull().defaultTo(0))
    .execute();
  await addIndex(db, 'gateways', ['communityId', 'id']);
  await sql`create unique index gateways_one_simulated on gateways ("communityId") where simulated = 1`.execute(
    db,
  );
}
