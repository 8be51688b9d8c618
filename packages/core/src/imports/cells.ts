import { phrase, type Phrase } from '../phrase';
import { addDays } from '../time';

/** What a cell means, or why that cannot be told. */
export type Reading<Value> = { value: Value } | { fault: Phrase };

const GROUPED = {
  point: /^(\d+|[1-9]\d{0,2}(,\d{3})+)?(\.\d+)?$/,
  comma: /^(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/,
};

const WITH_EXPONENT = /^[-+]?\d([.,]\d+)?e[-+]?\d\d?$/i;

/**
 * Reads 1,200.50, 1.200,50, 1 200,5 and 1.2005E+03 alike, with or without a unit or currency sign.
 * `1,200` is refused only where the file may come from a place that writes decimal commas.
 */
export function readNumber(cell: string, mayUseDecimalComma = false): Reading<number> {
  const bare = cell
    .normalize('NFKC')
    .replace(/^(¥|CNY|RMB)\s*|\s*(m2|sqm|平方米|平米|平方|平|元)$/gi, '')
    .replace(/[\s'’](?=\d{3}(\D|$))/g, '');
  if (WITH_EXPONENT.test(bare)) return { value: Number(bare.replace(',', '.')) };
  const [, sign = '', digits = ''] = /^([-+]?)(.*)$/.exec(bare) ?? [];
  const withPoint = digits && GROUPED.point.test(digits) ? Number(sign + digits.replace(/,/g, '')) : null;
  const withComma = GROUPED.comma.test(digits)
    ? Number(sign + digits.replace(/\./g, '').replace(',', '.'))
    : null;
  if (mayUseDecimalComma && withPoint !== null && withComma !== null && withPoint !== withComma) {
    const choices = [withPoint, withComma];
    return {
      fault: phrase(
        `could be ${choices.join(' or ')}. Write it with two decimals`,
        `可能是 ${choices.join(' 或 ')}，请保留两位小数`,
      ),
    };
  }
  const value = withPoint ?? withComma;
  return value === null
    ? { fault: phrase('is not a number such as 89.5', '不是数字，应如 89.5') }
    : { value };
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const SPREADSHEET_EPOCH = '1899-12-30';
const notADate = { fault: phrase('is not a date such as 2030-06-30', '不是日期，应如 2030-06-30') };

function dateOf(year: number, month: number, day: number): Reading<string> {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = year >= 1900 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? { value: date.toISOString().slice(0, 10) } : notADate;
}

/** Reads a calendar date as `YYYY-MM-DD`. No time zone takes part, so it is the same day everywhere. */
export function readDate(cell: string): Reading<string> {
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[t\s]\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s?([ap]m)?$/, '')
    .trim();
  // A date cell that lost its format shows its count of days.
  if (/^[3-7]\d{4}$/.test(text)) return { value: addDays(SPREADSHEET_EPOCH, Number(text)) };

  const yearFirst =
    /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?) ?[日号]?$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (yearFirst) return dateOf(Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3]));

  const month = MONTHS.findIndex(name => text.includes(name)) + 1;
  if (month > 0) {
    const [, day, year] = /^\D*(\d\d?)\D+(\d{4}|\d\d)$/.exec(text) ?? [];
    return year ? dateOf(Number(year.padStart(4, '20')), month, Number(day)) : notADate;
  }

  const yearLast = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/.exec(text);
  if (!yearLast) return notADate;
  const [first, second, year] = yearLast.slice(1).map(Number) as [number, number, number];
  if (first !== second && first <= 12 && second <= 12) {
    return {
      fault: phrase(
        'could be day first or month first. Write the year first, as in 2030-06-30',
        '无法区分日和月，请写成 2030-06-30 的形式',
      ),
    };
  }
  return dateOf(year, Math.min(first, second), Math.max(first, second));
}

/** True for what a spreadsheet makes of a long number, such as 1.38001E+10. */
export function hasLostDigits(cell: string): boolean {
  return /^\d([.,]\d+)?e\+?\d+$/i.test(cell);
}

/** Equal for "建筑面积(㎡)" and "建筑面积", and for "Unit No." and "unit_no". */
export function headingKey(heading: string): string {
  return heading
    .slice(0, 100)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[([【].*?[)\]】]/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}
