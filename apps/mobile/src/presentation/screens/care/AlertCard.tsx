import {
  alertApi,
  gatewayOfflineNote,
  type AlertType,
  type CareAlert,
} from '@smart-community/core/care/alerts';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { IconBadge, type IconName } from '../../components/Icon';
import { Panel, Stack } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useLayout, usePalette } from '../../hooks/appearance';

const icons: Record<AlertType, IconName> = {
  sos: 'sos',
  no_motion: 'motion-photos-off',
  no_access: 'no-meeting-room',
};

export function AlertCard({ alert }: { alert: CareAlert }): ReactElement {
  const { id, type, title, at, unit, ackAt, ackByName, staffTold, gatewayOffline } = alert;
  const { moment } = useCommunityTime();
  const { tones } = usePalette();
  const acknowledge = useAction(() => call(alertApi.acknowledge, { params: { id } }));
  const tone = ackAt ? 'neutral' : type === 'sos' ? 'bad' : 'caution';
  // A deleted account has no name.
  const outcome = ackAt && joinPhrases([phrase('Acknowledged', '已确认'), ackByName, moment(ackAt)]);
  return (
    <Panel style={!ackAt && [styles.open, { borderColor: tones[tone].ink }]}>
      <View style={styles.head}>
        {!useLayout().isLargeText && <IconBadge name={icons[type]} tone={tone} solid={!ackAt} />}
        <Stack gap="xs" style={styles.words}>
          <Words weight="medium" {...(!ackAt && { role: 'alert' })}>
            {title}
          </Words>
          <Words size="small" tone="quiet">
            {joinPhrases([
              moment(at),
              unit && unitLabel(unit),
              staffTold && phrase('Staff were told', '已通知物业'),
            ])}
          </Words>
          {gatewayOffline && (
            <Words size="small" tone="caution">
              {gatewayOfflineNote}
            </Words>
          )}
          {outcome && (
            <Words size="small" tone="good">
              {outcome}
            </Words>
          )}
        </Stack>
      </View>
      {!ackAt && (
        <ActionButton
          icon="check"
          label={phrase('Acknowledge', '我来处理')}
          busy={acknowledge.isBusy}
          onPress={acknowledge.run}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  open: { borderWidth: 2 },
  head: { flexDirection: 'row', gap: 12 },
  words: { flex: 1 },
});
