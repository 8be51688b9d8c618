import { passApi } from '@smart-community/core/passes/api';
import { HOUR } from '@smart-community/core/time';
import jsQR from 'jsqr';
import { expect, test } from 'vitest';
import sharp from 'sharp';
import { standInApi } from '../cli/stand-in/api';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

async function readQr(picture: Buffer | string) {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('acceptance check 4: a 2 h pass shows its QR code, then shows as expired and is denied', async () => {
  const {
    gateId,
    residents: [host],
  } = await world.estate();
  const phone = await openPhone({ as: host });
  await phone.tap('Visitors', 'Invite a visitor');
  await phone.fill({ 'Visitor’s name': '王阿姨' });
  await phone.tap('Create the pass');
  const shown = await readQr(await phone.page.getByRole('img', { name: 'The pass’s QR code' }).screenshot());
  const [{ code }] = (await host.call(passApi.list)).items;
  expect(shown).toBe(code);
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share image')]);
  expect(await readQr(await download.path())).toBe(code);

  await world.advance(2 * HOUR);
  await phone.page.reload();
  await phone.tap('Visitors', /^王阿姨.*Expired$/);
  await phone.sees('This pass has ended');
  const scan = await world.stranger.call(standInApi.scan, { params: { id: gateId }, body: { code } });
  expect(scan.opened).toBe(false);
});
