import { HOUR, instantAt, localTime, MINUTE, minutesOf } from '../time';

const SLOT_MINUTES = 30;
export const SLOT = SLOT_MINUTES * MINUTE;
export const MAX_BOOKING_LENGTH = 4 * HOUR;
export const MAX_FUTURE_BOOKINGS = 2;
export const MAX_BOOKING_LEAD_DAYS = 366;
export const CANCEL_NOTICE = HOUR;
/** How long before its start a booking can be checked in. */
export const CHECK_IN_LEAD = 15 * MINUTE;
/** More than half of the longest day that a change of the clocks makes. */
const SLOTS_AROUND_NOON = 30;

/** `HH:MM` on the community's clocks. The end is exclusive. */
export interface OpeningHours {
  openFrom: string;
  openTo: string;
}

export interface Span {
  start: number;
  end: number;
}

/** Slots are counted from opening time, and lie wholly within the hours. */
function fitsHours({ openFrom, openTo }: OpeningHours, minutes: number): boolean {
  const sinceOpening = minutes - minutesOf(openFrom);
  return (
    sinceOpening >= 0 && sinceOpening % SLOT_MINUTES === 0 && minutes + SLOT_MINUTES <= minutesOf(openTo)
  );
}

export function hasSlots(hours: OpeningHours): boolean {
  return fitsHours(hours, minutesOf(hours.openFrom));
}

/**
 * When each of a local date's slots starts. It steps through real time and reads the clocks at
 * each step, so an hour that they skip has no slots, and an hour that they repeat has both sets.
 */
export function slotStarts(hours: OpeningHours, date: string, timeZone: string): number[] {
  const noon = instantAt(date, 12 * 60 + (minutesOf(hours.openFrom) % SLOT_MINUTES), timeZone);
  const steps = Array.from(
    { length: 2 * SLOTS_AROUND_NOON },
    (_, step) => noon + (step - SLOTS_AROUND_NOON) * SLOT,
  );
  return steps.filter(start => {
    const local = localTime(start, timeZone);
    return local.date === date && fitsHours(hours, local.minutes);
  });
}

/** Whether a span is an unbroken run of slots. At a venue that never closes, it may pass midnight. */
export function isRunOfSlots(hours: OpeningHours, { start, end }: Span, timeZone: string): boolean {
  if (end <= start || start % MINUTE !== 0 || (end - start) % SLOT !== 0) return false;
  for (let at = start; at < end; at += SLOT)
    if (!fitsHours(hours, localTime(at, timeZone).minutes)) return false;
  return true;
}

export function canCancel(start: number, now: number): boolean {
  return start - now >= CANCEL_NOTICE;
}

/**
 * The choice after a tap on a free slot. A tap on the only chosen slot clears it, a later slot
 * becomes the last one if the run to it is free and short enough, and any other starts afresh.
 */
export function chooseSlot(chosen: Span | null, tapped: number, free: number[]): Span | null {
  const single = { start: tapped, end: tapped + SLOT };
  if (!chosen) return single;
  if (chosen.start === single.start && chosen.end === single.end) return null;
  const run = { start: chosen.start, end: single.end };
  return tapped > chosen.start && run.end - run.start <= MAX_BOOKING_LENGTH && isAllFree(run, free)
    ? run
    : single;
}

export function isAllFree({ start, end }: Span, free: number[]): boolean {
  return free.filter(at => at >= start && at < end).length === (end - start) / SLOT;
}
