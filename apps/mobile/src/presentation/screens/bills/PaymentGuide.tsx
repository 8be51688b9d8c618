import { paymentMethodApi, type PaymentMethod } from '@smart-community/core/bills/api';
import { photoUrl } from '@smart-community/core/files/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { copyText } from '../../../infrastructure/clipboard';
import { IconButton } from '../../components/Buttons';
import { Cluster, Panel, Section } from '../../components/Layout';
import { Photo } from '../../components/Photo';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/action';
import { useList } from '../../hooks/replies';

export function PaymentCode({ photoId }: { photoId: string }): ReactElement {
  return (
    <Photo url={photoUrl(photoId)} size="full" label={phrase('Payment code', '收款码')} style={styles.code} />
  );
}

function Method({ name, instructions, photoId }: PaymentMethod): ReactElement {
  const copy = useAction(() => copyText(instructions), { success: phrase('Copied', '已复制') });
  return (
    <Panel gap="xs">
      <Cluster style={styles.heading}>
        <Words weight="medium">{name}</Words>
        <IconButton
          icon="content-copy"
          label={phrase(`Copy the details of ${name}`, `复制${name}的信息`)}
          onPress={copy.run}
        />
      </Cluster>
      <Words selectable>{instructions}</Words>
      {photoId && <PaymentCode photoId={photoId} />}
    </Panel>
  );
}

export function PaymentGuide(): ReactElement {
  return (
    <Section title={phrase('How to pay', '缴费方式')}>
      <Loaded reply={useList(paymentMethodApi.list)}>
        {methods =>
          methods.length > 0 ? (
            methods.map(method => <Method key={method.id} {...method} />)
          ) : (
            <Callout
              words={phrase(
                'The office has listed no payment methods yet. Ask them how to pay.',
                '物业尚未公布缴费方式，请向物业咨询。',
              )}
            />
          )
        }
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', flexWrap: 'nowrap', marginTop: -8 },
  code: { width: 220, height: 220, alignSelf: 'center' },
});
