import { cameraApi } from '@smart-community/core/cameras/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { onSiteGateway } from '../testing/controllers';
import { noRealVideo, startRtspCamera } from '../testing/video';
import { usePhones } from './use-phones';
import { seesMovingFrames } from './video';

const { world, openPhone } = usePhones();

test('without MediaMTX the screen says what to install, and offers a retry', async () => {
  const { admin, residents } = await world.estate();
  await admin.call(cameraApi.create, { body: { name: 'Yard', public: true, simulated: true } });
  const phone = await openPhone({ as: residents[0] });
  vi.stubEnv('PATH', '');
  onTestFinished(() => void vi.unstubAllEnvs());
  await phone.tap('Surveillance', 'Yard');
  await phone.sees('Live video needs MediaMTX');
  expect(await phone.control('Try again').isVisible()).toBe(true);
});

if (noRealVideo) console.warn(noRealVideo);

describe.skipIf(noRealVideo)('with MediaMTX and ffmpeg', () => {
  test('staff add a real RTSP camera, and a resident sees it move until it is closed to them', async () => {
    const { admin, residents } = await world.estate();
    const camera = await startRtspCamera();
    onTestFinished(camera.stop);
    const { address, username, password } = camera.source;
    await onSiteGateway(world, admin);

    const office = await openPhone({ as: admin });
    await office.tap('Manage', 'Cameras', 'Add a camera', 'Residents may watch', 'Gatehouse');
    await office.fill({
      Name: 'North yard',
      'RTSP address': address,
      'User name': username,
      Password: 'mistyped',
    });
    await office.tap('Save');
    await office.sees('Public');

    const phone = await openPhone({ as: residents[0] });
    const received = [];
    phone.page.on('response', response => received.push(response.text().catch(() => '')));
    phone.page.on('websocket', socket => socket.on('framereceived', ({ payload }) => received.push(payload)));
    await phone.tap('Surveillance', 'North yard');
    await phone.sees('Its address or password may be wrong');
    await office.tap('North yard');
    await office.fill({ Password: password });
    await office.tap('Save');
    await office.missing('Edit the camera');
    await phone.tap('Try again');
    await seesMovingFrames(phone.page);
    const everything = (await Promise.all(received)).join();
    expect(everything).toContain('a=rtpmap');
    expect(everything).not.toMatch(/w0rd|rtsp:\/\/127/);

    await office.tap('North yard', 'Residents may watch', 'Save');
    await phone.sees('This video is no longer available');
    await expect.poll(camera.readers).toBe(0);

    await office.tap('North yard', 'Residents may watch', 'Save');
    await office.missing('Edit the camera');
    await phone.tap('Try again');
    await seesMovingFrames(phone.page);
    expect(world.logs.join()).not.toContain('w0rd');
  }, 240_000);

  test('the simulated camera moves, and MediaMTX drops a removed viewer whose page would play on', async () => {
    const { admin, residents } = await world.estate();
    const camera = await admin.call(cameraApi.create, {
      body: { name: 'Yard', public: true, simulated: true },
    });
    const phone = await openPhone({ as: residents[0] });
    await phone.tap('Surveillance', 'Yard');
    await phone.sees('A simulated camera');
    await seesMovingFrames(phone.page);

    const { page } = await openPhone({ path: '/health' });
    await page.addInitScript('RTCPeerConnection.prototype.close = function () { window.kept = this; }');
    await page.goto(world.url + (await residents[1].call(cameraApi.link, { params: camera })).path);
    await page.locator('#remote.playing').waitFor();
    await admin.call(membershipApi.remove, { params: { id: residents[1].membershipId }, body: {} });
    const transport = () => page.evaluate('window.kept?.getReceivers()[0].transport.state');
    await expect.poll(transport).toBe('closed');
    await seesMovingFrames(phone.page);
  });
});
