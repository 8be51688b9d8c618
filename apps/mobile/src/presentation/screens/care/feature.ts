import { phrase } from '@smart-community/core/phrase';
import { lazy } from 'react';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Guardianship: undefined;
    AskToWatch: undefined;
    GuardianLink: { id: string };
    SmartCare: undefined;
    /** With no id, it enrols someone. */
    CareSubject: { id?: string };
    CareAlerts: undefined;
  }
}

export const care: AppFeature = {
  screens: {
    Guardianship: lazy(() => import('./GuardianshipPage')),
    AskToWatch: lazy(() => import('./AskToWatchPage')),
    GuardianLink: lazy(() => import('./GuardianLinkPage')),
    SmartCare: lazy(() => import('./SmartCarePage')),
    CareSubject: lazy(() => import('./CareSubjectPage')),
    CareAlerts: lazy(() => import('./CareAlertsPage')),
  },
  homeTiles: [
    {
      screen: 'Guardianship',
      label: phrase('Guardianship', '家人守护'),
      icon: 'family-restroom',
      access: 'member',
      order: 50,
    },
    {
      screen: 'SmartCare',
      label: phrase('Smart Care', '智慧关怀'),
      icon: 'favorite',
      tone: 'bad',
      access: 'resident',
      order: 51,
    },
  ],
  manageRows: [
    {
      screen: 'CareAlerts',
      label: phrase('Care alerts', '关怀警报'),
      icon: 'sos',
      access: 'care.respond',
      order: 1,
      group: 'services',
    },
  ],
  slots: {
    homeSection: { order: 3, access: 'member', Component: lazy(() => import('./OpenAlerts')) },
    background: { order: 30, access: 'member', Component: lazy(() => import('./AlertListener')) },
  },
};
