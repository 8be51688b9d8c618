import { because, calendarDate, timeOfDay, typedNumber } from '@smart-community/core/api/fields';
import { MAX_PASS_HOURS, passDetails } from '@smart-community/core/passes/api';
import { HOUR, instantAt, minutesOf } from '@smart-community/core/time';
import { z } from 'zod';

const timing = z.object({
  date: z
    .string()
    .refine(date => calendarDate.safeParse(date).success, because('Choose a date', '请选择日期')),
  time: timeOfDay,
  hours: typedNumber(
    z
      .number()
      .refine(
        hours => hours >= 1 && hours <= MAX_PASS_HOURS,
        because('From 1 to 24 hours', '请填写 1 至 24 小时'),
      ),
  ),
});

/** What a host types. The request has the same details, with the timing as two instants. */
export const invitation = passDetails.extend(timing.shape);

/** Null while the timing is incomplete. */
export function windowOf(typed: unknown, timeZone: string): { from: number; to: number } | null {
  const { data } = timing.safeParse(typed);
  if (!data) return null;
  const from = instantAt(data.date, minutesOf(data.time), timeZone);
  return { from, to: from + Math.round(data.hours * HOUR) };
}
