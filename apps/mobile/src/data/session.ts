import { accountApi, type Tokens } from '@smart-community/core/accounts/api';
import { phrase } from '@smart-community/core/phrase';
import { v4 as randomId } from 'uuid';
import { create } from 'zustand';
import { ApiFailure } from '../domain/failure';
import { eraseSecret, readSecret, writeSecret } from '../infrastructure/keychain';
import { forgetAccountData } from './cache';
import { send } from './http';
import { changeSettings, useSettings } from './settings';

const SECRET = 'tokens';
/** Keychains sometimes fail, or read as empty, for a moment after the phone wakes. */
const KEYCHAIN_PAUSES = [0, 50, 200, 500, 1000];

interface Credentials extends Tokens {
  /** Sent with the next refresh, so that repeating it is not mistaken for theft. */
  requestId: string;
  /** Rises with each refresh. Two browser tabs share one keychain. */
  serial: number;
}

export const useSession = create<{ status: 'starting' | 'signedOut' | 'signedIn' }>(() => ({
  status: 'starting',
}));

let credentials: Promise<Credentials | null> = Promise.resolve(null);
let refreshing: Promise<string> | null = null;
const signOutListeners = new Set<() => Promise<unknown> | void>();

const signedOut = (): ApiFailure =>
  new ApiFailure(401, 'signed_out', phrase('Please sign in again', '请重新登录'));

function readStored(): Promise<Credentials | null> {
  return readSecret(SECRET)
    .then(stored => JSON.parse(stored ?? 'null') as Credentials | null)
    .catch(() => null);
}

async function readPatiently(): Promise<Credentials | null> {
  for (const pause of KEYCHAIN_PAUSES) {
    if (pause > 0) await new Promise(resolve => setTimeout(resolve, pause));
    const stored = await readStored();
    if (stored) return stored;
  }
  // Nothing is erased, so the next start may still find them.
  useSession.setState({ status: 'signedOut' });
  return null;
}

async function keep(tokens: Tokens, serial: number): Promise<void> {
  const fresh = { ...tokens, serial, requestId: randomId() };
  credentials = Promise.resolve(fresh);
  // If the write fails, the tokens in memory still work, and the next refresh writes again.
  await writeSecret(SECRET, JSON.stringify(fresh)).catch(() => {});
}

/** Screens draw from the cache straight after this, while the keychain is still being read. */
export async function restoreSession(): Promise<void> {
  await useSettings.persist.rehydrate();
  const wasSignedIn = useSettings.getState().accountKey !== null;
  useSession.setState({ status: wasSignedIn ? 'signedIn' : 'signedOut' });
  credentials = wasSignedIn ? readPatiently() : Promise.resolve(null);
}

export async function beginSession(tokens: Tokens): Promise<void> {
  await signOut();
  await keep(tokens, 0);
  changeSettings({ accountKey: randomId() });
  useSession.setState({ status: 'signedIn' });
}

/** Runs at every sign-out, for what a feature keeps outside the cache and drafts. */
export function onSignOut(listener: () => Promise<unknown> | void): void {
  signOutListeners.add(listener);
}

async function forgetSession(): Promise<void> {
  credentials = Promise.resolve(null);
  useSession.setState({ status: 'signedOut' });
  changeSettings({ accountKey: null, communityId: null });
  await Promise.allSettled([
    eraseSecret(SECRET),
    forgetAccountData(),
    ...[...signOutListeners].map(listener => listener()),
  ]);
}

export async function signOut(): Promise<void> {
  const current = await credentials;
  // The phone forgets its tokens whether or not the server hears of it.
  if (current) send(accountApi.signOut, { body: { refreshToken: current.refreshToken } }).catch(() => {});
  await forgetSession();
}

export async function accessToken(): Promise<string> {
  const current = await credentials;
  if (!current) throw signedOut();
  return current.accessToken;
}

async function refresh(rejectedToken: string): Promise<string> {
  const started = credentials;
  const [held, stored] = await Promise.all([started, readStored()]);
  if (!held) throw signedOut();
  if (stored && stored.serial > held.serial && credentials === started) credentials = Promise.resolve(stored);
  const current = credentials;
  const { accessToken: token, refreshToken, requestId, serial } = (await current) ?? held;
  if (token !== rejectedToken) return token;
  try {
    const tokens = (await send(accountApi.refresh, { body: { refreshToken, requestId } })) as Tokens;
    if (credentials !== current) throw signedOut();
    await keep(tokens, serial + 1);
    return tokens.accessToken;
  } catch (error) {
    // Only the server's refusal ends a sign-in. No signal, or a 500, does not.
    if (error instanceof ApiFailure && error.status === 401 && credentials === current) await forgetSession();
    throw error;
  }
}

/** A token to use in place of one that got a 401. However many ask at once, one refresh is sent. */
export function replaceToken(rejectedToken: string): Promise<string> {
  return (refreshing ??= refresh(rejectedToken).finally(() => (refreshing = null)));
}
