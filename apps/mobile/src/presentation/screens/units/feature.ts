import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';
import type { Unit } from '@smart-community/core/people/units';

declare module '../../navigation/types' {
  interface Screens {
    Units: undefined;
    UnitEditor: { unit?: Unit };
    GenerateUnits: undefined;
  }
}

export const units: AppFeature = {
  screens: {
    Units: onDemand(() => import('./UnitsPage')),
    UnitEditor: onDemand(() => import('./UnitEditorPage')),
    GenerateUnits: onDemand(() => import('./GenerateUnitsPage')),
  },
  manageRows: [
    {
      screen: 'Units',
      label: phrase('Units', '房屋'),
      icon: 'apartment',
      access: 'units.manage',
      order: 30,
      group: 'people',
    },
  ],
};
