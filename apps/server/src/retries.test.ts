import { auditApi } from '@smart-community/core/audit/api';
import { billApi } from '@smart-community/core/bills/api';
import { lendItemApi } from '@smart-community/core/borrowing/api';
import { cameraApi } from '@smart-community/core/cameras/api';
import { conventionApi } from '@smart-community/core/conventions/api';
import { eventApi } from '@smart-community/core/events/api';
import { noticeApi } from '@smart-community/core/notices/api';
import { DAY, toIso } from '@smart-community/core/time';
import { venueApi } from '@smart-community/core/venues/api';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useWorld } from '../../../testing/use-world';
import { addMember } from './people/lifecycle';

const world = useWorld();

const bill = ({ residents }) => ({
  unitId: residents[0].unitId,
  period: '2031-03',
  item: 'Water',
  amountCents: 500,
  dueDate: '2031-03-31',
});
const creates = [
  ['bill', billApi.create, bill],
  ['item to borrow', lendItemApi.create, () => ({ name: 'Ladder', total: 1 })],
  ['camera', cameraApi.create, () => ({ name: 'Gate', public: true, simulated: true })],
  ['convention', conventionApi.publish, () => ({ body: 'Be kind' })],
  [
    'event',
    eventApi.create,
    () => ({ title: 'Fair', place: 'Hall', capacity: 9, startsAt: toIso(world.now() + DAY) }),
  ],
  ['notice', noticeApi.create, () => ({ title: 'Water off', body: 'Friday' })],
  ['venue', venueApi.create, () => ({ name: 'Court', openFrom: '08:00', openTo: '22:00' })],
] as const;

test.each(creates)(
  'one %s sent three times at once is one row and one audit entry',
  async (_, route, bodyOf) => {
    const estate = await world.estate();
    const entries = async () => (await estate.admin.call(auditApi.list)).items.length;
    const before = await entries();
    const body = { ...bodyOf(estate), requestId: randomUUID() };
    const replies = await Promise.all([1, 2, 3].map(() => estate.admin.call(route, { body })));
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect(await entries()).toBe(before + 1);
  },
);

test('one request id, used in two communities by someone who works in both, makes a bill in each', async () => {
  const [one, other] = [await world.estate(), await world.estate()];
  const { userId, accessToken } = one.admin;
  await world.server.store.write(tx =>
    addMember(world.server, tx, { communityId: other.communityId, userId, role: 'staff', title: 'admin' }),
  );
  const requestId = randomUUID();
  for (const estate of [one, other]) {
    await world
      .actor({ accessToken }, estate.communityId)
      .call(billApi.create, { body: { ...bill(estate), requestId } });
    expect((await estate.residents[0].call(billApi.list)).items).toHaveLength(1);
  }
});
