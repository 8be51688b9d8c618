import { profileApi } from '@smart-community/core/accounts/profile';
import { HOUR, toIso } from '@smart-community/core/time';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { personalTables, untyped } from './personal-tables';
import { requireWholeAccount } from './reach';

const EXPORTS_PER_PERSON: RateLimit = { max: 5, per: HOUR };
const TIME_COLUMN = /^at$|[a-z](At|From|To|Until)$/;
/** Smaller numbers in such columns mean "never", or minutes of a day. */
const EARLIEST_TIME = Date.UTC(2000, 0);

function readable(row: Record<string, unknown>, secret: string[]): Record<string, unknown> {
  const isTime = (column: string, value: unknown): value is number =>
    TIME_COLUMN.test(column) && typeof value === 'number' && value > EARLIEST_TIME;
  return Object.fromEntries(
    Object.entries(row)
      .filter(([column]) => !secret.includes(column))
      .map(([column, value]) => [column, isTime(column, value) ? toIso(value) : value]),
  );
}

export function addExportRoute({ router, store, limiter, clock }: Server): void {
  router.add(profileApi.exportData, async ({ caller }) => {
    await requireWholeAccount(store.read, caller);
    limiter.spend(EXPORTS_PER_PERSON, caller.userId);
    const isInReach = ({ communityId }: Record<string, unknown>): boolean =>
      !caller.vouchedBy || !communityId || communityId === caller.vouchedBy;
    const tables: Record<string, unknown[]> = {};
    for (const { name, by, alsoBy = by, secret = [] } of await personalTables()) {
      const rows = await untyped(store.read)
        .selectFrom(name)
        .selectAll()
        .where(where => where(by, '=', caller.userId).or(alsoBy, '=', caller.userId))
        .execute();
      tables[name] = rows.filter(isInReach).map(row => readable(row, secret));
      await nextTurn();
    }
    return {
      type: 'application/json',
      name: 'my-data.json',
      content: JSON.stringify({ exportedAt: toIso(clock.now()), tables }, null, 2),
    };
  });
}
