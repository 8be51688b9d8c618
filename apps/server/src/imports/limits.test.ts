import { importApi, importLimits } from '@smart-community/core/imports/api';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { xlsxFile } from './write-sheet';

const world = useWorld();
const SHEET = 'xl/worksheets/sheet1.xml';
const workbook = (await xlsxFile('units', ['Building', 'Number'], [[1, 101]])).content as Buffer;
const parts = unzipSync(workbook);
const withPart = (name: string, content: Uint8Array) => Buffer.from(zipSync({ ...parts, [name]: content }));
const withSheet = (from: string, to: string) =>
  withPart(SHEET, strToU8(strFromU8(parts[SHEET]).replace(from, to)));
const withCell = (column: string, row: number) =>
  withSheet('</sheetData>', `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row></sheetData>`);
const csv = (rows: string) => Buffer.from(`building,number\n${rows}`);

const bomb = withPart('xl/media/padding.bin', new Uint8Array(importLimits.unpackedBytes + 1));
/** The same, with every size in its headers given as 100 bytes. */
const lyingBomb = Buffer.from(bomb);
const trueSize = Buffer.alloc(4);
trueSize.writeUInt32LE(importLimits.unpackedBytes + 1);
for (let at; (at = lyingBomb.indexOf(trueSize)) >= 0;) lyingBomb.writeUInt32LE(100, at);

const manyParts = Object.fromEntries(
  Array.from({ length: 1001 }, (_, index) => [`${index}.xml`, strToU8('<a/>')]),
);

test.each([
  ['a file over the size limit', Buffer.alloc(importLimits.bytes + 1, 'a'), 413, /10 MB/],
  ['too many rows', csv('1,1\n'.repeat(importLimits.rows + 1)), 413, /more than 50000 rows/],
  ['a million blank rows', csv('\n'.repeat(1e6)), 413, /more than 50000 rows/],
  ['too many columns', csv('1,'.repeat(importLimits.columns + 1)), 413, /more than 200 columns/],
  ['a workbook that unpacks to something huge', bomb, 413, /unpacks to more than 64 MB/],
  ['one that hides its size', lyingBomb, 413, /unpacks to more than 64 MB/],
  ['one of too many parts', Buffer.from(zipSync(manyParts)), 413, /unpacks/],
  ['a cell in the last row', withCell('A', 1_048_576), 413, /more than 50000 rows/],
  ['a cell in the last column', withCell('XFD', 3), 413, /more than 200 columns/],
  ['a far corner that pads out to millions of cells', withCell('GR', 50_000), 413, /unpacks/],
  ['a workbook cut short', workbook.subarray(0, 900), 400, /damaged/],
  ['a zip that is no workbook', Buffer.from(zipSync({ 'a.txt': strToU8('a') })), 400, /damaged/],
  ['an old .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 400, /old \.xls/],
  ['a PDF', Buffer.from('%PDF-1.7\n'), 400, /not a spreadsheet/],
])('%s is refused with its cause', async (_, upload, status, cause) => {
  const { admin } = await world.estate({ units: 0 });
  await expect(admin.call(importApi.units, { upload })).rejects.toMatchObject({
    status,
    message: expect.stringMatching(cause),
  });
  expect(await world.server.store.read.selectFrom('units').select('id').execute()).toEqual([]);
});

test('errors past the first 200 are only counted', async () => {
  const { admin } = await world.estate({ units: 0 });
  const { errors, moreErrors } = await admin.call(importApi.units, { upload: csv('1,\n'.repeat(250)) });
  expect([errors.length, moreErrors]).toEqual([200, 50]);
});
