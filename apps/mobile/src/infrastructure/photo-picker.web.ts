import { PHOTO_MAX_EDGE } from '@smart-community/core/files/api';
import type { PhotoSource, PickedPhotos } from './photo-picker';

// A data URI, so that a draft can keep it.
async function shrink(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_MAX_EDGE / Math.max(image.width, image.height));
  const [width, height] = [Math.ceil(image.width * scale), Math.ceil(image.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = Object.assign(canvas.getContext('2d')!, { fillStyle: 'white' });
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', 0.8);
}

export function pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhotos> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: limit > 1,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  return new Promise(resolve => {
    input.oncancel = () => resolve({ uris: [] });
    input.onchange = () =>
      Promise.all([...(input.files ?? [])].slice(0, limit).map(shrink)).then(
        uris => resolve({ uris }),
        () => resolve({ failure: 'unavailable' }),
      );
    input.click();
  });
}
