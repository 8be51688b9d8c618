import { problems } from '@smart-community/core/api/problem';
import type { Bill } from '@smart-community/core/bills/api';
import type { UnitAddress } from '@smart-community/core/people/units';
import { toIso } from '@smart-community/core/time';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../platform/database/store';

export type BillRow = Row<'bills'> & UnitAddress & { householdEndedAt: number | null };
export type BillQuery = SelectQueryBuilder<Tables, 'bills', BillRow>;

export function selectBills(db: Db): BillQuery {
  return db
    .selectFrom('bills')
    .innerJoin('units', 'units.id', 'bills.unitId')
    .leftJoin('occupancies', 'occupancies.id', 'bills.occupancyId')
    .selectAll('bills')
    .select(['building', 'entrance', 'number', 'endedAt as householdEndedAt']) as unknown as BillQuery;
}

export function getBill(db: Db, communityId: string, id: string): Promise<BillRow> {
  return selectBills(db)
    .where('bills.id', '=', id)
    .where('bills.communityId', '=', communityId)
    .executeTakeFirstOrThrow(problems.notFound);
}

export function presentBill(row: BillRow): Bill {
  const {
    id,
    unitId,
    building,
    entrance,
    number,
    period,
    item,
    amountCents,
    dueDate,
    status,
    claimNote,
    officeNote,
  } = row;
  return {
    id,
    unitId,
    unit: { building, entrance, number },
    period,
    item,
    amountCents,
    currency: 'CNY',
    dueDate,
    status,
    paidAt: toIso(row.paidAt),
    owedBy: row.occupancyId === null ? 'vacant' : row.householdEndedAt === null ? 'current' : 'former',
    claimedAt: toIso(row.claimedAt),
    claimNote,
    officeNote,
  };
}
