import { passApi } from '@smart-community/core/passes/api';
import { householdApi } from '@smart-community/core/people/households';
import { HOUR, toIso } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { standInApi } from '../../../../cli/stand-in/api';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();

test('letting stops the passes of the owner and of family who leave, at the reader too, and the tenant’s go on', async () => {
  const estate = await world.estate({ units: 1 });
  const [owner] = estate.residents;
  const { unitId, doorId } = owner;
  const son = await world.member(estate, { role: 'family', unitId });
  const tenant = await world.member(estate, { role: 'resident', tenure: 'tenant', unitId });
  const invite = host =>
    host.call(passApi.create, {
      body: {
        visitorName: 'Guest',
        validFrom: toIso(world.now()),
        validTo: toIso(world.now() + HOUR),
        doorIds: [estate.gateId, doorId],
        allowsReentry: true,
      },
    });
  const passes = [await invite(owner), await invite(son), await invite(tenant)];
  const opens = (id: string) =>
    Promise.all(
      passes.map(
        async ({ code }) =>
          (await world.stranger.call(standInApi.scan, { params: { id }, body: { code } })).opened,
      ),
    );
  await expect.poll(() => opens(doorId)).toEqual([true, true, true]);

  await owner.call(householdApi.letHome, {
    params: { id: unitId },
    body: { headId: tenant.membershipId, stayingIds: [], leavingIds: [son.membershipId] },
  });
  await expect.poll(() => opens(doorId)).toEqual([false, false, true]);
  await world.faults({ uplinkDown: true });
  expect(await opens(estate.gateId)).toEqual([false, false, true]);
  await expect(invite(owner)).rejects.toThrow(/^4\d\d/);
  expect((await tenant.call(passApi.list)).items.map(({ id }) => id)).toEqual([passes[2].id]);
});
