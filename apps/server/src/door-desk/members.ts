import { rightsOf, type DoorRights } from '@smart-community/core/doors/access';
import type { DeskPerson } from '@smart-community/core/doors/desk';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import type { UnitAddress } from '@smart-community/core/people/units';
import { addressOf, selectMembers, type MemberRow } from '../people/members';
import type { Db, Tables } from '../platform/database/store';

export type DeskMember = Pick<
  MemberRow,
  'id' | 'userId' | 'name' | 'phone' | 'title' | 'unitId' | 'livesHere'
> &
  Nullable<UnitAddress>;

/** The memberships that give rights at this moment. */
export function selectActive(
  db: Db,
  communityId: string,
  now: number,
): SelectQueryBuilder<Tables, 'memberships' | 'users' | 'units', DeskMember> {
  return selectMembers(db)
    .clearSelect()
    .select(['memberships.id', 'userId', 'users.name', 'users.phone', 'title', 'unitId', 'livesHere'])
    .select(['building', 'entrance', 'number'])
    .where('memberships.communityId', '=', communityId)
    .where('status', '=', 'active')
    .where(where => where('endsAt', 'is', null).or('endsAt', '>', now)) as never;
}

export function rightsOfMember({ unitId, building, entrance, livesHere, title }: DeskMember): DoorRights {
  const homes = unitId
    ? [{ unitId, building: building!, entrance: entrance!, livesHere: livesHere === 1 }]
    : [];
  return rightsOf(homes, title !== null);
}

export function presentDeskPerson(member: DeskMember): DeskPerson {
  const { id, userId, name, phone, title } = member;
  return { id, userId, name, title, phoneEnding: phone?.slice(-4) ?? null, unit: addressOf(member) };
}
