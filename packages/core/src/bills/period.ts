import { readDate, type Reading } from '../imports/cells';
import { phrase, type Phrase } from '../phrase';

const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);
const CHINESE_MONTHS = '一 二 三 四 五 六 七 八 九 十 十一 十二'.split(' ');

export const periodFaults = {
  notMonth: phrase('Write one month, such as 2030-06', '请填写一个月份，例如 2030-06'),
  lostZero: phrase(
    'A spreadsheet writes both January and October that way. Write it as 2030-01 or 2030-10',
    '表格会把 1 月和 10 月都存成这样，请写成 2030-01 或 2030-10 的形式',
  ),
};

function periodOf(year: number, month: number): Reading<string> {
  const exists = year >= 2000 && year < 2100 && month >= 1 && month <= 12;
  return exists ? { value: `${year}-${String(month).padStart(2, '0')}` } : { fault: periodFaults.notMonth };
}

/** Reads a month as `YYYY-MM`. A whole date stands for its month, since spreadsheets turn months into dates. */
export function readPeriod(typed: string): Reading<string> {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/[一二三四五六七八九十]+(?=月)/, name => String(CHINESE_MONTHS.indexOf(name) + 1));
  if (/^\d{4}\.1$/.test(text)) return { fault: periodFaults.lostZero };

  const yearFirst =
    /^(\d{4}) ?[-/. 年] ?(\d\d?) ?(月份?)?$/.exec(text) ??
    /^(\d{4})(\d\d)(\.0+)?$/.exec(text) ??
    /^(\d\d)年 ?(\d\d?)月份?$/.exec(text);
  if (yearFirst) return periodOf(Number(yearFirst[1]!.padStart(4, '20')), Number(yearFirst[2]));
  const yearLast = /^(\d\d?)[-/.](\d{4})$/.exec(text);
  if (yearLast) return periodOf(Number(yearLast[2]), Number(yearLast[1]));

  const [, name, year] = /^([a-z]{3,})[-/., ']*(\d{4}|\d\d)$/.exec(text) ?? [];
  if (name && year) {
    const month = MONTHS.findIndex(full => full.toLowerCase().startsWith(name)) + 1;
    return periodOf(Number(year.padStart(4, '20')), month);
  }
  const date = readDate(text);
  if ('fault' in date) return { fault: periodFaults.notMonth };
  return periodOf(Number(date.value.slice(0, 4)), Number(date.value.slice(5, 7)));
}

export function periodLabel(period: string): Phrase {
  const [year, month = 1] = period.split('-').map(Number);
  return phrase(`${MONTHS[month - 1]} ${year}`, `${year}年${month}月`);
}

export function nextPeriod(period: string): string {
  const [year = 0, month = 1] = period.split('-').map(Number);
  return month === 12 ? `${year + 1}-01` : `${year}-${String(month + 1).padStart(2, '0')}`;
}

export function lastDayOf(period: string): string {
  const [year = 0, month = 1] = period.split('-').map(Number);
  return `${period}-${new Date(Date.UTC(year, month, 0)).getUTCDate()}`;
}
