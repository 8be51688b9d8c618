import { joinPhrases, phrase, type Phrase } from '../phrase';
import { week, type WeeklyHours } from '../weekly-hours';
import type { Holiday } from './entries';

const ALWAYS =
  /^(全天|全年无休|每天|always|daily|(7\s*[x×*]\s*)?24\s*(小时|h|hrs?|hours?|\/7)?|服务|值班|\s)*$/;
const TO = '\\s*(?:[\\p{Pd}~至到]+|to)\\s*';
const CLOCK = '(\\d{1,2})(?:[:.](\\d\\d)(?::00)?|[点时](半)?)?\\s*([ap]m)?';
const SPAN = new RegExp(`${CLOCK}${TO}(?:次日|翌日)?\\s*${CLOCK}(?:\\s*\\(?(?:the )?next day\\)?)?`, 'gu');
const DAY_NAME =
  '(?:周|星期|礼拜)?[一二三四五六日天]|(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?';
const DAYS = new RegExp(
  `(每天|每日|daily)|(工作日|weekdays)|(周末|weekends?)|(${DAY_NAME})(?:${TO}(${DAY_NAME}))?`,
  'gu',
);
const SEPARATORS = /^[\s,;、/&和及:]*$/;

function weekdayOf(name: string): number {
  const english = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'].indexOf(name.slice(0, 3));
  return english >= 0 ? english : '日一二三四五六天'.indexOf(name.slice(-1)) % 7;
}

function readDays(text: string): number[] | null {
  if (!SEPARATORS.test(text.replace(DAYS, ''))) return null;
  const named = [...text.matchAll(DAYS)].flatMap(([, daily, workdays, weekend, first = '', last = first]) => {
    if (daily || workdays || weekend) return daily ? week : workdays ? [1, 2, 3, 4, 5] : [6, 0];
    const length = ((weekdayOf(last) - weekdayOf(first) + 7) % 7) + 1;
    return Array.from({ length }, (_, step) => (weekdayOf(first) + step) % 7);
  });
  return week.filter(day => named.includes(day));
}

function readClock([hour, minute, half, noon]: (string | undefined)[]): string {
  const hours = noon ? (Number(hour) % 12) + (noon === 'pm' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute ?? (half ? '30' : '00')}`;
}

/** Reads "24小时", "20:00-08:00" or "Mon–Fri 9:00-12:00, 14:00-17:30; 周六 9:00-12:00". Null if any of it is unclear. */
export function readHours(written: string): WeeklyHours | null {
  const text = written.normalize('NFKC').toLowerCase();
  if (ALWAYS.test(text)) return [];
  const hours: WeeklyHours = [];
  let end = 0;
  for (const match of text.matchAll(SPAN)) {
    const days = readDays(text.slice(end, match.index));
    const [from, to] = [match.slice(1, 5), match.slice(5, 9)];
    // "9-5" and "9:00-5:00" may mean the afternoon, and "1-5pm" may start at night.
    const mayBeAfternoon =
      !to[3] && to[0]!.length === 1 && Number(to[0]) < Number(from[0]) && Number(from[0]) < 13;
    if (!days || mayBeAfternoon || !from[3] !== !to[3]) return null;
    const before = hours[hours.length - 1]?.days ?? week;
    hours.push({ days: days.length > 0 ? days : before, from: readClock(from), to: readClock(to) });
    end = match.index + match[0].length;
  }
  return hours.length > 0 && SEPARATORS.test(text.slice(end)) ? hours : null;
}

export function describeHoliday({ first, last, from, to }: Holiday): Phrase {
  const dates = first === last ? first : `${first} ~ ${last}`;
  return joinPhrases([dates, from ? `${from}–${to}` : phrase('closed', '休息')], ' ');
}

const DATE = '(\\d{4})[-/.年](\\d{1,2})[-/.月](\\d{1,2})日?';
const HOLIDAY = new RegExp(`^${DATE}(?:${TO}${DATE})?\\s*(?:closed|休息|放假|(.+))?$`, 'iu');

/** The reverse of `describeHoliday`. */
export function readHoliday(written: string): Holiday | null {
  const match = HOLIDAY.exec(written.normalize('NFKC').trim());
  if (!match) return null;
  const dateAt = (index: number): string =>
    match
      .slice(index, index + 3)
      .map(part => part.padStart(2, '0'))
      .join('-');
  const spans = match[7] ? readHours(match[7]) : [{ from: null, to: null }];
  if (spans?.length !== 1) return null;
  return { first: dateAt(1), last: dateAt(match[4] ? 4 : 1), from: spans[0]!.from, to: spans[0]!.to };
}
