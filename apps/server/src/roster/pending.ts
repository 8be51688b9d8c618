import type { Db } from '../platform/database/store';

/** For each gateway, how many ended memberships it has yet to confirm. */
export function pendingRemovals(
  db: Db,
  communityId: string,
): Promise<{ gatewayId: string; count: number }[]> {
  return db
    .selectFrom('gateways')
    .innerJoin('memberships', 'memberships.communityId', 'gateways.communityId')
    .select(({ fn }) => ['gateways.id as gatewayId', fn.countAll<number>().as('count')])
    .where('gateways.communityId', '=', communityId)
    .where('status', '=', 'removed')
    .where('rosterAt', '>', 0)
    .whereRef('endsAt', '>', 'rosterAt')
    .where(where => where('occupancyId', 'is not', null).or('title', 'is not', null))
    .groupBy('gateways.id')
    .execute();
}

/** The doors whose gateway has not confirmed its roster since this time. */
export function doorsAwaiting(db: Db, communityId: string, since: number): Promise<{ id: string }[]> {
  return db
    .selectFrom('doors')
    .innerJoin('gateways', 'gateways.id', 'doors.gatewayId')
    .select('doors.id')
    .where('gateways.communityId', '=', communityId)
    .where('rosterAt', '<', since)
    .execute();
}
