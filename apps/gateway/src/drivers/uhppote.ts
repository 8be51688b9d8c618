import { controllerBrands } from '@smart-community/core/doors/drivers';
import { createSocket } from 'node:dgram';
import { on, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Trouble, type DriverFactory } from './driver';
import { awaitReply, checkDeadline } from './waiting';

const PACKET_LENGTH = 64;
const START = 0x17;
const functions = { status: 0x20, open: 0x40 };
const offsets = { serial: 4, door: 8, succeeded: 8, contacts: 28, relays: 49, inputs: 50 };
const FIRE_INPUT = 0b10;
/** Milliseconds before each look at the relay after an open. */
const RELAY_LOOKS = [0, 100, 200];

export const uhppote: DriverFactory = door => {
  const { address, serial, relay } = controllerBrands.uhppote.settings.parse(door.settings);
  const { hostname, port } = new URL(address);
  const isReleased = (status: Buffer): boolean => (status[offsets.relays]! & (1 << (relay - 1))) !== 0;

  /** Sends one packet, once. Its own connected socket keeps out other boards' and older replies. */
  async function exchange(code: number, deadline: AbortSignal): Promise<Buffer> {
    const packet = Buffer.alloc(PACKET_LENGTH);
    packet.set([START, code]);
    packet.writeUInt32LE(serial, offsets.serial);
    if (code === functions.open) packet[offsets.door] = relay;
    const socket = createSocket('udp4');

    async function matchingReply(): Promise<Buffer> {
      for await (const [reply] of on(socket, 'message') as AsyncIterable<[Buffer]>) {
        const isOurs = reply.length === PACKET_LENGTH && reply.readUInt32LE(offsets.serial) === serial;
        if (isOurs && reply[1] === code) return reply;
      }
      throw new Trouble('silent');
    }

    try {
      socket.on('error', () => {}).connect(Number(port), hostname);
      await once(socket, 'connect', { signal: deadline });
      checkDeadline(deadline);
      socket.send(packet);
      return await awaitReply(deadline, matchingReply());
    } catch (error) {
      throw error instanceof Trouble ? error : new Trouble('unreachable', error);
    } finally {
      socket.close();
    }
  }

  return {
    async open(deadline) {
      if ((await exchange(functions.open, deadline))[offsets.succeeded] !== 1) return 'refused';
      // A door set to stay shut answers success too, so the relay has the last word if it can be read.
      for (const pause of RELAY_LOOKS) {
        await sleep(pause);
        const status = await exchange(functions.status, AbortSignal.timeout(50)).catch(() => null);
        if (!status || isReleased(status)) return 'accepted';
      }
      throw new Trouble('kept_shut');
    },
    async probe(deadline) {
      const status = await exchange(functions.status, deadline);
      return {
        isOpen: status[offsets.contacts + relay - 1] === 1,
        isReleased: isReleased(status) || (status[offsets.inputs]! & FIRE_INPUT) !== 0,
      };
    },
  };
};
