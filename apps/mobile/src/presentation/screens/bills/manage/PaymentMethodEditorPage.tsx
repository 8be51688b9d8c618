import { paymentMethodApi, paymentMethodInput } from '@smart-community/core/bills/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { call, uploadPhotos } from '../../../../data/api';
import { AskFirstButton } from '../../../components/AskFirstButton';
import { ActionButton } from '../../../components/Buttons';
import { TextField } from '../../../components/forms/Fields';
import { FormPage } from '../../../components/forms/FormPage';
import { PhotosField } from '../../../components/forms/PhotosField';
import { Panel } from '../../../components/Layout';
import { useApiForm } from '../../../hooks/form';
import { useGo, type Screens } from '../../../navigation/types';
import { PaymentCode } from '../PaymentGuide';

const methodForm = paymentMethodInput.extend({ photos: z.array(z.string()) });

export default function PaymentMethodEditorPage({ method }: Screens['PaymentMethodEditor']): ReactElement {
  const go = useGo();
  const params = { id: method?.id ?? 'new' };
  const form = useApiForm({
    schema: methodForm,
    defaults: { name: '', instructions: '', photoId: null, photos: [], ...method },
    draft: `payment-method.${params.id}`,
    async send({ name, instructions, photoId, photos }, requestId) {
      const body = { name, instructions, requestId, photoId: photoId ?? (await uploadPhotos(photos))[0] };
      return method
        ? call(paymentMethodApi.update, { params, body })
        : call(paymentMethodApi.create, { body });
    },
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  const { field: kept } = useController({ control: form.control, name: 'photoId' });
  return (
    <FormPage title={phrase('Payment method', '缴费方式')} form={form}>
      <Panel>
        <TextField
          form={form}
          name="name"
          label={phrase('Name', '名称')}
          placeholder={phrase('Bank transfer', '银行转账')}
        />
        <TextField form={form} name="instructions" label={phrase('Instructions', '缴费说明')} multiline />
        {kept.value ? (
          <>
            <PaymentCode photoId={kept.value} />
            <ActionButton
              variant="quiet"
              label={phrase('Remove the code', '移除收款码')}
              onPress={() => kept.onChange(null)}
            />
          </>
        ) : (
          <PhotosField
            form={form}
            name="photos"
            max={1}
            label={phrase('Payment code (optional)', '收款码（选填）')}
          />
        )}
      </Panel>
      {method && (
        <AskFirstButton
          label={phrase('Remove the payment method', '删除缴费方式')}
          question={phrase('Remove this payment method?', '删除该缴费方式？')}
          act={() => call(paymentMethodApi.remove, { params })}
          onDone={() => go.goBack()}
        />
      )}
    </FormPage>
  );
}
