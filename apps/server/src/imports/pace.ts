import type { SelectQueryBuilder, StringReference } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { fetchPage } from '../platform/database/paging';

// An unlock takes about ten turns of the event loop, and waits for one slice at each.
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
