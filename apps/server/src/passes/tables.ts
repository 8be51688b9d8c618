import {
  addIndex,
  communityTable,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';
import type { Flag, Row } from '../platform/database/store';

declare module '../platform/database/store' {
  interface Tables {
    passes: CommunityRow & {
      /** The host's user id. */
      hostId: string;
      unitId: string;
      occupancyId: string;
      visitorName: string;
      plate: string | null;
      /** JSON `string[]`. */
      doorIds: string;
      validFrom: number;
      /** Exclusive. */
      validTo: number;
      code: string;
      /** Never used twice in one community. */
      pin: string;
      allowsReentry: Flag;
      firstUsedAt: number | null;
      revokedAt: number | null;
    };
  }
}

declare module '../platform/hooks' {
  interface HookPayloads {
    /** A pass was made, first used or revoked. */
    passChanged: Row<'passes'>;
  }
}

export async function createPassTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'passes')
    .addColumn('hostId', 'text', refersTo('users'))
    .addColumn('unitId', 'text', refersTo('units'))
    .addColumn('occupancyId', 'text', refersTo('occupancies'))
    .addColumn('visitorName', 'text', required)
    .addColumn('plate', 'text')
    .addColumn('doorIds', 'text', required)
    .addColumn('validFrom', 'bigint', required)
    .addColumn('validTo', 'bigint', required)
    .addColumn('code', 'text', required)
    .addColumn('pin', 'text', required)
    .addColumn('allowsReentry', 'integer', required)
    .addColumn('firstUsedAt', 'bigint')
    .addColumn('revokedAt', 'bigint')
    .execute();
  await addIndex(db, 'passes', ['code'], 'unique');
  await addIndex(db, 'passes', ['communityId', 'pin'], 'unique');
  await addIndex(db, 'passes', ['communityId', 'validTo']);
  await addIndex(db, 'passes', ['hostId', 'createdAt', 'id']);
  await addIndex(db, 'passes', ['hostId', 'revokedAt', 'validTo']);
}
