import { problems } from '@smart-community/core/api/problem';
import { deskApi, deskProblems } from '@smart-community/core/doors/desk';
import { idOfRequest } from '@smart-community/core/ids';
import { randomUUID } from 'node:crypto';
import { findDoorToOpen } from '../doors/queries';
import { unlockDoor } from '../doors/unlock';
import { fetchPage } from '../platform/database/paging';
import type { Server } from '../platform/server';
import { presentDeskPerson, rightsOfMember, selectActive, type DeskMember } from './members';
import { groundOf } from './openers';
import { matchPeople } from './person-search';

const BEST_MATCHES = 30;

export function addAssistRoutes(server: Server): void {
  const { router, store, clock } = server;
  const getActive = (communityId: string, id: string): Promise<DeskMember> =>
    selectActive(store.read, communityId, clock.now())
      .where('memberships.id', '=', id)
      .executeTakeFirstOrThrow(problems.notFound);

  router.add(deskApi.findPeople, async ({ caller, query: { search } }) => {
    if (!search) return { items: [], next: null };
    const members = await selectActive(store.read, caller.communityId, clock.now()).execute();
    const found = await matchPeople(members, search);
    return { items: found.slice(0, BEST_MATCHES).map(presentDeskPerson), next: null };
  });

  router.add(deskApi.doorsFor, async ({ caller: { communityId }, params, query }) => {
    const { groups, isStaff } = rightsOfMember(await getActive(communityId, params.id));
    const admitting = store.read
      .selectFrom('doorGroups')
      .select('doorId')
      .where('communityId', '=', communityId)
      .where('accessGroup', 'in', groups);
    const doors = store.read
      .selectFrom('doors')
      .select(['id', 'name', 'kind', 'sortKey'])
      .where('communityId', '=', communityId)
      .where('retiredAt', 'is', null)
      .where('kind', '!=', 'home')
      .$if(!isStaff, all => all.where('id', 'in', admitting));
    return fetchPage(doors, { by: ['sortKey', 'id'], direction: 'asc' }, query, ({ id, name, kind }) => ({
      id,
      name,
      kind,
    }));
  });

  router.add(deskApi.assist, async ({ caller, params, body }) => {
    const { communityId } = caller;
    const door = await findDoorToOpen(store.read, params.id);
    if (door?.communityId !== communityId) throw problems.notFound();
    const member = await getActive(communityId, body.membershipId);
    // An occupied home goes on, to be refused and logged like any other attempt by staff.
    if (!door.occupied && !groundOf(door, member)) throw deskProblems.notTheirDoor();
    // Its own range of ids, so that it cannot relabel an earlier attempt.
    const requestId = `assist ${door.id} ${member.id} ${body.requestId ?? randomUUID()}`;
    const id = idOfRequest(caller.userId, requestId);
    await store.write(tx =>
      tx
        .insertInto('assistedEntries')
        .values({ id, communityId, forUserId: member.userId, createdAt: tx.now })
        .onConflict(conflict => conflict.doNothing())
        .execute(),
    );
    // As staff only: a guard who lives here lends no one their own home.
    await unlockDoor(server, { ...caller, homes: [] }, door, { requestId, tappedAt: body.tappedAt });
    return { result: 'ok' };
  });
}
