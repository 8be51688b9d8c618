import { communityApi } from '@smart-community/core/communities/api';
import { posterApi } from '@smart-community/core/joining/api';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();

test('the poster’s code holds the link to its community, whose name stays text', async () => {
  const { admin, communityId } = await world.estate({ units: 0 });
  const name = '<script>Court</script>';
  await admin.call(communityApi.update, { body: { name, city: 'Wuxi', timezone: 'Asia/Shanghai' } });
  const page = await (await admin.fetch(posterApi.poster)).text();
  expect(page).not.toContain('<script>');
  const picture = sharp(Buffer.from(/<svg.*<\/svg>/s.exec(page)[0])).resize(400, 400);
  const pixels = new Uint8ClampedArray(await picture.ensureAlpha().raw().toBuffer());
  const url = `${world.url}/#join=${communityId}`;
  expect(jsQR(pixels, 400, 400).data).toBe(url);
  expect(await admin.call(posterApi.link)).toEqual({ url });

  const newcomer = await world.signIn();
  expect(await newcomer.call(posterApi.community, { params: { id: communityId } })).toMatchObject({ name });
  await expect(newcomer.call(posterApi.community, { params: { id: 'none' } })).rejects.toMatchObject({
    status: 404,
  });
});
