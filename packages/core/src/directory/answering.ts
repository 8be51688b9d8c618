import { addDays, localTime, minutesOf } from '../time';
import type { WeeklyHours } from '../weekly-hours';
import type { Dialable, Holiday, ServicePhone } from './entries';

const DAY_MINUTES = 24 * 60;
/** An open line's end is looked for this many days ahead, and a closed line's opening this many. */
const [END_HORIZON, OPENING_HORIZON] = [7, 366];

/** A moment on the community's wall clock. */
export interface WallTime {
  daysAhead: number;
  date: string;
  time: string;
}

/** One instant in the community's zone, worked out once for a whole directory. */
export interface Present {
  minutes: number;
  weekday: number;
  dateIn(days: number): string;
}

export function presentAt(at: number, timeZone: string): Present {
  const { date, minutes, weekday } = localTime(at, timeZone);
  const dates = new Map<number, string>();
  const dateIn = (days: number): string => dates.get(days) ?? dates.set(days, addDays(date, days)).get(days)!;
  return { minutes, weekday, dateIn };
}

type Timetable = { hours: WeeklyHours; holidays?: Holiday[] };

/** The spans that start on one day, in minutes from the start of today. */
function spansOn({ hours, holidays }: Timetable, day: number, present: Present): [number, number][] {
  const holiday = holidays?.find(
    ({ first, last }) => first <= present.dateIn(day) && present.dateIn(day) <= last,
  );
  const weekday = (present.weekday + day + 7) % 7;
  const usual =
    hours.length > 0 ? hours.filter(({ days }) => days.includes(weekday)) : [{ from: '00:00', to: '24:00' }];
  const times = !holiday ? usual : holiday.from && holiday.to ? [{ from: holiday.from, to: holiday.to }] : [];
  return times
    .map(({ from, to }): [number, number] => {
      const [start, end] = [minutesOf(from), minutesOf(to)];
      return [day * DAY_MINUTES + start, day * DAY_MINUTES + (end > start ? end : end + DAY_MINUTES)];
    })
    .sort(([one], [other]) => one - other);
}

function wallTime(minutes: number, present: Present): WallTime {
  const daysAhead = Math.floor(minutes / DAY_MINUTES);
  const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
  const time = parts.map(part => String(part).padStart(2, '0')).join(':');
  return { daysAhead, date: present.dateIn(daysAhead), time };
}

export interface Openness {
  isOpen: boolean;
  /** When it next closes or opens. Null if that is not in sight. */
  changesAt: WallTime | null;
}

export function opennessOf(timetable: Timetable, present: Present): Openness {
  if (timetable.hours.length === 0 && !timetable.holidays?.length) return { isOpen: true, changesAt: null };
  // Open without a break from now until this minute.
  let reach = present.minutes;
  const isOpen = (): boolean => reach > present.minutes;
  for (let day = -1; day <= (isOpen() ? END_HORIZON : OPENING_HORIZON); day += 1) {
    for (const [start, end] of spansOn(timetable, day, present)) {
      if (start > reach) return { isOpen: isOpen(), changesAt: wallTime(isOpen() ? reach : start, present) };
      reach = Math.max(reach, end);
    }
  }
  const endsInSight = isOpen() && reach < END_HORIZON * DAY_MINUTES;
  return { isOpen: isOpen(), changesAt: endsInSight ? wallTime(reach, present) : null };
}

/** An entry as it stands at one moment. */
export interface Listing extends Openness {
  id: string;
  entry: ServicePhone;
  /** The number to call: that of whoever is on duty, or else the entry's own. */
  line: Dialable;
  onDuty: string | null;
  /** For a closed entry, the first of its chain of fallbacks that answers. */
  instead: Listing | null;
}

export function listingsAt(entries: ServicePhone[], present: Present): Listing[] {
  const listings = entries.map((entry): Listing => {
    const openness = opennessOf(entry, present);
    const shift = openness.isOpen ? entry.rota.find(one => opennessOf(one, present).isOpen) : undefined;
    return {
      ...openness,
      id: entry.id,
      entry,
      line: shift ?? entry,
      onDuty: shift?.name || null,
      instead: null,
    };
  });
  const byId = new Map(listings.map(listing => [listing.id, listing]));
  for (const listing of listings.filter(({ isOpen }) => !isOpen)) {
    const tried = new Set<Listing>();
    let next: Listing | undefined = listing;
    while (next && !next.isOpen && !tried.has(next)) {
      tried.add(next);
      next = byId.get(next.entry.fallbackId ?? '');
    }
    listing.instead = next?.isOpen ? next : null;
  }
  return listings;
}

/** Someone without a building, such as staff, is served by every entry. */
export function serves({ buildings }: ServicePhone, mine: string[]): boolean {
  return buildings.length === 0 || mine.length === 0 || buildings.some(building => mine.includes(building));
}

/**
 * Whom to offer someone who needs help on the estate: security, then the office, preferring whoever
 * answers now and looks after their building. It is never a public line such as 110.
 */
export function helpOnDuty(listings: Listing[], mine: string[]): Listing | null {
  const isLocal = ({ line }: Listing): boolean => line.number.length > 5;
  const candidates = ['security', 'office'].flatMap(category => {
    const serving = listings.filter(({ entry }) => entry.category === category && serves(entry, mine));
    const isOwn = ({ entry }: Listing): boolean => mine.length > 0 && entry.buildings.length > 0;
    const ranked = [...serving.filter(isOwn), ...serving.filter(listing => !isOwn(listing))];
    return [...ranked, ...ranked.flatMap(({ instead }) => instead ?? [])].filter(isLocal);
  });
  return candidates.find(({ isOpen }) => isOpen) ?? candidates[0] ?? null;
}
