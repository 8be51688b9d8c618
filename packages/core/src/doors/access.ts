import type { UnitAddress } from '../people/units';
import { isWithinHours, type WeeklyHours } from '../weekly-hours';

export const doorKinds = ['common', 'shared', 'home', 'staff'] as const;
export type DoorKind = (typeof doorKinds)[number];

/** A whole building, or one of its entrances. Units added there later are included. */
export interface BuildingPick {
  building: string;
  entrance: string;
}

/**
 * Doors admit groups and people belong to groups. As plain strings they serve as a database
 * index on the server and as a compact roster on a gateway.
 */
export const accessGroups = {
  members: 'members',
  unit: (unitId: string): string => `unit:${unitId}`,
  building: ({ building, entrance }: BuildingPick): string => `building:${building}\t${entrance}`,
};

export interface DoorRule {
  kind: DoorKind;
  groups: string[];
  /** True for a home door whose unit has a household. */
  occupied: boolean;
  /** When members may open it. Null, as for a home or the way home, is always. */
  hours: WeeklyHours | null;
  timeZone: string;
}

export interface DoorRights {
  groups: string[];
  isStaff: boolean;
}

export function groupsOfDoor(door: {
  kind: DoorKind;
  unitIds: string[];
  buildings: BuildingPick[];
}): string[] {
  if (door.kind === 'common') return [accessGroups.members];
  return [...new Set([...door.unitIds.map(accessGroups.unit), ...door.buildings.map(accessGroups.building)])];
}

export type HomeRights = Pick<UnitAddress, 'building' | 'entrance'> & { unitId: string; livesHere: boolean };

/** The rights that one person's active memberships add up to. */
export function rightsOf(homes: HomeRights[], isStaff: boolean): DoorRights {
  const groups = new Set<string>(isStaff || homes.length > 0 ? [accessGroups.members] : []);
  for (const home of homes.filter(({ livesHere }) => livesHere)) {
    groups.add(accessGroups.unit(home.unitId));
    groups.add(accessGroups.building(home));
    groups.add(accessGroups.building({ building: home.building, entrance: '' }));
  }
  return { groups: [...groups], isStaff };
}

export type AccessDecision =
  | { allowed: true; as: 'member' | 'staff' }
  | { allowed: false; reason: 'no_right' | 'occupied_home' | 'outside_hours' };

/** The one decision on who may open what. The server and every gateway call it. */
export function decideAccess(door: DoorRule, rights: DoorRights, at: number): AccessDecision {
  const isListed = rights.groups.some(group => door.groups.includes(group));
  if (isListed && (!door.hours || isWithinHours(door.hours, at, door.timeZone)))
    return { allowed: true, as: 'member' };
  if (!rights.isStaff) return { allowed: false, reason: isListed ? 'outside_hours' : 'no_right' };
  return door.occupied ? { allowed: false, reason: 'occupied_home' } : { allowed: true, as: 'staff' };
}
