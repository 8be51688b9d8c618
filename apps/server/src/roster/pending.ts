import { sql, type SqlBool } from 'kysely';
import { addIndex, communityTable, type AnyDb, type CommunityRow } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';
import type { Server } from '../platform/server';

declare module '../platform/database/store' {
  interface Tables {
    /** When a membership ended whose row went with a deleted account. It says nothing of who it was. */
    erasedRemovals: CommunityRow;
  }
}

export async function createErasedRemovals(db: AnyDb): Promise<void> {
  await communityTable(db, 'erasedRemovals').execute();
  await addIndex(db, 'erasedRemovals', ['communityId', 'createdAt']);
}

const onceOpenedDoors = sql<SqlBool>`status = 'removed' and ("occupancyId" is not null or title is not null)`;

export function rememberErasedRemovals({ hooks }: Server): void {
  hooks.on('accountDeleting', (tx, { userId }) =>
    tx
      .insertInto('erasedRemovals')
      .columns(['id', 'communityId', 'createdAt'])
      .expression(
        tx
          .selectFrom('memberships')
          .select(['id', 'communityId', 'endsAt'])
          .where('userId', '=', userId)
          .where('endsAt', 'is not', null)
          .where(onceOpenedDoors),
      )
      .execute(),
  );
}

/** For each gateway, how many ended memberships it has yet to confirm. */
export function pendingRemovals(
  db: Db,
  communityId: string,
): Promise<{ gatewayId: string; count: number }[]> {
  const removals = db
    .selectFrom('memberships')
    .select('endsAt')
    .where('communityId', '=', communityId)
    .where(onceOpenedDoors)
    .unionAll(
      db.selectFrom('erasedRemovals').select('createdAt as endsAt').where('communityId', '=', communityId),
    );
  return db
    .selectFrom('gateways')
    .innerJoin(removals.as('removals'), join => join.onRef('endsAt', '>', 'rosterAt'))
    .select(({ fn }) => ['gateways.id as gatewayId', fn.countAll<number>().as('count')])
    .where('gateways.communityId', '=', communityId)
    .where('rosterAt', '>', 0)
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
