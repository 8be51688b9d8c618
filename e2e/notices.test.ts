import { conventionApi } from '@smart-community/core/conventions/api';
import { noticeApi } from '@smart-community/core/notices/api';
import { expect, test } from 'vitest';
import type { Phone } from './phone';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();
const shown = (phone: Phone) => phone.page.locator('iframe:visible').contentFrame();

test('staff format, preview and publish a notice; it reaches Home, is marked read, and is deleted', async () => {
  const { admin, residents } = await world.estate();
  const [office, home] = [await openPhone({ as: admin }), await openPhone({ as: residents[0] })];
  await office.tap('Manage', 'Notices', 'Write a notice');
  await office.fill({ Title: 'Water <off>', Text: 'Store water' });
  const box = office.page.getByRole('textbox', { name: 'Text' });
  for (let presses = 0; presses < 'water'.length; presses += 1) await box.press('Shift+ArrowLeft');
  await office.tap('Bold');
  await expect.poll(() => box.inputValue()).toBe('Store **water**');
  await office.page.keyboard.type('tea');
  await office.tap('Bulleted list', 'Preview');
  expect(await shown(office).locator('li strong').innerText()).toBe('tea');
  await office.tap('Publish');

  await home.tap(/^Water <off>.*Unread$/);
  expect(await shown(home).locator('h1').innerText()).toBe('Water <off>');
  await expect.poll(async () => (await residents[0].call(noticeApi.list)).items[0].read).toBe(true);
  await home.tap('Back');
  await home.missing('Unread');

  await office.tap('Water <off>', 'Edit');
  expect(await box.inputValue()).toBe('- Store **tea**');
  await office.tap('Delete the notice');
  await office.sees('Delete this notice?');
  await office.tap('Delete the notice');
  await office.sees('No notices yet');
  await home.missing('Water <off>');
});

test('a pending member has the latest three on Home, in their theme and text size, and offline', async () => {
  const estate = await world.estate();
  for (const title of ['First', 'Second', 'Third', 'Fourth'])
    await estate.admin.call(noticeApi.create, { body: { title, body: `${title} text` } });
  const phone = await openPhone({ as: await world.applicant(estate), dark: true, textScale: 2 });
  await phone.sees('Second');
  expect(await phone.text('First').count()).toBe(0);
  await phone.tap('See all', 'First');
  const look = await shown(phone)
    .getByText('First text')
    .evaluate(text => [getComputedStyle(text).color, getComputedStyle(text).fontSize]);
  expect(look).toEqual(['rgb(241, 245, 249)', '34px']);

  await phone.loseSignal();
  await phone.page.reload();
  await phone.tap('See all', 'First');
  await phone.sees(/^Offline · saved/);
  await shown(phone).getByText('First text').waitFor();
});

test('markup that got past the server would still run and fetch nothing', async () => {
  const { admin, residents } = await world.estate();
  const { id } = await admin.call(noticeApi.create, { body: { title: 'Plain', body: 'Text' } });
  const body = `<p>Untouched</p><img src="${world.url}/icon.png"><script>document.querySelector('main p').textContent = 'Ran'</script>`;
  await world.server.store.write(tx =>
    tx.updateTable('notices').set({ body }).where('id', '=', id).execute(),
  );
  const phone = await openPhone({ as: residents[0] });
  await phone.tap('Plain');
  const image = () =>
    shown(phone)
      .locator('img')
      .evaluate((img: HTMLImageElement) => [img.complete, img.naturalWidth]);
  await expect.poll(image).toEqual([true, 0]);
  expect(await shown(phone).locator('main p').innerText()).toBe('Untouched');
});

test('a resident acknowledges the conventions, and again when staff publish a new version', async () => {
  const { admin, residents } = await world.estate();
  const [office, home] = [await openPhone({ as: admin }), await openPhone({ as: residents[0] })];
  await home.tap('Conventions');
  await home.sees('No conventions yet');
  await office.tap('Manage', 'Conventions', 'Write a new version');
  await office.fill({ Text: 'Be quiet' });
  await office.tap('Publish');
  await home.tap('I have read and agree');
  await home.sees(/^Acknowledged/);

  await office.tap('Write a new version');
  await office.sees('Each version has to be acknowledged');
  expect(await office.page.getByRole('textbox', { name: 'Text' }).inputValue()).toBe('Be quiet');
  await office.fill({ Text: 'Be kind' });
  await office.tap('Publish');
  await shown(home).getByText('Be kind').waitFor();
  await home.tap('I have read and agree');
  await home.sees(/^Acknowledged/);
  const { items } = await residents[0].call(conventionApi.list);
  expect(items.filter(({ acknowledgedAt }) => acknowledgedAt).map(({ version }) => version)).toEqual([2, 1]);

  await office.tap('Version 2');
  await shown(office).getByText('Acknowledged by 1').waitFor();
  await office.tap('Withdraw this version');
  await office.sees('Withdraw this version?');
  await office.tap('Withdraw this version');
  await shown(home).getByText('Be quiet').waitFor();
});
