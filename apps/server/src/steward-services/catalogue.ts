import { problems } from '@smart-community/core/api/problem';
import { formatCents } from '@smart-community/core/money';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import {
  serviceItemApi,
  serviceProblems,
  type ServiceItem,
} from '@smart-community/core/steward-services/api';
import { MAX_SERVICE_ITEMS } from '@smart-community/core/steward-services/rules';
import { audit } from '../audit/record';
import type { Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import { takeTurn, type Row, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';

const presentItem = ({ id, name, priceCents }: ServiceItem): ServiceItem => ({ id, name, priceCents });

function changeItem(
  tx: Tx,
  { communityId }: Caller,
  id: string,
  change: Partial<Row<'serviceItems'>>,
): Promise<ServiceItem> {
  return tx
    .updateTable('serviceItems')
    .set(change)
    .where(where => where.and({ id, communityId }))
    .where('removedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(problems.notFound);
}

export function addCatalogueRoutes({ router, store, live }: Server): void {
  async function record(tx: Tx, caller: Caller, deed: Phrase, item: ServiceItem): Promise<ServiceItem> {
    await audit(tx, caller, joinPhrases([deed, item.name, `(${formatCents(item.priceCents)})`], ' '));
    live.stale(tx, rooms.community(caller.communityId), serviceItemApi.list);
    return presentItem(item);
  }

  router.add(serviceItemApi.list, ({ caller, query }) =>
    fetchPage(
      store.read
        .selectFrom('serviceItems')
        .selectAll()
        .where('communityId', '=', caller.communityId)
        .where('removedAt', 'is', null),
      { by: ['createdAt', 'id'], direction: 'asc' },
      query,
      presentItem,
    ),
  );

  router.add(serviceItemApi.create, ({ caller, body: { requestId, ...details } }) =>
    store.write(async tx => {
      const { communityId } = caller;
      const id = idOfNew('service', caller, requestId);
      await takeTurn(tx, 'communities', communityId);
      const others = await tx
        .selectFrom('serviceItems')
        .select('id')
        .where('communityId', '=', communityId)
        .where('removedAt', 'is', null)
        .where('id', '!=', id)
        .execute();
      if (others.length >= MAX_SERVICE_ITEMS) throw serviceProblems.catalogueFull();
      await tx
        .insertInto('serviceItems')
        .values({ ...details, id, communityId, createdAt: tx.now })
        .onConflict(conflict => conflict.column('id').doUpdateSet(details))
        .execute();
      return record(tx, caller, phrase('Added the service', '添加了服务'), { ...details, id });
    }),
  );

  router.add(serviceItemApi.update, ({ caller, params, body: { name, priceCents } }) =>
    store.write(async tx => {
      const item = await changeItem(tx, caller, params.id, { name, priceCents });
      return record(tx, caller, phrase('Changed the service', '修改了服务'), item);
    }),
  );

  router.add(serviceItemApi.remove, ({ caller, params }) =>
    store.write(async tx => {
      const item = await changeItem(tx, caller, params.id, { removedAt: tx.now });
      await record(tx, caller, phrase('Removed the service', '下架了服务'), item);
      return {};
    }),
  );
}
