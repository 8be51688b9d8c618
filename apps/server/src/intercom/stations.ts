import { problems } from '@smart-community/core/api/problem';
import { stationApi, type Station, type StationPairing } from '@smart-community/core/intercom/stations';
import { phrase } from '@smart-community/core/phrase';
import { toIso } from '@smart-community/core/time';
import type { SelectQueryBuilder } from 'kysely';
import { audit } from '../audit/record';
import { getDoor } from '../doors/registry';
import type { Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import type { Db, Row, Tables, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import { PairingCodes } from '../platform/pairing';
import type { Server } from '../platform/server';
import { idOfNew, insertOnce } from '../retries';
import { endCalls } from './ringing';

export type StationRow = Row<'doorStations'> & { doorName: string };

/** Digits only, for a tablet's keypad. */
export const stationCodes = new PairingCodes('0123456789', ' ');

export function selectStations(db: Db): SelectQueryBuilder<Tables, 'doorStations' | 'doors', StationRow> {
  return db
    .selectFrom('doorStations')
    .innerJoin('doors', 'doors.id', 'doorId')
    .selectAll('doorStations')
    .select('doors.name as doorName');
}

function presentStation(
  { id, name, doorId, doorName, keyHash, onlineUntil }: StationRow,
  now: number,
): Station {
  return { id, name, doorId, doorName, paired: keyHash !== null, online: onlineUntil > now };
}

function getStation(db: Db, { communityId }: Caller, id: string): Promise<StationRow> {
  return selectStations(db)
    .where('doorStations.communityId', '=', communityId)
    .where('doorStations.id', '=', id)
    .executeTakeFirstOrThrow(problems.notFound);
}

export function showStations({ live }: Server, tx: Tx, communityId: string): void {
  live.stale(tx, rooms.staff(communityId, 'cameras.manage'), stationApi.list);
}

export function addStationRoutes(server: Server): void {
  const { router, store, clock } = server;

  async function interrupt(tx: Tx, caller: Caller, id: string): Promise<StationRow> {
    const station = await getStation(tx, caller, id);
    await endCalls(server, tx, call => call('stationId', '=', id), true);
    showStations(server, tx, caller.communityId);
    return station;
  }

  async function offerPairing(tx: Tx, caller: Caller, id: string): Promise<StationPairing> {
    const station = await interrupt(tx, caller, id);
    const { pairingCode, unpaired } = stationCodes.issue(tx.now);
    await tx.updateTable('doorStations').set(unpaired).where('id', '=', id).execute();
    return {
      ...presentStation({ ...station, ...unpaired }, tx.now),
      pairingCode,
      pairingExpiresAt: toIso(unpaired.pairingExpiresAt),
    };
  }

  async function reset(tx: Tx, caller: Caller, id: string): Promise<StationPairing> {
    const pairing = await offerPairing(tx, caller, id);
    const { name } = pairing;
    await audit(tx, caller, phrase(`Reset the key of door station ${name}`, `重置了门口机 ${name} 的密钥`));
    return pairing;
  }

  router.add(stationApi.list, ({ caller, query }) =>
    fetchPage(
      selectStations(store.read).where('doorStations.communityId', '=', caller.communityId),
      { by: ['doorStations.name', 'doorStations.id'], direction: 'asc' },
      query,
      station => presentStation(station, clock.now()),
    ),
  );

  router.add(stationApi.create, ({ caller, body: { name, doorId, requestId } }) =>
    store.write(async tx => {
      const door = await getDoor(tx, caller.communityId, doorId);
      const id = idOfNew('station', caller, requestId);
      const isNew = await insertOnce(tx, caller, 'doorStations', { id, name, doorId, onlineUntil: 0 });
      // A retry's first reply was lost, and its code with it, so it is a reset.
      if (!isNew) return reset(tx, caller, id);
      await audit(
        tx,
        caller,
        phrase(`Added door station ${name} at ${door.name}`, `在${door.name}添加了门口机 ${name}`),
      );
      return offerPairing(tx, caller, id);
    }),
  );

  router.add(stationApi.update, ({ caller, params, body: { name, doorId } }) =>
    store.write(async tx => {
      const { id } = await interrupt(tx, caller, params.id);
      const door = await getDoor(tx, caller.communityId, doorId);
      await tx.updateTable('doorStations').set({ name, doorId }).where('id', '=', id).execute();
      await audit(
        tx,
        caller,
        phrase(`Changed door station ${name} at ${door.name}`, `修改了${door.name}的门口机 ${name}`),
      );
      return presentStation(await getStation(tx, caller, id), tx.now);
    }),
  );

  router.add(stationApi.reset, ({ caller, params }) => store.write(tx => reset(tx, caller, params.id)));

  router.add(stationApi.remove, ({ caller, params }) =>
    store.write(async tx => {
      const { id, name } = await interrupt(tx, caller, params.id);
      await tx.deleteFrom('doorStations').where('id', '=', id).execute();
      await audit(tx, caller, phrase(`Deleted door station ${name}`, `删除了门口机 ${name}`));
      return {};
    }),
  );
}
