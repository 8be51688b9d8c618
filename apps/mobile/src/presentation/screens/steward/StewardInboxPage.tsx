import { chatApi } from '@smart-community/core/chat/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { ThreadRow } from '../chat/ThreadRow';

export default function StewardInboxPage(): ReactElement {
  return (
    <ListPage
      title={phrase('Steward inbox', '管家消息')}
      list={useList(chatApi.list, { query: { kind: 'steward', side: 'answerer' } })}
      renderItem={thread => <ThreadRow {...thread} />}
      empty={{
        icon: 'chat',
        title: phrase('No messages yet', '还没有消息'),
        hint: phrase(
          'Residents of the homes that you are steward of write to you here.',
          '您担任管家的房屋住户发来的消息会显示在这里。',
        ),
      }}
    />
  );
}
