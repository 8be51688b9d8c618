import { metresBetween } from '@smart-community/core/nearby/geo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { coldStart, realFetch, signInAs, standIn } from '../../../../testing/app';
import { findPosition } from '../../../infrastructure/position';
import { AppearanceProvider } from '../../providers/AppearanceProvider';
import { PlaceMap } from './PlaceMap';

const centre = { lat: 31.2304, lng: 121.4737 };

async function openGuide() {
  const { admin, residents } = await standIn('/stand-in/scenario', {});
  await realFetch(`${process.env.STAND_IN_URL}/community`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${admin.accessToken}` },
    body: JSON.stringify({ name: 'Test Gardens', city: 'Shanghai', timezone: 'Asia/Shanghai', ...centre }),
  });
  await signInAs(residents[0]);
  coldStart();
  fireEvent.press(await screen.findByLabelText('Nearby Guide'));
  await screen.findByLabelText('Map centered on Test Gardens');
  return screen.UNSAFE_getByType('MapView');
}

test('acceptance check 11: refused location, an iPhone’s map centers on the community, in GCJ-02', async () => {
  const { latitude, longitude } = (await openGuide()).props.initialRegion;
  expect(metresBetween(centre, { lat: latitude, lng: longitude })).toBeCloseTo(481, -1);
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({ latitude, longitude });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  fireEvent.press(await screen.findByLabelText('Open Settings'));
  expect(openSettings).toHaveBeenCalled();
});

describe('on Android', () => {
  let system;
  beforeEach(() => void (system = jest.replaceProperty(Platform, 'OS', 'android')));
  afterEach(() => system.restore());

  test.each([
    ['no MapSupport module', undefined, false],
    ['no key or Play services', { canShowMap: () => false }, false],
    ['both', { canShowMap: () => true }, true],
  ])('a phone with %s mounts the map only if it can', (_, support, isMounted) => {
    NativeModules.MapSupport = support;
    render(<PlaceMap label="Map" centre={centre} reach={500} datum="gcj02" pins={[]} />, {
      wrapper: AppearanceProvider,
    });
    expect(screen.UNSAFE_queryByType('MapView') !== null).toBe(isMounted);
    expect(screen.queryByText('↑ North') === null).toBe(isMounted);
  });

  test('a refusal is not asked about again on returning to the app', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    const ask = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
    for (const mayAsk of [true, false]) expect(await findPosition({ mayAsk })).toEqual({ failure: 'denied' });
    expect(ask).toHaveBeenCalledTimes(1);
  });
});
