import { profileApi } from '@smart-community/core/accounts/profile';
import { eventApi } from '@smart-community/core/events/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { DAY, toIso } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { tally } from '../../../../testing/race';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const details = (more = {}) => ({ title: 'Fair', startsAt: toIso(world.now() + DAY), capacity: 1, ...more });
const publish = (admin, more = {}) => admin.call(eventApi.create, { body: details(more) });
const inbox = async person => (await person.call(inboxApi.list)).items.map(({ title }) => title.en);

test('acceptance check 7: the second person is told "Full", and gets the place once it is given up', async () => {
  const {
    admin,
    residents: [first, second],
  } = await world.estate();
  const params = await publish(admin);
  await first.call(eventApi.signUp, { params });
  expect(await first.call(eventApi.signUp, { params })).toMatchObject({ taken: 1, signups: [first.userId] });
  await expect(second.call(eventApi.signUp, { params })).rejects.toThrow('409 event_full: Full');
  expect(await second.call(eventApi.cancel, { params })).toMatchObject({ taken: 1, signups: [] });
  await first.call(eventApi.cancel, { params });
  await second.call(eventApi.signUp, { params });
  expect((await admin.call(eventApi.list)).items).toMatchObject([{ signups: [second.userId] }]);
  expect((await admin.call(eventApi.attendees, { params })).items).toMatchObject([
    { userId: second.userId, place: { en: expect.stringContaining('2') } },
  ]);
});

test('of 50 simultaneous requests for the last seat, exactly one wins', async () => {
  const { admin, residents } = await world.estate({ units: 50 });
  const params = await publish(admin, { capacity: 2 });
  await admin.call(eventApi.signUp, { params });
  expect(await tally(residents.map(person => person.call(eventApi.signUp, { params })))).toEqual({
    won: 1,
    event_full: 49,
  });
  expect((await admin.call(eventApi.get, { params })).signups).toHaveLength(2);
});

test('sign-ups and cancellations close at the start, when the event moves to the past list', async () => {
  const {
    admin,
    residents: [going, late],
  } = await world.estate();
  const params = await publish(admin, { capacity: 5 });
  await going.call(eventApi.signUp, { params });
  await world.advance(DAY);
  await expect(late.call(eventApi.signUp, { params })).rejects.toMatchObject({ code: 'event_started' });
  await expect(going.call(eventApi.cancel, { params })).rejects.toMatchObject({ code: 'event_started' });
  expect((await going.call(eventApi.list)).items).toEqual([]);
  expect((await going.call(eventApi.list, { query: { when: 'past' } })).items).toMatchObject([{ taken: 1 }]);
});

test('the editor refuses a past start and too few places, and tells those going of a move or a cancellation', async () => {
  const { admin, residents } = await world.estate();
  await expect(publish(admin, { startsAt: toIso(world.now() - 1) })).rejects.toThrow('must be in the future');
  await expect(publish(admin, { capacity: 0 })).rejects.toThrow('capacity: At least 1');
  const body = details({ capacity: 2, requestId: 'once' });
  const [params] = await Promise.all([publish(admin, body), publish(admin, body)]);
  expect((await admin.call(eventApi.list)).items).toHaveLength(1);
  for (const person of residents) await person.call(eventApi.signUp, { params });
  const change = more => admin.call(eventApi.update, { params, body: { ...body, ...more } });
  await expect(change({ capacity: 1 })).rejects.toThrow('2 people have already signed up');
  await change({ description: 'Bring a cup' });
  await change({ place: 'Hall' });
  await admin.call(eventApi.remove, { params });
  expect((await inbox(residents[0])).filter(title => title.startsWith('Fair'))).toEqual([
    'Fair is cancelled',
    'Fair has a new time or place',
  ]);
  await expect(admin.call(eventApi.get, { params })).rejects.toMatchObject({ status: 404 });
});

test('leaving the community or deleting the account frees the place, but giving up one of two homes does not', async () => {
  const estate = await world.estate({ units: 3 });
  const {
    admin,
    residents: [mover, deleter, { unitId }],
  } = estate;
  const stayer = await world.member(estate, { role: 'family', unitId });
  await world.staff(estate, 'guard', stayer.address);
  const params = await publish(admin, { capacity: 3 });
  for (const person of [mover, deleter, stayer]) await person.call(eventApi.signUp, { params });
  for (const { membershipId } of [mover, stayer])
    await admin.call(membershipApi.remove, { params: { id: membershipId } });
  await deleter.call(profileApi.deleteAccount);
  expect((await admin.call(eventApi.get, { params })).signups).toEqual([stayer.userId]);
});

test('a sign-up that races a move-out leaves no place taken', async () => {
  const { admin, residents } = await world.estate({ units: 10 });
  const params = await publish(admin, { capacity: 10 });
  const outcomes = await tally(
    residents.flatMap(person => [
      admin.call(membershipApi.remove, { params: { id: person.membershipId } }),
      person.call(eventApi.signUp, { params }),
    ]),
  );
  expect(outcomes.won + (outcomes.not_member ?? 0)).toBe(20);
  expect((await admin.call(eventApi.get, { params })).taken).toBe(0);
});

test('another community can neither see nor touch an event', async () => {
  const params = await publish((await world.estate()).admin);
  const { admin: outsider } = await world.estate();
  for (const route of [eventApi.get, eventApi.signUp, eventApi.cancel, eventApi.attendees, eventApi.remove])
    await expect(outsider.call(route, { params })).rejects.toMatchObject({ status: 404 });
  await expect(outsider.call(eventApi.update, { params, body: details() })).rejects.toMatchObject({
    status: 404,
  });
});
