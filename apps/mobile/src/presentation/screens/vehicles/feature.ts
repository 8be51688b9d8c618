import { phrase } from '@smart-community/core/phrase';
import type { Vehicle } from '@smart-community/core/vehicles/api';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Vehicles: undefined;
    VehicleEditor: { vehicle?: Vehicle };
    VehicleRegister: undefined;
    PlateLookUp: undefined;
  }
}

export const vehicles: AppFeature = {
  screens: {
    Vehicles: onDemand(() => import('./VehiclesPage')),
    VehicleEditor: onDemand(() => import('./VehicleEditorPage')),
    VehicleRegister: onDemand(() => import('./RegisterPage')),
    PlateLookUp: onDemand(() => import('./LookUpPage')),
  },
  homeTiles: [
    {
      screen: 'Vehicles',
      label: phrase('My Vehicles', '我的车辆'),
      icon: 'directions-car',
      access: 'resident',
      order: 22,
    },
  ],
  manageRows: [
    {
      screen: 'VehicleRegister',
      label: phrase('Vehicle register', '车辆审核'),
      icon: 'directions-car',
      access: 'vehicles.manage',
      order: 40,
      group: 'services',
    },
    {
      screen: 'PlateLookUp',
      label: phrase('Plate look-up', '车牌查询'),
      icon: 'manage-search',
      access: 'vehicles.check',
      order: 41,
      group: 'services',
    },
  ],
};
