import { configure, render } from '@testing-library/react-native';
import { queryClient } from '../src/data/cache';
import { beginSession, signOut, useSession } from '../src/data/session';
import { changeSettings } from '../src/data/settings';
import { CommunityApp } from '../src/presentation/CommunityApp';

configure({ asyncUtilTimeout: 150_000 });
// Replies from a real server arrive when they do, not inside act().
const logError = console.error;
console.error = (message, ...rest) =>
  /not wrapped in act|not configured to support act/.test(message) || logError(message, ...rest);

export const realFetch = globalThis.fetch;
const serverUrl = process.env.STAND_IN_URL;

export async function standIn(path: string, body?: object, accessToken = '') {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${accessToken}` };
  return (
    await realFetch(serverUrl + path, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) })
  ).json();
}

export const pulses = async (doorId: string) => (await standIn(`/stand-in/doors/${doorId}`)).pulses;

export async function signInAs({ accessToken, refreshToken }, server = serverUrl) {
  changeSettings({ serverUrl: server, language: 'en' });
  await beginSession({ accessToken, refreshToken });
}

/** Starts the app with only what storage and the keychain hold. */
export function coldStart() {
  queryClient.clear();
  useSession.setState({ status: 'starting' });
  return render(<CommunityApp />);
}

afterEach(async () => {
  globalThis.fetch = realFetch;
  await standIn('/stand-in/faults', {});
  await signOut();
});
