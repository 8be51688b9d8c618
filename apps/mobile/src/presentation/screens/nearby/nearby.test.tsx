import { metresBetween } from '@smart-community/core/nearby/geo';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { coldStart, realFetch, signInAs, standIn } from '../../../../testing/app';

const centre = { lat: 31.2304, lng: 121.4737 };

async function openGuide(system: 'ios' | 'android') {
  const { admin, residents } = await standIn('/stand-in/scenario', {});
  await realFetch(`${process.env.STAND_IN_URL}/community`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${admin.accessToken}` },
    body: JSON.stringify({ name: 'Test Gardens', city: 'Shanghai', timezone: 'Asia/Shanghai', ...centre }),
  });
  await signInAs(residents[0]);
  coldStart();
  const tile = await screen.findByLabelText('Nearby Guide');
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  fireEvent.press(tile);
  await screen.findByLabelText('Map centered on Test Gardens');
  return screen.UNSAFE_queryByType('MapView');
}

afterEach(() => {
  jest.restoreAllMocks();
  delete NativeModules.MapSupport;
});

test('acceptance check 11: refused location, an iPhone’s map centers on the community, in GCJ-02', async () => {
  const { latitude, longitude } = (await openGuide('ios')).props.initialRegion;
  expect(metresBetween(centre, { lat: latitude, lng: longitude })).toBeCloseTo(481, -1);
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({ latitude, longitude });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  fireEvent.press(await screen.findByLabelText('Open Settings'));
  expect(openSettings).toHaveBeenCalled();
});

test.each([
  ['has no MapSupport module', undefined, false],
  ['has no key or Play services', { canShowMap: () => false }, false],
  ['has both', { canShowMap: () => true }, true],
])('an Android phone that %s mounts the map only if it can', async (_, support, isMounted) => {
  NativeModules.MapSupport = support;
  expect((await openGuide('android')) !== null).toBe(isMounted);
  expect(screen.queryByText('↑ North') === null).toBe(isMounted);
});
