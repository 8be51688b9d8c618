import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import { vehicleApi, vehicleProblems } from '@smart-community/core/vehicles/api';
import { plateLabel } from '@smart-community/core/vehicles/plate';
import { sql } from 'kysely';
import { audit } from '../audit/record';
import { notify } from '../inbox/notify';
import { fetchPage } from '../platform/database/paging';
import { isUniqueViolation, refuseOn, type Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import {
  announceVehicles,
  claimVehicle,
  keyContains,
  presentVehicle,
  selectVehicles,
  type VehicleRow,
} from './queries';

function tellOwner(
  server: Server,
  tx: Tx,
  vehicle: VehicleRow,
  title: Phrase,
  reason?: string | null,
): Promise<void> {
  announceVehicles(server, tx, vehicle);
  return notify(server, tx, {
    communityId: vehicle.communityId,
    userIds: [vehicle.userId],
    topic: 'office',
    title,
    body: joinPhrases([plateLabel(vehicle.plate), reason]),
    link: { screen: 'Vehicles' },
  });
}

export function addApprovalRoutes(server: Server): void {
  const { router, store } = server;

  router.add(vehicleApi.register, ({ caller, query }) => {
    let vehicles = selectVehicles(store.read, caller.communityId).where('status', '=', query.status);
    if (query.search) vehicles = vehicles.where(keyContains(sql.ref('plateKey'), query.search));
    return fetchPage(vehicles, { by: ['plateKey', 'vehicles.id'], direction: 'asc' }, query, presentVehicle);
  });

  router.add(vehicleApi.approve, ({ caller, params: { id }, body: { plate } }) =>
    store.write(async tx => {
      const vehicle = await claimVehicle(tx, caller.communityId, id);
      if (vehicle.plate !== plate) throw vehicleProblems.plateChanged();
      await tx
        .updateTable('vehicles')
        .set({ status: 'approved' })
        .where('id', '=', id)
        .execute()
        .catch(refuseOn(isUniqueViolation, vehicleProblems.plateTaken));
      if (vehicle.status === 'pending')
        await tellOwner(server, tx, vehicle, phrase('Your vehicle is approved', '您的车辆已通过审核'));
      await audit(tx, caller, phrase(`Approved vehicle ${plate}`, `批准了车辆 ${plate}`));
      return presentVehicle({ ...vehicle, status: 'approved' });
    }),
  );

  router.add(vehicleApi.refuse, ({ caller, params: { id }, body: { reason } }) =>
    store.write(async tx => {
      const vehicle = await claimVehicle(tx, caller.communityId, id);
      await tx.deleteFrom('vehicles').where('id', '=', id).execute();
      const title =
        vehicle.status === 'pending'
          ? phrase('Your vehicle was not approved', '您的车辆未通过审核')
          : phrase('The office has removed your vehicle', '物业已移除您的车辆');
      await tellOwner(server, tx, vehicle, title, reason);
      await audit(tx, caller, phrase(`Removed vehicle ${vehicle.plate}`, `移除了车辆 ${vehicle.plate}`));
      return {};
    }),
  );
}
