import { profileApi } from '@smart-community/core/accounts/profile';
import { inboxApi } from '@smart-community/core/inbox/api';
import { passApi } from '@smart-community/core/passes/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { DAY, HOUR, toIso } from '@smart-community/core/time';
import { MAX_VEHICLES, vehicleApi } from '@smart-community/core/vehicles/api';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const car = (plate: string, more = {}) => ({ plate, model: 'Sedan', color: 'White', ...more });

async function gatehouse() {
  const estate = await world.estate();
  const [owner, neighbor] = estate.residents;
  const guard = await world.staff(estate, 'guard');
  return {
    ...{ estate, admin: estate.admin, owner, neighbor, guard },
    add: (plate: string, who = owner, more = {}) => who.call(vehicleApi.create, { body: car(plate, more) }),
    approve: ({ id, plate }) => estate.admin.call(vehicleApi.approve, { params: { id }, body: { plate } }),
    lookUp: (search: string) => guard.call(vehicleApi.lookUp, { query: { search } }),
  };
}

test('approval outlasts a new color or spelling, but not a new plate', async () => {
  const { admin, owner, add, approve } = await gatehouse();
  const params = await add(' 沪a·１2345 ');
  expect(params).toMatchObject({ plate: '沪A12345', status: 'pending', userId: owner.userId });
  expect((await admin.call(vehicleApi.register)).items).toEqual([params]);
  expect((await approve(params)).status).toBe('approved');
  const change = body => owner.call(vehicleApi.update, { params, body });
  expect(await change(car('沪A-I2345', { color: 'Red' }))).toMatchObject({
    status: 'approved',
    color: 'Red',
  });
  expect(await change(car('沪AD12345'))).toMatchObject({ status: 'pending' });
  await expect(approve(params)).rejects.toMatchObject({ code: 'plate_changed' });
  await owner.call(vehicleApi.remove, { params });
  expect((await owner.call(vehicleApi.list)).items).toEqual([]);
});

test('a plate is added once per person, and approved for one person even in a race', async () => {
  const { neighbor, add, approve } = await gatehouse();
  const claims = [await add('京B54321'), await add('京B54321', neighbor)];
  await expect(add('京b 54321')).rejects.toMatchObject({ code: 'plate_exists' });
  const tries = await Promise.allSettled(claims.map(approve));
  expect(tries.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'plate_taken' } },
  ]);
});

test('a retry makes one vehicle, and the limit holds under a rush', async () => {
  const { owner, add } = await gatehouse();
  const retries = await Promise.all([1, 2, 3].map(() => add('沪A00000', owner, { requestId: 'same' })));
  expect(new Set(retries.map(({ id }) => id)).size).toBe(1);
  await Promise.allSettled(Array.from({ length: 9 }, (_, index) => add(`沪B0000${index}`)));
  expect((await owner.call(vehicleApi.list)).items).toHaveLength(MAX_VEHICLES);
  await expect(add('沪C11111')).rejects.toMatchObject({ code: 'too_many_vehicles' });
});

test('only its owner changes a vehicle, and only this community’s managers decide on it', async () => {
  const { neighbor, guard, owner, add } = await gatehouse();
  const request = { params: await add('沪A12345'), body: car('沪A12345') };
  const { admin: outsider } = await world.estate();
  for (const [who, route, status] of [
    [neighbor, vehicleApi.update, 404],
    [neighbor, vehicleApi.remove, 404],
    [owner, vehicleApi.approve, 403],
    [guard, vehicleApi.approve, 403],
    [outsider, vehicleApi.approve, 404],
    [outsider, vehicleApi.refuse, 404],
  ])
    expect((await who.fetch(route, request)).status).toBe(status);
  const query = { search: '12345' };
  expect((await neighbor.fetch(vehicleApi.lookUp, { query })).status).toBe(403);
  expect((await outsider.call(vehicleApi.lookUp, { query })).vehicles).toEqual([]);
});

test('an owner whose vehicle is turned down is told why', async () => {
  const { admin, owner, add } = await gatehouse();
  await admin.call(vehicleApi.refuse, { params: await add('沪A12345'), body: { reason: 'No space left' } });
  expect((await owner.call(vehicleApi.list)).items).toEqual([]);
  expect((await owner.call(inboxApi.list)).items[0].body.en).toBe('沪A·12345 · No space left');
});

test('a guard finds vehicles and visitor passes by any part of a plate, and never a pass’s code', async () => {
  const { estate, admin, owner, neighbor, add, approve, lookUp } = await gatehouse();
  await add('沪A10234');
  await approve(await add('浙BF10234', neighbor));
  const invite = (visitorName: string, from: number, plate = '苏e·1o234') =>
    owner.call(passApi.create, {
      body: {
        ...{ visitorName, plate, doorIds: [estate.gateId] },
        ...{ validFrom: toIso(world.now() + from), validTo: toIso(world.now() + from + 2 * HOUR) },
      },
    });
  const { code, pin } = await invite('Now', 0);
  await invite('Later', 5 * HOUR);
  await invite('Next week', 7 * DAY);
  await invite('Another car', 0, '苏E99999');
  await owner.call(passApi.revoke, { params: await invite('Revoked', -HOUR) });

  const found = await lookUp('io234');
  expect(found.vehicles.map(({ status }) => status)).toEqual(['approved', 'pending']);
  expect(found.passes).toMatchObject([
    { visitorName: 'Now', plate: '苏E10234', worksNow: true, unit: { building: '1', number: '1' } },
    { visitorName: 'Later', worksNow: false, status: 'active' },
    { visitorName: 'Revoked', worksNow: false, status: 'revoked' },
  ]);
  expect(found.passes.flatMap(Object.values).filter(value => value === code || value === pin)).toEqual([]);
  const searched = await admin.call(vehicleApi.register, { query: { status: 'approved', search: '浙b f' } });
  expect(searched.items).toHaveLength(1);
  expect(await lookUp('%%%')).toEqual({ vehicles: [], passes: [], hasMore: false });
  await expect(lookUp('沪 A')).rejects.toThrow('at least 3');

  await world.advance(2 * HOUR);
  expect((await lookUp('苏E10234')).passes.filter(({ worksNow }) => worksNow)).toEqual([]);
});

test('moving out and deleting an account each take the vehicles off the register', async () => {
  const { admin, owner, neighbor, add, approve, lookUp } = await gatehouse();
  await approve(await add('沪A77701'));
  await approve(await add('沪A77702', neighbor));
  await admin.call(membershipApi.remove, { params: { id: owner.membershipId } });
  expect((await lookUp('777')).vehicles).toMatchObject([{ plate: '沪A77702' }]);
  await neighbor.call(profileApi.deleteAccount);
  expect((await lookUp('777')).vehicles).toEqual([]);
});
