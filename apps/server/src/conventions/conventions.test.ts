import { profileApi } from '@smart-community/core/accounts/profile';
import { conventionApi } from '@smart-community/core/conventions/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const publish = (admin, more = {}) =>
  admin.call(conventionApi.publish, { body: { body: 'Be *quiet*<script>1</script>', ...more } });
const versionsOf = async person =>
  (await person.call(conventionApi.list)).items.map(({ version, acknowledgedAt }) => [
    version,
    acknowledgedAt !== null,
  ]);

test('each version is acknowledged apart, once, and only while it is in force', async () => {
  const {
    admin,
    residents: [one, other],
  } = await world.estate();
  const first = await publish(admin);
  expect(await one.call(conventionApi.get, { params: first })).toMatchObject({
    body: '<p>Be <em>quiet</em></p>',
    source: null,
    isCurrent: true,
    acknowledgements: null,
  });
  const acks = await Promise.all([1, 2].map(() => one.call(conventionApi.acknowledge, { params: first })));
  expect(acks).toEqual([1, 2].map(() => ({ userId: one.userId, version: 1 })));
  await publish(admin);
  expect(await versionsOf(one)).toEqual([
    [2, false],
    [1, true],
  ]);
  await expect(other.call(conventionApi.acknowledge, { params: first })).rejects.toMatchObject({
    code: 'convention_replaced',
  });
  expect(await admin.call(conventionApi.get, { params: first })).toMatchObject({
    isCurrent: false,
    acknowledgements: 1,
  });
});

test('racing editors get numbers of their own, and a retry gets none', async () => {
  const { admin } = await world.estate();
  const made = await Promise.all(
    ['a', 'b', 'c', 'a', 'b', 'a'].map(requestId => publish(admin, { requestId })),
  );
  expect(new Set(made.map(({ id }) => id)).size).toBe(3);
  expect((await versionsOf(admin)).map(([version]) => version)).toEqual([3, 2, 1]);
});

test('withdrawing puts the version before back in force, and frees no number', async () => {
  const {
    admin,
    residents: [one],
  } = await world.estate();
  const [first, second] = [await publish(admin), await publish(admin)];
  await one.call(conventionApi.acknowledge, { params: second });
  await admin.call(conventionApi.withdraw, { params: second });
  expect((await one.fetch(conventionApi.get, { params: second })).status).toBe(404);
  expect((await one.call(conventionApi.get, { params: first })).isCurrent).toBe(true);
  await publish(admin);
  expect(await versionsOf(one)).toEqual([
    [3, false],
    [1, false],
  ]);
});

test('residents cannot publish, and another community has its own numbers and no way in', async () => {
  const [estate, elsewhere] = [await world.estate(), await world.estate()];
  const params = await publish(estate.admin);
  await expect(publish(estate.residents[0])).rejects.toMatchObject({ status: 403 });
  expect((await publish(elsewhere.admin)).version).toBe(1);
  for (const route of [conventionApi.get, conventionApi.acknowledge, conventionApi.withdraw])
    expect((await elsewhere.admin.fetch(route, { params })).status).toBe(404);
});

test('the next household acknowledges for itself, and a deleted account’s acknowledgement goes', async () => {
  const estate = await world.estate();
  const {
    admin,
    residents: [leaver],
  } = estate;
  const params = await publish(admin);
  await leaver.call(conventionApi.acknowledge, { params });
  await admin.call(membershipApi.remove, { params: { id: leaver.membershipId } });
  expect(await versionsOf(await world.member(estate, { role: 'resident', unitId: leaver.unitId }))).toEqual([
    [1, false],
  ]);
  await leaver.call(profileApi.deleteAccount);
  expect((await admin.call(conventionApi.get, { params })).acknowledgements).toBe(0);
});
