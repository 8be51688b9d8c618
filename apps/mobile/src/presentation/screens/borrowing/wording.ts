import type { LendItem, Loan, LoanStatus } from '@smart-community/core/borrowing/api';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { TagProps } from '../../components/Tag';
import type { CommunityTime } from '../../hooks/account';

export const loanTags: Record<LoanStatus, TagProps> = {
  requested: { label: phrase('Requested', '待领取'), tone: 'caution' },
  out: { label: phrase('On loan', '借用中'), tone: 'brand' },
  overdue: { label: phrase('Overdue', '已逾期'), tone: 'bad' },
  returned: { label: phrase('Returned', '已归还'), tone: 'neutral' },
};

export function stockTag({ available }: LendItem): TagProps {
  return available > 0
    ? { label: phrase(`${available} available`, `可借 ${available} 件`), tone: 'good' }
    : { label: phrase('None available', '已借完'), tone: 'neutral' };
}

export function loanDates({ dueDate, returnedAt }: Loan, { day, moment }: CommunityTime): Phrase {
  return joinPhrases(
    returnedAt
      ? [phrase('Came back: ', '归还于：'), moment(returnedAt)]
      : [phrase('Due: ', '应还：'), day(dueDate)],
    '',
  );
}
