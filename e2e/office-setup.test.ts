import { doorRegistryApi } from '@smart-community/core/doors/registry';
import { rosterApi } from '@smart-community/core/doors/roster';
import { gatewayApi } from '@smart-community/core/gateways/api';
import { importApi } from '@smart-community/core/imports/api';
import { expect, test } from 'vitest';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

test('a manager gives a door a reader, and sets how long its gateway works offline', async () => {
  const { admin } = await world.estate();
  const { id: gatewayId } = await admin.call(gatewayApi.create, { body: { name: 'Gatehouse' } });
  await admin.call(doorRegistryApi.create, {
    body: { name: 'Side gate', kind: 'common', driver: 'simulated', gatewayId },
  });
  const office = await openPhone({ as: admin });
  await office.tap('Manage', 'Working offline');
  await office.sees('With no server');
  await office.tap('Gatehouse');
  await office.fill({ Hours: '48' });
  await office.tap('Save');
  await office.sees('Up to 2 d');
  expect((await admin.call(rosterApi.status)).items.at(-1)).toMatchObject({ offlineHours: 48 });
  await office.tap('Back', /^Doors$/);
  await office.fill({ 'Door name': 'Side' });
  await office.tap('Side gate', 'Code reader', 'Network (HTTP post)', 'Save');
  await office.sees(/^\/scan\//);
});

test('a manager previews and imports a file of units', async () => {
  const { admin } = await world.estate({ units: 0 });
  const office = await openPhone({ as: admin });
  await office.tap('Manage', 'Import units');
  await office.pick(/^Choose/, {
    name: 'units.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('楼栋,房号\n7栋,101\n7栋,102\n'),
  });
  await office.sees('Building 7 · 102');
  await office.tap('Import 2 rows');
  const stored = () =>
    world.server.store.read.selectFrom('units').select('number').where('building', '=', '7').execute();
  await expect.poll(stored).toHaveLength(2);
});

test('a manager generates units from buildings, floors and rooms', async () => {
  const { admin } = await world.estate({ units: 0 });
  const office = await openPhone({ as: admin });
  await office.tap('Manage', 'Units', 'Generate units');
  await office.fill({ Buildings: '3-1', Floors: '1-3, 5', 'Homes on each floor': '2' });
  await office.tap('Add the units');
  await office.sees('Write a list such as 1-3, 5');
  await office.fill({ Buildings: '1-3' });
  await office.sees('Units in all: 24');
  await office.tap('Add the units');
  await office.sees('Building 1 · 502');
});

test('a manager sees who lives there, and approves the applications that a search shows', async () => {
  const estate = await world.estate();
  await world.member(estate, { role: 'family', unitId: estate.residents[0].unitId, name: 'Grandmother' });
  for (const name of ['Ann Wu', 'Bo Wu', 'Cai Lin']) await world.applicant(estate, { name });
  const office = await openPhone({ as: estate.admin });
  await office.tap('Manage', 'Approvals', 'Cai Lin');
  await office.sees('Already in this home');
  await office.control('Grandmother').waitFor();
  await office.tap('Back', 'Choose several', 'Cai Lin');
  await office.fill({ 'Name, phone or unit number': 'wu' });
  await office.missing('Cai Lin');
  await office.tap('Choose all shown', 'Approve 2', 'Approve');
  await office.sees('Nothing matches');
  await office.fill({ 'Name, phone or unit number': '' });
  await office.sees(/Living there: .*Grandmother, Ann Wu, Bo Wu/);
});

test('a resident confirms a second listed home from Home, and the office takes someone off the list', async () => {
  const estate = await world.estate();
  const resident = await world.member(estate, { role: 'family', unitId: estate.residents[0].unitId });
  const upload = Buffer.from(
    `building,number,name,email\n1,2,Lin,${resident.address}\n1,2,Gone,gone@example.com`,
  );
  await estate.admin.call(importApi.residents, { upload });
  const phone = await openPhone({ as: resident });
  await phone.tap('This is my home');
  await phone.missing('The office has listed you');
  const office = await openPhone({ as: estate.admin });
  await office.tap('Manage', 'Residents list', 'Remove Gone', 'Take off the list');
  await office.sees('Nobody on the list has yet to join');
  await office.tap('Joined');
  await office.sees(resident.address);
  await office.tap('Ended', 'Erase Gone', 'Erase');
  await office.missing('Gone');
});
