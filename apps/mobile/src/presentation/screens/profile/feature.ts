import { phrase } from '@smart-community/core/phrase';
import { lazy } from 'react';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Profile: undefined;
    Appearance: undefined;
  }
}

export const profile: AppFeature = {
  screens: {
    Profile: lazy(() => import('./ProfilePage')),
    Appearance: lazy(() => import('./AppearancePage')),
  },
  tabs: [
    { screen: 'Profile', label: phrase('Profile', '我的'), icon: 'person', access: 'signedIn', order: 90 },
  ],
  profileRows: [
    {
      screen: 'Appearance',
      label: phrase('Language and appearance', '语言与外观'),
      icon: 'palette',
      access: 'signedIn',
      order: 70,
    },
  ],
};
