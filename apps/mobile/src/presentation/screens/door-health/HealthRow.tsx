import { doorAlarmNames, doorContactNames, troubleAdvice } from '@smart-community/core/doors/health';
import type { DoorHealth } from '@smart-community/core/doors/health-api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Row, type RowProps } from '../../components/Rows';
import { useCommunityTime } from '../../hooks/account';
import { presenceTag } from '../gateways/presence';

/** A door's state, since when, and what to do about it. */
export function HealthRow({
  health,
  ...row
}: { health: DoorHealth } & Pick<RowProps, 'title' | 'icon' | 'onPress'>): ReactElement {
  const { moment } = useCommunityTime();
  const { alarm, contact, trouble, since, lastSeenAt } = health;
  const lastSeen = lastSeenAt
    ? joinPhrases([phrase('Last seen: ', '最近在线：'), moment(lastSeenAt)], '')
    : phrase('Never seen', '从未连通');
  const began = since && joinPhrases([phrase('Since: ', '开始于：'), moment(since)], '');
  const lines = [
    !alarm && contact && doorContactNames[contact],
    alarm && alarm !== 'offline' ? began : lastSeen,
    trouble && troubleAdvice[trouble],
  ];
  return (
    <Row
      {...row}
      {...(alarm && { tone: 'bad' })}
      detail={joinPhrases(lines, '\n')}
      tag={alarm ? { label: doorAlarmNames[alarm], tone: 'bad' } : presenceTag(true)}
    />
  );
}
