import type { Metric } from '@smart-community/core/environment/metrics';
import type { CreateTableBuilder } from 'kysely';
import { addIndex, refersTo, required, type AnyDb } from '../platform/database/migrations';

interface Reading {
  communityId: string;
  sensorId: string;
  metric: Metric;
  value: number;
  at: number;
}

declare module '../platform/database/store' {
  interface Tables {
    /** The last reading of each minute since the epoch, so that a chatty sensor costs no more than a calm one. */
    envReadings: Reading & { minute: number };
    latestReadings: Reading;
  }
}

function readingTable(db: AnyDb, name: string): CreateTableBuilder<string, string> {
  return db.schema
    .createTable(name)
    .addColumn('communityId', 'text', refersTo('communities'))
    .addColumn('sensorId', 'text', column => refersTo('sensors')(column).onDelete('cascade'))
    .addColumn('metric', 'text', required)
    .addColumn('value', 'double precision', required)
    .addColumn('at', 'bigint', required);
}

export async function createReadingTables(db: AnyDb): Promise<void> {
  await readingTable(db, 'envReadings')
    .addColumn('minute', 'integer', required)
    .addPrimaryKeyConstraint('envReadings_key', ['sensorId', 'metric', 'minute'])
    .execute();
  await readingTable(db, 'latestReadings')
    .addPrimaryKeyConstraint('latestReadings_key', ['sensorId', 'metric'])
    .execute();
  await addIndex(db, 'latestReadings', ['communityId']);
}
