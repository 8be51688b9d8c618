import { phrase } from '@smart-community/core/phrase';
import { serviceOrderApi } from '@smart-community/core/steward-services/api';
import { residentMayCancel } from '@smart-community/core/steward-services/rules';
import { MINUTE } from '@smart-community/core/time';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { useNow } from '../../hooks/timing';
import { CancelOrderButton, OrderCard } from './parts';

export default function MyOrdersPage(): ReactElement {
  const now = useNow(MINUTE);
  return (
    <ListPage
      title={phrase('My orders', '我的订单')}
      list={useList(serviceOrderApi.mine)}
      layout="cards"
      renderItem={order => (
        <OrderCard order={order}>
          {residentMayCancel(order.status, Date.parse(order.slot), now) && (
            <CancelOrderButton cancel={() => call(serviceOrderApi.cancel, { params: { id: order.id } })} />
          )}
        </OrderCard>
      )}
      empty={{
        icon: 'assignment',
        title: phrase('No orders yet', '还没有订单'),
        hint: phrase('Go back and choose a service.', '请返回选择一项服务。'),
      }}
    />
  );
}
