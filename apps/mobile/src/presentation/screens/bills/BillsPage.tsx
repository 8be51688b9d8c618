import { billApi } from '@smart-community/core/bills/api';
import { formatCents } from '@smart-community/core/money';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Panel } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useList, useReply } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { BillList } from './BillList';
import { countsOf, unpaidTotal } from './wording';

export default function BillsPage(): ReactElement {
  const go = useGo();
  const list = useList(billApi.list, { query: { mine: 'true' } });
  const total = useReply(billApi.total).data;
  return (
    <BillList
      title={phrase('Bills', '账单缴费')}
      list={list}
      showsUnit={new Set(list.data?.map(({ unitId }) => unitId)).size > 1}
      onOpen={({ id }) => go.navigate('Bill', { id })}
      empty={{
        icon: 'receipt-long',
        title: phrase('No bills yet', '暂无账单'),
        hint: phrase('Bills from the office will appear here.', '物业开具的账单会显示在这里。'),
      }}
    >
      {total && (
        <Panel gap="xs">
          <Words size="small" tone="quiet">
            {unpaidTotal}
          </Words>
          <Words size="display" weight="bold">
            {formatCents(total.amountCents)}
          </Words>
          <Words size="small" tone="quiet">
            {countsOf(total)}
          </Words>
        </Panel>
      )}
    </BillList>
  );
}
