import type { Page } from 'playwright-core';
import { expect } from 'vitest';

export const streamVideo = (page: Page) => page.frameLocator('iframe[src*="/stream?"]').locator('#remote');

/** Fails unless the other end's picture, read back from the screen, keeps changing. */
export async function seesMovingFrames(page: Page) {
  const pictures = new Set();
  const look = async () => {
    const picture = await streamVideo(page).evaluate((video: HTMLVideoElement) => {
      if (video.videoWidth === 0) return null;
      const canvas = Object.assign(document.createElement('canvas'), { width: 64, height: 48 });
      canvas.getContext('2d').drawImage(video, 0, 0, 64, 48);
      return canvas.toDataURL();
    });
    if (picture) pictures.add(picture);
    return pictures.size;
  };
  await expect.poll(look, { timeout: 45_000 }).toBeGreaterThan(3);
}

/** The kinds of track that reach the page from the other end. */
export function tracksReceived(page: Page) {
  return streamVideo(page).evaluate((video: HTMLVideoElement) =>
    ((video.srcObject as MediaStream | null)?.getTracks() ?? [])
      .filter(track => !track.muted)
      .map(track => track.kind)
      .sort(),
  );
}
