import { chatApi } from '@smart-community/core/chat/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { ThreadRow } from '../chat/ThreadRow';

export default function EnquiriesPage(): ReactElement {
  return (
    <ListPage
      title={phrase('Enquiries', '咨询消息')}
      list={useList(chatApi.list, { query: { kind: 'rental' } })}
      renderItem={thread => <ThreadRow {...thread} />}
      empty={{
        icon: 'chat',
        title: phrase('No enquiries yet', '还没有咨询'),
        hint: phrase(
          'Open a listing to ask its owner. Questions about yours also come here.',
          '打开房源即可咨询房东，他人对您房源的咨询也会显示在这里。',
        ),
      }}
    />
  );
}
