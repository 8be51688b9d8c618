import { profileApi } from '@smart-community/core/accounts/profile';
import { doorApi } from '@smart-community/core/doors/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { callApi } from '@smart-community/core/intercom/calls';
import { stationApi, tabletApi } from '@smart-community/core/intercom/stations';
import { LONGEST_CALL, RING_TIMEOUT } from '@smart-community/core/intercom/status';
import { membershipApi } from '@smart-community/core/people/memberships';
import { unitApi } from '@smart-community/core/people/units';
import { assignmentApi } from '@smart-community/core/steward/assignments';
import { HOUR, MINUTE, toIso } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { joinStream, pairedStation } from '../../../../testing/video';

const world = useWorld();

async function estateWithStation() {
  const estate = await world.estate();
  const [resident, neighbour] = estate.residents;
  const relative = await world.member(estate, { role: 'family', unitId: resident.unitId });
  const station = await pairedStation(world, estate.admin, estate.gateId);
  return { ...estate, resident, neighbour, relative, station };
}

const currentOf = async who => (await who.call(callApi.current)).items;
const historyOf = async who => (await who.call(callApi.history)).items;
const joinCall = async (who, params) => joinStream(world.url, await who.call(callApi.link, { params }));

test('a pairing code works once, within an hour, and pairing again ends the old key and its call', async () => {
  const { admin, station, resident } = await estateWithStation();
  const pair = code => world.stranger.call(tabletApi.pair, { body: { code } });
  await expect(pair(station.pairingCode)).rejects.toThrow('wrong_pairing_code');
  await world.stranger.call(tabletApi.checkIn, { body: station });
  expect((await admin.call(stationApi.list)).items).toMatchObject([{ paired: true, online: true }]);

  await station.dial('1');
  const { pairingCode } = await admin.call(stationApi.reset, { params: station });
  expect(await currentOf(resident)).toEqual([]);
  await expect(station.dial('1')).rejects.toThrow('station_unpaired');
  await world.advance(HOUR);
  await expect(pair(pairingCode)).rejects.toThrow('wrong_pairing_code');
  await admin.call(stationApi.remove, { params: station });
  expect((await admin.call(stationApi.list)).items).toEqual([]);
});

test('a station calls only homes behind its door, and does not tell which are empty', async () => {
  const { admin, station, resident, gateId } = await estateWithStation();
  const atHome = await pairedStation(world, admin, resident.doorId);
  await expect(atHome.dial('2')).rejects.toThrow('no_such_home');
  await expect(station.dial('99')).rejects.toThrow('no_such_home');
  await admin.call(unitApi.create, { body: { building: '7', number: '0701' } });
  expect(await station.dial('７０１', '7')).toMatchObject({ status: 'ringing' });
  await expect(station.follow(await atHome.dial('1'))).rejects.toThrow('404');
  await expect(pairedStation(world, (await world.estate()).admin, gateId)).rejects.toThrow('404');
});

test('the household rings, and of two simultaneous answers one wins and stops the other phone', async () => {
  const { station, resident, relative, neighbour } = await estateWithStation();
  const sockets = await Promise.all([resident, relative, neighbour].map(who => world.listen(who)));
  const call = await station.dial('1');
  const [{ roomId }] = await currentOf(relative);
  for (const socket of sockets.slice(0, 2))
    await expect.poll(() => socket.named('call:ring')).toMatchObject([{ id: call.id, roomId }]);
  await expect(neighbour.call(callApi.link, { params: call })).rejects.toThrow('404');

  const answers = await Promise.all(
    [resident, relative].map(who => who.fetch(callApi.answer, { params: call })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const [winner, loser] = answers[0].ok ? [resident, relative] : [relative, resident];
  await expect.poll(() => sockets[answers[0].ok ? 1 : 0].named('call:end')).toMatchObject([{ id: call.id }]);
  expect(await currentOf(loser)).toEqual([]);
  await expect(loser.call(callApi.open, { params: call, body: {} })).rejects.toThrow('call_taken');
  await loser.call(callApi.hangUp, { params: call });
  expect(await currentOf(winner)).toMatchObject([{ status: 'answered' }]);
  expect(sockets[2].named('call:ring')).toEqual([]);

  await world.advance(LONGEST_CALL);
  expect(await station.follow(call)).toMatchObject({ status: 'ended' });
});

test('Open Door pulses once, is logged as intercom, and keeps the unlock’s deadline', async () => {
  const { station, resident, gateId } = await estateWithStation();
  const call = await station.dial('1');
  const open = body => resident.call(callApi.open, { params: call, body });
  await expect(open({ tappedAt: toIso(world.now() - MINUTE) })).rejects.toThrow('stale_tap');
  await Promise.all([open({ requestId: 'tap' }), open({ requestId: 'tap' })]);
  expect(world.pulses(gateId)).toBe(1);
  expect((await resident.call(doorApi.events)).items[0]).toMatchObject({ method: 'intercom', result: 'ok' });
  expect(await station.follow(call)).toMatchObject({ doorOpened: true });
});

test('field case 19: a call is missed at 45 s, across a restart, and a late answer or Open Door is refused', async () => {
  // A restart takes back what earlier tests added to the clock.
  await world.restart();
  const { station, resident, gateId } = await estateWithStation();
  const call = await station.dial('1');
  await world.restart();
  await world.advance(RING_TIMEOUT);
  for (const route of [callApi.open, callApi.answer, callApi.link])
    await expect(resident.call(route, { params: call, body: {} })).rejects.toThrow('call_over');
  expect(world.pulses(gateId)).toBe(0);
  expect((await resident.call(doorApi.events)).items).toMatchObject([
    { method: 'intercom', result: 'denied', reason: 'call_over' },
  ]);
  const [{ status, startedAt, endsAt }] = await historyOf(resident);
  expect([status, Date.parse(endsAt) - Date.parse(startedAt)]).toEqual(['missed', RING_TIMEOUT]);
  await world.advance(MINUTE);
  const { items } = await resident.call(inboxApi.list);
  expect(items.filter(({ title }) => title.en === 'Missed video call')).toHaveLength(1);
});

test('a lapsed call is refused even before any sweep has run', async () => {
  const { station, resident } = await estateWithStation();
  const call = await station.dial('1');
  await world.server.store.write(tx =>
    tx.updateTable('intercomCalls').set({ endsAt: tx.now }).where('id', '=', call.id).execute(),
  );
  await expect(resident.call(callApi.open, { params: call, body: {} })).rejects.toThrow('call_over');
});

test('the gatehouse rings guards, who still cannot open an occupied home', async () => {
  const estate = await estateWithStation();
  const [guard, clerk] = [await world.staff(estate, 'guard'), await world.staff(estate, 'finance')];
  const call = await estate.station.dial();
  expect([await currentOf(clerk), await currentOf(estate.resident)]).toEqual([[], []]);
  await guard.call(callApi.open, { params: call, body: {} });
  expect(world.pulses(estate.gateId)).toBe(1);

  const fromHome = await (await pairedStation(world, estate.admin, estate.resident.doorId)).dial();
  await expect(guard.call(callApi.open, { params: fromHome, body: {} })).rejects.toThrow('403');
  expect(world.pulses(estate.resident.doorId)).toBe(0);
});

test('offers reach only the caller, say who has answered, and stop for a phone that was too late', async () => {
  const { station, resident, relative } = await estateWithStation();
  const call = await station.dial('1');
  const [one, other] = [await joinCall(resident, call), await joinCall(relative, call)];
  const tablet = await joinStream(world.url, call.link);
  await expect.poll(() => one.named('callerJoined')).toHaveLength(1);
  const otherId = other.socket.id;
  one.socket.emit('offer', { attempt: 1, sdp: 'preview', isTalking: true });
  await expect.poll(() => tablet.named('offer')).toMatchObject([{ sdp: 'preview', isTalking: false }]);
  tablet.socket.emit('answer', { to: one.socket.id, attempt: 1, sdp: 'picture' });
  await expect.poll(() => one.named('answer')).toEqual([{ attempt: 1, sdp: 'picture' }]);

  await resident.call(callApi.answer, { params: call });
  await expect.poll(() => one.named('start').map(({ part }) => part)).toEqual(['watch', 'talk']);
  await expect.poll(() => tablet.named('left')).toEqual([otherId]);
  expect([other.named('offer'), other.named('answer')]).toEqual([[], []]);
  one.socket.emit('offer', { attempt: 2, sdp: 'talk' });
  await expect.poll(() => tablet.named('offer').at(-1)).toMatchObject({ sdp: 'talk', isTalking: true });

  await station.hangUp(call);
  await expect.poll(() => [one.socket.connected, tablet.socket.connected]).toEqual([false, false]);
});

test('a move-out ends the call, and the next household sees none of the last one’s', async () => {
  const estate = await estateWithStation();
  const { admin, station, resident } = estate;
  const call = await station.dial('1');
  await resident.call(callApi.answer, { params: call });
  const page = await joinCall(resident, call);
  await admin.call(membershipApi.remove, { params: { id: resident.membershipId }, body: {} });
  await expect.poll(() => page.socket.connected).toBe(false);
  expect(await station.follow(call)).toMatchObject({ status: 'ended' });
  expect(await historyOf(await world.member(estate, { role: 'resident', unitId: resident.unitId }))).toEqual(
    [],
  );
});

test('history pages through a home’s and the gatehouse’s calls together, newest first', async () => {
  const estate = await estateWithStation();
  const guard = await world.staff(estate, 'guard');
  await world.member(estate, { role: 'family', unitId: estate.resident.unitId, address: guard.address });
  const dialled = [];
  for (const number of ['1', undefined, undefined, '1', '1']) {
    dialled.unshift((await estate.station.dial(number)).id);
    await world.advance(1000);
  }
  const listed = [];
  let cursor;
  do {
    const page = await guard.call(callApi.history, { query: { limit: 2, cursor } });
    listed.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  } while (cursor);
  expect(listed).toEqual(dialled);
});

test('a resident rings their steward once per request, and deleting the account ends and erases the call', async () => {
  const estate = await estateWithStation();
  const { admin, resident, relative } = estate;
  const ring = () => resident.call(callApi.callSteward, { body: { requestId: 'tap' } });
  await expect(ring()).rejects.toThrow('no_steward');
  const steward = await world.staff(estate, 'maintenance');
  await admin.call(assignmentApi.assign, { body: { staffId: steward.userId, unitId: resident.unitId } });
  const socket = await world.listen(steward);

  const [call] = await Promise.all([ring(), ring()]);
  expect(call).toMatchObject({ kind: 'steward', isOutgoing: true, otherEnd: { en: 'Test maintenance' } });
  await expect.poll(() => socket.named('call:ring')).toMatchObject([{ id: call.id }]);
  expect([await currentOf(relative), await currentOf(admin)]).toEqual([[], []]);
  await expect(resident.call(callApi.answer, { params: call })).rejects.toThrow('call_outgoing');
  await steward.call(callApi.answer, { params: call });
  await expect(steward.call(callApi.open, { params: call, body: {} })).rejects.toThrow('call_has_no_door');
  expect(await currentOf(resident)).toMatchObject([{ status: 'answered' }]);

  const page = await joinCall(steward, call);
  await resident.call(profileApi.deleteAccount);
  await expect.poll(() => page.socket.connected).toBe(false);
  expect(await historyOf(steward)).toEqual([]);
});

test('someone who rings their steward just as they are moved out leaves no call ringing', async () => {
  const estate = await world.estate();
  const { admin, residents } = estate;
  const steward = await world.staff(estate, 'maintenance');
  for (const { unitId } of residents) {
    await admin.call(assignmentApi.assign, { body: { staffId: steward.userId, unitId } });
    const leaver = await world.member(estate, { role: 'family', unitId });
    await Promise.all([
      admin.call(membershipApi.remove, { params: { id: leaver.membershipId } }),
      leaver.call(callApi.callSteward, { body: {} }).catch(({ code }) => expect(code).toBe('not_member')),
    ]);
    expect(await currentOf(steward)).toEqual([]);
  }
});

test('a station sent twice is one station, and only the later code pairs it', async () => {
  const { admin, gateId } = await world.estate();
  const body = { name: 'Lobby', doorId: gateId, requestId: 'once' };
  const [lost, second] = [
    await admin.call(stationApi.create, { body }),
    await admin.call(stationApi.create, { body }),
  ];
  expect((await admin.call(stationApi.list)).items).toMatchObject([{ id: lost.id }]);
  const pair = code => world.stranger.call(tabletApi.pair, { body: { code } });
  await expect(pair(lost.pairingCode)).rejects.toThrow('wrong_pairing_code');
  await pair(second.pairingCode.replaceAll(' ', '－'));
});
