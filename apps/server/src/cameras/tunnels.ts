import {
  NOT_THIS_SERVER,
  TUNNEL_NAMESPACE,
  type TunnelFault,
  type TunnelRequest,
} from '@smart-community/core/cameras/tunnel';
import { randomUUID } from 'node:crypto';
import type { Socket as LocalSocket } from 'node:net';
import type { Socket } from 'socket.io';
import { fingerprint } from '../platform/secrets';
import type { Server } from '../platform/server';

interface Wanted {
  gatewayId: string;
  local: LocalSocket;
  onFault(fault: TunnelFault): void;
}

/** Joins connections made on this machine to cameras, through connections that their gateways dial out. */
export class Tunnels {
  private readonly wanted = new Map<string, Wanted>();
  private readonly open = new Map<Socket, string>();

  constructor(private readonly server: Server) {
    const namespace = server.io.of(TUNNEL_NAMESPACE);
    namespace.use((socket, next) => void this.admit(socket).then(() => next(), next));
    namespace.on('connection', socket => this.join(socket, socket.data as Wanted));
    server.cluster.on('gatewayRevoked', ({ gatewayId }) => {
      for (const [socket, owner] of this.open) if (owner === gatewayId) socket.disconnect(true);
    });
  }

  /** Nothing is queued for a gateway that is away: whoever made `local` gives up by itself. */
  carry(device: TunnelRequest['device'], wanted: Wanted): void {
    const tunnelId = randomUUID();
    this.wanted.set(tunnelId, wanted);
    wanted.local.once('close', () => this.wanted.delete(tunnelId));
    this.server.gateways.send(wanted.gatewayId, 'camera:tunnel', { tunnelId, device });
  }

  private async admit(socket: Socket): Promise<void> {
    const { tunnelId, key } = socket.handshake.auth;
    const wanted = this.wanted.get(tunnelId);
    if (!wanted) throw new Error(NOT_THIS_SERVER);
    const gateway = await this.server.store.read
      .selectFrom('gateways')
      .select('id')
      .where('keyHash', '=', fingerprint(String(key)))
      .executeTakeFirst()
      .catch(() => undefined);
    if (gateway?.id !== wanted.gatewayId || !this.wanted.delete(tunnelId)) throw new Error('unknown_key');
    socket.data = wanted;
  }

  private join(socket: Socket, { gatewayId, local, onFault }: Wanted): void {
    if (local.destroyed) return void socket.disconnect(true);
    this.open.set(socket, gatewayId);
    socket.once('bytes', () => local.on('data', piece => socket.emit('bytes', piece)));
    socket.on('bytes', (piece: unknown, onTaken: unknown) => {
      if (Buffer.isBuffer(piece) && typeof onTaken === 'function') local.write(piece, () => onTaken());
      else local.destroy();
    });
    socket.on('fault', (fault: unknown) => {
      onFault(fault === 'no_ffmpeg' ? fault : 'unreachable');
      local.destroy();
    });
    socket.on('disconnect', () => {
      this.open.delete(socket);
      local.destroy();
    });
    local.once('close', () => socket.disconnect(true));
  }
}
