import { base64 } from '@scure/base';
import { CHANNEL_UUID } from '@smart-community/core/bluetooth/messages';
import { SECOND } from '@smart-community/core/time';
import { PermissionsAndroid, Platform } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';
import type { BluetoothTrouble, Connect, Connection } from '../domain/bluetooth';

const LONGEST_SCAN = 5 * SECOND;
/** A door found with less of the tap left than this could not be opened in time. */
const SHORTEST_EXCHANGE = SECOND / 2;
const POLL = 50;

const stateTroubles: Partial<Record<State, BluetoothTrouble>> = {
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};
const scanTroubles: Partial<Record<BleErrorCode, BluetoothTrouble>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.LocationServicesDisabled]: 'denied',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
};

// Made at first use, since making it is what has iOS ask for permission.
let sharedManager: BleManager | undefined;

const pause = (): Promise<void> => new Promise(resolve => setTimeout(resolve, POLL));

async function isPermitted(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple(
    Platform.Version >= 31
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION],
  );
  return Object.values(answers).every(answer => answer === PermissionsAndroid.RESULTS.GRANTED);
}

/** iOS starts in the state Unknown, and stays there while it asks for permission. */
async function radioTrouble(manager: BleManager, timeLeft: () => number): Promise<BluetoothTrouble | null> {
  for (; timeLeft() > 0; await pause()) {
    const state = await manager.state();
    if (state === State.PoweredOn) return null;
    if (stateTroubles[state]) return stateTroubles[state];
  }
  return 'off';
}

/** A device's id differs from phone to phone and its name is shared, so only the service names a door. */
async function find(
  manager: BleManager,
  bleId: string,
  timeLeft: () => number,
): Promise<Device | BluetoothTrouble> {
  const giveUpAt = Math.max(SHORTEST_EXCHANGE, timeLeft() - LONGEST_SCAN);
  let found: Device | BluetoothTrouble | undefined;
  try {
    await manager.startDeviceScan([bleId], { scanMode: ScanMode.LowLatency }, (error, device) => {
      if (error) found ??= scanTroubles[error.errorCode] ?? 'too_far';
      else if (device?.serviceUUIDs?.some(uuid => uuid.toLowerCase() === bleId)) found ??= device;
    });
    while (!found && timeLeft() > giveUpAt) await pause();
    return found ?? 'too_far';
  } finally {
    await manager.stopDeviceScan();
  }
}

async function open(device: Device, bleId: string, timeLeft: () => number): Promise<Connection> {
  let subscription: Subscription | undefined;
  const close = async (): Promise<void> => {
    subscription?.remove();
    // It rejects when the link has already dropped.
    await device.cancelConnection().catch(() => {});
  };
  try {
    await device.connect({ timeout: Math.max(1, Math.ceil(timeLeft())) });
    await device.discoverAllServicesAndCharacteristics();
  } catch (error) {
    await close();
    throw error;
  }
  return {
    close,
    send: packet =>
      device.writeCharacteristicWithoutResponseForService(bleId, CHANNEL_UUID, base64.encode(packet)),
    listen(listener) {
      subscription = device.monitorCharacteristicForService(bleId, CHANNEL_UUID, (_error, channel) => {
        if (channel?.value) listener(base64.decode(channel.value));
      });
    },
  };
}

export const connectToDoor: Connect = async (bleId, timeLeft) => {
  if (!(await isPermitted())) return 'denied';
  const manager = (sharedManager ??= new BleManager());
  const found = (await radioTrouble(manager, timeLeft)) ?? (await find(manager, bleId, timeLeft));
  if (typeof found === 'string') return found;
  // Android's first connection often fails with its catch-all error 133. A new scan would count towards its limit.
  return open(found, bleId, timeLeft).catch((error: unknown) => {
    if (timeLeft() <= SHORTEST_EXCHANGE) throw error;
    return open(found, bleId, timeLeft);
  });
};
