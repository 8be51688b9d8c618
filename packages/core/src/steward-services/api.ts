import { z } from 'zod';
import { done, id, instant, instantInput, optionalText, requestId, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { MAX_CENTS } from '../money';
import { unitAddressSchema } from '../people/units';
import { MAX_OPEN_ORDERS, MAX_SERVICE_ITEMS, orderStatuses } from './rules';

const cents = z.int().min(0).max(MAX_CENTS);

const serviceItemSchema = z.object({ id, name: z.string(), priceCents: z.number() });
export type ServiceItem = z.output<typeof serviceItemSchema>;
export const serviceItemInput = z.object({ name: text(60), priceCents: cents, requestId });

const serviceOrderSchema = z.object({
  id,
  itemId: id,
  userId: id,
  userName: z.string(),
  unit: unitAddressSchema,
  /** The item's name and price as they were when it was ordered. */
  name: z.string(),
  priceCents: z.number(),
  slot: instant,
  note: z.string(),
  status: z.enum(orderStatuses),
});
export type ServiceOrder = z.output<typeof serviceOrderSchema>;

export const serviceOrderInput = z.object({
  itemId: id,
  slot: instantInput,
  note: optionalText(300).default(''),
  unitId: id.optional(),
  /** The price that the resident saw. The order is refused if it is no longer that. */
  priceCents: cents.optional(),
  requestId,
});

export const serviceItemApi = {
  list: route({
    method: 'GET',
    path: '/service-items',
    summary: 'The catalogue of steward services, oldest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(serviceItemSchema),
  }),
  create: route({
    method: 'POST',
    path: '/service-items',
    summary: 'Add a service to the catalogue',
    access: 'stewards.manage',
    body: serviceItemInput,
    reply: serviceItemSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/service-items/:id',
    summary: 'Change a service. Orders keep the name and price that they were made at',
    access: 'stewards.manage',
    body: serviceItemInput,
    reply: serviceItemSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/service-items/:id',
    summary: 'Take a service out of the catalogue. Its orders stand',
    access: 'stewards.manage',
    reply: done,
  }),
};

export const serviceOrderApi = {
  mine: route({
    method: 'GET',
    path: '/service-orders',
    summary: 'The caller’s orders, newest first',
    access: 'resident',
    query: pageQuery,
    reply: pageOf(serviceOrderSchema),
  }),
  create: route({
    method: 'POST',
    path: '/service-orders',
    summary: 'Order a service for a time slot',
    access: 'resident',
    body: serviceOrderInput,
    reply: serviceOrderSchema,
  }),
  cancel: route({
    method: 'POST',
    path: '/service-orders/:id/cancel',
    summary: 'Cancel one’s own order, unless it is accepted and its slot has begun',
    access: 'resident',
    reply: serviceOrderSchema,
  }),
  board: route({
    method: 'GET',
    path: '/service-order-board',
    summary: 'Orders in one state, by slot: all of them for managers, and for a steward those of their homes',
    access: 'staff',
    query: pageQuery.extend({ status: z.enum(orderStatuses).default('requested') }),
    reply: pageOf(serviceOrderSchema),
  }),
  move: route({
    method: 'POST',
    path: '/service-orders/:id/status',
    summary: 'Accept, finish or cancel an order, as a manager or the home’s steward',
    access: 'staff',
    body: z.object({ status: z.enum(orderStatuses).exclude(['requested']) }),
    reply: serviceOrderSchema,
  }),
};

export const serviceProblems = {
  catalogueFull: problem(
    409,
    'catalogue_full',
    `The catalogue holds at most ${MAX_SERVICE_ITEMS} services`,
    `服务项目最多 ${MAX_SERVICE_ITEMS} 个`,
  ),
  withdrawn: problem(409, 'service_withdrawn', 'This service is no longer offered', '该服务已下架'),
  priceChanged: problem(
    409,
    'price_changed',
    'The price has changed. Check it and order again',
    '价格已变更，请确认后重新下单',
  ),
  notLivingHere: problem(
    403,
    'not_living_here',
    'Services can be ordered only for a home that you live in',
    '只能为自己居住的房屋预约服务',
  ),
  tooMany: problem(
    409,
    'too_many_orders',
    `You can have at most ${MAX_OPEN_ORDERS} open orders`,
    `最多同时保留 ${MAX_OPEN_ORDERS} 个未完成的订单`,
  ),
  wrongState: problem(
    409,
    'wrong_order_state',
    'The order’s state does not allow this. It may just have changed',
    '订单当前状态不允许此操作，状态可能刚刚变更',
  ),
  begun: problem(
    409,
    'order_begun',
    'The slot has begun. Ask your steward or the office to cancel',
    '服务时段已开始，如需取消请联系管家或物业',
  ),
};
