import { stationApi, type Station } from '@smart-community/core/intercom/stations';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { presenceTag } from '../gateways/presence';

export default function StationsPage(): ReactElement {
  const go = useGo();
  const edit = (station?: Station): void => go.navigate('DoorStationEditor', { station });
  return (
    <ListPage
      title={phrase('Door stations', '门口机')}
      list={useList(stationApi.list)}
      renderItem={station => (
        <Row
          icon="doorbell"
          title={station.name}
          detail={station.doorName}
          tag={
            station.paired
              ? presenceTag(station.online)
              : { label: phrase('Not paired', '未配对'), tone: 'caution' }
          }
          onPress={() => edit(station)}
        />
      )}
      empty={{
        icon: 'doorbell',
        title: phrase('No door stations yet', '暂无门口机'),
        hint: phrase(
          'A door station is a tablet at a door, on which visitors call a home.',
          '门口机是装在门旁的平板，访客可用它呼叫住户。',
        ),
      }}
      add={{ label: phrase('Add a door station', '添加门口机'), onPress: () => edit() }}
    />
  );
}
