import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Inbox: undefined;
  }
}

export const inbox: AppFeature = {
  screens: {
    Inbox: onDemand(() => import('./InboxPage')),
  },
};
