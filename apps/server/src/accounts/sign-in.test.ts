import { accountApi } from '@smart-community/core/accounts/api';
import { signInApi } from '@smart-community/core/accounts/sign-in';
import { doorApi } from '@smart-community/core/doors/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { unitApi } from '@smart-community/core/people/units';
import { MINUTE } from '@smart-community/core/time';
import { describe, expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { freshEmail } from '../../../../testing/world';

const world = useWorld();
const verify = (to, code) => world.stranger.call(signInApi.verify, { body: { to, code } });
const refresh = refreshToken => world.stranger.call(accountApi.refresh, { body: { refreshToken } });
const wrong = { code: 'wrong_code' };

async function sentCode(to = freshEmail()) {
  await world.stranger.call(signInApi.requestCode, { body: { to } });
  return [to, await world.codeSentTo(to)] as const;
}

describe('a sent code', () => {
  test('finds one person however their number or e-mail is typed', async () => {
    for (const spellings of [
      ['138 0013 8000', '+8613800138000', '１３８００１３８０００', '\u202d0086 138-0013-8000\u202c'],
      ['Same@Example.com', 'same@example.COM '],
    ]) {
      const ids = new Set();
      for (const to of spellings) ids.add((await (await world.signIn(to)).call(accountApi.me)).user.id);
      expect(ids.size).toBe(1);
    }
  });

  test('works once, even when sent twice at the same moment', async () => {
    const [to, code] = await sentCode();
    const results = await Promise.allSettled([verify(to, code), verify(to, code)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('dies after five minutes, or five wrong tries', async () => {
    const late = await sentCode();
    await world.advance(5 * MINUTE);
    await expect(verify(...late)).rejects.toMatchObject(wrong);
    const [to, code] = await sentCode();
    for (let tries = 0; tries < 5; tries += 1)
      await expect(verify(to, code === '000000' ? '000001' : '000000')).rejects.toMatchObject(wrong);
    await expect(verify(to, code)).rejects.toMatchObject(wrong);
  });
});

describe('tokens', () => {
  test('an access token lasts fifteen minutes, and a refresh gives a new one', async () => {
    const person = await world.signIn();
    await world.advance(15 * MINUTE);
    await expect(person.call(accountApi.me)).rejects.toMatchObject({ status: 401 });
    expect((await world.actor(await refresh(person.refreshToken)).call(accountApi.me)).user.email).toBe(
      person.address,
    );
  });

  test('a spent refresh token is forgiven for a minute, and after that signs the device out', async () => {
    const person = await world.signIn();
    const otherPhone = await world.signIn(person.address);
    const { socket } = await world.listen(person);
    const next = await refresh(person.refreshToken);
    expect((await refresh(person.refreshToken)).refreshToken).toBe(next.refreshToken);
    await world.advance(MINUTE);
    await expect(refresh(person.refreshToken)).rejects.toMatchObject({ status: 401 });
    await expect(refresh(next.refreshToken)).rejects.toMatchObject({ status: 401 });
    await expect(world.actor(next).call(accountApi.me)).rejects.toMatchObject({ status: 401 });
    await expect.poll(() => socket.connected).toBe(false);
    expect((await otherPhone.call(accountApi.me)).user.email).toBe(person.address);
  });
});

describe('an office code', () => {
  const issue = (clerk, to) => clerk.call(signInApi.officeCode, { body: { to } });

  test('signs a resident in, is audited, and alerts their phones and household', async () => {
    const estate = await world.estate();
    const [resident] = estate.residents;
    const relative = await world.member(estate, { role: 'family', unitId: resident.unitId });
    const { code } = await issue(await world.staff(estate, 'manager'), resident.email);
    await sentCode(resident.email);
    expect((await world.actor(await verify(resident.email, code)).call(doorApi.mine)).items).toHaveLength(2);
    for (const person of [resident, relative]) {
      expect((await person.call(inboxApi.list)).items[0].title.en).toBe('The office issued a sign-in code');
    }
    const trail = await world.server.store.read
      .selectFrom('auditEntries')
      .select('en')
      .where('communityId', '=', estate.communityId)
      .execute();
    expect(trail).toEqual([{ en: `Issued a sign-in code for ${resident.email}` }]);
  });

  test('is refused for equal or higher staff, and for a member of another community', async () => {
    const [estate, other] = [await world.estate(), await world.estate()];
    const manager = await world.staff(estate, 'manager');
    for (const to of [
      (await world.staff(estate, 'manager')).address,
      (await world.staff(estate, 'admin')).address,
      other.residents[0].email,
    ]) {
      await expect(issue(manager, to)).rejects.toMatchObject({ code: 'no_office_code' });
    }
    expect((await issue(manager, (await world.staff(estate, 'guard')).address)).code).toMatch(/^\d{6}$/);
  });

  test('never gains what its address is later given elsewhere, or above its issuer', async () => {
    const [estate, other, address] = [await world.estate(), await world.estate(), freshEmail()];
    const { code } = await issue(await world.staff(estate, 'manager'), address);
    const tokens = await verify(address, code);
    await world.staff(estate, 'admin', address);
    await world.member(other, { role: 'resident', unitId: other.residents[0].unitId, address });
    expect((await world.actor(tokens).call(accountApi.me)).memberships).toEqual([]);
    await expect(world.actor(tokens, estate.communityId).call(unitApi.list)).rejects.toMatchObject({
      status: 403,
    });
    await expect(
      world.actor(tokens).call(doorApi.unlock, { params: { id: other.gateId }, body: {} }),
    ).rejects.toMatchObject({ status: 404 });
  });
});
