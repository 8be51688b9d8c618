import { STREAM_LINK_LIFETIME, type StreamLink } from '@smart-community/core/streams/api';
import type { StreamKind } from '@smart-community/core/streams/protocol';
import { toIso } from '@smart-community/core/time';
import { createHmac, timingSafeEqual } from 'node:crypto';
import { serverSecret } from '../communities/queries';
import type { Server } from '../platform/server';

/** Names who asked for a stream. What they may see is read afresh whenever it matters. */
export type Bearer = { sessionId: string } | { stationId: string };

const secrets = new WeakMap<Server, string>();

async function signature(server: Server, id: string, claim: string): Promise<string> {
  if (!secrets.has(server)) secrets.set(server, await serverSecret(server.store, 'stream-tickets'));
  return createHmac('sha256', secrets.get(server)!).update(`${id}.${claim}`).digest('base64url');
}

/** A link to the stream page that holds for one stream or room, and only for a minute. */
export async function linkTo(
  server: Server,
  kind: StreamKind,
  id: string,
  bearer: Bearer,
): Promise<StreamLink> {
  const expiresAt = server.clock.now() + STREAM_LINK_LIFETIME;
  const claim = Buffer.from(JSON.stringify({ bearer, expiresAt })).toString('base64url');
  return {
    path: `/stream?${kind}=${id}#${claim}.${await signature(server, id, claim)}`,
    expiresAt: toIso(expiresAt),
  };
}

/** Null for a ticket that is forged, expired or for another stream. */
export async function bearerOf(server: Server, id: string, ticket: string): Promise<Bearer | null> {
  const [claim = '', signed = ''] = ticket.split('.');
  const [given, expected] = [Buffer.from(signed), Buffer.from(await signature(server, id, claim))];
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;
  const { bearer, expiresAt } = JSON.parse(Buffer.from(claim, 'base64url').toString()) as {
    bearer: Bearer;
    expiresAt: number;
  };
  return expiresAt > server.clock.now() ? bearer : null;
}
