import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';
import { AppLock } from './AppLock';

declare module '../../navigation/types' {
  interface Screens {
    Profile: undefined;
    Appearance: undefined;
    Account: undefined;
    ChangeNumber: undefined;
    DeleteAccount: undefined;
    Notifications: undefined;
    SignedInPhones: undefined;
  }
}

export const profile: AppFeature = {
  screens: {
    Profile: onDemand(() => import('./ProfilePage')),
    Appearance: onDemand(() => import('./AppearancePage')),
    Account: onDemand(() => import('./AccountPage')),
    ChangeNumber: onDemand(() => import('./ChangeNumberPage')),
    DeleteAccount: onDemand(() => import('./DeleteAccountPage')),
    Notifications: onDemand(() => import('./NotificationsPage')),
    SignedInPhones: onDemand(() => import('./SignedInPhonesPage')),
  },
  tabs: [
    { screen: 'Profile', label: phrase('Profile', '我的'), icon: 'person', access: 'signedIn', order: 90 },
  ],
  profileRows: [
    {
      screen: 'SignedInPhones',
      label: phrase('Signed-in phones', '已登录设备'),
      icon: 'devices',
      access: 'signedIn',
      order: 50,
    },
    {
      screen: 'Notifications',
      label: phrase('Notifications', '通知设置'),
      icon: 'notifications',
      access: 'signedIn',
      order: 60,
    },
    {
      screen: 'Appearance',
      label: phrase('Language and appearance', '语言与外观'),
      icon: 'palette',
      access: 'signedIn',
      order: 70,
    },
    {
      screen: 'Account',
      label: phrase('Account and privacy', '账号与隐私'),
      icon: 'manage-accounts',
      access: 'signedIn',
      order: 80,
    },
  ],
  // Not lazy, or Home would show before the lock.
  slots: { background: { order: 0, access: 'signedIn', Component: AppLock } },
};
