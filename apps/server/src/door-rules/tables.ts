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
    /** A door's latest hold-open. Earlier ones are in the door log and the audit trail. */
    doorHolds: CommunityRow & {
      doorId: string;
      /** The gateway that keeps it up. */
      gatewayId: string;
      userId: string;
      endsAt: number;
    };
  }
}

export async function createHoldTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'doorHolds')
    .addColumn('doorId', 'text', refersTo('doors'))
    .addColumn('gatewayId', 'text', required)
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('endsAt', 'bigint', required)
    .execute();
  await addIndex(db, 'doorHolds', ['doorId'], 'unique');
  await addIndex(db, 'doorHolds', ['gatewayId']);
}
