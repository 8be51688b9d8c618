import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    DoorAlarms: undefined;
  }
}

export const doorHealth: AppFeature = {
  screens: { DoorAlarms: onDemand(() => import('./DoorAlarmsPage')) },
  manageRows: [
    {
      screen: 'DoorAlarms',
      label: phrase('Door alarms', '门禁报警'),
      icon: 'warning',
      access: 'doors.watch',
      order: 3,
      group: 'doors',
    },
  ],
};
