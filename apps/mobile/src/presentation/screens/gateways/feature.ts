import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Gateways: undefined;
  }
}

export const gateways: AppFeature = {
  screens: {
    Gateways: onDemand(() => import('./GatewaysPage')),
  },
  manageRows: [
    {
      screen: 'Gateways',
      label: phrase('Gateways', '网关'),
      icon: 'router',
      access: 'doors.manage',
      order: 80,
      group: 'doors',
    },
  ],
};
