import { issueSetupLink } from '@smart-community/server/accounts/setup-links';
import { expect, test } from 'vitest';
import { drawPhoto } from '../testing/world';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

async function join(office, name: string) {
  const phone = await openPhone({ as: await world.signIn() });
  await phone.tap('Test Court', 'Building 3', 'Building 3 · 1202');
  await phone.fill({ 'Your name': name });
  await phone.pick('Choose a photo', { name: 'deed.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto() });
  await phone.control('Remove photo 1').waitFor();
  await phone.tap('Send the application');
  await phone.sees('Awaiting approval');
  await office.tap('Approvals', name, 'Approve');
  await phone.sees('Practice gate');
  await office.missing('Proof');
  await office.tap('Back');
  return phone;
}

test('the first day: set up, invite a guard, a resident joins and moves out, and the next sees nothing of theirs', async () => {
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
  await office.tap('Units', 'Add a unit');
  await office.fill({ Building: '3', Number: '1202' });
  await office.tap('Save');
  await office.sees('Building 3 · 1202');

  await office.tap('Back', 'Staff', 'Invite a colleague');
  await office.fill({ Name: 'Zhao', 'Their mobile number or e-mail': 'zhao@example.com' });
  await office.tap('Send the invitation');
  await office.sees('Guard · zhao@example.com');
  await office.tap('Back');
  const guard = await openPhone({ as: await world.signIn('zhao@example.com') });
  await guard.tap('Accept', 'Practice gate');
  await guard.sees('Practice gate is open');

  const first = await join(office, 'First Owner');
  await first.tap('Practice gate');
  await first.sees('Practice gate is open');
  await office.tap('Members', 'First Owner', 'Move out', 'End access now');
  await office.sees('Every door has confirmed it.');
  await first.sees('Join your community');
  await office.tap('Back', 'Back');

  const next = await join(office, 'Next Owner');
  await next.tap('Profile', 'Household');
  await next.sees('You · Owner');
  expect(await next.text('First Owner').count()).toBe(0);
}, 180_000);
