import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { coldStart, standIn } from '../../../../testing/app';
import { changeSettings } from '../../../data/settings';

const tap = async label => fireEvent.press((await screen.findAllByRole('button', { name: label }))[0]);

test('a new phone is told its server, signs in, and is offered Settings when photos are denied', async () => {
  await standIn('/stand-in/scenario', {});
  changeSettings({ serverUrl: null, language: 'en' });
  coldStart();
  fireEvent.changeText(await screen.findByLabelText('Server address'), 'http://estate.example.com/path');
  await tap('Continue');
  await screen.findByText(/with no path/);
  fireEvent.changeText(screen.getByLabelText('Server address'), process.env.STAND_IN_URL);
  await tap('Continue');

  fireEvent.changeText(await screen.findByLabelText('Mobile number or e-mail'), 'Phone@Example.com');
  await tap('Get a code');
  const digits = await screen.findByLabelText('Six-digit code');
  fireEvent.changeText(digits, (await standIn('/stand-in/outbox?to=phone@example.com')).code);

  for (const step of [/^Stand-in Court/, 'Building 1', 'Building 1 · 2']) await tap(step);
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
  await tap('Choose a photo');
  await tap('Open Settings');
  expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({ maxWidth: 1600, maxHeight: 1600 });
  expect(Linking.openSettings).toHaveBeenCalled();
});
