import { once } from 'node:events';
import { request as startRequest, type ClientRequest, type IncomingMessage } from 'node:http';
import { Trouble, type DriverContext } from './driver';
import { answerChallenge, bestChallenge, type Challenge, type Credentials } from './http-auth';
import type { Link } from './shared-links';
import { abandon, dial } from './sockets';
import { awaitReply, checkDeadline } from './waiting';

const LARGEST_REPLY = 256 * 1024;

interface HttpSettings extends Credentials {
  address: string;
  certificate: string;
  /** For devices whose nonces are made to last. Others get a fresh challenge for each request. */
  reusesNonce?: boolean;
}

export interface DeviceRequest {
  method: 'GET' | 'PUT' | 'POST';
  path: string;
  body?: { type: string; text: string };
}

export interface DeviceReply {
  status: number;
  text: string;
  challenge: Challenge | undefined;
}

export const jsonBody = (value: object): NonNullable<DeviceRequest['body']> => ({
  type: 'application/json',
  text: JSON.stringify(value),
});

async function readReply(request: ClientRequest): Promise<DeviceReply> {
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  let text = '';
  for await (const chunk of response.setEncoding('utf8')) {
    if ((text += chunk).length > LARGEST_REPLY) throw new Trouble('unexpected');
  }
  return {
    status: response.statusCode!,
    text,
    challenge: bestChallenge(response.headers['www-authenticate'] ?? ''),
  };
}

/** One HTTP device. It gets one request at a time, no redirects, and none after it rejects the password. */
class HttpDevice implements Link {
  private queue: Promise<unknown> = Promise.resolve();
  private isRejected = false;
  private proven: { challenge: Challenge; count: number } | undefined;

  constructor(private readonly settings: HttpSettings) {}

  send(request: DeviceRequest, deadline: AbortSignal): Promise<DeviceReply> {
    const reply = this.queue.then(() => this.authenticated(request, deadline));
    this.queue = reply.catch(() => {});
    return reply;
  }

  forgive(): void {
    this.isRejected = false;
  }

  /** A request is repeated only after a 401, which says that it was not carried out. */
  private async authenticated(request: DeviceRequest, deadline: AbortSignal): Promise<DeviceReply> {
    if (this.isRejected) throw new Trouble('password');
    const { settings, proven } = this;
    const answer = (challenge: Challenge, count: number): string =>
      answerChallenge(challenge, settings, { ...request, count });
    const first = await this.exchange(request, deadline, proven && answer(proven.challenge, ++proven.count));
    if (first.status !== 401) return first;
    this.proven = undefined;
    const { challenge } = first;
    if (challenge && settings.password) {
      const second = await this.exchange(request, deadline, answer(challenge, 1));
      if (second.status !== 401) {
        if (settings.reusesNonce) this.proven = { challenge, count: 1 };
        return second;
      }
      if (second.challenge?.params.stale?.toLowerCase() === 'true') throw new Trouble('unexpected');
    }
    this.isRejected = true;
    throw new Trouble('password');
  }

  private async exchange(
    { method, path, body }: DeviceRequest,
    deadline: AbortSignal,
    authorization: string | undefined,
  ): Promise<DeviceReply> {
    const { address, certificate } = this.settings;
    checkDeadline(deadline);
    const socket = await dial(address, certificate, deadline);
    try {
      checkDeadline(deadline);
      const headers = {
        host: new URL(address).host,
        ...(authorization && { authorization }),
        ...(body && { 'content-type': body.type, 'content-length': Buffer.byteLength(body.text) }),
      };
      const request = startRequest({ method, path, headers, createConnection: () => socket });
      request.on('error', () => {}).end(body?.text);
      const reply = await awaitReply(deadline, readReply(request));
      socket.destroy();
      return reply;
    } catch (error) {
      abandon(socket);
      if (error instanceof Trouble) throw error;
      const isNotHttp = (error as NodeJS.ErrnoException).code?.startsWith('HPE_');
      throw new Trouble(isNotHttp ? 'unexpected' : 'silent', error);
    }
  }
}

export function httpDevice(
  settings: HttpSettings,
  { links }: DriverContext,
): { link: Pick<HttpDevice, 'send'> } & Required<Link> {
  const { address, certificate, user, password, reusesNonce } = settings;
  return links.borrow([address, certificate, user, password, reusesNonce], () => new HttpDevice(settings));
}
