import { billApi } from '@smart-community/core/bills/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const csv = (...rows: string[]) =>
  Buffer.from(['Building,Number,Period,Item,Amount,Due date', ...rows].join('\n'));
const send = (admin, upload: Buffer, query = {}) => admin.call(billApi.import, { upload, query });
const list = async who =>
  (await who.call(billApi.list)).items.sort((one, other) => one.amountCents - other.amountCents);

test('field case 18: two fees for one month, imported twice, are exactly two bills', async () => {
  const { admin, residents } = await world.estate();
  const day = (date: string) => ({ value: new Date(date), format: 'yyyy/m/d' });
  const upload = await writeXlsx([
    ['2031年3月收费明细'],
    [],
    ['楼栋', '单元', '房号', '账期', '项目', '金额', '缴费截止日'],
    [1, null, '01', '2031年3月', '物业费', '¥1,350.00', '2031/3/25'],
    [null, null, null, day('2031-03-01'), '水费', 0.1 * 3 * 100 + 2.05, day('2031-03-25')],
    [1, null, 2, 203103, '水费', 0, null],
    ['合计', null, null, null, null, 1382.05],
  ]).toBuffer();
  expect(await send(admin, upload, { dryRun: 'true' })).toMatchObject({ created: 2, errors: [] });
  expect(await list(admin)).toEqual([]);
  expect(await send(admin, upload)).toEqual({ created: 2, updated: 0, unchanged: 0, errors: [] });
  expect(await send(admin, upload)).toEqual({ created: 0, updated: 0, unchanged: 2, errors: [] });
  expect(await list(residents[0])).toMatchObject([
    { period: '2031-03', item: '水费', amountCents: 3205, dueDate: '2031-03-25' },
    { period: '2031-03', item: '物业费', amountCents: 135000, dueDate: '2031-03-25' },
  ]);
  expect((await residents[0].call(inboxApi.list)).items).toHaveLength(1);
});

test('totals are left out wherever the word stands, and an amount may have an exponent', async () => {
  const { admin } = await world.estate();
  const upload = Buffer.from(
    [
      '序号,楼栋,房号,账期,项目,金额,备注',
      '1,1,1,2031-03,水费,1.999E+01,合计：两项',
      '2,,,,物业费,8.95e1,Sum',
      '3,,,,小计,109.49,',
      '4,1,1,2031-03,Total,109.49,',
      '5,合 计：,,,,109.49,',
    ].join('\n'),
  );
  expect(await send(admin, upload)).toMatchObject({ created: 2, errors: [] });
  expect((await list(admin)).map(({ amountCents }) => amountCents)).toEqual([1999, 8950]);
  for (const amount of ['1.9995E+01', '1.38001E+10', '1E+999'])
    expect((await send(admin, csv(`1,1,2031-04,Fee,${amount},`))).errors).toHaveLength(1);
});

test('an import corrects unpaid bills, never changes a paid or claimed one, and leaves a voided one void', async () => {
  const { admin, residents } = await world.estate();
  const rows = (...amounts: number[]) =>
    csv(...amounts.map((amount, index) => `1,1,2031-02,Fee ${index},${amount},`));
  await send(admin, rows(1, 2, 3, 4));
  const [paid, claimed, voided] = await list(admin);
  expect(paid.dueDate).toBe('2031-02-28');
  await admin.call(billApi.paid, { params: paid });
  await residents[0].call(billApi.claim, { params: claimed, body: {} });
  await admin.call(billApi.void, { params: voided, body: { reason: 'Waived' } });

  expect((await send(admin, rows(9, 9, 3, 9))).errors).toEqual([
    { row: 2, message: expect.stringContaining('already paid, at ¥1.00') },
    { row: 3, message: expect.stringContaining('turn down the claim') },
  ]);
  expect(await send(admin, rows(1, 2, 3, 5))).toEqual({ created: 0, updated: 1, unchanged: 3, errors: [] });
  expect(await list(admin)).toMatchObject([
    { amountCents: 100, status: 'paid' },
    { amountCents: 200, status: 'claimed' },
    { amountCents: 500, status: 'unpaid' },
  ]);
});

test.each([
  ['1,99,2031-02,Water,5,', 'There is no unit Building 1 · 99'],
  ['1,1,2031.1,Water,5,', 'both January and October'],
  ['1,1,2031-02,Water,-5,', 'more than zero'],
  ['1,1,2031-02,Water,255.075,', 'at most two decimals'],
  ['1,1,2031-02,Water,1.200,', 'at most two decimals'],
  ['1,1,2031-02,Water,n/a,', 'Enter an amount'],
  ['1,1,2031-02,Water,,', 'Amount: This is required'],
  ['1,1,2031-02,Water,5,03/04/2031', 'day first or month first'],
  ['1,1,2031-02,Fee,6,', 'Row 2 has this too'],
])('the row %s stops the whole file: %s', async (row, message) => {
  const { admin } = await world.estate({ units: 1 });
  expect((await send(admin, csv('1,1,2031-02,Fee,5,', row))).errors).toEqual([
    { row: 3, message: expect.stringContaining(message) },
  ]);
  expect(await list(admin)).toEqual([]);
});

test('one file sent twice at once is saved once', async () => {
  const { admin, residents } = await world.estate({ units: 1 });
  const upload = csv(...Array.from({ length: 600 }, (_, index) => `1,1,2031-02,Fee ${index},1,`));
  await Promise.all([1, 2].map(() => send(admin, upload)));
  expect((await residents[0].call(billApi.total)).unpaid).toBe(600);
});
