import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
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
    MyHousehold: onDemand(() => import('./MyHouseholdPage')),
    Household: onDemand(() => import('./HouseholdPage')),
    AddToHousehold: onDemand(() => import('./AddToHouseholdPage')),
    AddWithoutPhone: onDemand(() => import('./AddWithoutPhonePage')),
    LetHome: onDemand(() => import('./LetHomePage')),
    MoveOut: onDemand(() => import('./MoveOutPage')),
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
      Component: onDemand(async () => ({ default: (await import('./Invitations')).InvitationCards })),
    },
    background: {
      order: 50,
      access: 'signedIn',
      Component: onDemand(async () => ({ default: (await import('./Invitations')).InvitationPrompt })),
    },
  },
};
