import { problems } from '@smart-community/core/api/problem';
import { invitationApi } from '@smart-community/core/people/invitations';
import { titles } from '@smart-community/core/people/permissions';
import { phrase } from '@smart-community/core/phrase';
import { vouchCovers } from '../accounts/authenticate';
import { audit } from '../audit/record';
import { notify, notifyHousehold } from '../inbox/notify';
import { holdPlace } from '../people/hold-membership';
import { addMember, settleApplications } from '../people/lifecycle';
import { getMember, placeOf, presentMembership, type MemberRow } from '../people/members';
import type { Person } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import type { Db, Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { dropInvitations, presentInvitation, selectInvitations, type InvitationRow } from './invitations';

/** A sign-in that staff vouched for sees only what it could hold, or a clerk could take an admin's invitation. */
async function invitationsTo(
  db: Db,
  now: number,
  { sessionId }: Person,
): Promise<{ query: ReturnType<typeof selectInvitations> }> {
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['phone', 'email', 'vouchedBy', 'voucherRank'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow(problems.signedOut);
  const query = selectInvitations(db, now).where('address', 'in', [session.phone ?? '', session.email ?? '']);
  const communityId = session.vouchedBy;
  if (communityId === null) return { query };
  const covered = [null, ...titles].filter(title => vouchCovers(session, { communityId, title }));
  return {
    query: query
      .where('invitations.communityId', '=', communityId)
      .where(where => where.or(covered.map(title => where('invitations.title', title ? '=' : 'is', title)))),
  };
}

/** Spends the invitation, so that of two answers only one counts. */
async function answer(server: Server, tx: Tx, caller: Person, id: string): Promise<InvitationRow> {
  const { query } = await invitationsTo(tx, tx.now, caller);
  const invitation = await query.where('invitations.id', '=', id).executeTakeFirstOrThrow(problems.notFound);
  const { unitId, communityId } = invitation;
  await holdPlace(tx, communityId, unitId);
  if ((await dropInvitations(server, tx, { id })) === 0) throw problems.notFound();
  return invitation;
}

async function tellOfArrival(
  server: Server,
  tx: Tx,
  member: MemberRow,
  invitation: InvitationRow,
): Promise<void> {
  const { communityId, userId, unitId, name } = member;
  const { inviterName, invitedBy } = invitation;
  const place = placeOf(member);
  const message = {
    communityId,
    title: phrase('An invitation was accepted', '邀请已被接受'),
    body: phrase(
      `${name} joined: ${place.en}, invited by ${inviterName}.`,
      `${name} 已加入：${place.zh}，邀请人 ${inviterName}。`,
    ),
  };
  if (unitId) return notifyHousehold(server, tx, { ...message, topic: 'security', unitId, except: userId });
  await notify(server, tx, { ...message, topic: 'office', userIds: [invitedBy] });
  await audit(
    tx,
    member,
    phrase(
      `Joined the staff as ${place.en}, invited by ${inviterName}`,
      `应 ${inviterName} 邀请入职，职务为${place.zh}`,
    ),
  );
}

export function addAnswerRoutes(server: Server): void {
  const { router, store, clock } = server;

  router.add(invitationApi.mine, async ({ caller, query: page }) => {
    const { query } = await invitationsTo(store.read, clock.now(), caller);
    return fetchPage(query, { by: ['invitations.id'], direction: 'asc' }, page, presentInvitation);
  });

  router.add(invitationApi.accept, ({ caller, params }) =>
    store.write(async tx => {
      const invitation = await answer(server, tx, caller, params.id);
      const { communityId, unitId, title, endsAt, name } = invitation;
      const { userId } = caller;
      await tx.updateTable('users').set({ name }).where('id', '=', userId).where('name', '=', '').execute();
      await settleApplications(tx, { communityId, userId, unitId });
      const role = title ? 'staff' : 'family';
      const { id } = await addMember(server, tx, { communityId, userId, unitId, role, title, endsAt });
      const member = await getMember(tx, communityId, id);
      await tellOfArrival(server, tx, member, invitation);
      return presentMembership(member);
    }),
  );

  router.add(invitationApi.decline, ({ caller, params }) =>
    store.write(async tx => {
      const { communityId, invitedBy, name } = await answer(server, tx, caller, params.id);
      await notify(server, tx, {
        communityId,
        userIds: [invitedBy],
        topic: 'membership',
        title: phrase('An invitation was declined', '邀请已被拒绝'),
        body: phrase(`${name} declined your invitation.`, `${name} 拒绝了您的邀请。`),
      });
      return {};
    }),
  );
}
