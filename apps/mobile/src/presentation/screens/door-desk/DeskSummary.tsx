import { deskApi } from '@smart-community/core/doors/desk';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { Section } from '../../components/Layout';
import { RowGroup } from '../../components/Rows';
import { Loaded } from '../../components/States';
import { useMay } from '../../hooks/account';
import { useLayout } from '../../hooks/appearance';
import { useReply } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { BoardRow, DoorSheet } from './BoardRow';
import { EntriesChart } from './EntriesChart';
import { useKeptFresh } from './keep-fresh';

/** The top of Manage: today's entries, and the doors that most need a look. */
export default function DeskSummary(): ReactElement | null {
  const go = useGo();
  const may = useMay();
  const board = useReply(deskApi.board, { query: { limit: useLayout().isDesk ? 12 : 4 } });
  const [chosenId, choose] = useState<string | null>(null);
  const chosen = board.data?.items.find(({ id }) => id === chosenId);
  useKeptFresh(deskApi.board);
  return (
    <>
      {may('log.read') && <EntriesChart />}
      <Section
        title={phrase('Door board', '门禁看板')}
        action={{ label: phrase('All doors', '全部门禁'), onPress: () => go.navigate('DoorBoard') }}
      >
        <Loaded reply={board}>
          {({ items }) => (
            <RowGroup>
              {items.map(door => (
                <BoardRow key={door.id} door={door} onPress={() => choose(door.id)} />
              ))}
            </RowGroup>
          )}
        </Loaded>
      </Section>
      {chosen && <DoorSheet door={chosen} onClose={() => choose(null)} />}
    </>
  );
}
