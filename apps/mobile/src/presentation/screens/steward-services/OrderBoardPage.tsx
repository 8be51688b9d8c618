import { phrase } from '@smart-community/core/phrase';
import { serviceOrderApi, type ServiceOrder } from '@smart-community/core/steward-services/api';
import {
  nextStatuses,
  orderStatusNames,
  type OrderStatus,
  type OrderStep,
} from '@smart-community/core/steward-services/rules';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { ListPage } from '../../components/ListPage';
import { optionsOf, Pills } from '../../components/Pills';
import { useMay } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useList } from '../../hooks/replies';
import { CancelOrderButton, OrderCard } from './parts';

const steps = { accepted: phrase('Accept', '接单'), done: phrase('Mark as done', '标记完成') };

function StepButton({ order: { id }, status }: { order: ServiceOrder; status: OrderStep }): ReactElement {
  const move = (): Promise<ServiceOrder> => call(serviceOrderApi.move, { params: { id }, body: { status } });
  const { run, isBusy } = useAction(move, { success: orderStatusNames[status] });
  if (status === 'cancelled') return <CancelOrderButton cancel={move} />;
  return <ActionButton compact label={steps[status]} busy={isBusy} onPress={run} />;
}

export default function OrderBoardPage(): ReactElement {
  const [status, setStatus] = useState<OrderStatus>('requested');
  const seesAll = useMay()('stewards.manage');
  return (
    <ListPage
      title={phrase('Service orders', '服务订单')}
      list={useList(serviceOrderApi.board, { query: { status } })}
      layout="cards"
      renderItem={order => (
        <OrderCard order={order} showsResident>
          {nextStatuses[order.status].length > 0 &&
            nextStatuses[order.status].map(next => <StepButton key={next} order={order} status={next} />)}
        </OrderCard>
      )}
      empty={{
        icon: 'assignment',
        title: phrase('No such orders', '没有此类订单'),
        hint: seesAll
          ? phrase('Residents’ orders from the catalogue appear here.', '住户预约的服务会显示在这里。')
          : phrase(
              'You see the orders of the homes that you are steward of.',
              '这里显示您担任管家的房屋的订单。',
            ),
      }}
    >
      <Pills options={optionsOf(orderStatusNames)} value={status} onChange={setStatus} />
    </ListPage>
  );
}
