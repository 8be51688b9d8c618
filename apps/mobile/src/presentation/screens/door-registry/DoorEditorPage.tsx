import { SIMULATED } from '@smart-community/core/doors/drivers';
import { doorInput, doorRegistryApi, type RegisteredDoor } from '@smart-community/core/doors/registry';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Panel } from '../../components/Layout';
import { Callout } from '../../components/Tag';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';
import { AudienceFields, type DoorValues } from './AudienceFields';
import { ControllerFields, settingsToEdit } from './ControllerFields';

export default function DoorEditorPage({ door }: Screens['DoorEditor']): ReactElement {
  const go = useGo();
  const form = useApiForm<DoorValues, RegisteredDoor>({
    schema: doorInput,
    defaults: door
      ? { ...door, settings: settingsToEdit(door.driver, door) }
      : {
          name: '',
          kind: 'common',
          units: [],
          unitIds: [],
          buildings: [],
          gatewayId: null,
          driver: SIMULATED,
          settings: {},
        },
    draft: `door.${door?.id ?? 'new'}`,
    secret: ['settings'],
    send(values, requestId) {
      const body = { ...doorInput.parse(values), requestId };
      return door
        ? call(doorRegistryApi.update, { params: { id: door.id }, body })
        : call(doorRegistryApi.create, { body });
    },
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  return (
    <FormPage
      title={door ? phrase('Edit the door', '编辑门禁') : phrase('Add a door', '添加门禁')}
      form={form}
    >
      {door?.occupied && (
        <Callout
          tone="caution"
          words={phrase(
            'People live here. They are told of any change.',
            '该房屋已入住，任何变更都会通知住户。',
          )}
        />
      )}
      <Panel>
        <TextField
          form={form}
          name="name"
          label={phrase('Name', '名称')}
          placeholder={phrase('North gate', '北门')}
        />
        <AudienceFields form={form} />
      </Panel>
      <Panel>
        <ControllerFields form={form} door={door} />
      </Panel>
    </FormPage>
  );
}
