import { profileApi } from '@smart-community/core/accounts/profile';
import { alertApi } from '@smart-community/core/care/alerts';
import { subjectApi } from '@smart-community/core/care/subjects';
import { doorApi } from '@smart-community/core/doors/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { sensorApi } from '@smart-community/core/sensors/api';
import { HOUR, MINUTE } from '@smart-community/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { fitSensor, linked, settleSensors } from '../../../../testing/sensors';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();

const alertsOf = async who => (await who.call(alertApi.list)).items;
const lettersTo = ({ address }) => world.standIn.outbox.filter(({ to }) => to === address);

/** Grandmother has a button and a motion sensor, and lives with the head and a daughter. */
async function home({ accepted = true, ...settings } = {}) {
  const estate = await world.estate();
  const [head, neighbor] = estate.residents;
  const { unitId } = head;
  const grandmother = await world.member(estate, { role: 'family', unitId, name: 'Grandmother' });
  const daughter = await world.member(estate, { role: 'family', unitId, name: 'Daughter' });
  const button = await fitSensor(world, estate, 'button', { unitId });
  const motion = await fitSensor(world, estate, 'motion', { unitId });
  const body = { membershipId: grandmother.membershipId, deviceIds: [button.id, motion.id], ...settings };
  const subject = await daughter.call(subjectApi.create, { body });
  if (accepted) await grandmother.call(subjectApi.accept, { params: subject });
  const guard = await world.staff(estate, 'guard');
  const press = () => button.send({ sos: true });
  return { ...{ estate, head, neighbor, grandmother, daughter, guard }, button, motion, subject, press };
}

test('an sos reaches the household and guardians once, and the first acknowledgement closes it for all', async () => {
  const { head, neighbor, grandmother, daughter, guard, subject, press } = await home();
  await linked(neighbor, grandmother, 72);
  const phone = await world.listen(neighbor);
  await press();
  await press();
  const [alert, ...others] = await alertsOf(daughter);
  expect([alert, others]).toMatchObject([
    { type: 'sos', subjectId: subject.id, title: { en: 'Emergency call: Grandmother' } },
    [],
  ]);
  await expect.poll(() => phone.named('alert:new')).toMatchObject([{ id: alert.id, type: 'sos' }]);
  await expect(guard.call(alertApi.acknowledge, { params: alert })).rejects.toMatchObject({ status: 404 });
  await daughter.call(alertApi.acknowledge, { params: alert });
  expect(await head.call(alertApi.acknowledge, { params: alert })).toMatchObject({
    ackBy: daughter.userId,
    ackByName: 'Daughter',
  });
  expect((await neighbor.call(alertApi.list, { query: { open: 'true' } })).items).toEqual([]);
  await world.advance(10 * MINUTE);
  expect(await alertsOf(guard)).toEqual([]);
  await press();
  expect(await alertsOf(daughter)).toHaveLength(2);
});

test('an sos that nobody acknowledges reaches the staff who respond, and no others', async () => {
  const { estate, daughter, guard, press } = await home();
  const finance = await world.staff(estate, 'finance');
  const gatehouse = await world.listen(guard);
  await press();
  await world.advance(MINUTE);
  expect(await alertsOf(guard)).toEqual([]);
  await world.advance(MINUTE);
  await world.advance(MINUTE);
  const [alert] = await alertsOf(guard);
  expect(alert).toMatchObject({ type: 'sos', staffTold: true, unit: { building: '1', number: '1' } });
  await expect.poll(() => gatehouse.named('alert:new')).toHaveLength(1);
  expect(await alertsOf(finance)).toEqual([]);
  await guard.call(alertApi.acknowledge, { params: alert });
  expect(await alertsOf(daughter)).toMatchObject([{ ackBy: guard.userId }]);
});

test('for someone who lives alone with no guardian, an sos goes to staff at once', async () => {
  const estate = await world.estate();
  const [alone] = estate.residents;
  const button = await fitSensor(world, estate, 'button', { unitId: alone.unitId });
  await alone.call(subjectApi.create, { body: { membershipId: alone.membershipId, deviceIds: [button.id] } });
  await button.send({ sos: true });
  expect(await alertsOf(estate.admin)).toMatchObject([{ type: 'sos', staffTold: true }]);
});

test('an sos raised while the uplink is down survives a gateway restart, and arrives once with its own time', async () => {
  const { estate, daughter, guard, press } = await home();
  await world.faults({ uplinkDown: true });
  await world.standIn.restartGateway(estate.gatewayId);
  expect(await press()).toEqual({ status: 202 });
  const pressedBy = world.now();
  await world.standIn.restartGateway(estate.gatewayId);
  await world.advance(HOUR);
  expect(await alertsOf(daughter)).toEqual([]);
  await world.faults({});
  await settleSensors(world, estate.gatewayId);
  const alerts = await alertsOf(daughter);
  expect(alerts).toHaveLength(1);
  expect(Math.abs(Date.parse(alerts[0].at) - pressedBy)).toBeLessThan(MINUTE);
  expect(await alertsOf(guard)).toHaveLength(1);
});

test('field case 20: an alert raised while disconnected is there once on return, and went by e-mail meanwhile', async () => {
  const { daughter, press } = await home();
  (await world.listen(daughter)).socket.disconnect();
  await expect.poll(() => world.server.io.in(`sockets:${daughter.userId}`).fetchSockets()).toEqual([]);
  await press();
  await expect
    .poll(() => lettersTo(daughter))
    .toMatchObject([{ text: expect.stringContaining('Emergency call: Grandmother') }]);
  await world.listen(daughter);
  await world.advance(10 * MINUTE);
  expect(await alertsOf(daughter)).toHaveLength(1);
  const messages = (await daughter.call(inboxApi.list)).items;
  expect(messages.filter(({ title }) => title.en.startsWith('Emergency'))).toHaveLength(1);
  expect(lettersTo(daughter)).toHaveLength(1);
});

test('a connected phone gets no e-mail until its sos goes unanswered, and a failed one is tried again', async () => {
  const { daughter, press } = await home();
  const turns = async () =>
    (
      await world.server.store.read
        .selectFrom('alertRecipients')
        .selectAll()
        .where('userId', '=', daughter.userId)
        .execute()
    )[0].letterTurns;
  await world.listen(daughter);
  const send = vi.spyOn(world.server.courier, 'send').mockRejectedValue(new Error('The relay is down'));
  onTestFinished(() => send.mockRestore());
  const tries = () => send.mock.calls.filter(([{ to }]) => to === daughter.address);
  await press();
  await expect.poll(turns).toBe(1);
  expect(tries()).toEqual([]);
  await world.advance(2 * MINUTE);
  await expect.poll(tries).toHaveLength(1);
  send.mockRestore();
  await world.advance(2 * MINUTE);
  await expect.poll(() => lettersTo(daughter)).toHaveLength(1);
});

test('no movement and no door event each raise one alert for each silence', async () => {
  const { estate, grandmother, daughter, motion } = await home({ noMotionHours: 4, silenceHours: 10 });
  const types = async () => (await alertsOf(daughter)).map(({ type }) => type);
  await world.advance(3 * HOUR);
  await motion.send({ occupancy: true });
  await grandmother.call(doorApi.unlock, { params: { id: estate.gateId }, body: {} });
  await world.advance(3 * HOUR);
  await motion.send({ occupancy: false });
  expect(await types()).toEqual([]);
  await world.advance(HOUR);
  await world.advance(5 * HOUR);
  expect(await types()).toEqual(['no_motion']);
  await motion.send({ motion: true });
  await world.advance(4 * HOUR);
  expect(await types()).toEqual(['no_motion', 'no_access', 'no_motion']);
});

test('before consent nothing is timed and a press names only the button. Others cannot consent or see', async () => {
  const { estate, head, neighbor, daughter, subject, press } = await home({
    accepted: false,
    silenceHours: 6,
  });
  await expect(head.call(subjectApi.accept, { params: subject })).rejects.toMatchObject({ status: 403 });
  for (const outsider of [neighbor, estate.admin]) {
    expect((await outsider.call(subjectApi.list)).items).toEqual([]);
    await expect(outsider.call(subjectApi.end, { params: subject })).rejects.toMatchObject({ status: 404 });
    const body = { membershipId: head.membershipId };
    await expect(outsider.call(subjectApi.create, { body })).rejects.toMatchObject({ status: 404 });
  }
  await world.advance(24 * HOUR);
  await press();
  expect(await alertsOf(daughter)).toMatchObject([{ title: { en: 'Emergency call: Test button' } }]);
});

test('a device is one person’s and in their home, and its removal stops its watch', async () => {
  const { estate, head, neighbor, daughter, button, motion } = await home();
  const elsewhere = await fitSensor(world, estate, 'button', { unitId: neighbor.unitId });
  const enrol = (deviceIds: string[]) =>
    head.call(subjectApi.create, { body: { membershipId: head.membershipId, deviceIds, requestId: 'once' } });
  await expect(enrol([elsewhere.id])).rejects.toThrow('not in this home');
  await expect(enrol([button.id])).rejects.toThrow('someone else’s');
  expect((await enrol([])).id).toBe((await enrol([])).id);
  await estate.admin.call(sensorApi.remove, { params: motion });
  await world.advance(24 * HOUR);
  expect(await alertsOf(daughter)).toEqual([]);
  expect((await daughter.call(subjectApi.list)).items[0].deviceIds).toEqual([button.id]);
});

test('the next household sees nothing of the last, and keeps a working button', async () => {
  const { estate, head, guard, press } = await home();
  await press();
  await estate.admin.call(membershipApi.remove, { params: { id: head.membershipId }, body: {} });
  const next = await world.member(estate, { role: 'resident', unitId: head.unitId });
  await world.advance(24 * HOUR);
  expect([await alertsOf(next), await alertsOf(guard), (await next.call(subjectApi.list)).items]).toEqual([
    [],
    [],
    [],
  ]);
  await press();
  expect(await alertsOf(next)).toMatchObject([{ title: { en: 'Emergency call: Test button' } }]);
});

test('deleting an account erases its enrolment and the alerts about it', async () => {
  const { grandmother, daughter, press } = await home();
  await press();
  await grandmother.call(profileApi.deleteAccount);
  expect([await alertsOf(daughter), (await daughter.call(subjectApi.list)).items]).toEqual([[], []]);
});
