import { problems } from '@smart-community/core/api/problem';
import { billApi, owedStatuses } from '@smart-community/core/bills/api';
import { may } from '@smart-community/core/people/permissions';
import { getUnit } from '../people/units';
import { fetchPage } from '../platform/database/paging';
import type { Server } from '../platform/server';
import { namesOfDebtors } from './debtors';
import { getBill, presentBill, selectBills } from './queries';
import { reaches, reachOf, within } from './reach';

export function addBillViews({ router, store: { read } }: Server): void {
  router.add(billApi.list, async ({ caller, query }) => {
    const { mine, status, period, unitId } = query;
    let bills = selectBills(read).where('status', status ? '=' : '!=', status ?? 'void');
    if (period) bills = bills.where('period', '=', period);
    if (unitId) bills = bills.where('bills.unitId', '=', unitId);
    // Where units scope the query, naming the community too would lead SQLite to the slower index.
    if (mine || !may(caller.title, 'bills.manage')) bills = bills.where(within(await reachOf(read, caller)));
    else if (unitId) await getUnit(read, caller.communityId, unitId);
    else bills = bills.where('bills.communityId', '=', caller.communityId);
    return fetchPage(bills, { by: ['bills.period', 'bills.id'], direction: 'desc' }, query, presentBill);
  });

  router.add(billApi.total, async ({ caller }) => {
    const bills = await read
      .selectFrom('bills')
      .select(['status', 'amountCents'])
      .where(within(await reachOf(read, caller)))
      .execute();
    const total = { amountCents: 0, unpaid: 0, claimed: 0, paid: 0 };
    for (const { status, amountCents } of bills) {
      if (status !== 'void') total[status] += 1;
      if (owedStatuses.includes(status)) total.amountCents += amountCents;
    }
    return total;
  });

  router.add(billApi.get, async ({ caller, params }) => {
    const bill = await getBill(read, caller.communityId, params.id);
    if (may(caller.title, 'bills.manage'))
      return { ...presentBill(bill), debtors: await namesOfDebtors(read, bill) };
    if (!reaches(await reachOf(read, caller), bill)) throw problems.notFound();
    return { ...presentBill(bill), debtors: [] };
  });
}
