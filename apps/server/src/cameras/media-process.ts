import { isLoopback } from '@smart-community/core/server-address';
import { SECOND } from '@smart-community/core/time';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect, createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { newSecret } from '../platform/secrets';
import type { Settings } from '../platform/settings';

const USUAL_WEBRTC_PORT = 8189;
const START_TIMEOUT = 20 * SECOND;

/** The input ends however the server dies. A survivor would keep the video port, and viewers whom nobody can cut off. */
const UNTIL_INPUT_ENDS = 'exec 3<&0; (read _ <&3; kill -9 $$) >/dev/null & exec "$0" "$1"';

export interface MediaAddresses {
  /** Both may carry a user and password. */
  api: string;
  webrtc: string;
}

export interface MediaProcess {
  /** Resolves with the end of its log. */
  ended: Promise<string>;
  stop(): Promise<unknown>;
}

/** Loopback ports that were free a moment ago. MediaMTX cannot pick its own and say which. */
export async function freePorts(count: number): Promise<number[]> {
  const probes = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(probes.map(probe => once(probe, 'listening')));
  const ports = probes.map(probe => (probe.address() as AddressInfo).port);
  await Promise.all(probes.map(probe => once(probe.close(), 'close')));
  return ports;
}

function isListening(port: number): Promise<boolean> {
  const probe = connect(port, '127.0.0.1');
  return once(probe, 'connect').then(
    () => Boolean(probe.destroy()),
    () => false,
  );
}

/** Runs MediaMTX with only what `config` turns on, and resolves once it listens on `port`. */
export async function runMediaMtx(program: string, config: object, port: number): Promise<MediaProcess> {
  const folder = await mkdtemp(join(tmpdir(), 'mediamtx-'));
  const file = join(folder, 'mediamtx.yml');
  const allOff = { rtsp: false, rtmp: false, hls: false, srt: false, webrtc: false };
  await writeFile(file, JSON.stringify({ logLevel: 'error', ...allOff, ...config }));
  // Windows ends a process's children by itself.
  const [command, ...args] = [
    ...(process.platform === 'win32' ? [] : ['/bin/sh', '-c', UNTIL_INPUT_ENDS]),
    program,
    file,
  ];
  const child = spawn(command!, args, { cwd: folder, stdio: ['pipe', 'pipe', 'ignore'] });
  const kill = (): boolean => child.kill('SIGKILL');
  let said = '';
  child.stdout.on('data', (text: Buffer) => (said = (said + text.toString()).slice(-500)));
  child.on('error', ({ message }) => (said = message));
  let hasEnded = false;
  const ended = new Promise(resolve => child.once('close', resolve)).then(async () => {
    hasEnded = true;
    await rm(folder, { recursive: true, force: true });
    return said.trim();
  });
  const stop = (): Promise<string> => (kill(), ended);
  for (const deadline = performance.now() + START_TIMEOUT; !(await isListening(port)); await setTimeout(10))
    if (hasEnded || performance.now() > deadline) throw new Error(`MediaMTX did not start: ${await stop()}`);
  return { ended, stop };
}

/** A MediaMTX that only this server can ask for anything. Its one open port carries the video itself. */
export async function startOwnMediaMtx(
  program: string,
  { HOST, WEBRTC_HOST, WEBRTC_PORT }: Settings,
  publicUrl: string,
): Promise<MediaProcess & MediaAddresses> {
  const [apiPort, signalPort, sparePort] = (await freePorts(3)) as [number, number, number];
  const host = WEBRTC_HOST ?? new URL(publicUrl).hostname.replace(/[[\]]/g, '');
  const isLocal = isLoopback(HOST) && isLoopback(host);
  const videoAddress = isLocal
    ? `127.0.0.1:${WEBRTC_PORT ?? sparePort}`
    : `:${WEBRTC_PORT ?? USUAL_WEBRTC_PORT}`;
  const pass = Buffer.from(newSecret(), 'base64url').toString('hex');
  const config = {
    authInternalUsers: [{ user: 'server', pass, permissions: [{ action: 'api' }, { action: 'read' }] }],
    api: true,
    apiAddress: `127.0.0.1:${apiPort}`,
    webrtc: true,
    webrtcAddress: `127.0.0.1:${signalPort}`,
    webrtcLocalUDPAddress: videoAddress,
    webrtcLocalTCPAddress: videoAddress,
    webrtcIPsFromInterfaces: !isLocal,
    webrtcAdditionalHosts: [isLocal ? '127.0.0.1' : host],
  };
  return {
    ...(await runMediaMtx(program, config, apiPort)),
    api: `http://server:${pass}@127.0.0.1:${apiPort}`,
    webrtc: `http://server:${pass}@127.0.0.1:${signalPort}`,
  };
}
