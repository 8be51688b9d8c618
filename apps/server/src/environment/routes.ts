import { problems } from '@smart-community/core/api/problem';
import {
  CHART_STEP_MINUTES,
  CHART_STEPS,
  environmentApi,
  isStale,
  type MeasuredPlace,
} from '@smart-community/core/environment/api';
import { metricNames, roundedValue } from '@smart-community/core/environment/metrics';
import { MINUTE, toIso } from '@smart-community/core/time';
import { sql } from 'kysely';
import type { Db } from '../platform/database/store';
import type { Server } from '../platform/server';
import { minuteOf } from './readings';

async function measuredPlaces(db: Db, communityId: string, now: number): Promise<MeasuredPlace[]> {
  const sensors = await db
    .selectFrom('sensors')
    .innerJoin('gateways', 'gateways.id', 'sensors.gatewayId')
    .select(['sensors.id', 'sensors.name', 'kind', 'simulated'])
    .where('sensors.communityId', '=', communityId)
    .where('kind', 'in', ['outdoor', 'indoor'])
    .orderBy('kind', 'desc')
    .orderBy('sensors.createdAt')
    .execute();
  const latest = await db
    .selectFrom('latestReadings')
    .selectAll()
    .where('communityId', '=', communityId)
    .execute();
  latest.sort((one, other) => metricNames.indexOf(one.metric) - metricNames.indexOf(other.metric));
  return sensors.map(({ id, name, kind, simulated }) => {
    const source = kind === 'outdoor' ? 'outdoor' : 'sensor';
    return {
      ...{ id, name, simulated: simulated === 1 },
      source,
      readings: latest
        .filter(({ sensorId }) => sensorId === id)
        .map(({ sensorId, metric, value, at }) => ({
          ...{ id: `${sensorId}.${metric}.${at}`, sensorId, metric, value },
          source,
          at: toIso(at),
          stale: isStale(at, now),
        })),
    };
  });
}

export function addEnvironmentRoutes({ router, store, clock }: Server): void {
  router.add(environmentApi.current, async ({ caller }) => ({
    items: await measuredPlaces(store.read, caller.communityId, clock.now()),
    next: null,
  }));

  router.add(environmentApi.chart, async ({ caller: { communityId }, params: { id }, query: { metric } }) => {
    await store.read
      .selectFrom('sensors')
      .select('id')
      .where(where => where.and({ id, communityId }))
      .where('unitId', 'is', null)
      .executeTakeFirstOrThrow(problems.notFound);
    const firstStep = Math.floor(minuteOf(clock.now()) / CHART_STEP_MINUTES) - CHART_STEPS + 1;
    const means = await store.read
      .selectFrom('envReadings')
      .select(sql<number>`"minute" / ${sql.lit(CHART_STEP_MINUTES)}`.as('step'))
      .select(({ fn }) => fn.avg<number>('value').as('mean'))
      .where(where => where.and({ sensorId: id, metric }))
      .where('minute', '>=', firstStep * CHART_STEP_MINUTES)
      .groupBy('step')
      .execute();
    const meanAt = new Map(means.map(({ step, mean }) => [step, roundedValue(metric, mean)]));
    return {
      points: Array.from({ length: CHART_STEPS }, (_, index) => ({
        at: toIso((firstStep + index) * CHART_STEP_MINUTES * MINUTE),
        value: meanAt.get(firstStep + index) ?? null,
      })),
    };
  });
}
