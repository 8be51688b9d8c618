import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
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
  const camera = await waitFor(() => screen.UNSAFE_getByType(Camera));
  fireEvent(camera, 'readCode', { nativeEvent: { codeStringValue } });
  expect(await screen.findByText('May enter')).toBeTruthy();
});

test('a refused camera offers Settings instead of a black picture', async () => {
  NativeModules.RNCameraKitModule.requestDeviceCameraAuthorization.mockResolvedValueOnce(false);
  await signInAs((await standIn('/stand-in/scenario', {})).admin);
  coldStart();
  fireEvent.press(await screen.findByLabelText(/^Manage/));
  fireEvent.press(await screen.findByLabelText('Scan a code'));
  expect(await screen.findByLabelText('Open Settings')).toBeTruthy();
  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});
