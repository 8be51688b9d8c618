import { z } from 'zod';
import { id } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { publicKeySchema } from '../doors/phone-keys';
import type {} from '../gateways/protocol';

export const radioReportSchema = z.object({
  /** Checks the results that this gateway signs. */
  publicKey: publicKeySchema,
  /** `absent` when the gateway was not told to use a radio. */
  state: z.enum(['ready', 'faulty', 'absent']),
});
export type RadioReport = z.output<typeof radioReportSchema>;

declare module '../gateways/protocol' {
  interface GatewayRequests {
    'radio:report': { send: RadioReport; reply: null };
  }
}

const setupSchema = z.object({
  bleId: id.nullable(),
  radio: radioReportSchema.shape.state,
  /** The name of another door that this door's gateway already opens by Bluetooth. */
  takenBy: z.string().nullable(),
});
export type BluetoothSetup = z.output<typeof setupSchema>;

export const bluetoothApi = {
  doorKeys: route({
    method: 'GET',
    path: '/bluetooth-doors',
    summary: 'The public keys with which the caller’s Bluetooth doors sign their results',
    access: 'member',
    query: pageQuery,
    reply: pageOf(z.object({ doorId: id, publicKey: publicKeySchema })),
  }),
  setup: route({
    method: 'GET',
    path: '/doors/:id/bluetooth',
    summary: 'Whether a door opens by Bluetooth, and the state of its gateway’s radio',
    access: 'doors.manage',
    reply: setupSchema,
  }),
  change: route({
    method: 'PUT',
    path: '/doors/:id/bluetooth',
    summary: 'Give a door its gateway’s radio, or take it away',
    access: 'doors.manage',
    body: z.object({ enabled: z.boolean() }),
    reply: setupSchema,
  }),
};

export const bluetoothProblems = {
  noRadio: problem(
    409,
    'no_radio',
    'This door’s gateway has no Bluetooth radio set up',
    '该门禁的网关尚未配置蓝牙',
  ),
  radioTaken: problem(
    409,
    'radio_taken',
    'This gateway’s radio already opens another door. Each Bluetooth door needs its own gateway',
    '该网关的蓝牙已用于另一道门，每道蓝牙门禁需要单独的网关',
  ),
};
