import { SimulatedHttpDevice, type Answer, type Call } from './http-device';

const reply = (retcode: number, message: string, data = {}): Answer => ({ body: { retcode, message, data } });

/** Everything comes under HTTP 200, and success is not always 0. */
export class AkuvoxSimulator extends SimulatedHttpDevice {
  hasApi = true;
  lastTrigger: unknown;

  protected answer({ route, body }: Call): Answer | null {
    if (this.hasApi && route === 'GET /api/relay/status')
      return reply(0, 'OK', { RelayA: Number(this.isReleased) });
    if (!this.hasApi || route !== 'POST /api/relay/trig') return reply(0, 'Api unsupported');
    const { target, action, data } = JSON.parse(body) as {
      target: string;
      action: string;
      data: { num: number };
    };
    if (target !== 'relay' || action !== 'trig' || data.num !== 1) return reply(-1, 'Invalid parameter');
    this.lastTrigger = data;
    return this.open(reply(1, 'OK'), reply(-1, 'Failed'));
  }
}
