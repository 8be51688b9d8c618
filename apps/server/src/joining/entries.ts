import { problems } from '@smart-community/core/api/problem';
import { listingApi, listingProblems, type Listing } from '@smart-community/core/joining/api';
import { unitLabel, type UnitAddress } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { toIso } from '@smart-community/core/time';
import type { Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool } from 'kysely';
import { audit } from '../audit/record';
import { personOrHomeMatches } from '../people/search';
import { fetchPage } from '../platform/database/paging';
import type { Db, Row, Tables, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

export type EntryRow = Row<'listedResidents'> & UnitAddress;
export type EntryQuery = SelectQueryBuilder<Tables, 'listedResidents' | 'units', EntryRow>;
type Filter = (where: ExpressionBuilder<Tables, 'listedResidents'>) => Expression<SqlBool>;

export function selectEntries(db: Db): EntryQuery {
  return db
    .selectFrom('listedResidents')
    .innerJoin('units', 'units.id', 'listedResidents.unitId')
    .selectAll('listedResidents')
    .select(['building', 'entrance', 'number']);
}

function getEntry(db: Db, communityId: string, id: string): Promise<EntryRow> {
  return selectEntries(db)
    .where('listedResidents.id', '=', id)
    .where('listedResidents.communityId', '=', communityId)
    .executeTakeFirstOrThrow(problems.notFound);
}

export const erasedEntry = { status: 'ended', name: '', phone: null, email: null } as const;

export function presentPlace(entry: EntryRow): Pick<Listing, 'id' | 'unit' | 'livesAs' | 'endsAt'> {
  const { id, building, entrance, number, livesAs, endsAt } = entry;
  return { id, unit: { building, entrance, number }, livesAs, endsAt: toIso(endsAt) };
}

function presentEntry(entry: EntryRow): Listing {
  const { unitId, name, phone, email, status } = entry;
  return { ...presentPlace(entry), unitId, name, phone, email, status };
}

export function naming({ phone, email }: Pick<Row<'users'>, 'phone' | 'email'>): Filter {
  return where => where('phone', '=', phone ?? '').or('email', '=', email ?? '');
}

/** Changes the entries that pass every filter, and answers how many there were. */
export async function changeEntries(
  { live }: Server,
  tx: Tx,
  change: Partial<Row<'listedResidents'>>,
  ...filters: Filter[]
): Promise<number> {
  const changed = await tx
    .updateTable('listedResidents')
    .set(change)
    .where(where => where.and(filters.map(filter => filter(where))))
    .returning('communityId')
    .execute();
  for (const communityId of new Set(changed.map(entry => entry.communityId)))
    live.stale(tx, rooms.staff(communityId, 'people.manage'), listingApi.list);
  return changed.length;
}

export const having =
  (fields: Partial<Row<'listedResidents'>>): Filter =>
  where =>
    where.and(fields);

export function addListRoutes(server: Server): void {
  const { router, store } = server;

  router.add(listingApi.list, ({ caller: { communityId }, query }) => {
    const { status, unitId, search } = query;
    let entries = selectEntries(store.read)
      .where(unitId ? 'units.communityId' : 'listedResidents.communityId', '=', communityId)
      .where('status', '=', status);
    if (unitId) entries = entries.where('unitId', '=', unitId);
    if (search) entries = entries.where(personOrHomeMatches(communityId, search));
    return fetchPage(entries, { by: ['listedResidents.id'], direction: 'asc' }, query, presentEntry);
  });

  router.add(listingApi.remove, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const entry = await getEntry(tx, caller.communityId, id);
      if (!(await changeEntries(server, tx, { status: 'ended' }, having({ id, status: 'waiting' }))))
        throw listingProblems.notWaiting();
      const who = joinPhrases([entry.name, unitLabel(entry)]);
      await audit(tx, caller, phrase(`Took ${who.en} off the residents list`, `将 ${who.zh} 移出了住户名单`));
      return {};
    }),
  );

  router.add(listingApi.erase, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const home = unitLabel(await getEntry(tx, caller.communityId, id));
      if (!(await changeEntries(server, tx, erasedEntry, having({ id, status: 'ended' }))))
        throw listingProblems.notEnded();
      await audit(
        tx,
        caller,
        phrase(`Erased an ended entry of ${home.en}`, `清除了${home.zh}的一条已失效名单记录`),
      );
      return {};
    }),
  );
}
