import { deskApi } from '@smart-community/core/doors/desk';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '../../components/Inputs';
import { ListPage, noMatches } from '../../components/ListPage';
import type { MessageProps } from '../../components/States';
import { Words } from '../../components/Words';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { BoardRow, DoorSheet } from './BoardRow';
import { useKeptFresh } from './keep-fresh';

const noDoors: MessageProps = {
  icon: 'meeting-room',
  title: phrase('No gates or lobbies yet', '暂无大门或单元门'),
  hint: phrase('A manager adds them under Doors.', '物业经理可在“门禁”中添加。'),
};

export default function DoorBoardPage(): ReactElement {
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const doors = useList(deskApi.board, { query: { search } });
  const [chosenId, choose] = useState<string | null>(null);
  const chosen = doors.data?.find(({ id }) => id === chosenId);
  useKeptFresh(deskApi.board);
  return (
    <>
      <ListPage
        title={phrase('Door board', '门禁看板')}
        list={doors}
        renderItem={door => <BoardRow door={door} onPress={() => choose(door.id)} />}
        empty={search ? noMatches : noDoors}
      >
        <SearchBox label={phrase('Find a door', '查找门禁')} value={typed} onChange={setTyped} />
        <Words size="small" tone="quiet">
          {phrase('Homes appear when in trouble, or by search.', '入户门仅在异常或搜索时显示。')}
        </Words>
      </ListPage>
      {chosen && <DoorSheet door={chosen} onClose={() => choose(null)} />}
    </>
  );
}
