import { joinPhrases, phrase, type Phrase } from './phrase';
import { addDays, localTime } from './time';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

function dateLabel(date: string, withYear: boolean): Phrase {
  const [year, month = 1, day] = date.split('-').map(Number);
  const short = phrase(`${day} ${MONTHS[month - 1]}`, `${month}月${day}日`);
  return withYear ? phrase(`${short.en} ${year}`, `${year}年${short.zh}`) : short;
}

/** A `YYYY-MM-DD` date as "Today", "6 Jan" or "6 Jan 2026". */
export function dayLabel(date: string, today: string): Phrase {
  if (date === today) return phrase('Today', '今天');
  if (date === addDays(today, -1)) return phrase('Yesterday', '昨天');
  if (date === addDays(today, 1)) return phrase('Tomorrow', '明天');
  return dateLabel(date, date.slice(0, 4) !== today.slice(0, 4));
}

/** "Today 18:05", in the given time zone. */
export function momentLabel(at: number, now: number, timeZone: string): Phrase {
  const { date, time } = localTime(at, timeZone);
  return joinPhrases([dayLabel(date, localTime(now, timeZone).date), time], ' ');
}

/** "6 Jan 2027 18:05", for words that are stored and read on another day. */
export function fixedMomentLabel(at: number, timeZone: string): Phrase {
  const { date, time } = localTime(at, timeZone);
  return joinPhrases([dateLabel(date, true), time], ' ');
}

export function greetingAt(now: number, timeZone: string): Phrase {
  const hour = localTime(now, timeZone).minutes / 60;
  if (hour < 5 || hour >= 18) return phrase('Good evening,', '晚上好，');
  return hour < 12 ? phrase('Good morning,', '上午好，') : phrase('Good afternoon,', '下午好，');
}
