import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Staff: undefined;
    InviteStaff: undefined;
    AuditTrail: undefined;
  }
}

export const staff: AppFeature = {
  screens: {
    Staff: onDemand(() => import('./StaffPage')),
    InviteStaff: onDemand(() => import('./InviteStaffPage')),
    AuditTrail: onDemand(() => import('./AuditTrailPage')),
  },
  manageRows: [
    {
      screen: 'Staff',
      label: phrase('Staff', '员工'),
      icon: 'badge',
      access: 'staff.manage',
      order: 50,
      group: 'people',
    },
    {
      screen: 'AuditTrail',
      label: phrase('Audit trail', '审计日志'),
      icon: 'policy',
      access: 'audit.read',
      order: 80,
      group: 'community',
    },
  ],
};
