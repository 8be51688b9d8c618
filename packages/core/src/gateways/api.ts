import { z } from 'zod';
import { done, id, instant, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';

export const gatewaySchema = z.object({
  id,
  name: z.string(),
  paired: z.boolean(),
  online: z.boolean(),
  lastSeenAt: instant.nullable(),
  /** Runs inside the server and drives simulated controllers only. */
  simulated: z.boolean(),
});
export type Gateway = z.output<typeof gatewaySchema>;

const pairingSchema = gatewaySchema.extend({ pairingCode: z.string(), pairingExpiresAt: instant });
export type GatewayPairing = z.output<typeof pairingSchema>;

export const gatewayInput = z.object({ name: text(60) });

export const gatewayApi = {
  list: route({
    method: 'GET',
    path: '/gateways',
    summary: 'The community’s gateways',
    access: 'doors.watch',
    query: pageQuery,
    reply: pageOf(gatewaySchema),
  }),
  create: route({
    method: 'POST',
    path: '/gateways',
    summary: 'Add a gateway and get its one-use pairing code',
    access: 'doors.manage',
    body: gatewayInput,
    reply: pairingSchema,
  }),
  reset: route({
    method: 'POST',
    path: '/gateways/:id/reset',
    summary: 'End a gateway’s key and get a code to pair its replacement',
    access: 'doors.manage',
    reply: pairingSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/gateways/:id',
    summary: 'Delete a gateway that has no doors',
    access: 'doors.manage',
    reply: done,
  }),
  pair: route({
    method: 'POST',
    path: '/gateways/pair',
    summary: 'Exchange a pairing code for the gateway’s own key',
    access: 'public',
    body: z.object({ code: text(40) }),
    reply: z.object({ gatewayId: id, key: z.string() }),
  }),
};

export const gatewayProblems = {
  wrongCode: problem(
    400,
    'wrong_pairing_code',
    'That pairing code is wrong, used or expired',
    '配对码错误、已使用或已过期',
  ),
  hasDoors: problem(
    409,
    'gateway_has_doors',
    'Move or delete this gateway’s doors and devices first',
    '请先移走或删除该网关下的门和设备',
  ),
  builtIn: problem(409, 'gateway_built_in', 'The simulated gateway needs no pairing', '模拟网关无需配对'),
};
