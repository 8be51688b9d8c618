import { outcomes } from '@smart-community/core/doors/outcomes';
import type { Phrase } from '@smart-community/core/phrase';
import type { BluetoothTrouble } from './bluetooth';

export interface UnlockFailure {
  ending: 'refused' | 'no_answer' | 'no_connection';
  words: Phrase | string;
  /** Why Bluetooth did not get as far as the door, if it was tried. */
  trouble?: BluetoothTrouble | undefined;
}
export type UnlockResult = { ending: 'opened' } | UnlockFailure;

/** What every path of one tap shares. */
export interface Tap {
  requestId: string;
  /** Milliseconds since the tap. */
  age(): number;
  /** Zero or less once the tap has timed out or ended. */
  timeLeft(): number;
}

export const noAnswer: UnlockFailure = { ending: 'no_answer', words: outcomes.no_response.words };

/** What to tell of a tap that failed. A path that was not tried, or never ended, is undefined. */
export function failureOfBoth(network?: UnlockFailure, bluetooth?: UnlockFailure): UnlockFailure {
  // If the door itself was reached, its answer says more than the lack of a signal does.
  if (bluetooth && !bluetooth.trouble) return bluetooth;
  return { ...(network ?? noAnswer), trouble: bluetooth?.trouble };
}
