import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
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
    DoorRegistry: onDemand(() => import('./DoorRegistryPage')),
    DoorSetup: onDemand(() => import('./DoorSetupPage')),
    DoorEditor: onDemand(() => import('./DoorEditorPage')),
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
