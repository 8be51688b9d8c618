import { doorApi } from '@smart-community/core/doors/api';
import { communityApi } from '@smart-community/core/communities/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { expect, test } from 'vitest';
import { drawPhoto, freshEmail } from '../testing/world';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

test('acceptance check 1: a new user joins, awaits approval, and gets the full Home when staff approve', async () => {
  const { admin } = await world.estate();
  await admin.call(communityApi.update, {
    body: { name: 'Test Gardens', city: 'Shanghai', timezone: 'Asia/Shanghai' },
  });
  const [phone, office, to] = [await openPhone(), await openPhone({ as: admin }), freshEmail()];
  await phone.fill({ 'Mobile number or e-mail': to });
  await phone.tap('Get a code');
  await phone.sees('Enter your code');
  await phone.fill({ 'Six-digit code': await world.codeSentTo(to), 'Community name or city': 'gardens' });
  await phone.tap('Test Gardens', 'Building 1', 'Building 1 · 2', 'Tenant');
  await phone.fill({ 'Your name': 'Test Newcomer' });
  await phone.pick('Choose a photo', {
    name: 'lease.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPhoto(3000, 2000),
  });
  await phone.control('Remove photo 1').waitFor();

  // The form, with its photo, outlives the app.
  await phone.page.waitForTimeout(300);
  await phone.page.reload();
  await phone.sees('This is your unsent draft.');
  await phone.tap('Send the application');
  await phone.sees('Awaiting approval');
  await phone.missing('Main gate');
  expect((await admin.call(membershipApi.list, { query: { status: 'pending' } })).items).toMatchObject([
    { name: 'Test Newcomer', tenure: 'tenant' },
  ]);

  await office.tap('Manage', 'Approvals', 'Test Newcomer');
  await office.page.getByRole('img', { name: 'Proof photo' }).locator('img').waitFor({ state: 'attached' });
  await office.tap('Approve');
  await phone.sees('Home 2');
  await phone.missing('Awaiting approval');
});

test('acceptance check 2: a resident taps their unit door, an ok event is logged and a toast appears', async () => {
  const [resident] = (await world.estate()).residents;
  const phone = await openPhone({ as: resident });
  await phone.tap('Home 1');
  await phone.sees('Home 1 is open');
  expect((await resident.call(doorApi.events)).items).toMatchObject([
    { doorId: resident.doorId, method: 'app', result: 'ok' },
  ]);
  expect(world.pulses(resident.doorId)).toBe(1);
});

test.each(['silentUnlock', 'uplinkDown'])(
  'acceptance check 3: with %s, the app says "Door did not respond" after 8 s and a fail event is logged',
  async fault => {
    const [resident] = (await world.estate()).residents;
    const phone = await openPhone({ as: resident });
    await phone.sees('Home 1');
    await world.faults({ [fault]: true });
    const beforeTap = Date.now();
    await phone.tap('Home 1');
    await phone.sees('Opening…');
    await phone.sees('Door did not respond');
    expect(Date.now() - beforeTap).toBeGreaterThan(7500);
    await expect
      .poll(async () => (await resident.call(doorApi.events)).items)
      .toMatchObject([{ result: 'fail', reason: 'no_response' }]);
    await world.faults({});
    expect(world.pulses(resident.doorId)).toBe(0);
  },
);

test('a rejection and its reason reach the waiting phone', async () => {
  const estate = await world.estate();
  const [phone, office] = [
    await openPhone({ as: await world.applicant(estate) }),
    await openPhone({ as: estate.admin }),
  ];
  await phone.sees('Awaiting approval');
  await office.tap('Manage', 'Approvals', 'Test Applicant', 'Reject…');
  await office.fill({ Reason: '<b>The lease is unsigned</b>' });
  await office.tap('Reject');
  await phone.control('Apply again').waitFor();
  expect(await phone.text(/^<b>The lease is unsigned<\/b>$/).count()).toBe(1);
});

test('a refusal reads differently, on a phone that has yet to hear of the removal', async () => {
  const {
    admin,
    gateId,
    residents: [resident],
  } = await world.estate();
  const phone = await openPhone({ as: resident });
  await phone.sees('Main gate');
  await phone.page.route(/\/(me|doors)$/, route => route.abort());
  await admin.call(membershipApi.remove, { params: { id: resident.membershipId } });
  await phone.tap('Main gate');
  await phone.sees('You may not open this door');
  expect(world.pulses(gateId)).toBe(0);
});

test('field case 1: a tap held up past its deadline pulses nothing, even after the app restarts', async () => {
  const {
    gateId,
    residents: [resident],
  } = await world.estate();
  const phone = await openPhone({ as: resident });
  await phone.sees('Main gate');
  await phone.page.route('**/unlock', () => {});
  await phone.tap('Main gate');
  await phone.sees('Door did not respond');
  // The phone's estimate of the server's clock may be a little ahead.
  await phone.page.waitForTimeout(1000);
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.page.reload();
  await phone.tap('Home 1');
  await phone.sees('Home 1 is open');
  expect(world.pulses(gateId)).toBe(0);
});
