import type { RadioReport } from '@smart-community/core/bluetooth/api';
import { addIndex, mayReferTo, refersTo, required, type AnyDb } from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    /** One for each signed-in phone. A session that staff vouched for holds only in their community. */
    phoneKeys: { keyId: string; sessionId: string; userId: string; publicKey: string; createdAt: number };
    /** What a gateway last said of its Bluetooth radio, and the one door that the radio opens. */
    gatewayRadios: RadioReport & { gatewayId: string; communityId: string; doorId: string | null };
  }
}

export async function createPhoneKeyTable(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('phoneKeys')
    .addColumn('keyId', 'text', column => column.primaryKey())
    .addColumn('sessionId', 'text', column =>
      column.notNull().unique().references('sessions.id').onDelete('cascade'),
    )
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('publicKey', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'phoneKeys', ['userId']);
}

export async function createRadioTable(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('gatewayRadios')
    .addColumn('gatewayId', 'text', column =>
      column.primaryKey().references('gateways.id').onDelete('cascade'),
    )
    .addColumn('communityId', 'text', refersTo('communities'))
    .addColumn('doorId', 'text', mayReferTo('doors'))
    .addColumn('publicKey', 'text', required)
    .addColumn('state', 'text', required)
    .execute();
  await addIndex(db, 'gatewayRadios', ['doorId'], 'unique');
  await addIndex(db, 'gatewayRadios', ['communityId', 'doorId']);
}
