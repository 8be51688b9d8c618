import { Problem } from '@smart-community/core/api/problem';
import { importLimits, importProblems } from '@smart-community/core/imports/api';
import { DAY, SECOND } from '@smart-community/core/time';
import { pacer } from './pace';
import { SPARE_ROWS, type Sheet } from './sheet';
import { unpack } from './unpack-xlsx';
import { readBook, Runs, textCell, visitXml, type Book } from './xlsx-book';

/** Every sheet is padded to a full rectangle, so the rectangles are measured first. */
const MAX_CELLS = 5_000_000;
const DAY_ZERO = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };
const LAST_DAY = 2_900_000;

function placeOf(reference = ''): { column: number; row: number } {
  const [, letters, row] = /^([A-Z]{1,3})([1-9]\d{0,6})$/.exec(reference) ?? [];
  if (!letters) throw importProblems.unreadable();
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { column, row: Number(row) };
}

/** A date cell is a wall clock with no zone, so it is worked out in UTC. A bare time falls on day 0. */
function wallClock(at: number): string {
  const wall = new Date(Math.round(at / SECOND) * SECOND).toISOString();
  const [date, time] = [wall.slice(0, 10), wall.slice(11, 16)];
  return date < '1905' ? time : time === '00:00' ? date : `${date} ${time}`;
}

function textOf(book: Book, value: string, type = 'n', style = '0'): string {
  if (value === '') return '';
  if (type === 's') {
    const shared = book.strings[Number(value)];
    if (shared === undefined) throw importProblems.unreadable();
    return shared;
  }
  if (type === 'b') return String(value === '1');
  if (type === 'd') return textCell(value).slice(0, 16).replace('T', ' ').replace(' 00:00', '');
  const number = Number(value);
  // An error such as #N/A stays as text, so that it is refused and never taken for a blank.
  if (type !== 'n' || !Number.isFinite(number)) return textCell(value);
  if (book.dateStyles[Number(style)] && number >= 0 && number < LAST_DAY)
    return wallClock(DAY_ZERO[book.isFrom1904 ? 1904 : 1900] + number * DAY);
  // Spreadsheets keep 15 digits. The rest is the noise of binary fractions.
  return String(Number(number.toPrecision(15)));
}

interface Limits {
  maxRows: number;
  /** Counts cells against what the whole workbook may hold. */
  spend(cells: number): void;
}

async function readRows(book: Book, pieces: Uint8Array[], { maxRows, spend }: Limits): Promise<string[][]> {
  const rows: (string[] | undefined)[] = [];
  const merges: { column: number; top: number; bottom: number }[] = [];
  const runs = new Runs();
  let [row, column, width, value, formula] = [0, 0, 0, '', ''];
  let cell: Record<string, string | undefined> = {};

  function keep(text: string): void {
    if (text === '') return;
    if (row > Math.max(maxRows, 2000) + SPARE_ROWS) throw importProblems.tooManyRows(maxRows);
    if (column > importLimits.columns) throw importProblems.tooManyColumns();
    const before = rows.length * width;
    (rows[row - 1] ??= [])[column - 1] = text;
    width = Math.max(width, column);
    spend(rows.length * width - before);
  }

  await visitXml(pieces, {
    open(tag, attributes) {
      if (tag === 'c') {
        [cell, value, formula] = [attributes(), '', ''];
        ({ row, column } = cell.r ? placeOf(cell.r) : { row, column: column + 1 });
      } else if (tag === 'row') [row, column] = [placeOf(`A${attributes().r ?? row + 1}`).row, 0];
      else if (tag === 'mergeCell') {
        const [from, to = from] = (attributes().ref ?? '').split(':').map(placeOf);
        const merge = { column: from!.column, top: from!.row, bottom: Math.min(to!.row, rows.length) };
        spend(Math.max(1, merge.bottom - merge.top));
        if (merge.column <= width) merges.push(merge);
      }
    },
    close(tag, text) {
      if (tag === 'v') value = text();
      else if (tag === 'f') formula = `=${text()}`;
      else if (tag !== 'c') runs.close(tag, text);
      else if (cell.t === 'inlineStr') keep(runs.take());
      // Some programs save a formula without its result, which is no blank either.
      else keep(textOf(book, value, cell.t, cell.s) || (cell.t === 'str' || value ? '' : textCell(formula)));
    },
  });

  const padded: string[][] = [];
  const pace = pacer();
  for (const cells of rows) {
    padded.push(Array.from({ length: width }, (_, index) => cells?.[index] ?? ''));
    await pace();
  }
  for (const { column, top, bottom } of merges) {
    for (const cells of padded.slice(top, bottom)) cells[column - 1] = padded[top - 1]![column - 1]!;
    await pace();
  }
  return padded;
}

async function sheetsOf(bytes: Buffer, maxRows: number): Promise<Sheet[]> {
  const book = await readBook(await unpack(bytes));
  let cells = 0;
  function spend(more: number): void {
    if ((cells += more) > MAX_CELLS) throw importProblems.unpacksTooLarge();
  }
  const sheets: Sheet[] = [];
  for (const { name, pieces } of book.sheets)
    sheets.push({ name, rows: await readRows(book, pieces, { maxRows, spend }), mayUseDecimalComma: false });
  return sheets;
}

/** Every visible sheet. A cell merged downwards counts for each of its rows. */
export function readXlsx(bytes: Buffer, maxRows: number): Promise<Sheet[]> {
  return sheetsOf(bytes, maxRows).catch((error: unknown) => {
    throw error instanceof Problem ? error : importProblems.unreadable();
  });
}
