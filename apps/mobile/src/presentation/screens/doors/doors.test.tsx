import { fireEvent, screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { coldStart, pulses, realFetch, signInAs, standIn } from '../../../../testing/app';
import { changeSettings } from '../../../data/settings';

async function residentAtHome() {
  const estate = await standIn('/stand-in/scenario', {});
  await signInAs(estate.residents[0]);
  coldStart();
  await screen.findByText('Main gate');
  return estate;
}

const tapGate = async () => fireEvent.press(await screen.findByLabelText(/^Main gate, /));

test('one tap opens a door, with a spinner, then a toast and a vibration', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  const { gateId } = await residentAtHome();
  await standIn('/stand-in/faults', { latencyMs: 500 });
  await tapGate();
  await screen.findByText('Opening…');
  await screen.findByText('Main gate is open');
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(await pulses(gateId)).toBe(1);
});

test('a silent door says so after eight seconds', async () => {
  const { gateId } = await residentAtHome();
  await standIn('/stand-in/faults', { silentUnlock: true });
  await tapGate();
  await screen.findByText('Door did not respond');
  expect(await pulses(gateId)).toBe(0);
});

test('a cold start with no network draws the doors from storage, and a tap reads as no connection', async () => {
  const { gateId } = await residentAtHome();
  await new Promise(resolve => setTimeout(resolve, 500));
  screen.unmount();
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  coldStart();
  await tapGate();
  await screen.findByText('No connection to the server');
  expect(await pulses(gateId)).toBe(0);
});

test('a phone whose clock is ten minutes off still opens, once', async () => {
  const { gateId } = await residentAtHome();
  const unlocks = [];
  globalThis.fetch = (url, init) => (
    String(url).endsWith('/unlock') && unlocks.push(init.body),
    realFetch(url, init)
  );
  const tile = await screen.findByLabelText(/^Main gate, /);
  await standIn('/stand-in/clock', { advanceMs: 600_000 });
  changeSettings({ clockOffset: 0 });
  fireEvent.press(tile);
  await screen.findByText('Opened');
  expect(new Set(unlocks.map(body => JSON.parse(body).requestId)).size).toBe(1);
  expect(await pulses(gateId)).toBe(1);
});

test.each([
  ['fails', () => Promise.reject(new Error('The keystore is busy'))],
  ['is empty', () => Promise.resolve(false)],
])(
  'field case 12: when the first keychain read %s, the app retries and erases nothing',
  async (_, firstRead) => {
    const { gateId, residents } = await standIn('/stand-in/scenario', {});
    await signInAs(residents[0]);
    Keychain.resetGenericPassword.mockClear();
    Keychain.getGenericPassword.mockImplementationOnce(firstRead);
    coldStart();
    await tapGate();
    await screen.findByText('Opened');
    expect(await pulses(gateId)).toBe(1);
    expect(Keychain.resetGenericPassword).not.toHaveBeenCalled();
  },
);
