import { DAY } from '@smart-community/core/time';
import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';
import type { GatewayLink } from '../gateways/hub';
import { inSlices } from '../platform/database/paging';
import type { Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { readPeople, toRosterPass } from './read-roster';

interface Change {
  communityId: string;
  kind: 'people' | 'passes';
  id: string;
}

declare module '../platform/cluster' {
  interface ClusterMessages {
    rosterChanged: Change;
  }
}

/** Each message costs a gateway a disk sync, so in a rush of passes the next ones gather for this long. */
const RUSH_PAUSE = 25;

type Ids = Record<Change['kind'], string[]>;

/** Gives each gateway a whole roster when it connects, and each change as it happens. */
export function keepRostersCurrent({ store, gateways, cluster, hooks, clock }: Server): void {
  const waiting = new WeakMap<GatewayLink, Ids>();

  async function send(link: GatewayLink, ids: Ids, asOf: number, copyId?: string): Promise<void> {
    const part = copyId ? { copy: { id: copyId, isLast: false } } : {};
    for (const userIds of inSlices([...new Set(ids.people)])) {
      link.send('roster:change', {
        people: await readPeople(store.read, link.communityId, userIds),
        passes: [],
        ...part,
      });
      // Unlocks get their turn between slices.
      await setImmediate();
    }
    for (const passIds of inSlices(ids.passes)) {
      const passes = await store.read.selectFrom('passes').selectAll().where('id', 'in', passIds).execute();
      link.send('roster:change', { people: [], passes: passes.map(toRosterPass), ...part });
    }
    if (!copyId && ids.people.length === 0) return;
    link.send('roster:change', {
      people: [],
      passes: [],
      confirm: asOf,
      ...(copyId && { copy: { id: copyId, isLast: true } }),
    });
  }

  gateways.onConnect(async link => {
    const { communityId } = link;
    const asOf = clock.now();
    const people = await store.read
      .selectFrom('memberships')
      .select('userId as id')
      .where('communityId', '=', communityId)
      .where('status', '=', 'active')
      .execute();
    // A pass that has just ended is sent too, so that its refusal is logged as expired.
    const passes = await store.read
      .selectFrom('passes')
      .select('id')
      .where('communityId', '=', communityId)
      .where('validTo', '>', asOf - DAY)
      .execute();
    await send(
      link,
      { people: people.map(({ id }) => id), passes: passes.map(({ id }) => id) },
      asOf,
      randomUUID(),
    );
  });

  cluster.on('rosterChanged', ({ communityId, kind, id }) => {
    for (const link of gateways.linksOf(communityId)) {
      if (!waiting.has(link)) {
        const ids: Ids = { people: [], passes: [] };
        waiting.set(link, ids);
        void link.inTurn(async () => {
          waiting.delete(link);
          await send(link, ids, clock.now());
          if (ids.passes.length > 1) await setTimeout(RUSH_PAUSE);
        });
      }
      waiting.get(link)![kind].push(id);
    }
  });

  const announce = (tx: Tx, change: Change): void =>
    tx.afterCommit(() => cluster.publish('rosterChanged', change));

  async function announceKeys(tx: Tx, { userId }: { userId: string }): Promise<void> {
    const places = await tx
      .selectFrom('memberships')
      .select('communityId')
      .distinct()
      .where('userId', '=', userId)
      .where('status', '=', 'active')
      .execute();
    for (const { communityId } of places) announce(tx, { communityId, kind: 'people', id: userId });
  }

  hooks.on('membershipChanged', (tx, { communityId, userId }) =>
    announce(tx, { communityId, kind: 'people', id: userId }),
  );
  hooks.on('passChanged', (tx, { communityId, id }) => announce(tx, { communityId, kind: 'passes', id }));
  hooks.on('phoneKeyChanged', announceKeys);
  hooks.on('sessionEnding', announceKeys);
}
