import type { Tokens } from '@smart-community/core/accounts/api';
import { DAY, MINUTE } from '@smart-community/core/time';
import { createHmac } from 'node:crypto';
import { v7 as newId } from 'uuid';
import type { Tx } from '../platform/database/store';
import { fingerprint, newSecret } from '../platform/secrets';
import type { Server } from '../platform/server';
import type { Vouch } from './tables';

const ACCESS_LIFETIME = 15 * MINUTE;
/** How long a spent refresh token still answers, for a phone that never got the reply. */
const LOST_REPLY_ALLOWANCE = MINUTE;
export const IDLE_LIFETIME = 400 * DAY;

declare module '../platform/hooks' {
  interface HookPayloads {
    /** Runs before the row is deleted. */
    sessionEnding: { id: string; userId: string };
  }
}

async function grantAccess(tx: Tx, sessionId: string, lifetime = ACCESS_LIFETIME): Promise<string> {
  const token = newSecret();
  await tx
    .insertInto('accessTokens')
    .values({ hash: fingerprint(token), sessionId, expiresAt: tx.now + lifetime })
    .execute();
  return token;
}

export interface NewSession extends Partial<Vouch> {
  userId: string;
  deviceName: string;
  accessLifetime?: number;
}

export async function startSession(tx: Tx, { accessLifetime, ...session }: NewSession): Promise<Tokens> {
  const id = newId();
  const chain = newSecret();
  const refreshToken = `${chain}.${newSecret()}`;
  const secrets = {
    chainHash: fingerprint(chain),
    refreshHash: fingerprint(refreshToken),
    salt: newSecret(),
  };
  await tx
    .insertInto('sessions')
    .values({ ...session, ...secrets, id, refreshedAt: tx.now, createdAt: tx.now })
    .execute();
  return { accessToken: await grantAccess(tx, id, accessLifetime), refreshToken };
}

export async function endSession(
  server: Server,
  tx: Tx,
  session: { id: string; userId: string },
): Promise<void> {
  await server.hooks.run('sessionEnding', tx, { id: session.id, userId: session.userId });
  await tx.deleteFrom('sessions').where('id', '=', session.id).execute();
  tx.afterCommit(() => server.cluster.publish('rightsChanged', { userId: session.userId }));
}

const chainOf = (refreshToken: string): string => refreshToken.split('.')[0] ?? '';

export async function signOut(server: Server, tx: Tx, refreshToken: string): Promise<void> {
  const session = await tx
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('chainHash', '=', fingerprint(chainOf(refreshToken)))
    .executeTakeFirst();
  if (session) await endSession(server, tx, session);
}

/** The next pair, or null if the token is dead. Reuse after the allowance ends the sign-in. */
export async function rotateTokens(
  server: Server,
  tx: Tx,
  presented: string,
  requestId?: string,
): Promise<Tokens | null> {
  const chain = chainOf(presented);
  const chainHash = fingerprint(chain);
  // An update rather than a select, so that two refreshes of one chain take turns.
  const session = await tx
    .updateTable('sessions')
    .set({ chainHash })
    .where('chainHash', '=', chainHash)
    .returningAll()
    .executeTakeFirst();
  if (!session) return null;

  const hash = fingerprint(presented);
  const requestHash = requestId ? fingerprint(requestId) : null;
  // A phone that lost the reply in a lift may not get to repeat its request for hours.
  const isSameRequest = requestHash !== null && requestHash === session.requestHash;
  const age = tx.now - session.refreshedAt;
  // Derived from the spent token, so that a repeat gets the same successor though only hashes are stored.
  const refreshToken = `${chain}.${createHmac('sha256', session.salt).update(presented).digest('base64url')}`;
  if (hash === session.refreshHash && age < IDLE_LIFETIME) {
    await tx
      .updateTable('sessions')
      .set({ refreshHash: fingerprint(refreshToken), previousHash: hash, requestHash, refreshedAt: tx.now })
      .where('id', '=', session.id)
      .execute();
  } else if (hash !== session.previousHash || (age >= LOST_REPLY_ALLOWANCE && !isSameRequest)) {
    await endSession(server, tx, session);
    return null;
  }
  return { accessToken: await grantAccess(tx, session.id), refreshToken };
}
