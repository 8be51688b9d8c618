import type { DeviceSettings } from '@smart-community/core/doors/drivers';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { SimulatedDevice } from './device';

const SERIAL = 405419896;

/** A board whose door 1 is wired. A wrong serial or door gets silence, and a repeated packet opens again. */
export class UhppoteSimulator extends SimulatedDevice {
  /** Answers success to an open, while the relay stays off. */
  isKeptShut = false;
  /** Sent ahead of each reply. */
  noise: Buffer[] = [];
  lastOpen: Buffer | undefined;
  private readonly socket = createSocket('udp4', (packet, { port, address }) => {
    const reply = this.answer(packet);
    if (reply) for (const datagram of [...this.noise, reply]) this.socket.send(datagram, port, address);
  });

  async start(): Promise<DeviceSettings> {
    await once(this.socket.bind(0, '127.0.0.1'), 'listening');
    return { address: `127.0.0.1:${this.socket.address().port}`, serial: SERIAL };
  }

  async stop(): Promise<void> {
    await once(this.socket.close(), 'close');
  }

  private answer(packet: Buffer): Buffer | null {
    if (
      this.fault === 'dead' ||
      packet.length !== 64 ||
      packet[0] !== 0x17 ||
      packet.readUInt32LE(4) !== SERIAL
    )
      return null;
    const reply = Buffer.alloc(64);
    packet.copy(reply, 0, 0, 8);
    if (packet[1] === 0x20) {
      reply[28] = Number(this.isOpen);
      reply[49] = Number(this.isReleased);
      return reply;
    }
    if (packet[1] !== 0x40 || packet[8]! < 1 || packet[8]! > 4) return null;
    this.lastOpen = packet;
    if (this.fault === 'refuses') return reply;
    reply[8] = 1;
    if (!this.isKeptShut) {
      this.pulses++;
      this.isReleased = true;
    }
    return this.fault === 'mute' ? null : reply;
  }
}
