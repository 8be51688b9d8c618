import type { RegisteredElevator } from '@smart-community/core/elevators/registry';
import { phrase } from '@smart-community/core/phrase';
import { lazy } from 'react';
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
    CallElevator: lazy(() => import('./CallElevatorPage')),
    ElevatorRegistry: lazy(() => import('./ElevatorRegistryPage')),
    ElevatorEditor: lazy(() => import('./ElevatorEditorPage')),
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
    homeSection: { order: 2, access: 'member', Component: lazy(() => import('./CallElevatorButton')) },
  },
};
