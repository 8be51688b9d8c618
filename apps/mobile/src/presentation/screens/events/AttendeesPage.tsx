import { eventApi } from '@smart-community/core/events/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useList } from '../../hooks/replies';
import type { Screens } from '../../navigation/types';

export default function AttendeesPage({ id }: Screens['EventAttendees']): ReactElement {
  return (
    <ListPage
      title={phrase('Who is coming', '报名名单')}
      list={useList(eventApi.attendees, { params: { id } })}
      renderItem={({ name, place }) => <Row icon="person" title={name} detail={place} />}
      empty={{
        icon: 'groups',
        title: phrase('Nobody has signed up', '暂无人报名'),
        hint: phrase('Names appear here as people do.', '有人报名后会显示在这里。'),
      }}
    />
  );
}
