import { lendItemApi, loanApi, loanProblems } from '@smart-community/core/borrowing/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/Buttons';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { RowsAbove } from '../../components/RowsAbove';
import { Callout } from '../../components/Tag';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { LoanRow } from './LoanRow';
import { stockTag } from './wording';

export default function BorrowingPage(): ReactElement {
  const go = useGo();
  const open = useList(loanApi.list, { query: { when: 'open' } }).data ?? [];
  const isBarred = open.some(({ status }) => status === 'overdue');
  return (
    <ListPage
      title={phrase('Borrowing', '便民借用')}
      actions={
        <IconButton
          icon="history"
          label={phrase('All my loans', '借用记录')}
          onPress={() => go.navigate('Loans')}
        />
      }
      list={useList(lendItemApi.list)}
      renderItem={item => (
        <Row
          icon="inventory-2"
          title={item.name}
          detail={item.note}
          tag={stockTag(item)}
          onPress={item.available > 0 && !isBarred ? () => go.navigate('LoanRequest', { item }) : undefined}
        />
      )}
      empty={{
        icon: 'inventory-2',
        title: phrase('Nothing to borrow yet', '暂无可借物品'),
        hint: phrase('Ask the office what it can lend.', '请向物业咨询可借用的物品。'),
      }}
    >
      {open.length > 0 && (
        <RowsAbove
          title={phrase('My loans', '我的借用')}
          listTitle={phrase('Items to borrow', '借用物品')}
          note={isBarred && <Callout tone="bad" words={loanProblems.overdue().words} />}
        >
          {open.map(loan => (
            <LoanRow key={loan.id} loan={loan} />
          ))}
        </RowsAbove>
      )}
    </ListPage>
  );
}
