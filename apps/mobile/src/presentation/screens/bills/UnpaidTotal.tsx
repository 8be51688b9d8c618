import { billApi } from '@smart-community/core/bills/api';
import { formatCents } from '@smart-community/core/money';
import { joinPhrases } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '../../components/Rows';
import { useReply } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { countsOf, unpaidTotal } from './wording';

/** On Home for anyone who has had a bill, so that paying the last one shows as zero. */
export default function UnpaidTotal(): ReactElement | null {
  const go = useGo();
  const total = useReply(billApi.total).data;
  if (!total || total.unpaid + total.claimed + total.paid === 0) return null;
  return (
    <RowGroup>
      <Row
        icon="account-balance-wallet"
        tone={total.amountCents > 0 ? 'caution' : 'good'}
        title={joinPhrases([unpaidTotal, formatCents(total.amountCents)], ' ')}
        detail={countsOf(total)}
        onPress={() => go.navigate('Bills')}
      />
    </RowGroup>
  );
}
