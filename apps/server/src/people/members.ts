import { problems } from '@smart-community/core/api/problem';
import { photoUrl } from '@smart-community/core/files/api';
import type { Housemate } from '@smart-community/core/people/households';
import { roleName, type Member, type Membership } from '@smart-community/core/people/memberships';
import { permissionHolders, type Permission } from '@smart-community/core/people/permissions';
import { unitLabel, type UnitAddress } from '@smart-community/core/people/units';
import { joinPhrases, type Phrase } from '@smart-community/core/phrase';
import { toIso } from '@smart-community/core/time';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../platform/database/store';

export type MemberRow = Row<'memberships'> &
  Pick<Row<'users'>, 'name' | 'phone' | 'email'> &
  Nullable<UnitAddress>;
type MemberQuery = SelectQueryBuilder<Tables, 'memberships' | 'users' | 'units', MemberRow>;

/** Memberships with their person and address. */
export function selectMembers(db: Db): MemberQuery {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('units', 'units.id', 'memberships.unitId')
    .selectAll('memberships')
    .select(['users.name', 'phone', 'email', 'building', 'entrance', 'number']) as unknown as MemberQuery;
}

export function getMember(db: Db, communityId: string, id: string): Promise<MemberRow> {
  return selectMembers(db)
    .where('memberships.id', '=', id)
    .where('memberships.communityId', '=', communityId)
    .executeTakeFirstOrThrow(problems.notFound);
}

/** The user ids of the staff who hold a permission. */
export async function staffWith(db: Db, communityId: string, permission: Permission): Promise<string[]> {
  const staff = await db
    .selectFrom('memberships')
    .select('userId')
    .where(where => where.and({ communityId, status: 'active' }))
    .where('title', 'in', permissionHolders[permission])
    .execute();
  return staff.map(({ userId }) => userId);
}

export function addressOf({ building, entrance, number }: Nullable<UnitAddress>): UnitAddress | null {
  return building === null ? null : { building, entrance: entrance!, number: number! };
}

/** The home, or for staff the title. */
export function placeOf(member: MemberRow): Phrase {
  const unit = addressOf(member);
  return unit ? unitLabel(unit) : roleName(member);
}

/** "Lin · Building 3 · 1202", for the audit trail and messages. */
export function describeMember(member: MemberRow): Phrase {
  return joinPhrases([member.name, placeOf(member)]);
}

export function presentMembership(row: MemberRow): Membership {
  const { id, communityId, userId, unitId, role, title, tenure, status, rejectionReason } = row;
  return {
    ...{ id, communityId, userId, unitId, role, title, tenure, status, rejectionReason },
    unit: addressOf(row),
    isHead: row.isHead === 1,
    livesHere: row.livesHere === 1,
    proofUrl: row.proofId && photoUrl(row.proofId),
    createdAt: toIso(row.createdAt),
    endsAt: toIso(row.endsAt),
  };
}

export function presentMember(row: MemberRow): Member {
  return { ...presentMembership(row), name: row.name, phone: row.phone, email: row.email };
}

/** False for someone with no smartphone, who is on the roll with no address to sign in with. */
export function signsIn({ phone, email }: MemberRow): boolean {
  return phone !== null || email !== null;
}

export function presentHousemate(row: MemberRow): Housemate {
  const { id, userId, role, title, tenure, isHead, livesHere, endsAt } = presentMembership(row);
  return {
    id,
    userId,
    role,
    title,
    tenure,
    isHead,
    livesHere,
    endsAt,
    name: row.name,
    signsIn: signsIn(row),
  };
}
