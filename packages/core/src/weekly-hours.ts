import { z } from 'zod';
import { timeOfDay } from './api/fields';
import { joinPhrases, phrase, type Phrase } from './phrase';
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

/** Indexed by weekday, so Sunday comes first. */
export const dayNames: Phrase[] = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'].map((name, day) =>
  phrase(name, `周${'日一二三四五六'[day]}`),
);
/** The weekdays in the order that people list them. */
export const week = [1, 2, 3, 4, 5, 6, 0];

/** "Mon–Fri, Sun": three or more days in a row become a range. */
export function describeDays(days: number[]): Phrase {
  const runs: Phrase[][] = [[]];
  for (const day of week) {
    if (days.includes(day)) runs[runs.length - 1]!.push(dayNames[day]!);
    else runs.push([]);
  }
  if (runs.length === 1) return phrase('Daily', '每天');
  const parts = runs.flatMap(run =>
    run.length > 2 ? [joinPhrases([run[0], run[run.length - 1]], '–')] : run,
  );
  return phrase(joinPhrases(parts, ', ').en, joinPhrases(parts, '、').zh);
}

/** No spans at all means no restriction. */
export function describeHours(hours: WeeklyHours | null): Phrase {
  if (!hours?.length) return phrase('24 hours', '24 小时');
  const spans = hours.map(({ days, from, to }) => joinPhrases([describeDays(days), `${from}–${to}`], ' '));
  return joinPhrases(spans, '; ');
}
