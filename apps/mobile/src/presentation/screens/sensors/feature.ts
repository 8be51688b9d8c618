import { phrase } from '@smart-community/core/phrase';
import type { Sensor } from '@smart-community/core/sensors/api';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Sensors: undefined;
    /** `simulates` offers the built-in gateway, where something feeds its sensors, as in the demo. */
    SensorEditor: { sensor?: Sensor; simulates: boolean };
  }
}

export const sensors: AppFeature = {
  screens: {
    Sensors: onDemand(() => import('./SensorsPage')),
    SensorEditor: onDemand(() => import('./SensorEditorPage')),
  },
  manageRows: [
    {
      screen: 'Sensors',
      label: phrase('Sensors', '传感器'),
      icon: 'sensors',
      access: 'devices.manage',
      order: 40,
      group: 'devices',
    },
  ],
};
