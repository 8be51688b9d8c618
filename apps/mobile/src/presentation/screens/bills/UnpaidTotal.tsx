import { billApi } from '@smart-community/core/bills/api';
import { formatCents } from '@smart-community/core/money';
import { joinPhrases } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, RowGroup } from '../../components/Rows';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { corner, faintShadow, space } from '../../constants/theme';
import { usePalette } from '../../hooks/appearance';
import { useReply } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { countsOf, unpaidTotal } from './wording';

/** On Home for anyone who has had a bill: a bold card while money is owed, and a quiet row at zero. */
export default function UnpaidTotal(): ReactElement | null {
  const go = useGo();
  const { tones, onInk } = usePalette();
  const total = useReply(billApi.total).data;
  if (!total || total.unpaid + total.claimed + total.paid === 0) return null;
  const amount = formatCents(total.amountCents);
  const title = joinPhrases([unpaidTotal, amount], ' ');
  const openBills = (): void => go.navigate('Bills');
  if (total.amountCents === 0) {
    return (
      <RowGroup>
        <Row
          icon="account-balance-wallet"
          tone="good"
          title={title}
          detail={countsOf(total)}
          onPress={openBills}
        />
      </RowGroup>
    );
  }
  return (
    <Tappable
      label={joinPhrases([title, countsOf(total)], ', ')}
      onPress={openBills}
      style={[styles.card, { backgroundColor: tones.brand.ink }]}
    >
      <View style={styles.text}>
        <Words size="small" tone="onInk">
          {unpaidTotal}
        </Words>
        <Words size="headline" weight="bold" tone="onInk">
          {amount}
        </Words>
        <Words size="small" tone="onInk">
          {countsOf(total)}
        </Words>
      </View>
      <Icon name="arrow-forward" color={onInk} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderRadius: corner.lg,
    boxShadow: faintShadow,
  },
  text: { flex: 1 },
});
