import type {} from '@smart-community/core/doors/rules';
import { SECOND } from '@smart-community/core/time';
import { setTimeout } from 'node:timers/promises';
import type { Extension } from '../extensions';

/** Shorter than a controller's own pulse, so that the lock does not fall shut in between. */
export const HOLD_PULSE_INTERVAL = 2 * SECOND;
const FAILURES_ALLOWED = 3;

/**
 * Keeps a door unlocked by ordinary pulses, asking the server before each. Nothing is stored and no
 * controller is latched, so whatever dies or restarts, the door locks when its last pulse runs out.
 */
export const holdOpen: Extension = ({ uplink, doors, log, options: { clock } }) => {
  const stopping = new AbortController();

  async function keepUp(holdId: string, doorId: string): Promise<void> {
    // The server has just opened the door itself.
    let askedAt = clock.elapsed();
    for (let failures = 0; ;) {
      const pause = Math.max(0, askedAt + HOLD_PULSE_INTERVAL - clock.elapsed());
      await setTimeout(pause, undefined, { signal: stopping.signal });
      askedAt = clock.elapsed();
      const left = await uplink.request('hold:renew', { holdId, isFailing: failures >= FAILURES_ALLOWED });
      if (left <= 0) return;
      // A late answer is no permission: the hold may have been ended since.
      const deadline = askedAt + Math.min(left, HOLD_PULSE_INTERVAL);
      const result = await doors.open(doorId, () =>
        stopping.signal.aborted ? 0 : deadline - clock.elapsed(),
      );
      failures = result === 'accepted' ? 0 : failures + 1;
    }
  }

  uplink.on('hold:start', ({ holdId, doorId }) =>
    keepUp(holdId, doorId).catch((err: unknown) => {
      if (!stopping.signal.aborted) log.warn({ err, doorId }, 'A hold-open ended early');
    }),
  );
  return { stop: () => stopping.abort() };
};
