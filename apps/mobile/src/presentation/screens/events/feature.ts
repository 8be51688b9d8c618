import type { CommunityEvent } from '@smart-community/core/events/api';
import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Events: undefined;
    Event: { id: string };
    EventEditor: { event?: CommunityEvent };
    EventAttendees: { id: string };
  }
}

const entry = { screen: 'Events', label: phrase('Events', '社区活动'), icon: 'celebration' } as const;

export const events: AppFeature = {
  screens: {
    Events: onDemand(() => import('./EventsPage')),
    Event: onDemand(() => import('./EventPage')),
    EventEditor: onDemand(() => import('./EventEditorPage')),
    EventAttendees: onDemand(() => import('./AttendeesPage')),
  },
  homeTiles: [{ ...entry, tone: 'caution', access: 'member', order: 40 }],
  manageRows: [{ ...entry, access: 'content.manage', order: 20, group: 'life' }],
};
