export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Injected wherever a rule depends on time, so that tests and the stand-in can move it. */
export interface Clock {
  /** Wall time in epoch milliseconds. It can jump. */
  now(): number;
  /** Milliseconds since an arbitrary start. It never runs backwards. */
  elapsed(): number;
}

export const systemClock: Clock = { now: () => Date.now(), elapsed: () => performance.now() };

export function toIso(at: number): string;
export function toIso(at: number | null): string | null;
export function toIso(at: number | null): string | null {
  return at === null ? null : new Date(at).toISOString();
}

/** An instant as a wall clock in some time zone shows it. */
export interface LocalTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:MM` */
  time: string;
  /** Minutes since local midnight. */
  minutes: number;
  /** 0 is Sunday. */
  weekday: number;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    const [year, part] = ['numeric', '2-digit'] as const;
    const fields = { year, month: part, day: part, hour: part, minute: part };
    formatter = new Intl.DateTimeFormat('en-US', { timeZone, hour12: false, ...fields });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

// Hermes has no dependable formatToParts, so the digits are read from the formatted text.
function wallClockAsUtc(at: number, timeZone: string): number {
  const digits = formatterFor(timeZone).format(at).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = digits.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

export function localTime(at: number, timeZone: string): LocalTime {
  const wall = new Date(wallClockAsUtc(at, timeZone));
  const text = wall.toISOString();
  return {
    date: text.slice(0, 10),
    time: text.slice(11, 16),
    minutes: wall.getUTCHours() * 60 + wall.getUTCMinutes(),
    weekday: wall.getUTCDay(),
  };
}

/** The instant at which the zone's clocks show `minutes` past midnight on `date`. */
export function instantAt(date: string, minutes: number, timeZone: string): number {
  const wall = Date.parse(date) + minutes * MINUTE;
  const guess = wall - (wallClockAsUtc(wall, timeZone) - wall);
  // The second pass settles days on which the offset changes.
  return guess - (wallClockAsUtc(guess, timeZone) - wall);
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** `HH:MM` as minutes since midnight. */
export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}
