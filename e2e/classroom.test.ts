import { sampleSignIn } from '@smart-community/core/accounts/sign-in';
import { readSettings } from '@smart-community/server/platform/settings';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../cli/api-client';
import { startDemo } from '../cli/demo/demo';
import { webRoot, type Phone } from './phone';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();
const videoOf = (phone: Phone) => phone.page.locator('iframe').contentFrame().locator('video');

/** Serves one second of video, once `isUp` is set. */
async function startVideoHost() {
  const video = readFileSync(new URL('fixtures/lesson.webm', import.meta.url));
  const host = { isUp: false, referrers: [], url: '' };
  const server = createServer((request, response) => {
    host.referrers.push(request.headers.referer);
    if (host.isUp) response.setHeader('content-type', 'video/webm').end(video);
    else response.writeHead(503).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return Object.assign(host, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/lesson.webm`,
  });
}

test('staff publish a course; a lesson fails, plays on retry, and counts when it ends', async () => {
  const [{ admin, residents }, host] = [await world.estate(), await startVideoHost()];
  const [office, home] = [await openPhone({ as: admin }), await openPhone({ as: residents[0] })];
  await office.tap('Manage', 'Classroom', 'New course', 'Add a lesson');
  await office.fill({ 'Course title': 'First aid', 'Lesson 1: Video address': 'burns.mp4' });
  await office.tap('Publish');
  await office.sees('Give the https:// address');
  await office.sees('Check the lessons marked above');
  for (const [lesson, title] of [
    ['Lesson 1', 'Burns'],
    ['Lesson 2', 'Cuts'],
  ])
    await office.fill({
      [`${lesson}: Title`]: title,
      [`${lesson}: Video address`]: host.url,
      [`${lesson}: Minutes`]: '１',
    });
  await office.tap('Publish');

  await home.tap('Classroom', 'First aid', 'Burns');
  await home.sees('The video did not load');
  host.isUp = true;
  await home.tap('Try again');
  await home.page.getByRole('switch', { name: 'Finished', checked: true }).waitFor();
  expect(await videoOf(home).evaluate((video: HTMLVideoElement) => [video.ended, video.videoWidth])).toEqual([
    true,
    64,
  ]);
  expect(new Set(host.referrers)).toEqual(new Set([undefined]));
  await home.tap('Back');
  await home.sees('1 of 2 done');

  await office.tap('First aid', 'Edit', 'Lesson 2: Move up', 'Save');
  await home.control(/^Burns, Lesson 2.*Done$/).waitFor();
});

test('the demo’s lesson plays from the demo itself, which serves byte ranges', async ({ skip }) => {
  const demo = await startDemo({
    settings: readSettings({ PORT: '0', LOG_LEVEL: 'error' }),
    inMemory: true,
    rateLimits: false,
    webRoot,
  });
  onTestFinished(() => demo.close());
  const part = await fetch(`${demo.url}/demo/lesson.mp4`, { headers: { range: 'bytes=4-7' } });
  expect([part.status, await part.text()]).toEqual([206, 'ftyp']);

  const as = await new ApiClient(demo.url).call(sampleSignIn, { body: { key: 'resident' } });
  const phone = await openPhone({ as }, demo.url);
  skip(
    !(await phone.page.evaluate(`MediaSource.isTypeSupported('video/mp4; codecs="avc1.42E01E"')`)),
    'This Chromium has no H.264',
  );
  await phone.tap('Classroom', 'Sample: fire safety', 'Your way out', 'Next lesson');
  await phone.page.getByRole('heading', { name: 'Using an extinguisher' }).waitFor();
  await expect
    .poll(() => videoOf(phone).evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});
