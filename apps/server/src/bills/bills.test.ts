import { profileApi } from '@smart-community/core/accounts/profile';
import { billApi, billLimits, paymentMethodApi } from '@smart-community/core/bills/api';
import { nextPeriod } from '@smart-community/core/bills/period';
import { doorApi } from '@smart-community/core/doors/api';
import { photoApi } from '@smart-community/core/files/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { householdApi } from '@smart-community/core/people/households';
import { moveOutApi } from '@smart-community/core/people/move-out';
import { unitApi } from '@smart-community/core/people/units';
import { DAY } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { issueBill, thisPeriod } from '../../../../testing/bills';
import { useWorld } from '../../../../testing/use-world';
import { drawPhoto } from '../../../../testing/world';

const world = useWorld();
const total = async who => (await who.call(billApi.total)).amountCents;
const items = async (who, query = {}) =>
  (await who.call(billApi.list, { query })).items.map(({ item }) => item).sort();
const titles = async who => (await who.call(inboxApi.list)).items.map(({ title }) => title.en);
const moveOut = (admin, { membershipId }) =>
  admin.call(moveOutApi.carryOut, { params: { id: membershipId }, body: {} });
const reason = { reason: 'Not received' };

test('acceptance check 8: a claimed bill counts until staff mark it paid, and never closes a door', async () => {
  const estate = await world.estate();
  const [resident, neighbour] = estate.residents;
  const finance = await world.staff(estate, 'finance');
  const params = await issueBill(world, finance, resident.unitId);
  expect(params).toMatchObject({ currency: 'CNY', status: 'unpaid', paidAt: null, owedBy: 'current' });
  await resident.call(doorApi.unlock, { params: { id: estate.gateId }, body: {} });
  await expect(neighbour.call(billApi.claim, { params, body: {} })).rejects.toThrow('404');
  await expect(neighbour.call(billApi.get, { params })).rejects.toThrow('404');
  expect([await items(neighbour), await items(await world.staff(estate, 'guard'))]).toEqual([[], []]);

  const claims = [1, 2].map(() => resident.call(billApi.claim, { params, body: { note: 'By transfer' } }));
  expect(await Promise.all(claims)).toMatchObject([{ status: 'claimed' }, { status: 'claimed' }]);
  expect(await titles(finance)).toEqual(['A payment awaits confirmation']);
  expect(await resident.call(billApi.total)).toEqual({ amountCents: 12000, unpaid: 0, claimed: 1, paid: 0 });
  await expect(resident.call(billApi.paid, { params })).rejects.toThrow('403');

  const { named } = await world.listen(resident);
  expect(await finance.call(billApi.paid, { params })).toMatchObject({
    status: 'paid',
    paidAt: expect.any(String),
  });
  expect(await total(resident)).toBe(0);
  await expect.poll(() => named('stale').flatMap(({ paths }) => paths)).toContain(billApi.total.path);
  await expect(resident.call(billApi.claim, { params, body: {} })).rejects.toThrow('bill_paid');
});

test('staff turn down a claim, correct, void and reissue, and a paid bill changes only by being reopened', async () => {
  const { admin, residents } = await world.estate({ units: 1 });
  const [resident] = residents;
  const params = await issueBill(world, admin, resident.unitId);
  const correct = () => admin.call(billApi.update, { params, body: { ...params, amountCents: 9000 } });
  await resident.call(billApi.claim, { params, body: {} });
  await expect(correct()).rejects.toThrow('bill_claimed');
  expect(await admin.call(billApi.reject, { params, body: reason })).toMatchObject({
    status: 'unpaid',
    claimedAt: null,
    officeNote: 'Not received',
  });
  expect(await titles(resident)).toContain('Your payment was not confirmed');
  await correct();
  expect(await total(resident)).toBe(9000);

  await admin.call(billApi.paid, { params });
  await expect(correct()).rejects.toThrow('bill_paid');
  await expect(admin.call(billApi.void, { params, body: reason })).rejects.toThrow('bill_paid');
  await admin.call(billApi.reopen, { params, body: reason });
  await admin.call(billApi.void, { params, body: reason });
  expect([await total(resident), await items(resident), await items(admin, { status: 'void' })]).toEqual([
    0,
    [],
    ['Management fee'],
  ]);
  await issueBill(world, admin, resident.unitId);
  expect(await total(resident)).toBe(12000);
});

test('of several decisions at once on one claim, one counts', async () => {
  const { admin, residents } = await world.estate({ units: 1 });
  const params = await issueBill(world, admin, residents[0].unitId);
  await residents[0].call(billApi.claim, { params, body: {} });
  const replies = await Promise.all(
    [1, 2, 3].map(() => admin.fetch(billApi.reject, { params, body: reason })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('a retried create makes one bill, and another community reaches neither bill nor unit', async () => {
  const [{ admin, residents }, other] = [await world.estate(), await world.estate()];
  const { unitId } = residents[0];
  const [first, second] = await Promise.all(
    [1, 2].map(() => issueBill(world, admin, unitId, { requestId: 'one' })),
  );
  expect(second.id).toBe(first.id);
  await expect(issueBill(world, admin, unitId, { item: 'management  FEE' })).rejects.toThrow('bill_exists');
  await expect(issueBill(world, admin, unitId, { item: 'Water', amountCents: 0 })).rejects.toThrow(
    'more than zero',
  );
  await expect(issueBill(world, other.admin, unitId)).rejects.toThrow('404');
  await expect(items(other.admin, { unitId })).rejects.toThrow('404');
  await expect(other.admin.call(billApi.paid, { params: first })).rejects.toThrow('404');
  expect([await items(admin), await items(other.admin), await items(admin, { mine: 'true' })]).toEqual([
    ['Management fee'],
    [],
    [],
  ]);
});

test('arrears stay with those who left, also when billed late, and a buyer sees none of them', async () => {
  const estate = await world.estate();
  const { admin } = estate;
  const [{ unitId }, neighbour] = estate.residents;
  await moveOut(admin, estate.residents[0]);
  await world.advance(62 * DAY);
  const address = 'seller@example.com';
  const seller = await world.member(estate, {
    role: 'resident',
    tenure: 'owner',
    unitId,
    address,
    name: 'Seller',
  });
  const theirPeriod = thisPeriod(world);
  const params = await issueBill(world, admin, unitId);
  await world.advance(62 * DAY);
  const buyer = await world.member(estate, {
    role: 'resident',
    tenure: 'owner',
    unitId,
    livesHere: 0 as never,
  });
  await moveOut(admin, seller);
  expect(await titles(seller)).toContain('Bills are unpaid after a move-out');
  await buyer.call(householdApi.moveBack, { params: { id: unitId } });

  await issueBill(world, admin, unitId, { item: 'Late water', period: theirPeriod });
  await issueBill(world, admin, unitId, { item: 'Next month', period: nextPeriod(thisPeriod(world)) });
  expect([await items(buyer), await total(buyer)]).toEqual([['Next month'], 12000]);
  await expect(buyer.call(billApi.get, { params })).rejects.toThrow('404');
  expect(await admin.call(billApi.get, { params })).toMatchObject({ owedBy: 'former', debtors: ['Seller'] });

  await world.member(estate, { role: 'resident', tenure: 'tenant', unitId: neighbour.unitId, address });
  expect(await items(seller)).toEqual(['Late water', 'Management fee']);
});

test('an owner sees their tenants’ bills and the vacant months, and tenants only their own', async () => {
  const estate = await world.estate({ units: 1 });
  const { admin } = estate;
  const [owner] = estate.residents;
  const { unitId } = owner;
  const rent = () => world.member(estate, { role: 'resident', tenure: 'tenant', unitId });
  await issueBill(world, admin, unitId, { item: 'Owner' });
  const tenant = await rent();
  await owner.call(householdApi.letHome, {
    params: { id: unitId },
    body: { headId: tenant.membershipId, stayingIds: [], leavingIds: [] },
  });
  await world.advance(62 * DAY);
  await issueBill(world, admin, unitId, { item: 'Tenant' });
  expect(await items(tenant)).toEqual(['Tenant']);
  await moveOut(admin, tenant);
  await world.advance(62 * DAY);
  const vacant = await issueBill(world, admin, unitId, { item: 'Vacant' });
  expect(vacant.owedBy).toBe('vacant');
  await world.advance(62 * DAY);
  expect(await items(await rent())).toEqual([]);
  expect([await items(owner), await total(owner)]).toEqual([['Owner', 'Tenant', 'Vacant'], 36000]);
  expect((await owner.call(billApi.claim, { params: vacant, body: {} })).status).toBe('claimed');
});

test('bills issued before anyone has joined go to the first household, and outlive a deleted account', async () => {
  const estate = await world.estate({ units: 1 });
  const { admin } = estate;
  const { id: unitId } = await admin.call(unitApi.create, { body: { building: '9', number: '901' } });
  const params = await issueBill(world, admin, unitId, { period: '2020-01' });
  const tenant = await world.member(estate, { role: 'resident', tenure: 'tenant', unitId });
  await tenant.call(billApi.claim, { params, body: { note: 'From my card 6222' } });
  await tenant.call(profileApi.deleteAccount);
  expect(await admin.call(billApi.get, { params })).toMatchObject({
    status: 'claimed',
    claimNote: '',
    debtors: [],
    owedBy: 'former',
  });
});

test('the office keeps a limited list of payment methods, whose pictures only members see', async () => {
  const [{ admin, residents }, other] = [await world.estate(), await world.estate()];
  const photo = await admin.call(photoApi.upload, { upload: await drawPhoto() });
  const body = { name: 'WeChat Pay', instructions: 'Scan the code', photoId: photo.id, requestId: 'one' };
  const params = await admin.call(paymentMethodApi.create, { body });
  await admin.call(paymentMethodApi.create, { body });
  expect((await residents[0].call(paymentMethodApi.list)).items).toEqual([params]);
  const seen = async who => (await who.fetch(photoApi.download, { params: photo })).status;
  expect([await seen(residents[0]), await seen(other.residents[0])]).toEqual([200, 404]);
  await expect(other.admin.call(paymentMethodApi.update, { params, body })).rejects.toThrow('404');
  await admin.call(paymentMethodApi.update, { params, body: { ...body, photoId: null } });
  expect(await seen(residents[0])).toBe(404);

  const add = () =>
    admin.call(paymentMethodApi.create, { body: { name: 'Cash', instructions: 'At the desk' } });
  for (let count = 1; count < billLimits.paymentMethods; count += 1) await add();
  await expect(add()).rejects.toThrow('too_many_payment_methods');
  await admin.call(paymentMethodApi.remove, { params });
  await add();
});
