import { signInApi } from '@smart-community/core/accounts/sign-in';
import { auditApi } from '@smart-community/core/audit/api';
import { doorApi } from '@smart-community/core/doors/api';
import { invitationApi } from '@smart-community/core/people/invitations';
import { moveOutApi } from '@smart-community/core/people/move-out';
import { staffApi } from '@smart-community/core/people/staff';
import { DAY, localTime } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { freshEmail } from '../../../../testing/world';

const world = useWorld();
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const dayIn = days => localTime(world.now() + days * DAY, 'Asia/Shanghai').date;
const invite = (by, title, more = {}) =>
  by.call(staffApi.invite, { body: { name: 'Zhao', to: freshEmail(), title, ...more } });
const change = (by, { membershipId: id }, body) => by.call(staffApi.update, { params: { id }, body });
const leave = who => who.fetch(moveOutApi.carryOut, { params: { id: who.membershipId }, body: {} });

async function founder({ admin }) {
  const [{ id }] = (await admin.call(staffApi.list)).items;
  return Object.assign(admin, { membershipId: id });
}

test('an invited guard opens the gate from accepting until the last day is over', async () => {
  const { admin, gateId } = await world.estate();
  const { id, to } = await invite(admin, 'guard', { lastDay: dayIn(2) });
  await (await world.signIn(to)).call(invitationApi.accept, { params: { id } });
  const opens = async () =>
    (await (await world.signIn(to)).fetch(doorApi.unlock, { params: { id: gateId }, body: {} })).ok;
  expect((await admin.call(staffApi.list)).items[1]).toMatchObject({ name: 'Zhao', title: 'guard' });
  expect((await admin.call(staffApi.invitations)).items).toEqual([]);
  await world.advance(DAY);
  expect(await opens()).toBe(true);
  await world.advance(2 * DAY);
  expect(await opens()).toBe(false);
  expect((await admin.call(staffApi.list)).items).toHaveLength(1);
});

test('nobody grants above their own title, touches a higher one, or changes their own', async () => {
  const estate = await world.estate();
  const [admin, manager, guard] = [
    await founder(estate),
    await world.staff(estate, 'manager'),
    await world.staff(estate, 'guard'),
  ];
  const { id, to } = await invite(admin, 'admin');
  await refused(invite(manager, 'admin'), 'outranked');
  await refused(invite(manager, 'guard', { to }), 'outranked');
  await refused(manager.call(staffApi.cancelInvitation, { params: { id } }), 'outranked');
  await refused(invite(manager, 'manager', { to: manager.address }), 'already_member');
  await refused(change(manager, guard, { title: 'admin' }), 'outranked');
  await refused(change(manager, admin, { title: 'guard' }), 'outranked');
  await refused(change(manager, manager, { title: 'manager' }), 'own_membership');
  await refused(change(manager, estate.residents[0], { title: 'guard' }), 'not_found');
  await refused(
    manager.call(moveOutApi.carryOut, { params: { id: admin.membershipId }, body: {} }),
    'outranked',
  );
  expect(await change(manager, guard, { title: 'manager' })).toMatchObject({ title: 'manager' });
});

test('a demotion withdraws the invitations that the old title sent', async () => {
  const estate = await world.estate();
  const second = await world.staff(estate, 'admin');
  await invite(second, 'admin');
  await change(estate.admin, second, { title: 'guard' });
  expect((await estate.admin.call(staffApi.invitations)).items).toEqual([]);
});

test('a sign-in with an office code takes only this community’s invitations, below the clerk’s title', async () => {
  const [estate, other] = [await world.estate(), await world.estate()];
  const manager = await world.staff(estate, 'manager');
  const { to } = await invite(other.admin, 'guard');
  const { code } = await manager.call(signInApi.officeCode, { body: { to } });
  const { id } = await invite(estate.admin, 'manager', { to });
  const vouched = world.actor(await world.stranger.call(signInApi.verify, { body: { to, code } }));
  expect((await vouched.call(invitationApi.mine)).items).toEqual([]);
  await refused(vouched.call(invitationApi.accept, { params: { id } }), 'not_found');
  const lower = await invite(estate.admin, 'guard', { to });
  expect(await vouched.call(invitationApi.accept, { params: { id: lower.id } })).toMatchObject({
    title: 'guard',
  });
});

test('the last admin with no end date cannot leave, be demoted or be given an end, even in a race', async () => {
  const estate = await world.estate();
  const [first, second] = [await founder(estate), await world.staff(estate, 'admin')];
  await change(first, second, { title: 'admin', lastDay: dayIn(30) });
  expect((await leave(first)).status).toBe(409);
  await refused(change(second, first, { title: 'manager' }), 'last_admin');
  await refused(change(second, first, { title: 'admin', lastDay: dayIn(60) }), 'last_admin');
  await change(first, second, { title: 'admin' });
  expect((await Promise.all([first, second].map(leave))).map(({ status }) => status).sort()).toEqual([
    200, 409,
  ]);
});

test('the audit trail is searched by who, by what in either language, and by local day', async () => {
  const estate = await world.estate();
  const manager = await world.staff(estate, 'manager');
  await invite(manager, 'guard', { name: '100% Qian' });
  await world.advance(2 * DAY);
  await invite(estate.admin, 'finance');
  const found = async query =>
    (await estate.admin.call(auditApi.list, { query })).items.map(({ what }) => what.en.slice(8, 12));
  const { items } = await estate.admin.call(auditApi.list);
  const day = localTime(Date.parse(items[1].at), 'Asia/Shanghai').date;
  expect(await found({})).toEqual(['Zhao', '100%']);
  for (const query of [{ search: 'TEST MANAGER guard' }, { search: '保安' }, { search: '%' }, { day }])
    expect(await found(query)).toEqual(['100%']);
  expect((await (await world.estate()).admin.call(auditApi.list)).items).toEqual([]);
});
