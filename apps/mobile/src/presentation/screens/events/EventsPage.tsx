import { eventApi, eventStateFor } from '@smart-community/core/events/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import { useState, type ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { optionsOf, Pills } from '../../components/Pills';
import { Row } from '../../components/Rows';
import { useAccount, useCommunityTime, useMay } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useNow } from '../../hooks/timing';
import { useGo } from '../../navigation/types';
import { eventTag } from './event-tag';

const periods = { upcoming: phrase('Upcoming', '即将开始'), past: phrase('Past', '往期') };

export default function EventsPage(): ReactElement {
  const go = useGo();
  const { user } = useAccount();
  const { moment } = useCommunityTime();
  const now = useNow(MINUTE);
  const organises = useMay()(eventApi.create.access);
  const [when, setWhen] = useState<keyof typeof periods>('upcoming');
  return (
    <ListPage
      title={phrase('Events', '社区活动')}
      list={useList(eventApi.list, { query: { when } })}
      renderItem={event => (
        <Row
          icon="celebration"
          title={event.title}
          detail={joinPhrases([moment(event.startsAt), event.place])}
          tag={eventTag(event, eventStateFor(event, user.id, now))}
          onPress={() => go.navigate('Event', { id: event.id })}
        />
      )}
      empty={{
        icon: 'celebration',
        title:
          when === 'past'
            ? phrase('No past events', '暂无往期活动')
            : phrase('No events planned', '暂无活动'),
        hint: organises
          ? phrase('Add one for residents to sign up for.', '发布活动后，住户即可报名。')
          : phrase('Events that the office publishes appear here.', '物业发布的活动会显示在这里。'),
      }}
      add={
        organises && {
          label: phrase('Add an event', '发布活动'),
          onPress: () => go.navigate('EventEditor', {}),
        }
      }
    >
      <Pills options={optionsOf(periods)} value={when} onChange={setWhen} />
    </ListPage>
  );
}
