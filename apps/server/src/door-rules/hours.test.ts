import { doorApi } from '@smart-community/core/doors/api';
import { doorRulesApi } from '@smart-community/core/doors/rules';
import { inboxApi } from '@smart-community/core/inbox/api';
import { localTime, MINUTE } from '@smart-community/core/time';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { myCodeOf, scan, twoHourPass } from '../../../../testing/codes';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();

test('outside its hours a door refuses members by every path, but not staff, and not if it is the way home', async () => {
  const {
    admin,
    gateId,
    residents: [resident],
  } = await world.estate();
  const params = { id: gateId };
  const [codeAt, pass] = [await myCodeOf(resident), await twoHourPass(world, resident, [gateId])];
  const hours = [
    { days: [(localTime(world.now(), 'Asia/Shanghai').weekday + 3) % 7], from: '08:00', to: '18:00' },
  ];
  const ways = async () => [
    (await resident.fetch(doorApi.unlock, { params, body: {} })).ok,
    await scan(world, gateId, codeAt(world.now())),
    await scan(world, gateId, pass.code),
  ];
  await admin.call(doorRulesApi.setHours, { params, body: { hours, isWayHome: false } });
  expect(await ways()).toEqual([false, false, false]);
  expect(await admin.call(doorApi.unlock, { params, body: {} })).toEqual({ result: 'ok' });
  await admin.call(doorRulesApi.setHours, { params, body: { hours, isWayHome: true } });
  expect(await ways()).toEqual([true, true, true]);
  expect((await resident.call(inboxApi.list)).items.map(({ title }) => title.en)).toEqual([
    'Test Visitor has arrived',
  ]);
});

test('a hold-open ends by itself', async () => {
  const { admin, gateId } = await world.estate();
  const params = { id: gateId };
  await admin.call(doorRulesApi.hold, { params, body: { minutes: 1 } });
  await expect.poll(() => world.pulses(gateId)).toBeGreaterThan(1);
  await world.advance(MINUTE);
  const pulses = world.pulses(gateId);
  await sleep(4500);
  expect([world.pulses(gateId), (await admin.call(doorRulesApi.get, { params })).hold]).toEqual([
    pulses,
    null,
  ]);
});
