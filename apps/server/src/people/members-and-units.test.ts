import { accountApi } from '@smart-community/core/accounts/api';
import { doorApi } from '@smart-community/core/doors/api';
import { doorRegistryApi } from '@smart-community/core/doors/registry';
import { photoApi } from '@smart-community/core/files/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { unitApi } from '@smart-community/core/people/units';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();

test('a proof photo is seen only by the applicant and approving staff', async () => {
  const estate = await world.estate();
  const applicant = await world.applicant(estate);
  const viewers = [
    applicant,
    estate.admin,
    await world.staff(estate, 'guard'),
    estate.residents[0],
    await world.applicant(estate),
  ];
  const replies = await Promise.all(
    viewers.map(viewer => viewer.fetch(photoApi.download, { params: { id: applicant.proofId } })),
  );
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 404, 404]);
});

test('of two clerks deciding at once, one wins, and only the applicant’s household hears', async () => {
  const estate = await world.estate();
  const applicant = await world.applicant(estate);
  const [own, neighbour] = [await world.listen(applicant), await world.listen(estate.residents[1])];
  const params = { id: applicant.membershipId };
  const manager = await world.staff(estate, 'manager');
  const replies = await Promise.all([
    estate.admin.fetch(membershipApi.approve, { params }),
    manager.fetch(membershipApi.reject, { params, body: { reason: 'Unreadable' } }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await applicant.call(accountApi.me)).memberships[0].status).toBe(
    replies[0].ok ? 'active' : 'rejected',
  );
  await expect.poll(() => own.named('inbox:new').length).toBe(1);
  expect(neighbour.named('inbox:new')).toEqual([]);
});

test('one unit typed two ways is one unit, and pages come in address order', async () => {
  const { admin } = await world.estate({ units: 11 });
  await admin.call(unitApi.create, {
    body: { building: '３栋', entrance: '1单元', number: '0101室', areaM2: '８９.５' },
  });
  await expect(
    admin.call(unitApi.create, { body: { building: 'Building 03', entrance: '1', number: '101' } }),
  ).rejects.toMatchObject({ code: 'unit_exists' });
  const first = await admin.call(unitApi.list, { query: { limit: 9 } });
  const second = await admin.call(unitApi.list, { query: { limit: 9, cursor: first.next } });
  expect(second).toMatchObject({
    next: null,
    items: [
      { number: '10' },
      { number: '11' },
      { building: '3', entrance: '1', number: '0101', areaM2: 89.5 },
    ],
  });
});

test('each kind of door admits whom it should, and a home’s household hears of a change', async () => {
  const estate = await world.estate();
  const {
    admin,
    residents: [first, second],
  } = estate;
  const addDoor = (name, kind, audience = {}) =>
    admin.call(doorRegistryApi.create, { body: { name, kind, driver: 'simulated', ...audience } });
  const doors = [
    await addDoor('A lobby', 'shared', { buildings: [{ building: '1' }] }),
    await addDoor('B other entrance', 'shared', { buildings: [{ building: '1', entrance: '2' }] }),
    await addDoor('C cellar', 'shared', { unitIds: [second.unitId] }),
    await addDoor('D unlisted', 'shared'),
    await addDoor('E plant room', 'staff'),
  ];
  for (const [person, letters] of [
    [first, 'A'],
    [second, 'AC'],
    [admin, 'ABCDE'],
  ]) {
    const listed = (await person.call(doorApi.mine)).items.filter(({ id }) =>
      doors.some(door => door.id === id),
    );
    const replies = await Promise.all(
      doors.map(({ id }) => person.fetch(doorApi.unlock, { params: { id }, body: {} })),
    );
    const initials = list => list.map(({ name }) => name[0]).join('');
    expect([initials(listed), initials(doors.filter((_, index) => replies[index].ok))]).toEqual([
      letters,
      letters,
    ]);
  }
  await admin.call(doorRegistryApi.update, {
    params: { id: first.doorId },
    body: { name: 'Now staff', kind: 'staff', driver: 'simulated' },
  });
  expect((await first.call(inboxApi.list)).items[0].title.en).toBe('Your home’s door was changed');
  const foreignUnit = (await world.estate()).residents[0].unitId;
  await expect(addDoor('F', 'home', { unitIds: [foreignUnit] })).rejects.toMatchObject({ status: 400 });
});
