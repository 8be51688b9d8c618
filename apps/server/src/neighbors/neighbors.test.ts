import { profileApi } from '@smart-community/core/accounts/profile';
import { auditApi } from '@smart-community/core/audit/api';
import { photoApi } from '@smart-community/core/files/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { commentApi, postApi } from '@smart-community/core/neighbors/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { drawPhoto } from '../../../../testing/world';

const world = useWorld();
const limited = useWorld({ rateLimits: true });
const post = (author, body = {}) => author.call(postApi.create, { body: { text: 'Hello', ...body } });
const feed = async reader => (await reader.call(postApi.list)).items;
const upload = async author => (await author.call(photoApi.upload, { upload: await drawPhoto() })).id;
const photoStatus = async (reader, id) => (await reader.fetch(photoApi.download, { params: { id } })).status;
const inbox = async person => (await person.call(inboxApi.list)).items.map(({ title }) => title.en);
const notFound = { status: 404 };

test('a post has text or up to nine of its author’s photos, and a retry makes one', async () => {
  const {
    residents: [author, reader],
  } = await world.estate();
  const images = await Promise.all(Array.from({ length: 10 }, () => upload(author)));
  await expect(post(author, { images })).rejects.toThrow('images: At most 9');
  await expect(post(author, { text: ' ' })).rejects.toThrow('Write something or add a photo');
  await expect(post(reader, { images: [images[0]] })).rejects.toMatchObject({ code: 'photo_missing' });
  const body = { text: '', images: images.slice(0, 9), requestId: 'once' };
  await Promise.all([post(author, body), post(author, body)]);
  await expect(post(author, { images: [images[0]] })).rejects.toThrow('already in use');
  expect(await feed(reader)).toMatchObject([
    {
      userId: author.userId,
      images: body.images.map(id => `/photos/${id}`),
      likes: 0,
      reports: 0,
      hidden: false,
    },
  ]);
  expect([await photoStatus(reader, images[0]), await photoStatus(reader, images[9])]).toEqual([200, 404]);
});

test('the feed is paged newest first, and open phones hear of a new post', async () => {
  const {
    residents: [author, reader],
  } = await world.estate();
  const phone = await world.listen(reader);
  for (const text of ['a', 'b', 'c']) await post(author, { text });
  const first = await reader.call(postApi.list, { query: { limit: 2 } });
  const second = await reader.call(postApi.list, { query: { limit: 2, cursor: first.next } });
  expect([...first.items, ...second.items].map(({ text }) => text)).toEqual(['c', 'b', 'a']);
  await expect.poll(() => phone.named('stale').flatMap(({ paths }) => paths)).toContain('/posts');
});

test('each person’s like counts once, and can be taken back', async () => {
  const {
    residents: [author, reader],
  } = await world.estate();
  const params = await post(author);
  await Promise.all([author, reader, reader].map(person => person.call(postApi.like, { params })));
  expect(await feed(reader)).toMatchObject([{ likes: 2, likedByMe: true }]);
  expect(await reader.call(postApi.unlike, { params })).toMatchObject({ likes: 1, likedByMe: false });
});

test('a comment tells the author once, and only its writer or a moderator deletes it or a post', async () => {
  const estate = await world.estate();
  const {
    admin,
    residents: [author, reader],
  } = estate;
  const guard = await world.staff(estate, 'guard');
  const params = await post(author);
  const comment = requestId => reader.call(commentApi.create, { params, body: { text: 'Hi', requestId } });
  const [one, , two] = [await comment('1'), await comment('1'), await comment('2')];
  expect(await feed(author)).toMatchObject([{ comments: 2 }]);
  expect((await inbox(author)).filter(title => title.includes('commented'))).toHaveLength(2);
  await expect(author.call(commentApi.remove, { params: one })).rejects.toMatchObject({ status: 403 });
  await expect(guard.call(postApi.remove, { params })).rejects.toMatchObject({ status: 403 });
  await reader.call(commentApi.remove, { params: one });
  await admin.call(commentApi.remove, { params: two });
  expect((await author.call(commentApi.list, { params })).items).toEqual([]);
  await author.call(postApi.remove, { params });
  expect(await feed(reader)).toEqual([]);
});

test('acceptance check 12: three different people hide a post, with its photos and comments, until staff restore it', async () => {
  const {
    admin,
    residents: [author, one, two, three, four],
  } = await world.estate({ units: 5 });
  const photo = await upload(author);
  const params = await post(author, { images: [photo] });
  for (const reporter of [one, one, one, two]) await reporter.call(postApi.report, { params });
  expect(await feed(four)).toMatchObject([{ reports: 2 }]);
  expect(await three.call(postApi.report, { params })).toEqual({ reports: 3, hidden: true });

  for (const reader of [author, four, admin]) expect(await feed(reader)).toEqual([]);
  for (const route of [postApi.get, postApi.like, commentApi.list])
    await expect(four.call(route, { params })).rejects.toMatchObject(notFound);
  expect([await photoStatus(four, photo), await photoStatus(admin, photo)]).toEqual([404, 200]);
  expect((await admin.call(postApi.hidden)).items).toMatchObject([{ id: params.id, hidden: true }]);

  await admin.call(postApi.restore, { params });
  for (const reporter of [one, two, three, four]) await reporter.call(postApi.report, { params });
  expect(await feed(four)).toMatchObject([{ reports: 1, hidden: false }]);
  expect(await photoStatus(four, photo)).toBe(200);
  expect(await inbox(author)).toContain('Your post is back in the feed');
});

test('simultaneous reports hide a post once, and removing it is audited and erases its photos', async () => {
  const {
    admin,
    residents: [author, ...others],
  } = await world.estate({ units: 9 });
  const photo = await upload(author);
  const params = await post(author, { images: [photo] });
  await Promise.all(others.map(reporter => reporter.call(postApi.report, { params })));
  expect((await inbox(admin)).filter(title => title === 'A post awaits review')).toHaveLength(1);
  await admin.call(postApi.remove, { params });
  expect((await admin.call(postApi.hidden)).items).toEqual([]);
  expect(await photoStatus(author, photo)).toBe(404);
  expect((await admin.call(auditApi.list)).items[0].what.en).toMatch(/^Removed a post/);
});

test('another community can neither see nor touch a post', async () => {
  const {
    residents: [author],
  } = await world.estate();
  const { admin: outsider } = await world.estate();
  const params = await post(author);
  const comment = await author.call(commentApi.create, { params, body: { text: 'Hi' } });
  for (const route of [
    postApi.get,
    postApi.like,
    postApi.unlike,
    postApi.report,
    postApi.restore,
    postApi.remove,
    commentApi.list,
  ])
    await expect(outsider.call(route, { params })).rejects.toMatchObject(notFound);
  await expect(outsider.call(commentApi.create, { params, body: { text: 'Hi' } })).rejects.toMatchObject(
    notFound,
  );
  await expect(outsider.call(commentApi.remove, { params: comment })).rejects.toMatchObject(notFound);
  expect(await feed(outsider)).toEqual([]);
});

test('a move-out closes the feed and keeps the posts, and deleting the account erases posts, comments, likes and reports', async () => {
  const {
    admin,
    residents: [leaver, other],
  } = await world.estate();
  const [own, params] = [await post(leaver), await post(other)];
  await other.call(commentApi.create, { params: own, body: { text: 'Bye' } });
  await leaver.call(commentApi.create, { params, body: { text: 'Bye' } });
  for (const route of [postApi.like, postApi.report]) await leaver.call(route, { params });
  await admin.call(membershipApi.remove, { params: { id: leaver.membershipId } });
  await expect(feed(leaver)).rejects.toMatchObject({ status: 403 });
  expect(await feed(other)).toHaveLength(2);
  await leaver.call(profileApi.deleteAccount);
  expect(await feed(other)).toMatchObject([{ id: params.id, likes: 0, comments: 0, reports: 0 }]);
});

test('a person posts thirty times a day', async () => {
  const {
    residents: [author],
  } = await limited.estate();
  for (let count = 0; count < 30; count += 1) await post(author);
  await expect(post(author)).rejects.toMatchObject({ status: 429 });
});
