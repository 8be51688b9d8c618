import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Rosters: undefined;
  }
}

export const readers: AppFeature = {
  screens: { Rosters: onDemand(() => import('./RostersPage')) },
  manageRows: [
    {
      screen: 'Rosters',
      label: phrase('Working offline', '离线运行'),
      icon: 'cloud-off',
      access: 'doors.watch',
      order: 85,
      group: 'doors',
    },
  ],
  slots: {
    doorSetup: { order: 40, access: 'doors.manage', Component: onDemand(() => import('./ReaderSetup')) },
  },
};
