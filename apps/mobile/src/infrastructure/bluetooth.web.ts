import { CHANNEL_UUID } from '@smart-community/core/bluetooth/messages';
import type { Connect } from '../domain/bluetooth';

// The parts of Web Bluetooth that are used. TypeScript's DOM library lacks it.
interface Channel extends EventTarget {
  value: DataView;
  startNotifications(): Promise<unknown>;
  writeValueWithoutResponse(packet: Uint8Array): Promise<void>;
}
interface Gatt {
  connect(): Promise<unknown>;
  disconnect(): void;
  getPrimaryService(uuid: string): Promise<{ getCharacteristic(uuid: string): Promise<Channel> }>;
}
interface Bluetooth {
  getAvailability(): Promise<boolean>;
  requestDevice(options: { filters: { services: string[] }[] }): Promise<{ gatt: Gatt }>;
}

export const connectToDoor: Connect = async bleId => {
  const { bluetooth } = navigator as { bluetooth?: Bluetooth };
  if (!bluetooth) return 'unsupported';
  if (!(await bluetooth.getAvailability())) return 'off';
  const device = await bluetooth
    .requestDevice({ filters: [{ services: [bleId] }] })
    .catch(({ name }: Error) => (name === 'NotFoundError' ? ('too_far' as const) : ('denied' as const)));
  if (typeof device === 'string') return device;
  const { gatt } = device;
  try {
    await gatt.connect();
    const channel = await (await gatt.getPrimaryService(bleId)).getCharacteristic(CHANNEL_UUID);
    await channel.startNotifications();
    return {
      send: packet => channel.writeValueWithoutResponse(packet),
      listen: listener =>
        channel.addEventListener('characteristicvaluechanged', () =>
          listener(new Uint8Array(channel.value.buffer)),
        ),
      close: async () => gatt.disconnect(),
    };
  } catch (error) {
    gatt.disconnect();
    throw error;
  }
};
