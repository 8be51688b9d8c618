import { doorApi } from '@smart-community/core/doors/api';
import { fetchPage } from '../platform/database/paging';
import type { Server } from '../platform/server';
import { doorRightsOf, presentDoor, selectDoors } from './queries';

/** Lists by group index what `decideAccess` would allow. Staff reach vacant homes from Manage instead. */
export function addMyDoorsRoute({ router, store, clock }: Server): void {
  router.add(doorApi.mine, ({ caller, query }) => {
    const { groups, isStaff } = doorRightsOf(caller);
    const admitting = store.read
      .selectFrom('doorGroups')
      .select('doorId')
      .where('communityId', '=', caller.communityId)
      .where('accessGroup', 'in', groups);
    const doors = selectDoors(store.read, caller.communityId).where(where =>
      where.or([where('doors.id', 'in', admitting), ...(isStaff ? [where('kind', '!=', 'home')] : [])]),
    );
    const now = clock.now();
    return fetchPage(doors, { by: ['sortKey', 'doors.id'], direction: 'asc' }, query, door =>
      presentDoor(door, now),
    );
  });
}
