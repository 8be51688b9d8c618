import { problems } from '@smart-community/core/api/problem';
import {
  MAX_PLACE_KM,
  MAX_PLACES,
  placeApi,
  placeProblems,
  type NearbyPlace,
  type PlaceInput,
} from '@smart-community/core/nearby/api';
import { convert, metresBetween, pointOf } from '@smart-community/core/nearby/geo';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { audit } from '../audit/record';
import { getCommunity } from '../communities/queries';
import type { Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import { takeTurn, type Db, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';

const columns = ['id', 'name', 'category', 'address', 'lat', 'lng'] as const;

/** Six decimals are a tenth of a metre. */
const rounded = (degrees: number): number => Number(degrees.toFixed(6));

async function readPlace(db: Db, communityId: string, input: PlaceInput): Promise<Omit<NearbyPlace, 'id'>> {
  const { name, category, address } = input;
  const point = convert(input, input.datum, 'wgs84');
  const centre = pointOf(await getCommunity(db, communityId));
  if (centre && metresBetween(centre, point) > MAX_PLACE_KM * 1000) throw placeProblems.tooFar();
  return { name, category, address, lat: rounded(point.lat), lng: rounded(point.lng) };
}

export function addPlaceRoutes({ router, store, live }: Server): void {
  function noteChange(tx: Tx, caller: Caller, verb: Phrase, { name }: NearbyPlace): Promise<void> {
    live.stale(tx, rooms.community(caller.communityId), placeApi.list);
    return audit(tx, caller, phrase(`${verb.en} nearby place ${name}`, `${verb.zh}周边地点 ${name}`));
  }

  router.add(placeApi.list, ({ caller, query }) =>
    fetchPage(
      store.read.selectFrom('places').select(columns).where('communityId', '=', caller.communityId),
      { by: ['name', 'id'], direction: 'asc' },
      query,
      place => place,
    ),
  );

  router.add(placeApi.create, ({ caller, body }) =>
    store.write(async tx => {
      const { communityId } = caller;
      const id = idOfNew('place', caller, body.requestId);
      const details = await readPlace(tx, communityId, body);
      await takeTurn(tx, 'communities', communityId);
      const others = await tx
        .selectFrom('places')
        .select('id')
        .where('communityId', '=', communityId)
        .where('id', '!=', id)
        .execute();
      if (others.length >= MAX_PLACES) throw placeProblems.tooMany();
      await tx
        .insertInto('places')
        .values({ ...details, id, communityId, createdAt: tx.now })
        .onConflict(conflict => conflict.column('id').doUpdateSet(details))
        .execute();
      await noteChange(tx, caller, phrase('Added', '添加了'), { ...details, id });
      return { ...details, id };
    }),
  );

  router.add(placeApi.update, ({ caller, params: { id }, body }) =>
    store.write(async tx => {
      const place = await tx
        .updateTable('places')
        .set(await readPlace(tx, caller.communityId, body))
        .where(where => where.and({ id, communityId: caller.communityId }))
        .returning(columns)
        .executeTakeFirstOrThrow(problems.notFound);
      await noteChange(tx, caller, phrase('Changed', '修改了'), place);
      return place;
    }),
  );

  router.add(placeApi.remove, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const place = await tx
        .deleteFrom('places')
        .where(where => where.and({ id, communityId: caller.communityId }))
        .returning(columns)
        .executeTakeFirstOrThrow(problems.notFound);
      await noteChange(tx, caller, phrase('Deleted', '删除了'), place);
      return {};
    }),
  );
}
