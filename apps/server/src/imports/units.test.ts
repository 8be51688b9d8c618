import { importApi } from '@smart-community/core/imports/api';
import { unitApi } from '@smart-community/core/people/units';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { xlsxFile } from './write-sheet';

const world = useWorld();
const expected = [
  { building: '5', entrance: '1', number: '0201', areaM2: 75.5 },
  { building: '5', entrance: '2', number: '0201', areaM2: 110 },
];
const workbook = await xlsxFile(
  'units',
  ['Room', 'Owner', 'Building', 'Entrance', 'Area'],
  [
    ['0201', 'x', '5', '1', 75.5],
    ['0201', 'y', '5', '2', 110],
  ],
);

test.each([
  ['plain CSV', Buffer.from('building,entrance,number,area\n5,1,0201,75.5\n5.0,2.0,0201,110\n')],
  [
    'semicolons and decimal commas',
    Buffer.from('\ufeffBUILDING;Entrance;Number;Area\r\n5;1;0201;75,5\r\n\r\n5;2;0201;110\r\n'),
  ],
  [
    'GB18030 under a title',
    iconv.encode(
      '房屋清单,,,\n楼栋,单元,房号,建筑面积(㎡)\n５栋,1单元,0201,75.5\n,2单元,0201,110\n',
      'gb18030',
    ),
  ],
  ['xlsx in another order', workbook.content],
])(
  '%s gives the same units, after a preview that writes nothing, and twice changes nothing',
  async (_, upload) => {
    const { admin } = await world.estate({ units: 0 });
    expect(await admin.call(importApi.units, { upload, query: { dryRun: 'true' } })).toMatchObject({
      created: 2,
      errors: [],
    });
    expect(await admin.call(importApi.units, { upload })).toMatchObject({ created: 2, errors: [] });
    expect(await admin.call(importApi.units, { upload })).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 2,
    });
    expect((await admin.call(unitApi.list)).items).toMatchObject(expected);
  },
);

test('one wrong row is named, and nothing is written', async () => {
  const { admin } = await world.estate({ units: 0 });
  const { errors } = await admin.call(importApi.units, {
    upload: Buffer.from('building,number,area\n5,101,80\n5,102,large\n'),
  });
  expect(errors).toMatchObject([{ row: 3, message: expect.stringContaining('large') }]);
  expect((await admin.call(unitApi.list)).items).toEqual([]);
});
