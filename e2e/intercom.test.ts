import { doorApi } from '@smart-community/core/doors/api';
import { callApi } from '@smart-community/core/intercom/calls';
import { RING_TIMEOUT } from '@smart-community/core/intercom/status';
import { assignmentApi } from '@smart-community/core/steward/assignments';
import { expect, test } from 'vitest';
import { pairedStation } from '../testing/video';
import { usePhones } from './use-phones';
import { seesMovingFrames, tracksReceived } from './video';

const { world, openPhone: openWithoutCamera } = usePhones();
const openPhone = async options => (await openWithoutCamera(options)).allowCamera();

async function openTablet(admin, doorId) {
  const { key } = await pairedStation(world, admin, doorId);
  const tablet = await openPhone({ path: '/station' });
  await tablet.page.evaluate(secret => localStorage.setItem('station.key', secret), key);
  await tablet.page.reload();
  return tablet;
}

test('a visitor calls from a paired tablet, video runs both ways, and the resident opens the door', async () => {
  const estate = await world.estate();
  const [resident] = estate.residents;
  const gate = (await resident.call(doorApi.mine)).items.find(({ id }) => id === estate.gateId);

  const office = await openPhone({ as: estate.admin });
  await office.tap('Manage', 'Door stations', 'Add a door station', gate.name);
  await office.fill({ Name: 'Gate tablet' });
  await office.tap('Get a pairing code');
  const tablet = await openPhone({ path: '/station' });
  await tablet.fill({ 'Pairing code': await office.text(/^\d{4} \d{4} \d{4}$/).innerText() });
  await tablet.tap('Pair');
  await office.sees('Paired.');
  await office.page.close();

  const phone = await openPhone({ as: resident });
  const relative = await openPhone({
    as: await world.member(estate, { role: 'family', unitId: resident.unitId }),
  });
  await tablet.sees(gate.name);
  await tablet.tap('1', 'Call');
  await relative.sees('Incoming video call');
  await seesMovingFrames(phone.page);
  // Until somebody answers, the visitor is seen and not heard, and sees nobody.
  expect(await tracksReceived(phone.page)).toEqual(['video']);
  expect(await tracksReceived(tablet.page)).toEqual([]);

  await phone.tap('Answer');
  await relative.missing('Incoming video call');
  for (const { page } of [tablet, phone]) {
    await expect.poll(() => tracksReceived(page)).toEqual(['audio', 'video']);
    await seesMovingFrames(page);
  }

  await phone.tap('Open Door');
  await phone.sees(`${gate.name} is open`);
  await tablet.sees('The door has been opened');
  expect(world.pulses(gate.id)).toBe(1);
  expect((await resident.call(doorApi.events)).items).toMatchObject([{ method: 'intercom', result: 'ok' }]);

  await phone.tap('Hang up');
  await tablet.control('Call').waitFor();
  await phone.tap('Intercom');
  await phone.sees('Answered by');
}, 240_000);

test('after 45 s the station offers the gatehouse, and a guard answers', async () => {
  const estate = await world.estate();
  const tablet = await openTablet(estate.admin, estate.gateId);
  await tablet.tap('2', 'Call');
  await tablet.sees('Ringing');
  await world.advance(RING_TIMEOUT);
  await tablet.sees('You can call the gatehouse instead');

  await tablet.tap('Call the gatehouse');
  const guard = await openPhone({ as: await world.staff(estate, 'guard') });
  await guard.tap('Answer');
  await tablet.sees('Connected');
  await tablet.tap('Hang up');
  await guard.missing('Connected');
});

test('field case 19: with call:end lost, the screen closes at 45 s and a late Open Door is refused', async () => {
  const { admin, gateId, residents } = await world.estate();
  const station = await pairedStation(world, admin, gateId);
  const phone = await openPhone({ as: residents[0] });
  let isDeaf = false;
  await phone.page.routeWebSocket(/socket\.io/, socket => {
    socket.connectToServer().onMessage(message => isDeaf || socket.send(message));
  });
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.control('Intercom').waitFor();
  const call = await station.dial('1');
  await phone.sees('Incoming video call');

  isDeaf = true;
  await phone.page.route('**/intercom/current', () => {});
  await world.advance(RING_TIMEOUT);
  await phone.tap('Open Door');
  await phone.sees('This call has ended');
  expect(world.pulses(gateId)).toBe(0);

  await phone.loseSignal();
  await phone.page.clock.fastForward(RING_TIMEOUT);
  await phone.missing('Incoming video call');
  await expect(residents[0].call(callApi.answer, { params: call })).rejects.toThrow('call_over');
});

test('a resident calls the steward, who sees them and is told that their own camera is not allowed', async () => {
  const estate = await world.estate();
  const [resident, steward] = [estate.residents[0], await world.staff(estate, 'manager')];
  await estate.admin.call(assignmentApi.assign, { body: { staffId: steward.userId, building: '1' } });
  const phone = await openPhone({ as: resident });
  await phone.tap('Steward', 'Video call');
  await phone.sees('Calling…');
  const desk = await openWithoutCamera({ as: steward });
  await desk.tap('Answer');
  await desk.sees('Allow the camera and microphone');
  await expect.poll(() => tracksReceived(desk.page)).toEqual(['audio', 'video']);
  await seesMovingFrames(desk.page);
  await desk.tap('Hang up');
  await phone.missing('Hang up');
});

test('only the app’s own origin may frame the stream page, and nobody the station', async () => {
  const policyOf = async path => (await fetch(world.url + path)).headers.get('content-security-policy');
  expect(await policyOf('/stream')).toMatch(
    /^default-src 'none'; script-src 'self';.*frame-ancestors 'self'$/,
  );
  expect(await policyOf('/station')).toContain("frame-ancestors 'none'");
  expect((await fetch(`${world.url}/pages/..%2Fcli.js`)).status).toBe(404);
});
