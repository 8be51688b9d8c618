import { itemKey } from '@smart-community/core/bills/api';
import { lastDayOf } from '@smart-community/core/bills/period';
import { groupBy } from '@smart-community/core/group-by';
import { formatCents } from '@smart-community/core/money';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { ImportJob, Line } from '../imports/importer';
import { pacer } from '../imports/pace';
import { unitFinder } from '../imports/unit-cells';
import { inSlices } from '../platform/database/paging';
import type { Db, Row } from '../platform/database/store';
import type { SheetBill } from './sheet-format';
import type { BillFacts } from './tables';

const storedColumns = ['unitId', 'period', 'itemKey', 'amountCents', 'dueDate', 'status'] as const;
type Stored = Pick<Row<'bills'>, (typeof storedColumns)[number]>;
type Identity = Pick<Stored, 'unitId' | 'period' | 'itemKey'>;

export type Charge = Identity & Pick<BillFacts, 'item' | 'amountCents' | 'dueDate'>;

const keyOf = (bill: Identity): string => `${bill.unitId} ${bill.period} ${bill.itemKey}`;

/** In short reads, each of one period's bills for some of the units. */
async function storedLike(db: Db, bills: Identity[]): Promise<Map<string, Stored[]>> {
  const pace = pacer();
  const stored = new Map<string, Stored[]>();
  for (const [period, ofPeriod] of groupBy(bills, bill => bill.period)) {
    for (const unitIds of inSlices([...new Set(ofPeriod.map(({ unitId }) => unitId))])) {
      const found = await db
        .selectFrom('bills')
        .select(storedColumns)
        .where('unitId', 'in', unitIds)
        .where('period', '=', period)
        .execute();
      for (const [key, alike] of groupBy(found, keyOf)) stored.set(key, alike);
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

/** The file's bills that are new, and those that change an unpaid one. */
export async function compareBills(
  db: Db,
  lines: Line<SheetBill>[],
  { caller, reject }: ImportJob,
): Promise<{ created: Charge[]; updated: Charge[] }> {
  const pace = pacer();
  const findUnit = await unitFinder(db, caller.communityId);
  const placed: (Identity & { line: Line<SheetBill> })[] = [];
  for (const line of lines) {
    const unitId = findUnit(line.item);
    if (typeof unitId !== 'string') reject(line, unitId);
    else placed.push({ line, unitId, period: line.item.period, itemKey: itemKey(line.item.item) });
    await pace();
  }

  const stored = await storedLike(db, placed);
  const created: Charge[] = [];
  const updated: Charge[] = [];
  for (const identity of placed) {
    await pace();
    const { line, unitId } = identity;
    const { item, amountCents, period } = line.item;
    const earlier = stored.get(keyOf(identity)) ?? [];
    const standing = earlier.find(({ status }) => status !== 'void');
    const dueDate = line.item.dueDate ?? standing?.dueDate ?? lastDayOf(period);
    const charge = { unitId, period, itemKey: identity.itemKey, item, amountCents, dueDate };
    if (!standing) {
      // Importing the same file again must not bring back what the office has voided.
      if (!earlier.some(voided => voided.amountCents === amountCents)) created.push(charge);
    } else if (standing.status !== 'unpaid') {
      if (standing.amountCents !== amountCents) reject(line, whySettled(standing));
    } else if (standing.amountCents !== amountCents || standing.dueDate !== dueDate) updated.push(charge);
  }
  return { created, updated };
}
