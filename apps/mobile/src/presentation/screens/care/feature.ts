import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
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
    Guardianship: onDemand(() => import('./GuardianshipPage')),
    AskToWatch: onDemand(() => import('./AskToWatchPage')),
    GuardianLink: onDemand(() => import('./GuardianLinkPage')),
    SmartCare: onDemand(() => import('./SmartCarePage')),
    CareSubject: onDemand(() => import('./CareSubjectPage')),
    CareAlerts: onDemand(() => import('./CareAlertsPage')),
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
    homeSection: { order: 3, access: 'member', Component: onDemand(() => import('./OpenAlerts')) },
    background: { order: 30, access: 'member', Component: onDemand(() => import('./AlertListener')) },
  },
};
