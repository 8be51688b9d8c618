import type { SensorKind } from '@smart-community/core/sensors/reports';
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
    sensors: CommunityRow & {
      name: string;
      kind: SensorKind;
      /** The home of a care device. */
      unitId: string | null;
      gatewayId: string;
      /** Exactly one of these two is set. */
      tokenHash: string | null;
      /** JSON `BrokerTopic`, password included. */
      mqtt: string | null;
      lastSeenAt: number | null;
      /** JSON `Phrase`. */
      trouble: string | null;
    };
  }
}

export async function createSensorTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'sensors')
    .addColumn('name', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('unitId', 'text', mayReferTo('units'))
    .addColumn('gatewayId', 'text', refersTo('gateways'))
    .addColumn('tokenHash', 'text')
    .addColumn('mqtt', 'text')
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('trouble', 'text')
    .execute();
  for (const columns of [['communityId', 'id'], ['communityId', 'kind'], ['gatewayId'], ['unitId']])
    await addIndex(db, 'sensors', columns);
}
