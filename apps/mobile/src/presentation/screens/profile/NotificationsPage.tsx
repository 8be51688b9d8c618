import type { InboxTopic } from '@smart-community/core/inbox/api';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { changeSettings, useSettings } from '../../../data/settings';
import { askToNotify } from '../../../infrastructure/notifications';
import { Toggle } from '../../components/Inputs';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Callout } from '../../components/Tag';

const mutable: Record<Exclude<InboxTopic, 'security' | 'care'>, { label: Phrase; detail: Phrase }> = {
  visitors: { label: phrase('Visitors', '访客'), detail: phrase('When a visitor arrives', '访客到达时') },
  membership: {
    label: phrase('Membership', '成员身份'),
    detail: phrase('Applications, family and tenancies', '入住申请、家庭成员和租期'),
  },
  doors: { label: phrase('Doors', '门禁'), detail: phrase('Alarms and outages', '告警和故障') },
  office: { label: phrase('The office', '物业'), detail: phrase('News from the office', '物业消息') },
  neighbors: {
    label: phrase('Neighbors', '邻里'),
    detail: phrase('Comments, events and bookings', '评论、活动和预约'),
  },
};

export default function NotificationsPage(): ReactElement {
  const muted = useSettings(settings => settings.mutedTopics);
  function change(topic: InboxTopic, isWanted: boolean): void {
    const others = muted.filter(other => other !== topic);
    changeSettings({ mutedTopics: isWanted ? others : [...others, topic] });
    if (isWanted) void askToNotify();
  }
  return (
    <Page title={phrase('Notifications', '通知设置')}>
      <Panel>
        {(Object.keys(mutable) as (keyof typeof mutable)[]).map(topic => (
          <Toggle
            key={topic}
            {...mutable[topic]}
            value={!muted.includes(topic)}
            onChange={isWanted => change(topic, isWanted)}
          />
        ))}
      </Panel>
      <Callout
        icon="shield"
        words={phrase(
          'These apply to this phone, and muted messages still wait behind the bell. Sign-ins, care alerts and changes to your home are always announced.',
          '设置仅对本机生效，关闭提醒的消息仍可在消息列表中查看。登录、关怀告警和房屋变动始终会提醒。',
        )}
      />
    </Page>
  );
}
