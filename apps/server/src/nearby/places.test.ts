import { communityApi } from '@smart-community/core/communities/api';
import { MAX_PLACES, placeApi } from '@smart-community/core/nearby/api';
import { metresBetween } from '@smart-community/core/nearby/geo';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const centre = { lat: 31.2304, lng: 121.4737 };
const pharmacy = { name: 'Corner Pharmacy', category: 'pharmacy', ...centre } as const;

test('staff add, change and delete places, and residents’ lists follow', async () => {
  const { admin, residents } = await world.estate();
  const places = async () => (await residents[0].call(placeApi.list)).items;
  const phone = await world.listen(residents[0]);
  expect(await places()).toEqual([]);
  const body = { ...pharmacy, lat: '３1.2304', requestId: 'same' };
  const [params] = await Promise.all([1, 2].map(() => admin.call(placeApi.create, { body })));
  expect(await places()).toEqual([{ ...pharmacy, id: params.id, address: null }]);
  await expect.poll(() => phone.named('stale')).toContainEqual({ paths: ['/places'] });
  await admin.call(placeApi.update, { params, body: { ...pharmacy, category: 'clinic' } });
  expect(await places()).toMatchObject([{ category: 'clinic', ...centre }]);

  const { admin: outsider } = await world.estate();
  for (const route of [placeApi.update, placeApi.remove]) {
    expect((await residents[0].fetch(route, { params, body: pharmacy })).status).toBe(403);
    expect((await outsider.fetch(route, { params, body: pharmacy })).status).toBe(404);
  }
  await admin.call(placeApi.remove, { params });
  expect(await places()).toEqual([]);
});

test('coordinates copied from AMap are stored as GPS would give them', async () => {
  const { admin } = await world.estate();
  const stored = await admin.call(placeApi.create, { body: { ...pharmacy, datum: 'gcj02' } });
  expect(metresBetween(stored, centre)).toBeCloseTo(481, -1);
  expect(stored.lng).toBeLessThan(centre.lng);
});

test('a place far from the community, or off the globe, is refused', async () => {
  const { admin } = await world.estate();
  await admin.call(communityApi.update, {
    body: { name: 'Test Gardens', city: 'Shanghai', timezone: 'Asia/Shanghai', ...centre },
  });
  const add = point => admin.call(placeApi.create, { body: { ...pharmacy, ...point } });
  await expect(add({ lat: 32.2304 })).rejects.toThrow('over 50 km');
  await expect(add({ lat: centre.lng, lng: centre.lat })).rejects.toThrow('lat: At most 90');
  await expect(add({ lat: '' })).rejects.toThrow('Enter a number');
});

test('the guide’s limit holds under a rush', async () => {
  const { admin } = await world.estate();
  const add = () => admin.call(placeApi.create, { body: pharmacy });
  const tries = await Promise.allSettled(Array.from({ length: MAX_PLACES + 3 }, add));
  expect(tries.filter(({ status }) => status === 'rejected')).toMatchObject(
    Array(3).fill({ reason: { code: 'too_many_places' } }),
  );
});
