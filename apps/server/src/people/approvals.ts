import { Problem } from '@smart-community/core/api/problem';
import { approvalApi, type Applicant } from '@smart-community/core/people/approvals';
import { membershipApi, membershipProblems } from '@smart-community/core/people/memberships';
import { phrase } from '@smart-community/core/phrase';
import { audit } from '../audit/record';
import { notify, notifyHousehold } from '../inbox/notify';
import type { Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import type { Db, Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { activateMembership, announceMembership } from './lifecycle';
import { describeMember, getMember, placeOf, presentMember, selectMembers, type MemberRow } from './members';
import { personOrHomeMatches } from './search';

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

async function withHomes(db: Db, applications: MemberRow[]): Promise<Applicant[]> {
  if (applications.length === 0) return [];
  const others = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['unitId', 'status', 'livesHere', 'name'])
    .where(
      'unitId',
      'in',
      applications.map(({ unitId }) => unitId),
    )
    .orderBy('memberships.id')
    .execute();
  return applications.map(application => {
    const there = others.filter(({ unitId }) => unitId === application.unitId);
    return {
      ...presentMember(application),
      livingThere: there
        .filter(({ status, livesHere }) => status === 'active' && livesHere)
        .map(({ name }) => name),
      otherApplicants: Math.max(0, there.filter(({ status }) => status === 'pending').length - 1),
    };
  });
}

export function addApprovalRoutes(server: Server): void {
  const { router, store } = server;

  router.add(approvalApi.queue, async ({ caller: { communityId }, query }) => {
    let waiting = selectMembers(store.read)
      .where('memberships.communityId', '=', communityId)
      .where('status', '=', 'pending');
    if (query.search) waiting = waiting.where(personOrHomeMatches(communityId, query.search));
    const { items, next } = await fetchPage(
      waiting,
      { by: ['memberships.id'], direction: 'asc' },
      query,
      row => row,
    );
    return { items: await withHomes(store.read, items), next };
  });

  // A write for each, so that one which a colleague has just decided does not undo the rest.
  router.add(approvalApi.approveMany, async ({ caller, body, language }) => {
    const ids = new Set(body.ids);
    const skipped: { id: string; message: string }[] = [];
    for (const id of ids) {
      await store
        .write(tx => approve(server, tx, caller, id))
        .catch((error: unknown) => {
          if (!(error instanceof Problem)) throw error;
          skipped.push({ id, message: error.words[language] });
        });
    }
    return { approved: ids.size - skipped.length, skipped };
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
