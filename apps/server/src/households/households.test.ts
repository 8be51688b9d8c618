import { accountApi } from '@smart-community/core/accounts/api';
import { doorApi } from '@smart-community/core/doors/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { householdApi, MAX_HOUSEHOLD } from '@smart-community/core/people/households';
import { invitationApi } from '@smart-community/core/people/invitations';
import { membershipApi } from '@smart-community/core/people/memberships';
import { moveOutApi } from '@smart-community/core/people/move-out';
import { endOfLastDay } from '@smart-community/core/people/terms';
import { DAY, localTime } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { freshEmail } from '../../../../testing/world';
import { authenticate } from '../accounts/authenticate';

const world = useWorld();
const ZONE = 'Asia/Shanghai';

async function home() {
  const estate = await world.estate();
  const [owner, neighbour] = estate.residents;
  const { unitId, doorId } = owner;
  return {
    ...{ estate, owner, neighbour, admin: estate.admin, params: { id: unitId } },
    join: (name, as = {}) => world.member(estate, { role: 'family', unitId, name, ...as }),
    opens: async (who, id = doorId) => (await who.fetch(doorApi.unlock, { params: { id }, body: {} })).ok,
  };
}
const asTenant = { role: 'resident', tenure: 'tenant' };
const titlesIn = async who => (await who.call(inboxApi.list)).items.map(({ title }) => title.en);
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const seatOf = ({ membershipId }) => ({ id: membershipId });

test('an invitation grants nothing until its addressee accepts, and works once', async () => {
  const { owner, neighbour, params, opens } = await home();
  const { id } = await owner.call(householdApi.invite, {
    params,
    body: { name: 'Mei', to: '１３９ 0000 1234' },
  });
  expect(world.standIn.outbox.at(-1)).toMatchObject({
    to: '+8613900001234',
    text: expect.stringContaining(world.url),
  });
  const mei = await world.signIn('13900001234');
  expect(await opens(mei)).toBe(false);
  await refused(neighbour.call(invitationApi.accept, { params: { id } }), 'not_found');
  expect((await mei.call(invitationApi.mine)).items).toMatchObject([{ id, unit: { number: '1' } }]);

  const answers = await Promise.all([1, 2].map(() => mei.fetch(invitationApi.accept, { params: { id } })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 404]);
  expect(await opens(mei)).toBe(true);
  expect(await owner.call(householdApi.get, { params })).toMatchObject({
    members: [{ isHead: true }, { name: 'Mei', role: 'family' }],
    invitations: [],
  });
  expect(await titlesIn(owner)).toContain('An invitation was accepted');
  await refused(
    owner.call(householdApi.invite, { params, body: { name: 'Mei', to: '13900001234' } }),
    'already_member',
  );
});

test.each(['declined', 'cancelled', 'expired', 'left by its sender'])(
  'an invitation %s admits nobody',
  async fate => {
    const { owner, params, join } = await home();
    await join('Co-owner', { role: 'resident', tenure: 'owner' });
    const to = freshEmail();
    const { id } = await owner.call(householdApi.invite, { params, body: { name: 'Mei', to } });
    if (fate === 'expired') await world.advance(14 * DAY);
    const mei = await world.signIn(to);
    if (fate === 'declined') await mei.call(invitationApi.decline, { params: { id } });
    if (fate === 'cancelled')
      await owner.call(householdApi.cancelInvitation, { params: { ...params, invitationId: id } });
    if (fate === 'left by its sender')
      await owner.call(moveOutApi.carryOut, { params: seatOf(owner), body: {} });
    await refused(mei.call(invitationApi.accept, { params: { id } }), 'not_found');
  },
);

test('accepting settles an application to the same home', async () => {
  const { estate, owner, params } = await home();
  const applicant = await world.applicant(estate);
  const { id } = await owner.call(householdApi.invite, {
    params,
    body: { name: 'Other', to: applicant.address },
  });
  await applicant.call(invitationApi.accept, { params: { id } });
  expect(await applicant.call(accountApi.me)).toMatchObject({
    user: { name: 'Test Applicant' },
    memberships: [{ status: 'active', role: 'family' }],
  });
});

test('only the head invites and removes, and only family; after a hand-over the new head does', async () => {
  const { owner, neighbour, params, join } = await home();
  const [son, aunt, lodger] = [await join('Son'), await join('Aunt'), await join('Lodger', asTenant)];
  const invite = who => who.call(householdApi.invite, { params, body: { name: 'Guest', to: freshEmail() } });
  const remove = (who, whom) => who.call(moveOutApi.carryOut, { params: seatOf(whom), body: {} });
  await refused(invite(son), 'not_head');
  await refused(invite(neighbour), 'not_found');
  await refused(remove(son, aunt), 'not_head');
  await refused(remove(neighbour, aunt), 'not_found');
  await refused(remove(owner, lodger), 'not_allowed');
  await refused(
    owner.call(moveOutApi.carryOut, { params: seatOf(owner), body: { wholeHousehold: true } }),
    'not_allowed',
  );

  await owner.call(householdApi.handOver, { params, body: { membershipId: son.membershipId } });
  await refused(invite(owner), 'not_head');
  await remove(son, aunt);
  const { members } = await owner.call(householdApi.get, { params });
  expect(members.map(({ id, isHead }) => [id, isHead])).toEqual([
    [son.membershipId, true],
    [owner.membershipId, false],
    [lodger.membershipId, false],
  ]);
});

test('staff have no way to put themselves into an occupied home', async () => {
  const { estate, owner, neighbour, params, opens } = await home();
  const manager = await world.staff(estate, 'manager');
  await world.member(estate, { role: 'family', unitId: neighbour.unitId, address: manager.address });
  await refused(
    manager.call(householdApi.invite, { params, body: { name: 'Me', to: manager.address } }),
    'not_head',
  );
  await refused(
    manager.call(householdApi.handOver, { params, body: { membershipId: manager.membershipId } }),
    'not_found',
  );
  const added = await manager.call(householdApi.enrol, { params, body: { name: 'Me', livesAs: 'owner' } });
  expect(added).toMatchObject({ signsIn: false, isHead: false });
  await refused(
    manager.call(householdApi.handOver, { params, body: { membershipId: added.id } }),
    'cannot_lead',
  );
  expect(await opens(manager)).toBe(false);
  expect(await titlesIn(owner)).toEqual(['Your household has changed']);
});

test('someone with no smartphone is enrolled once however often it is sent, up to the household’s limit', async () => {
  const { owner, admin, params } = await home();
  const enrol = (requestId, livesAs = 'family') =>
    owner.call(householdApi.enrol, { params, body: { name: 'Grandma', livesAs, requestId } });
  expect(await enrol('a')).toEqual(await enrol('a'));
  expect((await admin.call(membershipApi.list, { query: { search: 'grandma' } })).items).toMatchObject([
    { phone: null, email: null },
  ]);
  await refused(enrol('b', 'owner'), 'not_allowed');
  for (let size = 2; size < MAX_HOUSEHOLD; size += 1) await enrol(`more ${size}`);
  await refused(enrol('one too many'), 'household_full');
});

test('the office erases someone with no smartphone once they have left, and nobody else', async () => {
  const { owner, admin, params, join } = await home();
  const listed = async (status, search) =>
    (await admin.call(membershipApi.list, { query: { status, search } })).items;
  await owner.call(householdApi.enrol, { params, body: { name: 'Grandma', livesAs: 'family' } });
  const [grandma] = await listed('active', 'grandma');
  const son = { id: (await join('Son')).membershipId };
  await refused(admin.call(membershipApi.erase, { params: grandma }), 'not_erasable');
  for (const params of [grandma, son]) await admin.call(membershipApi.remove, { params });
  await refused(admin.call(membershipApi.erase, { params: son }), 'not_erasable');
  await refused((await world.estate()).admin.call(membershipApi.erase, { params: grandma }), 'not_found');
  await admin.call(membershipApi.erase, { params: grandma });
  expect(await listed('removed', '')).toMatchObject([{ name: 'Son' }]);
  const user = world.server.store.read.selectFrom('users').select('name').where('id', '=', grandma.userId);
  expect(await user.execute()).toEqual([{ name: '' }]);
});

test('a tenant’s arrival changes nothing; letting does, and the owner moves back only to an empty home', async () => {
  const { estate, owner, admin, params, join, opens } = await home();
  const [son, tenant, partner] = [await join('Son'), await join('Tenant', asTenant), await join('Partner')];
  expect(await opens(owner)).toBe(true);
  const body = {
    headId: tenant.membershipId,
    stayingIds: [partner.membershipId],
    leavingIds: [son.membershipId],
  };
  await refused(tenant.call(householdApi.letHome, { params, body }), 'not_owner');
  await refused(
    owner.call(householdApi.letHome, { params, body: { ...body, leavingIds: [] } }),
    'household_changed',
  );
  await owner.call(householdApi.letHome, { params, body });

  const ownersPhone = await world.listen(owner);
  expect(await Promise.all([owner, son, tenant, partner].map(who => opens(who)))).toEqual([
    false,
    false,
    true,
    true,
  ]);
  expect(await opens(owner, estate.gateId)).toBe(true);
  await tenant.call(householdApi.enrol, { params, body: { name: 'Baby', livesAs: 'family' } });
  const names = async who => (await who.call(householdApi.get, { params })).members.map(({ name }) => name);
  expect(await names(tenant)).toEqual(['Tenant', 'Partner', 'Baby']);
  expect(await names(owner)).toHaveLength(1);
  expect(await names(admin)).toHaveLength(4);
  expect((await owner.call(doorApi.events)).items.every(({ userId }) => userId === owner.userId)).toBe(true);
  expect(ownersPhone.named('inbox:new')).toEqual([]);
  await refused(owner.call(moveOutApi.preview, { params: seatOf(partner) }), 'not_found');
  await refused(owner.call(householdApi.moveBack, { params }), 'not_vacant');

  await admin.call(membershipApi.remove, { params: seatOf(tenant) });
  expect([await opens(partner), await opens(owner)]).toEqual([false, false]);
  await owner.call(householdApi.moveBack, { params });
  expect(await opens(owner)).toBe(true);
  expect((await owner.call(householdApi.get, { params })).members).toMatchObject([
    { isHead: true, livesHere: true },
  ]);
});

test('a tenancy ends by itself after one warning, for the family too, and can be extended before then', async () => {
  const { owner, admin, params, join, opens } = await home();
  const [tenant, partner] = [await join('Tenant', asTenant), await join('Partner')];
  const setLastDay = async days => {
    const lastDay = localTime(world.now() + days * DAY, ZONE).date;
    await admin.call(householdApi.setTenancy, { params: seatOf(tenant), body: { lastDay } });
    return endOfLastDay(lastDay, ZONE);
  };
  await refused(setLastDay(-1), 'invalid_input');
  await setLastDay(20);
  const body = { headId: tenant.membershipId, stayingIds: [partner.membershipId], leavingIds: [] };
  await admin.call(householdApi.letHome, { params, body });
  const endsAt = await setLastDay(30);
  const warnings = async who => (await titlesIn(who)).filter(title => title.endsWith('ends soon')).length;

  await world.advance(10 * DAY);
  expect(await warnings(tenant)).toBe(0);
  for (const days of [10, 5]) await world.advance(days * DAY);
  expect(await Promise.all([tenant, partner, admin, owner].map(warnings))).toEqual([1, 1, 1, 0]);

  // Read at the end itself, before any sweep can have run.
  const homesAt = async (who, at) =>
    (await authenticate(world.server.store.read, who.accessToken, at)).memberships.length;
  expect([
    await homesAt(partner, endsAt - 1),
    await homesAt(partner, endsAt),
    await homesAt(tenant, endsAt),
  ]).toEqual([1, 0, 0]);
  await world.advance(7 * DAY);
  expect([await opens(tenant), await opens(partner)]).toEqual([false, false]);
  expect(await titlesIn(partner)).toContain('A membership has ended');
  expect(await admin.call(householdApi.get, { params })).toMatchObject({
    isVacant: true,
    members: [{ livesHere: false }],
  });
});

test('the preview names exactly who then leaves, and one who can sign in becomes head', async () => {
  const { owner, admin, params, join } = await home();
  await admin.call(householdApi.enrol, { params, body: { name: 'Grandpa', livesAs: 'owner' } });
  const [wife] = [await join('Wife', { role: 'resident', tenure: 'owner' }), await join('Son')];
  const preview = (who, query = {}) => admin.call(moveOutApi.preview, { params: seatOf(who), query });
  expect(await preview(owner)).toMatchObject({
    people: [{ id: owner.membershipId }],
    staying: { length: 3 },
    doors: { length: 2 },
  });
  await admin.call(moveOutApi.carryOut, { params: seatOf(owner), body: {} });
  expect((await wife.call(householdApi.get, { params })).members[0]).toMatchObject({
    name: 'Wife',
    isHead: true,
  });

  expect(await preview(wife, { wholeHousehold: 'true' })).toMatchObject({
    people: { length: 3 },
    staying: [],
  });
  await admin.call(moveOutApi.carryOut, { params: seatOf(wife), body: { wholeHousehold: true } });
  expect(await admin.call(householdApi.get, { params })).toMatchObject({ isVacant: true, members: [] });
  await refused(preview(wife), 'already_decided');
});
