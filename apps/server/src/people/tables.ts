import type { MembershipStatus, Role, Tenure } from '@smart-community/core/people/memberships';
import type { Title } from '@smart-community/core/people/permissions';
import type { UnitAddress } from '@smart-community/core/people/units';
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
import type { Flag } from '../platform/database/store';

declare module '../platform/database/store' {
  interface Tables {
    units: CommunityRow & UnitAddress & { sortKey: string; areaM2: number | null };
    /** One household's time in a unit. */
    occupancies: CommunityRow & { unitId: string; endedAt: number | null };
    memberships: CommunityRow & {
      userId: string;
      role: Role;
      status: MembershipStatus;
      /** Staff have a title and no unit. */
      title: Title | null;
      unitId: string | null;
      /** Set on becoming active. An owner who has let the home stays with one that has ended. */
      occupancyId: string | null;
      tenure: Tenure | null;
      isHead: Generated<Flag>;
      livesHere: Generated<Flag>;
      proofId: string | null;
      rejectionReason: string | null;
      decidedAt: number | null;
      /** Rights stop at this time. Once removed, it is when the membership ended. */
      endsAt: number | null;
      /** The `endsAt` that people were last warned of. */
      warnedOfEnd: number | null;
    };
  }
}

export async function createPeopleTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'units')
    .addColumn('building', 'text', required)
    .addColumn('entrance', 'text', required)
    .addColumn('number', 'text', required)
    .addColumn('sortKey', 'text', required)
    .addColumn('areaM2', 'double precision')
    .execute();
  await addIndex(db, 'units', ['communityId', 'sortKey'], 'unique');
  await addIndex(db, 'units', ['communityId', 'building', 'entrance', 'sortKey']);

  await communityTable(db, 'occupancies')
    .addColumn('unitId', 'text', refersTo('units'))
    .addColumn('endedAt', 'bigint')
    .execute();
  await sql`create unique index occupancies_current on occupancies ("unitId") where "endedAt" is null`.execute(
    db,
  );

  await communityTable(db, 'memberships')
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('role', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('title', 'text')
    .addColumn('unitId', 'text', mayReferTo('units'))
    .addColumn('occupancyId', 'text', mayReferTo('occupancies'))
    .addColumn('tenure', 'text')
    .addColumn('isHead', 'integer', column => column.notNull().defaultTo(0))
    .addColumn('livesHere', 'integer', column => column.notNull().defaultTo(1))
    .addColumn('proofId', 'text', column => column.references('photos.id').onDelete('set null'))
    .addColumn('rejectionReason', 'text')
    .addColumn('decidedAt', 'bigint')
    .addColumn('endsAt', 'bigint')
    .addColumn('warnedOfEnd', 'bigint')
    .execute();
  for (const columns of [
    ['userId'],
    ['unitId'],
    ['occupancyId'],
    ['proofId'],
    ['status', 'endsAt'],
    ['communityId', 'status', 'id'],
  ]) {
    await addIndex(db, 'memberships', columns);
  }
  await sql`create unique index memberships_once on memberships ("userId", "communityId", coalesce("unitId", ''))
    where status in ('pending', 'active')`.execute(db);
}
