import { accountApi } from '@smart-community/core/accounts/api';
import { profileApi } from '@smart-community/core/accounts/profile';
import { signInApi } from '@smart-community/core/accounts/sign-in';
import { doorApi } from '@smart-community/core/doors/api';
import { importApi } from '@smart-community/core/imports/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { listingApi } from '@smart-community/core/joining/api';
import { householdApi } from '@smart-community/core/people/households';
import { membershipApi } from '@smart-community/core/people/memberships';
import { unitApi } from '@smart-community/core/people/units';
import { DAY, localTime } from '@smart-community/core/time';
import { describe, expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { freshEmail } from '../../../../testing/world';

const world = useWorld();
let serial = 0;
const freshNumber = () => `+86139001390${String((serial += 1)).padStart(2, '0')}`;
const gone = { status: 404 };

/** Units 1 and 2 have an owner, and 3 is empty. Each row is `number,name,phone,email,as,last day`. */
async function listed(...rows: string[]) {
  const estate = await world.estate();
  const empty = await estate.admin.call(unitApi.create, { body: { building: '1', number: '3' } });
  const load = (lines = rows) =>
    estate.admin.call(importApi.residents, {
      upload: Buffer.from(
        ['building,number,name,phone,email,as,last day', ...lines.map(line => `1,${line}`)].join('\n'),
      ),
    });
  expect((await load()).errors).toEqual([]);
  const entries = async (status = 'waiting') =>
    (await estate.admin.call(listingApi.list, { query: { status: status as never } })).items;
  const remove = ({ id }) => estate.admin.call(membershipApi.remove, { params: { id } });
  return { ...estate, empty, load, entries, remove };
}
const offersTo = async person => (await person.call(listingApi.mine)).items;
const offersAt = async address => offersTo(await world.signIn(address));
async function claim(address: string) {
  const person = await world.signIn(address);
  const [offer] = await offersTo(person);
  return { person, offer, ...(await person.call(listingApi.confirm, { params: offer })) };
}
const tap = (person, id) => person.call(doorApi.unlock, { params: { id }, body: {} });
const inbox = async person => JSON.stringify((await person.call(inboxApi.list)).items);
const inDays = (days: number) => localTime(world.now() + days * DAY, 'Asia/Shanghai').date;

describe('confirming a listed home', () => {
  test('makes the person active at once, under the listed name, and tells the household', async () => {
    const phone = freshNumber();
    const { residents, gateId, entries } = await listed(`1,Lin,${phone},,tenant,${inDays(90)}`);
    const joined = await claim(phone.slice(3));
    expect(joined.offer).toMatchObject({ unit: { building: '1', number: '1' }, livesAs: 'tenant' });
    expect(joined).toMatchObject({
      status: 'active',
      tenure: 'tenant',
      isHead: false,
      endsAt: joined.offer.endsAt,
    });
    for (const door of [gateId, residents[0].doorId])
      expect(await tap(joined.person, door)).toMatchObject({ result: 'ok' });
    expect((await joined.person.call(accountApi.me)).user.name).toBe('Lin');
    expect(await inbox(residents[0])).toContain('Lin (Tenant) joined');
    expect(await entries('joined')).toMatchObject([{ name: 'Lin' }]);
  });

  test('is for the listed person only, and once: not by their other address, nor by a second tap', async () => {
    const [phone, email] = [freshNumber(), freshEmail()];
    const { entries } = await listed(`3,Lin,${phone},${email},,`);
    const [params] = await entries();
    await expect((await world.signIn()).call(listingApi.confirm, { params })).rejects.toMatchObject(gone);
    const people = [await world.signIn(phone), await world.signIn(email)];
    const replies = await Promise.all(
      [...people, ...people].map(one => one.fetch(listingApi.confirm, { params })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 404, 404, 404]);
  });

  test('settles an application made before the list came', async () => {
    const estate = await listed();
    const applicant = await world.applicant(estate);
    await estate.load([`1,Lin,,${applicant.address},,`]);
    await applicant.call(listingApi.confirm, { params: (await offersTo(applicant))[0] });
    expect((await estate.admin.call(membershipApi.list, { query: { status: 'pending' } })).items).toEqual([]);
  });

  test('works with a code from that community’s office, and not from another’s', async () => {
    const to = freshNumber();
    const { admin, entries } = await listed(`3,Lin,${to},,,`);
    const vouchedBy = async clerk => {
      const { code } = await clerk.call(signInApi.officeCode, { body: { to } });
      return world.actor(await world.stranger.call(signInApi.verify, { body: { to, code } }));
    };
    const [params] = await entries();
    const elsewhere = await vouchedBy((await world.estate()).admin);
    expect(await offersTo(elsewhere)).toEqual([]);
    for (const route of [listingApi.confirm, listingApi.decline])
      await expect(elsewhere.call(route, { params })).rejects.toMatchObject(gone);
    await elsewhere.call(profileApi.deleteAccount);
    expect(await (await vouchedBy(admin)).call(listingApi.confirm, { params })).toMatchObject({
      status: 'active',
    });
  });

  test('is not open to whoever imported the entry', async () => {
    const estate = await listed();
    const manager = await world.staff(estate, 'manager');
    await manager.call(importApi.residents, {
      upload: Buffer.from(`building,number,name,email\n1,1,Me,${manager.address}`),
    });
    expect(await offersTo(manager)).toEqual([]);
    await expect(
      manager.call(listingApi.confirm, { params: (await estate.entries())[0] }),
    ).rejects.toMatchObject(gone);
  });

  test('keeps a further owner of a let home out of the tenants’ household', async () => {
    const [tenant, owner] = [freshNumber(), freshNumber()];
    const {
      residents: [landlord],
    } = await listed(`1,Tenant,${tenant},,tenant,`, `1,Co-owner,${owner},,owner,`);
    const body = { headId: (await claim(tenant)).id, stayingIds: [], leavingIds: [] };
    await landlord.call(householdApi.letHome, { params: { id: landlord.unitId }, body });
    const joined = await claim(owner);
    expect(joined).toMatchObject({ status: 'active', livesHere: false, isHead: false });
    await expect(tap(joined.person, landlord.doorId)).rejects.toMatchObject({ status: 403 });
  });

  test('gives family who come first the end of the listed tenancy', async () => {
    const family = freshNumber();
    const { entries } = await listed(
      `3,Tenant,${freshNumber()},,tenant,${inDays(90)}`,
      `3,Child,${family},,family,`,
    );
    expect((await claim(family)).endsAt).toBe((await entries())[0].endsAt);
  });
});

describe('an entry admits nobody, and importing it again changes nothing,', () => {
  async function expectSpent({ load }, address: string) {
    expect(await load()).toMatchObject({ created: 0, updated: 0, errors: [] });
    expect(await offersAt(address)).toEqual([]);
  }

  test('after a move-out, nor do those of the household who never joined', async () => {
    const [tenant, partner, child, owner] = [freshNumber(), freshNumber(), freshNumber(), freshNumber()];
    const estate = await listed(
      `3,A,${tenant},,tenant,`,
      `3,B,${partner},,tenant,`,
      `3,C,${child},,family,`,
      `3,D,${owner},,owner,`,
    );
    await estate.remove(await claim(tenant));
    for (const address of [tenant, partner, child]) await expectSpent(estate, address);
    expect(await estate.entries()).toMatchObject([{ name: 'D' }]);
  });

  test('after the claimant gives up the number, for whoever gets it next', async () => {
    const [old, to] = [freshNumber(), freshNumber()];
    const estate = await listed(`3,Lin,${old},,,`);
    const { person } = await claim(old);
    await world.stranger.call(signInApi.requestCode, { body: { to } });
    await person.call(profileApi.changeNumber, { body: { to, code: await world.codeSentTo(to) } });
    await expectSpent(estate, old);
    await estate.load([`3,Lin,${to},,,`]);
    expect(await estate.entries()).toEqual([]);
  });

  test('after the account is deleted, which takes the name and number off the list', async () => {
    const phone = freshNumber();
    const estate = await listed(`3,Lin,${phone},,,`, `2,Lin,${phone},,,`);
    await (await claim(phone)).person.call(profileApi.deleteAccount);
    await expectSpent(estate, phone);
    expect(await estate.entries('ended')).toMatchObject(Array(2).fill({ name: '', phone: null }));
  });

  test('after the office removes it, or its person says that it is wrong', async () => {
    const [removed, declined] = [freshNumber(), freshNumber()];
    const estate = await listed(`3,A,${removed},,,`, `2,B,${declined},,,`);
    const [first, second] = await estate.entries();
    await expect(
      (await world.estate()).admin.call(listingApi.remove, { params: first }),
    ).rejects.toMatchObject(gone);
    await estate.admin.call(listingApi.remove, { params: first });
    await expect(estate.admin.call(listingApi.remove, { params: first })).rejects.toMatchObject({
      status: 409,
    });
    await (await world.signIn(declined)).call(listingApi.decline, { params: second });
    for (const address of [removed, declined]) await expectSpent(estate, address);
    expect(await inbox(estate.admin)).toContain('Building 1 · 2 is not their home');
  });

  test('after the office erases it', async () => {
    const phone = freshNumber();
    const estate = await listed(`3,A,${phone},,,`);
    const [params] = await estate.entries();
    await expect(estate.admin.call(listingApi.erase, { params })).rejects.toMatchObject({
      code: 'not_ended',
    });
    await estate.admin.call(listingApi.remove, { params });
    await expect((await world.estate()).admin.call(listingApi.erase, { params })).rejects.toMatchObject(gone);
    await estate.admin.call(listingApi.erase, { params });
    await expectSpent(estate, phone);
    expect(await estate.entries('ended')).toMatchObject([{ name: '', phone: null, email: null }]);
  });

  test('after its last day, nor do those of the tenant’s family', async () => {
    const [phone, child] = [freshNumber(), freshNumber()];
    const estate = await listed(`3,Lin,${phone},,tenant,${inDays(1)}`, `3,Child,${child},,family,`);
    await world.advance(2 * DAY);
    for (const address of [phone, child]) await expectSpent(estate, address);
    expect(await estate.load([`3,Lin,${phone},,tenant,${inDays(9)}`])).toMatchObject({ updated: 0 });
    expect(await estate.entries('ended')).toHaveLength(2);
  });

  test('for someone who joined another way and left, before the import or after', async () => {
    const estate = await listed();
    const join = () => world.member(estate, { role: 'family', unitId: estate.residents[0].unitId });
    const [before, after] = [await join(), await join()];
    await estate.remove({ id: before.membershipId });
    const load = () => estate.load([`1,A,,${before.address},family,`, `1,B,,${after.address},family,`]);
    await load();
    await estate.remove({ id: after.membershipId });
    for (const { address } of [before, after]) await expectSpent({ load }, address);
  });
});

test('correcting a number in the file takes the entry from the wrong one', async () => {
  const [wrong, right] = [freshNumber(), freshNumber()];
  const estate = await listed(`3,Lin,${wrong},,tenant,${inDays(30)}`);
  expect(await estate.load([`3,Lin,${right},,,`])).toMatchObject({ created: 0, updated: 1 });
  expect(await offersAt(wrong)).toEqual([]);
  expect(await offersAt(right)).toMatchObject([{ livesAs: 'tenant', endsAt: expect.any(String) }]);
});

test('the office finds entries by name, number or home, and can still delete an unused unit', async () => {
  const { admin, empty, entries } = await listed('3,林芳,137 1234 5678,,,', '2,Wei 100%,,wei@example.com,,');
  const found = async search =>
    (await admin.call(listingApi.list, { query: { search } })).items.map(({ name }) => name);
  for (const search of ['林', '137 1234 5678', '5678', '1-3', '1栋3'])
    expect(await found(search), search).toEqual(['林芳']);
  for (const search of ['WEI@', '%']) expect(await found(search), search).toEqual(['Wei 100%']);
  const stranger = (await world.estate()).admin;
  expect((await stranger.call(listingApi.list, { query: { unitId: empty.id } })).items).toEqual([]);
  await admin.call(unitApi.remove, { params: empty });
  expect(await entries()).toHaveLength(1);
});
