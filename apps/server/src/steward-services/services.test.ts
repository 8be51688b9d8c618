import { profileApi } from '@smart-community/core/accounts/profile';
import { inboxApi } from '@smart-community/core/inbox/api';
import { householdApi } from '@smart-community/core/people/households';
import { membershipApi } from '@smart-community/core/people/memberships';
import { serviceItemApi, serviceOrderApi } from '@smart-community/core/steward-services/api';
import { MAX_OPEN_ORDERS, MAX_SERVICE_ITEMS } from '@smart-community/core/steward-services/rules';
import { assignmentApi } from '@smart-community/core/steward/assignments';
import { addDays, DAY, instantAt, localTime, toIso } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const ZONE = 'Asia/Shanghai';
const refusal = (code: string) => expect.objectContaining({ code });
const slotIn = (days: number, hour = 9) =>
  toIso(instantAt(addDays(localTime(world.now(), ZONE).date, days), hour * 60, ZONE));
const move = (staff, { id }, status) =>
  staff.call(serviceOrderApi.move, { params: { id }, body: { status } });
const board = async (staff, status = 'requested') =>
  (await staff.call(serviceOrderApi.board, { query: { status } })).items;
const bell = async who => (await who.call(inboxApi.list)).items.map(({ title }) => title.en);

async function withCleaning() {
  const estate = await world.estate();
  const { admin, residents } = estate;
  const item = await admin.call(serviceItemApi.create, { body: { name: 'Cleaning', priceCents: 12050 } });
  const order = (more = {}) =>
    residents[0].call(serviceOrderApi.create, { body: { itemId: item.id, slot: slotIn(2), ...more } });
  return { estate, admin, item, order, resident: residents[0], neighbor: residents[1] };
}

test('an order goes requested, accepted, done, and nowhere else', async () => {
  const { admin, order, resident } = await withCleaning();
  const made = await order();
  expect(made).toMatchObject({ status: 'requested', userId: resident.userId, slot: slotIn(2) });
  expect(await bell(admin)).toContain('New service order');
  await expect(move(admin, made, 'done')).rejects.toEqual(refusal('wrong_order_state'));
  await expect(move(resident, made, 'accepted')).rejects.toEqual(refusal('not_allowed'));
  await move(admin, made, 'accepted');
  await move(admin, made, 'done');
  await expect(move(admin, made, 'cancelled')).rejects.toEqual(refusal('wrong_order_state'));
  await expect(resident.call(serviceOrderApi.cancel, { params: made })).rejects.toEqual(
    refusal('wrong_order_state'),
  );
  expect(await bell(resident)).toEqual(
    expect.arrayContaining(['Service order accepted', 'Service order done']),
  );
});

test('of finishing and cancelling at once, one wins', async () => {
  const { admin, order, resident } = await withCleaning();
  const made = await move(admin, await order(), 'accepted');
  const tries = await Promise.allSettled([
    move(admin, made, 'done'),
    resident.call(serviceOrderApi.cancel, { params: made }),
  ]);
  expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a slot is a coming whole hour of the working day, within 30 days', async () => {
  const { order } = await withCleaning();
  for (const slot of [
    slotIn(-1),
    slotIn(2, 7),
    slotIn(2, 20),
    slotIn(2, 9.5),
    slotIn(32),
    '9999-12-31T23:59:59Z',
  ])
    await expect(order({ slot })).rejects.toEqual(refusal('invalid_input'));
  for (const slot of [slotIn(2, 8), slotIn(30, 19)]) expect((await order({ slot })).slot).toBe(slot);
});

test('a resident cancels only their own order, and an accepted one only before its slot', async () => {
  const { admin, order, resident, neighbor } = await withCleaning();
  const [early, late] = [await order(), await order()];
  for (const made of [early, late]) await move(admin, made, 'accepted');
  const cancel = (who, params) => who.call(serviceOrderApi.cancel, { params });
  await expect(cancel(neighbor, early)).rejects.toEqual(refusal('not_found'));
  expect((await cancel(resident, early)).status).toBe('cancelled');
  await world.advance(3 * DAY);
  await expect(cancel(resident, late)).rejects.toEqual(refusal('order_begun'));
});

test('an order keeps its price, and a changed or withdrawn service is refused', async () => {
  const { admin, item, order, resident } = await withCleaning();
  await order({ priceCents: 12050 });
  await admin.call(serviceItemApi.update, { params: item, body: { name: 'Deep clean', priceCents: 20000 } });
  await expect(order({ priceCents: 12050 })).rejects.toEqual(refusal('price_changed'));
  await admin.call(serviceItemApi.remove, { params: item });
  await expect(order()).rejects.toEqual(refusal('service_withdrawn'));
  await expect(order({ itemId: (await withCleaning()).item.id })).rejects.toEqual(refusal('not_found'));
  expect((await resident.call(serviceItemApi.list)).items).toEqual([]);
  expect((await resident.call(serviceOrderApi.mine)).items).toMatchObject([
    { name: 'Cleaning', priceCents: 12050 },
  ]);
});

test('a retried order is stored once, and racing orders stop at the limit', async () => {
  const { admin, order } = await withCleaning();
  await Promise.all([1, 2, 3].map(() => order({ requestId: 'same' })));
  expect(await board(admin)).toHaveLength(1);
  await Promise.allSettled(Array.from({ length: 25 }, () => order()));
  expect(await board(admin)).toHaveLength(MAX_OPEN_ORDERS);
  await expect(order()).rejects.toEqual(refusal('too_many_orders'));
});

test('a retried service is added once, and the catalogue has a limit', async () => {
  const { admin } = await withCleaning();
  const add = (index: number) =>
    admin.call(serviceItemApi.create, { body: { name: 'Help', priceCents: 0, requestId: `try ${index}` } });
  await Promise.all(Array.from({ length: MAX_SERVICE_ITEMS }, (_, index) => add(index || 1)));
  await expect(add(0)).rejects.toEqual(refusal('catalogue_full'));
});

test('a steward handles their own homes’ orders, and open ones follow a reassignment', async () => {
  const { estate, admin, order } = await withCleaning();
  const [first, second] = [await world.staff(estate, 'guard'), await world.staff(estate, 'maintenance')];
  const assign = ({ userId }) =>
    admin.call(assignmentApi.assign, { body: { staffId: userId, building: '1' } });
  await assign(first);
  const made = await order();
  expect(await bell(first)).toContain('New service order');
  expect(await board(second)).toEqual([]);
  await expect(move(second, made, 'accepted')).rejects.toEqual(refusal('not_found'));
  await move(first, made, 'accepted');
  await assign(second);
  expect(await board(first, 'accepted')).toEqual([]);
  expect((await move(second, made, 'done')).status).toBe('done');
});

test('a move-out cancels open orders and hides them from the next household, and deletion erases them', async () => {
  const { estate, admin, order, resident } = await withCleaning();
  await order();
  await admin.call(membershipApi.remove, { params: { id: resident.membershipId }, body: {} });
  const next = await world.member(estate, { role: 'resident', tenure: 'owner', unitId: resident.unitId });
  expect((await next.call(serviceOrderApi.mine)).items).toEqual([]);
  expect(await board(admin, 'cancelled')).toHaveLength(1);
  await resident.call(profileApi.deleteAccount);
  expect(await board(admin, 'cancelled')).toEqual([]);
});

test('an owner who lets the home loses its open orders, and cannot order for it', async () => {
  const { estate, order, resident } = await withCleaning();
  await order();
  const tenant = await world.member(estate, { role: 'resident', tenure: 'tenant', unitId: resident.unitId });
  await resident.call(householdApi.letHome, {
    params: { id: resident.unitId },
    body: { headId: tenant.membershipId, stayingIds: [], leavingIds: [] },
  });
  expect((await resident.call(serviceOrderApi.mine)).items).toMatchObject([{ status: 'cancelled' }]);
  await expect(order()).rejects.toEqual(refusal('not_living_here'));
});
