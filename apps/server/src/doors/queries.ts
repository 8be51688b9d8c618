import { rightsOf, type DoorRights, type DoorRule } from '@smart-community/core/doors/access';
import type { Door } from '@smart-community/core/doors/api';
import { SIMULATED } from '@smart-community/core/doors/drivers';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Caller } from '../platform/caller';
import { prepared } from '../platform/database/prepared';
import type { Db, Row, Tables } from '../platform/database/store';

export const isOccupied = sql<SqlBool>`exists (
  select 1 from occupancies where occupancies."unitId" = doors."unitId" and "endedAt" is null)`;

export type ListedDoor = Pick<
  Row<'doors'>,
  'id' | 'communityId' | 'name' | 'kind' | 'sortKey' | 'unitId' | 'deviceId' | 'bleId' | 'driver'
> & {
  onlineUntil: number;
};

/** A community's doors in service. The join leaves out retired ones, which have no gateway. */
export function selectDoors(
  db: Db,
  communityId: string,
): SelectQueryBuilder<Tables, 'doors' | 'gateways', ListedDoor> {
  return db
    .selectFrom('doors')
    .innerJoin('gateways', 'gateways.id', 'doors.gatewayId')
    .select(['doors.id', 'doors.communityId', 'doors.name', 'kind', 'sortKey', 'doors.unitId'])
    .select(['deviceId', 'bleId', 'driver', 'onlineUntil'])
    .where('doors.communityId', '=', communityId);
}

export function presentDoor(row: ListedDoor, now: number, unitIds = row.unitId ? [row.unitId] : []): Door {
  const { id, communityId, name, kind, bleId } = row;
  return {
    id,
    communityId,
    name,
    kind,
    deviceId: row.deviceId!,
    bleId,
    unitIds,
    online: row.onlineUntil > now,
    simulated: row.driver === SIMULATED,
  };
}

export function doorRightsOf({ homes, title }: Caller): DoorRights {
  return rightsOf(homes, title !== null);
}

export interface DoorToOpen extends DoorRule {
  id: string;
  communityId: string;
  gatewayId: string;
}

type RuleRow = Pick<Row<'doors'>, 'id' | 'communityId' | 'gatewayId' | 'kind' | 'hours' | 'isWayHome'> & {
  timezone: string;
  occupied: SqlBool;
  groups: string | null;
};

/** Doors in service, with all that the access decision needs. */
export function selectRules(db: Db): SelectQueryBuilder<Tables, 'doors' | 'communities', RuleRow> {
  const groups = sql<
    string | null
  >`(select string_agg("accessGroup", ${'\n'}) from "doorGroups" where "doorId" = doors.id)`;
  return db
    .selectFrom('doors')
    .innerJoin('communities', 'communities.id', 'doors.communityId')
    .select(['doors.id', 'communityId', 'gatewayId', 'kind', 'hours', 'isWayHome', 'timezone'])
    .select([isOccupied.as('occupied'), groups.as('groups')])
    .where('retiredAt', 'is', null);
}

export function ruleOf({ kind, groups, occupied, hours, isWayHome, timezone }: RuleRow): DoorRule {
  const hasHours = hours !== null && kind !== 'home' && !isWayHome;
  return {
    kind,
    groups: groups?.split('\n') ?? [],
    occupied: Boolean(occupied),
    hours: hasHours ? JSON.parse(hours) : null,
    timeZone: timezone,
  };
}

const doorById = prepared((db, { id }: { id: string }) => selectRules(db).where('doors.id', '=', id));

/** The door may be of any community. */
export async function findDoorToOpen(db: Db, id: string): Promise<DoorToOpen | null> {
  const [door] = (await doorById(db, { id })).rows;
  return door
    ? Object.assign(ruleOf(door), { id, communityId: door.communityId, gatewayId: door.gatewayId! })
    : null;
}
