import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { bluetoothSupport } from '../../../infrastructure/bluetooth-support';
import { ActionButton } from '../../components/Buttons';
import type { Slots } from '../../navigation/types';
import { openDoor, useWasRefused } from '../doors/attempts';

export function TryBluetooth({ door }: Slots['doorFailure']): ReactElement | null {
  if (useWasRefused() || !door.bleId || bluetoothSupport === 'none') return null;
  return (
    <ActionButton
      variant="tonal"
      icon="bluetooth"
      label={phrase('Try Bluetooth', '尝试蓝牙开门')}
      onPress={() => openDoor(door, 'bluetooth')}
    />
  );
}
