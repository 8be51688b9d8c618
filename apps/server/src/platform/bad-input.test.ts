import { photoApi } from '@smart-community/core/files/api';
import { unitApi } from '@smart-community/core/people/units';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { drawPhoto } from '../../../../testing/world';

const world = useWorld();
let admin;
beforeAll(async () => void ({ admin } = await world.estate({ units: 0 })));

const json = 'application/json';
const bytes = 'application/octet-stream';
const unit = fields => JSON.stringify({ building: '1', number: '1', ...fields });
const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const cutShort = (await drawPhoto(800, 600)).subarray(0, 1500);

test.each([
  ['broken JSON', '/units', json, '{"building":', 400, /not valid JSON/],
  ['a list for a body', '/units', json, '[]', 400, /The body: Must be of type object/],
  ['a missing field', '/units', json, '{"building":"1"}', 400, /number: This is required/],
  ['a wrong type', '/units', json, unit({ building: {} }), 400, /building: Must be of type string/],
  ['a long field', '/units', json, unit({ number: 'x'.repeat(41) }), 400, /number: At most 40 characters/],
  ['a NUL', '/units', json, unit({ number: 'a\0' }), 400, /number: .*not text/],
  ['an ambiguous number', '/units', json, unit({ areaM2: '89,5' }), 400, /areaM2: Enter a number/],
  [
    'deep nesting',
    '/units',
    json,
    unit({ number: 0 }).replace('0', '['.repeat(5e4) + ']'.repeat(5e4)),
    400,
    /number: Must be/,
  ],
  ['an oversized body', '/units', json, unit({ padding: 'x'.repeat(3e5) }), 413, /limit of 256 KB/],
  ['a form', '/units', 'application/x-www-form-urlencoded', 'building=1', 415, /application\/json/],
  ['an empty upload', '/photos', bytes, '', 400, /not a whole JPEG/],
  ['a drawing that can hold scripts', '/photos', 'image/svg+xml', svg, 400, /not a whole JPEG/],
  ['a photo cut short', '/photos', bytes, cutShort, 400, /not a whole JPEG/],
  ['JSON for a photo', '/photos', json, '{}', 415, /octet-stream/],
  ['an oversized upload', '/photos', bytes, Buffer.alloc(15 * 2 ** 20 + 1), 413, /limit of 15 MB/],
  ['a broken URL', '/doors/%E0%A4%A/unlock', json, '{}', 400, /not a valid url/],
  ['an unknown route', '/nowhere', json, '{}', 404, /does not exist/],
])('%s is refused with its cause, and stores nothing', async (_, path, type, body, status, message) => {
  const headers = { authorization: `Bearer ${admin.accessToken}`, 'content-type': type };
  const response = await fetch(world.url + path, { method: 'POST', headers, body });
  expect([response.status, await response.json()]).toMatchObject([
    status,
    { code: expect.any(String), message: expect.stringMatching(message) },
  ]);
  for (const table of ['units', 'photos', 'auditEntries']) {
    expect(await world.server.store.read.selectFrom(table).select('id').execute()).toEqual([]);
  }
});

test('a bad limit or cursor is named, in Chinese when asked', async () => {
  await expect(
    admin.call(unitApi.list, { query: { limit: 201 }, headers: { 'accept-language': 'zh-CN,en' } }),
  ).rejects.toThrow('limit: 最多 200');
  await expect(admin.call(unitApi.list, { query: { cursor: 'made-up' } })).rejects.toMatchObject({
    status: 400,
  });
});

test('a large photo is stored at 1600 px, upright and without the camera’s metadata', async () => {
  const upload = await sharp(await drawPhoto(4000, 3000))
    .withExif({ IFD0: { Make: 'Test' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const params = await admin.call(photoApi.upload, { upload });
  const { width, height, exif } = await sharp(
    await (await admin.fetch(photoApi.download, { params })).arrayBuffer(),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});
