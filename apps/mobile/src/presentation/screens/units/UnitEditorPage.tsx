import { unitApi, unitInput } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { DraftNote, SubmitButton, TextField } from '../../components/forms/Fields';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { useAction } from '../../hooks/action';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';

export default function UnitEditorPage({ unit }: Screens['UnitEditor']): ReactElement {
  const go = useGo();
  const params = { id: unit?.id ?? 'new' };
  const form = useApiForm({
    schema: unitInput,
    defaults: unit ?? { building: '', entrance: '', number: '', areaM2: '' },
    draft: `unit.${params.id}`,
    send: body => (unit ? call(unitApi.update, { params, body }) : call(unitApi.create, { body })),
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  const deletion = phrase('Delete the unit', '删除房屋');
  const remove = useAction(() => call(unitApi.remove, { params }), {
    ask: { title: phrase('Delete this unit?', '删除该房屋？'), action: deletion, isDestructive: true },
    onDone: () => go.goBack(),
  });
  return (
    <Page
      title={unit ? phrase('Edit the unit', '编辑房屋') : phrase('Add a unit', '添加房屋')}
      footer={<SubmitButton form={form} label={phrase('Save', '保存')} />}
    >
      <DraftNote form={form} />
      <Panel>
        <TextField form={form} name="building" label={phrase('Building', '楼栋')} />
        <TextField form={form} name="entrance" label={phrase('Entrance (optional)', '单元（选填）')} />
        <TextField form={form} name="number" label={phrase('Number', '房号')} />
        <TextField
          form={form}
          name="areaM2"
          label={phrase('Area in m² (optional)', '面积（平方米，选填）')}
          inputMode="decimal"
        />
      </Panel>
      {unit && !unit.occupied && (
        <ActionButton variant="danger" label={deletion} busy={remove.isBusy} onPress={remove.run} />
      )}
    </Page>
  );
}
