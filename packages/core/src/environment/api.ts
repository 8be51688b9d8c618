import { z } from 'zod';
import { id, instant } from '../api/fields';
import { pageOf } from '../api/paging';
import { route } from '../api/route';
import { MINUTE } from '../time';
import { metricNames } from './metrics';

export const STALE_AFTER = 30 * MINUTE;
export const CHART_STEP_MINUTES = 30;
export const CHART_STEPS = (24 * 60) / CHART_STEP_MINUTES;

/** Asked by the app too, so that a saved copy goes stale on a phone with no network. */
export const isStale = (at: number, now: number): boolean => now - at >= STALE_AFTER;

const metric = z.enum(metricNames);
const source = z.enum(['outdoor', 'sensor']);

const readingSchema = z.object({
  id: z.string(),
  source,
  sensorId: id,
  metric,
  value: z.number(),
  at: instant,
  stale: z.boolean(),
});
export type EnvReading = z.output<typeof readingSchema>;

/** One sensor, named for where it hangs, with its latest reading of each metric. */
const placeSchema = z.object({
  id,
  name: z.string(),
  source,
  simulated: z.boolean(),
  readings: z.array(readingSchema),
});
export type MeasuredPlace = z.output<typeof placeSchema>;

const chartSchema = z.object({
  /** Each half hour's start and mean, oldest first. Null where nothing was reported. */
  points: z.array(z.object({ at: instant, value: z.number().nullable() })),
});
export type Chart = z.output<typeof chartSchema>;

export const environmentApi = {
  current: route({
    method: 'GET',
    path: '/environment',
    summary: 'The latest readings, outdoors first',
    access: 'member',
    reply: pageOf(placeSchema),
  }),
  chart: route({
    method: 'GET',
    path: '/environment/:id/chart',
    summary: 'One sensor’s last 24 hours of one metric',
    access: 'member',
    query: z.object({ metric }),
    reply: chartSchema,
  }),
};
