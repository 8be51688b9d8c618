import { elevatorRegistryApi } from '@smart-community/core/elevators/registry';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { ChoiceField, TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Panel } from '../../components/Layout';
import { optionsOf } from '../../components/Pills';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';
import { BoardFields } from './BoardFields';
import { bodyOf, elevatorForm, valuesOf } from './elevator-form';

const controllers = optionsOf({
  modbus: phrase('Modbus TCP relay board', 'Modbus TCP 继电器板'),
  simulated: phrase('Simulated', '模拟'),
});

export default function ElevatorEditorPage({ elevator }: Screens['ElevatorEditor']): ReactElement {
  const go = useGo();
  const params = { id: elevator?.id ?? 'new' };
  const form = useApiForm({
    schema: elevatorForm,
    defaults: valuesOf(elevator),
    draft: `elevator.${params.id}`,
    send(values, requestId) {
      const body = { ...bodyOf(values), requestId };
      return elevator
        ? call(elevatorRegistryApi.update, { params, body })
        : call(elevatorRegistryApi.create, { body });
    },
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  const controller = useWatch({ control: form.control, name: 'controller' });
  return (
    <FormPage
      title={elevator ? phrase('Edit the elevator', '编辑电梯') : phrase('Add an elevator', '添加电梯')}
      form={form}
    >
      <Panel>
        <TextField form={form} name="name" label={phrase('Name', '名称')} />
        <TextField
          form={form}
          name="floors"
          label={phrase('Floors', '停靠楼层')}
          hint={phrase('Such as B1, 1-18', '例如 B1, 1-18')}
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="building"
          label={phrase('Building (optional)', '楼栋（选填）')}
          hint={phrase(
            'Only those who live there, and staff, can then call it.',
            '填写后仅该楼栋的住户和员工可以呼叫。',
          )}
        />
        <TextField form={form} name="entrance" label={phrase('Entrance (optional)', '单元（选填）')} />
      </Panel>
      <Panel>
        <ChoiceField
          form={form}
          name="controller"
          label={phrase('Controller', '控制器')}
          options={controllers}
        />
        {controller === 'modbus' && <BoardFields form={form} />}
      </Panel>
      {elevator && (
        <AskFirstButton
          label={phrase('Remove the elevator', '删除电梯')}
          question={phrase('Remove this elevator?', '删除该电梯？')}
          act={() => call(elevatorRegistryApi.remove, { params })}
          onDone={() => go.goBack()}
        />
      )}
    </FormPage>
  );
}
