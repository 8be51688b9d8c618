/** One table of a file. Row `n` of the spreadsheet is `rows[n - 1]`. */
export interface Sheet {
  name: string;
  rows: string[][];
  mayUseDecimalComma: boolean;
}

/** Room for a title and notes around the rows that count. */
export const SPARE_ROWS = 100;

/** Drops what nobody can see: padding, direction marks and the `="0101"` that exporters wrap text in. */
export function cleanCell(cell: string): string {
  return cell
    .replace(/[\0\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .trim()
    .replace(/^="(.*)"$/, '$1');
}
