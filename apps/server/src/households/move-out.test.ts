import { doorApi } from '@smart-community/core/doors/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { householdApi } from '@smart-community/core/people/households';
import { moveOutApi } from '@smart-community/core/people/move-out';
import { expect, test } from 'vitest';
import { standInApi } from '../../../../cli/stand-in/api';
import { phoneKeyOf } from '../../../../testing/phone-key';
import { useWorld } from '../../../../testing/use-world';
import { rooms } from '../platform/live';

const world = useWorld();

test('field case 5: a move-out ends app, code, family and sockets, and staff see which doors have yet to learn of it', async () => {
  const estate = await world.estate({ units: 1 });
  const { admin, gateId, communityId } = estate;
  const [owner] = estate.residents;
  const { unitId, doorId } = owner;
  const son = await world.member(estate, { role: 'family', unitId, name: 'Son' });
  const keys = [await phoneKeyOf(owner), await phoneKeyOf(son)];
  const { socket } = await world.listen(son);
  const params = { id: owner.membershipId };

  const scan = async (code: string) =>
    (await world.stranger.call(standInApi.scan, { params: { id: gateId }, body: { code } })).opened;
  const codesOpen = () => Promise.all(keys.map(key => scan(key.codeAt(world.now()))));
  const opens = async who => (await who.fetch(doorApi.unlock, { params: { id: doorId }, body: {} })).ok;
  const confirmed = async () =>
    (await admin.call(moveOutApi.confirmations, { params })).doors.map(door => door.confirmed);
  await expect.poll(codesOpen).toEqual([true, true]);
  expect([await opens(owner), await opens(son)]).toEqual([true, true]);
  expect(await admin.call(moveOutApi.preview, { params })).toMatchObject({
    people: [{ id: owner.membershipId }, { name: 'Son' }],
    doors: [{ id: gateId }, { id: doorId }],
    keys: 2,
  });

  await world.faults({ uplinkDown: true });
  await world.advance(5000);
  await admin.call(moveOutApi.carryOut, { params, body: {} });
  expect([await opens(owner), await opens(son)]).toEqual([false, false]);
  expect(await confirmed()).toEqual([false, false]);
  const hearsEstate = () =>
    world.server.io.sockets.sockets.get(socket.id).rooms.has(rooms.community(communityId));
  await expect.poll(hearsEstate).toBe(false);

  await world.faults({});
  await expect.poll(confirmed).toEqual([true, true]);
  await world.faults({ uplinkDown: true });
  expect(await codesOpen()).toEqual([false, false]);
  await world.faults({});

  const next = await world.member(estate, { role: 'resident', tenure: 'owner', unitId, name: 'Next' });
  expect((await next.call(householdApi.get, { params: { id: unitId } })).members).toMatchObject([
    { name: 'Next', isHead: true },
  ]);
  expect((await next.call(doorApi.events)).items).toEqual([]);
  expect((await next.call(inboxApi.list)).items).toEqual([]);
});
