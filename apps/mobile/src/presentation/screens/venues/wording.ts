import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import { localTime } from '@smart-community/core/time';
import type { Booking, Venue } from '@smart-community/core/venues/api';
import type { TagProps } from '../../components/Tag';
import type { CommunityTime } from '../../hooks/account';

export function hoursOf({ openFrom, openTo }: Venue): Phrase {
  return phrase(`Open ${openFrom}–${openTo}`, `开放时间 ${openFrom}–${openTo}`);
}

/** "Tomorrow 10:00–11:00" */
export function spanLabel(
  { start, end }: Record<'start' | 'end', string | number>,
  { moment, timeZone }: CommunityTime,
): Phrase {
  return joinPhrases([moment(start), localTime(new Date(end).getTime(), timeZone).time], '–');
}

export function bookingTag({ status, checkedInAt, end }: Booking, now: number): TagProps {
  if (status === 'cancelled') return { label: phrase('Cancelled', '已取消'), tone: 'neutral' };
  if (checkedInAt) return { label: phrase('Checked in', '已签到'), tone: 'good' };
  if (Date.parse(end) <= now) return { label: phrase('Ended', '已结束'), tone: 'neutral' };
  return { label: phrase('Booked', '已预约'), tone: 'brand' };
}
