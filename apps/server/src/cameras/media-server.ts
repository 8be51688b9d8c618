import { cameraProblems } from '@smart-community/core/cameras/api';
import { SECOND } from '@smart-community/core/time';
import which from 'which';
import type { Server } from '../platform/server';
import { startOwnMediaMtx, type MediaAddresses, type MediaProcess } from './media-process';

const REQUEST_TIMEOUT = 15 * SECOND;

/** One viewer's WebRTC session. */
export interface Playback {
  sdp: string;
  end(): Promise<unknown>;
}

function ask(
  base: string,
  method: string,
  path: string,
  content?: { type: string; body: string },
): Promise<Response> {
  const { origin, username, password } = new URL(base);
  const login = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  return fetch(origin + path, {
    method,
    headers: {
      ...(username && { authorization: `Basic ${login}` }),
      ...(content && { 'content-type': content.type }),
    },
    body: content?.body,
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT),
  });
}

/** MediaMTX, which turns RTSP into WebRTC. Phones never speak HTTP to it: the server passes their offers on. */
export class MediaServer {
  private own: Promise<MediaProcess & MediaAddresses> | undefined;
  private isClosed = false;

  constructor(private readonly server: Server) {}

  /** Starts the server's own MediaMTX when it is first needed, and again if it has died. */
  async addresses(): Promise<MediaAddresses> {
    const { settings } = this.server.options;
    const { MEDIAMTX_API_URL: api, MEDIAMTX_WEBRTC_URL: webrtc } = settings;
    if (api && webrtc) return { api, webrtc };
    if (this.own) return this.own;
    const program = which.sync('mediamtx', { nothrow: true });
    if (!program) throw cameraProblems.noMediaServer();
    if (this.isClosed) throw cameraProblems.mediaServerFailed();
    const forget = (reason: string): void => {
      this.own = undefined;
      if (!this.isClosed) this.server.log.error({ reason }, 'MediaMTX is not running');
    };
    return (this.own = startOwnMediaMtx(program, settings, this.server.publicUrl()).then(
      running => {
        void running.ended.then(forget);
        return running;
      },
      ({ message }: Error) => {
        forget(message);
        throw cameraProblems.mediaServerFailed();
      },
    ));
  }

  /** Adds a path that pulls from `source` while somebody watches. Returns what removes it again. */
  async addPath(name: string, source: string): Promise<() => Promise<unknown>> {
    const { api } = await this.addresses();
    const path = { source, rtspTransport: 'tcp', sourceOnDemand: true, sourceOnDemandStartTimeout: '8s' };
    const { ok, status } = await ask(api, 'POST', `/v3/config/paths/add/${name}`, {
      type: 'application/json',
      body: JSON.stringify(path),
    });
    // Its reply may quote the source, and so the password.
    if (!ok) throw new Error(`MediaMTX refused a camera’s path with status ${status}`);
    return () => ask(api, 'DELETE', `/v3/config/paths/delete/${name}`);
  }

  async play(name: string, offer: string): Promise<Playback> {
    const { webrtc } = await this.addresses();
    const response = await ask(webrtc, 'POST', `/${name}/whep`, { type: 'application/sdp', body: offer });
    const sdp = await response.text();
    if (!response.ok) throw /codec/.test(sdp) ? cameraProblems.wrongCodec() : cameraProblems.noVideo();
    return { sdp, end: () => ask(webrtc, 'DELETE', response.headers.get('location')!) };
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await (await this.own?.catch(() => null))?.stop();
  }
}
