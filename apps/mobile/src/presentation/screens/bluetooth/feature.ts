import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';
import { DoorKeyKeeper } from './DoorKeyKeeper';
import { TryBluetooth } from './TryBluetooth';

export const bluetooth: AppFeature = {
  slots: {
    background: { order: 20, access: 'member', Component: DoorKeyKeeper },
    doorFailure: { order: 1, access: 'member', Component: TryBluetooth },
    doorSetup: { order: 40, access: 'doors.manage', Component: onDemand(() => import('./BluetoothSetup')) },
  },
};
