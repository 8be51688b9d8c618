import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    DoorBoard: undefined;
    AccessLog: { doorId?: string; doorName?: string };
    DoorOpeners: { id: string; name: string };
    AssistedEntry: undefined;
    LogRetention: undefined;
  }
}

export const doorDesk: AppFeature = {
  screens: {
    DoorBoard: onDemand(() => import('./DoorBoardPage')),
    AccessLog: onDemand(() => import('./AccessLogPage')),
    DoorOpeners: onDemand(() => import('./DoorOpenersPage')),
    AssistedEntry: onDemand(() => import('./AssistedEntryPage')),
    LogRetention: onDemand(() => import('./LogRetentionPage')),
  },
  manageRows: [
    {
      screen: 'AssistedEntry',
      label: phrase('Open for someone', '代开门'),
      icon: 'lock-open',
      access: 'doors.assist',
      order: 1,
      group: 'doors',
    },
    {
      screen: 'AccessLog',
      label: phrase('Access log', '通行记录'),
      icon: 'history',
      access: 'log.read',
      order: 2,
      group: 'doors',
    },
    {
      screen: 'LogRetention',
      label: phrase('Log retention', '记录保留期'),
      icon: 'auto-delete',
      access: 'community.manage',
      order: 85,
      group: 'community',
    },
  ],
  slots: {
    manageTop: { order: 50, access: 'doors.watch', Component: onDemand(() => import('./DeskSummary')) },
  },
};
