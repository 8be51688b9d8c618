import {
  eventApi,
  eventStateFor,
  type CommunityEvent,
  type EventState,
} from '@smart-community/core/events/api';
import { phrase } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton, IconButton } from '../../components/Buttons';
import { Cluster, Panel } from '../../components/Layout';
import { OnlineOnly } from '../../components/OnlineOnly';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { Loaded } from '../../components/States';
import { Callout, Tag } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useAccount, useCommunityTime, useMay } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useReply } from '../../hooks/replies';
import { useNow } from '../../hooks/timing';
import { useGo, type Screens } from '../../navigation/types';
import { eventTag, full } from './event-tag';

function SignUpButton({ id, state }: { id: string; state: EventState }): ReactElement {
  const cancelling = phrase('Cancel my sign-up', '取消报名');
  const signUp = useAction(() => call(eventApi.signUp, { params: { id } }), {
    success: phrase('You are signed up', '报名成功'),
  });
  const cancel = useAction(() => call(eventApi.cancel, { params: { id } }), {
    ask: {
      title: phrase('Give up your place?', '放弃名额？'),
      message: phrase('Someone else can then take it.', '名额将开放给其他人。'),
      action: cancelling,
      isDestructive: true,
    },
  });
  if (state === 'started')
    return (
      <Callout
        tone="neutral"
        words={phrase('Sign-up closed when the event started.', '活动开始后不再接受报名。')}
      />
    );
  return (
    <OnlineOnly>
      {disabled =>
        state === 'going' ? (
          <ActionButton
            variant="outline"
            label={cancelling}
            disabled={disabled}
            busy={cancel.isBusy}
            onPress={cancel.run}
          />
        ) : (
          <ActionButton
            label={state === 'full' ? full : phrase('Sign up', '报名')}
            disabled={disabled || state === 'full'}
            busy={signUp.isBusy}
            onPress={signUp.run}
          />
        )
      }
    </OnlineOnly>
  );
}

function Details({ event, state }: { event: CommunityEvent; state: EventState }): ReactElement {
  const go = useGo();
  const { moment } = useCommunityTime();
  const { id, title, description, startsAt, place, taken, capacity } = event;
  const tag = eventTag(event, state);
  const seesAttendees = useMay()(eventApi.attendees.access);
  return (
    <>
      <Panel gap="sm">
        <Words role="heading" size="title" weight="bold">
          {title}
        </Words>
        {tag && (
          <Cluster>
            <Tag {...tag} />
          </Cluster>
        )}
        {description !== '' && <Words selectable>{description}</Words>}
      </Panel>
      <RowGroup>
        <Row icon="schedule" title={moment(startsAt)} />
        {place !== '' && <Row icon="place" title={place} />}
        <Row
          icon="groups"
          title={phrase(`${taken} of ${capacity} places taken`, `已报名 ${taken} 人，限 ${capacity} 人`)}
          detail={seesAttendees ? phrase('Who is coming', '报名名单') : null}
          onPress={seesAttendees ? () => go.navigate('EventAttendees', { id }) : undefined}
        />
      </RowGroup>
    </>
  );
}

export default function EventPage({ id }: Screens['Event']): ReactElement {
  const go = useGo();
  const { user } = useAccount();
  const now = useNow(MINUTE);
  const organises = useMay()(eventApi.update.access);
  const reply = useReply(eventApi.get, { params: { id } });
  const event = reply.data;
  return (
    <Page
      title={phrase('Event', '活动详情')}
      reply={reply}
      actions={
        organises &&
        event && (
          <IconButton
            icon="edit"
            label={phrase('Edit the event', '编辑活动')}
            onPress={() => go.navigate('EventEditor', { event })}
          />
        )
      }
      footer={event && <SignUpButton id={id} state={eventStateFor(event, user.id, now)} />}
    >
      <Loaded reply={reply}>
        {loaded => <Details event={loaded} state={eventStateFor(loaded, user.id, now)} />}
      </Loaded>
    </Page>
  );
}
