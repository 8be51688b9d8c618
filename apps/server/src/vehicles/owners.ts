import { problems } from '@smart-community/core/api/problem';
import { unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { DAY } from '@smart-community/core/time';
import { MAX_VEHICLES, vehicleApi, vehicleProblems } from '@smart-community/core/vehicles/api';
import { plateKey } from '@smart-community/core/vehicles/plate';
import { notifyStaff } from '../inbox/notify';
import { holdMembership } from '../people/hold-membership';
import { homeOf, type Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import { isUniqueViolation, refuseOn, type Tx } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import { announceVehicles, claimVehicle, presentVehicle, selectVehicles, type VehicleRow } from './queries';

/** Each new plate sends the managers a message. */
const CHANGES_PER_PERSON: RateLimit = { max: 40, per: DAY };

const refuseRepeat = refuseOn(isUniqueViolation, vehicleProblems.alreadyYours);

async function claimOwn(tx: Tx, { userId, communityId }: Caller, id: string): Promise<VehicleRow> {
  const vehicle = await claimVehicle(tx, communityId, id);
  if (vehicle.userId !== userId) throw problems.notFound();
  return vehicle;
}

function askForApproval(server: Server, tx: Tx, vehicle: VehicleRow): Promise<void> {
  return notifyStaff(server, tx, {
    communityId: vehicle.communityId,
    permission: 'vehicles.manage',
    topic: 'office',
    title: phrase('A vehicle awaits approval', '有车辆等待审核'),
    body: unitLabel(vehicle),
    link: { screen: 'VehicleRegister' },
  });
}

export function addOwnerRoutes(server: Server): void {
  const { router, store, limiter, hooks } = server;

  router.add(vehicleApi.list, ({ caller, query }) =>
    fetchPage(
      selectVehicles(store.read, caller.communityId).where('vehicles.userId', '=', caller.userId),
      { by: ['vehicles.createdAt', 'vehicles.id'], direction: 'asc' },
      query,
      presentVehicle,
    ),
  );

  router.add(vehicleApi.create, ({ caller, body: { requestId, unitId: chosenUnitId, ...details } }) => {
    const { userId, communityId } = caller;
    const { membershipId, unitId } = homeOf(caller, chosenUnitId);
    const id = idOfNew('vehicle', caller, requestId);
    limiter.spend(CHANGES_PER_PERSON, userId);
    return store.write(async tx => {
      await holdMembership(tx, membershipId);
      const own = await selectVehicles(tx, communityId).where('vehicles.userId', '=', userId).execute();
      const earlier = own.find(vehicle => vehicle.id === id);
      if (earlier) return presentVehicle(earlier);
      if (own.filter(vehicle => vehicle.unitId === unitId).length >= MAX_VEHICLES)
        throw vehicleProblems.tooMany();
      await tx
        .insertInto('vehicles')
        .values({
          ...{ id, communityId, userId, unitId, ...details },
          plateKey: plateKey(details.plate),
          status: 'pending',
          createdAt: tx.now,
        })
        .execute()
        .catch(refuseRepeat);
      const vehicle = await claimOwn(tx, caller, id);
      announceVehicles(server, tx, caller);
      await askForApproval(server, tx, vehicle);
      return presentVehicle(vehicle);
    });
  });

  router.add(vehicleApi.update, ({ caller, params: { id }, body }) => {
    limiter.spend(CHANGES_PER_PERSON, caller.userId);
    return store.write(async tx => {
      const before = await claimOwn(tx, caller, id);
      const status = body.plate === before.plate ? before.status : 'pending';
      const change = { ...body, plateKey: plateKey(body.plate), status };
      await tx.updateTable('vehicles').set(change).where('id', '=', id).execute().catch(refuseRepeat);
      announceVehicles(server, tx, caller);
      if (status !== before.status) await askForApproval(server, tx, before);
      return presentVehicle({ ...before, ...change });
    });
  });

  router.add(vehicleApi.remove, ({ caller, params: { id } }) =>
    store.write(async tx => {
      await claimOwn(tx, caller, id);
      await tx.deleteFrom('vehicles').where('id', '=', id).execute();
      announceVehicles(server, tx, caller);
      return {};
    }),
  );

  hooks.on('membershipEnded', async (tx, { communityId, userId, unitId }) => {
    if (!unitId) return;
    const { numDeletedRows } = await tx
      .deleteFrom('vehicles')
      .where(where => where.and({ userId, unitId }))
      .executeTakeFirst();
    if (numDeletedRows) announceVehicles(server, tx, { communityId, userId });
  });
}
