import { profileApi } from '@smart-community/core/accounts/profile';
import { courseApi } from '@smart-community/core/classroom/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { MINUTE } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { sampleVideo } from './sample-video';

const world = useWorld();
const lesson = (title: string, videoUrl = 'https://videos.example.com/a.mp4') => ({
  title,
  videoUrl,
  minutes: 5,
});
const publish = (admin, more = {}) =>
  admin.call(courseApi.create, {
    body: { title: 'First aid', lessons: ['A', 'B', 'C'].map(title => lesson(title)), ...more },
  });
const at = (course, position: number) => ({ id: course.id, lessonId: course.lessons[position].id });
const mark = (person, params, done = true) => person.call(courseApi.setProgress, { params, body: { done } });
const linkTo = async (person, params) =>
  world.url + (await person.call(courseApi.openPlayer, { params })).path;

test('progress is one person’s, counts a lesson once, and can be taken back', async () => {
  const {
    admin,
    residents: [one, other],
  } = await world.estate();
  const course = await publish(admin);
  await Promise.all([0, 2, 2, 1].map(position => mark(one, at(course, position))));
  expect(await mark(one, at(course, 1), false)).toEqual({
    userId: one.userId,
    courseId: course.id,
    doneLessons: [0, 2],
  });
  expect((await one.call(courseApi.list)).items).toMatchObject([
    { lessonCount: 3, doneCount: 2, minutes: 15 },
  ]);
  expect((await other.call(courseApi.list)).items).toMatchObject([{ doneCount: 0 }]);
});

test('progress follows its lesson when the course is rearranged', async () => {
  const {
    admin,
    residents: [one],
  } = await world.estate();
  const course = await publish(admin);
  const [a, b] = course.lessons;
  for (const position of [0, 2]) await mark(one, at(course, position));
  await admin.call(courseApi.update, {
    params: course,
    body: { title: 'Aid', lessons: [lesson('New'), b, { ...a, title: 'A2' }, a] },
  });
  const { lessons, doneLessons } = await one.call(courseApi.get, { params: course });
  expect([lessons.map(({ title }) => title), doneLessons]).toEqual([['New', 'B', 'A2', 'A'], [2]]);
  await expect(mark(one, at(course, 2))).rejects.toMatchObject({ status: 404 });
  await admin.call(courseApi.remove, { params: course });
  expect((await one.call(courseApi.list)).items).toEqual([]);
});

test('a video needs an address that a phone will play', async () => {
  const { admin } = await world.estate();
  for (const address of [
    'javascript:alert(1)',
    'http://example.com/a.mp4',
    '//example.com/a.mp4',
    '/\\example.com',
    'a.mp4',
    'https://example.com/a b.mp4',
  ])
    await expect(publish(admin, { lessons: [lesson('A', address)] })).rejects.toThrow('lessons.0.videoUrl');
  await expect(publish(admin, { lessons: [] })).rejects.toThrow('lessons: This is required');
});

test('the player needs no token, keeps staff text as text, and its link lasts two minutes', async () => {
  const {
    admin,
    residents: [one],
  } = await world.estate();
  const course = await publish(admin, {
    lessons: [lesson('</title><b>', 'https://videos.example.com/a.mp4?"><b>')],
  });
  const link = await linkTo(one, at(course, 0));
  const page = await fetch(link);
  expect(page.headers.get('content-security-policy')).toMatch(
    /^default-src 'none';.*script-src 'sha256-[^ ]+;.*frame-ancestors 'self'$/,
  );
  const html = await page.text();
  expect(html).toContain('data-source="https://videos.example.com/a.mp4?&#34;&#62;&#60;b&#62;"');
  expect(html).not.toContain('<b>');
  await world.advance(2 * MINUTE);
  const expired = await fetch(link);
  expect([expired.status, await expired.text()]).toEqual([404, expect.not.stringContaining('example.com')]);
});

test('a retried create makes one course, closed to other communities', async () => {
  const [{ admin, residents }, elsewhere] = [await world.estate(), await world.estate()];
  const [course] = await Promise.all([1, 2].map(() => publish(admin, { requestId: 'once' })));
  expect((await admin.call(courseApi.list)).items).toMatchObject([{ lessonCount: 3 }]);
  await expect(publish(residents[0])).rejects.toMatchObject({ status: 403 });
  for (const route of [courseApi.get, courseApi.openPlayer, courseApi.remove])
    expect((await elsewhere.admin.fetch(route, { params: at(course, 0) })).status).toBe(404);
  const theirs = await publish(elsewhere.admin);
  await expect(linkTo(elsewhere.admin, { ...at(course, 0), id: theirs.id })).rejects.toMatchObject({
    status: 404,
  });
  await elsewhere.admin.call(courseApi.update, {
    params: theirs,
    body: { title: 'Theirs', lessons: [{ ...course.lessons[0], title: 'Taken' }] },
  });
  expect(await admin.call(courseApi.get, { params: course })).toEqual(course);
});

test('moving out ends a link at once, and deleting an account erases its progress', async () => {
  const {
    admin,
    communityId,
    residents: [leaver],
  } = await world.estate();
  const params = at(await publish(admin), 0);
  await mark(leaver, params);
  const link = await linkTo(leaver, params);
  await admin.call(membershipApi.remove, { params: { id: leaver.membershipId } });
  expect((await fetch(link)).status).toBe(404);
  const marks = world.server.store.read
    .selectFrom('lessonMarks')
    .select('id')
    .where('communityId', '=', communityId);
  expect(await marks.execute()).toHaveLength(1);
  await leaver.call(profileApi.deleteAccount);
  expect(await marks.execute()).toEqual([]);
});

test('only the demo serves the sample video', async () => {
  expect((await world.stranger.fetch(sampleVideo)).status).toBe(404);
});
