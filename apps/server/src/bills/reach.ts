import { localTime } from '@smart-community/core/time';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { timeZoneOf } from '../communities/queries';
import type { Caller } from '../platform/caller';
import type { Db, Row, Tables } from '../platform/database/store';

/** Which bills are a person's to see and to claim. */
export interface Reach {
  /** By occupancy id, its unit. */
  households: Map<string, string>;
  /** By unit that the person owns, the first period whose vacancy is theirs to pay for. */
  ownedFrom: Map<string, string>;
}

/** An owner's own earlier stays and their tenants', and none that ended with other owners' leaving. */
function staysUnderOwner(db: Db, unitId: string, since: number): Promise<{ id: string }[]> {
  const sellers = sql<SqlBool>`exists (select 1 from memberships where "occupancyId" = occupancies.id
    and tenure = 'owner' and "livesHere" = 1 and status = 'removed' and "endsAt" >= occupancies."endedAt")`;
  return db
    .selectFrom('occupancies')
    .select('id')
    .where('unitId', '=', unitId)
    .where(where => where.or([where('endedAt', 'is', null), where('endedAt', '>', since)]))
    .where(where => where.not(sellers))
    .execute();
}

export async function reachOf(db: Db, { communityId, userId, homes }: Caller): Promise<Reach> {
  const reach: Reach = {
    households: new Map(homes.map(({ occupancyId, unitId }) => [occupancyId, unitId])),
    ownedFrom: new Map(),
  };
  const seats = await db
    .selectFrom('memberships')
    .innerJoin('occupancies', 'occupancies.id', 'occupancyId')
    .select([
      'memberships.id',
      'occupancies.id as stayId',
      'occupancies.unitId',
      'tenure',
      'decidedAt',
      'endsAt',
      'endedAt',
      'status',
    ])
    .where('userId', '=', userId)
    .where('memberships.communityId', '=', communityId)
    .where('role', '=', 'resident')
    .execute();
  for (const { id, stayId, unitId, tenure, decidedAt, endsAt, endedAt, status } of seats) {
    // Arrears follow those who left with their household, and not one who left it earlier.
    if (status === 'removed' && endedAt !== null && endsAt! >= endedAt) reach.households.set(stayId, unitId);
    if (tenure !== 'owner' || !homes.some(({ membershipId }) => membershipId === id)) continue;
    for (const stay of await staysUnderOwner(db, unitId, decidedAt!)) reach.households.set(stay.id, unitId);
    const timezone = await timeZoneOf(db, communityId);
    reach.ownedFrom.set(unitId, localTime(decidedAt!, timezone).date.slice(0, 7));
  }
  return reach;
}

export function within({
  households,
  ownedFrom,
}: Reach): (where: ExpressionBuilder<Tables, 'bills'>) => Expression<SqlBool> {
  return where =>
    households.size === 0
      ? where.or([])
      : where.and([
          where('bills.unitId', 'in', [...new Set(households.values())]),
          where.or([
            where('bills.occupancyId', 'in', [...households.keys()]),
            ...[...ownedFrom].map(([unitId, period]) =>
              where.and([
                where('bills.occupancyId', 'is', null),
                where('bills.unitId', '=', unitId),
                where('period', '>=', period),
              ]),
            ),
          ]),
        ]);
}

export function reaches(
  { households, ownedFrom }: Reach,
  { occupancyId, unitId, period }: Row<'bills'>,
): boolean {
  return occupancyId
    ? households.has(occupancyId)
    : ownedFrom.has(unitId) && period >= ownedFrom.get(unitId)!;
}
