import { importLimits, importProblems } from '@smart-community/core/imports/api';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { CsvError, parse, type Parser } from 'csv-parse';
import iconv from 'iconv-lite';
import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { pacer } from './pace';
import { cleanCell, SPARE_ROWS, type Sheet } from './sheet';

const SEPARATORS = [',', ';', '\t', '|', '，'];
const SLICE_BYTES = 2 * 1024;
const HEAD_BYTES = 16 * 1024;
const MAX_ROW_LENGTH = 64 * 1024;

export class BrokenRow extends Error {
  constructor(
    readonly row: number,
    readonly words: Phrase,
  ) {
    super(words.en);
  }
}

async function encodingOf(bytes: Buffer): Promise<string> {
  if (isUtf8(bytes) && !bytes.includes(0)) return 'UTF-8';
  const { detect } = await import('jschardet');
  // Left to choose from every encoding, detectors take a short Chinese list for Big5.
  const detectEncodings = ['UTF-8', 'UTF-16', 'UTF-16LE', 'UTF-16BE', 'GB18030', 'windows-1252'];
  const { encoding } = detect(bytes.subarray(0, HEAD_BYTES), { detectEncodings });
  return encoding && iconv.encodingExists(encoding) && encoding !== 'ascii' ? encoding : 'GB18030';
}

/** The separator is the one under which some line holds the most known headings. */
function separatorOf(head: string, countHeadings: (cells: string[]) => number): string {
  const lines = head.split(/[\r\n]+/, SPARE_ROWS);
  const scores = SEPARATORS.map(mark => Math.max(...lines.map(line => countHeadings(line.split(mark)))));
  return SEPARATORS[scores.indexOf(Math.max(...scores))]!;
}

export async function readCsv(
  bytes: Buffer,
  maxRows: number,
  countHeadings: (cells: string[]) => number,
): Promise<Sheet> {
  const encoding = await encodingOf(bytes);
  const head = iconv.decode(bytes.subarray(0, HEAD_BYTES), encoding);
  if (/^%PDF|\0/.test(head)) throw importProblems.unreadable();
  const delimiter = separatorOf(head, countHeadings);
  const rows: string[][] = [];
  let filled = 0;
  async function* slices(): AsyncGenerator<Buffer> {
    const pace = pacer();
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
      yield bytes.subarray(start, start + SLICE_BYTES);
      await pace();
    }
  }
  function keep(record: string[]): null {
    const cells = record.map(cleanCell);
    const width = cells.findLastIndex(Boolean) + 1;
    if (width > importLimits.columns) throw importProblems.tooManyColumns();
    rows.push(cells.slice(0, width));
    if (width > 0) filled += 1;
    if (filled > maxRows + SPARE_ROWS || rows.length > 4 * importLimits.rows)
      throw importProblems.tooManyRows(maxRows);
    return null;
  }
  try {
    const parser: Parser = parse({
      delimiter,
      record_delimiter: ['\r\r\n', '\r\n', '\n', '\r'],
      ltrim: delimiter !== '\t',
      relax_column_count: true,
      relax_quotes: true,
      max_record_size: MAX_ROW_LENGTH,
      on_record: record => {
        // Past its first record, the parser builds a costly error for each of another width, even if relaxed.
        Object.assign(parser.info, { records: 0 });
        return keep(record);
      },
    });
    await pipeline(slices, iconv.decodeStream(encoding), parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const words = phrase(
      'A quotation mark here is never closed, or the row is too long',
      '此行的引号没有闭合，或内容过长',
    );
    throw new BrokenRow(rows.length + 1, words);
  }
  return { name: '', rows, mayUseDecimalComma: delimiter === ';' };
}
