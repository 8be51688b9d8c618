import type { RegisteredElevator } from '@smart-community/core/elevators/registry';
import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    CallElevator: undefined;
    ElevatorRegistry: undefined;
    ElevatorEditor: { elevator?: RegisteredElevator };
  }
}

export const elevators: AppFeature = {
  screens: {
    CallElevator: onDemand(() => import('./CallElevatorPage')),
    ElevatorRegistry: onDemand(() => import('./ElevatorRegistryPage')),
    ElevatorEditor: onDemand(() => import('./ElevatorEditorPage')),
  },
  manageRows: [
    {
      screen: 'ElevatorRegistry',
      label: phrase('Elevators', '电梯'),
      icon: 'elevator',
      access: 'devices.manage',
      order: 10,
      group: 'devices',
    },
  ],
  slots: {
    homeSection: { order: 2, access: 'member', Component: onDemand(() => import('./CallElevatorButton')) },
  },
};
