import { directoryApi } from '@smart-community/core/directory/entries';
import { directoryManageApi as api } from '@smart-community/core/directory/manage';
import { describeHours } from '@smart-community/core/weekly-hours';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const newAdmin = async () => (await world.estate({ units: 0 })).admin;
const list = async admin => (await admin.call(directoryApi.list)).items;
const load = (admin, file, query = {}) => admin.call(api.import, { upload: Buffer.from(file), query });
const report = (created, updated, unchanged) => ({ created, updated, unchanged, errors: [] });

test('a list saved by Chinese Excel is read as meant, and reading it again changes nothing', async () => {
  const admin = await newAdmin();
  const rows = [
    '名称,电话,分类,服务时间',
    '急救,120,紧急,24小时',
    '客服中心,（021）5555 0140,物业,08:30-17:30',
    '水电抢修,021-55550142转6,维修,22:00-06:00',
    '燃气公司,400-555-0143,公用事业,24小时',
  ];
  const file = iconv.encode(rows.join('\r\n'), 'gb18030');
  expect(await load(admin, file, { dryRun: 'true' })).toMatchObject(report(4, 0, 0));
  expect(await list(admin)).toEqual([]);
  expect(await load(admin, file)).toEqual(report(4, 0, 0));
  expect(
    (await list(admin)).map(one => [one.dial, one.category, one.emergency, describeHours(one.hours).en]),
  ).toEqual([
    ['tel:120', 'emergency', true, '24 hours'],
    ['tel:+862155550140', 'office', false, 'Daily 08:30–17:30'],
    ['tel:+862155550142,6', 'repairs', false, 'Daily 22:00–06:00'],
    ['tel:4005550143', 'utilities', false, '24 hours'],
  ]);
  expect(await load(admin, file)).toEqual(report(0, 0, 4));
});

test('a blank cell keeps what is stored, a dash clears it, and a new mobile turns members-only', async () => {
  const admin = await newAdmin();
  await load(admin, 'Name,Number,Note,Hours\nDesk,010-55550100,By the gate,9:00-17:00');
  expect(await load(admin, 'Name,Number,Note,Hours\nDesk,13855550171,-,')).toEqual(report(0, 1, 0));
  expect(await list(admin)).toMatchObject([{ membersOnly: true, note: '', hours: [{ from: '09:00' }] }]);
});

test('every wrong row is named with its cause, and nothing is written', async () => {
  const admin = await newAdmin();
  const rows = [
    'Good,110,,',
    'A,55550100,,',
    'B,1.38001E+10,,',
    'C,119,9-5,',
    'D,119,25:00-26:00,',
    'E,120,,Nobody',
    'Good,110,9:00-17:00,',
  ];
  const { errors } = await load(admin, ['Name,Number,Hours,Fallback', ...rows].join('\n'));
  const causes = [
    /area code/,
    /digits are lost/,
    /Write hours such as/,
    /HH:MM/,
    /exactly one other/,
    /Row 2 has this/,
  ];
  expect(errors).toEqual(
    causes.map((cause, index) => ({ row: index + 3, message: expect.stringMatching(cause) })),
  );
  expect(await list(admin)).toEqual([]);
});

test.each([
  ['csv', 'en'],
  ['csv', 'zh'],
  ['xlsx', 'en'],
  ['xlsx', 'zh'],
])(
  'export as %s in %s, then import, changes nothing and rebuilds the directory elsewhere',
  async (format, language) => {
    const admin = await newAdmin();
    const add = body => admin.call(api.create, { body });
    const hours = [
      { days: [5, 1, 2, 3], from: '20:00', to: '08:00' },
      { days: [0], from: '00:00', to: '24:00' },
    ];
    const abroad = await add({ label: '=SUM(1,2)', number: '+44 20 7946 0018 x 07', note: '- "one";\ntwo' });
    await add({ label: '电梯', number: '400-555-0103', buildings: ['1'], category: 'emergency' });
    await add({ label: '电梯', number: '400-555-0103', buildings: ['2', '综合楼'], emergency: true });
    await add({
      ...{ label: 'Gate', number: '138 5555 0106', membersOnly: false, hours, fallbackId: abroad.id },
      otherNumbers: [{ number: '010-55550105转8' }, { name: 'Li', number: '13855550171' }],
      rota: [{ name: '王师傅', number: '13855550172', membersOnly: false, hours }],
      holidays: [
        { first: '2030-02-02', last: '2030-02-08' },
        { first: '2030-05-01', last: '2030-05-01', from: '09:00', to: '12:00' },
      ],
    });
    const before = await list(admin);
    const exported = await admin.fetch(api.export, {
      query: { format },
      headers: { 'accept-language': language },
    });
    const file = await exported.arrayBuffer();
    expect(await load(admin, file)).toEqual(report(0, 0, 4));
    expect(await list(admin)).toEqual(before);

    const other = await newAdmin();
    expect(await load(other, file)).toEqual(report(4, 0, 0));
    const portable = entries =>
      entries.map(({ id: _id, communityId: _community, checkedAt: _at, fallbackId, ...rest }) => ({
        ...rest,
        fallback: entries.findIndex(({ id }) => id === fallbackId),
      }));
    expect(portable(await list(other))).toEqual(portable(before));
  },
);
