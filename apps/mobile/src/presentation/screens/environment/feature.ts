import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Environment: undefined;
  }
}

export const environment: AppFeature = {
  screens: { Environment: onDemand(() => import('./EnvironmentPage')) },
  homeTiles: [
    {
      screen: 'Environment',
      label: phrase('Environment', '环境监测'),
      icon: 'eco',
      tone: 'good',
      access: 'member',
      order: 52,
    },
  ],
};
