import type { CameraSetup } from '@smart-community/core/cameras/api';
import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Surveillance: undefined;
    Camera: { id: string; name: string; simulated: boolean };
    CameraRegistry: undefined;
    CameraEditor: { camera?: CameraSetup };
  }
}

export const cameras: AppFeature = {
  screens: {
    Surveillance: onDemand(() => import('./SurveillancePage')),
    Camera: onDemand(() => import('./CameraPage')),
    CameraRegistry: onDemand(() => import('./CameraRegistryPage')),
    CameraEditor: onDemand(() => import('./CameraEditorPage')),
  },
  homeTiles: [
    {
      screen: 'Surveillance',
      label: phrase('Surveillance', '视频监控'),
      icon: 'videocam',
      access: 'member',
      order: 23,
    },
  ],
  manageRows: [
    {
      screen: 'CameraRegistry',
      label: phrase('Cameras', '摄像头'),
      icon: 'videocam',
      access: 'cameras.manage',
      order: 20,
      group: 'devices',
    },
  ],
};
