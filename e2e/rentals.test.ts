import { rentalApi } from '@smart-community/core/rentals/api';
import { expect, test } from 'vitest';
import { drawPhoto } from '../testing/world';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();
const photo = async () => ({ name: 'room.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto() });

test('an owner lists a home, answers a neighbor with no number shown, and closes it', async () => {
  const estate = await world.estate();
  const [owner, neighbor] = await Promise.all(
    ['Lin', 'Zhao'].map(async (name, index) => {
      const home = { role: 'resident', tenure: 'owner', unitId: estate.residents[index].unitId };
      return openPhone({
        as: await world.member(estate, { ...home, name, address: `+861380013870${index}` }),
      });
    }),
  );
  const photoRequests: string[] = [];
  neighbor.page.on(
    'request',
    request => request.url().includes('/photos/') && photoRequests.push(request.url()),
  );
  await neighbor.tap('Rentals');
  await neighbor.sees('No homes to let');

  await owner.tap('Rentals', 'List my home');
  await owner.fill({ 'Monthly rent in yuan': '0', Rooms: '2', 'Area in m² (optional)': '89.5' });
  await owner.pick('Choose a photo', await photo(), await photo());
  await owner.control('Remove photo 2').waitFor();
  await owner.tap('Publish');
  await owner.sees('The rent must be more than 0');
  await owner.fill({ 'Monthly rent in yuan': '６５００' });
  await owner.tap('Publish');

  await neighbor.sees('2 rooms · 89.5 m²');
  await expect.poll(() => photoRequests).toEqual([expect.stringContaining('size=thumbnail')]);
  await neighbor.tap('¥6,500.00 a month', 'Photo 2 of 2', 'Close', 'Ask the owner');
  await neighbor.fill({ Message: 'Still free?' });
  await neighbor.tap('Send');
  await owner.tap('Back', 'Enquiries', /^Zhao, Still free\?/);
  await owner.fill({ Message: 'Yes, come and look' });
  await owner.tap('Send');
  await neighbor.sees('Yes, come and look');
  for (const { page } of [owner, neighbor]) expect(await page.content()).not.toMatch(/138 ?0013 ?870/);

  await owner.tap('Back', 'Back', '¥6,500.00 a month', 'Close the listing');
  await owner.sees('Close this listing?');
  await owner.tap('Close the listing');
  await neighbor.sees('This conversation has ended');
  await owner.tap('My listings');
  await owner.sees(/^Closed$/);
});

test('a listing written offline stays as a draft with its photo', async () => {
  const [owner] = (await world.estate()).residents;
  const phone = await openPhone({ as: owner });
  await phone.tap('Rentals', 'List my home');
  await phone.loseSignal();
  await phone.fill({ 'Monthly rent in yuan': '4000', Rooms: '1' });
  await phone.pick('Choose a photo', await photo());
  await phone.control('Remove photo 1').waitFor();
  await phone.tap('Publish');
  await phone.page.getByRole('alert').first().waitFor();

  await phone.page.unrouteAll();
  await phone.page.reload();
  await phone.tap('Rentals', 'List my home');
  await phone.sees('This is your unsent draft');
  await phone.tap('Publish');
  await phone.sees('Close the listing');
  expect((await owner.call(rentalApi.list)).items).toMatchObject([
    { rentCents: 400000, photos: [expect.any(String)] },
  ]);
});

test('the office takes a listing down, and it leaves a neighbor’s screen', async () => {
  const { admin, residents } = await world.estate();
  await residents[0].call(rentalApi.create, {
    body: { unitId: residents[0].unitId, rentCents: 100, rooms: 1 },
  });
  const [office, neighbor] = [await openPhone({ as: admin }), await openPhone({ as: residents[1] })];
  await neighbor.tap('Rentals');
  await neighbor.sees('¥1.00 a month');
  await office.tap('Manage', 'Rentals', '¥1.00 a month', 'Take it down');
  await office.sees('Close this listing?');
  await office.tap('Take it down');
  await neighbor.sees('No homes to let');
});
