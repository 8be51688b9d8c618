import { doorApi, type Door } from '@smart-community/core/doors/api';
import { outcomes, UNLOCK_TIMEOUT } from '@smart-community/core/doors/outcomes';
import type { Phrase } from '@smart-community/core/phrase';
import { SECOND, toIso } from '@smart-community/core/time';
import { v4 as randomId } from 'uuid';
import { ApiFailure, wordsFor } from '../domain/failure';
import { call } from './api';
import { serverNow } from './server-clock';

export type UnlockFailure = { ending: 'refused' | 'no_answer' | 'no_connection'; words: Phrase | string };
export type UnlockResult = { ending: 'opened' } | UnlockFailure;

const noAnswer: UnlockFailure = { ending: 'no_answer', words: outcomes.no_response.words };

function failureOf(error: unknown): UnlockFailure {
  const status = error instanceof ApiFailure ? error.status : 500;
  return {
    ending: status === 0 ? 'no_connection' : status < 500 ? 'refused' : 'no_answer',
    words: wordsFor(error),
  };
}

async function askServer(door: Door, requestId: string): Promise<UnlockResult> {
  const tap = { wall: Date.now(), steady: performance.now() };
  // The steady clock stands still while the phone sleeps, and the wall clock can be set back.
  const age = (): number => Math.round(Math.max(Date.now() - tap.wall, performance.now() - tap.steady));
  // Each is worth one more try under the same id: a wrong clock, now corrected, and a dropped connection.
  const forgivable = new Set(['stale_tap', 'no_connection']);
  for (;;) {
    try {
      const body = { requestId, tappedAt: toIso(serverNow() - age()) };
      const timeout = UNLOCK_TIMEOUT + 2 * SECOND - age();
      await call(doorApi.unlock, { params: { id: door.id }, body, communityId: door.communityId, timeout });
      return { ending: 'opened' };
    } catch (error) {
      if (age() >= UNLOCK_TIMEOUT) return noAnswer;
      if (!(error instanceof ApiFailure && forgivable.delete(error.code))) return failureOf(error);
    }
  }
}

/** One tap. It ends within eight seconds, and nothing of it is kept to be sent later. */
export function unlock(door: Door): Promise<UnlockResult> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(noAnswer), UNLOCK_TIMEOUT);
    void askServer(door, randomId()).then(result => {
      clearTimeout(timer);
      resolve(result);
    });
  });
}
