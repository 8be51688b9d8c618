import { calendarDate, orNone } from '../api/fields';
import { DAY, instantAt, localTime } from '../time';

/** How long before a tenancy or a job ends that people are warned. */
export const END_WARNING = 14 * DAY;

/** The last local date on which a membership works, or none. */
export const lastDayInput = orNone(calendarDate);

/** Ends are exclusive: rights stop at the midnight after the last day. */
export function endOfLastDay(lastDay: string, timeZone: string): number {
  return instantAt(lastDay, 24 * 60, timeZone);
}

export function lastDayBefore(endsAt: number | string, timeZone: string): string {
  return localTime(new Date(endsAt).getTime() - 1, timeZone).date;
}
