import { phrase } from '@smart-community/core/phrase';
import type { Assignment } from '@smart-community/core/steward/assignments';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Steward: undefined;
    StewardInbox: undefined;
    StewardAssignments: undefined;
    AssignSteward: { assignment?: Assignment };
  }
  interface Slots {
    /** Beside Chat and Call, while the home has a steward. Fill it with a compact `ActionButton`. */
    stewardAction: object;
  }
}

export const steward: AppFeature = {
  screens: {
    Steward: onDemand(() => import('./StewardPage')),
    StewardInbox: onDemand(() => import('./StewardInboxPage')),
    StewardAssignments: onDemand(() => import('./AssignmentsPage')),
    AssignSteward: onDemand(() => import('./AssignPage')),
  },
  homeTiles: [
    {
      screen: 'Steward',
      label: phrase('Steward', '管家'),
      icon: 'support-agent',
      access: 'resident',
      order: 21,
    },
  ],
  manageRows: [
    {
      screen: 'StewardInbox',
      label: phrase('Steward inbox', '管家消息'),
      icon: 'chat',
      access: 'staff',
      order: 70,
      group: 'services',
    },
    {
      screen: 'StewardAssignments',
      label: phrase('Stewards', '管家分配'),
      icon: 'support-agent',
      access: 'stewards.manage',
      order: 71,
      group: 'services',
    },
  ],
};
