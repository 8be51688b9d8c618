import { membershipApi, membershipProblems } from '@smart-community/core/people/memberships';
import { titleRanks } from '@smart-community/core/people/permissions';
import { phrase } from '@smart-community/core/phrase';
import { audit } from '../audit/record';
import { notify, notifyHousehold } from '../inbox/notify';
import { anyContains, fetchPage } from '../platform/database/paging';
import type { Server } from '../platform/server';
import { endMembership } from './lifecycle';
import { describeMember, getMember, placeOf, presentMember, selectMembers } from './members';

export function addRollRoutes(server: Server): void {
  const { router, store } = server;

  router.add(membershipApi.list, ({ caller, query }) => {
    let members = selectMembers(store.read)
      .where('memberships.communityId', '=', caller.communityId)
      .where('status', '=', query.status);
    if (query.unitId) members = members.where('unitId', '=', query.unitId);
    if (query.search)
      members = members.where(anyContains(['users.name', 'phone', 'email', 'number'], query.search));
    return fetchPage(members, { by: ['memberships.id'], direction: 'asc' }, query, presentMember);
  });

  router.add(membershipApi.get, async ({ caller, params }) =>
    presentMember(await getMember(store.read, caller.communityId, params.id)),
  );

  router.add(membershipApi.remove, ({ caller, params }) =>
    store.write(async tx => {
      const member = await getMember(tx, caller.communityId, params.id);
      if (member.title && titleRanks[member.title] > titleRanks[caller.title!])
        throw membershipProblems.outranked();
      const [who, place] = [describeMember(member), placeOf(member)];
      const message = {
        communityId: caller.communityId,
        topic: 'security' as const,
        title: phrase('A membership has ended', '成员身份已终止'),
        body: phrase(
          `The office removed ${member.name} from ${place.en}.`,
          `物业已将 ${member.name} 从 ${place.zh} 移除。`,
        ),
      };
      // Told first, since the removal may end the rest of the household too.
      await notify(server, tx, { ...message, userIds: [member.userId] });
      if (member.unitId)
        await notifyHousehold(server, tx, { ...message, unitId: member.unitId, except: member.userId });
      await endMembership(server, tx, member);
      await audit(tx, caller, phrase(`Removed ${who.en}`, `移除了 ${who.zh}`));
      return presentMember(await getMember(tx, caller.communityId, member.id));
    }),
  );
}
