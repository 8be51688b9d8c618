import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 4;

/** Await the returned function in a long loop. It lets waiting requests, unlocks above all, run. */
export function pacer(): () => Promise<void> | undefined {
  let sliceEnds = performance.now() + SLICE_MS;
  return () =>
    performance.now() < sliceEnds
      ? undefined
      : setImmediate().then(() => void (sliceEnds = performance.now() + SLICE_MS));
}
