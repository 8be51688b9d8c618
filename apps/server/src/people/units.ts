import { problems } from '@smart-community/core/api/problem';
import {
  unitApi,
  unitKey,
  unitLabel,
  unitProblems,
  type Unit,
  type UnitAddress,
  type unitQuery,
} from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { v7 as newId } from 'uuid';
import type { z } from 'zod';
import { audit } from '../audit/record';
import { fetchPage } from '../platform/database/paging';
import {
  isForeignKeyViolation,
  isUniqueViolation,
  refuseOn,
  type Db,
  type Row,
  type Tables,
  type Tx,
} from '../platform/database/store';
import type { Server } from '../platform/server';
import { addressMatches } from './search';

type UnitRow = Row<'units'> & { occupied: SqlBool };
type UnitQuery = SelectQueryBuilder<Tables, 'units', UnitRow>;
type UnitDetails = UnitAddress & { areaM2: number | null };

function selectUnits(db: Db, communityId: string): UnitQuery {
  const occupied = sql<SqlBool>`exists (select 1 from occupancies where "unitId" = units.id and "endedAt" is null)`;
  return db
    .selectFrom('units')
    .selectAll()
    .select(occupied.as('occupied'))
    .where('communityId', '=', communityId);
}

function presentUnit({ id, communityId, building, entrance, number, areaM2, occupied }: UnitRow): Unit {
  return { id, communityId, building, entrance, number, areaM2, occupied: Boolean(occupied) };
}

export async function getUnit(db: Db, communityId: string, id: string): Promise<Unit> {
  return presentUnit(
    await selectUnits(db, communityId).where('id', '=', id).executeTakeFirstOrThrow(problems.notFound),
  );
}

export async function createUnit(tx: Tx, communityId: string, details: UnitDetails): Promise<Unit> {
  const id = newId();
  await tx
    .insertInto('units')
    .values({ ...details, id, communityId, sortKey: unitKey(details), createdAt: tx.now })
    .execute()
    .catch(refuseOn(isUniqueViolation, unitProblems.exists));
  return { ...details, id, communityId, occupied: false };
}

function matching(units: UnitQuery, { building, entrance, search }: z.output<typeof unitQuery>): UnitQuery {
  const within = units.where(where =>
    where.and({ ...(building && { building }), ...(entrance && { entrance }) }),
  );
  return search ? within.where(addressMatches(search)) : within;
}

export function addUnitRoutes({ router, store }: Server): void {
  const inAddressOrder = { by: ['sortKey' as const], direction: 'asc' as const };

  router.add(unitApi.list, ({ caller, query }) =>
    fetchPage(
      matching(selectUnits(store.read, caller.communityId), query),
      inAddressOrder,
      query,
      presentUnit,
    ),
  );

  router.add(unitApi.addresses, ({ params, query }) =>
    fetchPage(
      matching(selectUnits(store.read, params.id), query),
      inAddressOrder,
      query,
      ({ id, building, entrance, number }) => ({
        id,
        building,
        entrance,
        number,
      }),
    ),
  );

  router.add(unitApi.buildings, async ({ params }) => ({
    items: await store.read
      .selectFrom('units')
      .select(({ fn }) => ['building', 'entrance', fn.countAll<number>().as('units')])
      .where('communityId', '=', params.id)
      .groupBy(['building', 'entrance'])
      .orderBy(({ fn }) => fn.min('sortKey'))
      .execute(),
    next: null,
  }));

  router.add(unitApi.create, ({ caller, body }) =>
    store.write(async tx => {
      const label = unitLabel(body);
      await audit(tx, caller, phrase(`Added unit ${label.en}`, `添加了房屋 ${label.zh}`));
      return createUnit(tx, caller.communityId, body);
    }),
  );

  router.add(unitApi.update, ({ caller, params, body }) =>
    store.write(async tx => {
      const unit = await getUnit(tx, caller.communityId, params.id);
      // Lobby rights follow the building and entrance.
      if (unit.occupied && (unit.building !== body.building || unit.entrance !== body.entrance))
        throw unitProblems.occupied();
      await tx
        .updateTable('units')
        .set({ ...body, sortKey: unitKey(body) })
        .where('id', '=', unit.id)
        .execute()
        .catch(refuseOn(isUniqueViolation, unitProblems.exists));
      const label = unitLabel(body);
      await audit(tx, caller, phrase(`Changed unit ${label.en}`, `修改了房屋 ${label.zh}`));
      return { ...unit, ...body };
    }),
  );

  router.add(unitApi.remove, ({ caller, params }) =>
    store.write(async tx => {
      const label = unitLabel(await getUnit(tx, caller.communityId, params.id));
      await tx
        .deleteFrom('units')
        .where('id', '=', params.id)
        .execute()
        .catch(refuseOn(isForeignKeyViolation, unitProblems.inUse));
      await audit(tx, caller, phrase(`Deleted unit ${label.en}`, `删除了房屋 ${label.zh}`));
      return {};
    }),
  );
}
