import { importApi, templateRouteOf } from '@smart-community/core/imports/api';
import { listingApi } from '@smart-community/core/joining/api';
import { layoutApi } from '@smart-community/core/people/layout';
import iconv from 'iconv-lite';
import readWorkbook from 'read-excel-file/node';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
afterEach(() => vi.unstubAllEnvs());

async function office() {
  const { admin } = await world.estate({ units: 0 });
  await admin.call(layoutApi.generate, {
    body: { buildings: '5', entrances: '1-2', floors: '2', roomsPerFloor: 2 },
  });
  const load = (file: string | Buffer, dryRun = 'false') =>
    admin.call(importApi.residents, { upload: Buffer.from(file), query: { dryRun } });
  return { admin, load, entries: async () => (await admin.call(listingApi.list)).items };
}

const unit = (entrance: string, number: string) => ({ building: '5', entrance, number });
const expected = [
  { unit: unit('1', '201'), name: '住户丙', phone: '+8613900139000', livesAs: 'owner', endsAt: null },
  // The midnight after 2040-03-31 in Shanghai.
  {
    unit: unit('1', '202'),
    name: '住户丁',
    phone: '+8613900139001',
    livesAs: 'tenant',
    endsAt: '2040-03-31T16:00:00.000Z',
  },
  { unit: unit('2', '201'), name: '住户丙', phone: '+8613900139000', livesAs: 'owner', endsAt: null },
];
const table = (lastDay: unknown = '2040-03-31') => [
  ['楼栋', '单元', '房号', '姓名', '手机号', '身份', '租期至'],
  [5, 1, '0201', '住户丙', 13900139000, '业主', null],
  [5, 1, '0202', '住户丁', '+86 139-0013-9001', '租户', lastDay],
  [5, 2, '0201', '住户丙', '139 0013 9000', '业主', null],
];
const text = (rows = table(), separator = ',') => rows.map(row => row.join(separator)).join('\r\n');
const workbook = await writeXlsx(table(new Date('2040-03-31T00:00:00Z')) as never, {
  dateFormat: 'yyyy/m/d',
}).toBuffer();

const files: [string, string | Buffer][] = [
  ['a workbook with number and date cells', workbook],
  ['GB18030 under a title', iconv.encode(`住户名单\r\n\r\n${text()}\r\n合计,3`, 'gb18030')],
  ['UTF-16 with tabs', iconv.encode(text(table(), '\t'), 'utf-16')],
  ['semicolons and padding', `\ufeff${text(table(), ' ; ')}`],
  [
    'English in any case and order, with an empty home',
    `Notes,PHONE,full name,Block,entrance,Unit No.,Role,lease_end
x,１３９００１３９０００,住户丙,5栋,1单元,201室,OWNER,-
,008613900139001,住户丁,,,202,Tenant,31 Mar 2040
,13900139000.0,住户丙,,2,201,,
empty,,,,,202,,`,
  ],
];
const spellings = [
  '2040/3/31',
  '2040.03.31',
  '2040年3月31日',
  '20400331',
  '31/03/2040',
  '3/31/2040',
  '31-Mar-40',
  '51226',
  '2040-03-31 00:00:00',
];

describe.each([
  ['Asia/Shanghai', -480],
  ['UTC', 0],
  ['America/Los_Angeles', 480],
])('field case 17: on a server in %s', (zone, offset) => {
  beforeEach(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date(2040, 0).getTimezoneOffset()).toBe(offset);
  });

  test('every spelling of a date is the same day', async () => {
    const { load, entries } = await office();
    const rows = spellings.map((day, index) => `5,1,201,${day},1390013900${index},,${day}`);
    await load([table()[0], ...rows].join('\n'));
    expect(await entries()).toMatchObject(spellings.map(name => ({ name, endsAt: expected[1].endsAt })));
  });

  test.each(files)('%s gives the same residents and days, once', async (_, file) => {
    const { load, entries } = await office();
    expect(await load(file)).toEqual({ created: 3, updated: 0, unchanged: 0, errors: [] });
    expect(await load(file)).toEqual({ created: 0, updated: 0, unchanged: 3, errors: [] });
    expect(await entries()).toMatchObject(expected);
  });
});

test('a preview shows the rows as read, and writes nothing', async () => {
  const { load, entries } = await office();
  const { created, preview } = await load(workbook, 'true');
  expect([created, preview.rows[1]]).toEqual([
    3,
    '住户丁 · Building 5 · Entrance 1 · 0202 · 139 0013 9001 · Tenant · last day 2040-03-31',
  ]);
  expect(await entries()).toEqual([]);
});

test('every wrong row is named with its cause, and nothing is written', async () => {
  const rows: [string, RegExp?][] = [
    ['5,1,201,Right,13900139000,a@example.com,,'],
    ['5,1,201,A,1.39001E+10,,,', /turned the phone number into 1\.39001E\+10 and its digits are lost/],
    ['8,1,201,A,13900139001,,,', /no building 8/],
    ['5,,201,A,13900139002,,,', /has entrances/],
    ['5,1,999,A,13900139003,,,', /no unit Building 5 · Entrance 1 · 999/],
    [',,,A,13900139004,,,', /Number: This is required/],
    ['#N/A,1,201,A,13900139013,,,', /Building “#N\/A”: A formula here has failed/],
    ['5,1,2.01E+02,A,13900139014,,,', /Format the column as text/],
    ['5,1,201,A,,,,', /Give a mobile number or an e-mail/],
    ['5,1,201,A,13900139005/13900139006,,,', /not one mobile number/],
    ['5,1,201,A,,13900139007,,', /not an e-mail/],
    ['5,1,201,A,13900139008,,lodger,', /owner, tenant or family/],
    ['5,1,201,A,13900139009,,owner,2040-01-01', /owner has no last day/],
    ['5,1,201,A,13900139010,,tenant,2001-01-01', /has passed/],
    ['5,1,201,A,13900139011,,tenant,03/04/2040', /day first or month first/],
    ['5,1,201,Other,13900139000,,,', /Row 2 has this too/],
    ['5,1,201,Other,13900139012,A@example.com,,', /Row 2 lists this person/],
  ];
  const { load, entries } = await office();
  const report = await load(
    ['building,entrance,number,name,phone,email,as,last day', ...rows.map(([row]) => row)].join('\n'),
  );
  const errors = rows
    .slice(1)
    .map(([, cause], index) => ({ row: index + 3, message: expect.stringMatching(cause) }));
  expect(report).toEqual({ created: 0, updated: 0, unchanged: 0, errors });
  expect(await entries()).toEqual([]);
});

test.each(['en', 'zh'])('the %s template’s headings are all read', async language => {
  const { admin, load } = await office();
  const template = await admin.fetch(templateRouteOf(importApi.residents), {
    headers: { 'accept-language': language },
  });
  const [{ data }] = await readWorkbook(Buffer.from(await template.arrayBuffer()));
  const report = await load(`${data[0]}\n5,1,201,A,13900139000,a@example.com,tenant,2040-03-31`, 'true');
  expect(report).toMatchObject({ created: 1, preview: { used: data[0], ignored: [] } });
});

test('the same file sent twice at once lists each person once', async () => {
  const { load, entries } = await office();
  await Promise.all([load(workbook), load(workbook)]);
  expect(await entries()).toMatchObject(expected);
});
