import { communityApi } from '@smart-community/core/communities/api';
import { doorApi } from '@smart-community/core/doors/api';
import { doorRegistryApi } from '@smart-community/core/doors/registry';
import { gatewayApi } from '@smart-community/core/gateways/api';
import { GATEWAY_NAMESPACE, HEARTBEAT_TIMEOUT } from '@smart-community/core/gateways/protocol';
import { z } from 'zod';
import type { Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import { fingerprint } from '../platform/secrets';
import type { Server } from '../platform/server';
import { GatewayLink } from './hub';

/** Admits gateways by their keys, and keeps each one's `onlineUntil` true. */
export function watchGateways({ io, store, gateways, live, clock, log }: Server): void {
  const namespace = io.of(GATEWAY_NAMESPACE);

  namespace.use((socket, next) => {
    store.read
      .selectFrom('gateways')
      .select(['id', 'communityId'])
      .where('keyHash', '=', fingerprint(String(socket.handshake.auth.key)))
      .executeTakeFirst()
      .then(
        gateway => {
          socket.data = gateway;
          next(gateway ? undefined : new Error('unknown_key'));
        },
        () => next(new Error('server_error')),
      );
  });

  namespace.on('connection', socket => {
    const { id, communityId } = socket.data as { id: string; communityId: string };
    gateways.attach(new GatewayLink(id, communityId, socket, log));
  });

  function showChange(tx: Tx, { communityId }: GatewayLink): void {
    live.stale(
      tx,
      rooms.staff(communityId, 'staff'),
      gatewayApi.list,
      doorRegistryApi.list,
      doorRegistryApi.get,
      communityApi.overview,
    );
    live.stale(tx, rooms.community(communityId), doorApi.mine);
  }

  async function markSeen(tx: Tx, { gatewayId, socket }: GatewayLink): Promise<void> {
    if (!socket.connected) return;
    await tx
      .updateTable('gateways')
      .set({ connectionId: socket.id, onlineUntil: tx.now + HEARTBEAT_TIMEOUT, lastSeenAt: tx.now })
      .where('id', '=', gatewayId)
      .execute();
  }

  gateways.onConnect(link =>
    store.write(async tx => {
      await markSeen(tx, link);
      showChange(tx, link);
    }),
  );

  gateways.answer('heartbeat', z.null(), async link => {
    // Read before the write: the gateway takes this as the time at which it asked.
    const now = clock.now();
    await store.write(tx => markSeen(tx, link));
    return now;
  });

  gateways.onDisconnect(link =>
    store.write(async tx => {
      await tx
        .updateTable('gateways')
        .set({ onlineUntil: tx.now })
        .where('id', '=', link.gatewayId)
        .where('connectionId', '=', link.socket.id)
        .execute();
      showChange(tx, link);
    }),
  );
}
