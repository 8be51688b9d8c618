import type { Link } from '@smart-community/core/bluetooth/phone-side';
import { phrase } from '@smart-community/core/phrase';

export const bluetoothTroubles = {
  off: phrase('Bluetooth is off. Turn it on and try again', '蓝牙未开启，请打开蓝牙后重试'),
  denied: phrase('This app may not use Bluetooth. Allow it in Settings', '未获得蓝牙权限，请在设置中允许'),
  too_far: phrase(
    'Too far away for Bluetooth. Stand next to the door',
    '距离太远，蓝牙未找到门禁，请靠近后重试',
  ),
  unsupported: phrase('This device has no Bluetooth that the app can use', '此设备不支持蓝牙开门'),
  not_ready: phrase('Bluetooth works once this phone has been online', '手机联网一次后才能使用蓝牙开门'),
};
export type BluetoothTrouble = keyof typeof bluetoothTroubles;

export interface Connection extends Link {
  close(): Promise<unknown>;
}

/** Finds the door that advertises `bleId`. Rejects if it was found and the connection failed. */
export type Connect = (bleId: string, timeLeft: () => number) => Promise<Connection | BluetoothTrouble>;
