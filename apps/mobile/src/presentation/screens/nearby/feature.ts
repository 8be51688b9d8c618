import type { NearbyPlace } from '@smart-community/core/nearby/api';
import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Nearby: undefined;
    NearbyPlaces: undefined;
    PlaceEditor: { place?: NearbyPlace };
  }
}

export const nearby: AppFeature = {
  screens: {
    Nearby: onDemand(() => import('./NearbyPage')),
    NearbyPlaces: onDemand(() => import('./PlacesPage')),
    PlaceEditor: onDemand(() => import('./PlaceEditorPage')),
  },
  homeTiles: [
    {
      screen: 'Nearby',
      label: phrase('Nearby Guide', '周边指南'),
      icon: 'map',
      tone: 'good',
      access: 'member',
      order: 53,
    },
  ],
  manageRows: [
    {
      screen: 'NearbyPlaces',
      label: phrase('Nearby places', '周边地点'),
      icon: 'map',
      access: 'content.manage',
      order: 80,
      group: 'life',
    },
  ],
};
