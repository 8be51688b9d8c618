import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Passes: undefined;
    InviteVisitor: undefined;
    Pass: { id: string };
  }
}

export const passes: AppFeature = {
  screens: {
    Passes: onDemand(() => import('./PassesPage')),
    InviteVisitor: onDemand(() => import('./InvitePage')),
    Pass: onDemand(() => import('./PassPage')),
  },
  homeTiles: [
    {
      screen: 'Passes',
      label: phrase('Visitors', '访客'),
      icon: 'person-add',
      tone: 'good',
      access: 'resident',
      order: 10,
    },
  ],
};
