import { phrase } from '@smart-community/core/phrase';
import { vehicleApi } from '@smart-community/core/vehicles/api';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { VehicleRow } from './VehicleRow';

export default function VehiclesPage(): ReactElement {
  const go = useGo();
  return (
    <ListPage
      title={phrase('My Vehicles', '我的车辆')}
      list={useList(vehicleApi.list)}
      renderItem={vehicle => (
        <VehicleRow vehicle={vehicle} onPress={() => go.navigate('VehicleEditor', { vehicle })} />
      )}
      empty={{
        icon: 'directions-car',
        title: phrase('No vehicles yet', '还没有车辆'),
        hint: phrase(
          'Add your car. Once the office approves it, the guards let it in.',
          '添加您的车辆，物业审核通过后门岗即可放行。',
        ),
      }}
      add={{ label: phrase('Add a vehicle', '添加车辆'), onPress: () => go.navigate('VehicleEditor', {}) }}
    />
  );
}
