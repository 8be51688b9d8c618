import { doorApi } from '@smart-community/core/doors/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { EventRow } from './EventRow';

export default function DoorHistoryPage(): ReactElement {
  return (
    <ListPage
      title={phrase('My door history', '我的开门记录')}
      list={useList(doorApi.events, { query: { mine: 'true' } })}
      renderItem={event => <EventRow event={event} />}
      empty={{
        icon: 'history',
        title: phrase('Nothing yet', '暂无记录'),
        hint: phrase(
          'Each door that you or your visitors open is listed here.',
          '您和您的访客每次开门都会记录在这里。',
        ),
      }}
    />
  );
}
