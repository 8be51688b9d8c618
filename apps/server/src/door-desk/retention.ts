import { doorApi } from '@smart-community/core/doors/api';
import { DEFAULT_RETENTION_DAYS, deskApi } from '@smart-community/core/doors/desk';
import { phrase } from '@smart-community/core/phrase';
import { DAY, HOUR } from '@smart-community/core/time';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { audit } from '../audit/record';
import type { Db, Store } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

const SLICE = 500;
/** Other timed rules wait for this one, so a backlog is worked off over several runs. */
const SLICES_PER_RUN = 100;

export interface LogRules {
  timezone: string;
  days: number;
}

export async function logRulesOf(db: Db, communityId: string): Promise<LogRules> {
  const { timezone, days } = await db
    .selectFrom('communities')
    .leftJoin('logRetention', 'logRetention.communityId', 'communities.id')
    .select(['timezone', 'days'])
    .where('id', '=', communityId)
    .executeTakeFirstOrThrow();
  return { timezone, days: days ?? DEFAULT_RETENTION_DAYS };
}

async function forgetBefore(store: Store, communityId: string, cutoff: number): Promise<void> {
  for (let slice = 0; slice < SLICES_PER_RUN; slice += 1) {
    const old = await store.read
      .selectFrom('accessEvents')
      .select('id')
      .where('communityId', '=', communityId)
      .where('staffMaySee', 'in', [0, 1])
      .where('at', '<', cutoff)
      .limit(SLICE)
      .execute();
    const ids = old.map(({ id }) => id);
    if (ids.length === 0) return;
    await store.write(async tx => {
      await tx.deleteFrom('accessEvents').where('id', 'in', ids).execute();
      await tx
        .deleteFrom('assistedEntries')
        .where('communityId', '=', communityId)
        .where('createdAt', '<', cutoff)
        .execute();
    });
    await nextTurn();
  }
}

export function addRetention({ router, store, sweeps, live }: Server): void {
  router.add(deskApi.retention, async ({ caller }) => ({
    days: (await logRulesOf(store.read, caller.communityId)).days,
  }));

  router.add(deskApi.setRetention, ({ caller, body: { days } }) =>
    store.write(async tx => {
      await tx
        .insertInto('logRetention')
        .values({ communityId: caller.communityId, days })
        .onConflict(conflict => conflict.column('communityId').doUpdateSet({ days }))
        .execute();
      const what = phrase(
        `Set the access log to be kept for ${days} days`,
        `将通行记录保留期设为 ${days} 天`,
      );
      await audit(tx, caller, what);
      live.stale(tx, rooms.staff(caller.communityId, 'log.read'), deskApi.retention, doorApi.events);
      return { days };
    }),
  );

  sweeps.add('old access events', HOUR / 6, async now => {
    for (const { id } of await store.read.selectFrom('communities').select('id').execute())
      await forgetBefore(store, id, now - (await logRulesOf(store.read, id)).days * DAY);
  });
}
