import { SIMULATED } from '@smart-community/core/doors/drivers';
import { troubleAdvice } from '@smart-community/core/doors/health';
import { HEARTBEAT_INTERVAL, HEARTBEAT_TIMEOUT } from '@smart-community/core/gateways/protocol';
import { phrase } from '@smart-community/core/phrase';
import { SECOND } from '@smart-community/core/time';
import { sql, type SqlBool } from 'kysely';
import { takeTurn, type Db, type Row, type Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { raiseAlarm, showHealth, storeHealth } from './record';

const SWEEP_EVERY = 5 * SECOND;

type Gateway = Pick<Row<'gateways'>, 'id' | 'communityId' | 'name' | 'simulated' | 'lastSeenAt'>;

const isNotYetOffline = sql<SqlBool>`not exists (
  select 1 from "doorHealth" where "doorId" = doors.id and alarm = 'offline')`;

/** Gateways unheard for longer than a restart takes, with doors that do not say so yet. */
function newlySilent(db: Db, now: number, onlyId?: string): Promise<Gateway[]> {
  return db
    .selectFrom('gateways')
    .select(['id', 'communityId', 'name', 'simulated', 'lastSeenAt'])
    .where('lastSeenAt', '<=', now - HEARTBEAT_TIMEOUT)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('doors')
          .select('doors.id')
          .whereRef('doors.gatewayId', '=', 'gateways.id')
          .where(isNotYetOffline),
      ),
    )
    .$if(onlyId !== undefined, query => query.where('id', '=', onlyId!))
    .execute();
}

/** One message for the gateway, however many doors it has. */
async function markSilent(server: Server, tx: Tx, id: string): Promise<void> {
  await takeTurn(tx, 'gateways', id);
  const [gateway] = await newlySilent(tx, tx.now, id);
  if (!gateway) return;
  const { communityId, name, lastSeenAt } = gateway;
  const doors = await tx
    .selectFrom('doors')
    .select('id')
    .where('gatewayId', '=', id)
    .where(isNotYetOffline)
    .execute();
  const silence = {
    communityId,
    alarm: 'offline',
    trouble: 'gateway',
    contact: null,
    since: lastSeenAt!,
    lastSeenAt,
  } as const;
  await storeHealth(
    tx,
    doors.map(door => ({ doorId: door.id, ...silence })),
  );
  const title = phrase(`Gateway ${name} is offline`, `网关“${name}”已离线`);
  await raiseAlarm(server, tx, { communityId, title, body: troubleAdvice.gateway });
  showHealth(server, tx, communityId);
}

/** Raises the offline alarm for a silent gateway's doors, and ends it when the gateway is back. */
export function watchForSilence(server: Server): void {
  const { store, sweeps, gateways, hooks, clock } = server;
  const startedAt = clock.elapsed();

  async function markBack({
    gatewayId,
    communityId,
  }: {
    gatewayId: string;
    communityId: string;
  }): Promise<void> {
    await store.write(async tx => {
      await tx
        .updateTable('doorHealth')
        .set({ alarm: null, trouble: null, since: tx.now, lastSeenAt: null })
        .where('trouble', '=', 'gateway')
        .where('doorId', 'in', tx.selectFrom('doors').select('id').where('gatewayId', '=', gatewayId))
        .execute();
      showHealth(server, tx, communityId);
    });
  }

  gateways.onConnect(markBack);

  sweeps.add('silent gateways', SWEEP_EVERY, async now => {
    // Heartbeats can resume on a connection that never closed.
    const back = await store.read
      .selectFrom('doorHealth')
      .innerJoin('doors', 'doors.id', 'doorId')
      .innerJoin('gateways', 'gateways.id', 'doors.gatewayId')
      .select(['gateways.id as gatewayId', 'gateways.communityId'])
      .distinct()
      .where('trouble', '=', 'gateway')
      .where('onlineUntil', '>', now)
      .execute();
    for (const gateway of back) await markBack(gateway);
    // After the server's own outage, gateways need a moment to dial again.
    if (clock.elapsed() - startedAt < HEARTBEAT_INTERVAL) return;
    for (const { id, simulated } of await newlySilent(store.read, now)) {
      // A built-in gateway that is connected runs in this process, so only the clock has jumped.
      if (!(simulated && gateways.link(id))) await store.write(tx => markSilent(server, tx, id));
    }
  });

  // Nothing will report on a retired or simulated door again, and a home's comings and goings are private.
  hooks.on('doorChanged', async (tx, { id, communityId, retiredAt, driver, kind }) => {
    if (retiredAt === null && driver !== SIMULATED && kind !== 'home') return;
    const { numDeletedRows } = await tx
      .deleteFrom('doorHealth')
      .where('doorId', '=', id)
      .$if(retiredAt === null, query =>
        query.where(({ eb }) =>
          driver === SIMULATED
            ? eb('trouble', 'is', null).or('trouble', '!=', 'gateway')
            : eb('trouble', 'is', null),
        ),
      )
      .executeTakeFirst();
    if (numDeletedRows > 0) showHealth(server, tx, communityId);
  });
}
