// Workbook libraries parse a sheet in one go, which holds up unlocks, and read #N/A as a blank.
// So the few parts that an import needs are read here, with a streaming XML parser.
import { importProblems } from '@smart-community/core/imports/api';
import { decode, Parser } from 'saxen';
import { pacer } from './pace';
import { cleanCell } from './sheet';
import type { Parts } from './unpack-xlsx';

const SLICE_BYTES = 16_384;
/** Longer than any field may be. One shared string can fill every cell. */
const MAX_CELL_LENGTH = 4000;

export interface Visitor {
  open?(tag: string, attributes: () => Record<string, string | undefined>): void;
  /** `text` is what stood between the last opening tag and here. */
  close?(tag: string, text: () => string): void;
}

/** Tags come without their namespace prefix. */
export async function visitXml(pieces: Uint8Array[] | undefined, { open, close }: Visitor): Promise<void> {
  if (!pieces) return;
  const parser = new Parser();
  const bare = (name: string): string => name.slice(name.indexOf(':') + 1);
  let text = '';
  const decoded = (): string => decode(text);
  parser.on('openTag', (name, attributes) => {
    text = '';
    open?.(bare(name), attributes);
  });
  parser.on('text', more => void (text += more));
  parser.on('cdata', more => void (text += more.replaceAll('&', '&amp;')));
  parser.on('closeTag', name => close?.(bare(name), decoded));
  const [decoder, pace] = [new TextDecoder(), pacer()];
  for (const piece of pieces) {
    for (let start = 0; start < piece.length; start += SLICE_BYTES) {
      parser.write(decoder.decode(piece.subarray(start, start + SLICE_BYTES), { stream: true }));
      await pace();
    }
  }
  parser.end();
}

export function textCell(text: string): string {
  const unescaped = text
    .slice(0, MAX_CELL_LENGTH)
    .replace(/_x([\dA-F]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
  return cleanCell(unescaped);
}

/** Joins the runs of one string, and leaves out the pronunciation that East Asian editions add. */
export class Runs {
  private text = '';
  private last = '';

  close(tag: string, text: () => string): void {
    if (tag === 't') [this.text, this.last] = [this.text + this.last, text()];
    else if (tag === 'rPh') this.last = '';
  }

  take(): string {
    const whole = this.text + this.last;
    this.text = this.last = '';
    return textCell(whole);
  }
}

async function readStrings(pieces: Uint8Array[] | undefined): Promise<string[]> {
  const [strings, runs]: [string[], Runs] = [[], new Runs()];
  await visitXml(pieces, {
    close: (tag, text) => (tag === 'si' ? strings.push(runs.take()) : runs.close(tag, text)),
  });
  return strings;
}

const BUILT_IN_DATE_FORMATS = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
] as const;

/** For each cell style, whether it shows a number as a date or a time. */
async function readDateStyles(pieces: Uint8Array[] | undefined): Promise<boolean[]> {
  const custom = new Map<number, boolean>();
  const formatIds: number[] = [];
  let isInCellStyles = false;
  await visitXml(pieces, {
    open(tag, attributes) {
      if (tag === 'cellXfs') isInCellStyles = true;
      else if (tag === 'xf' && isInCellStyles) formatIds.push(Number(attributes().numFmtId));
      else if (tag === 'numFmt' && formatIds.length === 0) {
        const { numFmtId, formatCode = '' } = attributes();
        const code = decode(formatCode.slice(0, 255)).replace(/"[^"]*"|\[[^\]]*]|[\\_*]./g, '');
        custom.set(Number(numFmtId), /[ymdhs]/i.test(code));
      }
    },
    close: tag => void (tag === 'cellXfs' && (isInCellStyles = false)),
  });
  return formatIds.map(
    id => custom.get(id) ?? BUILT_IN_DATE_FORMATS.some(([from, to]) => id >= from && id <= to),
  );
}

export interface Book {
  /** The visible ones, in order. */
  sheets: { name: string; pieces: Uint8Array[] }[];
  strings: string[];
  dateStyles: boolean[];
  /** Workbooks from old Macs count days from 1904. */
  isFrom1904: boolean;
}

export async function readBook(parts: Parts): Promise<Book> {
  const linked = new Map<string, Uint8Array[] | undefined>();
  await visitXml(parts.get('xl/_rels/workbook.xml.rels'), {
    open(tag, attributes) {
      if (tag !== 'Relationship') return;
      const { Id = '', Type = '', Target = '' } = attributes();
      const pieces = parts.get(Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`);
      linked.set(Id, pieces).set(Type.slice(Type.lastIndexOf('/')), pieces);
    },
  });
  const sheets: Book['sheets'] = [];
  let isFrom1904 = false;
  await visitXml(parts.get('xl/workbook.xml'), {
    open(tag, attributes) {
      if (tag === 'workbookPr' && /^(1|true)$/.test(attributes().date1904 ?? '')) isFrom1904 = true;
      if (tag !== 'sheet') return;
      const { name = '', state = 'visible', ...rest } = attributes();
      const pieces = linked.get(Object.entries(rest).find(([key]) => key.endsWith(':id'))?.[1] ?? '');
      // A part that served as many sheets would be read as many times.
      if (!pieces || sheets.some(sheet => sheet.pieces === pieces)) throw importProblems.unreadable();
      if (state === 'visible') sheets.push({ name: decode(name), pieces });
    },
  });
  return {
    sheets,
    isFrom1904,
    strings: await readStrings(linked.get('/sharedStrings') ?? parts.get('xl/sharedStrings.xml')),
    dateStyles: await readDateStyles(linked.get('/styles') ?? parts.get('xl/styles.xml')),
  };
}
