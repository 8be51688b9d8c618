import type { BoardDoor } from '@smart-community/core/doors/desk';
import { doorAlarmNames, doorContactNames } from '@smart-community/core/doors/health';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import type { TagProps } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useCommunityTime, useMay } from '../../hooks/account';
import { useGo } from '../../navigation/types';
import { doorIcons } from '../doors/door-icons';

function tagOf({ alarm }: BoardDoor): TagProps {
  if (!alarm) return { label: phrase('Online', '在线'), tone: 'good' };
  return { label: doorAlarmNames[alarm], tone: alarm === 'held_open' ? 'caution' : 'bad' };
}

function useDetail(door: BoardDoor): Phrase {
  const { moment } = useCommunityTime();
  const { alarm, since, lastEntryAt, pendingRemovals: pending } = door;
  const dated = (en: string, zh: string, at: string): Phrase =>
    phrase(`${en}: ${moment(at).en}`, `${zh}：${moment(at).zh}`);
  return joinPhrases([
    alarm === 'offline' && (since ? dated('Last seen', '最后在线', since) : phrase('Never seen', '从未上线')),
    alarm && alarm !== 'offline' && since && dated('Since', '开始于', since),
    !alarm && door.contact === 'open' && doorContactNames.open,
    !alarm && lastEntryAt && dated('Last entry', '最近通行', lastEntryAt),
    pending > 0 &&
      phrase(`${pending} ${pending === 1 ? 'removal' : 'removals'} pending`, `${pending} 项撤权待同步`),
    door.clockFault && phrase('Its gateway’s clock is wrong', '网关时钟故障'),
  ]);
}

export function BoardRow({ door, onPress }: { door: BoardDoor; onPress(): void }): ReactElement {
  const tag = tagOf(door);
  const detail = useDetail(door);
  return (
    <Row
      icon={door.alarm && door.alarm !== 'offline' ? 'warning' : doorIcons[door.kind]}
      tone={door.alarm ? tag.tone : 'brand'}
      title={door.name}
      detail={detail.en === '' ? null : detail}
      tag={tag}
      onPress={onPress}
    />
  );
}

/** Where to go from a door on the board, as far as the person's title allows. */
export function DoorSheet({ door, onClose }: { door: BoardDoor; onClose(): void }): ReactElement {
  const go = useGo();
  const may = useMay();
  const { id, name } = door;
  const detail = useDetail(door);
  const leaveFor = (navigate: () => void) => (): void => {
    onClose();
    navigate();
  };
  return (
    <Sheet title={name} onClose={onClose}>
      <Words tone="quiet">{joinPhrases([tagOf(door).label, detail.en !== '' && detail])}</Words>
      <RowGroup>
        {may('log.read') && (
          <Row
            icon="receipt-long"
            title={phrase('This door’s log', '此门的通行记录')}
            onPress={leaveFor(() => go.navigate('AccessLog', { doorId: id, doorName: name }))}
          />
        )}
        {may('log.read') && (
          <Row
            icon="groups"
            title={phrase('Who can open it', '谁能开此门')}
            onPress={leaveFor(() => go.navigate('DoorOpeners', { id, name }))}
          />
        )}
        {may('doors.assist') && (
          <Row
            icon="lock-open"
            title={phrase('Hold open', '保持常开')}
            onPress={leaveFor(() => go.navigate('HoldOpen', { id }))}
          />
        )}
        {may('doors.manage') && (
          <Row
            icon="settings"
            title={phrase('Set-up and tests', '设置与测试')}
            onPress={leaveFor(() => go.navigate('DoorSetup', { id }))}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
