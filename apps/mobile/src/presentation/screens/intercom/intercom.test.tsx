import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import notifee from 'react-native-notify-kit';
import { coldStart, pulses, signInAs, standIn } from '../../../../testing/app';
import { signOut } from '../../../data/session';

// As on Android.
jest.mock('../../../infrastructure/ringer', () => ({
  ...jest.requireActual('../../../infrastructure/ringer'),
  reach: 'service',
}));

const tap = async (name, role = 'button') => fireEvent.press((await screen.findAllByRole(role, { name }))[0]);
const shown = () => notifee.displayNotification.mock.calls.map(([notification]) => notification);

test('the service starts when asked, a call rings until answered and opens the door, and sign-out stops it', async () => {
  const { admin, gateId, residents } = await standIn('/stand-in/scenario', {});
  const station = await standIn('/intercom/stations', { name: 'Tablet', doorId: gateId }, admin.accessToken);
  const { key } = await standIn('/station/pair', { code: station.pairingCode });
  await signInAs(residents[0]);
  coldStart();
  await tap('Intercom');
  expect(shown()).toEqual([]);
  await tap('Ring in the background', 'switch');
  await waitFor(() => expect(shown()).toMatchObject([{ android: { asForegroundService: true } }]));

  const call = await standIn('/station/calls', { key, unit: { building: '1', number: '1' } });
  await waitFor(() => expect(shown()[1]).toMatchObject({ id: call.id, android: { loopSound: true } }));
  const page = () => screen.UNSAFE_getByType('WebView');
  await waitFor(() => expect(page().props.source.uri).toMatch(/\/stream\?roomId=.+#/));
  fireEvent(page(), 'error');
  await tap('Try again');
  await waitFor(page);

  await tap('Answer');
  await waitFor(() => expect(notifee.cancelNotification).toHaveBeenCalled());
  await tap('Open Door');
  await screen.findByText(/is open$/);
  expect(await pulses(gateId)).toBe(1);

  await signOut();
  await waitFor(() => expect(notifee.stopForegroundService).toHaveBeenCalled());
});
