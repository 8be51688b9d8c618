import { signInProblems } from '@smart-community/core/accounts/sign-in';
import { problems } from '@smart-community/core/api/problem';
import { membershipApi, membershipProblems } from '@smart-community/core/people/memberships';
import { phrase } from '@smart-community/core/phrase';
import { audit } from '../audit/record';
import { notify, notifyHousehold } from '../inbox/notify';
import { attachPhotos } from '../photos/attach';
import type { Caller } from '../platform/caller';
import type { Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { activateMembership, announceMembership, insertApplication } from './lifecycle';
import {
  describeMember,
  getMember,
  placeOf,
  presentMember,
  presentMembership,
  type MemberRow,
} from './members';
import { getUnit } from './units';

const MAX_WAITING = 20;

async function applicationToDecide(tx: Tx, caller: Caller, id: string): Promise<MemberRow> {
  const application = await getMember(tx, caller.communityId, id);
  if (application.userId === caller.userId) throw membershipProblems.ownApplication();
  return application;
}

async function approve(server: Server, tx: Tx, caller: Caller, id: string): Promise<void> {
  const application = await applicationToDecide(tx, caller, id);
  await activateMembership(server, tx, application);
  const { communityId, userId, unitId, name } = application;
  const [who, home] = [describeMember(application), placeOf(application)];
  await audit(tx, caller, phrase(`Approved ${who.en}`, `通过了 ${who.zh} 的申请`));
  await notify(server, tx, {
    communityId,
    userIds: [userId],
    topic: 'membership',
    title: phrase('You are approved', '申请已通过'),
    body: phrase(`You can now open the doors of ${home.en}.`, `您现在可以打开 ${home.zh} 的门禁了。`),
  });
  await notifyHousehold(server, tx, {
    communityId,
    unitId: unitId!,
    except: userId,
    topic: 'security',
    title: phrase('Someone joined your home', '您的房屋有新成员'),
    body: phrase(`The office approved ${name} for ${home.en}.`, `物业已批准 ${name} 加入 ${home.zh}。`),
  });
}

async function reject(server: Server, tx: Tx, caller: Caller, id: string, reason: string): Promise<void> {
  const application = await applicationToDecide(tx, caller, id);
  const rejected = await tx
    .updateTable('memberships')
    .set({ status: 'rejected', rejectionReason: reason, decidedAt: tx.now })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirstOrThrow(membershipProblems.alreadyDecided);
  await announceMembership(server, tx, rejected);
  const who = describeMember(application);
  await audit(tx, caller, phrase(`Rejected ${who.en}`, `驳回了 ${who.zh} 的申请`));
  await notify(server, tx, {
    communityId: rejected.communityId,
    userIds: [rejected.userId],
    topic: 'membership',
    title: phrase('Your application was not approved', '申请未通过'),
    body: phrase(reason, reason),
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
      return store.write(async tx => {
        await getUnit(tx, communityId, unitId);
        await attachPhotos(tx, { userId, communityId }, [proofId], { access: 'people.manage' });
        await tx.updateTable('users').set({ name }).where('id', '=', userId).execute();
        // A new application answers an earlier rejection, which then no longer needs showing.
        await tx
          .updateTable('memberships')
          .set({ status: 'removed', endsAt: tx.now })
          .where(where => where.and({ userId, communityId, status: 'rejected' }))
          .execute();
        const standing =
          livesAs === 'family' ? { role: livesAs } : { role: 'resident' as const, tenure: livesAs };
        const application = await insertApplication(tx, {
          communityId,
          userId,
          unitId,
          proofId,
          ...standing,
        });
        await announceMembership(server, tx, application);
        return presentMembership(await getMember(tx, communityId, application.id));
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

  router.add(membershipApi.approve, ({ caller, params: { id } }) =>
    store.write(async tx => {
      await approve(server, tx, caller, id);
      return presentMember(await getMember(tx, caller.communityId, id));
    }),
  );

  router.add(membershipApi.reject, ({ caller, params: { id }, body }) =>
    store.write(async tx => {
      await reject(server, tx, caller, id, body.reason);
      return presentMember(await getMember(tx, caller.communityId, id));
    }),
  );
}
