import { auditApi } from '@smart-community/core/audit/api';
import { cameraApi, MAX_STREAMS_PER_PERSON } from '@smart-community/core/cameras/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { STREAM_LINK_LIFETIME } from '@smart-community/core/streams/api';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, createServer as createDevice } from 'node:net';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { onSiteGateway } from '../../../../testing/controllers';
import { useWorld } from '../../../../testing/use-world';
import { joinStream } from '../../../../testing/video';
import { readSettings } from '../platform/settings';

// Stands in for a MediaMTX that the settings name. The browser tests use the real one.
const asked = [];
const media = createServer(async (request, response) => {
  asked.push({ line: `${request.method} ${request.url}`, body: (await request.toArray()).join('') });
  response.writeHead(201, { location: `${request.url}/session` }).end('an answer');
});
await once(media.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void media.close());
const mediaUrl = `http://127.0.0.1:${media.address().port}`;
const ICE_SERVERS = 'stun:127.0.0.1:3478, turn:127.0.0.1:3478';
const world = useWorld({
  env: {
    MEDIAMTX_API_URL: mediaUrl,
    MEDIAMTX_WEBRTC_URL: mediaUrl,
    ICE_SERVERS,
    TURN_SECRET: 'shared-secret',
  },
});

const addSimulated = (admin, name, isPublic) =>
  admin.call(cameraApi.create, { body: { name, public: isPublic, simulated: true } });

async function watch(who, camera) {
  const page = await joinStream(world.url, await who.call(cameraApi.link, { params: camera }));
  page.socket.emit('offer', { attempt: 1, sdp: camera.id });
  await expect.poll(() => page.named('answer')).toEqual([{ attempt: 1, sdp: 'an answer' }]);
  const whep = asked.find(({ body }) => body === camera.id).line.replace('POST ', '');
  const added = asked.find(({ line }) => line.endsWith(`/add/${whep.split('/')[1]}`));
  return { ...page, whep, source: new URL(JSON.parse(added.body).source) };
}

test('residents see public cameras, staff see all, and their watching of a closed one is audited', async () => {
  const estate = await world.estate();
  const { admin, residents } = estate;
  const closed = await addSimulated(admin, 'Camera 10', false);
  await addSimulated(admin, 'Camera 2', true);
  const guard = await world.staff(estate, 'guard');
  const names = async who => (await who.call(cameraApi.list)).items.map(({ name }) => name);
  expect(await names(residents[0])).toEqual(['Camera 2']);
  expect(await names(guard)).toEqual(['Camera 2', 'Camera 10']);
  await expect(residents[0].call(cameraApi.link, { params: closed })).rejects.toThrow('404');
  await expect((await world.estate()).admin.call(cameraApi.link, { params: closed })).rejects.toThrow('404');
  await guard.call(cameraApi.link, { params: closed });
  expect(JSON.stringify(await admin.call(auditApi.list))).toContain('Watched camera Camera 10');
});

test('a password is never sent back, and is kept only for the same host', async () => {
  const { admin, gatewayId: builtIn } = await world.estate();
  const { gatewayId } = await onSiteGateway(world, admin);
  const body = {
    name: 'Gate',
    gatewayId,
    address: '127.0.0.1/a',
    username: 'admin',
    password: 'hunter2',
    requestId: 'r',
  };
  const camera = await admin.call(cameraApi.create, { body });
  await admin.call(cameraApi.create, { body });
  const { items } = await admin.call(cameraApi.setups);
  expect(items).toEqual([camera]);
  expect(JSON.stringify(camera)).not.toContain('hunter2');

  const change = changes =>
    admin.call(cameraApi.update, { params: camera, body: { ...body, password: '', ...changes } });
  expect(await change({ name: 'Yard' })).toMatchObject({ hasPassword: true, streamId: camera.streamId });
  expect((await change({ address: '127.0.0.1/b' })).streamId).not.toBe(camera.streamId);
  await expect(change({ address: '127.0.0.2/a' })).rejects.toThrow('Enter the password again');
  await expect(change({ address: 'rtsp://admin:x@127.0.0.1/a' })).rejects.toThrow('no password in it');
  await expect(change({ gatewayId: builtIn })).rejects.toThrow('Choose a gateway');
});

test('a link holds for one stream and one minute', async () => {
  const { admin, residents } = await world.estate();
  const [one, other] = [await addSimulated(admin, 'One', true), await addSimulated(admin, 'Other', true)];
  const { path } = await residents[0].call(cameraApi.link, { params: one });
  for (const wrong of [path.replace(one.streamId, other.streamId), `${path}x`, path.split('#')[0]])
    await expect(joinStream(world.url, { path: wrong })).rejects.toThrow('link_expired');
  const page = await joinStream(world.url, { path });
  await world.advance(STREAM_LINK_LIFETIME);
  await expect(joinStream(world.url, { path })).rejects.toThrow('link_expired');
  expect(page.socket.connected).toBe(true);
});

const removals = {
  'moves out': ({ admin, resident }) =>
    admin.call(membershipApi.remove, { params: { id: resident.membershipId }, body: {} }),
  'loses the camera to staff': ({ admin, camera }) =>
    admin.call(cameraApi.update, { params: camera, body: { name: 'Yard', simulated: true } }),
  'has the camera deleted': ({ admin, camera }) => admin.call(cameraApi.remove, { params: camera }),
};

test.each(Object.keys(removals))('a viewer who %s is cut off, at MediaMTX too', async removal => {
  const { admin, residents } = await world.estate();
  const [resident, camera] = [residents[0], await addSimulated(admin, 'Yard', true)];
  const page = await watch(resident, camera);
  await removals[removal]({ admin, resident, camera });
  await expect.poll(() => page.socket.connected).toBe(false);
  await expect.poll(() => asked.map(({ line }) => line)).toContain(`DELETE ${page.whep}/session`);
});

test('one person watches only so many streams', async () => {
  const { admin, residents } = await world.estate();
  const link = await residents[0].call(cameraApi.link, { params: await addSimulated(admin, 'Yard', true) });
  for (let count = 0; count < MAX_STREAMS_PER_PERSON; count += 1) await joinStream(world.url, link);
  const extra = await joinStream(world.url, link);
  await expect.poll(() => extra.named('fault')[0]?.en).toContain('streams at a time');
});

test('the camera’s bytes cross its gateway intact both ways, and an unreachable one is named', async () => {
  const { admin } = await world.estate();
  const { gatewayId } = await onSiteGateway(world, admin);
  const video = Buffer.from(Array.from({ length: 3_000_000 }, (_, index) => index % 251));
  const device = createDevice(socket =>
    socket.once('data', said => socket.end(Buffer.concat([said, video]))),
  );
  await once(device.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void device.close());
  const address = `127.0.0.1:${device.address().port}/live?pwd={password}`;
  const camera = await admin.call(cameraApi.create, {
    body: { name: 'Gate', gatewayId, address, username: 'admin', password: 'a@b/$' },
  });

  const { source, socket } = await watch(admin, camera);
  expect(source).toMatchObject({
    hostname: '127.0.0.1',
    password: 'a%40b%2F%24',
    search: '?pwd=a%40b%2F%24',
  });
  expect(Number(source.port)).not.toBe(device.address().port);
  const pulling = connect(Number(source.port), '127.0.0.1');
  pulling.write('PLAY');
  expect(Buffer.concat(await pulling.toArray()).equals(Buffer.concat([Buffer.from('PLAY'), video]))).toBe(
    true,
  );
  await expect.poll(() => socket.connected).toBe(false);

  await once(device.close(), 'close');
  asked.length = 0;
  const again = await watch(admin, camera);
  connect(Number(again.source.port), '127.0.0.1').on('error', () => {});
  await expect.poll(() => again.named('fault')[0]?.en).toBe('The gateway cannot reach the camera');
});

test('without ffmpeg, a simulated camera says what to install', async () => {
  const { admin } = await world.estate();
  const page = await watch(admin, await addSimulated(admin, 'Yard', true));
  vi.stubEnv('PATH', '/nowhere');
  onTestFinished(() => void vi.unstubAllEnvs());
  connect(Number(page.source.port), '127.0.0.1').on('error', () => {});
  await expect.poll(() => page.named('fault')[0]?.en).toContain('needs ffmpeg');
});

test('a camera whose gateway is away says so', async () => {
  const { admin } = await world.estate();
  const camera = await addSimulated(admin, 'Yard', true);
  await world.faults({ uplinkDown: true });
  expect((await admin.call(cameraApi.list)).items).toMatchObject([{ online: false }]);
  await expect(admin.call(cameraApi.link, { params: camera })).rejects.toThrow('camera_offline');
});

test('pages get the operator’s STUN and TURN, without the secret, and there is no default', async () => {
  const { admin } = await world.estate();
  const page = await joinStream(
    world.url,
    await admin.call(cameraApi.link, { params: await addSimulated(admin, 'Yard', true) }),
  );
  const [{ iceServers }] = page.named('start');
  expect(iceServers).toEqual([
    { urls: 'stun:127.0.0.1:3478' },
    { urls: 'turn:127.0.0.1:3478', username: expect.stringMatching(/^\d+:/), credential: expect.any(String) },
  ]);
  expect(JSON.stringify(iceServers)).not.toContain('shared-secret');
  expect(readSettings({}).ICE_SERVERS).toBeUndefined();
  expect(() => readSettings({ ICE_SERVERS })).toThrow('needs TURN_SECRET');
  expect(() => readSettings({ MEDIAMTX_API_URL: 'http://media.example.com' })).toThrow(
    'must be on this machine',
  );
});
