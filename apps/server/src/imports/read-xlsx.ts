import { Problem } from '@smart-community/core/api/problem';
import { importLimits, importProblems } from '@smart-community/core/imports/api';
import { Readable } from 'node:stream';
import readWorkbook from 'read-excel-file/node';
import { Parser } from 'saxen';
import { pacer } from './pace';
import { cleanCell, SPARE_ROWS, type Sheet } from './sheet';
import { repack, unpack, type Parts } from './unpack-xlsx';

/** The workbook reader pads every sheet to a full rectangle, so the rectangles are measured first. */
const MAX_CELLS = 5_000_000;
const SHEET_ROWS = 1_048_576;

interface Merge {
  column: number;
  top: number;
  bottom: number;
}

/** What the workbook reader does not tell. */
interface Outline {
  /** Visible sheets, by name, with their merged cells. */
  merges: Map<string, Merge[]>;
}

type OnTag = (name: string, attributes: () => Record<string, string>, decode: Decode) => void;
type Decode = (text: string) => string;

async function visitTags(pieces: Uint8Array[], onTag: OnTag): Promise<void> {
  const parser = new Parser();
  parser.on('openTag', (name, attributes, decode) =>
    onTag(name.slice(name.indexOf(':') + 1), attributes, decode),
  );
  const [decoder, pace] = [new TextDecoder(), pacer()];
  for (const piece of pieces) {
    for (let start = 0; start < piece.length; start += 65_536) {
      parser.write(decoder.decode(piece.subarray(start, start + 65_536), { stream: true }));
      await pace();
    }
  }
  parser.end();
}

function placeOf(reference = ''): { column: number; row: number } {
  const [, letters, row] = /^([A-Z]{1,3})(\d{1,7})$/.exec(reference) ?? [];
  if (!letters) throw importProblems.unreadable();
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { column, row: Number(row) };
}

async function outlineOf(parts: Parts, maxRows: number): Promise<Outline> {
  const targets = new Map<string, string>();
  const visible = new Map<string, string>();
  const mergesByPart = new Map<string, Merge[]>();
  let cells = 0;
  for (const [part, pieces] of parts) {
    const merges: Merge[] = [];
    let [height, width, lastRow] = [0, 0, 0];
    let cell: string | undefined;
    await visitTags(pieces, (tag, attributes, decode) => {
      if (tag === 'c') cell = attributes().r;
      else if ((tag === 'v' || tag === 'is') && cell !== undefined) {
        const { row, column } = placeOf(cell);
        [height, width] = [Math.max(height, row), Math.max(width, column)];
        if (height > Math.max(maxRows, 2000) + SPARE_ROWS) throw importProblems.tooManyRows(maxRows);
        if (width > importLimits.columns) throw importProblems.tooManyColumns();
      } else if (tag === 'row') {
        lastRow = Math.max(lastRow + 1, Number(attributes().r ?? 0));
        if (!(lastRow <= SHEET_ROWS)) throw importProblems.unreadable();
      } else if (tag === 'mergeCell') {
        const [from, to = from] = (attributes().ref ?? '').split(':').map(placeOf);
        const merge = { column: from!.column, top: from!.row, bottom: Math.min(to!.row, height) };
        cells += Math.max(1, merge.bottom - merge.top);
        merges.push(merge);
      } else if (tag === 'Relationship' && part === 'xl/_rels/workbook.xml.rels') {
        const { Id = '', Target = '' } = attributes();
        targets.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`);
      } else if (tag === 'sheet' && part === 'xl/workbook.xml') {
        const { name = '', state = 'visible', ...rest } = attributes();
        const id = Object.entries(rest).find(([key]) => key.endsWith(':id'))?.[1] ?? '';
        if (state === 'visible') visible.set(decode(name), id);
      }
    });
    cells += height * width + lastRow;
    if (cells > MAX_CELLS) throw importProblems.unpacksTooLarge();
    mergesByPart.set(part, merges);
  }
  const mergesOf = (id: string): Merge[] => mergesByPart.get(targets.get(id) ?? '') ?? [];
  return { merges: new Map([...visible].map(([name, id]) => [name, mergesOf(id)])) };
}

function textOf(value: unknown): string {
  if (value === null) return '';
  // Spreadsheets keep 15 digits. The rest is the noise of binary fractions.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  if (!(value instanceof Date)) return cleanCell(String(value));
  // The reader gives a cell's wall clock as UTC, and a bare time of day on the spreadsheet's day 0.
  const wall = new Date(Math.round(value.getTime() / 1000) * 1000).toISOString();
  const [date, time] = [wall.slice(0, 10), wall.slice(11, 16)];
  return date < '1905' ? time : time === '00:00' ? date : `${date} ${time}`;
}

async function sheetsOf(bytes: Buffer, maxRows: number): Promise<Sheet[]> {
  const parts = await unpack(bytes);
  const { merges } = await outlineOf(parts, maxRows);
  const sheets: Sheet[] = [];
  const pace = pacer();
  for (const { sheet: name, data } of await readWorkbook(Readable.from(repack(parts)))) {
    if (!merges.has(name)) continue;
    const rows: string[][] = [];
    for (const row of data) {
      rows.push(row.map(textOf));
      await pace();
    }
    for (const { column, top, bottom } of merges.get(name)!) {
      for (const row of rows.slice(top, bottom)) row[column - 1] = rows[top - 1]?.[column - 1] ?? '';
    }
    sheets.push({ name, rows, mayUseDecimalComma: false });
  }
  return sheets;
}

/** Every visible sheet. A cell merged downwards counts for each of its rows. */
export function readXlsx(bytes: Buffer, maxRows: number): Promise<Sheet[]> {
  return sheetsOf(bytes, maxRows).catch((error: unknown) => {
    throw error instanceof Problem ? error : importProblems.unreadable();
  });
}
