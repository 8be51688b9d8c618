import type { FileReply } from '../platform/http/router';
import { Readable } from 'node:stream';

export type SheetCell = string | number | null;

// Excel runs a CSV cell that starts with one of these, even after spaces or inside quotes.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

function asText(cell: SheetCell): SheetCell {
  return typeof cell === 'string' && FORMULA_START.test(cell) ? `'${cell}` : cell;
}

/**
 * A CSV download that Excel opens as UTF-8, and in which no cell is a formula. `slices` are
 * fetched only as the client reads, so an export of any length takes little memory.
 */
export async function csvFile(
  name: string,
  headings: string[],
  slices: Iterable<SheetCell[][]> | AsyncIterable<SheetCell[][]>,
): Promise<FileReply> {
  const { stringify } = await import('csv-stringify/sync');
  const write = (rows: SheetCell[][]): string =>
    stringify(
      rows.map(row => row.map(asText)),
      { record_delimiter: 'windows', quoted_match: /[\r\n;\t]/ },
    );
  async function* text(): AsyncGenerator<string> {
    yield `\uFEFF${write([headings])}`;
    for await (const rows of slices) {
      yield write(rows);
      await new Promise(setImmediate);
    }
  }
  const content = Readable.from(text(), { objectMode: false });
  return { type: 'text/csv; charset=utf-8', name: `${name}.csv`, content };
}

/**
 * An xlsx download, for up to a few thousand rows. Strings are stored as text, so they are never
 * run as formulas, and 0101 and long phone numbers keep their digits.
 */
export async function xlsxFile(name: string, headings: string[], rows: SheetCell[][]): Promise<FileReply> {
  const { default: writeXlsx } = await import('write-excel-file/node');
  const data = [
    headings.map(value => ({ value, fontWeight: 'bold' as const })),
    ...rows.map(row =>
      row.map(value => (typeof value === 'string' ? { value, type: String, format: '@' } : value)),
    ),
  ];
  const layout = { stickyRowsCount: 1, columns: headings.map(() => ({ width: 20 })) };
  return {
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    name: `${name}.xlsx`,
    content: await writeXlsx(data, layout).toBuffer(),
  };
}
