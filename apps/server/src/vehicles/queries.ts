import { problems } from '@smart-community/core/api/problem';
import type { UnitAddress } from '@smart-community/core/people/units';
import { toIso } from '@smart-community/core/time';
import { vehicleApi, type Vehicle } from '@smart-community/core/vehicles/api';
import { plateKey } from '@smart-community/core/vehicles/plate';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { takeTurn, type Db, type Row, type Tables, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

export type VehicleRow = Row<'vehicles'> & UnitAddress & { userName: string };
type VehicleQuery = SelectQueryBuilder<Tables, 'vehicles', VehicleRow>;

/** A community's vehicles with their owner and address. */
export function selectVehicles(db: Db, communityId: string): VehicleQuery {
  return db
    .selectFrom('vehicles')
    .innerJoin('users', 'users.id', 'vehicles.userId')
    .innerJoin('units', 'units.id', 'vehicles.unitId')
    .selectAll('vehicles')
    .select(['users.name as userName', 'building', 'entrance', 'number'])
    .where('vehicles.communityId', '=', communityId) as unknown as VehicleQuery;
}

/** The vehicle, once other changes to it have finished. */
export async function claimVehicle(tx: Tx, communityId: string, id: string): Promise<VehicleRow> {
  await takeTurn(tx, 'vehicles', id);
  return selectVehicles(tx, communityId)
    .where('vehicles.id', '=', id)
    .executeTakeFirstOrThrow(problems.notFound);
}

/** Keys are upper case already, so this spares each row the `lower()` of `anyContains`. */
export function keyContains(key: Expression<unknown>, part: string): Expression<SqlBool> {
  return sql<SqlBool>`${key} like ${`%${plateKey(part).replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

export function presentVehicle(row: VehicleRow): Vehicle {
  const { id, userId, userName, unitId, plate, model, color, status, building, entrance, number } = row;
  return {
    ...{ id, userId, userName, unitId, plate, model, color, status },
    unit: { building, entrance, number },
    createdAt: toIso(row.createdAt),
  };
}

/** Call after every change to one person's vehicles. */
export function announceVehicles(
  { live }: Server,
  tx: Tx,
  { communityId, userId }: { communityId: string; userId: string },
): void {
  live.stale(tx, rooms.user(communityId, userId), vehicleApi.list);
  live.stale(tx, rooms.staff(communityId, 'vehicles.check'), vehicleApi.register, vehicleApi.lookUp);
}
