import { problems } from '@smart-community/core/api/problem';
import {
  gatewayApi,
  gatewayProblems,
  type Gateway,
  type GatewayPairing,
} from '@smart-community/core/gateways/api';
import { phrase } from '@smart-community/core/phrase';
import { MINUTE, toIso } from '@smart-community/core/time';
import { v7 as newId } from 'uuid';
import { audit } from '../audit/record';
import { fetchPage } from '../platform/database/paging';
import { isForeignKeyViolation, refuseOn, type Db, type Row, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import { PairingCodes } from '../platform/pairing';
import type { RateLimit } from '../platform/rate-limits';
import { fingerprint, newSecret } from '../platform/secrets';
import type { Feature, Server } from '../platform/server';
import { watchGateways } from './presence';
import { hostSimulators } from './simulated';
import { createGatewayTable } from './tables';

const PAIRINGS_PER_CLIENT: RateLimit = { max: 60, per: 10 * MINUTE };
/** No 0, O, 1 or I, since the code is read off one screen and typed on another. */
const pairingCodes = new PairingCodes('23456789ABCDEFGHJKLMNPQRSTUVWXYZ', '-');

function presentGateway(
  { id, name, keyHash, onlineUntil, lastSeenAt, simulated }: Row<'gateways'>,
  now: number,
): Gateway {
  return {
    id,
    name,
    paired: keyHash !== null,
    online: onlineUntil > now,
    lastSeenAt: toIso(lastSeenAt),
    simulated: simulated === 1,
  };
}

function getGateway(db: Db, communityId: string, id: string): Promise<Row<'gateways'>> {
  return db
    .selectFrom('gateways')
    .selectAll()
    .where('communityId', '=', communityId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(problems.notFound);
}

async function awaitPairing(tx: Tx, id: string): Promise<GatewayPairing> {
  const { pairingCode, unpaired } = pairingCodes.issue(tx.now);
  const gateway = await tx
    .updateTable('gateways')
    .set(unpaired)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return {
    ...presentGateway(gateway, tx.now),
    pairingCode,
    pairingExpiresAt: toIso(unpaired.pairingExpiresAt),
  };
}

function addGatewayRoutes({ router, store, clock, cluster, limiter, live }: Server): void {
  async function revoke(tx: Tx, communityId: string, gatewayId: string): Promise<string> {
    const { name, simulated } = await getGateway(tx, communityId, gatewayId);
    if (simulated) throw gatewayProblems.builtIn();
    tx.afterCommit(() => cluster.publish('gatewayRevoked', { gatewayId }));
    return name;
  }

  router.add(gatewayApi.list, ({ caller, query }) =>
    fetchPage(
      store.read.selectFrom('gateways').selectAll().where('communityId', '=', caller.communityId),
      { by: ['id'], direction: 'asc' },
      query,
      gateway => presentGateway(gateway, clock.now()),
    ),
  );

  router.add(gatewayApi.create, ({ caller, body: { name } }) =>
    store.write(async tx => {
      const id = newId();
      await tx
        .insertInto('gateways')
        .values({
          id,
          communityId: caller.communityId,
          name,
          simulated: 0,
          onlineUntil: 0,
          createdAt: tx.now,
        })
        .execute();
      await audit(tx, caller, phrase(`Added gateway ${name}`, `添加了网关 ${name}`));
      return awaitPairing(tx, id);
    }),
  );

  router.add(gatewayApi.reset, ({ caller, params }) =>
    store.write(async tx => {
      const name = await revoke(tx, caller.communityId, params.id);
      await audit(tx, caller, phrase(`Reset the key of gateway ${name}`, `重置了网关 ${name} 的密钥`));
      return awaitPairing(tx, params.id);
    }),
  );

  router.add(gatewayApi.remove, ({ caller, params }) =>
    store.write(async tx => {
      const name = await revoke(tx, caller.communityId, params.id);
      await tx
        .deleteFrom('gateways')
        .where('id', '=', params.id)
        .execute()
        .catch(refuseOn(isForeignKeyViolation, gatewayProblems.hasDoors));
      await audit(tx, caller, phrase(`Deleted gateway ${name}`, `删除了网关 ${name}`));
      return {};
    }),
  );

  router.add(gatewayApi.pair, ({ body, request }) => {
    limiter.spend(PAIRINGS_PER_CLIENT, request.ip);
    const key = newSecret();
    return store.write(async tx => {
      const { id, communityId } = await tx
        .updateTable('gateways')
        .set({ keyHash: fingerprint(key), pairingHash: null, pairingExpiresAt: null })
        .where('pairingHash', '=', pairingCodes.hashOf(body.code))
        .where('pairingExpiresAt', '>', tx.now)
        .returning(['id', 'communityId'])
        .executeTakeFirstOrThrow(gatewayProblems.wrongCode);
      live.stale(tx, rooms.staff(communityId, 'doors.watch'), gatewayApi.list);
      return { gatewayId: id, key };
    });
  });
}

export const gateways: Feature = {
  migrations: { '0070-gateways': createGatewayTable },
  tables: { gateways: 'none' },
  register(server) {
    addGatewayRoutes(server);
    watchGateways(server);
  },
  start: hostSimulators,
};
