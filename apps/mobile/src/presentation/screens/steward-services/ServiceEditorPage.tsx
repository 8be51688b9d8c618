import { plainAmount, typedAmount } from '@smart-community/core/money';
import { phrase } from '@smart-community/core/phrase';
import { serviceItemApi, serviceItemInput } from '@smart-community/core/steward-services/api';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Panel } from '../../components/Layout';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';

const schema = serviceItemInput.pick({ name: true }).extend({ price: typedAmount });

export default function ServiceEditorPage({ item }: Screens['ServiceEditor']): ReactElement {
  const go = useGo();
  const params = { id: item?.id ?? 'new' };
  const form = useApiForm({
    schema,
    defaults: item ? { name: item.name, price: plainAmount(item.priceCents) } : { name: '', price: '' },
    draft: `service.${params.id}`,
    send({ name, price }, requestId) {
      const body = { name, priceCents: typedAmount.parse(price), requestId };
      return item ? call(serviceItemApi.update, { params, body }) : call(serviceItemApi.create, { body });
    },
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  return (
    <FormPage
      title={item ? phrase('Edit the service', '编辑服务') : phrase('Add a service', '添加服务')}
      form={form}
    >
      <Panel>
        <TextField form={form} name="name" label={phrase('Name', '名称')} />
        <TextField
          form={form}
          name="price"
          label={phrase('Price in yuan', '价格（元）')}
          hint={phrase('Enter 0 for a free service.', '免费服务请填 0。')}
          inputMode="decimal"
        />
      </Panel>
      {item && (
        <AskFirstButton
          label={phrase('Remove the service', '下架服务')}
          question={phrase('Remove this service?', '下架该服务？')}
          consequence={phrase('Orders already made still stand.', '已有订单不受影响。')}
          act={() => call(serviceItemApi.remove, { params })}
          onDone={() => go.goBack()}
        />
      )}
    </FormPage>
  );
}
