import { Problem } from '@smart-community/core/api/problem';
import {
  MAX_REPORT_BYTES,
  readSignal,
  reportProblems,
  type GatewaySensor,
  type Signal,
} from '@smart-community/core/sensors/reports';
import { randomUUID } from 'node:crypto';
import type { Gateway } from '../gateway';
import { Spool } from './spool';

/** A gateway's sensors, and the way from their messages to the server, whichever transport brings them. */
export class Intake {
  private sensors: Map<string, GatewaySensor>;
  private readonly spool: Spool;
  private sending: Promise<void> | null = null;

  constructor(private readonly gateway: Gateway) {
    const { state } = gateway.options;
    const stored = state.prepare<[], string>('select sensor from sensors').pluck().all();
    this.sensors = byId(stored.map(sensor => JSON.parse(sensor) as GatewaySensor));
    this.spool = new Spool(state);
  }

  all(): GatewaySensor[] {
    return [...this.sensors.values()];
  }

  find(id: string): GatewaySensor | undefined {
    return this.sensors.get(id);
  }

  /** Stored, so that a gateway that starts with no uplink still hears its buttons. */
  replace(sensors: GatewaySensor[]): void {
    if (JSON.stringify(sensors) === JSON.stringify(this.all())) return;
    const { state } = this.gateway.options;
    const insert = state.prepare('insert into sensors values (?, ?)');
    state.transaction(() => {
      state.exec('delete from sensors');
      for (const sensor of sensors) insert.run(sensor.id, JSON.stringify(sensor));
    })();
    this.sensors = byId(sensors);
  }

  /** Takes a device's message. Answers the cause if it is refused, which staff then see too. */
  take({ id, kind }: GatewaySensor, body: Buffer): Problem | null {
    try {
      if (body.length > MAX_REPORT_BYTES) throw reportProblems.tooLarge();
      this.report(id, readSignal(kind, body.toString()));
      return null;
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      this.report(id, { type: 'trouble', cause: error.words });
      return error;
    }
  }

  report(sensorId: string, signal: Signal): void {
    this.spool.add({ id: randomUUID(), sensorId, at: Math.floor(this.gateway.doorClock.read().now), signal });
    void this.send();
  }

  /** Resolves once the spool is empty or the uplink has failed. */
  send(): Promise<void> {
    return (this.sending ??= this.drain());
  }

  private async drain(): Promise<void> {
    const { uplink, log } = this.gateway;
    try {
      // Reports of one turn of the event loop travel together.
      await new Promise(setImmediate);
      for (let reports; uplink.isConnected && (reports = this.spool.waiting()).length > 0;) {
        const refused = await uplink.request('sensors:report', reports);
        if (refused.length > 0) log.warn({ refused }, 'The server refused sensor reports');
        this.spool.remove(reports);
      }
    } catch (err) {
      log.warn({ err }, 'Sensor reports will be sent again at the next heartbeat');
    } finally {
      this.sending = null;
    }
  }
}

const byId = (sensors: GatewaySensor[]): Map<string, GatewaySensor> =>
  new Map(sensors.map(sensor => [sensor.id, sensor]));

const intakes = new WeakMap<Gateway, Intake>();

/** One for each gateway, shared by its HTTP listener and its brokers. */
export function intakeOf(gateway: Gateway): Intake {
  if (!intakes.has(gateway)) intakes.set(gateway, new Intake(gateway));
  return intakes.get(gateway)!;
}
