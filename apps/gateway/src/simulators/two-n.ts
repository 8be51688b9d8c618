import { SimulatedHttpDevice, type Answer, type Call } from './http-device';

const success = (result?: object): Answer => ({ body: { success: true, result } });
const failure = (code: number): Answer => ({ body: { success: false, error: { code } } });

/** Failures come under HTTP 200, and `trigger` toggles a bistable switch. */
export class TwoNSimulator extends SimulatedHttpDevice {
  mode: 'monostable' | 'bistable' = 'monostable';
  isLocked = false;
  protected override unauthorised = failure(9);

  protected answer({ route, query }: Call): Answer | null {
    if (route === 'GET /api/io/status')
      return success({ ports: [{ port: 'input1', state: Number(!this.isOpen) }] });
    if (!route.startsWith('GET /api/switch/')) return failure(2);
    if (query.get('switch') !== '1') return failure(12);
    if (route.endsWith('/caps'))
      return success({ switches: [{ switch: 1, enabled: true, mode: this.mode, switchOnDuration: 5 }] });
    if (route.endsWith('/status'))
      return success({ switches: [{ switch: 1, active: this.isReleased, locked: this.isLocked }] });
    if (!route.endsWith('/ctrl') || query.get('action') !== 'trigger') return failure(12);
    if (this.mode === 'bistable') this.isReleased = !this.isReleased;
    return this.open(success(), failure(14));
  }
}
