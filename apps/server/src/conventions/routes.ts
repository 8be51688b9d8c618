import { problems } from '@smart-community/core/api/problem';
import { conventionApi, conventionProblems } from '@smart-community/core/conventions/api';
import { phrase } from '@smart-community/core/phrase';
import { v7 as newId } from 'uuid';
import { audit } from '../audit/record';
import { fetchPage } from '../platform/database/paging';
import { takeTurn } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { idOfNew, insertOnce } from '../retries';
import { renderRichText } from '../rich-text/render';
import { getConvention, presentVersion, selectVersions } from './queries';

const views = [conventionApi.list, conventionApi.get];

export function addConventionRoutes({ router, store, live }: Server): void {
  router.add(conventionApi.list, ({ caller, query }) =>
    fetchPage(
      selectVersions(store.read, caller),
      { by: ['version'], direction: 'desc' },
      query,
      presentVersion,
    ),
  );

  router.add(conventionApi.get, ({ caller, params }) => getConvention(store.read, caller, params.id));

  router.add(conventionApi.acknowledge, ({ caller, params }) =>
    store.write(async tx => {
      const { communityId, userId } = caller;
      const { version, isCurrent } = await getConvention(tx, caller, params.id);
      if (!isCurrent) throw conventionProblems.replaced();
      await tx
        .insertInto('conventionAcks')
        .values({ id: newId(), communityId, userId, version, createdAt: tx.now })
        .onConflict(conflict => conflict.doNothing())
        .execute();
      live.stale(tx, rooms.user(communityId, userId), ...views);
      return { userId, version };
    }),
  );

  router.add(conventionApi.publish, async ({ caller, body: { body, requestId } }) => {
    const { communityId } = caller;
    const id = idOfNew('convention', caller, requestId);
    const text = await renderRichText(body);
    return store.write(async tx => {
      await takeTurn(tx, 'communities', communityId);
      const { latest } = await tx
        .selectFrom('conventions')
        .select(({ fn }) => fn.max<number | null>('version').as('latest'))
        .where('communityId', '=', communityId)
        .executeTakeFirstOrThrow();
      const version = (latest ?? 0) + 1;
      if (await insertOnce(tx, caller, 'conventions', { id, version, ...text })) {
        await audit(
          tx,
          caller,
          phrase(`Published version ${version} of the conventions`, `发布了第 ${version} 版公约`),
        );
        live.stale(tx, rooms.community(communityId), ...views);
      }
      return getConvention(tx, caller, id);
    });
  });

  router.add(conventionApi.withdraw, ({ caller, params }) =>
    store.write(async tx => {
      const { version } = await tx
        .updateTable('conventions')
        .set({ withdrawnAt: tx.now })
        .where('id', '=', params.id)
        .where('communityId', '=', caller.communityId)
        .where('withdrawnAt', 'is', null)
        .returning('version')
        .executeTakeFirstOrThrow(problems.notFound);
      await audit(
        tx,
        caller,
        phrase(`Withdrew version ${version} of the conventions`, `撤回了第 ${version} 版公约`),
      );
      live.stale(tx, rooms.community(caller.communityId), ...views);
      return {};
    }),
  );
}
