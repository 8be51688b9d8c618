import { profileApi } from '@smart-community/core/accounts/profile';
import { chatApi, MAX_MESSAGE_LENGTH } from '@smart-community/core/chat/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { stewardApi } from '@smart-community/core/steward/api';
import { assignmentApi } from '@smart-community/core/steward/assignments';
import { DAY, MINUTE } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { stewardOf } from './assignments';

const world = useWorld();
const refusal = (code: string) => expect.objectContaining({ code });
const shownTo = async resident => (await resident.call(stewardApi.mine)).items[0].steward;
const write = (who, { id }, text: string, requestId?: string) =>
  who.call(chatApi.send, { params: { id }, body: { text, requestId } });
const read = async (who, { id }) =>
  (await who.call(chatApi.messages, { params: { id } })).items.map(({ text }) => text).reverse();

async function stewarded() {
  const estate = await world.estate();
  const steward = await world.staff(estate, 'guard');
  const assign = body => estate.admin.call(assignmentApi.assign, { body });
  const assignment = await assign({ staffId: steward.userId, building: '1栋' });
  const [resident, neighbor] = estate.residents;
  const thread = await resident.call(stewardApi.openChat, { body: {} });
  const remove = ({ membershipId: id }) =>
    estate.admin.call(membershipApi.remove, { params: { id }, body: {} });
  return { ...estate, estate, steward, assign, assignment, resident, neighbor, thread, remove };
}

test('a unit’s own steward comes before its building’s, and assigning again replaces', async () => {
  const { estate, admin, steward, assign, resident, neighbor } = await stewarded();
  const other = await world.staff(estate, 'maintenance');
  await assign({ staffId: admin.userId, unitId: resident.unitId });
  const own = await assign({ staffId: other.userId, unitId: resident.unitId });
  expect((await admin.call(assignmentApi.list)).items).toHaveLength(2);
  expect((await shownTo(resident)).staffId).toBe(other.userId);
  expect((await shownTo(neighbor)).staffId).toBe(steward.userId);
  await admin.call(assignmentApi.remove, { params: own });
  expect((await shownTo(resident)).staffId).toBe(steward.userId);
});

test('only active staff of the community can be given one of its buildings or units', async () => {
  const { steward, assign, resident } = await stewarded();
  const elsewhere = await world.estate();
  const staffId = steward.userId;
  for (const [body, code] of [
    [{ staffId: resident.userId, building: '1' }, 'invalid_input'],
    [{ staffId: elsewhere.admin.userId, building: '1' }, 'invalid_input'],
    [{ staffId }, 'invalid_input'],
    [{ staffId, building: '1', unitId: resident.unitId }, 'invalid_input'],
    [{ staffId, building: '1', phone: 'javascript:1' }, 'invalid_input'],
    [{ staffId, building: '9' }, 'not_found'],
    [{ staffId, unitId: elsewhere.residents[0].unitId }, 'not_found'],
  ] as const)
    await expect(assign(body)).rejects.toEqual(refusal(code));
  expect(await shownTo(elsewhere.residents[0])).toBeNull();
  await expect(elsewhere.residents[0].call(stewardApi.openChat, { body: {} })).rejects.toEqual(
    refusal('no_steward'),
  );
});

test('residents see the number that staff gave, and never the steward’s own', async () => {
  const { estate, assign, resident } = await stewarded();
  const { userId: staffId } = await world.staff(estate, 'guard', '+8613800138123');
  await assign({ staffId, building: '1' });
  expect(await shownTo(resident)).toEqual({ staffId, name: 'Test guard', phone: null });
  await assign({ staffId, building: '1', phone: '０２１-5555 0100 转 8' });
  expect((await shownTo(resident)).phone.dial).toBe('tel:+862155550100,8');
});

test('a steward past their last day is passed over before any sweep', async () => {
  const { steward, resident } = await stewarded();
  const endsAt = world.now() + DAY;
  const { store } = world.server;
  await store.write(tx =>
    tx.updateTable('memberships').set({ endsAt }).where('id', '=', steward.membershipId).execute(),
  );
  expect((await stewardOf(store.read, resident.unitId, endsAt - 1))?.userId).toBe(steward.userId);
  expect(await stewardOf(store.read, resident.unitId, endsAt)).toBeUndefined();
});

test('a message is stored, and reaches only its two people as chat:message', async () => {
  const { estate, admin, steward, resident, neighbor, thread } = await stewarded();
  const relative = await world.member(estate, { role: 'family', unitId: resident.unitId });
  const [ours, theirs] = [await world.listen(steward), await world.listen(admin)];
  const inbox = async () => (await steward.call(chatApi.list, { query: { side: 'answerer' } })).items;
  expect(await inbox()).toEqual([]);
  await write(resident, thread, '<b>你好</b>');
  await expect
    .poll(() => ours.named('chat:message'))
    .toMatchObject([{ threadId: thread.id, text: '<b>你好</b>' }]);
  expect(await inbox()).toMatchObject([{ unread: 1, last: { text: '<b>你好</b>' }, unit: { number: '1' } }]);
  await write(steward, thread, 'Hello');
  expect(await inbox()).toMatchObject([{ unread: 0 }]);
  expect(await read(resident, thread)).toEqual(['<b>你好</b>', 'Hello']);
  expect((await resident.call(stewardApi.openChat, { body: {} })).id).toBe(thread.id);
  for (const outsider of [admin, neighbor, relative]) {
    await expect(read(outsider, thread)).rejects.toEqual(refusal('not_found'));
    await expect(write(outsider, thread, 'Hi')).rejects.toEqual(refusal('not_found'));
  }
  expect(theirs.named('chat:message')).toEqual([]);
});

test('racing messages get one order, retries store once, and pages miss nothing', async () => {
  const { steward, resident, thread } = await stewarded();
  await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      write(index % 2 ? steward : resident, thread, `${index % 20}`, `try ${index % 20}`),
    ),
  );
  const page = (cursor?: string) =>
    resident.call(chatApi.messages, { params: thread, query: { limit: 12, cursor } });
  const first = await page();
  const all = [...first.items, ...(await page(first.next)).items];
  expect(all.map(({ position }) => position)).toEqual(Array.from({ length: 20 }, (_, index) => 20 - index));
  for (const text of [' ', 'x'.repeat(MAX_MESSAGE_LENGTH + 1)])
    await expect(write(resident, thread, text)).rejects.toEqual(refusal('invalid_input'));
});

test('unread messages ring the bell once, and one that is read at once does not', async () => {
  const { steward, resident, thread } = await stewarded();
  const rings = async () => {
    await world.advance(MINUTE);
    return (await resident.call(inboxApi.list)).items.filter(({ link }) => link?.screen === 'Chat').length;
  };
  await write(steward, thread, 'One');
  await write(steward, thread, 'Two');
  expect(await rings()).toBe(1);
  await write(steward, thread, 'Three');
  expect(await rings()).toBe(1);
  await resident.call(chatApi.markRead, { params: thread, body: { upTo: 99 } });
  const { position: upTo } = await write(steward, thread, 'Four');
  expect((await resident.call(chatApi.get, { params: thread })).unread).toBe(1);
  await resident.call(chatApi.markRead, { params: thread, body: { upTo } });
  expect(await rings()).toBe(1);
});

test('after a reassignment the old thread can only be read, and the new steward sees none of it', async () => {
  const { admin, steward, assign, resident, thread } = await stewarded();
  await write(resident, thread, 'Private');
  await assign({ staffId: admin.userId, building: '1' });
  await expect(write(steward, thread, 'Hi')).rejects.toEqual(refusal('chat_ended'));
  expect((await resident.call(chatApi.get, { params: thread })).isOpen).toBe(false);
  expect(await read(resident, thread)).toEqual(['Private']);
  expect(await read(admin, await resident.call(stewardApi.openChat, { body: {} }))).toEqual([]);
});

test('a steward who leaves the staff loses the homes and their threads, even as a resident', async () => {
  const { estate, admin, steward, resident, neighbor, thread, remove } = await stewarded();
  await write(resident, thread, 'Private');
  await world.member(estate, { role: 'family', unitId: neighbor.unitId, address: steward.address });
  await remove(steward);
  expect(await shownTo(resident)).toBeNull();
  expect((await admin.call(assignmentApi.list)).items).toEqual([]);
  expect((await steward.call(chatApi.list)).items).toEqual([]);
  await expect(read(steward, thread)).rejects.toEqual(refusal('not_found'));
});

test('a move-out ends the thread, and the next household starts with none', async () => {
  const { estate, steward, resident, thread, remove } = await stewarded();
  await write(resident, thread, 'Private');
  await remove(resident);
  await expect(write(steward, thread, 'Hi')).rejects.toEqual(refusal('chat_ended'));
  const next = await world.member(estate, { role: 'resident', tenure: 'owner', unitId: resident.unitId });
  expect(await read(next, await next.call(stewardApi.openChat, { body: {} }))).toEqual([]);
});

test.each(['resident', 'steward'])('deleting the %s’s account erases the conversation', async who => {
  const cast = await stewarded();
  await write(cast.resident, cast.thread, 'Question');
  await write(cast.steward, cast.thread, 'Answer');
  await cast[who].call(profileApi.deleteAccount);
  for (const table of ['chatThreads', 'chatSeats', 'chatMessages'] as const) {
    const rows = world.server.store.read.selectFrom(table).selectAll();
    expect(await rows.where('communityId', '=', cast.communityId).execute()).toEqual([]);
  }
});
