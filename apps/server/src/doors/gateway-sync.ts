import type { DeviceSettings } from '@smart-community/core/doors/drivers';
import type { GatewayLink } from '../gateways/hub';
import type { Server } from '../platform/server';

declare module '../platform/cluster' {
  interface ClusterMessages {
    doorChanged: { doorId: string; gatewayIds: string[] };
  }
}

/** Gives each gateway all its doors when it connects, and each change after that. */
export function keepGatewaysInformed({ store, gateways, cluster }: Server): void {
  async function sendDoors(link: GatewayLink, onlyId?: string): Promise<void> {
    let query = store.read
      .selectFrom('doors')
      .select(['id', 'name', 'driver', 'settings'])
      .where('gatewayId', '=', link.gatewayId);
    if (onlyId) query = query.where('id', '=', onlyId);
    const doors = (await query.execute()).map(door => ({
      ...door,
      settings: JSON.parse(door.settings) as DeviceSettings,
    }));
    link.send('doors:change', {
      complete: !onlyId,
      doors,
      removedIds: onlyId && doors.length === 0 ? [onlyId] : [],
    });
  }

  gateways.onConnect(link => sendDoors(link));
  cluster.on('doorChanged', ({ doorId, gatewayIds }) => {
    for (const link of gatewayIds.flatMap(id => gateways.link(id) ?? []))
      void link.inTurn(() => sendDoors(link, doorId));
  });
}
