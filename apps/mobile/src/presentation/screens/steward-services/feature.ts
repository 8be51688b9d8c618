import { phrase } from '@smart-community/core/phrase';
import type { ServiceItem } from '@smart-community/core/steward-services/api';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    StewardServices: undefined;
    OrderService: { item: ServiceItem };
    MyServiceOrders: undefined;
    ServiceOrderBoard: undefined;
    ServiceCatalogue: undefined;
    ServiceEditor: { item?: ServiceItem };
  }
}

export const stewardServices: AppFeature = {
  screens: {
    StewardServices: onDemand(() => import('./ServicesPage')),
    OrderService: onDemand(() => import('./OrderPage')),
    MyServiceOrders: onDemand(() => import('./MyOrdersPage')),
    ServiceOrderBoard: onDemand(() => import('./OrderBoardPage')),
    ServiceCatalogue: onDemand(() => import('./CataloguePage')),
    ServiceEditor: onDemand(() => import('./ServiceEditorPage')),
  },
  homeTiles: [
    {
      screen: 'StewardServices',
      label: phrase('Steward Services', '管家服务'),
      icon: 'cleaning-services',
      tone: 'good',
      access: 'resident',
      order: 32,
    },
  ],
  manageRows: [
    {
      screen: 'ServiceOrderBoard',
      label: phrase('Service orders', '服务订单'),
      icon: 'assignment',
      access: 'staff',
      order: 72,
      group: 'services',
    },
    {
      screen: 'ServiceCatalogue',
      label: phrase('Service catalogue', '服务项目'),
      icon: 'cleaning-services',
      access: 'stewards.manage',
      order: 73,
      group: 'services',
    },
  ],
};
