import { problems } from '@smart-community/core/api/problem';
import { unitLabel, type UnitAddress } from '@smart-community/core/people/units';
import { fixedMomentLabel } from '@smart-community/core/moments';
import { joinPhrases, type Phrase } from '@smart-community/core/phrase';
import { serviceOrderApi, type ServiceOrder } from '@smart-community/core/steward-services/api';
import { toIso } from '@smart-community/core/time';
import type { SelectQueryBuilder } from 'kysely';
import { timeZoneOf } from '../communities/queries';
import { notify, notifyStaff } from '../inbox/notify';
import type { Db, Row, Tables, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

export type OrderRow = Row<'serviceOrders'> & UnitAddress & { userName: string };
export type OrderQuery = SelectQueryBuilder<Tables, 'serviceOrders', OrderRow>;

export function selectOrders(db: Db, communityId: string): OrderQuery {
  return db
    .selectFrom('serviceOrders')
    .innerJoin('users', 'users.id', 'serviceOrders.userId')
    .innerJoin('units', 'units.id', 'serviceOrders.unitId')
    .selectAll('serviceOrders')
    .select(['users.name as userName', 'building', 'entrance', 'number'])
    .where('serviceOrders.communityId', '=', communityId) as unknown as OrderQuery;
}

export function getOrder(among: OrderQuery, id: string): Promise<OrderRow> {
  return among.where('serviceOrders.id', '=', id).executeTakeFirstOrThrow(problems.notFound);
}

export function presentOrder(order: OrderRow): ServiceOrder {
  const { id, itemId, userId, userName, name, priceCents, note, status, building, entrance, number } = order;
  return {
    ...{ id, itemId, userId, userName, name, priceCents, note, status },
    unit: { building, entrance, number },
    slot: toIso(order.slot),
  };
}

/** "Cleaning · Building 3 · 1202 · 31 Jan 2027 09:00" */
export async function describeOrder(db: Db, order: OrderRow): Promise<Phrase> {
  const when = fixedMomentLabel(order.slot, await timeZoneOf(db, order.communityId));
  return joinPhrases([order.name, unitLabel(order), when]);
}

export function announceOrder({ live }: Server, tx: Tx, { communityId, userId }: OrderRow): void {
  live.stale(tx, rooms.user(communityId, userId), serviceOrderApi.mine);
  live.stale(tx, rooms.staff(communityId, 'staff'), serviceOrderApi.board);
}

/** Tells the home's steward, or the managers where there is none. */
export async function tellStaff(server: Server, tx: Tx, order: OrderRow, title: Phrase): Promise<void> {
  const message = {
    ...{ communityId: order.communityId, topic: 'office' as const, title },
    body: await describeOrder(tx, order),
    link: { screen: 'ServiceOrderBoard' },
  };
  await (order.stewardId
    ? notify(server, tx, { ...message, userIds: [order.stewardId] })
    : notifyStaff(server, tx, { ...message, permission: 'stewards.manage' }));
}
