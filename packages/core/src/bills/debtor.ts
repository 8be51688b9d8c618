/** One household's time in a unit. */
export interface Stay {
  id: string;
  createdAt: number;
  endedAt: number | null;
}

/**
 * Which household owes a bill for the time from `start` to `end`: the one that lived there for most
 * of it. Time before the records begin is the first household's. A vacant time is nobody's.
 */
export function debtorOf(stays: Stay[], { start, end }: { start: number; end: number }): string | null {
  // An owner who never lived there has a stay of no length.
  const lived = stays
    .filter(({ createdAt, endedAt }) => endedAt !== createdAt)
    .sort((one, other) => one.createdAt - other.createdAt);
  const share = (stay: Stay): number =>
    Math.min(stay.endedAt ?? end, end) - Math.max(stay === lived[0] ? start : stay.createdAt, start);
  const longest = lived.reduce<Stay | null>(
    (best, stay) => (share(stay) > (best ? share(best) : 0) ? stay : best),
    null,
  );
  return longest?.id ?? null;
}
