import { stationApi, tabletApi } from '@smart-community/core/intercom/stations';
import { STREAM_NAMESPACES } from '@smart-community/core/streams/protocol';
import { freePorts, runMediaMtx } from '@smart-community/server/cameras/media-process';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { io } from 'socket.io-client';
import which from 'which';

const missing = ['mediamtx', 'ffmpeg'].filter(name => !which.sync(name, { nothrow: true }));

/** Why real video cannot be tested on this machine, or null. In CI nothing is skipped. */
export const noRealVideo =
  missing.length > 0 && process.env.CI !== 'true'
    ? `Skipping real RTSP video, since ${missing.join(' and ')} cannot be found on the PATH.`
    : null;

/** A real RTSP server on loopback, behind a Digest password, showing ffmpeg's moving test pattern. */
export async function startRtspCamera({ keyframeSeconds = 1 } = {}) {
  const [port, apiPort] = await freePorts(2);
  const [username, password] = ['viewer', 'p@ss#w0rd$'];
  const server = await runMediaMtx(
    'mediamtx',
    {
      rtsp: true,
      rtspAddress: `127.0.0.1:${port}`,
      rtspTransports: ['tcp'],
      rtspAuthMethods: ['digest'],
      api: true,
      apiAddress: `127.0.0.1:${apiPort}`,
      authInternalUsers: [
        { user: username, pass: password, permissions: [{ action: 'read' }] },
        { user: 'any', permissions: [{ action: 'publish' }, { action: 'api' }] },
      ],
      paths: { gate: {} },
    },
    apiPort,
  );
  const address = `rtsp://127.0.0.1:${port}/gate`;
  const encoding = `-c:v libx264 -preset ultrafast -tune zerolatency -pix_fmt yuv420p -g ${15 * keyframeSeconds}`;
  const command = `-re -f lavfi -i testsrc2=size=640x360:rate=15 ${encoding} -rtsp_transport tcp -f rtsp ${address}`;
  const ffmpeg = spawn('ffmpeg', command.split(' '), { stdio: 'ignore' });
  const ended = once(ffmpeg, 'close');
  const state = async () => (await fetch(`http://127.0.0.1:${apiPort}/v3/paths/get/gate`)).json();
  while (!(await state()).ready) {
    if (ffmpeg.exitCode !== null) throw new Error('ffmpeg could not publish its test pattern');
    await setTimeout(50);
  }
  return {
    source: { address, username, password },
    readers: async () => (await state()).readers.length,
    async stop() {
      ffmpeg.kill('SIGKILL');
      await Promise.all([ended, server.stop()]);
    },
  };
}

/** Joins a stream as its page would, with no browser. Rejects with the server's refusal. */
export async function joinStream(serverUrl: string, { path }: { path: string }) {
  const { searchParams, hash } = new URL(path, serverUrl);
  const [[kind, id]] = searchParams;
  const socket = io(serverUrl + STREAM_NAMESPACES[kind], {
    auth: { id, ticket: hash.slice(1) },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const events = [];
  socket.onAny((...event) => events.push(event));
  await new Promise((resolve, reject) => socket.once('start', resolve).once('connect_error', reject));
  return {
    socket,
    named: (name: string) => events.filter(([sent]) => sent === name).map(([, payload]) => payload),
  };
}

/** A paired door station. The scenario's homes are in building 1. */
export async function pairedStation(world, admin, doorId: string) {
  const station = await admin.call(stationApi.create, { body: { name: 'Tablet', doorId } });
  const { key } = await world.stranger.call(tabletApi.pair, { body: { code: station.pairingCode } });
  return {
    ...station,
    key,
    dial: (number?: string, building = '1') =>
      world.stranger.call(tabletApi.dial, { body: { key, unit: number && { building, number } } }),
    follow: ({ id }) => world.stranger.call(tabletApi.follow, { params: { id }, body: { key } }),
    hangUp: ({ id }) => world.stranger.call(tabletApi.hangUp, { params: { id }, body: { key } }),
  };
}
