import { phrase } from '@smart-community/core/phrase';
import { lazy } from 'react';
import type { AppFeature } from '../../navigation/types';
import type { RegisteredDoor } from '@smart-community/core/doors/registry';

declare module '../../navigation/types' {
  interface Screens {
    DoorRegistry: undefined;
    DoorSetup: { id: string };
    DoorEditor: { door?: RegisteredDoor };
  }
  interface Slots {
    /** On one door's page in Manage. */
    doorSetup: { door: RegisteredDoor };
  }
}

export const doorRegistry: AppFeature = {
  screens: {
    DoorRegistry: lazy(() => import('./DoorRegistryPage')),
    DoorSetup: lazy(() => import('./DoorSetupPage')),
    DoorEditor: lazy(() => import('./DoorEditorPage')),
  },
  manageRows: [
    {
      screen: 'DoorRegistry',
      label: phrase('Doors', '门禁'),
      icon: 'door-front',
      access: 'doors.manage',
      order: 20,
      group: 'doors',
    },
  ],
};
