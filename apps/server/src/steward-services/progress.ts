import { may } from '@smart-community/core/people/permissions';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { serviceOrderApi, serviceProblems } from '@smart-community/core/steward-services/api';
import {
  nextStatuses,
  openStatuses,
  residentMayCancel,
  type OrderStep,
} from '@smart-community/core/steward-services/rules';
import { audit } from '../audit/record';
import { notify } from '../inbox/notify';
import type { Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import { takeTurn, type Db, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { stewardOf } from '../steward/assignments';
import {
  announceOrder,
  describeOrder,
  getOrder,
  presentOrder,
  selectOrders,
  tellStaff,
  type OrderQuery,
  type OrderRow,
} from './queries';

const news = {
  accepted: phrase('Service order accepted', '服务订单已接单'),
  done: phrase('Service order done', '服务订单已完成'),
  cancelled: phrase('Service order cancelled', '服务订单已取消'),
};

function ordersInCareOf(db: Db, { communityId, userId, title }: Caller): OrderQuery {
  const all = selectOrders(db, communityId);
  return may(title, 'stewards.manage') ? all : all.where('stewardId', '=', userId);
}

async function moveOrder(server: Server, tx: Tx, order: OrderRow, status: OrderStep): Promise<OrderRow> {
  if (!nextStatuses[order.status].includes(status)) throw serviceProblems.wrongState();
  await tx.updateTable('serviceOrders').set({ status }).where('id', '=', order.id).execute();
  announceOrder(server, tx, order);
  return { ...order, status };
}

export function addProgressRoutes(server: Server): void {
  const { router, store } = server;

  router.add(serviceOrderApi.board, ({ caller, query }) =>
    fetchPage(
      ordersInCareOf(store.read, caller).where('status', '=', query.status),
      { by: ['slot', 'serviceOrders.id'], direction: openStatuses.includes(query.status) ? 'asc' : 'desc' },
      query,
      presentOrder,
    ),
  );

  router.add(serviceOrderApi.move, ({ caller, params, body: { status } }) =>
    store.write(async tx => {
      await takeTurn(tx, 'serviceOrders', params.id);
      const order = await moveOrder(
        server,
        tx,
        await getOrder(ordersInCareOf(tx, caller), params.id),
        status,
      );
      const body = await describeOrder(tx, order);
      await audit(tx, caller, joinPhrases([news[status], body]));
      await notify(server, tx, {
        ...{ communityId: order.communityId, userIds: [order.userId], topic: 'office', body },
        title: news[status],
        link: { screen: 'MyServiceOrders' },
      });
      return presentOrder(order);
    }),
  );

  router.add(serviceOrderApi.cancel, ({ caller: { communityId, userId }, params }) =>
    store.write(async tx => {
      await takeTurn(tx, 'serviceOrders', params.id);
      const order = await getOrder(selectOrders(tx, communityId).where('userId', '=', userId), params.id);
      if (order.status === 'cancelled') return presentOrder(order);
      if (!residentMayCancel(order.status, order.slot, tx.now))
        throw order.status === 'accepted' ? serviceProblems.begun() : serviceProblems.wrongState();
      await tellStaff(server, tx, order, news.cancelled);
      return presentOrder(await moveOrder(server, tx, order, 'cancelled'));
    }),
  );
}

/** Open orders end when the resident leaves the home, and pass to its next steward. */
export function followHomes(server: Server): void {
  server.hooks.on('membershipChanged', async (tx, membership) => {
    const { communityId, userId, unitId, occupancyId, status, livesHere } = membership;
    if (!unitId || !occupancyId || (status === 'active' && livesHere)) return;
    const cancelled = await tx
      .updateTable('serviceOrders')
      .set({ status: 'cancelled' })
      .where(where => where.and({ userId, communityId, unitId }))
      .where('status', 'in', openStatuses)
      .returning('id')
      .execute();
    for (const { id } of cancelled) {
      const order = await getOrder(selectOrders(tx, communityId), id);
      announceOrder(server, tx, order);
      await tellStaff(server, tx, order, news.cancelled);
    }
  });

  server.hooks.on('stewardsChanged', async (tx, { communityId }) => {
    const open = await tx
      .selectFrom('serviceOrders')
      .select(['id', 'unitId', 'stewardId'])
      .where('communityId', '=', communityId)
      .where('status', 'in', openStatuses)
      .execute();
    for (const order of open) {
      const stewardId = (await stewardOf(tx, order.unitId, tx.now))?.userId ?? null;
      if (stewardId !== order.stewardId)
        await tx.updateTable('serviceOrders').set({ stewardId }).where('id', '=', order.id).execute();
    }
    server.live.stale(tx, rooms.staff(communityId, 'staff'), serviceOrderApi.board);
  });
}
