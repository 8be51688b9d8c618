import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase } from '../testing/database';
import { command, startProcess } from '../testing/processes';
import { faultsOn } from './inspect';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

async function start(args: string[], ready: RegExp) {
  const { env, remove } = await scratchDatabase();
  const started = await startProcess(
    [command, ...args],
    { ...env, GATEWAY_DATA_DIR: env.DATA_DIR, PORT: '0' },
    ready,
  );
  onTestFinished(() => started.stop().then(remove));
  return started.match;
}

test('from the set-up link to an open door, a unit, its door and a paired gateway', async () => {
  const [, url, path] = await start(['serve'], /(http\S+)(\/#setup=\S+)/);
  const admin = await openPhone({ path }, url);
  await admin.fill({
    'Community name': 'Test Court',
    City: 'Hangzhou',
    'Your name': 'Test Admin',
    'Your mobile number or e-mail': '138 0013 8000',
  });
  await admin.tap('Create the community', 'Manage', 'Add a simulated door');
  await admin.sees('1/1');
  await admin.tap('Home', 'Practice gate');
  await admin.sees('Practice gate is open');

  await admin.tap('Manage', 'Units', 'Add a unit');
  await admin.fill({ Building: '3栋', Number: '1202' });
  await admin.tap('Save');
  await admin.sees('Building 3 · 1202');
  await admin.tap('Back', 'Gateways', 'Add a gateway');
  await admin.fill({ Name: 'Gatehouse' });
  await admin.tap('Get a pairing code');
  const [, args] = (await admin.text(/--pair/).innerText()).split(' -- ');
  await start(['gateway', ...args.split(' ')], /Connected/);
  await admin.sees('Paired and online');

  await admin.tap('Close', 'Back', 'Doors', 'Add a door');
  await admin.fill({ Name: 'Door 1202' });
  await admin.page.getByRole('radio', { name: 'Home', exact: true }).click();
  await admin.tap('Building 3 · 1202', 'Gatehouse', 'Save', 'Door 1202', 'Test-open');
  await admin.sees('Door 1202 is open');
  expect(admin.page.url()).not.toContain('setup');
});

test('in the demo, the sample resident taps a door and the simulated door opens', async () => {
  const [, url] = await start(['demo'], /The app: +(\S+)/);
  const [phone, doors] = [await openPhone({}, url), await openPhone({ path: '/demo/doors' }, url)];
  const garage = doors.page.locator('li', { hasText: 'Garage' });
  const before = await garage.innerText();
  await phone.tap('Resident', 'Garage');
  await garage.getByText('Open').waitFor();
  expect(await garage.innerText()).not.toBe(before);
});

test.each([{}, { dark: true, textScale: 2, width: 360 }])(
  'Sign in, Home and Manage pass an accessibility scan and fit the screen with %j',
  async look => {
    const { admin } = await world.estate();
    const [signedOut, phone] = [await openPhone(look), await openPhone({ ...look, as: admin })];
    await signedOut.sees('Get a code');
    expect(await faultsOn(signedOut)).toEqual([]);
    await phone.sees('Main gate');
    expect(await faultsOn(phone)).toEqual([]);
    await phone.tap('Manage');
    await phone.sees('3/3');
    expect(await faultsOn(phone)).toEqual([]);
  },
);
