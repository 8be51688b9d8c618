import { formatCents } from '@smart-community/core/money';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ServiceItem, ServiceOrder } from '@smart-community/core/steward-services/api';
import { orderStatusNames, type OrderStatus } from '@smart-community/core/steward-services/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/Buttons';
import { Cluster, Panel } from '../../components/Layout';
import { Row } from '../../components/Rows';
import { Tag } from '../../components/Tag';
import { Words } from '../../components/Words';
import type { Tone } from '../../constants/theme';
import { useCommunityTime } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import type { Wording } from '../../hooks/appearance';

const tones: Record<OrderStatus, Tone> = {
  requested: 'caution',
  accepted: 'brand',
  done: 'good',
  cancelled: 'neutral',
};

export function priceLabel(cents: number): Wording {
  return cents === 0 ? phrase('Free', '免费') : formatCents(cents);
}

export function ServiceRow({ item, onPress }: { item: ServiceItem; onPress(): void }): ReactElement {
  return <Row icon="room-service" title={item.name} detail={priceLabel(item.priceCents)} onPress={onPress} />;
}

interface OrderCardProps {
  order: ServiceOrder;
  showsResident?: boolean;
  /** Its buttons, if it has any. */
  children: ReactNode;
}

export function OrderCard({ order, showsResident, children }: OrderCardProps): ReactElement {
  const { moment } = useCommunityTime();
  return (
    <Panel gap="sm">
      <Cluster style={styles.heading}>
        <Words size="lead" weight="medium">
          {order.name}
        </Words>
        <Tag label={orderStatusNames[order.status]} tone={tones[order.status]} />
      </Cluster>
      <Words>{joinPhrases([moment(order.slot), priceLabel(order.priceCents)])}</Words>
      <Words size="small" tone="quiet">
        {joinPhrases(
          [joinPhrases([showsResident && order.userName, unitLabel(order.unit)]), order.note],
          '\n',
        )}
      </Words>
      {children ? <Cluster>{children}</Cluster> : null}
    </Panel>
  );
}

export function CancelOrderButton({ cancel }: { cancel(): Promise<unknown> }): ReactElement {
  const label = phrase('Cancel the order', '取消订单');
  const { run, isBusy } = useAction(cancel, {
    ask: { title: phrase('Cancel this order?', '取消该订单？'), action: label, isDestructive: true },
    success: phrase('Order cancelled', '订单已取消'),
  });
  return <ActionButton compact variant="outline" label={label} busy={isBusy} onPress={run} />;
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } });
