import { environmentApi } from '@smart-community/core/environment/api';
import { phrase } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useMay } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useNow } from '../../hooks/timing';
import { useKeptFresh } from '../door-desk/keep-fresh';
import { PlaceCard } from './PlaceCard';

export default function EnvironmentPage(): ReactElement {
  const now = useNow(MINUTE);
  useKeptFresh(environmentApi.current);
  useKeptFresh(environmentApi.chart);
  return (
    <ListPage
      title={phrase('Environment', '环境监测')}
      list={useList(environmentApi.current)}
      layout="cards"
      renderItem={place => <PlaceCard {...{ place, now }} />}
      empty={{
        icon: 'eco',
        title: phrase('No sensors yet', '暂无传感器'),
        hint: useMay()('devices.manage')
          ? phrase('Add them under Manage → Sensors.', '请在“管理 → 传感器”中添加。')
          : phrase(
              'Readings appear here once the office fits sensors.',
              '物业安装传感器后，数据将显示在这里。',
            ),
      }}
    />
  );
}
