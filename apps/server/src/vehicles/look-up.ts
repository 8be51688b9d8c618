import { MAX_PASS_HOURS } from '@smart-community/core/passes/api';
import { statusOf, worksUntil } from '@smart-community/core/passes/status';
import { DAY, HOUR, toIso } from '@smart-community/core/time';
import { MAX_PLATE_MATCHES, vehicleApi, type VisitingCar } from '@smart-community/core/vehicles/api';
import { sql } from 'kysely';
import { lifeOf } from '../passes/queries';
import type { Db } from '../platform/database/store';
import type { Server } from '../platform/server';
import { keyContains, presentVehicle, selectVehicles } from './queries';

/** A guard also meets visitors who come early, and those who leave after their pass has ended. */
const MARGIN = DAY;

/** Those that work now come first. */
async function visitingCars(db: Db, communityId: string, part: string, now: number): Promise<VisitingCar[]> {
  const passes = await db
    .selectFrom('passes')
    .innerJoin('units', 'units.id', 'passes.unitId')
    .selectAll('passes')
    .select(['building', 'entrance', 'number'])
    .where('passes.communityId', '=', communityId)
    .where('validTo', '>', now - MARGIN)
    // Implied by the next line, but it bounds the walk along the index.
    .where('validTo', '<', now + MARGIN + MAX_PASS_HOURS * HOUR)
    .where('validFrom', '<', now + MARGIN)
    .where(keyContains(sql`replace(replace(plate, 'O', '0'), 'I', '1')`, part))
    .orderBy('validTo', 'desc')
    .execute();
  return passes
    .map(pass => {
      const { id, plate, visitorName, building, entrance, number, validFrom, validTo } = pass;
      return {
        ...{ id, plate: plate!, visitorName },
        unit: { building, entrance, number },
        validFrom: toIso(validFrom),
        validTo: toIso(validTo),
        status: statusOf(lifeOf(pass), now),
        worksNow: validFrom <= now && now < worksUntil(lifeOf(pass)),
      };
    })
    .sort((one, other) => Number(other.worksNow) - Number(one.worksNow));
}

export function addLookUpRoute({ router, store, clock }: Server): void {
  router.add(vehicleApi.lookUp, async ({ caller: { communityId }, query: { search } }) => {
    const vehicles = await selectVehicles(store.read, communityId)
      .where(keyContains(sql.ref('plateKey'), search))
      .orderBy('status')
      .orderBy('plateKey')
      .limit(MAX_PLATE_MATCHES + 1)
      .execute();
    const passes = await visitingCars(store.read, communityId, search, clock.now());
    return {
      vehicles: vehicles.slice(0, MAX_PLATE_MATCHES).map(presentVehicle),
      passes: passes.slice(0, MAX_PLATE_MATCHES),
      hasMore: Math.max(vehicles.length, passes.length) > MAX_PLATE_MATCHES,
    };
  });
}
