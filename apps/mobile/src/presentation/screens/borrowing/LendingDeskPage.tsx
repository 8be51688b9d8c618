import { loanApi, loanStatuses, type DeskLoan, type LoanStatus } from '@smart-community/core/borrowing/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { Cluster, Panel, Stack } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { Pills } from '../../components/Pills';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useList } from '../../hooks/replies';
import { loanDates, loanTags } from './wording';

const filters = loanStatuses.map(value => ({ value, label: loanTags[value].label }));

function DeskCard({ loan }: { loan: DeskLoan }): ReactElement {
  const { status, itemName } = loan;
  const params = { id: loan.id };
  const who = joinPhrases([loan.userName, loan.place ?? phrase('No longer a member', '已不是本小区成员')]);
  const message = joinPhrases([itemName, who], '\n');
  const [declining, returning] = [phrase('Decline', '拒绝'), phrase('Record the return', '登记归还')];
  const handOver = useAction(() => call(loanApi.handOver, { params }), {
    success: phrase('Handed over', '已交付'),
  });
  const decline = useAction(() => call(loanApi.withdraw, { params }), {
    ask: {
      title: phrase('Decline this request?', '拒绝该申请？'),
      message,
      action: declining,
      isDestructive: true,
    },
  });
  const takeBack = useAction(() => call(loanApi.takeBack, { params }), {
    ask: { title: phrase('Has it come back?', '物品已归还？'), message, action: returning },
    success: phrase('The return is recorded', '已登记归还'),
  });
  return (
    <Panel gap="sm">
      <Stack gap="xs">
        <Words weight="medium" size="lead">
          {itemName}
        </Words>
        <Words tone="quiet">{who}</Words>
        <Words tone={status === 'overdue' ? 'bad' : 'quiet'}>{loanDates(loan, useCommunityTime())}</Words>
      </Stack>
      {status === 'requested' && (
        <Cluster>
          <ActionButton
            compact
            label={phrase('Hand over', '交付')}
            busy={handOver.isBusy}
            onPress={handOver.run}
          />
          <ActionButton
            compact
            variant="outline"
            label={declining}
            busy={decline.isBusy}
            onPress={decline.run}
          />
        </Cluster>
      )}
      {(status === 'out' || status === 'overdue') && (
        <Cluster>
          <ActionButton
            compact
            variant="tonal"
            label={returning}
            busy={takeBack.isBusy}
            onPress={takeBack.run}
          />
        </Cluster>
      )}
    </Panel>
  );
}

export default function LendingDeskPage(): ReactElement {
  const [status, setStatus] = useState<LoanStatus>('requested');
  return (
    <ListPage
      title={phrase('Lending desk', '借还登记')}
      layout="cards"
      list={useList(loanApi.desk, { query: { status } })}
      renderItem={loan => <DeskCard loan={loan} />}
      empty={{
        icon: 'task-alt',
        title: phrase('Nothing here', '暂无记录'),
        hint: phrase('Choose another state above to see other loans.', '可在上方切换状态，查看其他借用。'),
      }}
    >
      <Pills options={filters} value={status} onChange={setStatus} />
    </ListPage>
  );
}
