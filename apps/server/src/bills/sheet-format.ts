import { billCents, billInput, itemKey } from '@smart-community/core/bills/api';
import { amountFaults } from '@smart-community/core/money';
import { unitKey, type UnitAddress } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import type { FileFormat } from '../imports/read-lines';
import type { SheetRow } from '../imports/row';
import { readUnitAddress, unitColumns } from '../imports/unit-cells';

export interface SheetBill extends UnitAddress {
  period: string;
  item: string;
  amountCents: number;
  dueDate: string | null;
}

type Key = keyof UnitAddress | 'period' | 'item' | 'amount' | 'dueDate';

function centsOf(row: SheetRow<Key>): number {
  // Accountants write zero as a dash, but n/a may be an amount that is still missing.
  if (/^n\/a$/i.test(row.cells.amount)) row.refuse(amountFaults.notAmount, 'amount');
  const yuan = row.number('amount') ?? 0;
  const cents = Math.round(yuan * 100);
  // A formula's 19.990000000000002 is 19.99. But 1.200 may be 1,200, and 255.075 needs the office's own rounding.
  if (Math.abs(yuan * 100 - cents) > 1e-4 || /^\D*[1-9]\d{0,2}\.\d{3}\D*$/.test(row.cells.amount))
    row.refuse(amountFaults.decimals, 'amount');
  return cents;
}

export const billSheet: FileFormat<Key, SheetBill> = {
  columns: {
    ...unitColumns,
    number: { ...unitColumns.number, fillsDown: true },
    period: {
      heading: phrase('Period', '账期'),
      synonyms: [
        '账单月份',
        '计费月份',
        '费用月份',
        '所属月份',
        '计费周期',
        '月份',
        '年月',
        'Billing period',
        'Month',
      ],
      required: true,
      fillsDown: true,
    },
    item: {
      heading: phrase('Item', '项目'),
      synonyms: [
        '收费项目',
        '费用项目',
        '费用名称',
        '费用类型',
        '费项',
        '科目',
        'Fee',
        'Fee type',
        'Description',
      ],
      required: true,
    },
    amount: {
      heading: phrase('Amount', '金额'),
      synonyms: ['应收金额', '应缴金额', '应交金额', '应收', '应缴', 'Amount due'],
      required: true,
    },
    dueDate: {
      heading: phrase('Due date', '缴费截止日'),
      synonyms: ['缴费截止日期', '截止日期', '截止日', '缴费期限', '到期日', 'Due', 'Pay by'],
    },
  },
  readRow(row) {
    const amountCents = centsOf(row);
    // Offices list every home, also those with nothing to pay.
    if (amountCents === 0) return null;
    const { building, entrance, number } = readUnitAddress(row);
    return {
      building,
      entrance,
      number,
      period: row.parse('period', billInput.shape.period),
      item: row.parse('item', billInput.shape.item),
      amountCents: row.parse('amount', billCents, amountCents),
      dueDate: row.date('dueDate'),
    };
  },
  keyOf: bill => [unitKey(bill), bill.period, itemKey(bill.item)].join('\n'),
};
