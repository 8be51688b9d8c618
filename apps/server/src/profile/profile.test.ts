import { accountApi } from '@smart-community/core/accounts/api';
import { profileApi } from '@smart-community/core/accounts/profile';
import { signInApi } from '@smart-community/core/accounts/sign-in';
import { doorApi } from '@smart-community/core/doors/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { features } from '../features';
import { personalTables, untyped } from './personal-tables';

const world = useWorld();
let serial = 0;
const freshNumber = () => `+86138001380${String((serial += 1)).padStart(2, '0')}`;
const tap = (person, id) => person.call(doorApi.unlock, { params: { id }, body: {} });
const signedOut = { status: 401 };

async function household(address = freshNumber()) {
  const estate = await world.estate();
  const { unitId } = estate.residents[0];
  const person = await world.member(estate, { role: 'family', unitId, name: 'Distinctive Name', address });
  return { ...estate, person };
}

async function vouchedFor({ admin }, to: string) {
  const { code } = await admin.call(signInApi.officeCode, { body: { to } });
  return world.actor(await world.stranger.call(signInApi.verify, { body: { to, code } }));
}

async function codeFor(to: string) {
  await world.stranger.call(signInApi.requestCode, { body: { to } });
  return world.codeSentTo(to);
}

describe('every table is accounted for', () => {
  const declared = Object.assign({}, ...features.map(({ tables }) => tables));

  test('each table in the database is declared by a feature, and none that holds a userId as impersonal', async () => {
    const tables = (await world.server.store.read.introspection.getTables()).filter(
      // The Socket.IO adapter's own, whose rows last for seconds.
      ({ name }) => name !== 'socket_io_attachments',
    );
    expect(tables.map(({ name }) => name).sort()).toEqual(Object.keys(declared).sort());
    const personal = tables.filter(({ columns }) => columns.some(({ name }) => name === 'userId'));
    expect(personal.map(({ name }) => name).filter(name => declared[name] === 'none')).toEqual([]);
  });

  test.skipIf(process.env.TEST_DATABASE_URL)(
    'no reference to an erased row can block a deletion',
    async () => {
      const erased = (await personalTables())
        .filter(({ onDeletion }) => onDeletion === 'erase')
        .map(({ name }) => name);
      const { rows } = await sql<{ child: string; parent: string }>`
      select owner.name as child, link."table" as parent
      from sqlite_master as owner, pragma_foreign_key_list(owner.name) as link
      where owner.type = 'table' and link.on_delete not in ('CASCADE', 'SET NULL')`.execute(
        world.server.store.read,
      );
      expect(rows.length).toBeGreaterThan(10);
      const blocking = rows.filter(
        ({ child, parent }) => erased.includes(parent) && erased.indexOf(child) < erased.indexOf(parent),
      );
      expect(blocking).toEqual([]);
    },
  );
});

describe('deleting an account', () => {
  test('ends all access, leaves the name and address in no table, and keeps the log without them', async () => {
    const estate = await household('distinctive@example.com');
    const { person, admin, gateId } = estate;
    await world.member(await world.estate(), { role: 'staff', title: 'guard', address: person.address });
    await tap(person, gateId);
    const otherPhone = await world.signIn(person.address);
    await codeFor(person.address);
    const { socket } = await world.listen(otherPhone);
    const closed = new Promise(resolve => socket.once('disconnect', resolve));

    await person.call(profileApi.deleteAccount);
    await closed;
    await expect(tap(otherPhone, gateId)).rejects.toMatchObject(signedOut);
    const db = untyped(world.server.store.read);
    for (const { name, by, onDeletion } of await personalTables())
      if (onDeletion === 'erase')
        expect(await db.selectFrom(name).selectAll().where(by, '=', person.userId).execute(), name).toEqual(
          [],
        );
    for (const name of features.flatMap(({ tables }) => Object.keys(tables))) {
      const rows = await db.selectFrom(name).selectAll().execute();
      expect(JSON.stringify(rows), name).not.toMatch(/distinctive/i);
    }
    expect((await admin.call(doorApi.events)).items).toMatchObject([{ userName: '', result: 'ok' }]);
    const again = await (await world.signIn(person.address)).call(accountApi.me);
    expect(again.memberships).toEqual([]);
    expect(again.user.id).not.toBe(person.userId);
  });

  test('of the only resident ends the family’s access, and of an applicant takes the proof photo', async () => {
    const estate = await household();
    await estate.residents[0].call(profileApi.deleteAccount);
    await expect(tap(estate.person, estate.gateId)).rejects.toMatchObject({ status: 403 });
    const applicant = await world.applicant(estate);
    await applicant.call(profileApi.deleteAccount);
    const photos = world.server.store.read.selectFrom('photos').select('id');
    expect(await photos.where('id', '=', applicant.proofId).execute()).toEqual([]);
  });

  test('is refused to the last admin, with nothing lost', async () => {
    const estate = await world.estate();
    await expect(estate.admin.call(profileApi.deleteAccount)).rejects.toMatchObject({ code: 'last_admin' });
    await tap(estate.admin, estate.gateId);
    await world.staff(estate, 'admin');
    await estate.admin.call(profileApi.deleteAccount);
    await expect(estate.admin.call(accountApi.me)).rejects.toMatchObject(signedOut);
  });
});

test('the export holds the person’s rows, nobody else’s, and no secret', async () => {
  const {
    person,
    gateId,
    residents: [housemate],
  } = await household();
  await tap(person, gateId);
  await tap(housemate, gateId);
  const text = await (await person.fetch(profileApi.exportData)).text();
  expect(JSON.parse(text).tables).toMatchObject({
    users: [{ phone: person.address }],
    memberships: [{ role: 'family' }],
    accessEvents: [{ doorId: gateId, at: expect.stringMatching(/^\d{4}-.*Z$/) }],
  });
  expect(text).not.toContain(housemate.userId);
  expect(text).not.toMatch(/hash"|"salt"/i);
});

test('a lost phone is signed out from another, and only by its owner', async () => {
  const { person: lost, gateId, admin } = await household();
  const spare = await world.signIn(lost.address);
  const { items } = await spare.call(profileApi.phones);
  expect(items).toHaveLength(2);
  const params = { id: items.find(({ isThisOne }) => !isThisOne).id };
  await expect(admin.call(profileApi.signOutPhone, { params })).rejects.toMatchObject({ status: 404 });
  await spare.call(profileApi.signOutPhone, { params });
  await expect(tap(lost, gateId)).rejects.toMatchObject(signedOut);
  await expect(
    lost.call(accountApi.refresh, { body: { refreshToken: lost.refreshToken } }),
  ).rejects.toMatchObject(signedOut);
  await tap(spare, gateId);
});

describe('changing the number', () => {
  const change = (person, to, code) => person.call(profileApi.changeNumber, { body: { to, code } });

  test('needs the code sent to the new one, and moves the account there', async () => {
    const { person } = await household();
    const to = freshNumber();
    await expect(change(person, to, await codeFor(person.address))).rejects.toMatchObject({
      code: 'wrong_code',
    });
    expect(await change(person, to, await codeFor(to))).toMatchObject({ phone: to });
    expect((await (await world.signIn(to)).call(accountApi.me)).user.id).toBe(person.userId);
    expect((await (await world.signIn(person.address)).call(accountApi.me)).memberships).toEqual([]);
    expect((await person.call(inboxApi.list)).items[0].title.en).toBe('Your number was changed');
  });

  test('is refused for a number in use, and for an office code as proof', async () => {
    const [{ person, admin }, { person: other }] = [await household(), await household()];
    await expect(change(person, other.address, await codeFor(other.address))).rejects.toMatchObject({
      code: 'number_taken',
    });
    const to = freshNumber();
    const { code } = await admin.call(signInApi.officeCode, { body: { to } });
    await expect(change(person, to, code)).rejects.toMatchObject({ code: 'wrong_code' });
  });
});

describe('a vouched sign-in', () => {
  test('cannot export, delete, or sign phones out once the account reaches another community', async () => {
    const estate = await household();
    const vouched = await vouchedFor(estate, estate.person.address);
    const { id } = (await vouched.call(profileApi.phones)).items.find(({ isThisOne }) => !isThisOne);
    await household(estate.person.address);
    for (const route of [profileApi.exportData, profileApi.deleteAccount])
      await expect(vouched.call(route)).rejects.toMatchObject({ code: 'vouched_only' });
    expect((await vouched.call(profileApi.phones)).items).toMatchObject([
      { isThisOne: true, byOffice: true },
    ]);
    await expect(vouched.call(profileApi.signOutPhone, { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('never changes the number, but deletes an account that lies wholly in its community', async () => {
    const estate = await household();
    const vouched = await vouchedFor(estate, estate.person.address);
    const to = freshNumber();
    await expect(
      vouched.call(profileApi.changeNumber, { body: { to, code: await codeFor(to) } }),
    ).rejects.toMatchObject({ code: 'needs_sent_code' });
    await vouched.call(profileApi.deleteAccount);
    const trail = world.server.store.read.selectFrom('auditEntries').select('en');
    expect(await trail.where('communityId', '=', estate.communityId).execute()).toContainEqual({
      en: 'Issued a sign-in code for ***',
    });
  });
});
