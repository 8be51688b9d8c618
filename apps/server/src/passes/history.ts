import { problems } from '@smart-community/core/api/problem';
import { passApi, type Pass } from '@smart-community/core/passes/api';
import { worksUntil } from '@smart-community/core/passes/status';
import type { Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import type { Db } from '../platform/database/store';
import type { Server } from '../platform/server';
import { revokePasses } from './lifecycle';
import { doorsOf, hasStatus, lifeOf, presentPass, type PassRow } from './queries';

function getPass(db: Db, { userId: hostId, communityId }: Caller, id: string): Promise<PassRow> {
  return db
    .selectFrom('passes')
    .selectAll()
    .where(where => where.and({ id, hostId, communityId }))
    .executeTakeFirstOrThrow(problems.notFound);
}

/** A pass is a key, so only its host sees it: not their household, and not staff. */
export function addHostRoutes(server: Server): void {
  const { router, store, clock } = server;

  async function describe(caller: Caller, id: string): Promise<Pass> {
    const pass = await getPass(store.read, caller, id);
    return presentPass(server, pass, await doorsOf(store.read, [pass]));
  }

  router.add(passApi.list, async ({ caller, query }) => {
    let passes = store.read
      .selectFrom('passes')
      .selectAll()
      .where('hostId', '=', caller.userId)
      .where('communityId', '=', caller.communityId);
    if (query.status) passes = passes.where(hasStatus(query.status, clock.now()));
    const { items, next } = await fetchPage(
      passes,
      { by: ['createdAt', 'id'], direction: 'desc' },
      query,
      row => row,
    );
    const doors = await doorsOf(store.read, items);
    return { items: items.map(pass => presentPass(server, pass, doors)), next };
  });

  router.add(passApi.get, ({ caller, params }) => describe(caller, params.id));

  router.add(passApi.revoke, async ({ caller, params: { id } }) => {
    await store.write(async tx => {
      if (worksUntil(lifeOf(await getPass(tx, caller, id))) > tx.now) await revokePasses(server, tx, { id });
    });
    return describe(caller, id);
  });
}
