import { notFound, SimulatedHttpDevice, type Answer, type Call } from './http-device';

interface Frame {
  id: number;
  method: string;
  params: { id: number; on?: boolean; toggle_after?: number };
}

/** Firmware 2, whose SHA-256 nonces last. Clear `nonces` for an older one, or for a restart. */
export class ShellySimulator extends SimulatedHttpDevice {
  override offers: SimulatedHttpDevice['offers'] = ['SHA-256'];
  errors: string[] = [];
  lastPulseSeconds: number | undefined;
  protected override noncesLast = true;

  protected answer({ route, body }: Call): Answer | null {
    if (route !== 'POST /rpc') return notFound;
    const { id, method, params } = JSON.parse(body) as Frame;
    const result = (value: object): Answer => ({ body: { id, result: value } });
    const error = (code: number): Answer => ({ body: { id, error: { code, message: 'Failed' } } });
    if (params.id !== 0) return error(-105);
    if (method === 'Input.GetStatus') return result({ id: 0, state: !this.isOpen });
    if (method === 'Switch.GetStatus') return result({ id: 0, output: this.isReleased, errors: this.errors });
    if (method !== 'Switch.Set' || params.on !== true) return error(-103);
    this.lastPulseSeconds = params.toggle_after;
    return this.open(result({ was_on: this.isReleased }), error(-103));
  }
}
