import { callApi, type IntercomCall } from '@smart-community/core/intercom/calls';
import type { CallStatus } from '@smart-community/core/intercom/status';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { changeSettings, useSettings } from '../../../data/settings';
import { askToNotify } from '../../../infrastructure/notifications';
import { openBatterySettings, reach } from '../../../infrastructure/ringer';
import { ActionButton } from '../../components/Buttons';
import { Toggle } from '../../components/Inputs';
import { Panel } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { Callout, type TagProps } from '../../components/Tag';
import { useCommunityTime } from '../../hooks/account';
import { useList } from '../../hooks/replies';

const tags: Record<CallStatus, TagProps> = {
  ringing: { label: phrase('Ringing', '呼叫中'), tone: 'brand' },
  answered: { label: phrase('Connected', '通话中'), tone: 'good' },
  missed: { label: phrase('Missed', '未接'), tone: 'bad' },
  ended: { label: phrase('Ended', '已结束'), tone: 'neutral' },
};

function Reachability(): ReactElement {
  const isOn = useSettings(settings => settings.ringsInPocket) ?? false;
  if (reach === 'open')
    return (
      <Callout
        words={phrase('Calls ring here only while the app is open.', '仅在应用打开时，呼叫才会在此响铃。')}
      />
    );
  async function change(ringsInPocket: boolean): Promise<void> {
    if (ringsInPocket) await askToNotify();
    changeSettings({ ringsInPocket });
  }
  return (
    <Panel gap="sm">
      <Toggle
        label={phrase('Ring in the background', '后台接收呼叫')}
        detail={phrase(
          'Keeps the app connected, which uses some battery. Closing the app stops it.',
          '保持应用在线，会消耗少量电量。关闭应用后即停止。',
        )}
        value={isOn}
        onChange={change}
      />
      {isOn && (
        <ActionButton
          variant="outline"
          label={phrase('Exempt the app from battery saving', '为应用关闭省电限制')}
          onPress={openBatterySettings}
        />
      )}
    </Panel>
  );
}

function CallRow({ otherEnd, isOutgoing, startedAt, answeredBy, status }: IntercomCall): ReactElement {
  const { moment } = useCommunityTime();
  const answerer = !isOutgoing && answeredBy && phrase(`Answered by ${answeredBy}`, `${answeredBy}已接听`);
  return (
    <Row
      icon={isOutgoing ? 'call-made' : 'call-received'}
      title={otherEnd}
      detail={joinPhrases([moment(startedAt), answerer])}
      tag={tags[status]}
    />
  );
}

export default function IntercomPage(): ReactElement {
  return (
    <ListPage
      title={phrase('Intercom', '可视对讲')}
      list={useList(callApi.history)}
      renderItem={call => <CallRow {...call} />}
      empty={{
        icon: 'doorbell',
        title: phrase('No calls yet', '暂无通话记录'),
        hint: phrase(
          'When a visitor calls from a door station, this phone rings.',
          '访客在门口机呼叫时，此手机会响铃。',
        ),
      }}
    >
      <Reachability />
    </ListPage>
  );
}
