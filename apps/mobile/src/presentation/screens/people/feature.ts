import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Approvals: undefined;
    Application: { id: string };
    Members: undefined;
    Member: { id: string };
    OfficeCode: undefined;
  }
}

export const people: AppFeature = {
  screens: {
    Approvals: onDemand(() => import('./ApprovalsPage')),
    Application: onDemand(() => import('./ApplicationPage')),
    Members: onDemand(() => import('./MembersPage')),
    Member: onDemand(() => import('./MemberPage')),
    OfficeCode: onDemand(() => import('./OfficeCodePage')),
  },
  manageRows: [
    {
      screen: 'Approvals',
      label: phrase('Approvals', '入住审核'),
      icon: 'how-to-reg',
      access: 'people.manage',
      order: 10,
      group: 'people',
    },
    {
      screen: 'Members',
      label: phrase('Members', '成员'),
      icon: 'groups',
      access: 'people.manage',
      order: 20,
      group: 'people',
    },
    {
      screen: 'OfficeCode',
      label: phrase('Issue a sign-in code', '发放登录验证码'),
      icon: 'pin',
      access: 'people.manage',
      order: 60,
      group: 'people',
    },
  ],
};
