import { householdApi } from '@smart-community/core/people/households';
import { membershipApi } from '@smart-community/core/people/memberships';
import { addDays, localTime } from '@smart-community/core/time';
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

test('an owner adds someone with no smartphone, hands over, lets the home, and moves back once it is empty', async () => {
  const estate = await world.estate({ units: 1 });
  const { unitId } = estate.residents[0];
  const tenant = await world.member(estate, { role: 'resident', tenure: 'tenant', unitId, name: 'Lin' });
  const household = async () => (await tenant.call(householdApi.get, { params: { id: unitId } })).members;
  const owner = await openPhone({ as: estate.residents[0] });
  await owner.tap('Profile', 'Household', 'Add someone with no smartphone');
  await owner.fill({ Name: 'Grandma' });
  await owner.tap('Add to the household');
  await owner.control('Grandma').waitFor();

  await owner.tap('Lin', 'Make them the head');
  await owner.sees('Lin is now the head');
  await owner.missing('Add someone with no smartphone');
  await owner.tap('Let the whole home', 'Grandma', 'Let it to Lin');
  await owner.sees(/^This home is let/);
  await owner.missing('Grandma');
  expect(await household()).toMatchObject([{ name: 'Lin', isHead: true }, { name: 'Grandma' }]);
  await owner.tap('Home');
  await owner.control('Main gate').waitFor();
  await expect.poll(() => owner.page.getByRole('button', { name: /^Home 1/ }).count()).toBe(0);

  await estate.admin.call(membershipApi.remove, { params: { id: tenant.membershipId } });
  await owner.tap('Profile', 'Move back in');
  await owner.sees('Invite family');
});

test('the office sets and clears a tenancy’s end, changes a title, and enrols an owner with no smartphone', async () => {
  const estate = await world.estate({ units: 1 });
  const { admin } = estate;
  const { unitId } = estate.residents[0];
  const tenant = await world.member(estate, { role: 'resident', tenure: 'tenant', unitId, name: 'Lin' });
  const guard = await world.staff(estate, 'guard');
  const stored = ({ membershipId: id }) => admin.call(membershipApi.get, { params: { id } });
  const today = localTime(world.now(), 'Asia/Shanghai').date;
  // A manager abroad still means the community's midnight.
  const office = await openPhone({ as: admin, timezoneId: 'America/New_York' });
  await office.tap('Manage', 'Members', 'Lin');
  await office.fill({ 'Last day (optional)': addDays(today, -2) });
  await office.tap('Save');
  await office.page.getByRole('alert').first().waitFor();
  await office.fill({ 'Last day (optional)': addDays(today, 90) });
  await office.tap('Save');
  await expect.poll(() => stored(tenant)).toMatchObject({ endsAt: `${addDays(today, 90)}T16:00:00.000Z` });
  await office.tap('Remove the end date', 'Save');
  await expect.poll(() => stored(tenant)).toMatchObject({ endsAt: null });

  const colleague = await openPhone({ as: guard });
  await colleague.tap('Manage');
  await office.tap('Back', 'Back', 'Staff', 'Test guard', 'Finance', 'Save');
  await colleague.control('Payment methods').waitFor();
  expect((await stored(guard)).title).toBe('finance');

  await office.tap('Back', 'Back', 'Members', 'Add someone with no smartphone', 'Building 1 · 1');
  await office.fill({ Name: 'Old Wang' });
  await office.tap('Owner', 'Add to the household');
  await expect
    .poll(async () => (await admin.call(householdApi.get, { params: { id: unitId } })).members)
    .toContainEqual(expect.objectContaining({ name: 'Old Wang', tenure: 'owner' }));

  const [params] = (await admin.call(membershipApi.list, { query: { search: 'Old Wang' } })).items;
  await admin.call(membershipApi.remove, { params });
  await office.tap('Former', 'Old Wang', 'Erase their details');
  await office.sees('Erase Old Wang?');
  await office.tap('Erase their details');
  await office.missing('Old Wang');
  await expect(stored({ membershipId: params.id })).rejects.toMatchObject({ status: 404 });
});
