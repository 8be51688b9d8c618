import { hallButtons } from '@smart-community/core/elevators/floors';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

const HEADER = 7;
const TIMED_PULSE = 0x0200;
const exceptions = { illegalFunction: 1, illegalAddress: 2, deviceFailure: 4 };

/**
 * A simulated relay board, wired to the hall buttons of a simulated car, that speaks Modbus TCP on
 * loopback. It shares no code with the driver's library. Holding register 0 is the car's floor.
 */
export class SimulatedElevator {
  /** `refuses` answers with an exception, `mute` acts and never says so, and `dead` ignores everything. */
  fault: 'refuses' | 'mute' | 'dead' | null = null;
  /** Every press of a hall button, as "3 up". Only the latest are kept. */
  presses: string[] = [];
  readonly relaysOn = new Set<number>();
  carFloor: number;
  private readonly stops = new Set<number>();
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer(socket => this.serve(socket));
  private travel: NodeJS.Timeout | undefined;

  constructor(
    readonly floors: number[],
    private readonly msPerFloor = 700,
  ) {
    this.carFloor = floors.find(floor => floor >= 0) ?? floors[0]!;
  }

  /** Resolves with its address. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `tcp://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    clearTimeout(this.travel);
    for (const socket of this.sockets) socket.destroy();
    await new Promise(resolve => this.server.close(resolve));
  }

  private serve(socket: Socket): void {
    this.sockets.add(socket);
    let unread = Buffer.alloc(0);
    socket.on('error', () => socket.destroy()).on('close', () => this.sockets.delete(socket));
    socket.on('data', bytes => {
      unread = Buffer.concat([unread, bytes]);
      while (unread.length >= HEADER) {
        const end = HEADER - 1 + unread.readUInt16BE(4);
        // Every request that it knows has five bytes.
        if (end !== HEADER + 5) return void socket.destroy();
        if (unread.length < end) return;
        const frame = unread.subarray(0, end);
        unread = unread.subarray(end);
        if (this.fault === 'dead') continue;
        const reply = Buffer.concat([frame.subarray(0, HEADER), this.answer(frame.subarray(HEADER))]);
        reply.writeUInt16BE(reply.length - HEADER + 1, 4);
        if (this.fault !== 'mute') socket.write(reply);
      }
    });
  }

  private answer(request: Buffer): Buffer {
    const [code, address, value] = [request[0]!, request.readUInt16BE(1), request.readUInt16BE(3)];
    const refusal = (exception: number): Buffer => Buffer.from([code | 0x80, exception]);
    if (code === 3)
      return address === 0
        ? Buffer.from([code, 2, this.carFloor >> 8, this.carFloor])
        : refusal(exceptions.illegalAddress);
    if (code !== 1 && code !== 5) return refusal(exceptions.illegalFunction);

    const isTimed = code === 5 && address >= TIMED_PULSE;
    const coil = isTimed ? address - TIMED_PULSE : address;
    const button = hallButtons(this.floors)[coil];
    if (!button) return refusal(exceptions.illegalAddress);
    if (code === 1) return Buffer.from([code, 1, Number(this.relaysOn.has(coil))]);
    if (value === 0) this.relaysOn.delete(coil);
    else if (this.fault === 'refuses') return refusal(exceptions.deviceFailure);
    else {
      this.relaysOn.add(coil);
      if (isTimed) setTimeout(() => this.relaysOn.delete(coil), value * 100).unref();
      this.presses = [...this.presses.slice(-99), `${button.floor} ${button.direction}`];
      this.stops.add(button.floor);
      if (!this.travel) this.moveOn();
    }
    return request;
  }

  /** Serves the oldest call first, and any that it passes on the way. */
  private moveOn(): void {
    this.stops.delete(this.carFloor);
    const [next] = this.stops;
    this.travel = undefined;
    if (next === undefined) return;
    this.travel = setTimeout(() => {
      this.carFloor = this.floors[this.floors.indexOf(this.carFloor) + Math.sign(next - this.carFloor)]!;
      this.moveOn();
    }, this.msPerFloor);
  }
}
