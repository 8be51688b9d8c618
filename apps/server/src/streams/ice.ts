import type { IceServer } from '@smart-community/core/streams/protocol';
import { HOUR, SECOND } from '@smart-community/core/time';
import { createHmac } from 'node:crypto';
import type { Settings } from '../platform/settings';

const TURN_PASS_LIFETIME = 2 * HOUR;

/** The operator's own STUN and TURN servers. Phones get a password that expires, never the shared secret. */
export function iceServersOf({ ICE_SERVERS = [], TURN_SECRET = '' }: Settings, now: number): IceServer[] {
  const username = `${Math.floor((now + TURN_PASS_LIFETIME) / SECOND)}:stream`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return ICE_SERVERS.map(urls => (urls.startsWith('turn') ? { urls, username, credential } : { urls }));
}
