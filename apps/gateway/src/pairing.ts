import type { ReplyOf } from '@smart-community/core/api/route';
import { gatewayApi } from '@smart-community/core/gateways/api';
import { readServerAddress } from '@smart-community/core/server-address';
import { SECOND } from '@smart-community/core/time';
import type { State } from './state';

export interface Identity {
  serverUrl: string;
  key: string;
}

export function storedIdentity(state: State): Identity | undefined {
  return state.prepare<[], Identity>('select serverUrl, key from identity').get();
}

export function checkedServerUrl(typed: string): string {
  const address = readServerAddress(typed);
  if ('fault' in address) throw new Error(address.fault.en);
  return address.url;
}

/** Exchanges a one-use code for this gateway's own key, and keeps it. */
export async function pair(state: State, server: string, code: string): Promise<Identity> {
  const serverUrl = checkedServerUrl(server);
  const response = await fetch(serverUrl + gatewayApi.pair.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ code }),
    redirect: 'error',
    signal: AbortSignal.timeout(15 * SECOND),
  }).catch((error: Error) => {
    throw new Error(
      `${serverUrl} cannot be reached: ${(error.cause as Error | undefined)?.message ?? error.message}`,
    );
  });
  const reply = (await response.json().catch(() => ({}))) as Partial<
    ReplyOf<typeof gatewayApi.pair> & { message: string }
  >;
  if (!reply.key) throw new Error(reply.message ?? `${serverUrl} is not a Smart Community server`);
  const identity = { serverUrl, key: reply.key };
  state.transaction(() => {
    state.exec('delete from identity');
    state.prepare('insert into identity values (@serverUrl, @key)').run(identity);
  })();
  return identity;
}
