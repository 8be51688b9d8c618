import { EventEmitter } from 'node:events';
import { randomUUID } from 'node:crypto';

/** What becomes of one packet: the copies that arrive, each after its delay. None means that it is lost. */
export type Weather = (packet: Buffer, toward: 'door' | 'phone') => { packet: Buffer; delay: number }[];

export const calm: Weather = packet => [{ packet, delay: 0 }];

/** Drops, delays and repeats packets, the same way for the same seed. */
export function stormy(seed: number, loss = 0.2): Weather {
  const random = () => (seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  return packet =>
    Array.from({ length: random() < loss ? 0 : random() < 0.3 ? 2 : 1 }, () => ({
      packet,
      delay: random() * 60,
    }));
}

class Options {
  static RESULT_SUCCESS = 0;
  constructor(options: object) {
    Object.assign(this, options);
  }
}

/** Stands in for one adapter of @stoprocent/bleno, following its type declarations. */
class Adapter extends EventEmitter {
  Characteristic = Options;
  PrimaryService = Options;
  state = 'unknown';
  advert: { name: string; uuids: string[] } | null = null;
  services = [];
  hangUps = new Map<number, () => void>();

  constructor() {
    super();
    setTimeout(() => this.power('poweredOn'));
  }
  power(state: string) {
    this.advert = null;
    this.emit('stateChange', (this.state = state));
  }
  async setServicesAsync(services) {
    this.services = services;
  }
  async startAdvertisingAsync(name: string, uuids: string[]) {
    this.advert = { name, uuids };
  }
  async stopAdvertisingAsync() {
    this.advert = null;
  }
  disconnect(handle: number) {
    this.hangUps.get(handle)?.();
  }
  stop() {
    this.advert = null;
  }
}

/** The space between phones and doors. Only the two native libraries are replaced by it. */
class Air {
  adapters: Adapter[] = [];
  weather = calm;
  /** Every packet that was sent, whether or not it arrived. */
  sent: { packet: Buffer; toward: string }[] = [];
  phone = { state: 'PoweredOn', isPermitted: true, isNear: true, failingConnections: 0, scans: 0 };
  private handles = 0;

  reset() {
    Object.assign(this, { ...new Air(), adapters: this.adapters, handles: this.handles });
  }

  advertising(uuid?: string) {
    return this.adapters.filter(({ advert }) => advert && (!uuid || advert.uuids.includes(uuid)));
  }

  /** Connects and subscribes, as a central does. */
  connect(adapter: Adapter, listener: (packet: Buffer) => void) {
    const handle = ++this.handles;
    const [channel] = adapter.services[0].characteristics;
    const isOpen = () => adapter.hangUps.has(handle);
    const carry = (packet: Buffer, toward: 'door' | 'phone', arrive: (packet: Buffer) => void) => {
      this.sent.push({ packet, toward });
      for (const copy of this.weather(packet, toward))
        setTimeout(() => isOpen() && arrive(copy.packet), copy.delay);
    };
    adapter.hangUps.set(handle, () => {
      adapter.hangUps.delete(handle);
      channel.onUnsubscribe(handle);
      adapter.emit('disconnect', 'a phone', handle);
    });
    adapter.emit('accept', 'a phone', handle);
    channel.onSubscribe(handle, 20, packet => carry(packet, 'phone', listener));
    return {
      write(packet: Buffer) {
        if (!isOpen()) throw new Error('Device was disconnected');
        carry(packet, 'door', data => channel.onWriteRequest(handle, data, 0, true, () => {}));
      },
      close: () => adapter.disconnect(handle),
    };
  }
}

export const air = new Air();

export const bleno = {
  withBindings() {
    const adapter = new Adapter();
    air.adapters.push(adapter);
    return adapter;
  },
};

function deviceOf(adapter: Adapter) {
  let link;
  let monitor;
  return {
    // As on iOS, the id means nothing to any other phone.
    id: randomUUID(),
    name: adapter.advert.name,
    serviceUUIDs: adapter.advert.uuids.map(uuid => uuid.toUpperCase()),
    async connect() {
      if (air.phone.failingConnections-- > 0) throw new Error('GATT 133');
      link = air.connect(adapter, packet => monitor?.(null, { value: packet.toString('base64') }));
    },
    async discoverAllServicesAndCharacteristics() {},
    monitorCharacteristicForService(_service, _characteristic, listener) {
      monitor = listener;
      return { remove: () => (monitor = undefined) };
    },
    async writeCharacteristicWithoutResponseForService(service, characteristic, value) {
      const [{ uuid, characteristics }] = adapter.services;
      if (service !== uuid || characteristic !== characteristics[0].uuid)
        throw new Error('No such characteristic');
      link.write(Buffer.from(value, 'base64'));
    },
    async cancelConnection() {
      if (!link) throw new Error('Device is not connected');
      link.close();
    },
  };
}

const namedAfterKeys = new Proxy({}, { get: (_, name) => name });

/** Stands in for react-native-ble-plx. It ignores the scan's filter, as some phones do. */
export const blePlx = {
  State: namedAfterKeys,
  BleErrorCode: namedAfterKeys,
  ScanMode: namedAfterKeys,
  BleManager: class {
    scanning;
    async state() {
      return air.phone.state;
    }
    async startDeviceScan(_uuids, _options, listener) {
      air.phone.scans++;
      this.scanning = setInterval(() => {
        if (air.phone.isNear) for (const adapter of air.advertising()) listener(null, deviceOf(adapter));
      }, 10);
    }
    async stopDeviceScan() {
      clearInterval(this.scanning);
    }
  },
};
