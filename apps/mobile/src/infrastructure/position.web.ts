import { MINUTE, SECOND } from '@smart-community/core/time';
import type { Position } from '../domain/nearby';

/** A browser remembers a refusal by itself, and does not ask twice. */
export function findPosition(): Promise<Position> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ point: { lat: coords.latitude, lng: coords.longitude } }),
      ({ code, PERMISSION_DENIED }) =>
        resolve({ failure: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: 15 * SECOND, maximumAge: MINUTE },
    ),
  );
}

/** A page cannot open the browser's settings. */
export const hasLocationSettings = false;
