import { chatApi } from '@smart-community/core/chat/api';
import { serviceItemApi, serviceOrderApi } from '@smart-community/core/steward-services/api';
import { stewardApi } from '@smart-community/core/steward/api';
import { assignmentApi } from '@smart-community/core/steward/assignments';
import { expect, test } from 'vitest';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

async function stewarded() {
  const estate = await world.estate();
  const steward = await world.staff(estate, 'guard');
  await estate.admin.call(assignmentApi.assign, { body: { staffId: steward.userId, building: '1' } });
  const [resident] = estate.residents;
  const thread = await resident.call(stewardApi.openChat, { body: {} });
  return { admin: estate.admin, steward, resident, thread };
}

test('the office assigns a steward by building and by unit, and the resident sees each at once', async () => {
  const estate = await world.estate();
  await world.staff(estate, 'guard', '+8613800138321');
  await world.staff(estate, 'maintenance');
  const [office, resident] = [
    await openPhone({ as: estate.admin }),
    await openPhone({ as: estate.residents[0] }),
  ];
  await resident.tap('Steward');
  await resident.sees('No steward yet');

  await office.tap('Manage', 'Stewards', 'Assign a steward', 'Test guard', 'Save');
  await office.sees('Choose one building or one unit');
  await office.tap('Building 1', 'Save');
  await resident.sees('Test guard');
  await resident.sees('Call the office');
  expect(await resident.page.innerText('body')).not.toContain('8321');

  await office.tap(/^Building 1, Test guard/);
  await office.fill({ 'Number to show (optional)': '021-55550120' });
  await office.tap('Save');
  await resident.sees('021-5555 0120');
  await resident.page.evaluate(
    `navigation.addEventListener('navigate', event => { event.preventDefault(); window.dialled = event.destination.url; })`,
  );
  await resident.tap('Call');
  await expect.poll(() => resident.page.evaluate('window.dialled')).toBe('tel:+862155550120');

  await office.tap('Assign a steward', 'One unit', 'Building 1 · 1', 'Test maintenance', 'Save');
  await resident.sees('Test maintenance');
  await office.tap(/^Building 1 · 1, Test maintenance/, 'End the assignment');
  await office.sees('End this assignment?');
  await office.tap('End the assignment');
  await resident.sees('Test guard');
});

test('a resident and a steward chat live, until the home gets another steward', async () => {
  const cast = await stewarded();
  const [steward, resident] = [await openPhone({ as: cast.steward }), await openPhone({ as: cast.resident })];
  await steward.tap('Manage', 'Steward inbox');
  await steward.sees('No messages yet');
  await resident.tap('Steward', 'Chat');
  await resident.fill({ Message: '<b>水管</b> leaks' });
  await resident.tap('Send');
  await steward.tap(/水管.*1 unread$/s);
  await steward.sees('<b>水管</b> leaks');
  await expect
    .poll(async () => (await cast.steward.call(chatApi.get, { params: cast.thread })).unread)
    .toBe(0);
  await steward.fill({ Message: 'On my way' });
  await steward.tap('Send');
  await resident.page.getByRole('article', { name: 'Test guard: On my way' }).waitFor();
  expect(await resident.page.getByLabel('Message', { exact: true }).inputValue()).toBe('');

  await cast.admin.call(assignmentApi.assign, { body: { staffId: cast.admin.userId, building: '1' } });
  await steward.sees('This conversation has ended');
  await resident.sees('This conversation has ended');
});

test('a long chat loads its earlier messages, and offline it is still readable and keeps what was typed', async () => {
  const { steward, resident, thread } = await stewarded();
  for (let count = 1; count <= 52; count += 1)
    await steward.call(chatApi.send, { params: thread, body: { text: `Note ${count}.` } });
  const phone = await openPhone({ as: resident });
  await phone.tap('Steward', /52 unread$/);
  await phone.sees('Note 52.');
  await phone.tap('Earlier messages');
  await phone.page.mouse.move(200, 400);
  await expect
    .poll(() => phone.page.mouse.wheel(0, -600).then(() => phone.text('Note 1.').count()), {
      timeout: 30_000,
    })
    .toBe(1);

  await phone.loseSignal();
  await phone.fill({ Message: 'Thank you' });
  await phone.tap('Send');
  await phone.page.getByRole('alert').first().waitFor();
  await phone.page.reload();
  await phone.tap('Steward', /^Test guard, Note 52/);
  await phone.sees('Note 52.');
  await phone.sees('Offline');
  await expect.poll(() => phone.page.getByLabel('Message', { exact: true }).inputValue()).toBe('Thank you');
});

test('the office adds a service, a resident orders a slot, and the steward sees it through', async () => {
  const cast = await stewarded();
  const [office, resident] = [await openPhone({ as: cast.admin }), await openPhone({ as: cast.resident })];
  await resident.tap('Steward Services');
  await resident.sees('No services yet');
  await office.tap('Manage', 'Service catalogue', 'Add a service');
  await office.fill({ Name: 'Cleaning', 'Price in yuan': '1,200.5' });
  await office.tap('Save');

  const steward = await openPhone({ as: cast.steward });
  await steward.tap('Manage', 'Service orders');
  await resident.tap('Cleaning, ¥1,200.50', 'Place the order');
  await resident.sees('Choose a time');
  await resident.tap('10:00');
  await resident.fill({ 'Note (optional)': 'Mind the cat' });
  await resident.tap('Place the order');
  await steward.sees('Mind the cat');
  await steward.sees('10:00 · ¥1,200.50');
  await steward.tap('Accept');
  await resident.sees(/^Accepted$/);
  await steward.tap('Accepted', 'Mark as done');
  await resident.sees(/^Done$/);
  await resident.missing('Cancel the order');
});

test('a resident cancels an order, and cannot place one offline', async () => {
  const { admin, resident } = await stewarded();
  await admin.call(serviceItemApi.create, { body: { name: 'Delivery', priceCents: 0 } });
  const phone = await openPhone({ as: resident });
  await phone.tap('Steward Services', 'Delivery, Free', '10:00', 'Place the order', 'Cancel the order');
  await phone.sees('Cancel this order?');
  await phone.tap('Cancel the order');
  await phone.sees(/^Cancelled$/);

  await phone.loseSignal();
  await phone.page.reload();
  await phone.tap('Steward Services', 'Delivery, Free', '11:00');
  await phone.sees('This needs a connection');
  expect(await phone.control('Place the order').isDisabled()).toBe(true);
  expect((await resident.call(serviceOrderApi.mine)).items).toMatchObject([{ status: 'cancelled' }]);
});
