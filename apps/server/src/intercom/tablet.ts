import { problems } from '@smart-community/core/api/problem';
import { rightsOf } from '@smart-community/core/doors/access';
import { gatewayProblems } from '@smart-community/core/gateways/api';
import { stationProblems, tabletApi, type StationCall } from '@smart-community/core/intercom/stations';
import { statusAt } from '@smart-community/core/intercom/status';
import { buildingLabel, unitKey, type UnitAddress } from '@smart-community/core/people/units';
import { MINUTE, SECOND } from '@smart-community/core/time';
import { randomUUID } from 'node:crypto';
import { findDoorToOpen } from '../doors/queries';
import { currentOccupancy } from '../people/lifecycle';
import { takeTurn, type Db } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import { fingerprint, newSecret } from '../platform/secrets';
import type { Server } from '../platform/server';
import { linkTo } from '../streams/tickets';
import type { CallRow } from './queries';
import { endCalls, ring } from './ringing';
import { selectStations, showStations, stationCodes, type StationRow } from './stations';

/** The page checks in every half minute. */
const SILENCE_ALLOWED = 75 * SECOND;
const PAIRINGS_PER_CLIENT: RateLimit = { max: 20, per: 10 * MINUTE };
const DIALS_PER_STATION: RateLimit = { max: 15, per: MINUTE };
const RINGS_PER_HOME: RateLimit = { max: 5, per: 5 * MINUTE };

type Home = UnitAddress & { id: string };

function stationWith(db: Db, key: string): Promise<StationRow> {
  return selectStations(db)
    .where('keyHash', '=', fingerprint(key))
    .where('retiredAt', 'is', null)
    .executeTakeFirstOrThrow(stationProblems.unpaired);
}

/** A station calls only the homes whose people may use its door. */
async function homesBehind(db: Db, { communityId, doorId }: StationRow, only?: UnitAddress): Promise<Home[]> {
  const admitted = new Set((await findDoorToOpen(db, doorId))?.groups);
  const units = await db
    .selectFrom('units')
    .select(['id', 'building', 'entrance', 'number'])
    .where('communityId', '=', communityId)
    .$if(only !== undefined, query => query.where('sortKey', '=', unitKey(only!)))
    .orderBy('sortKey')
    .execute();
  return units.filter(unit =>
    rightsOf([{ ...unit, unitId: unit.id, livesHere: true }], false).groups.some(group =>
      admitted.has(group),
    ),
  );
}

function presentToStation(call: CallRow, now: number): StationCall {
  return { id: call.id, status: statusAt(call, now), doorOpened: call.doorOpened === 1 };
}

export function addTabletRoutes(server: Server): void {
  const { router, store, clock, limiter } = server;

  async function ownCall(key: string, id: string): Promise<CallRow> {
    const { id: stationId } = await stationWith(store.read, key);
    return store.read
      .selectFrom('intercomCalls')
      .selectAll()
      .where(where => where.and({ id, stationId }))
      .executeTakeFirstOrThrow(problems.notFound);
  }

  router.add(tabletApi.pair, ({ body, request }) => {
    limiter.spend(PAIRINGS_PER_CLIENT, request.ip);
    const key = newSecret();
    return store.write(async tx => {
      const { communityId } = await tx
        .updateTable('doorStations')
        .set({ keyHash: fingerprint(key), pairingHash: null, pairingExpiresAt: null })
        .where('pairingHash', '=', stationCodes.hashOf(body.code))
        .where('pairingExpiresAt', '>', tx.now)
        .returning('communityId')
        .executeTakeFirstOrThrow(gatewayProblems.wrongCode);
      showStations(server, tx, communityId);
      return { key };
    });
  });

  router.add(tabletApi.checkIn, async ({ body }) => {
    const station = await stationWith(store.read, body.key);
    await store.write(async tx => {
      const onlineUntil = tx.now + SILENCE_ALLOWED;
      await tx.updateTable('doorStations').set({ onlineUntil }).where('id', '=', station.id).execute();
      if (station.onlineUntil <= tx.now) showStations(server, tx, station.communityId);
    });
    const homes = await homesBehind(store.read, station);
    const onePerBuilding = new Map(homes.map(home => [`${home.building}\t${home.entrance}`, home]));
    return {
      doorName: station.doorName,
      buildings: [...onePerBuilding.values()].map(({ building, entrance }) => ({
        building,
        entrance,
        label: buildingLabel(building, entrance),
      })),
    };
  });

  router.add(tabletApi.dial, async ({ body: { key, unit } }) => {
    const station = await stationWith(store.read, key);
    const { id: stationId, communityId, doorId } = station;
    limiter.spend(DIALS_PER_STATION, stationId);
    const [home] = unit ? await homesBehind(store.read, station, unit) : [];
    if (unit && !home) throw stationProblems.noSuchHome();
    if (home) limiter.spend(RINGS_PER_HOME, home.id);
    const call = await store.write(async tx => {
      await takeTurn(tx, 'doorStations', stationId);
      await endCalls(server, tx, earlier => earlier('stationId', '=', stationId));
      // An empty home rings out like any other, so that the station tells nobody which are empty.
      const line = home
        ? { kind: 'home' as const, unitId: home.id, lineId: (await currentOccupancy(tx, home.id)) ?? home.id }
        : { kind: 'gatehouse' as const, lineId: communityId };
      return ring(server, tx, { id: randomUUID(), communityId, doorId, stationId, ...line });
    });
    return {
      ...presentToStation(call, clock.now()),
      link: await linkTo(server, 'roomId', call.roomId, { stationId }),
    };
  });

  router.add(tabletApi.follow, async ({ params, body }) =>
    presentToStation(await ownCall(body.key, params.id), clock.now()),
  );

  router.add(tabletApi.hangUp, async ({ params, body }) => {
    const { id } = await ownCall(body.key, params.id);
    await store.write(tx => endCalls(server, tx, call => call('id', '=', id)));
    return {};
  });
}
