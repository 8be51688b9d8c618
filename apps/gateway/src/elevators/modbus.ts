import { readDeviceAddress } from '@smart-community/core/doors/device-address';
import { MODBUS_SCHEMES, type RelayBoard } from '@smart-community/core/elevators/registry';
import { SECOND } from '@smart-community/core/time';
import type ModbusRTU from 'modbus-serial';
import { once } from 'node:events';
import { connect } from 'node:net';

const CONNECT_TIMEOUT = 2 * SECOND;
const REPLY_TIMEOUT = 2 * SECOND;

export type Endpoint = Pick<RelayBoard, 'address' | 'unitId'>;

/** The exception code, if the device itself turned the request down. Codes from 5 leave that open. */
export function refusalCode(error: unknown): number | null {
  const { modbusCode = 0 } = error as { modbusCode?: number };
  return modbusCode >= 1 && modbusCode <= 4 ? modbusCode : null;
}

async function converse<Result>(
  { address, unitId }: Endpoint,
  work: (client: ModbusRTU) => Promise<Result>,
): Promise<Result> {
  const { default: Client } = await import('modbus-serial');
  const { host, port } = readDeviceAddress(address, MODBUS_SCHEMES)!;
  const socket = connect({ host, port, noDelay: true }).on('error', () => {});
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT) });
    const client = new Client();
    await client.linkTCP(socket, { port });
    client.setID(unitId);
    client.setTimeout(REPLY_TIMEOUT);
    return await work(client);
  } finally {
    socket.destroy();
  }
}

/** Small boards take few connections, so each has one at a time, and none is kept open to go stale. */
export class ModbusLinks {
  private readonly turns = new Map<string, Promise<unknown>>();

  /** `isWanted` is asked when its turn comes. If not, nothing is dialled and the result is null. */
  talk<Result>(
    endpoint: Endpoint,
    work: (client: ModbusRTU) => Promise<Result>,
    isWanted = (): boolean => true,
  ): Promise<Result | null> {
    const { address } = endpoint;
    const result = (this.turns.get(address) ?? Promise.resolve()).then(() =>
      isWanted() ? converse(endpoint, work) : null,
    );
    const turn: Promise<unknown> = result
      .catch(() => {})
      .then(() => this.turns.get(address) === turn && this.turns.delete(address));
    this.turns.set(address, turn);
    return result;
  }
}
