import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { describeHours } from '@smart-community/core/weekly-hours';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '../../components/Rows';
import { useCommunityTime } from '../../hooks/account';
import { useGo, type Slots } from '../../navigation/types';
import { useRules } from './use-rules';

export default function RuleRows({ door: { id, kind, occupied } }: Slots['doorSetup']): ReactElement {
  const go = useGo();
  const { moment } = useCommunityTime();
  const rules = useRules(id).data;
  const hours =
    rules &&
    (rules.isWayHome
      ? phrase('The way home: any hour', '回家必经之门：不限时段')
      : describeHours(rules.hours));
  return (
    <RowGroup>
      {kind !== 'home' && (
        <Row
          icon="schedule"
          title={phrase('Opening hours', '开放时间')}
          detail={hours}
          onPress={() => go.navigate('DoorHours', { id })}
        />
      )}
      {!occupied && (
        <Row
          icon="lock-clock"
          title={phrase('Hold open', '临时常开')}
          detail={
            rules?.hold
              ? joinPhrases([phrase('Ends: ', '截止：'), moment(rules.hold.until)], '')
              : phrase('For a move or a delivery', '用于搬家、送货等')
          }
          tag={rules?.hold && { label: phrase('Unlocked', '常开中'), tone: 'caution' }}
          onPress={() => go.navigate('HoldOpen', { id })}
        />
      )}
    </RowGroup>
  );
}
