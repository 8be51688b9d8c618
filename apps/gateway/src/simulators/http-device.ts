import type { DeviceSettings } from '@smart-community/core/doors/drivers';
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SimulatedDevice } from './device';

export interface Call {
  /** Such as `GET /api/relay/status`. */
  route: string;
  query: URLSearchParams;
  body: string;
}

export interface Answer {
  status?: number;
  type?: string;
  body: string | object;
}

const REALM = 'door, simulated';
const BLOCKED_AFTER = 5;

/** The HTTP side of a device. It checks Digest with code of its own, so that it can disagree with the driver. */
export abstract class SimulatedHttpDevice extends SimulatedDevice {
  password = 'correct horse 马';
  offers: ('MD5' | 'SHA-256' | 'Basic')[] = ['MD5'];
  requests = 0;
  wrongPasswords = 0;
  /** Runs before a request without credentials is challenged. */
  beforeChallenge: () => Promise<void> | void = () => {};
  /** The last count that each live nonce was used with. */
  readonly nonces = new Map<string, number>();
  protected noncesLast = false;
  protected unauthorised: Answer = { body: 'Unauthorized' };
  private readonly server = createServer((request, response) => {
    this.serve(request, response).catch(() => response.destroy());
  });

  /** Null sends nothing back. */
  protected abstract answer(call: Call): Answer | null;

  async start(): Promise<DeviceSettings> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const { port } = this.server.address() as AddressInfo;
    return { address: `127.0.0.1:${port}`, user: 'admin', password: this.password };
  }

  async stop(): Promise<void> {
    this.server.closeAllConnections();
    await new Promise(resolve => this.server.close(resolve));
  }

  /** Carries out an open, as far as the fault allows. */
  protected open(accepted: Answer, refused: Answer): Answer | null {
    if (this.fault === 'refuses') return refused;
    this.pulses++;
    return this.fault === 'mute' ? null : accepted;
  }

  private async serve(request: IncomingMessage, response: ServerResponse): Promise<void> {
    this.requests++;
    const body = await readText(request);
    if (this.fault === 'dead') return;
    const { pathname, searchParams: query } = new URL(request.url!, 'http://device');
    const verdict = this.judge(request);
    if (verdict === 'challenge') {
      await this.beforeChallenge();
      response.setHeader('www-authenticate', this.challenges());
    }
    const answer =
      verdict === 'admit'
        ? this.answer({ route: `${request.method} ${pathname}`, query, body })
        : { ...this.unauthorised, status: 401 };
    if (!answer) return;
    response.writeHead(answer.status ?? 200, { 'content-type': answer.type ?? 'text/plain' });
    response.end(typeof answer.body === 'string' ? answer.body : JSON.stringify(answer.body));
  }

  private challenges(): string[] {
    const nonce = randomBytes(12).toString('base64');
    this.nonces.set(nonce, 0);
    return this.offers.map(offer =>
      offer === 'Basic'
        ? `Basic realm="${REALM}"`
        : `Digest qop="auth", realm="${REALM}", nonce="${nonce}", algorithm=${offer}`,
    );
  }

  /** `turn away` is a 401 with no challenge, as for a reused nonce or a blocked caller. */
  private judge({
    headers: { authorization },
    method,
    url,
  }: IncomingMessage): 'admit' | 'challenge' | 'turn away' {
    if (this.offers.length === 0) return 'admit';
    if (this.wrongPasswords >= BLOCKED_AFTER) return 'turn away';
    if (!authorization) return 'challenge';
    let isRight =
      this.offers.includes('Basic') &&
      authorization === `Basic ${Buffer.from(`admin:${this.password}`).toString('base64')}`;
    if (authorization.startsWith('Digest ')) {
      const field = (name: string): string =>
        new RegExp(`\\b${name}="?([^",]*)`).exec(authorization)?.[1] ?? '';
      const [nonce, count] = [field('nonce'), parseInt(field('nc'), 16)];
      const used = this.nonces.get(nonce);
      if (used === undefined) return 'challenge';
      if (count <= used || (used > 0 && !this.noncesLast)) return 'turn away';
      this.nonces.set(nonce, count);
      const algorithm = this.offers.includes('SHA-256') ? 'sha256' : 'md5';
      const hash = (text: string): string => createHash(algorithm).update(text).digest('hex');
      const [secret, call] = [hash(`admin:${REALM}:${this.password}`), hash(`${method}:${url}`)];
      isRight =
        field('username') === 'admin' &&
        field('response') === hash(`${secret}:${nonce}:${field('nc')}:${field('cnonce')}:auth:${call}`);
    }
    if (!isRight) this.wrongPasswords++;
    return isRight ? 'admit' : 'challenge';
  }
}

export const notFound: Answer = {
  status: 404,
  type: 'text/html',
  body: '<html><body>Not Found</body></html>',
};
