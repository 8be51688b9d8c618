import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { coldStart, signInAs, standIn } from '../../testing/app';
import { queryClient } from '../data/cache';
import { features } from './features';

const offered = kind => features.flatMap(feature => feature[kind] ?? []);
const press = async label => fireEvent.press((await screen.findAllByLabelText(label)).at(-1));

const ways = [
  ...offered('tabs').map(entry => [entry.screen, entry, null]),
  ...offered('homeTiles').map(entry => [entry.screen, entry, 'Home']),
  ...offered('profileRows').map(entry => [entry.screen, entry, 'Profile']),
  ...offered('manageRows').map(entry => [entry.screen, entry, 'Manage']),
];

test.each(ways)('%s mounts with the phone’s own modules', async (_, { label, access }, tab) => {
  const { admin, residents } = await standIn('/stand-in/scenario', {});
  const crashes = jest.spyOn(console, 'error');
  await signInAs(access === 'resident' || access === 'member' ? residents[0] : admin);
  coldStart();
  await screen.findByText('Main gate');
  if (tab) await press(tab);
  await press(label.en);
  if (tab) await screen.findByLabelText('Back');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.queryByText(/could not be shown|Could not load this/)).toBeNull();
  expect(crashes.mock.calls.flat().filter(logged => logged instanceof Error)).toEqual([]);
  crashes.mockRestore();
});
