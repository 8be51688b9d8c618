import { problems } from '@smart-community/core/api/problem';
import { listingApi } from '@smart-community/core/joining/api';
import { roleName, standingAs } from '@smart-community/core/people/memberships';
import { unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import type { SelectQueryBuilder } from 'kysely';
import { getUser } from '../accounts/users';
import { notifyHousehold, notifyStaff } from '../inbox/notify';
import { addMember, settleApplications } from '../people/lifecycle';
import { getMember, placeOf, presentMembership } from '../people/members';
import type { Person } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import { takeTurn, type Db, type Row, type Tables, type Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { changeEntries, having, naming, presentPlace, selectEntries, type EntryRow } from './entries';

type OfferQuery = SelectQueryBuilder<
  Tables,
  'listedResidents' | 'units' | 'communities',
  EntryRow & { communityName: string }
>;

/** A sign-in that an office vouched for sees that office's list only. Nobody is admitted by their own import. */
function offersTo(db: Db, now: number, { vouchedBy, memberships }: Person, user: Row<'users'>): OfferQuery {
  let offers = selectEntries(db)
    .innerJoin('communities', 'communities.id', 'listedResidents.communityId')
    .select('communities.name as communityName')
    .where(naming(user))
    .where('status', '=', 'waiting')
    .where('listedBy', '!=', user.id)
    .where(where => where('endsAt', 'is', null).or('endsAt', '>', now));
  if (vouchedBy) offers = offers.where('units.communityId', '=', vouchedBy);
  const homes = memberships.flatMap(({ home }) => home?.unitId ?? []);
  return homes.length > 0 ? offers.where('unitId', 'not in', homes) : offers;
}

/** Spends the entry, so that of two answers only one counts. */
async function answer(
  server: Server,
  tx: Tx,
  caller: Person,
  id: string,
  status: 'joined' | 'ended',
): Promise<EntryRow> {
  const { userId } = caller;
  const offer = offersTo(tx, tx.now, caller, await getUser(tx, userId)).where('listedResidents.id', '=', id);
  await takeTurn(tx, 'units', (await offer.executeTakeFirstOrThrow(problems.notFound)).unitId);
  // Read again in turn, since an import may have corrected it.
  const entry = await offer.executeTakeFirstOrThrow(problems.notFound);
  const change = { status, userId: status === 'joined' ? userId : null };
  if (!(await changeEntries(server, tx, change, having({ id, status: 'waiting' }))))
    throw problems.notFound();
  return entry;
}

/** Family who join before their tenant does must not outstay the tenancy that the list gives. */
async function endFor(tx: Tx, { unitId, livesAs, endsAt }: EntryRow): Promise<number | null> {
  if (livesAs !== 'family' || endsAt !== null) return endsAt;
  const listed = tx
    .selectFrom('listedResidents')
    .select('endsAt')
    .where(having({ unitId, status: 'waiting' }))
    .where('livesAs', '!=', 'family');
  const living = tx
    .selectFrom('memberships')
    .select('endsAt')
    .where(where => where.and({ unitId, status: 'active', role: 'resident' }));
  const ends = (await listed.unionAll(living).execute()).map(resident => resident.endsAt ?? Infinity);
  const last = Math.max(...ends);
  if (ends.length > 0 && last <= tx.now) throw problems.notFound();
  return Number.isFinite(last) ? last : null;
}

export function addClaimRoutes(server: Server): void {
  const { router, store, clock } = server;

  router.add(listingApi.mine, async ({ caller, query }) =>
    fetchPage(
      offersTo(store.read, clock.now(), caller, await getUser(store.read, caller.userId)),
      { by: ['listedResidents.id'], direction: 'asc' },
      query,
      offer => ({
        ...presentPlace(offer),
        communityId: offer.communityId,
        communityName: offer.communityName,
      }),
    ),
  );

  router.add(listingApi.confirm, ({ caller, params }) =>
    store.write(async tx => {
      const entry = await answer(server, tx, caller, params.id, 'joined');
      const { communityId, unitId, name, livesAs } = entry;
      const place = { communityId, unitId, userId: caller.userId };
      await tx
        .updateTable('users')
        .set({ name })
        .where('id', '=', caller.userId)
        .where('name', '=', '')
        .execute();
      await settleApplications(tx, place);
      const { id } = await addMember(server, tx, {
        ...place,
        ...standingAs(livesAs),
        endsAt: await endFor(tx, entry),
      });
      const member = await getMember(tx, communityId, id);
      const [home, role] = [placeOf(member), roleName(member)];
      await notifyHousehold(server, tx, {
        communityId,
        unitId,
        except: caller.userId,
        topic: 'security',
        title: phrase('Someone joined your home', '您的房屋有新成员'),
        body: phrase(
          `${member.name} (${role.en}) joined ${home.en} from the office’s list. If you do not know them, tell the office.`,
          `${member.name}（${role.zh}）已凭物业名单加入 ${home.zh}。如不认识此人，请联系物业。`,
        ),
      });
      return presentMembership(member);
    }),
  );

  router.add(listingApi.decline, ({ caller, params }) =>
    store.write(async tx => {
      const entry = await answer(server, tx, caller, params.id, 'ended');
      const home = unitLabel(entry);
      await notifyStaff(server, tx, {
        communityId: entry.communityId,
        permission: 'people.manage',
        topic: 'office',
        title: phrase('A list entry may be wrong', '住户名单可能有误'),
        body: phrase(
          `Whoever has the listed number or e-mail says that ${home.en} is not their home.`,
          `名单中的手机号或邮箱的持有人表示，${home.zh} 不是其房屋。`,
        ),
      });
      return {};
    }),
  );
}
