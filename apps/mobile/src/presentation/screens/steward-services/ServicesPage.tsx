import { phrase } from '@smart-community/core/phrase';
import { serviceItemApi } from '@smart-community/core/steward-services/api';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { Row, RowGroup } from '../../components/Rows';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { ServiceRow } from './parts';

export default function ServicesPage(): ReactElement {
  const go = useGo();
  return (
    <ListPage
      title={phrase('Steward Services', '管家服务')}
      list={useList(serviceItemApi.list)}
      renderItem={item => <ServiceRow item={item} onPress={() => go.navigate('OrderService', { item })} />}
      empty={{
        icon: 'room-service',
        title: phrase('No services yet', '暂无服务'),
        hint: phrase(
          'Ask your steward or the office what they can help with.',
          '如需帮助，请联系管家或物业。',
        ),
      }}
    >
      <RowGroup>
        <Row
          icon="assignment"
          tone="good"
          title={phrase('My orders', '我的订单')}
          onPress={() => go.navigate('MyServiceOrders')}
        />
      </RowGroup>
    </ListPage>
  );
}
