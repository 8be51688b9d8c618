import { ticketApi } from '@smart-community/core/tickets/api';
import { expect, test } from 'vitest';
import { drawPhoto } from '../testing/world';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();
const photo = async (name: string) => ({ name, mimeType: 'image/jpeg', buffer: await drawPhoto(800, 600) });

test('acceptance check 6: a repair with 2 photos turns to assigned on the resident’s phone by itself', async () => {
  const estate = await world.estate();
  const worker = await world.staff(estate, 'maintenance');
  const [phone, office] = [
    await openPhone({ as: estate.residents[0] }),
    await openPhone({ as: estate.admin }),
  ];
  await office.tap('Manage', 'Dispatch board');
  await office.sees('Nothing here');

  await phone.tap('Repairs', 'New repair or report', 'Plumbing');
  await phone.fill({ Description: 'The tap drips', 'Where (optional)': 'Kitchen' });
  await phone.pick('Choose a photo', await photo('tap.jpg'), await photo('floor.jpg'));
  await phone.control('Remove photo 2').waitFor();
  await phone.tap('Submit');
  await phone.sees('Progress');

  await office.tap('The tap drips');
  for (const name of ['Photo 1 of 2', 'Photo 2 of 2'])
    await office.control(name).locator('img').waitFor({ state: 'attached' });
  await office.tap('Assign', 'Test maintenance');
  await phone.sees(/^Assigned$/);
  await phone.sees('Assigned to Test maintenance');

  const params = (await worker.call(ticketApi.board)).items[0];
  await worker.call(ticketApi.start, { params });
  await phone.sees('In progress');
  await phone.missing('How did it go?');
  await office.tap('Mark as done');
  await phone.tap('4 out of 5', 'Send the rating');
  await office.sees('Rated 4 out of 5');
});

test('a complaint written with no signal stays a draft with its photo, then gets the office’s reply', async () => {
  const { admin, residents } = await world.estate();
  const [phone, office] = [await openPhone({ as: residents[0] }), await openPhone({ as: admin })];
  await phone.tap('Complaints & Praise', 'Write to the office', 'Noise');
  await phone.page.route('**/tickets', route => route.abort());
  await phone.fill({ Description: '半夜装修' });
  await phone.pick('Choose a photo', await photo('hall.jpg'));
  await phone.control('Remove photo 1').waitFor();
  await phone.tap('Submit');
  await phone.page.getByRole('alert').waitFor();

  await phone.page.unroute('**/tickets');
  await phone.page.reload();
  await phone.tap('Complaints & Praise', 'Write to the office');
  await phone.sees('This is your unsent draft.');
  await phone.tap('Submit');
  await phone.sees('Progress');
  expect((await residents[0].call(ticketApi.list)).items).toMatchObject([
    { kind: 'complaint', category: 'noise', text: '半夜装修', photos: [expect.any(String)] },
  ]);

  await office.tap('Manage', 'Complaints desk', '半夜装修');
  await office.fill({ 'Your reply': 'We have stopped it' });
  await office.tap('Send the reply');
  await phone.sees('We have stopped it');
  await expect.poll(() => office.page.getByLabel('Your reply').inputValue()).toBe('');
  await office.missing('This is required');

  await phone.tap('Back');
  await phone.sees('半夜装修');
  await phone.loseSignal();
  await phone.page.reload();
  await phone.tap('Complaints & Praise');
  await phone.sees(/^Offline · saved/);
  await phone.sees('半夜装修');
});
