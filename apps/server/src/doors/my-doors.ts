import { doorApi } from '@smart-community/core/doors/api';
import type { Compilable } from 'kysely';
import { cursorAfter, readCursor } from '../platform/database/paging';
import { preparedWithList } from '../platform/database/prepared';
import type { Db } from '../platform/database/store';
import type { Server } from '../platform/server';
import { doorRightsOf, presentDoor, selectDoors, type ListedDoor } from './queries';

interface Params {
  communityId: string;
  afterKey: string;
  afterId: string;
  limit: number;
}

function doorsAdmitting(db: Db, params: Params, groups: string[], isStaff: boolean): Compilable<ListedDoor> {
  const admitting = db
    .selectFrom('doorGroups')
    .select('doorId')
    .where('communityId', '=', params.communityId)
    .where('accessGroup', 'in', groups);
  return selectDoors(db, params.communityId)
    .$if(!isStaff, doors => doors.clearWhere())
    .where(where =>
      where.or([where('doors.id', 'in', admitting), ...(isStaff ? [where('kind', '!=', 'home')] : [])]),
    )
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('sortKey', 'doors.id'), '>', tuple(params.afterKey, params.afterId)),
    )
    .orderBy('sortKey')
    .orderBy('doors.id')
    .limit(params.limit);
}

const doorsOfResident = preparedWithList((db, params: Params, groups) =>
  doorsAdmitting(db, params, groups, false),
);
const doorsOfStaff = preparedWithList((db, params: Params, groups) =>
  doorsAdmitting(db, params, groups, true),
);

/**
 * Lists by group index what `decideAccess` would allow. A resident's groups alone confine the query to
 * the community, which keeps the planner from walking every home's door. Staff reach vacant homes from Manage.
 */
export function addMyDoorsRoute({ router, store, clock }: Server): void {
  router.add(doorApi.mine, async ({ caller, query: { limit, cursor } }) => {
    const { groups, isStaff } = doorRightsOf(caller);
    const [afterKey = '', afterId = ''] = cursor ? readCursor(cursor, 2).map(String) : [];
    const params = { communityId: caller.communityId, afterKey, afterId, limit: limit + 1 };
    const { rows } = await (isStaff ? doorsOfStaff : doorsOfResident)(store.read, params, groups);
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    const now = clock.now();
    return {
      items: rows.slice(0, limit).map(door => presentDoor(door, now)),
      next: last ? cursorAfter([last.sortKey, last.id]) : null,
    };
  });
}
