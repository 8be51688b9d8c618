import { urlOf } from '@smart-community/core/api/route';
import { passApi, type Pass } from '@smart-community/core/passes/api';
import { statusOf, worksUntil, type PassLife, type PassStatus } from '@smart-community/core/passes/status';
import { toIso } from '@smart-community/core/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import { selectDoors } from '../doors/queries';
import type { Db, Row, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

export type PassRow = Row<'passes'>;

export interface PassDoor {
  id: string;
  name: string;
  onlineUntil: number;
}

export const doorIdsOf = (row: PassRow): string[] => JSON.parse(row.doorIds) as string[];
export const lifeOf = ({ validTo, allowsReentry, firstUsedAt, revokedAt }: PassRow): PassLife => ({
  validTo,
  allowsReentry: allowsReentry === 1,
  firstUsedAt,
  revokedAt,
});

/** `statusOf` in SQL. */
export function hasStatus(status: PassStatus, now: number): Expression<SqlBool> {
  const inForce = sql`"revokedAt" is null and "validTo" > ${now}`;
  return {
    revoked: sql<SqlBool>`"revokedAt" is not null`,
    expired: sql<SqlBool>`("revokedAt" is null and "validTo" <= ${now})`,
    active: sql<SqlBool>`(${inForce} and ("firstUsedAt" is null or "allowsReentry" = 1))`,
    used: sql<SqlBool>`(${inForce} and "firstUsedAt" is not null and "allowsReentry" = 0)`,
  }[status];
}

/** The doors still in service that any of these passes, all of one community, lists. */
export async function doorsOf(db: Db, passes: PassRow[]): Promise<PassDoor[]> {
  if (!passes[0]) return [];
  return selectDoors(db, passes[0].communityId)
    .where('doors.id', 'in', [...new Set(passes.flatMap(doorIdsOf))])
    .orderBy('sortKey')
    .execute();
}

export function presentPass(server: Server, row: PassRow, doors: PassDoor[]): Pass {
  const { id, hostId, unitId, visitorName, plate, code, pin } = row;
  const [now, doorIds, life] = [server.clock.now(), doorIdsOf(row), lifeOf(row)];
  return {
    id,
    hostId,
    unitId,
    visitorName,
    plate,
    doorIds,
    doors: doors
      .filter(door => doorIds.includes(door.id))
      .map(door => ({ id: door.id, name: door.name, online: door.onlineUntil > now })),
    validFrom: toIso(row.validFrom),
    validTo: toIso(row.validTo),
    worksUntil: toIso(worksUntil(life)),
    code,
    pin,
    url: server.publicUrl() + urlOf(passApi.page, { params: { code } }),
    status: statusOf(life, now),
    allowsReentry: life.allowsReentry,
    firstUsedAt: toIso(row.firstUsedAt),
    createdAt: toIso(row.createdAt),
  };
}

/** Call after every change to a pass, so that gateways and the host's phones follow it. */
export async function announcePass({ hooks, live }: Server, tx: Tx, pass: PassRow): Promise<void> {
  await hooks.run('passChanged', tx, pass);
  live.stale(tx, rooms.user(pass.communityId, pass.hostId), passApi.list, passApi.get);
}
