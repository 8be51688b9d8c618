import { z } from 'zod';
import { timeOfDay } from './api/fields';
import { localTime, minutesOf } from './time';

/** A span starts on each of its `days` (0 is Sunday). If `to` is not after `from`, it ends the next day. */
export const weeklyHoursSchema = z
  .array(z.object({ days: z.array(z.int().min(0).max(6)).min(1).max(7), from: timeOfDay, to: timeOfDay }))
  .max(21);
export type WeeklyHours = z.output<typeof weeklyHoursSchema>;

export function isWithinHours(hours: WeeklyHours, at: number, timeZone: string): boolean {
  const { weekday, minutes } = localTime(at, timeZone);
  return hours.some(({ days, from, to }) => {
    const [start, end] = [minutesOf(from), minutesOf(to)];
    if (end > start) return days.includes(weekday) && minutes >= start && minutes < end;
    return (
      (days.includes(weekday) && minutes >= start) || (days.includes((weekday + 6) % 7) && minutes < end)
    );
  });
}
