import { problems } from '@smart-community/core/api/problem';
import { idOfRequest } from '@smart-community/core/ids';
import {
  householdApi,
  householdProblems,
  householdRules,
  MAX_HOUSEHOLD,
} from '@smart-community/core/people/households';
import { livesAsNames, membershipProblems } from '@smart-community/core/people/memberships';
import { phrase } from '@smart-community/core/phrase';
import { v7 as newId } from 'uuid';
import { addMember, alignFamily, changeMembership, householdOf } from '../people/lifecycle';
import { getMember, presentHousemate, presentMember } from '../people/members';
import { endsAtFor, termWords } from '../people/terms';
import type { Db } from '../platform/database/store';
import type { Server } from '../platform/server';
import {
  dropInvitations,
  INVITATIONS_PER_PERSON,
  invite,
  presentInvitation,
  selectInvitations,
  type InvitationRow,
} from './invitations';
import { recordChange, visit, visitToChange, type Visit } from './visit';

function invitationsOf(db: Db, now: number, { unit }: Visit): Promise<InvitationRow[]> {
  return selectInvitations(db, now)
    .where('invitations.communityId', '=', unit.communityId)
    .where('invitations.unitId', '=', unit.id)
    .orderBy('invitations.id')
    .execute();
}

async function needRoom(db: Db, now: number, home: Visit, renewing?: string): Promise<void> {
  const invited = (await invitationsOf(db, now, home)).filter(({ address }) => address !== renewing);
  if (home.members.length + invited.length >= MAX_HOUSEHOLD) throw householdProblems.full();
}

function addArrivalRoutes(server: Server): void {
  const { router, store, limiter } = server;

  router.add(householdApi.invite, ({ caller, params, body: { name, to } }) => {
    limiter.spend(INVITATIONS_PER_PERSON, caller.userId);
    return store.write(async tx => {
      const home = await visitToChange(tx, caller, params.id);
      const { actor } = home;
      if (actor === 'office' || !householdRules.mayInvite(actor)) throw householdProblems.notHead();
      await needRoom(tx, tx.now, home, to);
      return invite(server, tx, {
        communityId: caller.communityId,
        invitedBy: caller.userId,
        inviterSeatId: actor.id,
        address: to,
        name,
        unitId: home.unit.id,
        title: null,
        endsAt: null,
      });
    });
  });

  router.add(householdApi.cancelInvitation, ({ caller, params }) =>
    store.write(async tx => {
      const home = await visitToChange(tx, caller, params.id);
      if (!householdRules.mayKeep(home.actor)) throw householdProblems.notHead();
      const invitation = (await invitationsOf(tx, tx.now, home)).find(({ id }) => id === params.invitationId);
      if (!invitation) throw problems.notFound();
      const { id, name } = invitation;
      await dropInvitations(server, tx, { id });
      if (home.actor === 'office')
        await recordChange(
          server,
          tx,
          home,
          phrase(`cancelled the invitation to ${name}`, `取消了对 ${name} 的邀请`),
        );
      return {};
    }),
  );

  router.add(householdApi.enrol, ({ caller, params, body: { name, livesAs, requestId } }) =>
    store.write(async tx => {
      const home = await visitToChange(tx, caller, params.id);
      if (!householdRules.mayKeep(home.actor)) throw householdProblems.notHead();
      if (home.actor !== 'office' && livesAs !== 'family') throw problems.notAllowed();
      const userId = requestId ? idOfRequest(caller.userId, `enrol ${params.id} ${requestId}`) : newId();
      const already = home.members.find(member => member.userId === userId);
      if (already) return presentHousemate(already);
      await needRoom(tx, tx.now, home);
      // With no phone number or e-mail, no code can ever sign anyone in as this person.
      await tx
        .insertInto('users')
        .values({ id: userId, name, createdAt: tx.now })
        .onConflict(conflict => conflict.column('id').doNothing())
        .execute();
      const { communityId } = caller;
      const standing =
        livesAs === 'family' ? { role: livesAs } : { role: 'resident' as const, tenure: livesAs };
      const { id } = await addMember(server, tx, { communityId, userId, unitId: home.unit.id, ...standing });
      const as = livesAsNames[livesAs];
      await recordChange(
        server,
        tx,
        home,
        phrase(
          `added ${name}, ${as.en.toLowerCase()} with no smartphone`,
          `添加了无智能手机的${as.zh} ${name}`,
        ),
      );
      return presentHousemate(await getMember(tx, communityId, id));
    }),
  );
}

export function addHouseholdRoutes(server: Server): void {
  const { router, store, clock } = server;
  addArrivalRoutes(server);

  router.add(householdApi.get, async ({ caller, params }) => {
    const home = await visit(store.read, caller, params.id);
    const { id: unitId, building, entrance, number, occupied } = home.unit;
    const invitations = householdRules.mayKeep(home.actor)
      ? await invitationsOf(store.read, clock.now(), home)
      : [];
    return {
      unitId,
      unit: { building, entrance, number },
      isVacant: !occupied,
      members: home.members.map(presentHousemate),
      invitations: invitations.map(presentInvitation),
    };
  });

  router.add(householdApi.handOver, ({ caller, params, body }) =>
    store.write(async tx => {
      const home = await visitToChange(tx, caller, params.id);
      if (!householdRules.mayKeep(home.actor)) throw householdProblems.notHead();
      const next = home.members.find(({ id }) => id === body.membershipId);
      if (!next) throw problems.notFound();
      if (!householdRules.mayLead(presentHousemate(next))) throw householdProblems.cannotLead();
      if (next.isHead) return {};
      for (const { id } of home.members.filter(({ isHead }) => isHead))
        await changeMembership(server, tx, id, { isHead: 0 });
      await changeMembership(server, tx, next.id, { isHead: 1 });
      await recordChange(server, tx, home, phrase(`made ${next.name} the head`, `将户主变更为 ${next.name}`));
      return {};
    }),
  );

  router.add(householdApi.setTenancy, ({ caller, params, body: { lastDay } }) =>
    store.write(async tx => {
      const { id, unitId } = await getMember(tx, caller.communityId, params.id);
      const home = unitId ? await visitToChange(tx, caller, unitId) : null;
      if (home && home.actor !== 'office') throw membershipProblems.ownMembership();
      const tenant = home?.members.find(member => member.id === id && member.tenure === 'tenant');
      if (!home || !tenant) throw householdProblems.notTenant();
      const before = await householdOf(tx, tenant.occupancyId!);
      await changeMembership(server, tx, id, { endsAt: await endsAtFor(tx, caller.communityId, lastDay) });
      await alignFamily(server, tx, tenant.occupancyId!, before);
      const term = termWords(lastDay);
      await recordChange(
        server,
        tx,
        home,
        phrase(
          `changed the tenancy of ${tenant.name}: ${term.en}`,
          `修改了 ${tenant.name} 的租期：${term.zh}`,
        ),
      );
      return presentMember(await getMember(tx, caller.communityId, id));
    }),
  );
}
