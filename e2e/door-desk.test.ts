import { accountApi } from '@smart-community/core/accounts/api';
import { doorApi } from '@smart-community/core/doors/api';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

async function download(phone, control: string) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(control)]);
  return readFile(await file.path(), 'utf8');
}

test('at a desk, a manager lets someone in by keyboard, then filters and exports the log', async () => {
  const estate = await world.estate();
  const [resident] = estate.residents;
  await world.member(estate, { role: 'family', unitId: resident.unitId, name: '王奶奶' });
  await resident.call(doorApi.unlock, { params: { id: estate.gateId }, body: {} });
  const desk = await openPhone({ as: await world.staff(estate, 'manager'), width: 1280 });
  await desk.tap('Manage');
  await desk.control('Open for someone').press('Enter');
  await desk.fill({ 'Name, pinyin, phone or unit': 'wnn' });
  await desk.control('王奶奶').press('Enter');
  await desk.control('Open Main gate').press('Enter');
  await desk.sees('Main gate is open for 王奶奶');
  expect(world.pulses(estate.gateId)).toBe(2);

  await desk.tap('Back', 'Access log');
  await desk.sees('Test manager for 王奶奶');
  await desk.fill({ 'Name, pinyin, phone or unit': 'wang' });
  await desk.tap('王奶奶');
  expect((await download(desk, 'Export')).trim().split('\r\n')).toEqual([
    expect.stringContaining('Opened for'),
    expect.stringContaining('Test manager,,王奶奶'),
  ]);
  await desk.tap('Refused');
  await desk.sees('No entries');
  await desk.tap('Back', 'Main gate', 'Who can open it');
  await desk.sees('The door admits every member');
});

test('a resident signs a lost phone out, changes their number, exports their data and deletes the account', async () => {
  const estate = await world.estate();
  const lost = await world.member(estate, { role: 'family', unitId: estate.residents[0].unitId });
  const phone = await openPhone({ as: await world.signIn(lost.address) });
  await phone.tap('Profile', 'Signed-in phones', 'Sign out Test', 'Sign it out');
  await phone.sees('It is signed out');
  await expect(lost.call(accountApi.me)).rejects.toMatchObject({ status: 401 });

  await phone.tap('Back', 'Account and privacy', 'Name');
  await phone.fill({ 'Your name': 'Lin Mei' });
  await phone.tap('Save', 'Mobile number');
  await phone.fill({ 'New mobile number': '139 0013 9000' });
  await phone.tap('Send a code');
  await phone.sees('Sent to 139 0013 9000');
  await phone.fill({ Code: await world.codeSentTo('+8613900139000') });
  await phone.tap('Change my number');
  await phone.control('Mobile number, 139 0013 9000').waitFor();
  const { tables } = JSON.parse(await download(phone, 'Export my data'));
  expect(tables.users).toMatchObject([{ name: 'Lin Mei', phone: '+8613900139000' }]);

  await phone.tap('Back', 'Delete account', 'Delete my account', 'Delete it for good');
  await phone.sees('Your account is deleted');
  expect((await (await world.signIn(lost.address)).call(accountApi.me)).memberships).toEqual([]);
});
