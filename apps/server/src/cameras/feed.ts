import { PASSWORD_MARK, readCameraAddress } from '@smart-community/core/cameras/address';
import { cameraProblems } from '@smart-community/core/cameras/api';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import type { Row } from '../platform/database/store';
import type { MediaServer, Playback } from './media-server';
import type { Tunnels } from './tunnels';

/** One camera's video on this server, shared by all who watch it here. */
export interface Feed {
  play(offer: string): Promise<Playback>;
  /** Also ends every playback. */
  close(): void;
}

const escaped = (text: string): string =>
  encodeURIComponent(text).replace(/[!'()*]/g, mark => `%${mark.charCodeAt(0).toString(16)}`);

/** Gives MediaMTX a loopback port that leads, through the gateway, to the camera. */
export async function openFeed(
  { media, tunnels }: { media: MediaServer; tunnels: Tunnels },
  { gatewayId, address, username, password }: Row<'cameras'>,
  onBroken: (problem: Error) => void,
): Promise<Feed> {
  const device = readCameraAddress(address);
  const connections = new Set<Socket>();
  const doorway = createServer({ noDelay: true }, local => {
    connections.add(local);
    local
      .on('error', () => {})
      .once('close', () => {
        connections.delete(local);
        onBroken(cameraProblems.noVideo());
      });
    tunnels.carry(device && { host: device.host, port: device.port }, {
      gatewayId,
      local,
      onFault: fault =>
        onBroken(fault === 'no_ffmpeg' ? cameraProblems.noFfmpeg() : cameraProblems.unreachable()),
    });
  });
  await once(doorway.listen(0, '127.0.0.1'), 'listening');

  const name = `camera-${randomUUID()}`;
  const login = username && password ? `${escaped(username)}:${escaped(password)}@` : '';
  const path = device?.path.replaceAll(PASSWORD_MARK, escaped(password)) ?? '/pattern';
  const source = `rtsp://${login}127.0.0.1:${(doorway.address() as AddressInfo).port}${path}`;
  const removePath = await media.addPath(name, source).catch((error: unknown) => {
    doorway.close();
    throw error;
  });
  return {
    play: offer => media.play(name, offer),
    close() {
      doorway.close();
      for (const local of connections) local.destroy();
      // If MediaMTX is gone, so is the path.
      removePath().catch(() => {});
    },
  };
}
