import readQr from 'jsqr';
import { toDataURL } from 'qrcode';
import sharp from 'sharp';
import type { Phone } from './phone';

/** What a door's reader would make of the whole screen. */
export async function codeOnScreen(phone: Phone) {
  await phone.page.getByRole('img', { name: /^(My Code|我的码)$/ }).waitFor();
  const picture = sharp(await phone.page.screenshot()).ensureAlpha();
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return readQr(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' });
}

/** Gives the page a camera that looks at this text as a QR code. */
export async function holdUpToCamera(phone: Phone, text: string) {
  await phone.page.evaluate(
    async source => {
      const image = Object.assign(new Image(), { src: source });
      await image.decode();
      navigator.mediaDevices.getUserMedia = async () => {
        const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 480 });
        setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 50);
        return canvas.captureStream();
      };
    },
    await toDataURL(text, { width: 480 }),
  );
}
