import { profileApi } from '@smart-community/core/accounts/profile';
import { lendItemApi, loanApi } from '@smart-community/core/borrowing/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { addDays, instantAt, localTime, MINUTE } from '@smart-community/core/time';
import { expect, test, vi } from 'vitest';
import { tally } from '../../../../testing/race';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const ZONE = 'Asia/Shanghai';
const inbox = async person => (await person.call(inboxApi.list)).items.map(({ title }) => title.en);
const statuses = async person => (await person.call(loanApi.list)).items.map(({ status }) => status);

async function withItem(total = 1, units = 2) {
  const estate = await world.estate({ units });
  const { admin } = estate;
  const item = await admin.call(lendItemApi.create, { body: { name: 'Ladder', total } });
  // From noon, so that no test runs across midnight.
  const today = addDays(localTime(world.now(), ZONE).date, 1);
  await world.advance(instantAt(today, 12 * 60, ZONE) - world.now());
  const ask = (person, days = 0, more = {}) =>
    person.call(loanApi.request, { body: { itemId: item.id, dueDate: addDays(today, days), ...more } });
  const lend = async (person, days = 0) => admin.call(loanApi.handOver, { params: await ask(person, days) });
  const available = async () => (await admin.call(lendItemApi.list)).items[0].available;
  const desk = async status => (await admin.call(loanApi.desk, { query: { status } })).items;
  const toMidnight = (offset = 0) =>
    world.advance(instantAt(addDays(today, 1), 0, ZONE) + offset - world.now());
  return { ...estate, item, ask, lend, available, desk, toMidnight };
}

test('a request sets an item aside, staff hand it over once, and its return frees it once', async () => {
  const estate = await withItem();
  const {
    residents: [person, other],
    ask,
    available,
    desk,
  } = estate;
  const guard = await world.staff(estate, 'guard');
  const [params] = await Promise.all([1, 2].map(() => ask(person, 3, { requestId: 'once' })));
  expect(await inbox(guard)).toEqual(['A request to borrow']);
  expect(await desk('requested')).toMatchObject([{ userId: person.userId, itemName: 'Ladder', place: {} }]);
  await expect(ask(other)).rejects.toMatchObject({ code: 'none_available' });
  await expect(guard.call(loanApi.takeBack, { params })).rejects.toMatchObject({ code: 'not_out' });
  const twice = route => tally([1, 2].map(() => guard.call(route, { params })));
  expect(await twice(loanApi.handOver)).toEqual({ won: 1, not_requested: 1 });
  await expect(person.call(loanApi.withdraw, { params })).rejects.toMatchObject({ code: 'not_requested' });
  expect([await statuses(person), await available()]).toEqual([['out'], 0]);
  expect(await twice(loanApi.takeBack)).toEqual({ won: 1, not_out: 1 });
  expect([await statuses(person), await available()]).toEqual([['returned'], 1]);
  expect(await desk('returned')).toHaveLength(1);
  expect((await person.call(loanApi.list, { query: { when: 'open' } })).items).toEqual([]);
});

test('of 50 simultaneous requests for the last item, exactly one wins', async () => {
  const { admin, residents, ask, lend, available } = await withItem(2, 50);
  await lend(admin);
  expect(await tally(residents.map(person => ask(person)))).toEqual({ won: 1, none_available: 49 });
  expect(await available()).toBe(0);
});

test('a loan is overdue from the community’s midnight, reminds once, and blocks borrowing until it is back', async () => {
  const {
    admin,
    residents: [person],
    ask,
    lend,
    desk,
    toMidnight,
  } = await withItem(5);
  const [loan, waiting] = [await lend(person), await ask(person, 5)];
  await toMidnight(-MINUTE);
  expect(await statuses(person)).toEqual(['requested', 'out']);
  await toMidnight();
  await world.advance(MINUTE);
  expect(await statuses(person)).toEqual(['requested', 'overdue']);
  expect([await desk('out'), await desk('overdue')]).toMatchObject([[], [{ id: loan.id }]]);
  expect((await inbox(person)).filter(title => title === 'Ladder is overdue')).toHaveLength(1);
  await expect(ask(person, 5)).rejects.toMatchObject({ code: 'loan_overdue' });
  await expect(admin.call(loanApi.handOver, { params: waiting })).rejects.toMatchObject({
    code: 'loan_overdue',
  });
  await admin.call(loanApi.takeBack, { params: loan });
  expect((await ask(person, 5)).status).toBe('requested');
});

test('a request that was never collected lapses after its date, before any sweep, and blocks nothing', async () => {
  const {
    residents: [person],
    ask,
    available,
    toMidnight,
  } = await withItem();
  await ask(person, 0, { requestId: 'draft' });
  const sweeps = vi.spyOn(world.server.sweeps, 'run').mockResolvedValue();
  await toMidnight();
  expect([await statuses(person), await available()]).toEqual([[], 1]);
  expect((await ask(person, 2, { requestId: 'draft' })).status).toBe('requested');
  sweeps.mockRestore();
});

test('the return date lies within 30 days, and a person holds five items even when racing', async () => {
  const {
    residents: [person],
    ask,
  } = await withItem(20);
  for (const days of [-1, 31]) await expect(ask(person, days)).rejects.toThrow('one of the next 30 days');
  expect(await tally(Array.from({ length: 10 }, () => ask(person, 30)))).toEqual({
    won: 5,
    too_many_loans: 5,
  });
});

test('a request is withdrawn by its maker or declined by staff, and by nobody else', async () => {
  const {
    admin,
    residents: [person, other],
    ask,
    available,
  } = await withItem();
  const params = await ask(person);
  await expect(other.call(loanApi.withdraw, { params })).rejects.toMatchObject({ status: 404 });
  await person.call(loanApi.withdraw, { params });
  await admin.call(loanApi.withdraw, { params: await ask(other) });
  expect(await available()).toBe(1);
  expect(await inbox(other)).toContain('The office declined your request to borrow');
});

test('staff cannot lower the total below what is held, or remove an item that is out', async () => {
  const {
    admin,
    residents: [person, other],
    item,
    ask,
    lend,
  } = await withItem(3);
  const loan = await lend(person);
  await ask(other);
  const setTotal = total => admin.call(lendItemApi.update, { params: item, body: { name: 'Ladder', total } });
  await expect(setTotal(1)).rejects.toThrow('At least 2');
  expect((await setTotal(2)).available).toBe(0);
  await expect(admin.call(lendItemApi.remove, { params: item })).rejects.toMatchObject({ code: 'still_out' });
  expect(await statuses(other)).toEqual(['requested']);
  await admin.call(loanApi.takeBack, { params: loan });
  await admin.call(lendItemApi.remove, { params: item });
  expect([await statuses(person), await statuses(other), (await other.call(lendItemApi.list)).items]).toEqual(
    [['returned'], [], []],
  );
});

test('leaving withdraws requests and tells staff what is still out, which stays without a name once the account is deleted', async () => {
  const estate = await withItem(3);
  const {
    admin,
    residents: [leaver],
    ask,
    lend,
    available,
    desk,
  } = estate;
  await admin.call(loanApi.takeBack, { params: await lend(leaver) });
  const loan = await lend(leaver);
  await ask(leaver);
  await admin.call(membershipApi.remove, { params: { id: leaver.membershipId } });
  expect(await available()).toBe(2);
  expect(await inbox(admin)).toContain('Someone has left with borrowed items');
  expect(await statuses(await world.member(estate, { role: 'resident', unitId: leaver.unitId }))).toEqual([]);
  await leaver.call(profileApi.deleteAccount);
  expect([await desk('returned'), await desk('out')]).toMatchObject([[], [{ userName: '', place: null }]]);
  await admin.call(loanApi.takeBack, { params: loan });
  expect(await available()).toBe(3);
});

test('another community can neither see nor touch an item or a loan', async () => {
  const {
    residents: [person],
    item,
    ask,
  } = await withItem(2);
  const params = await ask(person);
  const { admin: outsider } = await world.estate();
  const attempts = [
    ask(outsider),
    outsider.call(lendItemApi.update, { params: item, body: item }),
    outsider.call(lendItemApi.remove, { params: item }),
    ...[loanApi.withdraw, loanApi.handOver, loanApi.takeBack].map(route => outsider.call(route, { params })),
  ];
  expect(await tally(attempts)).toEqual({ not_found: 6 });
  expect((await outsider.call(loanApi.desk)).items).toEqual([]);
});
