import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import notifee from 'react-native-notify-kit';
import { coldStart, signInAs, standIn } from '../../../../testing/app';
import { liveEvents } from '../../../data/live';
import { useSettings } from '../../../data/settings';
import { useLock } from './AppLock';

// The keychain of a phone with a sensor, which recognises whoever holds it only while `isOwner` is set.
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  const sensor = { isOwner: true };
  return {
    sensor,
    ACCESSIBLE: {},
    ACCESS_CONTROL: { BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'biometry' },
    STORAGE_TYPE: {},
    getSupportedBiometryType: async () => 'FaceID',
    setGenericPassword: async (username, password, { service, accessControl }) =>
      entries.set(service, { username, password, accessControl }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
    async getGenericPassword({ service }) {
      if (entries.get(service)?.accessControl && !sensor.isOwner) throw new Error('Not recognised');
      return entries.get(service) ?? false;
    },
  };
});
const { sensor } = jest.requireMock('react-native-keychain');

const LOCKED = 'The app is locked';
const tap = async (name: string | RegExp) => fireEvent.press(await screen.findByLabelText(name));

async function openProfile(row: string) {
  const estate = await standIn('/stand-in/scenario', {});
  await signInAs(estate.residents[0]);
  coldStart();
  await tap(/^Profile/);
  await tap(row);
  return estate;
}

function leaveFor(ms: number) {
  const tell = (state: string) => {
    for (const [name, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      if (name === 'change') listener(state as never);
  };
  act(() => {
    tell('background');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);
    tell('active');
    clock.mockRestore();
  });
}

test('the biometric lock is set only by the owner, covers a return and a cold start, and ends with a sign-out', async () => {
  await openProfile('Account and privacy');
  sensor.isOwner = false;
  await tap('Lock with fingerprint or face');
  await screen.findByText('Not recognised, so nothing changed');
  sensor.isOwner = true;
  await tap('Lock with fingerprint or face');
  await waitFor(() => expect(useSettings.getState().hasAppLock).toBe(true));

  sensor.isOwner = false;
  leaveFor(30_000);
  expect(screen.queryByText(LOCKED)).toBeNull();
  leaveFor(90_000);
  await screen.findByText(/^Try again, or sign out/);
  sensor.isOwner = true;
  await tap('Unlock');
  await waitFor(() => expect(screen.queryByText(LOCKED)).toBeNull());

  sensor.isOwner = false;
  screen.unmount();
  useLock.setState(useLock.getInitialState());
  coldStart();
  await screen.findByText(LOCKED);
  await tap('Sign out');
  await waitFor(() => expect(screen.queryByText(LOCKED)).toBeNull());
  expect([screen.queryByText('Main gate'), useSettings.getState().hasAppLock]).toEqual([null, false]);
});

test('a muted topic raises no notification and still waits behind the bell, until it is turned on again', async () => {
  const { admin, residents } = await openProfile('Notifications');
  const heard: string[] = [];
  const stopListening = liveEvents.listen('inbox:new', ({ body }) => void heard.push(body.en));
  // Sent again under a new name until one arrives, since the socket may still be connecting.
  let serial = 0;
  const hearOfBill = async (name: string) => {
    while (!heard.some(body => body.includes(name))) {
      const bill = {
        unitId: residents[0].unitId,
        period: '2031-01',
        item: `${name} ${++serial}`,
        amountCents: 100,
        dueDate: '2031-01-31',
      };
      await standIn('/bills', bill, admin.accessToken);
      await new Promise(resolve => setTimeout(resolve, 300));
    }
  };
  const shown = () =>
    jest
      .mocked(notifee.displayNotification)
      .mock.calls.map(([{ body }]) => body)
      .join();

  await tap('The office');
  await hearOfBill('Muted');
  expect(shown()).not.toContain('Muted');
  expect(screen.queryByText(/Muted/)).toBeNull();
  const { items } = await standIn('/inbox', undefined, residents[0].accessToken);
  expect(items[0]).toMatchObject({ topic: 'office', read: false });

  await tap('The office');
  await hearOfBill('Wanted');
  await waitFor(() => expect(shown()).toContain('Wanted'));
  stopListening();
});
