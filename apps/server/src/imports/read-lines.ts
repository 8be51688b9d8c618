import { importProblems } from '@smart-community/core/imports/api';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import { Headings, type Columns, type Header } from './columns';
import { pacer } from './pace';
import { BrokenRow, readCsv } from './read-csv';
import { RowFault, SheetRow } from './row';
import type { Sheet } from './sheet';

/** Where a row is. `sheet` is empty unless several were read. */
export interface Place {
  sheet: string;
  row: number;
}
export type Line<Item> = Place & { item: Item };

export interface FileFormat<Key extends string, Item> {
  columns: Columns<Key>;
  /** True for a row that is left out before its required cells are checked. */
  skips?(cells: Record<Key, string>): boolean;
  /** Null leaves the row out. */
  readRow(row: SheetRow<Key>): Item | null;
  /** Rows with one key are the same thing. A repeat must say the same, and is then left out. */
  keyOf(item: Item): string;
}

export interface Listener {
  reject(place: Place, words: Phrase): void;
  progress(done: number, total: number): void;
}

export interface ReadFile<Item> {
  lines: Line<Item>[];
  used: string[];
  ignored: string[];
}

const STARTS_AS_TOTAL = /^((grand |sub-?)?totals?|sum|[合总小共]\s*计)\s*([:：].*)?$/i;
/** Stricter, since further along a row Sum may be a surname, and "合计：3人" a remark. */
const IS_TOTAL = /^((grand |sub-?)?totals?|[合总小共]\s*计)\s*[:：]?$/i;

function isTotalRow(row: string[]): boolean {
  return STARTS_AS_TOTAL.test(row.find(Boolean) ?? '') || row.some(cell => IS_TOTAL.test(cell));
}

async function readSheets(bytes: Buffer, maxRows: number, headings: Headings<string>): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') throw importProblems.oldOrLocked();
  if (signature === '504b0304') return (await import('./read-xlsx')).readXlsx(bytes, maxRows);
  return [await readCsv(bytes, maxRows, cells => headings.match(cells.slice(0, 200)).positions.size)];
}

function headerFault<Key extends string>(columns: Columns<Key>, header: Header<Key>): Phrase | null {
  const named = (keys: Key[]): Phrase =>
    joinPhrases(
      keys.map(key => columns[key].heading),
      ', ',
    );
  const [missing, repeated] = [named(header.missing), named(header.repeated)];
  if (missing.en) {
    return phrase(
      `No column is headed ${missing.en}. Use the headings of the template`,
      `缺少以下列：${missing.zh}。请使用模板中的表头`,
    );
  }
  return repeated.en
    ? phrase(`Two columns are headed ${repeated.en}. Keep one`, `以下列重复：${repeated.zh}。请只保留一列`)
    : null;
}

/** The rows under a header that hold data, as each column's text. */
function* dataRows<Key extends string>(
  columns: Columns<Key>,
  { rows }: Sheet,
  header: Header<Key>,
): Generator<{ row: number; cells: Record<Key, string>; isTooWide: boolean }> {
  const keys = Object.keys(columns) as Key[];
  const fillingDown = keys.filter(key => columns[key].fillsDown);
  const pick = (row: string[]): Record<Key, string> =>
    Object.fromEntries(keys.map(key => [key, row[header.positions.get(key) ?? -1] ?? ''])) as never;
  const headings = pick(header.cells);
  let above = pick([]);
  for (let index = header.index + 1; index < rows.length; index += 1) {
    const row = rows[index]!;
    const cells = pick(row);
    // A printed list repeats its headings on every page.
    const isEmpty = keys.every(key => cells[key] === '' || cells[key] === headings[key]);
    if (isEmpty || isTotalRow(row)) continue;
    for (const key of fillingDown) {
      if (cells[key] !== '') break;
      cells[key] = above[key];
    }
    above = cells;
    yield { row: index + 1, cells, isTooWide: row.length > header.cells.length };
  }
}

const FAILED_FORMULA = /^#(N\/A|NAME\?|(DIV\/0|REF|VALUE|NUM|NULL|SPILL|CALC)!)$/;
const hasFailed = phrase('A formula here has failed. Type the value', '此处的公式出错，请直接填写内容');
const isRequired = phrase('This is required', '此项必填');
const spills = phrase(
  'This row has more cells than there are headings. Put quotation marks round any cell that holds the separator',
  '此行的单元格比表头多。含有分隔符的内容请加上引号',
);

/** Turns a file into items, and reports every row that cannot be one. */
export async function readLines<Key extends string, Item>(
  bytes: Buffer,
  { columns, skips, readRow, keyOf }: FileFormat<Key, Item>,
  maxRows: number,
  { reject, progress }: Listener,
): Promise<ReadFile<Item>> {
  const headings = new Headings(columns);
  const sheets = await readSheets(bytes, maxRows, headings).catch((error: unknown) => {
    if (!(error instanceof BrokenRow)) throw error;
    reject({ sheet: '', row: error.row }, error.words);
    return null;
  });
  if (!sheets) return { lines: [], used: [], ignored: [] };

  const all = sheets.map(sheet => ({ sheet, header: headings.findIn(sheet.rows) }));
  if (all.length === 0) throw importProblems.unreadable();
  // Sheets of notes or totals are passed over, unless there is no other.
  const complete = all.filter(({ header }) => header.missing.length === 0);
  const tables =
    complete.length > 0
      ? complete
      : all.sort((a, b) => b.header.positions.size - a.header.positions.size).slice(0, 1);

  const total = tables.reduce((sum, { sheet }) => sum + sheet.rows.length, 0);
  const required = headings.keys.filter(key => columns[key].required);
  const lines = new Map<string, Line<Item>>();
  const pace = pacer();
  let done = 0;
  for (const { sheet, header } of tables) {
    const name = tables.length > 1 ? sheet.name : '';
    const fault = headerFault(columns, header);
    if (fault) reject({ sheet: name, row: header.index + 1 }, fault);
    for (const { row, cells, isTooWide } of fault ? [] : dataRows(columns, sheet, header)) {
      if (++done > maxRows) throw importProblems.tooManyRows(maxRows);
      if (skips?.(cells)) continue;
      try {
        const reader: SheetRow<Key> = new SheetRow(cells, columns, sheet.mayUseDecimalComma);
        if (isTooWide) reader.refuse(spills);
        for (const key of required) if (cells[key] === '') reader.refuse(isRequired, key);
        for (const key of headings.keys) if (FAILED_FORMULA.test(cells[key])) reader.refuse(hasFailed, key);
        const item = readRow(reader);
        const earlier = item === null ? undefined : lines.get(keyOf(item));
        if (item !== null && !earlier) lines.set(keyOf(item), { sheet: name, row, item });
        else if (earlier && JSON.stringify(earlier.item) !== JSON.stringify(item)) {
          const where = `${earlier.row}${earlier.sheet && ` (${earlier.sheet})`}`;
          reader.refuse(
            phrase(`Row ${where} has this too, with other details`, `与第 ${where} 行重复且内容不同`),
          );
        }
      } catch (error) {
        if (!(error instanceof RowFault)) throw error;
        reject({ sheet: name, row }, error.words);
      }
      progress(done, total);
      await pace();
    }
  }
  const { cells, positions } = tables[0]!.header;
  const isUsed = (index: number): boolean => [...positions.values()].includes(index);
  return {
    lines: [...lines.values()],
    used: cells.filter((_, index) => isUsed(index)),
    ignored: cells.filter((cell, index) => cell !== '' && !isUsed(index)),
  };
}
