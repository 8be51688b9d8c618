import { postApi } from '@smart-community/core/neighbors/api';
import { expect, test } from 'vitest';
import { drawPhoto } from '../testing/world';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

test('acceptance check 12: three people report a post, it leaves the feed, and staff restore it', async () => {
  const {
    admin,
    residents: [author, ...reporters],
  } = await world.estate({ units: 4 });
  await author.call(postApi.create, { body: { text: 'Cheap loans' } });
  const phones = await Promise.all(reporters.map(as => openPhone({ as })));
  for (const phone of phones) {
    await phone.tap('Neighbors');
    await phone.sees('Cheap loans');
    await phone.tap('Report', 'Send the report');
    await phone.sees('Thank you for the report');
  }
  for (const phone of phones) await phone.sees('No posts yet');

  const office = await openPhone({ as: admin });
  await office.tap('Manage', 'Reported posts', 'Restore');
  await office.sees('Nothing to review');
  await phones[0].sees('Cheap loans');
});

test('a post written offline stays a draft with its photos, and the feed fetches only their thumbnails', async () => {
  const {
    residents: [author, neighbor],
  } = await world.estate();
  const writer = await openPhone({ as: author });
  await writer.tap('Neighbors', 'Write a post');
  await writer.fill({ 'Your post': '<b>Spring</b> 花开了' });
  const photo = { name: 'flower.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto() };
  await writer.pick('Choose a photo', photo, photo);
  await writer.control('Remove photo 2').waitFor();
  await writer.loseSignal();
  await writer.tap('Post');
  await writer.sees('No connection to the server');
  await writer.page.unrouteAll();
  await writer.page.reload();
  await writer.tap('Neighbors', 'Write a post');
  await writer.sees('This is your unsent draft.');
  await writer.tap('Post');
  await writer.sees('Posted');

  const reader = await openPhone({ as: neighbor });
  const sizes = [];
  reader.page.on(
    'request',
    request =>
      request.url().includes('/photos/') && sizes.push(new URL(request.url()).searchParams.get('size')),
  );
  await reader.tap('Neighbors');
  await reader.sees('<b>Spring</b> 花开了');
  await expect.poll(() => sizes).toEqual(['thumbnail', 'thumbnail']);
  await reader.tap('Photo 2 of 2');
  await expect.poll(() => sizes.slice(2)).toEqual(['full']);
  await reader.tap('Close', 'Like, 0');
  await reader.control('Like, 1').waitFor();
  await reader.tap('Comments');
  await reader.fill({ 'Your comment': 'Lovely' });
  await reader.tap('Send');
  await reader.control('Delete the comment').waitFor();
  expect(await reader.page.getByLabel('Your comment').inputValue()).toBe('');
  expect((await author.call(postApi.list)).items).toMatchObject([{ likes: 1, comments: 1 }]);

  await writer.tap('Delete the post', 'Delete the post');
  await reader.sees('This post is no longer shown');
});
