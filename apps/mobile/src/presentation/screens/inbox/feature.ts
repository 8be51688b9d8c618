import { lazy } from 'react';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Inbox: undefined;
  }
}

export const inbox: AppFeature = {
  screens: {
    Inbox: lazy(() => import('./InboxPage')),
  },
};
