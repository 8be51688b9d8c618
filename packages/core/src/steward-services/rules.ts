import { phrase, type Phrase } from '../phrase';
import { addDays, instantAt, localTime } from '../time';

export const MAX_OPEN_ORDERS = 10;
export const MAX_SERVICE_ITEMS = 200;
export const ORDER_DAYS_AHEAD = 30;
const [FIRST_HOUR, CLOSING_HOUR] = [8, 20];

export const orderStatuses = ['requested', 'accepted', 'done', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];
export type OrderStep = Exclude<OrderStatus, 'requested'>;
export const openStatuses: OrderStatus[] = ['requested', 'accepted'];

export const orderStatusNames: Record<OrderStatus, Phrase> = {
  requested: phrase('Requested', '待接单'),
  accepted: phrase('Accepted', '已接单'),
  done: phrase('Done', '已完成'),
  cancelled: phrase('Cancelled', '已取消'),
};

/** Where staff may take an order from each state. */
export const nextStatuses: Record<OrderStatus, OrderStep[]> = {
  requested: ['accepted', 'cancelled'],
  accepted: ['done', 'cancelled'],
  done: [],
  cancelled: [],
};

/** Once an accepted order's slot has begun, the work may have too, and only staff can call it off. */
export function residentMayCancel(status: OrderStatus, slot: number, now: number): boolean {
  return status === 'requested' || (status === 'accepted' && now < slot);
}

/** The starts of the one-hour slots that can still be ordered on a day of the community's calendar. */
export function slotsOn(date: string, now: number, timeZone: string): number[] {
  if (!(Date.parse(date) <= Date.parse(addDays(localTime(now, timeZone).date, ORDER_DAYS_AHEAD)))) return [];
  return Array.from({ length: CLOSING_HOUR - FIRST_HOUR }, (_, index) =>
    instantAt(date, (FIRST_HOUR + index) * 60, timeZone),
  ).filter(slot => slot > now);
}

export function isOfferedSlot(slot: number, now: number, timeZone: string): boolean {
  return slot > now && slotsOn(localTime(slot, timeZone).date, now, timeZone).includes(slot);
}

export const slotRule = phrase(
  `Choose a whole hour from ${FIRST_HOUR}:00 to ${CLOSING_HOUR - 1}:00, within the next ${ORDER_DAYS_AHEAD} days`,
  `请选择未来 ${ORDER_DAYS_AHEAD} 天内 ${FIRST_HOUR}:00 至 ${CLOSING_HOUR - 1}:00 的整点`,
);
