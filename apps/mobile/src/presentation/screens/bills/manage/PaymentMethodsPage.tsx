import { paymentMethodApi } from '@smart-community/core/bills/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../../components/ListPage';
import { Row } from '../../../components/Rows';
import { useList } from '../../../hooks/replies';
import { useGo } from '../../../navigation/types';

export default function PaymentMethodsPage(): ReactElement {
  const go = useGo();
  return (
    <ListPage
      title={phrase('Payment methods', '缴费方式')}
      list={useList(paymentMethodApi.list)}
      renderItem={method => (
        <Row
          icon={method.photoId ? 'qr-code-2' : 'account-balance'}
          title={method.name}
          detail={method.instructions}
          onPress={() => go.navigate('PaymentMethodEditor', { method })}
        />
      )}
      empty={{
        icon: 'account-balance',
        title: phrase('No payment methods yet', '暂无缴费方式'),
        hint: phrase(
          'Add the accounts, payment codes or desk hours that residents see with a bill.',
          '请添加住户在账单中看到的收款账户、收款码或前台时间。',
        ),
      }}
      add={{
        label: phrase('Add a payment method', '添加缴费方式'),
        onPress: () => go.navigate('PaymentMethodEditor', {}),
      }}
    />
  );
}
