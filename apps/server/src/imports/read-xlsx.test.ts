import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readXlsx } from './read-xlsx';
import { cleanCell } from './sheet';
import { xlsxFile } from './write-sheet';

function workbook(sheet: string, { strings = '', settings = '' } = {}) {
  const link = (id: string, type: string) =>
    `<Relationship Id="${id}" Type="x/${type}" Target="/xl/${id}.xml"/>`;
  const formats = ['yyyy&quot;年&quot;m&quot;月&quot;', '0.0&quot; sqm&quot;;[Red]0'];
  const parts = {
    'xl/workbook.xml': `<workbook>${settings}<sheets><sheet name="Old" state="hidden" r:id="b"/><sheet name="A &amp; B" r:id="a"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${link('a', 'worksheet')}${link('b', 'worksheet')}${link('text', 'sharedStrings')}${link('looks', 'styles')}</Relationships>`,
    'xl/a.xml': `<x:worksheet>${sheet}</x:worksheet>`,
    'xl/b.xml': '<worksheet/>',
    'xl/text.xml': `<sst>${strings}</sst>`,
    'xl/looks.xml': `<styleSheet><numFmts>${formats.map((code, index) => `<numFmt numFmtId="${164 + index}" formatCode="${code}"/>`).join('')}</numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs>${[0, 14, 31, 164, 165, 20].map(id => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`,
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))),
  );
}
const rowsOf = async (bytes: Buffer) => (await readXlsx(bytes, 50_000))[0].rows;

test.each([
  ['a sum’s binary noise', '<c><v>0.30000000000000004</v></c>', '0.3'],
  ['a long number', '<c><v>1.3900139E10</v></c>', '13900139000'],
  ['a date', '<c s="1"><v>51226</v></c>', '2040-03-31'],
  ['a date in a Chinese built-in format', '<c s="2"><v>51226.5</v></c>', '2040-03-31 12:00'],
  ['a date in a custom format', '<c s="3"><v>51226</v></c>', '2040-03-31'],
  ['a number whose format has words', '<c s="4"><v>89.5</v></c>', '89.5'],
  ['a time', '<c s="5"><v>0.35416666666666669</v></c>', '08:30'],
  ['an ISO date', '<c t="d"><v>2040-03-31T00:00:00Z</v></c>', '2040-03-31'],
  ['a failed formula', '<c t="e"><f>A9</f><v>#N/A</v></c>', '#N/A'],
  ['a formula’s text', '<c t="str"><f>A9</f><v>R&amp;D</v></c>', 'R&D'],
  ['a formula with no result', '<c><f>A9</f><v/></c>', '=A9'],
  ['runs with a pronunciation', '<c t="s"><v>1</v></c>', '山 田'],
  ['inline text', '<x:c t="inlineStr"><x:is><x:t>a_x000A_<![CDATA[&lt;]]></x:t></x:is></x:c>', 'a\n&lt;'],
])('%s', async (_, cell, text) => {
  const strings = '<si><t/></si><si><r><t>山 </t></r><r><t>田</t></r><rPh><t>やまだ</t></rPh></si>';
  expect(await rowsOf(workbook(`<row>${cell}</row>`, { strings }))).toEqual([[text]]);
});

test('hidden sheets are left out, gaps keep their places, merges fill down, and 1904 dates are the same day', async () => {
  const sheet =
    '<row r="2"><c r="B2" s="1"><v>49764</v></c></row><row r="3"><c r="A3"><v>1</v></c></row><mergeCell ref="B2:B900"/>';
  expect(await readXlsx(workbook(sheet, { settings: '<workbookPr date1904="1"/>' }), 10)).toMatchObject([
    {
      name: 'A & B',
      rows: [
        ['', ''],
        ['', '2040-03-31'],
        ['1', '2040-03-31'],
      ],
    },
  ]);
});

test.each([
  '<row><c t="s"><v>7</v></c></row>',
  '<row r="0"/>',
  '<row><c r="1A"/></row>',
  '<row><c><v>1</v></c><!--',
])('%s is damage', async sheet => {
  await expect(rowsOf(workbook(sheet))).rejects.toMatchObject({ code: 'unreadable_file' });
});

test('whatever is written is read back, wherever the pieces of the XML are cut', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'a &<>"\'住户😀é;#'), maxLength: 30 });
  const table = fc.array(fc.tuple(text, text, fc.integer()), { minLength: 1500, maxLength: 1600 });
  const property = fc.asyncProperty(table, async rows => {
    const read = await rowsOf((await xlsxFile('any', ['a', 'b', 'c'], rows)).content as Buffer);
    expect(read.slice(1)).toEqual(rows.map(row => row.map(cell => cleanCell(String(cell)))));
  });
  await fc.assert(property, { seed: 17, numRuns: 4, endOnFailure: true });
});
