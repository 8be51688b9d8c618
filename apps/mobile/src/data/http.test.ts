import { profileApi } from '@smart-community/core/accounts/profile';
import { realFetch, signInAs, standIn } from '../../testing/app';
import { call } from './api';

test('a download has its type, even where the platform leaves it out', async () => {
  await signInAs((await standIn('/stand-in/scenario', {})).admin);
  globalThis.fetch = async (url, init) => {
    const response = await realFetch(url, init);
    return Object.assign(response, { blob: async () => new Blob([await response.arrayBuffer()]) });
  };
  const file = await call(profileApi.exportData);
  expect(file.type).toMatch(/^application\/json/);
  expect(await file.text()).toContain('Admin');
});
