import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';
import type { Door } from '@smart-community/core/doors/api';
import { DoorGrid } from './DoorGrid';

declare module '../../navigation/types' {
  interface Screens {
    DoorHistory: undefined;
    ArrangeDoors: undefined;
  }
  interface Slots {
    /** Other ways in, offered when a door has not opened. */
    doorFailure: { door: Door; close(): void };
  }
}

export const doors: AppFeature = {
  screens: {
    DoorHistory: onDemand(() => import('./DoorHistoryPage')),
    ArrangeDoors: onDemand(() => import('./ArrangeDoorsPage')),
  },
  profileRows: [
    {
      screen: 'DoorHistory',
      label: phrase('My door history', '我的开门记录'),
      icon: 'history',
      access: 'member',
      order: 30,
    },
  ],
  slots: { homeSection: { order: 0, access: 'member', Component: DoorGrid } },
};
