import { metricNames } from '@smart-community/core/environment/metrics';
import { DAY, MINUTE } from '@smart-community/core/time';
import type { Store, Tx } from '../platform/database/store';
import type { HookPayloads } from '../platform/hooks';

const KEPT_FOR = 400 * DAY;

export const minuteOf = (at: number): number => Math.floor(at / MINUTE);

/** A resent or late reading never replaces a newer one. */
export async function storeReadings(
  tx: Tx,
  { sensor, at, values }: HookPayloads['airMeasured'],
): Promise<void> {
  const readings = metricNames.flatMap(metric => {
    const value = values[metric];
    return value === undefined
      ? []
      : { communityId: sensor.communityId, sensorId: sensor.id, metric, value, at };
  });
  await tx
    .insertInto('envReadings')
    .values(readings.map(reading => ({ ...reading, minute: minuteOf(at) })))
    .onConflict(conflict =>
      conflict
        .columns(['sensorId', 'metric', 'minute'])
        .doUpdateSet(({ ref }) => ({ value: ref('excluded.value'), at }))
        .where('envReadings.at', '<=', at),
    )
    .execute();
  await tx
    .insertInto('latestReadings')
    .values(readings)
    .onConflict(conflict =>
      conflict
        .columns(['sensorId', 'metric'])
        .doUpdateSet(({ ref }) => ({ value: ref('excluded.value'), at }))
        .where('latestReadings.at', '<=', at),
    )
    .execute();
}

/** One series at a time, which follows the table's key and lets unlocks in between. */
export async function forgetOldReadings(store: Store, now: number): Promise<void> {
  const cutoff = minuteOf(now - KEPT_FOR);
  const due = await store.read
    .selectFrom('latestReadings as series')
    .select(['sensorId', 'metric'])
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('envReadings')
          .select('minute')
          .whereRef('envReadings.sensorId', '=', 'series.sensorId')
          .whereRef('envReadings.metric', '=', 'series.metric')
          .where('minute', '<', cutoff),
      ),
    )
    .execute();
  for (const series of due) {
    await store.write(tx =>
      tx
        .deleteFrom('envReadings')
        .where(where => where.and(series))
        .where('minute', '<', cutoff)
        .execute(),
    );
  }
}
