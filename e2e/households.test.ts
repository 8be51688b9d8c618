import { expect, test } from 'vitest';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

test('the head invites family, who accept and open the home, until the office moves the household out', async () => {
  const { admin, residents } = await world.estate({ units: 1 });
  const head = await openPhone({ as: residents[0] });
  await head.tap('Profile', 'Household', 'Invite family');
  await head.fill({ Name: 'Mei', 'Their mobile number or e-mail': '139 0000 4321' });
  await head.tap('Send the invitation');
  await head.sees('139 0000 4321');

  const mei = await openPhone({ as: await world.signIn('13900004321') });
  await mei.tap('Accept', 'Main gate');
  await mei.sees('Main gate is open');
  await head.missing('139 0000 4321');

  await world.faults({ uplinkDown: true });
  const office = await openPhone({ as: admin });
  await office.tap('Manage', 'Members', 'Mei', 'Move out', 'The whole household is leaving');
  await office.missing('Who stays');
  await office.tap('End access now');
  await office.sees(/may still accept/);
  await mei.sees('Join your community');
  await world.faults({});
  await office.sees('Every door has confirmed it.');
  expect(world.pulses(residents[0].doorId)).toBe(0);
});

test('an admin invites a guard, who accepts, and finds it in the audit trail', async () => {
  const admin = await openPhone({ as: (await world.estate()).admin });
  await admin.tap('Manage', 'Staff', 'Invite a colleague');
  await admin.fill({ Name: 'Zhao', 'Their mobile number or e-mail': 'zhao@example.com' });
  await admin.tap('Send the invitation');
  await admin.sees('Guard · zhao@example.com');

  const guard = await openPhone({ as: await world.signIn('zhao@example.com') });
  await guard.tap('Accept', 'Manage');
  await guard.sees('3/3');
  expect(await guard.control('Staff').count()).toBe(0);

  await admin.tap('Back', 'Audit trail');
  await admin.fill({ 'Who, or what they changed': 'joined' });
  await admin.sees(/Joined the staff as Guard/);
  await admin.missing(/Invited Zhao \(/);
});
