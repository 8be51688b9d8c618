import { itemKey } from '@smart-community/core/bills/api';
import { lastDayOf } from '@smart-community/core/bills/period';
import { formatCents } from '@smart-community/core/money';
import { unitKey, unitLabel } from '@smart-community/core/people/units';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { v7 as newId } from 'uuid';
import type { ImportJob, Line } from '../imports/importer';
import { pacer } from '../imports/pace';
import { inSlices } from '../platform/database/paging';
import type { Db, Row } from '../platform/database/store';
import { findDebtors } from './debtors';
import type { SheetBill } from './sheet-format';
import type { BillFacts } from './tables';

const storedColumns = [
  'id',
  'unitId',
  'occupancyId',
  'period',
  'itemKey',
  'amountCents',
  'dueDate',
  'status',
] as const;
type Stored = Pick<Row<'bills'>, (typeof storedColumns)[number]>;
type Identity = Pick<Stored, 'unitId' | 'period' | 'itemKey'>;

const keyOf = (bill: Identity): string => `${bill.unitId} ${bill.period} ${bill.itemKey}`;

/** In short reads, each of one period's bills for some of the units. */
async function storedLike(db: Db, bills: Identity[]): Promise<Map<string, Stored[]>> {
  const pace = pacer();
  const stored = new Map<string, Stored[]>();
  const periods = new Map<string, Set<string>>();
  for (const { period, unitId } of bills)
    periods.set(period, (periods.get(period) ?? new Set<string>()).add(unitId));
  for (const [period, units] of periods) {
    for (const unitIds of inSlices([...units])) {
      const found = await db
        .selectFrom('bills')
        .select(storedColumns)
        .where('unitId', 'in', unitIds)
        .where('period', '=', period)
        .execute();
      for (const bill of found) stored.set(keyOf(bill), [...(stored.get(keyOf(bill)) ?? []), bill]);
      await pace();
    }
  }
  return stored;
}

function whySettled({ status, amountCents }: Stored): Phrase {
  const amount = formatCents(amountCents);
  return status === 'paid'
    ? phrase(
        `This bill is already paid, at ${amount}, and cannot be changed. Bill any difference as another item`,
        `该账单已按 ${amount} 缴清，不能更改。差额请另立项目`,
      )
    : phrase(
        `The resident says that this bill is paid, at ${amount}. Confirm or turn down the claim first`,
        `住户已申报缴纳 ${amount}，请先确认或驳回`,
      );
}

/** The file's bills that are new, and those that change an unpaid one, whose id they keep. */
export async function compareBills(
  db: Db,
  lines: Line<SheetBill>[],
  { caller: { communityId }, reject }: ImportJob,
  now: number,
): Promise<{ created: BillFacts[]; updated: BillFacts[] }> {
  const pace = pacer();
  const units = await db
    .selectFrom('units')
    .select(['id', 'sortKey'])
    .where('communityId', '=', communityId)
    .execute();
  const unitIds = new Map(units.map(({ id, sortKey }) => [sortKey, id]));
  const placed: (Identity & { line: Line<SheetBill> })[] = [];
  for (const line of lines) {
    const unitId = unitIds.get(unitKey(line.item));
    if (unitId) placed.push({ line, unitId, period: line.item.period, itemKey: itemKey(line.item.item) });
    else {
      const { en, zh } = unitLabel(line.item);
      reject(
        line,
        phrase(`There is no unit ${en}. Add it under Units first`, `没有房屋 ${zh}，请先在“房屋”中添加`),
      );
    }
    await pace();
  }

  const debtor = await findDebtors(db, communityId);
  const stored = await storedLike(db, placed);
  const created: BillFacts[] = [];
  const updated: BillFacts[] = [];
  for (const { line, ...identity } of placed) {
    await pace();
    const { item, amountCents, dueDate, period } = line.item;
    const facts = { ...identity, communityId, item, amountCents, createdAt: now };
    const earlier = stored.get(keyOf(identity)) ?? [];
    const standing = earlier.find(({ status }) => status !== 'void');
    if (!standing) {
      // Importing the same file again must not bring back what the office has voided.
      if (earlier.some(voided => voided.amountCents === amountCents)) continue;
      created.push({
        ...facts,
        id: newId(),
        occupancyId: debtor(identity.unitId, period),
        dueDate: dueDate ?? lastDayOf(period),
      });
    } else if (standing.status !== 'unpaid') {
      if (standing.amountCents !== amountCents) reject(line, whySettled(standing));
    } else if (standing.amountCents !== amountCents || (dueDate ?? standing.dueDate) !== standing.dueDate) {
      updated.push({
        ...facts,
        id: standing.id,
        occupancyId: standing.occupancyId,
        dueDate: dueDate ?? standing.dueDate,
      });
    }
  }
  return { created, updated };
}
