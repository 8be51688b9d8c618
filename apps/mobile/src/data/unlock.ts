import { doorApi, type Door } from '@smart-community/core/doors/api';
import { UNLOCK_TIMEOUT } from '@smart-community/core/doors/outcomes';
import { SECOND, toIso } from '@smart-community/core/time';
import { v4 as randomId } from 'uuid';
import { ApiFailure, wordsFor } from '../domain/failure';
import { failureOfBoth, noAnswer, type Tap, type UnlockFailure, type UnlockResult } from '../domain/unlock';
import { bluetoothSupport } from '../infrastructure/bluetooth-support';
import { call } from './api';
import { useConnection } from './connection';
import { serverNow } from './server-clock';

/** How long the network may be silent before Bluetooth joins in. */
const HEAD_START = 1.5 * SECOND;

export type UnlockPath = 'network' | 'bluetooth' | 'either';

function failureOf(error: unknown): UnlockFailure {
  const status = error instanceof ApiFailure ? error.status : 500;
  return {
    ending: status === 0 ? 'no_connection' : status < 500 ? 'refused' : 'no_answer',
    words: wordsFor(error),
  };
}

async function askServer(door: Door, { requestId, age, timeLeft }: Tap): Promise<UnlockResult> {
  // Each is worth one more try under the same id: a wrong clock, now corrected, and a dropped connection.
  const forgivable = new Set(['stale_tap', 'no_connection']);
  for (;;) {
    try {
      const body = { requestId, tappedAt: toIso(serverNow() - age()) };
      const timeout = UNLOCK_TIMEOUT + 2 * SECOND - age();
      await call(doorApi.unlock, { params: { id: door.id }, body, communityId: door.communityId, timeout });
      return { ending: 'opened' };
    } catch (error) {
      if (timeLeft() <= 0) return noAnswer;
      if (!(error instanceof ApiFailure && forgivable.delete(error.code))) return failureOf(error);
    }
  }
}

function askDoorItself(door: Door, tap: Tap): Promise<UnlockResult> {
  return import('./bluetooth-unlock').then(
    ({ askByBluetooth }) => askByBluetooth(door, tap),
    () => noAnswer,
  );
}

function startTap(): Tap & { end(): void } {
  const began = { wall: Date.now(), steady: performance.now() };
  // The steady clock stands still while the phone sleeps, and the wall clock can be set back.
  const age = (): number => Math.round(Math.max(Date.now() - began.wall, performance.now() - began.steady));
  let hasEnded = false;
  return {
    requestId: randomId(),
    age,
    timeLeft: () => (hasEnded ? 0 : UNLOCK_TIMEOUT - age()),
    end: () => void (hasEnded = true),
  };
}

/** One tap, under one request id on every path. It ends within eight seconds, and nothing of it is sent later. */
export function unlock(door: Door, path: UnlockPath = 'network'): Promise<UnlockResult> {
  const tap = startTap();
  const hasFallback = path === 'either' && door.bleId !== null && bluetoothSupport === 'unasked';
  let network: UnlockFailure | undefined;
  let bluetooth: UnlockFailure | undefined;
  let hasTriedBluetooth = false;

  return new Promise(resolve => {
    const timers = [setTimeout(() => finish(failureOfBoth(network, bluetooth)), UNLOCK_TIMEOUT)];

    function finish(result: UnlockResult): void {
      tap.end();
      timers.forEach(clearTimeout);
      resolve(result);
    }

    function fallBack(): void {
      if (hasTriedBluetooth || tap.timeLeft() <= 0) return;
      hasTriedBluetooth = true;
      void askDoorItself(door, tap).then(result => {
        if (result.ending === 'opened') return finish(result);
        // Even a refusal waits for the server, which may know of a right that the gateway has yet to hear of.
        bluetooth = result;
        if (network) finish(failureOfBoth(network, bluetooth));
      });
    }

    if (path === 'bluetooth') return void askDoorItself(door, tap).then(finish);
    // Being offline is only a guess, so the network is asked all the same.
    void askServer(door, tap).then(result => {
      if (result.ending === 'opened' || result.ending === 'refused' || !hasFallback) return finish(result);
      network = result;
      if (bluetooth) finish(failureOfBoth(network, bluetooth));
      else fallBack();
    });
    if (!hasFallback) return;
    if (door.online && useConnection.getState().isOnline) timers.push(setTimeout(fallBack, HEAD_START));
    else fallBack();
  });
}
