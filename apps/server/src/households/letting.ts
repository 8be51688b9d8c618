import { householdApi, householdProblems, householdRules } from '@smart-community/core/people/households';
import { phrase } from '@smart-community/core/phrase';
import {
  alignFamily,
  changeMembership,
  endMembership,
  endOccupancy,
  startOccupancy,
} from '../people/lifecycle';
import { presentHousemate, type MemberRow } from '../people/members';
import { flag, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { recordChange, visitToChange } from './visit';

/** True if the choices name each family member once, as on the preview that the caller saw. */
function coversFamily(members: MemberRow[], chosenIds: string[]): boolean {
  const family = members.filter(({ role }) => role === 'family');
  return family.length === chosenIds.length && family.every(({ id }) => chosenIds.includes(id));
}

/** Owners who live elsewhere are in no household's room, yet their screen says whether the home is empty. */
async function refreshLandlords(
  { live }: Server,
  tx: Tx,
  { communityId, unitId }: { communityId: string; unitId: string | null },
): Promise<void> {
  if (!unitId) return;
  const members = await tx
    .selectFrom('memberships')
    .select(['userId', 'status', 'livesHere'])
    .where('unitId', '=', unitId)
    .execute();
  const landlords = members.filter(({ status, livesHere }) => status === 'active' && !livesHere);
  live.stale(
    tx,
    landlords.map(({ userId }) => rooms.user(communityId, userId)),
    householdApi.get,
  );
}

/**
 * Letting ends the owners' occupancy and starts one for the tenants. Whatever is kept by occupancy
 * is thus hidden each way, with no rule for each feature to remember.
 */
export function addLettingRoutes(server: Server): void {
  const { router, store, hooks } = server;

  hooks.on('occupancyEnded', (tx, occupancy) => refreshLandlords(server, tx, occupancy));
  hooks.on('membershipActivated', (tx, membership) => refreshLandlords(server, tx, membership));

  router.add(
    householdApi.letHome,
    ({ caller, params: { id: unitId }, body: { headId, stayingIds, leavingIds } }) =>
      store.write(async tx => {
        const home = await visitToChange(tx, caller, unitId);
        const living = home.members.filter(({ livesHere }) => livesHere);
        if (!householdRules.mayLet(home.actor, living.map(presentHousemate)))
          throw householdProblems.notOwner();
        const head = living.find(({ id, tenure }) => id === headId && tenure === 'tenant');
        if (!head) throw householdProblems.needsTenant();
        if (!coversFamily(living, [...stayingIds, ...leavingIds])) throw householdProblems.changed();

        await recordChange(
          server,
          tx,
          home,
          phrase(`let the whole home to ${head.name}`, `将房屋整租给 ${head.name}`),
        );
        for (const member of living.filter(({ id }) => leavingIds.includes(id)))
          await endMembership(server, tx, member);
        for (const { id } of living.filter(({ tenure }) => tenure === 'owner'))
          await changeMembership(server, tx, id, { livesHere: 0, isHead: 0 });
        await endOccupancy(server, tx, head.occupancyId!);
        const occupancyId = await startOccupancy(tx, { communityId: caller.communityId, unitId });
        for (const { id } of living.filter(
          ({ id, tenure }) => tenure === 'tenant' || stayingIds.includes(id),
        ))
          await changeMembership(server, tx, id, { occupancyId, isHead: flag(id === headId) });
        await alignFamily(server, tx, occupancyId, living);
        return {};
      }),
  );

  router.add(householdApi.moveBack, ({ caller, params: { id: unitId } }) =>
    store.write(async tx => {
      const { actor, unit, members } = await visitToChange(tx, caller, unitId);
      if (actor === 'office' || actor.tenure !== 'owner') throw householdProblems.notOwner();
      if (unit.occupied) throw householdProblems.notVacant();
      const occupancyId = await startOccupancy(tx, { communityId: caller.communityId, unitId });
      for (const { id } of members)
        await changeMembership(server, tx, id, { occupancyId, livesHere: 1, isHead: flag(id === actor.id) });
      return {};
    }),
  );
}
