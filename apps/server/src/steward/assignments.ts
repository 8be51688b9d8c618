import type { Dialable } from '@smart-community/core/directory/entries';
import { sql } from 'kysely';
import type { Db } from '../platform/database/store';

export interface AssignedSteward {
  userId: string;
  name: string;
  /** A JSON `Dialable`. */
  phone: string | null;
}

/**
 * The unit's own steward, or else its building's, among active staff. Given `now`, it also passes
 * over one whose last day is over but whose membership no sweep has ended yet.
 */
export function stewardOf(db: Db, unitId: string, now = 0): Promise<AssignedSteward | undefined> {
  return db
    .selectFrom('units')
    .innerJoin('stewardAssignments as assigned', join =>
      join.on(on =>
        on.or([
          on('assigned.unitId', '=', on.ref('units.id')),
          on.and([
            on('assigned.communityId', '=', on.ref('units.communityId')),
            on('assigned.building', '=', on.ref('units.building')),
          ]),
        ]),
      ),
    )
    .innerJoin('memberships', 'memberships.id', 'assigned.membershipId')
    .innerJoin('users', 'users.id', 'assigned.staffId')
    .select(['assigned.staffId as userId', 'users.name', 'assigned.phone'])
    .where('units.id', '=', unitId)
    .where('memberships.status', '=', 'active')
    .where(where => where.or([where('endsAt', 'is', null), where('endsAt', '>', now)]))
    .orderBy(sql`assigned."unitId" is null`)
    .limit(1)
    .executeTakeFirst();
}

export function phoneOf({ phone }: Pick<AssignedSteward, 'phone'>): Dialable | null {
  return phone === null ? null : (JSON.parse(phone) as Dialable);
}
