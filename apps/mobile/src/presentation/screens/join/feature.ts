import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Join: undefined;
  }
}

export const join: AppFeature = {
  screens: {
    Join: onDemand(() => import('./JoinPage')),
  },
  profileRows: [
    {
      screen: 'Join',
      label: phrase('Join another home', '加入其他房屋'),
      icon: 'add-home',
      access: 'signedIn',
      order: 20,
    },
  ],
};
