import {
  NOT_THIS_SERVER,
  TUNNEL_NAMESPACE,
  type GatewayToTunnel,
  type TunnelRequest,
  type TunnelToGateway,
} from '@smart-community/core/cameras/tunnel';
import { SECOND } from '@smart-community/core/time';
import { once } from 'node:events';
import { connect } from 'node:net';
import { PassThrough, pipeline, type Duplex } from 'node:stream';
import { io, type Socket } from 'socket.io-client';
import type { Extension } from '../extensions';
import { checkedServerUrl, type Identity } from '../pairing';
import { connectSimulatedCamera } from '../simulators/camera';

type Tunnel = Socket<TunnelToGateway, GatewayToTunnel>;

const DIAL_TIMEOUT = 3 * SECOND;
const MOST_DIALS = 20;
/** How much may gather while the piece before is on its way. */
const WINDOW = 256 * 1024;

/** A connection of its own, so that video never holds up an unlock. */
async function dial({ serverUrl, key }: Identity, tunnelId: string, dials = 1): Promise<Tunnel> {
  const tunnel: Tunnel = io(checkedServerUrl(serverUrl) + TUNNEL_NAMESPACE, {
    auth: { key, tunnelId },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    timeout: DIAL_TIMEOUT,
  });
  const refusal = await new Promise<Error | void>(resolve =>
    tunnel.once('connect', resolve).once('connect_error', resolve),
  );
  if (!refusal) return tunnel;
  tunnel.disconnect();
  if (refusal.message !== NOT_THIS_SERVER || dials >= MOST_DIALS) throw refusal;
  return dial({ serverUrl, key }, tunnelId, dials + 1);
}

async function connectCamera(device: TunnelRequest['device']): Promise<Duplex> {
  if (!device) return connectSimulatedCamera();
  const camera = connect({ ...device, noDelay: true });
  try {
    await once(camera, 'connect', { signal: AbortSignal.timeout(DIAL_TIMEOUT) });
    return camera;
  } catch (error) {
    camera.destroy();
    throw error;
  }
}

async function carry(tunnel: Tunnel, device: TunnelRequest['device']): Promise<void> {
  const camera = await connectCamera(device).catch(() => null);
  if (!camera) return tunnel.emitWithAck('fault', device ? 'unreachable' : 'no_ffmpeg').then(() => {});
  const gathered = pipeline(camera, new PassThrough({ highWaterMark: WINDOW }), () => {});
  try {
    tunnel.on('bytes', piece => camera.write(piece)).on('disconnect', () => camera.destroy());
    // An empty piece says that the camera is there to be spoken to.
    if (tunnel.connected) await tunnel.emitWithAck('bytes', Buffer.alloc(0));
    if (tunnel.connected) for await (const piece of gathered) await tunnel.emitWithAck('bytes', piece);
  } finally {
    camera.destroy();
  }
}

/** Carries cameras' RTSP connections out to the server, while somebody watches. */
export const cameras: Extension = ({ uplink, log, options: { identity } }) => {
  const tunnels = new Set<Tunnel>();
  let isStopped = false;

  uplink.on('camera:tunnel', async ({ tunnelId, device }) => {
    const tunnel = await dial(identity, tunnelId);
    tunnels.add(tunnel);
    if (!isStopped)
      await carry(tunnel, device).catch((err: unknown) => log.debug({ err }, 'A camera’s tunnel closed'));
    tunnels.delete(tunnel.disconnect());
  });

  return {
    stop() {
      isStopped = true;
      for (const tunnel of tunnels) tunnel.disconnect();
    },
  };
};
