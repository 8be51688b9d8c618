import { membershipApi } from '@smart-community/core/people/memberships';
import { fetchPage } from '../platform/database/paging';
import type { Server } from '../platform/server';
import { getMember, presentMember, selectMembers } from './members';
import { moveOut } from './move-out';
import { personOrHomeMatches } from './search';

export function addRollRoutes(server: Server): void {
  const { router, store } = server;

  router.add(membershipApi.list, ({ caller, query }) => {
    let members = selectMembers(store.read)
      .where('memberships.communityId', '=', caller.communityId)
      .where('status', '=', query.status);
    // A withdrawn application is `removed` too, but was never a member.
    if (query.status === 'removed')
      members = members.where(where => where('occupancyId', 'is not', null).or('title', 'is not', null));
    if (query.unitId) members = members.where('unitId', '=', query.unitId);
    if (query.search) members = members.where(personOrHomeMatches(caller.communityId, query.search));
    return fetchPage(members, { by: ['memberships.id'], direction: 'asc' }, query, presentMember);
  });

  router.add(membershipApi.get, async ({ caller, params }) =>
    presentMember(await getMember(store.read, caller.communityId, params.id)),
  );

  router.add(membershipApi.remove, ({ caller, params }) =>
    store.write(async tx => {
      const member = await getMember(tx, caller.communityId, params.id);
      await moveOut(server, tx, caller, member, { by: 'office' });
      return presentMember(await getMember(tx, caller.communityId, member.id));
    }),
  );
}
