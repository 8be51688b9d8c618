import type { Reading } from '../imports/cells';
import { phrase } from '../phrase';

export const directions = ['up', 'down'] as const;
export type Direction = (typeof directions)[number];

export const floorLimits = { lowest: -9, highest: 128 };

/** Basements are negative on the wire, and B1, B2… to people. */
export function floorLabel(floor: number): string {
  return floor < 0 ? `B${-floor}` : String(floor);
}

/** The hall buttons of a floor. The lowest has no down, and the highest no up. */
export function directionsAt(floors: number[], floor: number): Direction[] {
  if (!floors.includes(floor)) return [];
  return directions.filter(direction =>
    floors.some(other => (direction === 'up' ? other > floor : other < floor)),
  );
}

/** Every hall button, in the order in which relays are wired to them: from the lowest floor, up before down. */
export function hallButtons(floors: number[]): { floor: number; direction: Direction }[] {
  return [...floors]
    .sort((one, other) => one - other)
    .flatMap(floor => directionsAt(floors, floor).map(direction => ({ floor, direction })));
}

const notFloors = {
  fault: phrase(
    `List floors from B${-floorLimits.lowest} to ${floorLimits.highest}, as in B1, 1-18`,
    `请列出 B${-floorLimits.lowest} 至 ${floorLimits.highest} 之间的楼层，例如 B1, 1-18`,
  ),
};

/** Reads "B2, B1, 1-3, 5-18". A range passes over floor 0 unless it starts or ends there. */
export function readFloors(typed: string): Reading<number[]> {
  const parts = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[F层楼]/g, '')
    .replace(/\s*[~–—至到]\s*|\s+-\s+/g, '-')
    .split(/[\s,;、]+/)
    .filter(Boolean);
  const floors = new Set<number>();
  for (const part of parts) {
    const [, first, last = first] = /^([B负-]?\d{1,3})(?:-([B负-]?\d{1,3}))?$/.exec(part) ?? [];
    if (!first || !last) return notFloors;
    const ends = [first, last].map(end => Number(end.replace(/[B负]/, '-')));
    const [low, high] = [Math.min(...ends), Math.max(...ends)];
    if (low < floorLimits.lowest || high > floorLimits.highest) return notFloors;
    for (let floor = low; floor <= high; floor += 1)
      if (floor !== 0 || ends.includes(0)) floors.add(floor || 0);
  }
  return { value: [...floors].sort((one, other) => one - other) };
}

/** The short form that `readFloors` reads back. */
export function writeFloors(floors: number[]): string {
  const runs: number[][] = [];
  for (const floor of floors) {
    const run = runs[runs.length - 1];
    if (run && floor > 0 && run[0]! >= 0 && run[run.length - 1] === floor - 1) run.push(floor);
    else runs.push([floor]);
  }
  return runs
    .map(run => (run.length > 1 ? `${run[0]}-${run[run.length - 1]}` : floorLabel(run[0]!)))
    .join(', ');
}
