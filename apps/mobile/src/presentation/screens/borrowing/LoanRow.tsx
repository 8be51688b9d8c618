import { loanApi, type Loan } from '@smart-community/core/borrowing/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { IconButton } from '../../components/Buttons';
import { Row } from '../../components/Rows';
import { useCommunityTime } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { loanDates, loanTags } from './wording';

/** One's own loan. */
export function LoanRow({ loan }: { loan: Loan }): ReactElement {
  const withdrawal = phrase('Withdraw the request', '撤回申请');
  const withdraw = useAction(() => call(loanApi.withdraw, { params: { id: loan.id } }), {
    ask: {
      title: phrase('Withdraw this request?', '撤回该申请？'),
      message: loan.itemName,
      action: withdrawal,
      isDestructive: true,
    },
  });
  return (
    <Row
      icon="inventory-2"
      tone={loanTags[loan.status].tone}
      title={loan.itemName}
      detail={loanDates(loan, useCommunityTime())}
      tag={loanTags[loan.status]}
      end={
        loan.status === 'requested' && <IconButton icon="close" label={withdrawal} onPress={withdraw.run} />
      }
    />
  );
}
