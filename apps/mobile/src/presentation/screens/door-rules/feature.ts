import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    DoorHours: { id: string };
    HoldOpen: { id: string };
  }
}

export const doorRules: AppFeature = {
  screens: {
    DoorHours: onDemand(() => import('./DoorHoursPage')),
    HoldOpen: onDemand(() => import('./HoldOpenPage')),
  },
  slots: {
    doorSetup: { order: 30, access: 'doors.manage', Component: onDemand(() => import('./RuleRows')) },
  },
};
