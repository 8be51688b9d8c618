import { problems } from '@smart-community/core/api/problem';
import { phrase } from '@smart-community/core/phrase';
import {
  serviceOrderApi,
  serviceProblems,
  type serviceOrderInput,
} from '@smart-community/core/steward-services/api';
import {
  isOfferedSlot,
  MAX_OPEN_ORDERS,
  openStatuses,
  slotRule,
} from '@smart-community/core/steward-services/rules';
import { DAY } from '@smart-community/core/time';
import type { z } from 'zod';
import { timeZoneOf } from '../communities/queries';
import { holdHome } from '../people/hold-membership';
import { homeOf, type Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import { takeTurn, type Row, type Tx } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import { stewardOf } from '../steward/assignments';
import { announceOrder, getOrder, presentOrder, selectOrders, tellStaff } from './queries';

/** Ordering and cancelling in a loop would otherwise flood the steward. */
const ORDERS_PER_PERSON: RateLimit = { max: 40, per: DAY };

/** Answers the item, if it can be ordered as asked. */
async function checkOrder(
  tx: Tx,
  { communityId, userId }: Caller,
  { itemId, priceCents, slot }: z.output<typeof serviceOrderInput>,
): Promise<Row<'serviceItems'>> {
  const item = await tx
    .selectFrom('serviceItems')
    .selectAll()
    .where(where => where.and({ id: itemId, communityId }))
    .executeTakeFirstOrThrow(problems.notFound);
  if (item.removedAt !== null) throw serviceProblems.withdrawn();
  if (priceCents !== undefined && priceCents !== item.priceCents) throw serviceProblems.priceChanged();
  if (!isOfferedSlot(slot, tx.now, await timeZoneOf(tx, communityId)))
    throw problems.invalid('slot', slotRule);
  const open = await tx
    .selectFrom('serviceOrders')
    .select('id')
    .where(where => where.and({ userId, communityId }))
    .where('status', 'in', openStatuses)
    .execute();
  if (open.length >= MAX_OPEN_ORDERS) throw serviceProblems.tooMany();
  return item;
}

export function addOrderingRoutes(server: Server): void {
  const { router, store, limiter } = server;

  router.add(serviceOrderApi.mine, ({ caller, query }) =>
    fetchPage(
      selectOrders(store.read, caller.communityId).where('userId', '=', caller.userId),
      { by: ['serviceOrders.createdAt', 'serviceOrders.id'], direction: 'desc' },
      query,
      presentOrder,
    ),
  );

  router.add(serviceOrderApi.create, ({ caller, body }) => {
    const { communityId, userId } = caller;
    limiter.spend(ORDERS_PER_PERSON, userId);
    const home = homeOf(caller, body.unitId);
    if (!home.livesHere) throw serviceProblems.notLivingHere();
    const id = idOfNew('order', caller, body.requestId);
    return store.write(async tx => {
      await takeTurn(tx, 'users', userId);
      await holdHome(tx, home);
      const orders = selectOrders(tx, communityId);
      const earlier = await orders.where('serviceOrders.id', '=', id).executeTakeFirst();
      if (earlier) return presentOrder(earlier);
      const { id: itemId, name, priceCents } = await checkOrder(tx, caller, body);
      const { unitId } = home;
      await tx
        .insertInto('serviceOrders')
        .values({
          ...{ id, communityId, itemId, userId, unitId, name, priceCents },
          ...{ slot: body.slot, note: body.note, status: 'requested', createdAt: tx.now },
          stewardId: (await stewardOf(tx, unitId, tx.now))?.userId ?? null,
        })
        .execute();
      const order = await getOrder(orders, id);
      announceOrder(server, tx, order);
      await tellStaff(server, tx, order, phrase('New service order', '新的服务订单'));
      return presentOrder(order);
    });
  });
}
