import { phrase } from '@smart-community/core/phrase';
import { lazy } from 'react';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    MyHousehold: undefined;
    Household: { unitId: string };
    AddToHousehold: { unitId: string; hasPhone: boolean };
    AddWithoutPhone: undefined;
    LetHome: { unitId: string };
    MoveOut: { id: string };
  }
}

export const households: AppFeature = {
  screens: {
    MyHousehold: lazy(() => import('./MyHouseholdPage')),
    Household: lazy(() => import('./HouseholdPage')),
    AddToHousehold: lazy(() => import('./AddToHouseholdPage')),
    AddWithoutPhone: lazy(() => import('./AddWithoutPhonePage')),
    LetHome: lazy(() => import('./LetHomePage')),
    MoveOut: lazy(() => import('./MoveOutPage')),
  },
  profileRows: [
    {
      screen: 'MyHousehold',
      label: phrase('Household', '家庭成员'),
      icon: 'family-restroom',
      access: 'resident',
      order: 10,
    },
  ],
  slots: {
    homeSection: {
      order: 5,
      access: 'applicant',
      Component: lazy(async () => ({ default: (await import('./Invitations')).InvitationCards })),
    },
    background: {
      order: 50,
      access: 'signedIn',
      Component: lazy(async () => ({ default: (await import('./Invitations')).InvitationPrompt })),
    },
  },
};
