import { doorRegistryApi } from '@smart-community/core/doors/registry';
import { rosterApi } from '@smart-community/core/doors/roster';
import { gatewayApi } from '@smart-community/core/gateways/api';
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
