import { sampleSignIn } from '@smart-community/core/accounts/sign-in';
import { readSettings } from '@smart-community/server/platform/settings';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../cli/api-client';
import { startDemo } from '../cli/demo/demo';
import { eachScreenOf, faultsOn, settled, wordsOn } from './inspect';
import { webRoot, type Phone } from './phone';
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

/** Starts the sample community, and gives a way to open a phone as one of its people. */
async function openSample() {
  const settings = readSettings({ PORT: '0', LOG_LEVEL: 'error' });
  const demo = await startDemo({ settings, inMemory: true, rateLimits: false, webRoot });
  onTestFinished(() => demo.close());
  return async (key: string, width = 360) =>
    openPhone({ as: await new ApiClient(demo.url).call(sampleSignIn, { body: { key } }), width }, demo.url);
}

test('every screen of the sample community is sound, on a phone and at a desk', slow, async () => {
  const open = await openSample();
  const [resident, office] = [await open('resident'), await open('admin', 1280)];
  await expectSound([resident, 'Home'], [resident, 'Profile'], [office, 'Manage']);
});

/** What each screen says, by its name. Figures are left out, since clocks and readings move. */
async function readScreens(phone: Phone, tabs: string[]) {
  const screens = new Map<string, string[]>();
  for (const tab of tabs) {
    for await (const name of eachScreenOf(phone, tab)) {
      screens.set(
        `${tab}: ${name}`,
        (await wordsOn(phone)).map(text => text.replace(/[\d.]+/g, '#')),
      );
    }
  }
  return screens;
}

test.each([
  ['resident', ['Home', 'Profile']],
  ['admin', ['Manage']],
])(
  'with the signal lost, each screen of the %s shows what was saved, or offers a retry',
  slow,
  async (key, tabs) => {
    const open = await openSample();
    const [regular, newcomer] = [await open(key), await open(key)];
    const online = await readScreens(regular, tabs);
    await newcomer.tap(...tabs);
    await settled(newcomer);

    async function faultsOffline(phone: Phone) {
      await phone.loseSignal();
      await phone.page.reload();
      await phone.sees(/^Offline/);
      const offline = await readScreens(phone, tabs);
      expect([...offline.keys()]).toEqual([...online.keys()]);
      return [...offline].flatMap(([name, lines]) => {
        const lost = online.get(name).filter(line => !lines.includes(line));
        return lost.length === 0 || lines.includes('Try again') ? [] : [`${name} lost: ${lost.join(' | ')}`];
      });
    }
    const [afterVisits, withNothingSaved] = await Promise.all([regular, newcomer].map(faultsOffline));
    expect({ afterVisits, withNothingSaved }).toEqual({ afterVisits: [], withNothingSaved: [] });
  },
);
