import { stewardApi, stewardProblems, type HomeSteward } from '@smart-community/core/steward/api';
import { openThread } from '../chat/threads';
import { getUnit } from '../people/units';
import { homeOf } from '../platform/caller';
import type { Feature, Server } from '../platform/server';
import { phoneOf, stewardOf } from './assignments';
import { addAssignmentRoutes } from './manage';
import { createAssignmentTable } from './tables';

function addResidentRoutes({ router, store, clock }: Server): void {
  async function describeHome(communityId: string, unitId: string): Promise<HomeSteward> {
    const { building, entrance, number } = await getUnit(store.read, communityId, unitId);
    const found = await stewardOf(store.read, unitId, clock.now());
    const steward = found ? { staffId: found.userId, name: found.name, phone: phoneOf(found) } : null;
    return { unitId, unit: { building, entrance, number }, steward };
  }

  router.add(stewardApi.mine, async ({ caller }) => {
    const main = homeOf(caller);
    const homes = [main, ...caller.homes.filter(home => home !== main)];
    const items = await Promise.all(homes.map(({ unitId }) => describeHome(caller.communityId, unitId)));
    return { items, next: null };
  });

  router.add(stewardApi.openChat, ({ caller, body }) =>
    store.write(async tx => {
      const { unitId } = homeOf(caller, body.unitId);
      const found = await stewardOf(tx, unitId, tx.now);
      if (!found) throw stewardProblems.none();
      return openThread(tx, caller, { kind: 'steward', subjectId: unitId, unitId, answererId: found.userId });
    }),
  );
}

export const steward: Feature = {
  migrations: { '0262-steward': createAssignmentTable },
  tables: { stewardAssignments: { by: 'staffId', onDeletion: 'erase' } },
  register(server) {
    addResidentRoutes(server);
    addAssignmentRoutes(server);
  },
};
