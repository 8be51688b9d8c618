import { loanApi } from '@smart-community/core/borrowing/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { LoanRow } from './LoanRow';

export default function LoansPage(): ReactElement {
  return (
    <ListPage
      title={phrase('All my loans', '借用记录')}
      list={useList(loanApi.list)}
      renderItem={loan => <LoanRow loan={loan} />}
      empty={{
        icon: 'inventory-2',
        title: phrase('Nothing borrowed yet', '暂无借用记录'),
        hint: phrase('Go back and choose an item.', '请返回并选择物品。'),
      }}
    />
  );
}
