import type { DeviceSettings } from '@smart-community/core/doors/drivers';
import type { GatewayLink } from '../gateways/hub';
import type { Tx } from '../platform/database/store';
import { ruleOf, selectRules } from './queries';
import type { Server } from '../platform/server';

declare module '../platform/cluster' {
  interface ClusterMessages {
    timeZoneChanged: { communityId: string };
    doorChanged: { doorId: string; gatewayIds: string[] };
  }
}

/** Gives each gateway all its doors when it connects, and each change after that. */
export function keepGatewaysInformed({ store, gateways, cluster, hooks }: Server): void {
  async function sendDoors(link: GatewayLink, onlyId?: string): Promise<void> {
    let query = selectRules(store.read)
      .select(['doors.name', 'driver', 'settings', 'bleId', 'reader'])
      .where('gatewayId', '=', link.gatewayId);
    if (onlyId) query = query.where('doors.id', '=', onlyId);
    const doors = (await query.execute()).map(door => {
      const { id, name, driver, bleId } = door;
      return {
        id,
        name,
        driver,
        bleId,
        rule: ruleOf(door),
        settings: JSON.parse(door.settings) as DeviceSettings,
        reader: JSON.parse(door.reader),
      };
    });
    link.send('doors:change', {
      complete: !onlyId,
      doors,
      removedIds: onlyId && doors.length === 0 ? [onlyId] : [],
    });
  }

  // Whether a home is occupied decides whether staff may open it.
  async function resendHomeDoors(tx: Tx, { unitId }: { unitId: string | null }): Promise<void> {
    const doors = unitId
      ? await tx.selectFrom('doors').select(['id', 'gatewayId']).where('unitId', '=', unitId).execute()
      : [];
    for (const { id, gatewayId } of doors)
      tx.afterCommit(() => cluster.publish('doorChanged', { doorId: id, gatewayIds: [gatewayId!] }));
  }
  hooks.on('membershipActivated', resendHomeDoors);
  hooks.on('occupancyEnded', resendHomeDoors);
  hooks.on('communityChanged', (tx, community) =>
    tx.afterCommit(() => cluster.publish('timeZoneChanged', community)),
  );
  cluster.on('timeZoneChanged', ({ communityId }) => {
    for (const link of gateways.linksOf(communityId)) void link.inTurn(() => sendDoors(link));
  });

  gateways.onConnect(link => sendDoors(link));
  cluster.on('doorChanged', ({ doorId, gatewayIds }) => {
    for (const link of gatewayIds.flatMap(id => gateways.link(id) ?? []))
      void link.inTurn(() => sendDoors(link, doorId));
  });
}
