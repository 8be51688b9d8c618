import { lendItemApi, lendItemInput } from '@smart-community/core/borrowing/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Panel } from '../../components/Layout';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';

export default function LendItemEditorPage({ item }: Screens['LendItemEditor']): ReactElement {
  const go = useGo();
  const params = { id: item?.id ?? 'new' };
  const { name = '', note = '', total = 1 } = item ?? {};
  const form = useApiForm({
    schema: lendItemInput,
    defaults: { name, note, total },
    draft: `lend-item.${params.id}`,
    send: (body, requestId) =>
      item
        ? call(lendItemApi.update, { params, body })
        : call(lendItemApi.create, { body: { ...body, requestId } }),
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  return (
    <FormPage
      title={item ? phrase('Edit the item', '编辑物品') : phrase('Add an item', '添加物品')}
      form={form}
    >
      <Panel>
        <TextField form={form} name="name" label={phrase('Name', '名称')} />
        <TextField
          form={form}
          name="total"
          label={phrase('How many in all', '总数')}
          hint={phrase('Count those on loan too.', '含已借出的数量。')}
          inputMode="numeric"
        />
        <TextField
          form={form}
          name="note"
          label={phrase('Note for residents (optional)', '使用说明（选填）')}
          multiline
        />
      </Panel>
      {item && (
        <AskFirstButton
          label={phrase('Remove the item', '删除物品')}
          question={phrase('Remove this item?', '删除该物品？')}
          consequence={phrase('Requests for it are declined.', '该物品的借用申请将被拒绝。')}
          act={() => call(lendItemApi.remove, { params })}
          onDone={() => go.goBack()}
        />
      )}
    </FormPage>
  );
}
