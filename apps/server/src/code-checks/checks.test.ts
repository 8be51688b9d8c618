import { accountApi } from '@smart-community/core/accounts/api';
import { codeCheckApi } from '@smart-community/core/doors/code-checks';
import { phoneKeyApi } from '@smart-community/core/doors/phone-keys';
import { membershipApi } from '@smart-community/core/people/memberships';
import { expect, test } from 'vitest';
import { phoneKeyOf } from '../../../../testing/phone-key';
import { useWorld } from '../../../../testing/use-world';
import { startSession } from '../accounts/sessions';

const world = useWorld();

async function gatehouse(units = 2) {
  const estate = await world.estate({ units });
  const guard = await world.staff(estate, 'guard');
  const check = (code: string) => guard.call(codeCheckApi.check, { body: { code } });
  const verdictOf = async (code: string) => (await check(code)).verdict;
  const listed = async () => (await guard.call(codeCheckApi.keys)).items.map(({ keyId }) => keyId);
  return { ...estate, estate, guard, check, verdictOf, listed };
}

test('a guard sees who a current code belongs to, and an expired one names nobody', async () => {
  const { estate, residents, check } = await gatehouse();
  const lin = await world.member(estate, { role: 'family', unitId: residents[0].unitId, name: 'Lin' });
  const code = (await phoneKeyOf(lin)).codeAt(world.now());
  expect(await check(code)).toMatchObject({
    verdict: 'may_enter',
    person: { name: 'Lin', places: [{ en: 'Building 1 · 1' }] },
  });
  await world.advance(90_000);
  expect(await check(code)).toEqual({ verdict: 'expired', person: null });
});

test('a code cannot borrow a neighbour’s name', async () => {
  const { estate, residents, check } = await gatehouse();
  const lin = await world.member(estate, { role: 'family', unitId: residents[0].unitId, name: 'Lin' });
  const { person } = await check((await phoneKeyOf(lin)).codeAt(world.now(), residents[1].userId));
  expect(person.name).toBe('Lin');
});

test('altered, foreign, waiting and removed people’s codes are refused', async () => {
  const { estate, admin, residents, verdictOf, listed } = await gatehouse();
  const key = await phoneKeyOf(residents[0]);
  const code = key.codeAt(world.now());
  const altered = code.slice(0, 100) + (code[100] === 'A' ? 'B' : 'A') + code.slice(101);
  for (const text of [altered, code.slice(1), '', '\0']) expect(await verdictOf(text)).toBe('invalid');
  for (const outsider of [(await world.estate()).residents[0], await world.applicant(estate)])
    expect(await verdictOf((await phoneKeyOf(outsider)).codeAt(world.now()))).toBe('unknown');
  expect(await listed()).toEqual([key.keyId]);

  await admin.call(membershipApi.remove, { params: { id: residents[0].membershipId } });
  expect(await verdictOf(code)).toBe('unknown');
  expect(await listed()).toEqual([]);
});

test('a sign-in has one key, which keeps its id when registered again and ends at sign-out', async () => {
  const { residents, verdictOf, listed } = await gatehouse();
  const [resident] = residents;
  const first = await phoneKeyOf(resident);
  const body = { publicKey: first.publicKey };
  expect(await resident.call(phoneKeyApi.register, { body })).toEqual({ keyId: first.keyId });
  const second = await phoneKeyOf(resident);
  expect(await listed()).toEqual([second.keyId]);
  await world.stranger.call(accountApi.signOut, { body: { refreshToken: resident.refreshToken } });
  expect(await verdictOf(second.codeAt(world.now()))).toBe('unknown');
});

test('a sign-in that another community vouched for has no key here', async () => {
  const { residents, verdictOf, listed } = await gatehouse();
  const { communityId: vouchedBy } = await world.estate();
  const { userId } = residents[0];
  const tokens = await world.server.store.write(tx =>
    startSession(tx, { userId, deviceName: 'Test', vouchedBy, voucherRank: 3 }),
  );
  const key = await phoneKeyOf(world.actor({ ...tokens, userId }));
  expect(await verdictOf(key.codeAt(world.now()))).toBe('unknown');
  expect(await listed()).toEqual([]);
});

test('the offline list is paged, holds only keys and their end, and is not for residents', async () => {
  const { guard, residents } = await gatehouse(3);
  const keys = await Promise.all(residents.map(phoneKeyOf));
  const first = await guard.call(codeCheckApi.keys, { query: { limit: 2 } });
  const second = await guard.call(codeCheckApi.keys, { query: { cursor: first.next } });
  expect(new Set([...first.items, ...second.items])).toEqual(
    new Set(keys.map(({ keyId, publicKey }) => ({ keyId, publicKey, until: null }))),
  );
  await expect(residents[0].call(codeCheckApi.keys)).rejects.toMatchObject({ status: 403 });
});

test('something that is no Ed25519 key is not registered', async () => {
  const { residents } = await gatehouse();
  for (const publicKey of ['', 'A'.repeat(42), `${'A'.repeat(42)}B`, `${'+'.repeat(42)}A`])
    await expect(residents[0].call(phoneKeyApi.register, { body: { publicKey } })).rejects.toMatchObject({
      status: 400,
    });
});
