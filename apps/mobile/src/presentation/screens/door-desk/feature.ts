import { phrase } from '@smart-community/core/phrase';
import { lazy } from 'react';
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
    DoorBoard: lazy(() => import('./DoorBoardPage')),
    AccessLog: lazy(() => import('./AccessLogPage')),
    DoorOpeners: lazy(() => import('./DoorOpenersPage')),
    AssistedEntry: lazy(() => import('./AssistedEntryPage')),
    LogRetention: lazy(() => import('./LogRetentionPage')),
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
  slots: { manageTop: { order: 50, access: 'doors.watch', Component: lazy(() => import('./DeskSummary')) } },
};
