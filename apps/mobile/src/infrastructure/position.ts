import Geolocation from '@react-native-community/geolocation';
import { MINUTE, SECOND } from '@smart-community/core/time';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Position } from '../domain/nearby';

const PERMISSION_DENIED = 1;
const PATIENCE = 15 * SECOND;

/** Android 12 and later let people grant an approximate position only, which will do. */
async function isPermittedOnAndroid(mayAsk: boolean): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) return true;
  if (!mayAsk) return false;
  const answers = await PermissionsAndroid.requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
  return Object.values(answers).includes('granted');
}

/** One reading, in WGS-84. It stays on the phone. */
export async function findPosition({ mayAsk }: { mayAsk: boolean }): Promise<Position> {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid && !(await isPermittedOnAndroid(mayAsk))) return { failure: 'denied' };
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Many phones in China have no Play services.
    locationProvider: 'android',
  });
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ point: { lat: coords.latitude, lng: coords.longitude } }),
      ({ code }) => resolve({ failure: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: PATIENCE, maximumAge: MINUTE },
    ),
  );
}

export const hasLocationSettings: boolean = true;
