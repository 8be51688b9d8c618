import { directoryApi } from '@smart-community/core/directory/entries';
import { directoryManageApi as api } from '@smart-community/core/directory/manage';
import { inboxApi } from '@smart-community/core/inbox/api';
import { DAY } from '@smart-community/core/time';
import { week } from '@smart-community/core/weekly-hours';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const add = (admin, label, fields = {}) =>
  admin.call(api.create, { body: { label, number: '010-5555 0100', ...fields } });
const list = async person => (await person.call(directoryApi.list)).items;
const labels = async person => (await list(person)).map(({ label }) => label);
const inbox = async person =>
  (await person.call(inboxApi.list)).items
    .filter(({ topic }) => topic === 'office')
    .map(({ title }) => title.en);
const nights = [{ days: week, from: '20:00', to: '08:00' }];

test('a new community starts empty, and a label and a number make an entry', async () => {
  const { admin, residents } = await world.estate();
  expect(await list(residents[0])).toEqual([]);
  const entry = await add(admin, '重庆物业 Desk 2', { number: '（010）55550102转8' });
  expect(entry).toMatchObject({
    number: '010-5555 0102',
    extension: '8',
    dial: 'tel:+861055550102,8',
    pinyin: 'chong qing wu ye desk 2',
    membersOnly: false,
  });
  expect(await list(residents[0])).toEqual([entry]);
  await expect(add(admin, 'Desk', { number: '55550100' })).rejects.toThrow(/400.*number: Add the area code/);
  await expect(add(residents[0], 'Mine')).rejects.toMatchObject({ status: 403 });
});

test('a retried create makes one entry, and the starter set adds only what is lacking', async () => {
  const { admin } = await world.estate();
  await Promise.all([1, 2].map(() => add(admin, 'Fire brigade', { number: '119', requestId: 'once' })));
  expect(await admin.call(api.addStarters)).toEqual({ created: 5 });
  expect(await admin.call(api.addStarters)).toEqual({ created: 0 });
  expect((await list(admin)).map(({ number }) => number)).toEqual([
    '119',
    '110',
    '120',
    '122',
    '12345',
    '95598',
  ]);
});

test('a pending member and the lobby sheet get no members-only number by any path', async () => {
  const estate = await world.estate();
  const { admin, residents } = estate;
  const applicant = await world.applicant(estate);
  const steward = await add(admin, 'Steward', { number: '138 5555 0171' });
  await add(admin, 'Plant room', { number: '010-5555 0172', membersOnly: true });
  await add(admin, 'Gate <b>', {
    hours: nights,
    fallbackId: steward.id,
    note: 'Or try 138-5555-0173',
    otherNumbers: [{ number: '138 5555 0174' }, { number: '010-5555 0172' }, { number: '010-5555 0105' }],
    rota: [{ name: 'Wang', number: '138 5555 0175', hours: nights }],
  });
  await add(admin, 'Work mobile', { number: '138 5555 0106', membersOnly: false });

  const seen = await list(applicant);
  expect(seen).toMatchObject([
    { label: 'Gate <b>', fallbackId: null, rota: [], otherNumbers: [{ number: '010-5555 0105' }] },
    { label: 'Work mobile' },
  ]);
  const sheet = await (await admin.fetch(api.lobbySheet)).text();
  expect(sheet).toContain('Gate &#60;b&#62;');
  for (const text of [JSON.stringify(seen), sheet]) expect(text).not.toMatch(/5555[ -]017\d|Wang|Steward/);
  expect(new Set(JSON.stringify(await list(residents[0])).match(/5555[ -]017\d/g)).size).toBe(5);
  const report = applicant.call(directoryApi.report, { params: { id: steward.id }, body: {} });
  await expect(report).rejects.toMatchObject({ status: 404 });

  await admin.call(api.update, { params: { id: steward.id }, body: { ...steward, membersOnly: false } });
  expect((await list(applicant))[1].fallbackId).toBe(steward.id);
});

test('an unchanged directory costs a 304, and an edit reaches members and applicants', async () => {
  const estate = await world.estate();
  const applicant = await world.applicant(estate);
  const entry = await add(estate.admin, 'Gate');
  const headers = { 'if-none-match': (await applicant.fetch(directoryApi.list)).headers.get('etag') };
  const again = await applicant.fetch(directoryApi.list, { headers });
  expect([again.status, await again.text(), again.headers.get('content-length')]).toEqual([304, '', null]);

  const phones = await Promise.all([applicant, estate.residents[0]].map(person => world.listen(person)));
  await estate.admin.call(api.update, { params: { id: entry.id }, body: { ...entry, note: 'North' } });
  for (const { named } of phones)
    await expect.poll(() => named('stale')).toContainEqual({ paths: ['/service-phones'] });
  expect((await applicant.fetch(directoryApi.list, { headers })).status).toBe(200);
});

test('entries are reordered and paged, and deleting one clears the fallbacks to it', async () => {
  const { admin } = await world.estate();
  const a = await add(admin, 'A');
  const [b, c] = [await add(admin, 'B', { fallbackId: a.id }), await add(admin, 'C')];
  const move = ({ id }, to) => admin.call(api.move, { params: { id }, body: { to } });
  for (const [entry, to] of [
    [c, 'top'],
    [b, 'up'],
    [a, 'down'],
    [c, 'up'],
  ])
    await move(entry, to);
  expect(await labels(admin)).toEqual(['C', 'B', 'A']);
  const first = await admin.call(directoryApi.list, { query: { limit: 1 } });
  const rest = await admin.call(directoryApi.list, { query: { limit: 2, cursor: first.next } });
  expect([rest.items.map(({ label }) => label), rest.next]).toEqual([['B', 'A'], null]);
  await admin.call(api.remove, { params: { id: a.id } });
  expect((await list(admin)).map(({ fallbackId }) => fallbackId)).toEqual([null, null]);
});

test('another community can neither change an entry nor fall back on it', async () => {
  const [here, there] = [await world.estate(), await world.estate()];
  const entry = await add(here.admin, 'Gate');
  const request = { params: { id: entry.id }, body: { ...entry, to: 'top' } };
  for (const route of [api.update, api.remove, api.move, api.check, directoryApi.report])
    await expect(there.admin.call(route, request)).rejects.toMatchObject({ status: 404 });
  await expect(add(there.admin, 'Desk', { fallbackId: entry.id })).rejects.toThrow(/Choose another entry/);
});

test('reports queue once a person, alert staff once, and close when the number is corrected', async () => {
  const { admin, residents } = await world.estate();
  const entry = await add(admin, 'Gate');
  const params = { id: entry.id };
  for (const person of [...residents, residents[0]])
    await person.call(directoryApi.report, { params, body: {} });
  const queue = async () => (await admin.call(api.reports)).items;
  expect(await inbox(admin)).toEqual(['A service phone was reported']);
  await admin.call(api.update, { params, body: { ...entry, label: 'Gatehouse' } });
  expect(await queue()).toHaveLength(2);
  await admin.call(api.update, { params, body: { ...entry, number: '010-5555 0199' } });
  expect(await queue()).toEqual([]);
  expect(await inbox(residents[1])).toEqual(['The number you reported was corrected']);
});

test('staff are reminded once after 180 days, and again 180 days after a check', async () => {
  const { admin } = await world.estate();
  const { id } = await add(admin, 'Gate');
  const remindersAfter = async days => (await world.advance(days * DAY), (await inbox(admin)).length);
  expect([await remindersAfter(179), await remindersAfter(1), await remindersAfter(1)]).toEqual([0, 1, 1]);
  await admin.call(api.check, { params: { id } });
  await world.advance(180 * DAY);
  const [latest] = (await admin.call(inboxApi.list)).items;
  expect(latest.title.en).toBe('Service phones are due for a check');
  expect(world.now() - Date.parse(latest.createdAt)).toBeLessThan(DAY);
});
