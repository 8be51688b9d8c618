import { fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'react-native-camera-kit';
import QrSvg from 'react-native-qrcode-svg';
import { coldStart, signInAs, standIn } from '../../../../testing/app';

jest.mock('react-native-camera-kit', () => ({ Camera: () => null, CameraType: {} }));

test('the code that a phone signs passes a staff phone’s scanner', async () => {
  const { admin } = await standIn('/stand-in/scenario', {});
  await signInAs(admin);
  coldStart();
  fireEvent.press(await screen.findByLabelText(/^My Code/));
  await screen.findByText(/^New code in/);
  const codeStringValue = screen.UNSAFE_getByType(QrSvg).props.value;

  fireEvent.press(await screen.findByLabelText(/^Manage/));
  fireEvent.press(await screen.findByLabelText('Scan a code'));
  await screen.findByText(/^Point the camera/);
  fireEvent(screen.UNSAFE_getByType(Camera), 'readCode', { nativeEvent: { codeStringValue } });
  expect(await screen.findByText('May enter')).toBeTruthy();
});
