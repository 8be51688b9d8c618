import { photoApi } from '@smart-community/core/files/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { approvalApi } from '@smart-community/core/people/approvals';
import { membershipApi } from '@smart-community/core/people/memberships';
import { DAY } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const idOf = ({ membershipId }) => ({ id: membershipId });
const inbox = async person => JSON.stringify((await person.call(inboxApi.list)).items);

test('the queue shows who lives in each home and who else wants it, and is searched by person or home', async () => {
  const estate = await world.estate();
  const { unitId } = estate.residents[1];
  await world.member(estate, { role: 'family', unitId, name: 'Grandmother' });
  await world.applicant(estate, { name: 'Ann' });
  for (const name of ['Bo', 'Cai']) await world.applicant(estate, { name, unitId });
  const queue = async (search = '') =>
    (await estate.admin.call(approvalApi.queue, { query: { search } })).items;
  expect(await queue()).toMatchObject([
    { name: 'Ann', otherApplicants: 0, proofUrl: expect.any(String) },
    { name: 'Bo', otherApplicants: 1, livingThere: [expect.any(String), 'Grandmother'] },
    { name: 'Cai' },
  ]);
  expect(await queue('ann')).toMatchObject([{ name: 'Ann' }]);
  expect(await queue('Building 1 · 2')).toMatchObject([{ name: 'Bo' }, { name: 'Cai' }]);
});

test('the head of the home, and nobody else in it, hears of a claim', async () => {
  const estate = await world.estate();
  const family = await world.member(estate, { role: 'family', unitId: estate.residents[0].unitId });
  await world.applicant(estate, { name: 'Stranger' });
  expect(await inbox(estate.residents[0])).toContain('Stranger (Tenant) applied');
  for (const other of [family, estate.residents[1]]) expect(await inbox(other)).not.toContain('Stranger');
});

test('a bulk approval skips what was decided, the clerk’s own and another community’s, and approves the rest', async () => {
  const estate = await world.estate();
  const [first, decided, last] = [
    await world.applicant(estate),
    await world.applicant(estate),
    await world.applicant(estate),
  ];
  const own = await world.applicant(estate);
  const clerk = await world.staff(estate, 'manager', own.address);
  const foreign = await world.applicant(await world.estate());
  await estate.admin.call(membershipApi.reject, { params: idOf(decided), body: { reason: 'Unreadable' } });
  const ids = [first, decided, own, foreign, last, last].map(({ membershipId }) => membershipId);
  expect(await clerk.call(approvalApi.approveMany, { body: { ids } })).toEqual({
    approved: 2,
    skipped: [/already dealt/, /colleague/, /does not exist/].map((cause, index) => ({
      id: ids[index + 1],
      message: expect.stringMatching(cause),
    })),
  });
  expect((await clerk.call(approvalApi.queue)).items).toMatchObject([idOf(own)]);
});

test('of clerks who decide one application at the same moment, one succeeds and the applicant hears once', async () => {
  const estate = await world.estate();
  const colleague = await world.staff(estate, 'manager');
  for (let round = 0; round < 5; round += 1) {
    const applicant = await world.applicant(estate);
    const params = idOf(applicant);
    const decisions = await Promise.all([
      estate.admin.fetch(membershipApi.approve, { params }).then(({ ok }) => ok),
      colleague.fetch(membershipApi.reject, { params, body: { reason: 'No' } }).then(({ ok }) => ok),
      colleague
        .call(approvalApi.approveMany, { body: { ids: [params.id] } })
        .then(({ approved }) => approved),
    ]);
    expect(decisions.filter(Boolean)).toHaveLength(1);
    expect((await applicant.call(inboxApi.list)).items).toHaveLength(1);
  }
});

test('a proof photo is deleted 30 days after the decision, and kept while any application waits on it', async () => {
  const estate = await world.estate();
  const { admin, communityId, residents } = estate;
  const people = [];
  for (let count = 0; count < 5; count += 1) people.push(await world.applicant(estate));
  const [approved, rejected, withdrawn, twice] = people;
  const body = { unitId: residents[1].unitId, name: 'Twice', livesAs: 'owner', proofId: twice.proofId };
  await twice.call(membershipApi.apply, { params: { id: communityId }, body });
  for (const person of [approved, twice]) await admin.call(membershipApi.approve, { params: idOf(person) });
  await admin.call(membershipApi.reject, { params: idOf(rejected), body: { reason: 'No' } });
  await withdrawn.call(membershipApi.withdraw, { params: idOf(withdrawn) });
  const kept = () =>
    Promise.all(
      people.map(async ({ proofId: id }) => (await admin.fetch(photoApi.download, { params: { id } })).ok),
    );

  await world.advance(29 * DAY);
  expect(await kept()).toEqual([true, true, true, true, true]);
  await world.advance(DAY);
  expect(await kept()).toEqual([false, false, false, true, true]);
  expect(await admin.call(membershipApi.get, { params: idOf(approved) })).toMatchObject({
    status: 'active',
    proofUrl: null,
  });
});
