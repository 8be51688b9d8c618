import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Manage: undefined;
    CommunityDetails: undefined;
  }
  interface Slots {
    /** Between the counts and the menu. */
    manageTop: object;
    /** In the title bar. */
    manageAction: object;
  }
}

export const manage: AppFeature = {
  screens: {
    Manage: onDemand(() => import('./ManagePage')),
    CommunityDetails: onDemand(() => import('./CommunityDetailsPage')),
  },
  tabs: [
    {
      screen: 'Manage',
      label: phrase('Manage', '管理'),
      icon: 'admin-panel-settings',
      access: 'staff',
      order: 80,
    },
  ],
  manageRows: [
    {
      screen: 'CommunityDetails',
      label: phrase('Community details', '小区资料'),
      icon: 'location-city',
      access: 'community.manage',
      order: 90,
      group: 'community',
    },
  ],
};
