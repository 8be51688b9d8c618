import { issueSetupLink } from '@smart-community/server/accounts/setup-links';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { drawPhoto } from '../testing/world';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

async function importFile(office, lines: string[]) {
  const buffer = Buffer.from(lines.join('\r\n'));
  await office.pick('Choose a file', { name: 'list.csv', mimeType: 'text/csv', buffer });
  await office.tap(`Import ${lines.length - 1} rows`);
  await office.sees('Imported');
}

async function scanPosterAndSignIn(path: string, to: string) {
  const phone = await openPhone({ path });
  await phone.fill({ 'Mobile number or e-mail': to });
  await phone.tap('Get a code');
  await phone.page.getByLabel('Six-digit code').waitFor();
  await phone.fill({ 'Six-digit code': await world.codeSentTo(to) });
  return phone;
}

async function applyAndBeApproved(office, phone, number: string, name: string) {
  await phone.tap('Building 3', `Building 3 · ${number}`);
  await phone.fill({ 'Your name': name });
  await phone.pick('Choose a photo', { name: 'deed.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto() });
  await phone.control('Remove photo 1').waitFor();
  await phone.tap('Send the application');
  await phone.sees('Awaiting approval');
  await office.tap('Approvals', name, 'Approve');
  await phone.sees('Practice gate');
  await office.sees('Nobody is waiting');
  await office.tap('Back');
}

async function openGate(phone) {
  await phone.tap('Practice gate');
  await phone.sees('Practice gate is open');
}

test('the first day: set up, import, invite a guard, a listed and an unlisted resident join, one moves out, and the next sees nothing of theirs', async () => {
  const link = await issueSetupLink(world.server.store, world.url);
  const office = await openPhone({ path: link.slice(world.url.length) });
  await office.fill({
    'Community name': 'Test Court',
    City: 'Hangzhou',
    'Your name': 'Test Admin',
    'Your mobile number or e-mail': '138 0013 8000',
  });
  await office.tap('Create the community', 'Manage', 'Add a simulated door');
  await office.sees('1/1');
  await office.tap('Import units');
  await importFile(office, ['楼栋,房号', '3栋,1201', '3栋,1202', '3栋,1203']);
  await office.tap('Next, import residents');
  await importFile(office, [
    '楼栋,房号,姓名,手机号,身份',
    '3,1202,First Owner,139 0013 9000,业主',
    '3,1203,Not Yet,139 0013 9001,租户',
  ]);
  await office.tap('Next, print the lobby poster');
  const [download] = await Promise.all([
    office.page.waitForEvent('download'),
    office.tap('Get the poster to print'),
  ]);
  const [poster] = /\/#join=[\w-]+/.exec(await readFile(await download.path(), 'utf8'));

  await office.tap('Back', 'Staff', 'Invite a colleague');
  await office.fill({ Name: 'Zhao', 'Their mobile number or e-mail': 'zhao@example.com' });
  await office.tap('Send the invitation');
  await office.sees('Guard · zhao@example.com');
  await office.tap('Back');
  const guard = await openPhone({ as: await world.signIn('zhao@example.com') });
  await guard.tap('Accept');
  await openGate(guard);

  const listed = await scanPosterAndSignIn(poster, '13900139000');
  await listed.sees('Building 3 · 1202');
  await listed.tap('This is my home');
  await openGate(listed);
  const unlisted = await scanPosterAndSignIn(poster, 'neighbour@example.com');
  await applyAndBeApproved(office, unlisted, '1201', 'Unlisted Owner');
  await openGate(unlisted);
  await listed.tap('Profile', 'My door history');
  await listed.sees('Practice gate');
  await listed.tap('Home');

  await office.tap('Members', 'First Owner', 'Move out', 'End access now');
  await office.sees('Every door has confirmed it.');
  await listed.sees('Join your community');
  await office.tap('Back', 'Back', 'Residents list', 'Ended');
  await office.sees('First Owner');
  await office.tap('Back');

  const next = await scanPosterAndSignIn(poster, 'next@example.com');
  await applyAndBeApproved(office, next, '1202', 'Next Owner');
  await next.tap('Profile', 'My door history');
  await next.sees('Nothing yet');
  await next.tap('Back', 'Household');
  await next.sees('You · Owner');
  expect(await next.text('First Owner').count()).toBe(0);
}, 300_000);
