import { route } from '@smart-community/core/api/route';
import type { Server } from '../platform/server';

export const sampleVideo = route({
  method: 'GET',
  path: '/demo/lesson.mp4',
  summary: 'The video of the demo’s sample lessons',
  access: 'public',
  reply: 'file',
});

/** Lets the demo play a lesson with no internet. Apple's player insists on byte ranges. */
export function addSampleVideo({ router }: Server): void {
  router.add(sampleVideo, async ({ request, reply }) => {
    const bytes = Buffer.from((await import('./sample-video.json')).default.mp4, 'base64');
    const [, from, to] = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '') ?? [];
    const [first, last] = [Number(from), Math.min(Number(to || Infinity), bytes.length - 1)];
    const isPart = first <= last;
    reply.header('accept-ranges', 'bytes');
    if (isPart) reply.status(206).header('content-range', `bytes ${first}-${last}/${bytes.length}`);
    return { type: 'video/mp4', content: isPart ? bytes.subarray(first, last + 1) : bytes };
  });
}
