import { changeSettings, useSettings } from './settings';

/** Smaller differences are the network's delay, and not worth a write. */
const NOTICEABLE = 250;

/** The server's time as last learnt, so that a phone with a wrong clock still opens doors. */
export function serverNow(): number {
  return Date.now() + useSettings.getState().clockOffset;
}

export function noteServerTime(serverTime: number): void {
  if (Math.abs(serverTime - serverNow()) > NOTICEABLE)
    changeSettings({ clockOffset: serverTime - Date.now() });
}
