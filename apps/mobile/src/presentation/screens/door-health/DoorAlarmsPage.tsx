import { doorHealthApi } from '@smart-community/core/doors/health-api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useMay } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { HealthRow } from './HealthRow';

export default function DoorAlarmsPage(): ReactElement {
  const go = useGo();
  const maySetUp = useMay()('doors.manage');
  return (
    <ListPage
      title={phrase('Door alarms', '门禁报警')}
      list={useList(doorHealthApi.alarms)}
      renderItem={health => (
        <HealthRow
          icon={health.alarm === 'offline' ? 'cloud-off' : 'warning'}
          title={health.name}
          health={health}
          onPress={maySetUp ? () => go.navigate('DoorSetup', { id: health.id }) : undefined}
        />
      )}
      empty={{
        icon: 'verified-user',
        title: phrase('No alarms now', '当前没有报警'),
        hint: phrase(
          'A door that is offline, held open or forced shows here.',
          '离线、长时间未关或被强行打开的门会显示在这里。',
        ),
      }}
    />
  );
}
