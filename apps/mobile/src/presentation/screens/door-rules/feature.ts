import { lazy } from 'react';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    DoorHours: { id: string };
    HoldOpen: { id: string };
  }
}

export const doorRules: AppFeature = {
  screens: {
    DoorHours: lazy(() => import('./DoorHoursPage')),
    HoldOpen: lazy(() => import('./HoldOpenPage')),
  },
  slots: {
    doorSetup: { order: 30, access: 'doors.manage', Component: lazy(() => import('./RuleRows')) },
  },
};
