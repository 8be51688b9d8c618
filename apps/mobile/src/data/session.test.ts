import { accountApi } from '@smart-community/core/accounts/api';
import * as Keychain from 'react-native-keychain';
import { realFetch, signInAs, standIn } from '../../testing/app';
import { storage } from '../infrastructure/storage';
import { accountStorage } from './account-storage';
import { call } from './api';
import { signOut, useSession } from './session';

/** Signs in with a dead access token, and answers the list of refreshes sent. */
async function withExpiredToken(onRefresh = (send, _count) => send()) {
  const { residents } = await standIn('/stand-in/scenario', {});
  await signInAs({ ...residents[0], accessToken: 'expired' });
  const refreshes = [];
  globalThis.fetch = (url, init) =>
    String(url).endsWith('/auth/refresh')
      ? onRefresh(() => realFetch(url, init), refreshes.push(url))
      : realFetch(url, init);
  return { refreshes, resident: residents[0] };
}

describe('field case 13', () => {
  test('five 401s at once cause one refresh', async () => {
    const { refreshes, resident } = await withExpiredToken();
    const replies = await Promise.all(Array.from({ length: 5 }, () => call(accountApi.me)));
    expect(replies.map(({ user }) => user.id)).toEqual(Array(5).fill(resident.userId));
    expect(refreshes).toHaveLength(1);
  });

  test('a refresh whose reply is lost leaves the person signed in, even an hour later', async () => {
    const { resident } = await withExpiredToken(async (send, count) => {
      const response = await send();
      if (count === 1) throw new TypeError('Network request failed');
      return response;
    });
    await expect(call(accountApi.me)).rejects.toMatchObject({ code: 'no_connection' });
    await standIn('/stand-in/clock', { advanceMs: 3_600_000 });
    expect((await call(accountApi.me)).user.id).toBe(resident.userId);
  });

  test('a 500 on refresh leaves the person signed in', async () => {
    await withExpiredToken(async (send, count) => {
      await standIn('/stand-in/faults', { fail500: count === 1 });
      return send().finally(() => standIn('/stand-in/faults', {}));
    });
    await expect(call(accountApi.me)).rejects.toMatchObject({ status: 500 });
    expect(useSession.getState().status).toBe('signedIn');
    expect((await call(accountApi.me)).memberships).toHaveLength(1);
  });
});

test('a refused refresh returns to Sign in', async () => {
  const { resident } = await withExpiredToken();
  await standIn('/auth/sign-out', { refreshToken: resident.refreshToken });
  await expect(call(accountApi.me)).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().status).toBe('signedOut');
});

test('signing out empties the keychain, drafts and cache', async () => {
  await withExpiredToken();
  await accountStorage.write('draft.join', { name: 'Test' });
  await signOut();
  expect(await storage.getAllKeys()).toEqual(['settings']);
  expect(Keychain.entries.size).toBe(0);
});
