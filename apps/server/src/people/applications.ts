import { signInProblems } from '@smart-community/core/accounts/sign-in';
import { problems } from '@smart-community/core/api/problem';
import {
  membershipApi,
  membershipProblems,
  roleName,
  standingAs,
} from '@smart-community/core/people/memberships';
import { phrase } from '@smart-community/core/phrase';
import { HOUR } from '@smart-community/core/time';
import { notify } from '../inbox/notify';
import { attachPhotos } from '../photos/attach';
import type { Tx } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { announceMembership, insertApplication } from './lifecycle';
import { getMember, placeOf, presentMembership, type MemberRow } from './members';
import { getUnit } from './units';

const MAX_WAITING = 20;
/** Each one writes to a household, so applying and withdrawing must not be a way to pester it. */
const APPLICATIONS_PER_PERSON: RateLimit = { max: 30, per: HOUR };

/** The head knows best whether a claim is true, and hears of it before the office decides. */
async function tellHead(server: Server, tx: Tx, application: MemberRow): Promise<void> {
  const { communityId, unitId, name } = application;
  const heads = await tx
    .selectFrom('memberships')
    .select('userId')
    .where(where => where.and({ unitId, status: 'active', isHead: 1 }))
    .execute();
  const [home, role] = [placeOf(application), roleName(application)];
  await notify(server, tx, {
    communityId,
    userIds: heads.map(({ userId }) => userId),
    topic: 'security',
    title: phrase('Someone asks to join your home', '有人申请加入您的房屋'),
    body: phrase(
      `${name} (${role.en}) applied for ${home.en}. If you do not know them, tell the office.`,
      `${name}（${role.zh}）申请加入 ${home.zh}。如不认识此人，请联系物业。`,
    ),
  });
}

export function addApplicationRoutes(server: Server): void {
  const { router, store } = server;

  router.add(
    membershipApi.apply,
    ({ caller, params: { id: communityId }, body: { unitId, name, livesAs, proofId } }) => {
      const { userId, vouchedBy, memberships } = caller;
      if (vouchedBy && vouchedBy !== communityId) throw signInProblems.vouchedOnly();
      if (memberships.filter(({ status }) => status === 'pending').length >= MAX_WAITING) {
        throw membershipProblems.tooManyApplications();
      }
      server.limiter.spend(APPLICATIONS_PER_PERSON, userId);
      return store.write(async tx => {
        await getUnit(tx, communityId, unitId);
        await attachPhotos(
          tx,
          { userId, communityId },
          [proofId],
          { access: 'people.manage' },
          { mayShare: true },
        );
        await tx.updateTable('users').set({ name }).where('id', '=', userId).execute();
        // A new application answers an earlier rejection, which then no longer needs showing.
        await tx
          .updateTable('memberships')
          .set({ status: 'removed', endsAt: tx.now })
          .where(where => where.and({ userId, communityId, status: 'rejected' }))
          .execute();
        const application = await insertApplication(tx, {
          communityId,
          userId,
          unitId,
          proofId,
          ...standingAs(livesAs),
        });
        await announceMembership(server, tx, application);
        const member = await getMember(tx, communityId, application.id);
        await tellHead(server, tx, member);
        return presentMembership(member);
      });
    },
  );

  router.add(membershipApi.withdraw, ({ caller, params: { id } }) => {
    if (!caller.memberships.some(membership => membership.id === id)) throw problems.notFound();
    return store.write(async tx => {
      const withdrawn = await tx
        .updateTable('memberships')
        .set({ status: 'removed', decidedAt: tx.now, endsAt: tx.now })
        .where('id', '=', id)
        .where('status', 'in', ['pending', 'rejected'])
        .returningAll()
        .executeTakeFirstOrThrow(membershipProblems.alreadyDecided);
      await announceMembership(server, tx, withdrawn);
      return presentMembership(await getMember(tx, withdrawn.communityId, id));
    });
  });
}
