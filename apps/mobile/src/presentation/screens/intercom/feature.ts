import type { Station } from '@smart-community/core/intercom/stations';
import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Intercom: undefined;
    DoorStations: undefined;
    DoorStationEditor: { station?: Station };
  }
}

declare module '../../../data/settings' {
  interface Settings {
    /** Keeps an Android phone connected while the app is in the background. */
    ringsInPocket?: boolean;
  }
}

export const intercom: AppFeature = {
  screens: {
    Intercom: onDemand(() => import('./IntercomPage')),
    DoorStations: onDemand(() => import('./StationsPage')),
    DoorStationEditor: onDemand(() => import('./StationEditorPage')),
  },
  homeTiles: [
    {
      screen: 'Intercom',
      label: phrase('Intercom', '可视对讲'),
      icon: 'doorbell',
      access: 'member',
      order: 24,
    },
  ],
  manageRows: [
    {
      screen: 'DoorStations',
      label: phrase('Door stations', '门口机'),
      icon: 'doorbell',
      access: 'cameras.manage',
      order: 21,
      group: 'devices',
    },
  ],
  slots: {
    background: { order: 60, access: 'signedIn', Component: onDemand(() => import('./CallListener')) },
    stewardAction: { order: 10, access: 'resident', Component: onDemand(() => import('./CallSteward')) },
  },
};
