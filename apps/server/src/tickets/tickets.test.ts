import { profileApi } from '@smart-community/core/accounts/profile';
import { photoApi } from '@smart-community/core/files/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { staffApi } from '@smart-community/core/people/staff';
import { MAX_OPEN_TICKETS, MAX_TICKET_REPLIES, ticketApi } from '@smart-community/core/tickets/api';
import { DAY, MINUTE } from '@smart-community/core/time';
import { expect, test, vi } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { drawPhoto } from '../../../../testing/world';

const world = useWorld();

async function office() {
  const estate = await world.estate();
  const [resident, neighbor] = estate.residents;
  const [worker, guard] = [await world.staff(estate, 'maintenance'), await world.staff(estate, 'guard')];
  const send = (body = {}) =>
    resident.call(ticketApi.create, {
      body: { kind: 'repair', category: 'plumbing', text: 'A leak', ...body },
    });
  const assign = (params, { userId } = worker) =>
    estate.admin.call(ticketApi.assign, { params, body: { assigneeId: userId } });
  return { estate, admin: estate.admin, resident, neighbor, worker, guard, send, assign };
}

const upload = async who => (await who.call(photoApi.upload, { upload: await drawPhoto() })).id;
const statusOf = async (who, route, request) => (await who.fetch(route, request)).status;
const board = async (who, query = {}) =>
  (await who.call(ticketApi.board, { query })).items.map(({ id }) => id);
const titlesIn = async who => (await who.call(inboxApi.list)).items.map(({ title }) => title.en);

test('a repair goes from submitted to rated, and each step reaches its sender live', async () => {
  const { admin, resident, neighbor, worker, send, assign } = await office();
  const [phone, nextDoor] = [await world.listen(resident), await world.listen(neighbor)];
  const photos = [await upload(resident), await upload(resident)];
  const params = await send({ photos, location: 'Kitchen' });
  expect(params).toMatchObject({
    status: 'submitted',
    userId: resident.userId,
    unitId: resident.unitId,
    location: 'Kitchen',
    photos: photos.map(id => `/photos/${id}`),
    replies: [],
  });
  expect(await titlesIn(admin)).toContain('New from a resident');

  await assign(params);
  expect(await titlesIn(worker)).toContain('You have a new job');
  expect(await board(worker, { assignee: 'me' })).toEqual([params.id]);
  await worker.call(ticketApi.start, { params });
  await worker.call(ticketApi.finish, { params });
  const rated = await resident.call(ticketApi.rate, { params, body: { rating: 4 } });
  expect(rated).toMatchObject({ status: 'closed', rating: 4, assigneeId: worker.userId });

  const statuses = ['submitted', 'assigned', 'in_progress', 'done', 'closed'];
  expect(rated.timeline.map(({ status }) => status)).toEqual(statuses);
  await expect.poll(() => phone.named('ticket:update').map(({ status }) => status)).toEqual(statuses);
  expect(nextDoor.named('ticket:update')).toEqual([]);
});

test('a rating is from 1 to 5, by the sender, once, and only when the work is done', async () => {
  const { admin, resident, worker, send } = await office();
  const params = await send();
  const rate = (rating, who = resident) => who.call(ticketApi.rate, { params, body: { rating } });
  await expect(rate(5)).rejects.toMatchObject({ code: 'ticket_not_done' });
  await worker.call(ticketApi.finish, { params });
  for (const rating of [0, 6, 2.5]) await expect(rate(rating)).rejects.toMatchObject({ status: 400 });
  await expect(rate(5, admin)).rejects.toMatchObject({ status: 403 });
  await expect(admin.call(ticketApi.close, { params })).rejects.toMatchObject({ status: 409 });
  const tries = await Promise.allSettled([rate(1), rate(2), rate(3)]);
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('an unrated ticket closes 7 days after it is done, with or without the sweep', async () => {
  const { admin, resident, send } = await office();
  const params = await send();
  await world.advance(DAY);
  await admin.call(ticketApi.finish, { params });
  await world.advance(7 * DAY - MINUTE);
  expect((await resident.call(ticketApi.get, { params })).status).toBe('done');
  expect(await board(admin, { stage: 'done' })).toEqual([params.id]);

  const phone = await world.listen(resident);
  const sweeps = vi.spyOn(world.server.sweeps, 'run').mockResolvedValue();
  await world.advance(MINUTE);
  const unswept = await resident.call(ticketApi.get, { params });
  expect(unswept).toMatchObject({ status: 'closed', rating: null });
  expect((await resident.call(ticketApi.list)).items[0].status).toBe('closed');
  expect(await board(admin, { stage: 'done' })).toEqual([]);
  expect(await board(admin, { stage: 'closed' })).toEqual([params.id]);
  expect(await statusOf(resident, ticketApi.rate, { params, body: { rating: 5 } })).toBe(409);

  sweeps.mockRestore();
  await Promise.all([world.advance(1), world.advance(1)]);
  expect(await resident.call(ticketApi.get, { params })).toEqual(unswept);
  await expect.poll(() => phone.named('ticket:update')).toMatchObject([{ status: 'closed' }]);
});

test('work that is sent back does not close on its old date', async () => {
  const { resident, worker, send, assign } = await office();
  const params = await send();
  await worker.call(ticketApi.finish, { params });
  await assign(params);
  await world.advance(8 * DAY);
  expect(await resident.call(ticketApi.get, { params })).toMatchObject({
    status: 'assigned',
    closesAt: null,
  });
});

test('a complaint is seen only by its sender, managers and whoever it is assigned to', async () => {
  const { estate, admin, resident, neighbor, worker, guard, send, assign } = await office();
  const relative = await world.member(estate, { role: 'family', unitId: resident.unitId });
  const guardsPhone = await world.listen(guard);
  const photo = { id: await upload(resident) };
  const params = await send({ kind: 'complaint', category: 'security', photos: [photo.id] });
  const reach = async who => [
    await statusOf(who, ticketApi.get, { params }),
    await statusOf(who, photoApi.download, { params: photo }),
  ];
  for (const who of [neighbor, relative, guard, worker]) expect(await reach(who)).toEqual([404, 404]);
  expect(await statusOf(guard, ticketApi.start, { params })).toBe(404);
  expect(await statusOf(guard, ticketApi.reply, { params, body: { text: 'Hello' } })).toBe(404);
  expect(await reach(admin)).toEqual([200, 200]);
  expect([await board(admin, { desk: 'feedback' }), await board(admin)]).toEqual([[params.id], []]);

  await assign(params);
  expect(await reach(worker)).toEqual([200, 200]);
  expect(await board(worker, { desk: 'feedback' })).toEqual([params.id]);
  expect(await board(guard, { desk: 'feedback' })).toEqual([]);
  expect(await reach(guard)).toEqual([404, 404]);

  await assign(params, await world.staff(estate, 'manager'));
  expect(await reach(worker)).toEqual([404, 404]);
  expect(guardsPhone.named('ticket:update')).toEqual([]);
});

test('of two workers who take a free job at once, one gets it', async () => {
  const { worker, guard, send } = await office();
  const params = await send();
  const statuses = await Promise.all([worker, guard].map(who => statusOf(who, ticketApi.start, { params })));
  expect([...statuses].sort()).toEqual([200, 403]);
  const winner = statuses[0] === 200 ? worker : guard;
  expect((await worker.call(ticketApi.get, { params })).assigneeId).toBe(winner.userId);
});

test('only this community’s workers can be assigned, and another community finds nothing', async () => {
  const { estate, admin, neighbor, send, assign } = await office();
  const params = await send();
  const other = await world.estate();
  const outsider = await world.staff(other, 'maintenance');
  for (const who of [neighbor, outsider, await world.staff(estate, 'finance')])
    await expect(assign(params, who)).rejects.toMatchObject({ status: 400 });
  const { items } = await admin.call(ticketApi.workers);
  expect(items.map(({ title }) => title).sort()).toEqual(['admin', 'guard', 'maintenance']);
  for (const route of [ticketApi.get, ticketApi.finish, ticketApi.close])
    expect(await statusOf(other.admin, route, { params })).toBe(404);
});

test('replies form one thread, a retry adds nothing, and a closed ticket takes none', async () => {
  const { admin, resident, send } = await office();
  const params = await send({ kind: 'praise' });
  const body = { text: '谢谢 <b>您</b>', requestId: 'once' };
  await Promise.all([1, 2, 3].map(() => admin.call(ticketApi.reply, { params, body })));
  const { replies } = await resident.call(ticketApi.reply, { params, body: { text: 'Welcome' } });
  expect(replies).toMatchObject([{ text: body.text }, { by: resident.userId, text: 'Welcome' }]);
  expect((await titlesIn(resident)).filter(title => title === 'The office has replied')).toHaveLength(1);
  await admin.call(ticketApi.close, { params });
  expect(await statusOf(resident, ticketApi.reply, { params, body: { text: 'More' } })).toBe(409);
});

test('a resident who has used up their replies does not silence the office', async () => {
  const { admin, resident, send } = await office();
  const request = { params: await send(), body: { text: 'Again' } };
  await Promise.all(
    Array.from({ length: MAX_TICKET_REPLIES }, () => resident.call(ticketApi.reply, request)),
  );
  await expect(resident.call(ticketApi.reply, request)).rejects.toMatchObject({ code: 'too_many_replies' });
  expect(await statusOf(admin, ticketApi.reply, request)).toBe(200);
});

test('a retried submit makes one ticket, and the open limit holds under a rush', async () => {
  const { resident, send } = await office();
  const retries = await Promise.all([1, 2, 3].map(() => send({ requestId: 'same' })));
  expect(new Set(retries.map(({ id }) => id)).size).toBe(1);
  await Promise.allSettled(Array.from({ length: MAX_OPEN_TICKETS + 5 }, () => send()));
  expect((await resident.call(ticketApi.list)).items).toHaveLength(MAX_OPEN_TICKETS);
  await expect(send()).rejects.toMatchObject({ code: 'too_many_tickets' });
  await resident.call(ticketApi.withdraw, { params: retries[0] });
  expect((await send()).status).toBe('submitted');
});

test('a ticket takes six of the sender’s own photos, at their own home', async () => {
  const { resident, neighbor, send } = await office();
  const photos = await Promise.all(Array.from({ length: 7 }, () => upload(resident)));
  await expect(send({ photos })).rejects.toThrow('At most 6');
  await expect(send({ photos: [await upload(neighbor)] })).rejects.toMatchObject({ code: 'photo_missing' });
  await expect(send({ unitId: neighbor.unitId })).rejects.toMatchObject({ status: 403 });
  await expect(send({ text: '  ' })).rejects.toMatchObject({ status: 400 });
  expect((await send({ photos: photos.slice(1) })).photos).toHaveLength(6);
});

test('the board pages through every stage without a gap or a repeat', async () => {
  const { admin, send } = await office();
  const ids = [];
  for (let count = 0; count < 3; count += 1) ids.push((await send()).id);
  for (const stage of ['open', 'done'] as const) {
    const first = await admin.call(ticketApi.board, { query: { stage, limit: 2 } });
    const rest = await board(admin, { stage, cursor: first.next });
    expect([...first.items.map(({ id }) => id), ...rest]).toEqual([...ids].reverse());
    if (stage === 'open') for (const id of ids) await admin.call(ticketApi.finish, { params: { id } });
  }
});

test('a move-out closes what is open, and the next household sees none of it', async () => {
  const { estate, admin, resident, send } = await office();
  const params = await send();
  await admin.call(membershipApi.remove, { params: { id: resident.membershipId } });
  expect((await admin.call(ticketApi.get, { params })).status).toBe('closed');
  const next = await world.member(estate, { role: 'resident', unitId: resident.unitId });
  expect((await next.call(ticketApi.list)).items).toEqual([]);
  expect(await statusOf(next, ticketApi.get, { params })).toBe(404);
});

test('the jobs of a worker who leaves or changes post go back on the board', async () => {
  const { admin, resident, worker, guard, send, assign } = await office();
  const jobs = [await assign(await send(), worker), await assign(await send(), guard)];
  await worker.call(ticketApi.reply, { params: jobs[0], body: { text: 'Tomorrow' } });
  await worker.call(profileApi.deleteAccount);
  await admin.call(staffApi.update, { params: { id: guard.membershipId }, body: { title: 'finance' } });
  const after = await Promise.all(jobs.map(params => resident.call(ticketApi.get, { params })));
  expect(after).toMatchObject([
    { status: 'submitted', assigneeId: null, replies: [{ name: '', text: 'Tomorrow' }] },
    { status: 'submitted', assigneeId: null },
  ]);
});

test('deleting an account erases its tickets with their threads and photos', async () => {
  const { admin, resident, send, assign } = await office();
  const photo = { id: await upload(resident) };
  const params = await assign(await send({ photos: [photo.id] }));
  await admin.call(ticketApi.reply, { params, body: { text: 'On our way' } });
  await resident.call(profileApi.deleteAccount);
  expect(await statusOf(admin, ticketApi.get, { params })).toBe(404);
  expect(await statusOf(admin, photoApi.download, { params: photo })).toBe(404);
  for (const table of ['ticketSteps', 'ticketReplies'] as const) {
    const rows = world.server.store.read.selectFrom(table).select('id').where('ticketId', '=', params.id);
    expect(await rows.execute()).toEqual([]);
  }
});
