import {
  COMMUNITY_HEADER,
  urlOf,
  type ReplyOf,
  type RequestOf,
  type Route,
} from '@smart-community/core/api/route';

type Extras = { upload?: Uint8Array; headers?: Record<string, string> };
type Args<R extends Route> =
  object extends RequestOf<R> ? [request?: RequestOf<R> & Extras] : [request: RequestOf<R> & Extras];

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(`${status} ${code}: ${message}`);
  }
}

/** Calls the API from Node as one person, for the demo's sample data, the benchmarks and the tests. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly accessToken?: string,
    readonly communityId?: string,
  ) {}

  /** The raw response, whatever its status. */
  fetch<R extends Route>(route: R, ...[request]: Args<R>): Promise<Response> {
    const { body, upload, headers } = request ?? {};
    return fetch(this.baseUrl + urlOf(route, request), {
      method: route.method,
      headers: {
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...(this.communityId && { [COMMUNITY_HEADER]: this.communityId }),
        ...((upload ?? body)
          ? { 'content-type': upload ? 'application/octet-stream' : 'application/json' }
          : {}),
        ...headers,
      },
      body: upload ?? JSON.stringify(body),
    });
  }

  /** The reply, or a thrown `Refusal`. */
  async call<R extends Route>(route: R, ...args: Args<R>): Promise<ReplyOf<R>> {
    const response = await this.fetch(route, ...args);
    const reply = await response.json();
    if (response.ok) return reply as ReplyOf<R>;
    const { code, message } = reply as { code: string; message: string };
    throw new Refusal(response.status, code, message);
  }
}
