import { COMMUNITY_HEADER } from '@smart-community/core/api/route';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { realFetch, signInAs } from '../../testing/app';
import { startDemo } from '../../testing/demo';
import { innerScreens, type Read } from '../../testing/inner-screens';
import { queryClient } from '../data/cache';
import { GestureRoot } from '../infrastructure/gesture-root';
import { features } from './features';
import { FeaturesContext } from './navigation/registry';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { SignedInApp } from './providers/SignedInApp';
import { useDoorsDrawn } from './stores/start';

const screens = Object.assign({}, ...features.map(feature => feature.screens));
const entries = features.flatMap(({ tabs = [], homeTiles = [], profileRows = [], manageRows = [] }) => [
  ...[...tabs, ...homeTiles, ...profileRows].map(({ screen: name, access }) => [
    name,
    ['signedIn', 'applicant', 'member', 'resident'].includes(access) ? 'resident' : 'admin',
  ]),
  ...manageRows.map(({ screen: name }) => [name, 'admin']),
]);
const visits = [
  ...new Map(entries.map(entry => [entry.join(), entry])).values(),
  ...Object.entries(innerScreens).flatMap(([name, ways]) => ways.map(way => [name, ...way])),
].map(([name, person, paramsFrom]) => ({ name, person, paramsFrom }));

/** On a fast machine, all the visits to one demo would pass its limit on a person's requests in a minute. */
const VISITS_PER_DEMO = 50;
let demo;
let visitCount = 0;
afterAll(() => demo?.stop());

async function readyDemo() {
  if (visitCount++ % VISITS_PER_DEMO > 0) return;
  await demo?.stop();
  demo = await startDemo();
}

async function ask(path: string, init: RequestInit) {
  const response = await realFetch(demo.url + path, init);
  if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
  return response.json();
}

async function signIn(key: string): Promise<Read> {
  const body = JSON.stringify({ key, deviceName: 'Test' });
  const tokens = await ask('/demo/sign-in', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  await signInAs(tokens, demo.url);
  const headers = { authorization: `Bearer ${tokens.accessToken}` };
  headers[COMMUNITY_HEADER] = (await ask('/me', { headers })).communities[0].id;
  return async (path, fits = () => true) => {
    const reply = await ask(path, { headers });
    const found = reply.items ? reply.items.find(fits) : reply;
    if (!found) throw new Error(`The demo has no sample at ${path}`);
    return found;
  };
}

/** The signed-in app with one tab, which opens on this screen. */
function mount(name: string, params: object) {
  const Screen = screens[name];
  const underTest = {
    tabs: [
      { screen: 'UnderTest', label: { en: name, zh: name }, icon: 'home', access: 'signedIn', order: 0 },
    ],
    screens: {
      UnderTest: () => (
        <View testID="mounted">
          <Screen {...params} />
        </View>
      ),
    },
  };
  useDoorsDrawn.setState(true, true);
  render(
    <GestureRoot>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <FeaturesContext value={[underTest, ...features.map(feature => ({ ...feature, tabs: [] }))]}>
            <SignedInApp />
          </FeaturesContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>,
    { wrapper: AppearanceProvider },
  );
}

/** A browser draws text that is outside a `Text`. A phone does not. */
function bareTexts(node): string[] {
  if (node.type === 'Text') return [];
  return (
    (node.children ?? node).flatMap?.(child => (typeof child === 'string' ? child : bareTexts(child))) ?? []
  );
}

test('every registered screen is opened below', () => {
  expect([...new Set(visits.map(({ name }) => name))].sort()).toEqual(Object.keys(screens).sort());
});

test.each(visits)('$name mounts for the $person', async ({ name, person, paramsFrom }) => {
  await readyDemo();
  const read = await signIn(person);
  const params = (await paramsFrom?.(read)) ?? {};
  const logged = jest.spyOn(console, 'error').mockClear();
  mount(name, params);
  // A reply can start another request, so it must stay quiet for two looks.
  let quietLooks = 0;
  await waitFor(() => {
    const isDrawn =
      screen.queryByTestId('mounted') ?? screen.queryByText(/could not be shown|Could not load/);
    quietLooks = isDrawn && queryClient.isFetching() === 0 ? quietLooks + 1 : 0;
    if (quietLooks < 2) throw new Error('Still loading');
  });
  const failures = queryClient.getQueryCache().findAll({ predicate: ({ state }) => state.error !== null });
  expect(failures.map(({ queryKey, state }) => `${queryKey[0]}: ${state.error.message}`)).toEqual([]);
  expect(logged.mock.calls.filter(([message]) => !/\bact\(/.test(message))).toEqual([]);
  expect(screen.getByTestId('mounted').children).not.toEqual([]);
  expect(bareTexts(screen.toJSON())).toEqual([]);
});
