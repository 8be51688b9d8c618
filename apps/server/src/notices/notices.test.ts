import { profileApi } from '@smart-community/core/accounts/profile';
import { auditApi } from '@smart-community/core/audit/api';
import { noticeApi } from '@smart-community/core/notices/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { MAX_RICH_TEXT, richTextApi } from '@smart-community/core/rich-text/api';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const publish = (admin, more = {}) =>
  admin.call(noticeApi.create, { body: { title: 'Water off', body: '**Friday**', ...more } });

test('members and applicants read a sanitised notice, which is what the preview showed', async () => {
  const estate = await world.estate();
  const applicant = await world.applicant(estate);
  const phone = await world.listen(applicant);
  const body = '**Friday**<script>alert(1)</script><!-- ask Li -->';
  const params = await publish(estate.admin, { body });
  expect(params.source).toBe(body);
  const preview = await estate.admin.call(richTextApi.preview, { body: { body } });
  expect(preview.body).toBe('<p><strong>Friday</strong></p>');
  for (const reader of [applicant, estate.residents[0]]) {
    expect(await reader.call(noticeApi.get, { params })).toMatchObject({ ...preview, source: null });
    expect((await reader.call(noticeApi.list)).items).toMatchObject([{ title: 'Water off', read: false }]);
  }
  await expect.poll(() => phone.named('stale').flatMap(({ paths }) => paths)).toContain('/notices');
});

test('the list pages newest first, through notices of the same moment', async () => {
  const { admin, communityId } = await world.estate();
  const ids = [];
  for (let index = 0; index < 5; index += 1) ids.unshift((await publish(admin)).id);
  await world.server.store.write(tx =>
    tx
      .updateTable('notices')
      .set({ createdAt: 5 })
      .where('communityId', '=', communityId)
      .where('id', '!=', ids[0])
      .execute(),
  );
  const pages = [await admin.call(noticeApi.list, { query: { limit: 2 } })];
  while (pages.at(-1).next)
    pages.push(await admin.call(noticeApi.list, { query: { limit: 2, cursor: pages.at(-1).next } }));
  expect(pages.map(({ items }) => items.map(({ id }) => id))).toEqual([
    ids.slice(0, 2),
    ids.slice(2, 4),
    ids.slice(4),
  ]);
});

test('a read mark is one person’s, outlasts a correction, and is shown only to editors', async () => {
  const {
    admin,
    residents: [one, other],
  } = await world.estate();
  const params = await publish(admin);
  await Promise.all([1, 2, 3].map(() => one.call(noticeApi.markRead, { params })));
  const changed = await admin.call(noticeApi.update, { params, body: { title: 'Water on', body: 'Now' } });
  expect(changed).toMatchObject({
    body: '<p>Now</p>',
    publishedAt: params.publishedAt,
    readBy: [one.userId],
  });
  expect((await one.call(noticeApi.list)).items).toMatchObject([{ title: 'Water on', read: true }]);
  expect(await other.call(noticeApi.get, { params })).toMatchObject({ read: false, readBy: [] });
  await admin.call(noticeApi.remove, { params });
  expect((await one.call(noticeApi.list)).items).toEqual([]);
});

test('a retried publication makes one notice and one audit entry', async () => {
  const { admin } = await world.estate();
  await Promise.all([1, 2, 3].map(() => publish(admin, { requestId: 'once' })));
  expect((await admin.call(noticeApi.list)).items).toHaveLength(1);
  expect((await admin.call(auditApi.list, { query: { search: 'Water off' } })).items).toHaveLength(1);
});

test('a body with nothing to read, or past the limit, is refused', async () => {
  const { admin } = await world.estate();
  await expect(publish(admin, { body: '![](https://example.com/a.png)' })).rejects.toThrow('Write some text');
  await expect(publish(admin, { body: '水'.repeat(MAX_RICH_TEXT + 1) })).rejects.toThrow('At most 20000');
  expect((await publish(admin, { body: '水'.repeat(MAX_RICH_TEXT) })).source).toHaveLength(MAX_RICH_TEXT);
});

test('only this community’s editors write, and only its people read', async () => {
  const [estate, elsewhere] = [await world.estate(), await world.estate()];
  const params = await publish(estate.admin);
  for (const person of [estate.residents[0], await world.staff(estate, 'guard')])
    await expect(publish(person)).rejects.toMatchObject({ status: 403 });
  for (const route of [noticeApi.get, noticeApi.markRead, noticeApi.remove])
    expect((await elsewhere.admin.fetch(route, { params })).status).toBe(404);
  expect((await elsewhere.admin.fetch(noticeApi.update, { params, body: params })).status).toBe(404);
  expect((await elsewhere.admin.call(noticeApi.list)).items).toEqual([]);
});

test('moving out ends reading, and deleting an account erases its marks', async () => {
  const {
    admin,
    residents: [leaver, deleter],
  } = await world.estate();
  const params = await publish(admin);
  await deleter.call(noticeApi.markRead, { params });
  await admin.call(membershipApi.remove, { params: { id: leaver.membershipId } });
  await deleter.call(profileApi.deleteAccount);
  expect((await leaver.fetch(noticeApi.list)).status).toBe(403);
  expect((await admin.call(noticeApi.get, { params })).readBy).toEqual([]);
});
