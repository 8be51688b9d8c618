import { problems } from '@smart-community/core/api/problem';
import { listingApi, listingProblems, type Listing } from '@smart-community/core/joining/api';
import { unitLabel, type UnitAddress } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { HOUR, toIso } from '@smart-community/core/time';
import type { Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool } from 'kysely';
import { getUser } from '../accounts/users';
import { audit } from '../audit/record';
import { personOrHomeMatches } from '../people/search';
import { fetchPage } from '../platform/database/paging';
import { takeTurn, type Db, type Row, type Tables, type Tx } from '../platform/database/store';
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
      const entry = await selectEntries(tx)
        .where('listedResidents.id', '=', id)
        .where('listedResidents.communityId', '=', caller.communityId)
        .executeTakeFirstOrThrow(problems.notFound);
      if (!(await changeEntries(server, tx, { status: 'ended' }, having({ id, status: 'waiting' }))))
        throw listingProblems.notWaiting();
      const who = joinPhrases([entry.name, unitLabel(entry)]);
      await audit(tx, caller, phrase(`Took ${who.en} off the residents list`, `将 ${who.zh} 移出了住户名单`));
      return {};
    }),
  );
}

/**
 * When the last owner of a home leaves, the owners who never joined have left too, and likewise
 * for tenants. Nothing says whose family an entry is, so those end in either case.
 */
async function endUnclaimed(
  server: Server,
  tx: Tx,
  { unitId, tenure }: Pick<Row<'memberships'>, 'unitId' | 'tenure'>,
): Promise<void> {
  if (!unitId || !tenure) return;
  const remaining = await tx
    .selectFrom('memberships')
    .select('id')
    .where(where => where.and({ unitId, tenure, status: 'active' }))
    .executeTakeFirst();
  if (remaining) return;
  await changeEntries(server, tx, { status: 'ended' }, having({ unitId, status: 'waiting' }), where =>
    where('livesAs', 'in', [tenure, 'family']),
  );
}

/** A tenancy that runs out takes its listed family along, even if the tenant never joined. */
async function endLapsed(server: Server, now: number): Promise<void> {
  const due = await server.store.read
    .selectFrom('listedResidents')
    .select(['id', 'unitId', 'livesAs'])
    .where('endsAt', '<=', now)
    .where('status', '=', 'waiting')
    .execute();
  for (const { id, unitId, livesAs } of due) {
    await server.store.write(async tx => {
      await takeTurn(tx, 'units', unitId);
      await changeEntries(server, tx, { status: 'ended' }, having({ id, status: 'waiting' }), where =>
        where('endsAt', '<=', now),
      );
      const tenants = tx
        .selectFrom('listedResidents')
        .select('id')
        .where(having({ unitId, livesAs, status: 'waiting' }));
      if (livesAs === 'tenant' && !(await tenants.executeTakeFirst()))
        await endUnclaimed(server, tx, { unitId, tenure: livesAs });
    });
  }
}

/** Spends an entry however its person arrives or leaves, so that it is never a way back in. */
export function followMembers(server: Server): void {
  const { hooks } = server;

  async function spend(tx: Tx, { unitId, userId }: Row<'memberships'>): Promise<void> {
    if (!unitId) return;
    const theirs = naming(await getUser(tx, userId));
    await changeEntries(
      server,
      tx,
      { status: 'joined', userId },
      having({ unitId, status: 'waiting' }),
      theirs,
    );
  }
  hooks.on('membershipActivated', spend);
  hooks.on('membershipEnded', async (tx, membership) => {
    const { unitId, userId } = membership;
    if (!unitId) return;
    // They may have taken a listed number since they joined.
    await spend(tx, membership);
    await changeEntries(server, tx, { status: 'ended' }, having({ unitId, userId }));
    await endUnclaimed(server, tx, membership);
  });
  hooks.on('occupancyEnded', (tx, { unitId }) =>
    changeEntries(server, tx, { status: 'ended' }, having({ unitId, status: 'waiting', livesAs: 'family' })),
  );

  // Only where the account has been a member or applied: an office's sign-in code must not reach further.
  hooks.on('accountDeleting', (tx, account) => {
    const { userId } = account;
    const communities = tx.selectFrom('memberships').select('communityId').where('userId', '=', userId);
    return changeEntries(
      server,
      tx,
      { status: 'ended', name: '', phone: null, email: null },
      where => where.or([where('userId', '=', userId), naming(account)(where)]),
      where => where('communityId', 'in', communities),
    );
  });

  server.sweeps.add('lapsed list entries', HOUR, now => endLapsed(server, now));
}
