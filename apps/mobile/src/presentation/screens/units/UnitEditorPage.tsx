import { unitApi, unitInput } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Panel } from '../../components/Layout';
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
  return (
    <FormPage
      title={unit ? phrase('Edit the unit', '编辑房屋') : phrase('Add a unit', '添加房屋')}
      form={form}
    >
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
        <AskFirstButton
          label={phrase('Delete the unit', '删除房屋')}
          question={phrase('Delete this unit?', '删除该房屋？')}
          act={() => call(unitApi.remove, { params })}
          onDone={() => go.goBack()}
        />
      )}
    </FormPage>
  );
}
