import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import { sensorApi, sensorKindNames, type Sensor } from '@smart-community/core/sensors/api';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '../../components/Inputs';
import { ListPage, noMatches } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import type { TagProps } from '../../components/Tag';
import { useCommunityTime } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { useGo } from '../../navigation/types';
import { useKeptFresh } from '../door-desk/keep-fresh';
import { sensorIcons, simulatedLabel } from './looks';

const tags: Record<Sensor['state'] | 'trouble', TagProps> = {
  waiting: { label: phrase('No report yet', '尚未上报'), tone: 'neutral' },
  reporting: { label: phrase('Reporting', '正常'), tone: 'good' },
  silent: { label: phrase('Silent', '无上报'), tone: 'caution' },
  trouble: { label: phrase('Fault', '故障'), tone: 'bad' },
};

export default function SensorsPage(): ReactElement {
  const go = useGo();
  const { moment } = useCommunityTime();
  const [search, setSearch] = useState('');
  const sensors = useList(sensorApi.list, { query: { search: useSettled(search) } });
  useKeptFresh(sensorApi.list);
  const simulates = sensors.data?.some(({ simulated }) => simulated) ?? false;
  const detailOf = ({ kind, unit, simulated, trouble, lastSeenAt }: Sensor): Phrase =>
    joinPhrases(
      [
        joinPhrases([sensorKindNames[kind], unit && unitLabel(unit), simulated && simulatedLabel]),
        trouble ??
          (lastSeenAt && joinPhrases([phrase('Last report: ', '最近上报：'), moment(lastSeenAt)], '')),
      ],
      '\n',
    );
  return (
    <ListPage
      title={phrase('Sensors', '传感器')}
      list={sensors}
      renderItem={sensor => (
        <Row
          icon={sensorIcons[sensor.kind]}
          title={sensor.name}
          detail={detailOf(sensor)}
          tag={tags[sensor.trouble ? 'trouble' : sensor.state]}
          onPress={() => go.navigate('SensorEditor', { sensor, simulates })}
        />
      )}
      empty={
        search
          ? noMatches
          : {
              icon: 'sensors',
              title: phrase('No sensors yet', '暂无传感器'),
              hint: phrase(
                'Add air sensors for common areas, and emergency buttons and motion sensors for homes.',
                '可为公共区域添加空气传感器，为住户添加紧急按钮和人体感应器。',
              ),
            }
      }
      add={{
        label: phrase('Add a sensor', '添加传感器'),
        onPress: () => go.navigate('SensorEditor', { simulates }),
      }}
    >
      <SearchBox label={phrase('Name or unit number', '名称或房号')} value={search} onChange={setSearch} />
    </ListPage>
  );
}
