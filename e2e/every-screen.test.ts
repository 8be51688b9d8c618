import { sampleSignIn } from '@smart-community/core/accounts/sign-in';
import { readSettings } from '@smart-community/server/platform/settings';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../cli/api-client';
import { startDemo } from '../cli/demo/demo';
import { eachScreenOf, faultsOn } from './inspect';
import { webRoot } from './phone';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();
const slow = { timeout: 900_000 };

async function expectSound(...walks) {
  const [faults, seen] = [[], []];
  for (const [phone, tab] of walks) {
    for await (const name of eachScreenOf(phone, tab)) {
      seen.push(name);
      faults.push(...(await faultsOn(phone)).map(fault => `${name}: ${fault}`));
    }
  }
  expect(faults).toEqual([]);
  expect(seen.length).toBeGreaterThan(50);
}

test(
  'every screen of an empty community is sound, in the dark, in Chinese and at 200% text',
  slow,
  async () => {
    const { admin, residents } = await world.estate();
    const look = { dark: true, language: 'zh', textScale: 2, width: 360 } as const;
    const [office, resident] = [
      await openPhone({ as: admin, ...look }),
      await openPhone({ as: residents[0], ...look }),
    ];
    await expectSound([resident, '首页'], [resident, '我的'], [office, '管理']);
  },
);

test('every screen of the sample community is sound, on a phone and at a desk', slow, async () => {
  const settings = readSettings({ PORT: '0', LOG_LEVEL: 'error' });
  const demo = await startDemo({ settings, inMemory: true, rateLimits: false, webRoot });
  onTestFinished(() => demo.close());
  const open = async (key, width) =>
    openPhone({ as: await new ApiClient(demo.url).call(sampleSignIn, { body: { key } }), width }, demo.url);
  const [resident, office] = [await open('resident', 360), await open('admin', 1280)];
  await expectSound([resident, 'Home'], [resident, 'Profile'], [office, 'Manage']);
});
