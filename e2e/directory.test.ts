import { directoryManageApi as api } from '@smart-community/core/directory/manage';
import { addDays, instantAt, localTime } from '@smart-community/core/time';
import { week } from '@smart-community/core/weekly-hours';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import type { Phone } from './phone';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();
const ZONE = 'Asia/Shanghai';
const daily = (from: string, to: string) => [{ days: week, from, to }];

async function estateWithPhones(gatehouseFields = {}) {
  const estate = await world.estate();
  const add = body => estate.admin.call(api.create, { body });
  const gatehouse = await add({
    label: 'Gatehouse',
    number: '010-5555 0101',
    category: 'security',
    ...gatehouseFields,
  });
  await add({ label: '电梯救援', number: '400-555-0103', category: 'repairs' });
  await add({ label: 'Steward Li', number: '138 5555 0171', category: 'office' });
  await add({ label: 'Fire', number: '119', emergency: true });
  return { ...estate, add, gatehouse };
}

/** Taps a control, and answers the link that it handed to the system. */
async function dialledBy(phone: Phone, name: string) {
  await phone.page.evaluate(`void (window.dialled = new Promise(resolve =>
    navigation.addEventListener('navigate', event => (event.preventDefault(), resolve(event.destination.url)), { once: true })))`);
  await phone.tap(name);
  return phone.page.evaluate('dialled');
}

/** Resolves once the app has written this text to its storage. */
const stored = (phone: Phone, text: string) =>
  expect
    .poll(
      () =>
        phone.page
          .evaluate(`new Promise(resolve => indexedDB.open('smart-community').onsuccess = ({ target }) =>
          target.result.transaction('entries').objectStore('entries').getAll().onsuccess = read => resolve(read.target.result.join()))`),
      { timeout: 30_000 },
    )
    .toContain(text);

test('a pending member can call the gatehouse, and sees no personal mobile', async () => {
  const phone = await openPhone({ as: await world.applicant(await estateWithPhones()) });
  await phone.sees('Awaiting approval');
  expect(await dialledBy(phone, 'Call Gatehouse · open now')).toBe('tel:+861055550101');
  await phone.tap('Phones');
  expect(await dialledBy(phone, 'Call Fire')).toBe('tel:119');
  await phone.sees('电梯救援');
  expect(await phone.text('Steward Li').count()).toBe(0);
});

test('an offline cold start has the directory, though its screen was never opened', async () => {
  const phone = await openPhone({ as: (await estateWithPhones()).residents[0] });
  await stored(phone, 'Steward Li');
  await stored(phone, 'Main gate');
  await phone.loseSignal();
  await phone.page.reload();
  await phone.tap('Main gate');
  expect(await dialledBy(phone, 'Call Gatehouse · open now')).toBe('tel:+861055550101');
  await phone.tap('Phones');
  await phone.sees(/Offline · saved \w+ \d\d:\d\d/);
  await phone.fill({ 'Name, pinyin or number': 'dtjy' });
  await phone.missing('Steward Li');
  expect(await dialledBy(phone, 'Call 电梯救援')).toBe('tel:4005550103');
});

test('a staff edit arrives live, and a directory that has not changed costs a 304', async () => {
  const { admin, residents, gatehouse } = await estateWithPhones();
  const phone = await openPhone({ as: residents[0] });
  await phone.tap('Phones');
  await phone.sees('010-5555 0101 · 24 hours');
  const save = () =>
    admin.call(api.update, { params: { id: gatehouse.id }, body: { ...gatehouse, extension: '8' } });
  await save();
  await phone.sees('010-5555 0101 ext. 8 · 24 hours');
  await Promise.all([
    phone.page.waitForResponse(reply => reply.status() === 304 && reply.url().includes('/service-phones')),
    save(),
  ]);
  expect(await dialledBy(phone, 'Call Gatehouse')).toBe('tel:+861055550101,8');
});

test('favourites and recents outlast a restart, and an entry saves as a contact card', async () => {
  const phone = await openPhone({ as: (await estateWithPhones()).residents[0] });
  await phone.tap('Phones');
  await dialledBy(phone, 'Call Gatehouse');
  await phone.tap('Steward Li', 'Favourite');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Save as a contact')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('TEL;TYPE=WORK:+8613855550171');
  await stored(phone, '"favourites":["');
  await phone.page.reload();
  await phone.tap('Phones');
  await phone.sees('Favourites');
  await phone.tap('Recent');
  await phone.missing('Steward Li');
  await phone.sees('010-5555 0101');
});

test('a number is copied, and an entry shared', async () => {
  const { residents } = await estateWithPhones();
  const phone = await openPhone({ as: residents[0] });
  await phone.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const clipboard = () => phone.page.evaluate('navigator.clipboard.readText()');
  await phone.tap('Phones', '电梯救援', /^Copy/);
  await expect.poll(clipboard).toMatch(/^400\D?555\D?0103$/);
  await phone.tap('电梯救援', 'Share');
  await expect.poll(clipboard).toMatch(/^Stand-in Court\n电梯救援\n400/);
});

test('a manager imports numbers from a file, and a resident sees them', async () => {
  const { admin, residents } = await world.estate();
  const [office, phone] = [await openPhone({ as: admin }), await openPhone({ as: residents[0] })];
  await phone.tap('Phones');
  await office.tap('Manage', 'Service phones', 'Import and print', 'Import a spreadsheet');
  const buffer = Buffer.from('名称,电话\n物业前台,010-5555 0100\n供电服务,９５５９８\n');
  await office.pick(/^Choose/, { name: 'phones.csv', mimeType: 'text/csv', buffer });
  await office.tap('Import 2 rows');
  expect(await dialledBy(phone, 'Call 供电服务')).toBe('tel:95598');
});

test('a wrong number goes from a resident’s report to its correction', async () => {
  const estate = await estateWithPhones();
  const resident = await openPhone({ as: estate.residents[0] });
  await resident.tap('Phones', 'Gatehouse', 'Report a wrong number');
  await resident.fill({ 'Details (optional)': 'A noodle shop answers' });
  await resident.tap('Send the report');
  await resident.sees('The office will check it');

  const manager = await openPhone({ as: await world.staff(estate, 'manager') });
  await manager.tap('Manage', 'Numbers to check');
  await manager.sees('A noodle shop answers');
  await manager.tap('Correct it');
  await manager.fill({ Number: '55550199' });
  await manager.tap('Save');
  await manager.sees('Add the area code');
  await manager.fill({ Number: '（０１０）55550199' });
  await manager.tap('Save');
  await manager.sees('Nothing to check');
  await resident.sees('010-5555 0199 · 24 hours');
  await resident.tap('Back', /^Messages/);
  await resident.sees('The number you reported was corrected');
});

test('a manager starts a directory: national numbers, a mobile that turns members-only, a rota and the order', async () => {
  const manager = await openPhone({ as: await world.staff(await world.estate(), 'manager') });
  await manager.tap('Manage', 'Service phones', 'Add the national numbers');
  await manager.sees('Ambulance');
  await manager.tap('Add a number');
  await manager.fill({ Name: 'Plumber', Number: '13855550171' });
  expect(await manager.control('Members only').isChecked()).toBe(true);
  await manager.tap('Add a shift', 'Sat', 'Sun');
  await manager.fill({ 'Who is on duty': 'Wang', Number: '13855550172', Until: '20:00' });
  await manager.sees('Wang on duty · 138 5555 0172');
  await manager.tap('Save');
  await manager.sees('duty rota');
  await manager.tap('Reorder', 'Move to the top');
  await expect
    .poll(() => manager.text(/^(Plumber|Police)$/).allInnerTexts(), { timeout: 30_000 })
    .toEqual(['Plumber', 'Police']);
  await manager.tap('Preview');
  await manager.sees('Wang on duty');
  await manager.tap('Awaiting approval');
  await manager.missing('Wang on duty');
});

test('the shift changes at the community’s midnight, with the phone in another time zone', async () => {
  const { residents, add, gatehouse } = await estateWithPhones({
    rota: [
      { name: 'Wang', number: '010-5555 0111', hours: daily('16:00', '24:00') },
      { name: 'Zhao', number: '010-5555 0112', hours: daily('00:00', '08:00') },
    ],
  });
  await add({
    label: 'Late desk',
    number: '010-5555 0113',
    hours: daily('09:00', '24:00'),
    fallbackId: gatehouse.id,
  });
  const tomorrow = addDays(localTime(world.now(), ZONE).date, 1);
  await world.advance(instantAt(tomorrow, 23 * 60 + 30, ZONE) - world.now());
  const phone = await openPhone({ as: residents[0], timezoneId: 'America/Los_Angeles' });
  expect(await dialledBy(phone, 'Guard')).toBe('tel:+861055550111');
  await phone.tap('Phones');
  await phone.sees('Wang on duty');
  await phone.sees('010-5555 0113 · until 00:00');

  // Only time passes: nothing is fetched, and the screen is not touched.
  await phone.loseSignal();
  await phone.page.clock.setSystemTime(Date.now() + 31 * 60_000);
  await phone.sees('Zhao on duty');
  await phone.sees('Opens 09:00 · now call Gatehouse');
  await phone.tap('Back');
  expect(await dialledBy(phone, 'Guard')).toBe('tel:+861055550112');
});
