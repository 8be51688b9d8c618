import { cameraApi } from '@smart-community/core/cameras/api';
import { callApi } from '@smart-community/core/intercom/calls';
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { describe, expect, onTestFinished, test } from 'vitest';
import { onSiteGateway } from '../../../../testing/controllers';
import { useWorld } from '../../../../testing/use-world';
import { joinStream, pairedStation } from '../../../../testing/video';
import { buildServer } from '../build-server';

async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

describe.runIf(process.env.TEST_DATABASE_URL)('with two servers on one PostgreSQL', () => {
  const world = useWorld();

  async function startSecond(changes = {}) {
    const settings = { ...world.server.options.settings, ...changes, PORT: 0, LOG_LEVEL: 'silent' as const };
    const second = await buildServer({ settings });
    const url = await second.listen();
    onTestFinished(() => second.close());
    await expect.poll(() => second.io.sockets.adapter.serverCount()).toBeGreaterThan(1);
    return url;
  }

  test('a call is set up between pages on different servers, and ends on both', async () => {
    const secondUrl = await startSecond();
    const { admin, gateId, residents } = await world.estate();
    const call = await (await pairedStation(world, admin, gateId)).dial('1');
    const phone = await joinStream(secondUrl, await residents[0].call(callApi.link, { params: call }));
    const tablet = await joinStream(world.url, call.link);
    await expect.poll(() => phone.named('callerJoined')).toHaveLength(1);
    // Longer than one NOTIFY holds, as a real offer is.
    const sdp = 'a'.repeat(12_000);
    phone.socket.emit('offer', { attempt: 1, sdp });
    await expect.poll(() => tablet.named('offer')).toMatchObject([{ sdp }]);
    await residents[0].call(callApi.hangUp, { params: call });
    await expect.poll(() => [phone.socket.connected, tablet.socket.connected]).toEqual([false, false]);
  });

  test('a gateway dials through a load balancer until it reaches the server that wants its camera', async () => {
    let source;
    const media = createHttpServer(async (request, response) => {
      source ??= new URL(JSON.parse((await request.toArray()).join('')).source);
      response.end();
    });
    const mediaUrl = `http://127.0.0.1:${await listen(media)}`;
    const secondUrl = await startSecond({ MEDIAMTX_API_URL: mediaUrl, MEDIAMTX_WEBRTC_URL: mediaUrl });
    let misses = Infinity;
    const balancer = createServer(client => {
      const { port } = new URL(misses-- > 0 ? world.url : secondUrl);
      pipeline(client, connect(Number(port), '127.0.0.1'), client, () => {});
    });
    const { admin } = await world.estate();
    const balanced = { server: world.server, url: `http://127.0.0.1:${await listen(balancer)}` };
    const { gatewayId } = await onSiteGateway(balanced, admin);
    const address = `127.0.0.1:${await listen(createServer(socket => socket.end('video')))}`;
    const camera = await admin.call(cameraApi.create, { body: { name: 'Gate', gatewayId, address } });

    misses = 3;
    const onSecond = Object.assign(world.actor(admin), { baseUrl: secondUrl });
    await joinStream(secondUrl, await onSecond.call(cameraApi.link, { params: camera }));
    await expect.poll(() => source).toBeDefined();
    expect((await connect(Number(source.port), '127.0.0.1').toArray()).join('')).toBe('video');
    expect(misses).toBe(-1);
  });
});
