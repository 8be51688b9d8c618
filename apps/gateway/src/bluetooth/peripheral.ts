import { CHANNEL_UUID } from '@smart-community/core/bluetooth/messages';
import { SECOND } from '@smart-community/core/time';
import type { Bleno, ConnectionHandle, PrimaryService } from '@stoprocent/bleno';
import type { Logger } from 'pino';

/** A radio takes few connections at once, so an idle phone may not keep one. */
const CONNECTION_LIFETIME = 12 * SECOND;
const COMMAND_TIMEOUT = 5 * SECOND;
/** Every door has this name. Phones go by the service's UUID, and passers-by learn nothing. */
const ADVERTISED_NAME = 'Door';

export interface Offer {
  bleId: string;
  /** Begins one phone's conversation, and answers what takes its packets. */
  converse(send: (packet: Uint8Array) => void): (packet: Uint8Array) => void;
}

/** bleno waits for ever on an adapter that was pulled out. */
function inTime(command: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The adapter did not answer')), COMMAND_TIMEOUT);
    command.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** One Bluetooth adapter, offering at most one door. */
export class Peripheral {
  private readonly receivers = new Map<ConnectionHandle, (packet: Uint8Array) => void>();
  private readonly hangUps = new Map<ConnectionHandle, NodeJS.Timeout>();
  private wanted: Offer | null = null;
  private advertisedId: string | null = null;
  private queue = Promise.resolve();

  /** `adapter` is a Linux name such as `hci0`. `onSettled` runs whenever `isReady` may have changed. */
  static async open(adapter: string, log: Logger, onSettled: () => void): Promise<Peripheral> {
    const number = /^hci(\d+)$/.exec(adapter)?.[1];
    if (number === undefined) throw new Error('GATEWAY_BLUETOOTH must name an adapter, such as hci0');
    const { withBindings } = await import('@stoprocent/bleno');
    return new Peripheral(withBindings('hci', { deviceId: Number(number) }), log, onSettled);
  }

  private constructor(
    private readonly bleno: Bleno,
    private readonly log: Logger,
    private readonly onSettled: () => void,
  ) {
    bleno.on('accept', (_address, handle) => {
      this.forget(handle);
      this.hangUps.set(
        handle,
        setTimeout(() => bleno.disconnect(handle), CONNECTION_LIFETIME),
      );
    });
    bleno.on('disconnect', (_address, handle) => this.forget(handle));
    bleno.on('stateChange', state => {
      log[state === 'poweredOn' ? 'info' : 'warn']({ state }, 'The Bluetooth adapter changed state');
      this.advertisedId = null;
      void this.offer(this.wanted);
    });
  }

  get isReady(): boolean {
    return this.bleno.state === 'poweredOn' && this.advertisedId === (this.wanted?.bleId ?? null);
  }

  /** Safe to repeat, which also tries again after a failure. */
  offer(offer: Offer | null): Promise<void> {
    this.wanted = offer;
    return (this.queue = this.queue
      .then(() => this.advertise())
      .catch((err: unknown) => this.log.warn({ err }, 'The door could not be advertised by Bluetooth'))
      .then(this.onSettled));
  }

  async close(): Promise<void> {
    await this.offer(null);
    for (const handle of [...this.hangUps.keys()]) this.forget(handle);
    this.bleno.stop();
  }

  private async advertise(): Promise<void> {
    const { bleno, wanted } = this;
    if (bleno.state !== 'poweredOn' || this.isReady) return;
    if (this.advertisedId) {
      this.advertisedId = null;
      this.receivers.clear();
      await inTime(bleno.stopAdvertisingAsync());
    }
    if (!wanted) return;
    await inTime(bleno.setServicesAsync([this.serviceFor(wanted)]));
    await inTime(bleno.startAdvertisingAsync(ADVERTISED_NAME, [wanted.bleId]));
    this.advertisedId = wanted.bleId;
  }

  private serviceFor({ bleId, converse }: Offer): PrimaryService {
    const { Characteristic, PrimaryService: Service } = this.bleno;
    const channel = new Characteristic({
      uuid: CHANNEL_UUID,
      properties: ['write', 'writeWithoutResponse', 'notify'],
      onSubscribe: (handle, _size, notify) => {
        const receive = converse(packet => {
          // A handle is used again by the next phone.
          if (this.receivers.get(handle) === receive) notify(Buffer.from(packet));
        });
        this.receivers.set(handle, receive);
      },
      onUnsubscribe: handle => this.receivers.delete(handle),
      onWriteRequest: (handle, data, _offset, _withoutResponse, done) => {
        done(Characteristic.RESULT_SUCCESS);
        this.receivers.get(handle)?.(Uint8Array.from(data));
      },
    });
    return new Service({ uuid: bleId, characteristics: [channel] });
  }

  private forget(handle: ConnectionHandle): void {
    clearTimeout(this.hangUps.get(handle));
    this.hangUps.delete(handle);
    this.receivers.delete(handle);
  }
}
