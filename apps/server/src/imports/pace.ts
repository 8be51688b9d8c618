import type { SelectQueryBuilder, StringReference } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { fetchPage } from '../platform/database/paging';

/** About how many turns of the event loop an unlock takes. It waits for one slice of work at each. */
const UNLOCK_TURNS = 10;
const SLICE_MS = 1;
const PAGE_ROWS = 250;

/** Await the returned function in a long loop. It lets waiting requests, unlocks above all, run. */
export function pacer(): () => Promise<void> | undefined {
  let sliceEnds = performance.now() + SLICE_MS;
  return () =>
    performance.now() < sliceEnds
      ? undefined
      : setImmediate().then(() => void (sliceEnds = performance.now() + SLICE_MS));
}

/** Await it after work that cannot be sliced, so that an unlock waits for one such piece and not ten. */
export async function giveWay(): Promise<void> {
  for (let turn = 0; turn < UNLOCK_TURNS; turn += 1) await setImmediate();
}

/** Visits every row of a long query, a page at a time for the same reason. `by` must be unique. */
export async function readAll<DB, TB extends keyof DB, Selected>(
  query: SelectQueryBuilder<DB, TB, Selected>,
  by: StringReference<DB, TB>[],
  visit: (row: Selected) => unknown,
): Promise<void> {
  let cursor: string | undefined;
  do {
    const page = await fetchPage(query, { by, direction: 'asc' }, { limit: PAGE_ROWS, cursor }, visit);
    cursor = page.next ?? undefined;
    await setImmediate();
  } while (cursor);
}
