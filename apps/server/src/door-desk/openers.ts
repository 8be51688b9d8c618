import { problems } from '@smart-community/core/api/problem';
import { accessGroups, type DoorRule } from '@smart-community/core/doors/access';
import { deskApi, type OpeningGround } from '@smart-community/core/doors/desk';
import { findDoorToOpen } from '../doors/queries';
import { cursorAfter, readCursor } from '../platform/database/paging';
import type { Server } from '../platform/server';
import { presentDeskPerson, rightsOfMember, selectActive, type DeskMember } from './members';
import { matchPeople } from './person-search';

/** Why a membership admits to a door, whatever the hour, or null if it does not. */
export function groundOf(door: DoorRule, member: DeskMember): OpeningGround | null {
  const { groups, isStaff } = rightsOfMember(member);
  if (isStaff) return door.occupied ? null : 'staff';
  const group = groups.find(held => door.groups.includes(held));
  if (!group) return null;
  if (group === accessGroups.members) return 'member';
  if (group === accessGroups.unit(member.unitId!)) return 'unit';
  return group === accessGroups.building({ building: member.building!, entrance: '' })
    ? 'building'
    : 'entrance';
}

export function addOpenersRoute({ router, store, clock }: Server): void {
  router.add(deskApi.openers, async ({ caller, params, query: { search, cursor, limit } }) => {
    const door = await findDoorToOpen(store.read, params.id);
    if (door?.communityId !== caller.communityId) throw problems.notFound();
    const [after = ''] = cursor ? readCursor(cursor, 1).map(String) : [];
    const members = await selectActive(store.read, caller.communityId, clock.now())
      .where('memberships.id', '>', after)
      .orderBy('memberships.id')
      .execute();
    const matching = new Set(search ? await matchPeople(members, search) : members);
    const openers = members.filter(member => matching.has(member) && groundOf(door, member));
    return {
      items: openers
        .slice(0, limit)
        .map(member => ({ ...presentDeskPerson(member), ground: groundOf(door, member)! })),
      next: openers.length > limit ? cursorAfter([openers[limit - 1]!.id]) : null,
    };
  });
}
