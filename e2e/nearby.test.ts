import { communityApi } from '@smart-community/core/communities/api';
import { placeApi } from '@smart-community/core/nearby/api';
import { expect, test } from 'vitest';
import type { Phone } from './phone';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();
const centre = { lat: 31.2304, lng: 121.4737 };

async function mappedEstate() {
  const estate = await world.estate();
  await estate.admin.call(communityApi.update, {
    body: { name: 'Test Gardens', city: 'Shanghai', timezone: 'Asia/Shanghai', ...centre },
  });
  await estate.admin.call(placeApi.create, {
    body: { name: 'North Pharmacy', category: 'pharmacy', lat: centre.lat + 0.0036, lng: centre.lng },
  });
  return estate;
}

/** Pixels right of and below the middle of the map. */
async function pinOffset({ page }: Phone, map: string, pin: string) {
  const frame = page.getByRole('group', { name: map });
  const [outer, inner] = [await frame.boundingBox(), await frame.getByLabel(pin).boundingBox()];
  const off = (start: string, size: string) =>
    Math.round(inner[start] + inner[size] / 2 - outer[start] - outer[size] / 2) + 0;
  return [off('x', 'width'), off('y', 'height')];
}

test('acceptance check 11: with location denied, the map centers on the community', async () => {
  const phone = await openPhone({ as: (await mappedEstate()).residents[0] });
  // Whatever is not granted is denied.
  await phone.page.context().grantPermissions([]);
  await phone.tap('Nearby Guide');
  await phone.sees('This app may not use your location');
  const map = 'Map centered on Test Gardens';
  expect(await pinOffset(phone, map, 'Test Gardens')).toEqual([0, 0]);
  const [right, below] = await pinOffset(phone, map, 'North Pharmacy');
  expect([right, below < -50]).toEqual([0, true]);
  await phone.sees(/^400 m$/);
});

test('with location allowed, distances are from the person, and a place that staff add appears', async () => {
  const { admin, residents } = await mappedEstate();
  const [phone, office] = [await openPhone({ as: residents[0] }), await openPhone({ as: admin })];
  for (const [{ page }, north] of [
    [phone, 0.0018],
    [office, -0.0045],
  ] as const) {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: centre.lat + north, longitude: centre.lng });
  }
  await phone.tap('Nearby Guide');
  await phone.sees(/^200 m$/);
  expect(await pinOffset(phone, 'Map centered on you', 'You are here')).toEqual([0, 0]);

  await office.tap('Manage', 'Nearby places', 'Add a place', 'Market', 'Use where I am now');
  await office.fill({ Name: 'South Market' });
  await expect.poll(() => office.page.getByLabel('Latitude').inputValue()).toBe('31.225900');
  await office.tap('Save');
  await phone.sees(/^700 m$/);
  await phone.tap('Market');
  await phone.missing('North Pharmacy');
  await phone.sees('South Market');
});

test('a long guide lists the nearest places, and the rest on request', async () => {
  const { admin, residents } = await mappedEstate();
  for (let stop = 1; stop <= 20; stop += 1)
    await admin.call(placeApi.create, {
      body: { name: `Stop ${stop}`, category: 'transport', lat: centre.lat - stop / 1000, lng: centre.lng },
    });
  const phone = await openPhone({ as: residents[0] });
  await phone.tap('Nearby Guide');
  await phone.sees(/^Stop 14$/);
  await phone.missing(/^Stop 15$/);
  await phone.tap('Show more');
  await phone.sees(/^Stop 20$/);
});
