import { accessGroups, decideAccess, doorKinds, groupsOfDoor } from '@smart-community/core/doors/access';
import { doorApi } from '@smart-community/core/doors/api';
import { deskApi } from '@smart-community/core/doors/desk';
import { membershipApi } from '@smart-community/core/people/memberships';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { rightsOfMember } from './members';
import { groundOf } from './openers';
import { matchPeople } from './person-search';

const world = useWorld();
const assist = (guard, id, { membershipId }, requestId?) =>
  guard.call(deskApi.assist, { params: { id }, body: { membershipId, requestId } });

describe('the board', () => {
  test('leaves quiet homes out, shows the last entry, and puts an alarm first', async () => {
    const {
      admin,
      communityId,
      gateId,
      residents: [resident],
    } = await world.estate();
    await resident.call(doorApi.unlock, { params: { id: gateId }, body: {} });
    expect((await admin.call(deskApi.board)).items).toMatchObject([
      { id: gateId, alarm: null, lastEntryAt: expect.any(String) },
    ]);
    const health = { doorId: resident.doorId, communityId, alarm: 'forced' as const, since: world.now() };
    await world.server.store.write(tx =>
      tx
        .insertInto('doorHealth')
        .values(health)
        .onConflict(conflict => conflict.column('doorId').doUpdateSet(health))
        .execute(),
    );
    const first = await admin.call(deskApi.board, { query: { limit: 1 } });
    expect(first.items).toMatchObject([{ id: resident.doorId, alarm: 'forced' }]);
    const second = await admin.call(deskApi.board, { query: { limit: 1, cursor: first.next } });
    expect(second).toMatchObject({ items: [{ id: gateId }], next: null });
  });

  test('field case 5: shows which offline doors have yet to learn of a move-out', async () => {
    const {
      admin,
      gateId,
      residents: [resident],
    } = await world.estate();
    const gate = async () => (await admin.call(deskApi.board)).items.find(({ id }) => id === gateId);
    const synced = world.server.store.read.selectFrom('gateways').select('id').where('rosterAt', '>', 0);
    await vi.waitFor(
      () => synced.where('communityId', '=', admin.communityId).executeTakeFirstOrThrow(),
      20_000,
    );
    await world.faults({ uplinkDown: true });
    await vi.waitFor(async () => expect((await gate()).alarm).toBe('offline'), 20_000);
    await admin.call(membershipApi.remove, { params: { id: resident.membershipId } });
    expect(await gate()).toMatchObject({ alarm: 'offline', pendingRemovals: 1 });
    await world.faults({});
    await vi.waitFor(
      async () => expect(await gate()).toMatchObject({ alarm: null, pendingRemovals: 0 }),
      20_000,
    );
  });
});

describe('who can open', () => {
  test('names the household for a home, everyone for a gate, and staff once a home is vacant', async () => {
    const {
      admin,
      gateId,
      residents: [resident],
    } = await world.estate();
    const grounds = async id =>
      (await admin.call(deskApi.openers, { params: { id } })).items.map(({ ground }) => ground).sort();
    expect(await grounds(gateId)).toEqual(['member', 'member', 'staff']);
    expect(await grounds(resident.doorId)).toEqual(['unit']);
    await admin.call(membershipApi.remove, { params: { id: resident.membershipId } });
    expect(await grounds(resident.doorId)).toEqual(['staff']);
    await expect(grounds((await world.estate()).gateId)).rejects.toMatchObject({ status: 404 });
  });

  test('gives a ground exactly when the access decision allows', () => {
    const part = fc.constantFrom('1', '2');
    const pick = fc.record({ building: part, entrance: fc.constantFrom('', '1', '2') });
    const doors = fc
      .record({
        kind: fc.constantFrom(...doorKinds),
        unitIds: fc.array(part),
        buildings: fc.array(pick),
        occupied: fc.boolean(),
      })
      .map(door => ({
        kind: door.kind,
        groups: groupsOfDoor(door),
        occupied: door.kind === 'home' && door.occupied,
      }));
    const members = fc.oneof(
      fc.constant({ title: 'guard', unitId: null }),
      fc.record({
        title: fc.constant(null),
        unitId: part,
        building: part,
        entrance: part,
        livesHere: fc.constantFrom(0, 1),
      }),
    );
    fc.assert(
      fc.property(doors, members, (door, member: never) => {
        const ground = groundOf(door, member);
        expect(ground !== null).toBe(decideAccess(door, rightsOfMember(member), 0).allowed);
        if (ground === 'entrance') expect(door.groups).toContain(accessGroups.building(member));
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe('assisted entry', () => {
  const people = [
    { name: '曾小贤', phone: '+8613800138000', building: '3', entrance: '2', number: '1202' },
    { name: '吕子乔', phone: '+8613900001202', building: '3', entrance: '', number: '0101' },
    { name: 'Anna Lee', phone: null, building: null, entrance: null, number: null },
  ];
  test.each([
    ['小贤', ['曾小贤']],
    ['Zeng Xiao', ['曾小贤']],
    ['lzq', ['吕子乔']],
    ['lvzi', ['吕子乔']],
    ['１３８ 0013', ['曾小贤']],
    ['3栋2单元1202室', ['曾小贤']],
    ['3-101', ['吕子乔']],
    ['1202', ['曾小贤', '吕子乔']],
    ['anna l', ['Anna Lee']],
    ['%', []],
    ['-', []],
  ])('the search %s finds %j', async (search, names) => {
    expect((await matchPeople(people, search)).map(({ name }) => name)).toEqual(names);
  });

  test('opens once for a request, and both the log and the resident’s history say for whom', async () => {
    const estate = await world.estate();
    const {
      admin,
      gateId,
      residents: [{ unitId }],
    } = estate;
    const guard = await world.staff(estate, 'guard');
    const granny = await world.member(estate, { role: 'family', unitId, name: '王奶奶' });
    const found = await guard.call(deskApi.findPeople, { query: { search: 'wnn' } });
    expect(found.items).toMatchObject([{ id: granny.membershipId }]);
    const doors = await guard.call(deskApi.doorsFor, { params: { id: granny.membershipId } });
    expect(doors.items).toMatchObject([{ id: gateId }]);
    await Promise.all([assist(guard, gateId, granny, 'once'), assist(guard, gateId, granny, 'once')]);
    expect(world.pulses(gateId)).toBe(1);
    const entry = [{ userId: guard.userId, openedFor: '王奶奶', result: 'ok' }];
    expect((await granny.call(doorApi.events)).items).toMatchObject(entry);
    expect((await admin.call(doorApi.events, { query: { userId: granny.userId } })).items).toMatchObject(
      entry,
    );
  });

  test('is no way into an occupied home, not even the guard’s own, and the attempt is logged', async () => {
    const estate = await world.estate();
    const {
      admin,
      residents: [resident],
    } = estate;
    const guard = await world.staff(estate, 'guard');
    await world.member(estate, { role: 'family', unitId: resident.unitId, address: guard.address });
    for (const staff of [admin, guard])
      await expect(assist(staff, resident.doorId, resident)).rejects.toMatchObject({ code: 'occupied_home' });
    expect(world.pulses(resident.doorId)).toBe(0);
    expect((await admin.call(doorApi.events, { query: { result: 'denied' } })).items).toHaveLength(2);
  });

  test('refuses a former member, another community’s, and a door that is not the person’s', async () => {
    const {
      admin,
      gateId,
      residents: [left, stayed],
    } = await world.estate();
    await admin.call(membershipApi.remove, { params: { id: left.membershipId } });
    for (const person of [left, (await world.estate()).residents[0]])
      await expect(assist(admin, gateId, person)).rejects.toMatchObject({ status: 404 });
    await expect(assist(admin, left.doorId, stayed)).rejects.toMatchObject({ code: 'not_their_door' });
    expect([world.pulses(gateId), world.pulses(left.doorId)]).toEqual([0, 0]);
  });
});
