import { displayAddress } from '@smart-community/core/accounts/api';
import { problems } from '@smart-community/core/api/problem';
import { membershipProblems } from '@smart-community/core/people/memberships';
import { outranks, titleNames, type Title } from '@smart-community/core/people/permissions';
import { staffApi, staffProblems } from '@smart-community/core/people/staff';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import { audit } from '../audit/record';
import {
  dropInvitations,
  INVITATIONS_PER_PERSON,
  invite,
  presentInvitation,
  selectInvitations,
} from '../households/invitations';
import { notify } from '../inbox/notify';
import { changeMembership, keepAnAdmin } from '../people/lifecycle';
import { describeMember, getMember, presentMember, selectMembers } from '../people/members';
import { endsAtFor, termWords } from '../people/terms';
import type { Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import { takeTurn, type Db } from '../platform/database/store';
import type { Feature, Server } from '../platform/server';

const postWords = (title: Title, lastDay: string | null): Phrase =>
  joinPhrases([titleNames[title], termWords(lastDay)]);

function staffInvitations(
  db: Db,
  now: number,
  { communityId }: Caller,
): ReturnType<typeof selectInvitations> {
  return selectInvitations(db, now)
    .where('invitations.communityId', '=', communityId)
    .where('invitations.unitId', 'is', null);
}

function addInvitationRoutes(server: Server): void {
  const { router, store, clock, limiter } = server;

  router.add(staffApi.invitations, ({ caller, query }) =>
    fetchPage(
      staffInvitations(store.read, clock.now(), caller),
      { by: ['invitations.id'], direction: 'asc' },
      query,
      presentInvitation,
    ),
  );

  router.add(staffApi.invite, ({ caller, body: { name, to, title, lastDay } }) => {
    const { communityId, userId, memberships } = caller;
    if (outranks(title, caller.title)) throw staffProblems.aboveOwnTitle();
    limiter.spend(INVITATIONS_PER_PERSON, userId);
    return store.write(async tx => {
      await takeTurn(tx, 'communities', communityId);
      const earlier = await staffInvitations(tx, tx.now, caller).where('address', '=', to).executeTakeFirst();
      if (earlier && outranks(earlier.title, caller.title)) throw membershipProblems.outranked();
      const [post, who] = [postWords(title, lastDay), `${name} (${displayAddress(to)})`];
      await audit(tx, caller, phrase(`Invited ${who}: ${post.en}`, `邀请了 ${who}：${post.zh}`));
      return invite(server, tx, {
        communityId,
        invitedBy: userId,
        inviterSeatId: memberships.find(seat => seat.communityId === communityId && seat.title)!.id,
        address: to,
        name,
        title,
        unitId: null,
        endsAt: await endsAtFor(tx, communityId, lastDay),
      });
    });
  });

  router.add(staffApi.cancelInvitation, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const { title, name } = await staffInvitations(tx, tx.now, caller)
        .where('invitations.id', '=', id)
        .executeTakeFirstOrThrow(problems.notFound);
      if (outranks(title, caller.title)) throw membershipProblems.outranked();
      if ((await dropInvitations(server, tx, { id })) === 0) throw problems.notFound();
      await audit(tx, caller, phrase(`Cancelled the invitation to ${name}`, `取消了对 ${name} 的邀请`));
      return {};
    }),
  );
}

function addStaffRoutes(server: Server): void {
  const { router, store, clock } = server;

  router.add(staffApi.list, ({ caller, query }) => {
    const serving = selectMembers(store.read)
      .where('memberships.communityId', '=', caller.communityId)
      .where(where => where.and({ status: 'active', role: 'staff' }))
      .where(where => where('endsAt', 'is', null).or('endsAt', '>', clock.now()));
    return fetchPage(serving, { by: ['memberships.id'], direction: 'asc' }, query, presentMember);
  });

  router.add(staffApi.update, ({ caller, params: { id }, body: { title, lastDay } }) =>
    store.write(async tx => {
      const { communityId } = caller;
      await takeTurn(tx, 'communities', communityId);
      const member = await getMember(tx, communityId, id);
      if (!member.title) throw problems.notFound();
      if (member.userId === caller.userId) throw membershipProblems.ownMembership();
      if (outranks(member.title, caller.title)) throw membershipProblems.outranked();
      if (outranks(title, caller.title)) throw staffProblems.aboveOwnTitle();
      const endsAt = await endsAtFor(tx, communityId, lastDay);
      if (member.title === 'admin' && (title !== 'admin' || endsAt !== null)) await keepAnAdmin(tx, member);
      await changeMembership(server, tx, id, { title, endsAt });
      if (outranks(member.title, title)) await dropInvitations(server, tx, { inviterSeatId: id });
      const [who, post] = [describeMember(member), postWords(title, lastDay)];
      await audit(tx, caller, phrase(`Changed ${who.en} to ${post.en}`, `将 ${who.zh} 调整为 ${post.zh}`));
      await notify(server, tx, {
        communityId,
        userIds: [member.userId],
        topic: 'membership',
        title: phrase('Your post has changed', '您的职务有变更'),
        body: post,
      });
      return presentMember(await getMember(tx, communityId, id));
    }),
  );
}

export const staff: Feature = {
  migrations: {},
  tables: {},
  register(server) {
    addStaffRoutes(server);
    addInvitationRoutes(server);
  },
};
