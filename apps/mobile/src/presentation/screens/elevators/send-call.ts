import { UNLOCK_TIMEOUT } from '@smart-community/core/doors/outcomes';
import {
  elevatorApi,
  elevatorProblems,
  type Elevator,
  type ElevatorCall,
} from '@smart-community/core/elevators/api';
import type { Direction } from '@smart-community/core/elevators/floors';
import type { Phrase } from '@smart-community/core/phrase';
import { toIso } from '@smart-community/core/time';
import { v4 as randomId } from 'uuid';
import { call } from '../../../data/api';
import { serverNow } from '../../../data/server-clock';
import { ApiFailure, wordsFor } from '../../../domain/failure';

export type CallOutcome = { call: ElevatorCall } | { failure: Phrase | string };

/** One tap under one request id. It ends within eight seconds, and nothing of it is sent later. */
export async function sendCall(
  { id, communityId }: Elevator,
  floor: number,
  direction: Direction,
): Promise<CallOutcome> {
  const began = { wall: Date.now(), steady: performance.now() };
  const age = (): number => Math.round(Math.max(Date.now() - began.wall, performance.now() - began.steady));
  const requestId = randomId();
  const silent = { failure: elevatorProblems.silent().words };
  // As with a door, each is worth one more try: a wrong clock, now corrected, and a dropped connection.
  const forgivable = new Set(['stale_tap', 'no_connection']);

  async function ask(): Promise<CallOutcome> {
    try {
      const body = { floor, direction, requestId, tappedAt: toIso(serverNow() - age()) };
      return { call: await call(elevatorApi.call, { params: { id }, body, communityId }) };
    } catch (error) {
      if (age() >= UNLOCK_TIMEOUT) return silent;
      return error instanceof ApiFailure && forgivable.delete(error.code)
        ? ask()
        : { failure: wordsFor(error) };
    }
  }

  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(silent), UNLOCK_TIMEOUT);
    void ask()
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}
