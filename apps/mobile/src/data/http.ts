import { COMMUNITY_HEADER, SERVER_TIME_HEADER, urlOf, type Route } from '@smart-community/core/api/route';
import { MINUTE, SECOND } from '@smart-community/core/time';
import { ApiFailure, noConnection } from '../domain/failure';
import { noteOnline } from './connection';
import { noteServerTime } from './server-clock';
import { useSettings } from './settings';

export interface Outgoing {
  params?: Record<string, string> | undefined;
  query?: object | undefined;
  body?: unknown;
  upload?: Blob;
  /** The community to act in, if not the one being looked at. */
  communityId?: string | null;
  /** Milliseconds to wait for the reply. */
  timeout?: number;
  /** Another server to ask, before it has become the setting. */
  serverUrl?: string;
}

/** The last JSON reply that came with an ETag, by address. The server sends 304 while it still holds. */
const tagged = new Map<string, { tag: string; reply: unknown }>();

/** Android leaves a download's type empty, and the share sheet names the file by its type. */
async function fileOf(response: Response): Promise<Blob> {
  const content = await response.blob();
  return content.slice(0, content.size, response.headers.get('content-type') ?? '');
}

/** One request, with no retry. Anything but a 2xx reply from our server is thrown as an `ApiFailure`. */
export async function send(route: Route, request: Outgoing, accessToken?: string): Promise<unknown> {
  const settings = useSettings.getState();
  const { body, upload, serverUrl = settings.serverUrl, communityId = settings.communityId } = request;
  const { timeout = upload || route.reply === 'file' ? 2 * MINUTE : 20 * SECOND } = request;
  const url = serverUrl + urlOf(route, request as object);
  const address = `${route.method} ${url} ${communityId}`;
  const known = tagged.get(address);
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeout);
  try {
    const response = await fetch(url, {
      method: route.method,
      headers: {
        'accept-language': settings.language,
        ...(known && { 'if-none-match': known.tag }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(accessToken && communityId && { [COMMUNITY_HEADER]: communityId }),
        ...(upload
          ? { 'content-type': 'application/octet-stream' }
          : body
            ? { 'content-type': 'application/json' }
            : {}),
      },
      body: upload ?? JSON.stringify(body),
      signal: abort.signal,
    });
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    // Without it, the answer is a proxy's or a Wi-Fi login page's.
    if (!serverTime) throw noConnection();
    noteServerTime(Number(serverTime));
    if (known && response.status === 304) {
      noteOnline(true);
      return known.reply;
    }
    const reply = await (response.ok && route.reply === 'file' ? fileOf(response) : response.json());
    noteOnline(true);
    if (!response.ok) throw new ApiFailure(response.status, reply.code, reply.message, reply.field);
    const tag = response.headers.get('etag');
    if (tag && route.reply !== 'file') tagged.set(address, { tag, reply });
    return reply;
  } catch (error) {
    if (error instanceof ApiFailure && error.status > 0) throw error;
    noteOnline(false);
    throw noConnection();
  } finally {
    clearTimeout(timer);
  }
}
