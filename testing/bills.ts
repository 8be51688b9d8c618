import { billApi } from '@smart-community/core/bills/api';
import { localTime } from '@smart-community/core/time';

export const thisPeriod = world => localTime(world.now(), 'Asia/Shanghai').date.slice(0, 7);

/** Issues a management fee of ¥120.00 for the current month. */
export function issueBill(world, admin, unitId: string, details = {}) {
  const period = thisPeriod(world);
  const body = {
    unitId,
    period,
    item: 'Management fee',
    amountCents: 12000,
    dueDate: `${period}-28`,
    ...details,
  };
  return admin.call(billApi.create, { body });
}
