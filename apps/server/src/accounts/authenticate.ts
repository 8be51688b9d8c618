import { titleRanks, type Title } from '@smart-community/core/people/permissions';
import type { SelectQueryBuilder } from 'kysely';
import type { HeldMembership, Person } from '../platform/caller';
import { prepared } from '../platform/database/prepared';
import type { Db, Row, Tables } from '../platform/database/store';
import { fingerprint } from '../platform/secrets';
import type { Vouch } from './tables';

type Nullable<Fields> = { [Name in keyof Fields]: Fields[Name] | null };
type SessionRow = Vouch & { sessionId: string; userId: string } & Nullable<
    Pick<
      Row<'memberships'>,
      'id' | 'communityId' | 'status' | 'role' | 'title' | 'unitId' | 'occupancyId' | 'isHead' | 'livesHere'
    > &
      Pick<Row<'units'>, 'building' | 'entrance'>
  >;

function sessionsWithMemberships(db: Db, now: number): SelectQueryBuilder<Tables, 'sessions', SessionRow> {
  const query = db
    .selectFrom('sessions')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.userId', '=', 'sessions.userId')
        .on('memberships.status', '!=', 'removed')
        .on(where => where('memberships.endsAt', 'is', null).or('memberships.endsAt', '>', now)),
    )
    .leftJoin('units', 'units.id', 'memberships.unitId')
    .select(['sessions.id as sessionId', 'sessions.userId', 'vouchedBy', 'voucherRank'])
    .select(['memberships.id', 'memberships.communityId', 'status', 'role', 'title', 'unitId', 'occupancyId'])
    .select(['isHead', 'livesHere', 'building', 'entrance']);
  return query as unknown as SelectQueryBuilder<Tables, 'sessions', SessionRow>;
}

const byToken = prepared((db, { hash, now }: { hash: string; now: number }) =>
  sessionsWithMemberships(db, now)
    .innerJoin('accessTokens', 'accessTokens.sessionId', 'sessions.id')
    .where('accessTokens.hash', '=', hash)
    .where('accessTokens.expiresAt', '>', now),
);

/** A vouched sign-in reaches only the voucher's community, and only titles below the voucher's. */
export function vouchCovers(vouch: Vouch, membership: { communityId: string; title: Title | null }): boolean {
  if (vouch.vouchedBy === null) return true;
  const rank = membership.title ? titleRanks[membership.title] : 0;
  return membership.communityId === vouch.vouchedBy && rank < (vouch.voucherRank ?? 0);
}

function heldMembership(row: SessionRow): HeldMembership {
  const isHome = row.status === 'active' && row.unitId !== null;
  return {
    id: row.id!,
    communityId: row.communityId!,
    status: row.status!,
    title: row.title,
    home: isHome
      ? {
          membershipId: row.id!,
          unitId: row.unitId!,
          occupancyId: row.occupancyId!,
          building: row.building!,
          entrance: row.entrance!,
          role: row.role!,
          isHead: row.isHead === 1,
          livesHere: row.livesHere === 1,
        }
      : null,
  };
}

function personOf(rows: SessionRow[]): Person | null {
  const [session] = rows;
  if (!session) return null;
  const { userId, sessionId, vouchedBy } = session;
  const memberships = rows
    .filter(({ id }) => id !== null)
    .map(heldMembership)
    .filter(membership => vouchCovers(session, membership));
  return { userId, sessionId, vouchedBy, memberships, askedCommunityId: null };
}

/** Reads the token's rights afresh, in one query. Nothing is taken from the token itself. */
export async function authenticate(db: Db, accessToken: string, now: number): Promise<Person | null> {
  return personOf((await byToken(db, { hash: fingerprint(accessToken), now })).rows);
}

/** What a sign-in may do now, or null once it has ended. */
export async function personOfSession(db: Db, sessionId: string, now: number): Promise<Person | null> {
  return personOf(await sessionsWithMemberships(db, now).where('sessions.id', '=', sessionId).execute());
}
