import { phrase } from '@smart-community/core/phrase';
import { lazy } from 'react';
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
    Units: lazy(() => import('./UnitsPage')),
    UnitEditor: lazy(() => import('./UnitEditorPage')),
    GenerateUnits: lazy(() => import('./GenerateUnitsPage')),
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
