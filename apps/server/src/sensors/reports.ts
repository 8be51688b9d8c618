import { Problem } from '@smart-community/core/api/problem';
import type { Metric } from '@smart-community/core/environment/metrics';
import type { Phrase } from '@smart-community/core/phrase';
import { sensorApi } from '@smart-community/core/sensors/api';
import {
  isCareDevice,
  readValues,
  reportProblems,
  sensorReportsSchema,
  type RefusedReport,
  type SensorReport,
} from '@smart-community/core/sensors/reports';
import type { GatewayLink } from '../gateways/hub';
import type { Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { brokerOf, type SensorRow } from './save-sensor';

interface Sensed {
  sensor: SensorRow;
  at: number;
}

declare module '../platform/hooks' {
  /** A gateway that missed the acknowledgement sends a report again, so each listener must act once. */
  interface HookPayloads {
    airMeasured: Sensed & { values: Partial<Record<Metric, number>> };
    buttonPressed: Sensed & { reportId: string };
    motionSensed: Sensed;
  }
}

declare module '../platform/cluster' {
  interface ClusterMessages {
    sensorsChanged: { gatewayId: string };
  }
}

/** Gives each gateway all its sensors when it connects, and again after each change. */
export function keepGatewaysInformed({ store, gateways, cluster }: Server): void {
  async function sendSensors(link: GatewayLink): Promise<void> {
    const sensors = await store.read
      .selectFrom('sensors')
      .select(['id', 'kind', 'tokenHash', 'mqtt'])
      .where('gatewayId', '=', link.gatewayId)
      .orderBy('id')
      .execute();
    link.send(
      'sensors:change',
      sensors.map(sensor => ({ ...sensor, mqtt: brokerOf(sensor) })),
    );
  }
  gateways.onConnect(sendSensors);
  cluster.on('sensorsChanged', ({ gatewayId }) => {
    const link = gateways.link(gatewayId);
    return link?.inTurn(() => sendSensors(link));
  });
}

/** Checks a report again, since a gateway is only trusted to speak for its own sensors, and hands it on. */
async function act(
  { hooks }: Server,
  tx: Tx,
  sensor: SensorRow,
  { id, at, signal }: SensorReport,
): Promise<void> {
  const { kind } = sensor;
  if (signal.type === 'readings' && !isCareDevice(kind))
    await hooks.run('airMeasured', tx, { sensor, at, values: readValues(signal.values) });
  else if (signal.type === 'sos' && kind === 'button')
    await hooks.run('buttonPressed', tx, { sensor, at, reportId: id });
  else if (signal.type === 'motion' && kind === 'motion') await hooks.run('motionSensed', tx, { sensor, at });
  else if (signal.type !== 'alive') throw reportProblems.wrongKind();
}

async function noteState(
  { live }: Server,
  tx: Tx,
  sensor: SensorRow,
  cause: Phrase | null,
  at?: number,
): Promise<void> {
  const state = {
    trouble: cause && JSON.stringify(cause),
    lastSeenAt: at === undefined ? sensor.lastSeenAt : Math.max(at, sensor.lastSeenAt ?? 0),
  };
  await tx.updateTable('sensors').set(state).where('id', '=', sensor.id).execute();
  // Routine reports are no news, and would show staff each movement in a home.
  if (state.trouble !== sensor.trouble || sensor.lastSeenAt === null)
    live.stale(tx, rooms.staff(sensor.communityId, 'devices.manage'), sensorApi.list);
  Object.assign(sensor, state);
}

async function storeReport(
  server: Server,
  tx: Tx,
  sensor: SensorRow,
  report: SensorReport,
): Promise<Problem | void> {
  if (report.signal.type === 'trouble') return noteState(server, tx, sensor, report.signal.cause);
  const at = Math.min(report.at, tx.now);
  try {
    await act(server, tx, sensor, { ...report, at });
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    await noteState(server, tx, sensor, error.words);
    return error;
  }
  await noteState(server, tx, sensor, null, at);
}

/** A bad report is refused by itself, so that it cannot hold up an sos in the same message. */
export function takeReports(server: Server): void {
  server.gateways.answer('sensors:report', sensorReportsSchema, async ({ gatewayId }, reports) => {
    if (reports.length === 0) return [];
    return server.store.write(async tx => {
      const sensors = await tx
        .selectFrom('sensors')
        .selectAll()
        .where('gatewayId', '=', gatewayId)
        .where('id', 'in', [...new Set(reports.map(({ sensorId }) => sensorId))])
        .execute();
      const refused: RefusedReport[] = [];
      for (const report of reports) {
        const sensor = sensors.find(({ id }) => id === report.sensorId);
        const cause = sensor ? await storeReport(server, tx, sensor, report) : reportProblems.unknownSensor();
        if (cause) refused.push({ id: report.id, code: cause.code, message: cause.message });
      }
      return refused;
    });
  });
}
