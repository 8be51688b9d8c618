import type { Metric } from '@smart-community/core/environment/metrics';
import type { SensorKind } from '@smart-community/core/sensors/reports';
import { DAY, HOUR } from '@smart-community/core/time';

/** Made-up values that rise and fall with the day, peaking in Shanghai's afternoon. */
export function simulatedValues(kind: SensorKind, at: number): Partial<Record<Metric, number>> {
  const day = Math.cos((2 * Math.PI * (at - 6 * HOUR)) / DAY);
  const ripple = Math.sin(at / (0.7 * HOUR));
  const around = (mean: number, swing: number): number =>
    Number((mean + swing * (day + ripple / 4)).toFixed(1));
  return kind === 'outdoor'
    ? { aqi: around(52, -16), temperature: around(17, 5), pm25: around(36, -12), humidity: around(62, -14) }
    : { pm25: around(14, -4), co2: around(640, 150), humidity: around(48, -5), noise: around(44, 9) };
}

/** A device that posts to a gateway over HTTP, as a real one does. */
export class SimulatedSensor {
  constructor(
    readonly kind: SensorKind,
    private readonly url: string,
  ) {}

  /** What the device does when it is set off: a press, a movement or a measurement. */
  trigger(at: number): Promise<Response> {
    const { kind } = this;
    const fields =
      kind === 'button' ? { sos: true } : kind === 'motion' ? { motion: true } : simulatedValues(kind, at);
    return this.post(JSON.stringify(fields));
  }

  post(body: string): Promise<Response> {
    return fetch(this.url, { method: 'POST', headers: { 'content-type': 'application/json' }, body });
  }
}
