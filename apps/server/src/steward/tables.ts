import {
  addIndex,
  communityTable,
  refersTo,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    /** Names either one unit or one building. */
    stewardAssignments: CommunityRow & {
      unitId: string | null;
      building: string | null;
      /** The steward's user id. */
      staffId: string;
      membershipId: string;
      /** A JSON `Dialable`: the number that staff gave for residents to call. */
      phone: string | null;
    };
  }
}

declare module '../platform/hooks' {
  interface HookPayloads {
    /** Some homes may now have another steward, or none. */
    stewardsChanged: { communityId: string };
  }
}

export async function createAssignmentTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'stewardAssignments')
    .addColumn('unitId', 'text', column => column.references('units.id').onDelete('cascade'))
    .addColumn('building', 'text')
    .addColumn('staffId', 'text', refersTo('users'))
    .addColumn('membershipId', 'text', refersTo('memberships'))
    .addColumn('phone', 'text')
    .execute();
  await addIndex(db, 'stewardAssignments', ['unitId'], 'unique');
  await addIndex(db, 'stewardAssignments', ['communityId', 'building'], 'unique');
  await addIndex(db, 'stewardAssignments', ['communityId', 'id']);
  await addIndex(db, 'stewardAssignments', ['membershipId']);
}
