import { profileApi } from '@smart-community/core/accounts/profile';
import { alertApi } from '@smart-community/core/care/alerts';
import { guardianApi, MAX_WARDS } from '@smart-community/core/care/guardians';
import { doorApi } from '@smart-community/core/doors/api';
import { deskApi } from '@smart-community/core/doors/desk';
import { householdApi } from '@smart-community/core/people/households';
import { membershipApi } from '@smart-community/core/people/memberships';
import { HOUR, MINUTE } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { linked } from '../../../../testing/sensors';
import { useWorld } from '../../../../testing/use-world';
import { findSilences } from './watches';

const world = useWorld();

const alertsOf = async who => (await who.call(alertApi.list)).items;
const linksOf = async who => (await who.call(guardianApi.list)).items;
const open = (who, id: string) => who.call(doorApi.unlock, { params: { id }, body: {} });
const ask = (guardian, body) => guardian.call(guardianApi.create, { body: { silenceHours: 6, ...body } });

// First in the file, since a restart sets the stand-in's clock back to the real time.
test('acceptance check 10: six hours without access alert the guardian once, across restarts', async () => {
  const [guardian, ward] = (await world.estate()).residents;
  await linked(guardian, ward);
  await world.restart();
  const phone = await world.listen(guardian);
  await world.advance(6 * HOUR - 5 * MINUTE);
  expect(await alertsOf(guardian)).toEqual([]);
  await world.advance(5 * MINUTE);
  await expect.poll(() => phone.named('alert:new')).toMatchObject([{ type: 'no_access' }]);
  await world.restart();
  await world.advance(30 * HOUR);
  expect(await alertsOf(guardian)).toMatchObject([
    { type: 'no_access', subjectId: ward.userId, ackBy: null },
  ]);
  expect(await alertsOf(ward)).toEqual([]);
});

test('a ward’s export of their data says who watches over them', async () => {
  const [guardian, ward] = (await world.estate()).residents;
  await linked(guardian, ward);
  const { tables } = await (await ward.fetch(profileApi.exportData)).json();
  expect(tables.guardianLinks).toMatchObject([{ guardianId: guardian.userId }]);
  expect(tables.guardianLinks[0]).not.toHaveProperty('wardId');
});

test('any attempt restarts the silence, and each new silence gets its own alert', async () => {
  const {
    residents: [guardian, ward],
    gateId,
  } = await world.estate();
  const link = await linked(guardian, ward);
  await world.advance(5 * HOUR);
  await open(ward, gateId);
  await world.advance(5 * HOUR);
  await expect(open(ward, guardian.doorId)).rejects.toMatchObject({ status: 403 });
  await world.advance(5 * HOUR);
  expect(await alertsOf(guardian)).toEqual([]);
  await world.advance(HOUR);
  await guardian.call(guardianApi.update, { params: link, body: { silenceHours: 8 } });
  await world.advance(3 * HOUR);
  expect(await alertsOf(guardian)).toHaveLength(1);
  await open(ward, gateId);
  await world.advance(7 * HOUR);
  expect(await alertsOf(guardian)).toHaveLength(1);
  await world.faults({ uplinkDown: true });
  await world.advance(HOUR);
  expect(await alertsOf(guardian)).toMatchObject([{ gatewayOffline: true }, { gatewayOffline: false }]);
  const { items, next } = await guardian.call(alertApi.list, { query: { limit: 1 } });
  const rest = await guardian.call(alertApi.list, { query: { limit: 1, cursor: next } });
  expect([...items, ...rest.items]).toEqual(await alertsOf(guardian));
});

test('nothing is shown or timed before the ward accepts, and nothing is left once they end it', async () => {
  const {
    residents: [guardian, ward, neighbor],
    gateId,
    admin,
  } = await world.estate({ units: 3 });
  const params = await ask(guardian, { wardId: ward.userId });
  await open(ward, gateId);
  await world.advance(7 * HOUR);
  expect(await linksOf(guardian)).toMatchObject([{ status: 'pending', lastEvent: null }]);
  expect(await alertsOf(guardian)).toEqual([]);
  await expect(guardian.call(guardianApi.accept, { params })).rejects.toMatchObject({ status: 403 });
  for (const outsider of [neighbor, admin]) {
    for (const route of [guardianApi.accept, guardianApi.events, guardianApi.end])
      await expect(outsider.call(route, { params })).rejects.toMatchObject({ status: 404 });
  }
  await ward.call(guardianApi.accept, { params });
  await open(ward, ward.doorId);
  expect((await guardian.call(guardianApi.events, { params })).items).toMatchObject([{ result: 'ok' }]);
  expect(await linksOf(ward)).toMatchObject([
    { status: 'active', guardianId: guardian.userId, consentBy: ward.userId },
  ]);
  await world.advance(6 * HOUR);
  expect(await alertsOf(guardian)).toHaveLength(1);
  await ward.call(guardianApi.end, { params });
  expect([await linksOf(guardian), await alertsOf(guardian)]).toEqual([[], []]);
});

test('for a child with no account the head decides, and doors that a guard opens for them count', async () => {
  const estate = await world.estate();
  const [head] = estate.residents;
  const uncle = await world.member(estate, { role: 'family', unitId: head.unitId });
  const child = await head.call(householdApi.enrol, {
    params: { id: head.unitId },
    body: { name: 'Child', livesAs: 'family' },
  });
  expect(await ask(head, { wardId: child.userId })).toMatchObject({
    status: 'active',
    consentBy: head.userId,
  });
  const params = await ask(uncle, { wardId: child.userId });
  expect(params.status).toBe('pending');
  await head.call(guardianApi.accept, { params });
  await estate.admin.call(deskApi.assist, {
    params: { id: estate.gateId },
    body: { membershipId: child.id },
  });
  expect(await linksOf(uncle)).toMatchObject([{ consentBy: head.userId, lastEvent: { result: 'ok' } }]);
  const adult = await ask(head, { wardId: uncle.userId });
  await expect(head.call(guardianApi.accept, { params: adult })).rejects.toMatchObject({
    code: 'consent_not_yours',
  });
});

test('a request by address shows no name until it is accepted, and reaches only this community', async () => {
  const [estate, other] = [await world.estate(), await world.estate()];
  const [guardian, { unitId }] = estate.residents;
  const ward = await world.member(estate, { role: 'family', unitId, name: 'Mother' });
  const params = await ask(guardian, { to: ward.address.toUpperCase() });
  expect(params.wardName).toBe(ward.address.toUpperCase());
  await ward.call(guardianApi.accept, { params });
  expect(await linksOf(guardian)).toMatchObject([{ wardName: 'Mother' }]);
  await expect(ask(other.residents[0], { wardId: ward.userId })).rejects.toMatchObject({ status: 404 });
});

test('a request by address does not show whether that address is a member’s', async () => {
  const [estate, other] = [await world.estate(), await world.estate()];
  const [guardian, neighbor] = estate.residents;
  const [stranger] = other.residents;
  const replies = [];
  for (const to of [neighbor.email, stranger.email, 'nobody@example.com']) {
    const { id, wardName, ...rest } = await ask(guardian, { to });
    expect(wardName).toBe(to);
    replies.push(rest);
    await expect(ask(guardian, { to: to.toUpperCase() })).rejects.toMatchObject({ code: 'already_linked' });
    await expect(guardian.call(guardianApi.accept, { params: { id } })).rejects.toMatchObject({
      status: 403,
    });
  }
  expect(replies[0]).toMatchObject({ status: 'pending', wardId: null });
  expect(replies).toEqual([replies[0], replies[0], replies[0]]);
  expect([(await linksOf(neighbor)).length, (await linksOf(stranger)).length]).toEqual([1, 0]);
  for (const params of await linksOf(guardian)) await guardian.call(guardianApi.end, { params });
  expect(await linksOf(guardian)).toEqual([]);
  await expect(ask(guardian, { to: 'my mother' })).rejects.toThrow('Enter a mobile number');
});

test('hours are 6 to 72, a retry makes one link, and wards are limited', async () => {
  const [guardian, ...wards] = (await world.estate({ units: MAX_WARDS + 2 })).residents;
  const wardId = wards[0].userId;
  for (const body of [
    { wardId, silenceHours: 5 },
    { wardId, silenceHours: 73 },
    { wardId: guardian.userId },
    {},
  ])
    await expect(ask(guardian, body)).rejects.toMatchObject({ status: 400 });
  const twice = await Promise.all(
    [1, 2].map(() => ask(guardian, { wardId, silenceHours: 72, requestId: 'once' })),
  );
  expect(twice[0].id).toBe(twice[1].id);
  await expect(ask(guardian, { wardId })).rejects.toMatchObject({ code: 'already_linked' });
  const results = await Promise.allSettled(
    wards.slice(1).map(({ userId }) => ask(guardian, { wardId: userId })),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'too_many_wards' } },
  ]);
});

test('a link and its alerts end when either side moves out or deletes their account', async () => {
  const {
    residents: [guardian, mover, deleter],
    admin,
  } = await world.estate({ units: 3 });
  await linked(guardian, mover);
  await linked(guardian, deleter);
  await linked(deleter, guardian);
  await world.advance(6 * HOUR);
  expect(await alertsOf(guardian)).toHaveLength(2);
  await admin.call(membershipApi.remove, { params: { id: mover.membershipId }, body: {} });
  await deleter.call(profileApi.deleteAccount);
  expect([await linksOf(guardian), await alertsOf(guardian)]).toEqual([[], []]);
});

test('sweeps that run at the same moment, as on several servers, raise one alert', async () => {
  const [guardian, ward] = (await world.estate()).residents;
  const { id } = await linked(guardian, ward);
  const overdue = { since: world.now() - 7 * HOUR, dueAt: 0 };
  await world.server.store.write(tx =>
    tx.updateTable('careWatches').set(overdue).where('linkId', '=', id).execute(),
  );
  await Promise.all([1, 2, 3, 4].map(() => findSilences(world.server, world.now())));
  expect(await alertsOf(guardian)).toHaveLength(1);
});
