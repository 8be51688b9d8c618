import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    ImportUnits: undefined;
  }
}

export const imports: AppFeature = {
  screens: { ImportUnits: onDemand(() => import('./ImportUnitsPage')) },
  manageRows: [
    {
      screen: 'ImportUnits',
      label: phrase('Import units', '导入房屋'),
      icon: 'upload-file',
      access: 'units.manage',
      order: 35,
      group: 'people',
    },
  ],
};
