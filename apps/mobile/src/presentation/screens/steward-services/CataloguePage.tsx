import { phrase } from '@smart-community/core/phrase';
import { serviceItemApi } from '@smart-community/core/steward-services/api';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { ServiceRow } from './parts';

export default function CataloguePage(): ReactElement {
  const go = useGo();
  return (
    <ListPage
      title={phrase('Service catalogue', '服务项目')}
      list={useList(serviceItemApi.list)}
      renderItem={item => <ServiceRow item={item} onPress={() => go.navigate('ServiceEditor', { item })} />}
      empty={{
        icon: 'room-service',
        title: phrase('No services yet', '暂无服务'),
        hint: phrase('Add what residents can order, such as cleaning.', '请添加住户可预约的服务，例如保洁。'),
      }}
      add={{ label: phrase('Add a service', '添加服务'), onPress: () => go.navigate('ServiceEditor', {}) }}
    />
  );
}
