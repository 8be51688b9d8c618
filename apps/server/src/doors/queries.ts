import { rightsOf, type DoorRights, type DoorRule } from '@smart-community/core/doors/access';
import type { Door } from '@smart-community/core/doors/api';
import { SIMULATED } from '@smart-community/core/doors/drivers';
import { sql, type AliasedRawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Caller, Person } from '../platform/caller';
import { preparedWithList } from '../platform/database/prepared';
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

/** A door's groups, one to a line. A lobby can have hundreds, so whoever asks about a few names them in `among`. */
export function listedGroups(among?: string[]): AliasedRawBuilder<string | null, 'groups'> {
  const filter = among ? sql`and "accessGroup" in (${sql.join(among)})` : sql``;
  return sql<string | null>`(select string_agg("accessGroup", ${'\n'}) from "doorGroups"
    where "doorId" = doors.id ${filter})`.as('groups');
}

/** Doors in service, with all that the access decision needs. */
export function selectRules(
  db: Db,
  among?: string[],
): SelectQueryBuilder<Tables, 'doors' | 'communities', RuleRow> {
  return db
    .selectFrom('doors')
    .innerJoin('communities', 'communities.id', 'doors.communityId')
    .select(['doors.id', 'communityId', 'gatewayId', 'kind', 'hours', 'isWayHome', 'timezone'])
    .select([isOccupied.as('occupied'), listedGroups(among)])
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

function toDoorToOpen(door: RuleRow | undefined): DoorToOpen | null {
  if (!door) return null;
  return Object.assign(ruleOf(door), {
    id: door.id,
    communityId: door.communityId,
    gatewayId: door.gatewayId!,
  });
}

/** The door may be of any community. */
export async function findDoorToOpen(db: Db, id: string): Promise<DoorToOpen | null> {
  return toDoorToOpen(await selectRules(db).where('doors.id', '=', id).executeTakeFirst());
}

const doorAmongGroups = preparedWithList((db, { id }: { id: string }, groups) =>
  selectRules(db, groups).where('doors.id', '=', id),
);

/** `findDoorToOpen`, with only the groups that could matter to this person in any of their communities. */
export async function findDoorFor(db: Db, id: string, { memberships }: Person): Promise<DoorToOpen | null> {
  const { groups } = rightsOf(
    memberships.flatMap(({ home }) => home ?? []),
    true,
  );
  return toDoorToOpen((await doorAmongGroups(db, { id }, groups)).rows[0]);
}
