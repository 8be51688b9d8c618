import { phrase } from '@smart-community/core/phrase';
import { ticketApi, type BoardStage } from '@smart-community/core/tickets/api';
import { deskReaders, type Desk } from '@smart-community/core/tickets/rules';
import { ticketStatusNames } from '@smart-community/core/tickets/wording';
import { useState, type ReactElement } from 'react';
import { Toggle } from '../../components/Inputs';
import { ListPage } from '../../components/ListPage';
import { optionsOf, Pills } from '../../components/Pills';
import { useMay } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { deskWords } from './desk-words';
import { TicketRow } from './TicketRow';

const stages = optionsOf<BoardStage>({
  open: phrase('Open', '待处理'),
  done: ticketStatusNames.done,
  closed: ticketStatusNames.closed,
});

function BoardPage({ desk }: { desk: Desk }): ReactElement {
  const seesAll = useMay()(deskReaders[desk]);
  const [stage, setStage] = useState<BoardStage>('open');
  const [isMine, setMine] = useState(!seesAll);
  return (
    <ListPage
      title={deskWords[desk].board}
      list={useList(ticketApi.board, { query: { desk, stage, assignee: isMine ? 'me' : 'anyone' } })}
      renderItem={ticket => <TicketRow ticket={ticket} forStaff />}
      empty={{
        icon: 'task-alt',
        title: phrase('Nothing here', '暂无工单'),
        hint: isMine
          ? phrase('What is assigned to you appears here.', '派给您的工单会显示在这里。')
          : phrase('What residents send appears under Open.', '住户提交的工单会显示在“待处理”中。'),
      }}
    >
      <Pills options={stages} value={stage} onChange={setStage} />
      {seesAll && <Toggle label={phrase('Only my jobs', '只看派给我的')} value={isMine} onChange={setMine} />}
    </ListPage>
  );
}

export const RepairBoardPage = (): ReactElement => <BoardPage desk="repairs" />;
export const ComplaintBoardPage = (): ReactElement => <BoardPage desk="feedback" />;
