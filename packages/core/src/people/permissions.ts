import type { Access } from '../api/route';
import { phrase, type Phrase } from '../phrase';

export const titles = ['admin', 'manager', 'guard', 'maintenance', 'finance'] as const;
export type Title = (typeof titles)[number];

export const titleNames: Record<Title, Phrase> = {
  admin: phrase('Admin', '管理员'),
  manager: phrase('Manager', '物业经理'),
  guard: phrase('Guard', '保安'),
  maintenance: phrase('Maintenance', '维修'),
  finance: phrase('Finance', '财务'),
};

/** Nobody grants, removes or signs in for a title that outranks their own. */
export const titleRanks: Record<Title, number> = {
  admin: 3,
  manager: 2,
  guard: 1,
  maintenance: 1,
  finance: 1,
};

export function outranks(title: Title | null, other: Title | null): boolean {
  return (title ? titleRanks[title] : 0) > (other ? titleRanks[other] : 0);
}

/** The one table of what each title may do. */
export const permissionHolders = {
  staff: titles,
  'community.manage': ['admin'],
  'audit.read': ['admin'],
  'staff.manage': ['admin', 'manager'],
  'people.manage': ['admin', 'manager'],
  'units.manage': ['admin', 'manager'],
  'doors.manage': ['admin', 'manager'],
  'doors.watch': ['admin', 'manager', 'guard', 'maintenance'],
  'doors.assist': ['admin', 'manager', 'guard'],
  'log.read': ['admin', 'manager', 'guard'],
  'log.export': ['admin', 'manager'],
  'directory.manage': ['admin', 'manager'],
  'content.manage': ['admin', 'manager'],
  'tickets.manage': ['admin', 'manager'],
  'tickets.work': ['admin', 'manager', 'guard', 'maintenance'],
  'bills.manage': ['admin', 'manager', 'finance'],
  'vehicles.manage': ['admin', 'manager'],
  'vehicles.check': ['admin', 'manager', 'guard'],
  'stewards.manage': ['admin', 'manager'],
  'posts.moderate': ['admin', 'manager'],
  'amenities.manage': ['admin', 'manager'],
  'amenities.serve': ['admin', 'manager', 'guard'],
  'devices.manage': ['admin', 'manager', 'maintenance'],
  'cameras.manage': ['admin', 'manager'],
  'care.respond': ['admin', 'manager', 'guard'],
} as const satisfies Record<string, readonly Title[]>;
export type Permission = keyof typeof permissionHolders;

export function isPermission(access: Access): access is Permission {
  return access in permissionHolders;
}

export function may(title: Title | null, permission: Permission): boolean {
  return title !== null && (permissionHolders[permission] as readonly Title[]).includes(title);
}

/** Where someone stands in one community. */
export interface Standing {
  status: 'active' | 'pending' | 'none';
  title: Title | null;
  hasHome: boolean;
}

/** The server's guard and the app's menus both ask this. */
export function hasAccess(standing: Standing, access: Access): boolean {
  switch (access) {
    case 'public':
    case 'signedIn':
      return true;
    case 'applicant':
      return standing.status !== 'none';
    case 'member':
      return standing.status === 'active';
    case 'resident':
      return standing.hasHome;
    default:
      return may(standing.title, access);
  }
}

/** Sums up one person's memberships in one community. */
export function standingOf(memberships: { status: string; title: Title | null }[]): Standing {
  const active = memberships.filter(({ status }) => status === 'active');
  const waiting = memberships.some(({ status }) => status === 'pending');
  return {
    status: active.length > 0 ? 'active' : waiting ? 'pending' : 'none',
    title: active.find(({ title }) => title !== null)?.title ?? null,
    hasHome: active.some(({ title }) => title === null),
  };
}
