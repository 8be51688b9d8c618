import type { Bill, BillStatus } from '@smart-community/core/bills/api';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { TagProps } from '../../components/Tag';

export const statusTags: Record<BillStatus, TagProps> = {
  unpaid: { label: phrase('Unpaid', '未缴'), tone: 'caution' },
  claimed: { label: phrase('Claimed', '待确认'), tone: 'brand' },
  paid: { label: phrase('Paid', '已缴'), tone: 'good' },
  void: { label: phrase('Void', '已作废'), tone: 'neutral' },
};

export function tagOf({ status, dueDate }: Bill, today: string): TagProps {
  return status === 'unpaid' && dueDate < today
    ? { label: phrase('Overdue', '已逾期'), tone: 'bad' }
    : statusTags[status];
}

export const owedByNames: Record<Bill['owedBy'], Phrase | null> = {
  current: null,
  former: phrase('Earlier household', '此前的住户'),
  vacant: phrase('While vacant', '空置期间'),
};

export const unpaidTotal = phrase('Unpaid total', '待缴合计');

export function countsOf({ unpaid, claimed }: { unpaid: number; claimed: number }): Phrase {
  if (unpaid + claimed === 0) return phrase('Nothing to pay', '暂无待缴账单');
  return joinPhrases([
    unpaid > 0 && phrase(`${unpaid} to pay`, `${unpaid} 笔未缴`),
    claimed > 0 && phrase(`${claimed} awaiting confirmation`, `${claimed} 笔待确认`),
  ]);
}
