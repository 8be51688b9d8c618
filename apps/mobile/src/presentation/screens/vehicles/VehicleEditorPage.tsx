import { phrase } from '@smart-community/core/phrase';
import { vehicleApi, vehicleInput } from '@smart-community/core/vehicles/api';
import { readPlate } from '@smart-community/core/vehicles/plate';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { useUsualUnitId, WhichHomeField } from '../../components/forms/WhichHomeField';
import { Panel } from '../../components/Layout';
import { Callout } from '../../components/Tag';
import { useAccount } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useSettled } from '../../hooks/timing';
import { useGo, type Screens } from '../../navigation/types';
import { UnusualPlateNote } from './UnusualPlateNote';

/** Every plate is unusual until it is typed in full. */
const TYPING_PAUSE = 1500;

export default function VehicleEditorPage({ vehicle }: Screens['VehicleEditor']): ReactElement {
  const go = useGo();
  const { community, homes } = useAccount();
  const params = { id: vehicle?.id ?? 'new' };
  const { plate = '', model = '', color = '' } = vehicle ?? {};
  const form = useApiForm({
    schema: vehicleInput,
    defaults: { plate, model, color, unitId: useUsualUnitId() },
    draft: `vehicle.${community!.id}.${params.id}`,
    send: ({ unitId, ...body }, requestId) =>
      vehicle
        ? call(vehicleApi.update, { params, body })
        : call(vehicleApi.create, { body: { ...body, requestId, unitId: homes.length > 1 ? unitId : null } }),
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  const typed = readPlate(useWatch({ control: form.control, name: 'plate' }));
  const isResting = useSettled(typed, TYPING_PAUSE) === typed;
  return (
    <FormPage
      title={vehicle ? phrase('Edit the vehicle', '编辑车辆') : phrase('Add a vehicle', '添加车辆')}
      form={form}
    >
      <Panel>
        <TextField
          form={form}
          name="plate"
          label={phrase('Plate', '车牌号')}
          placeholder="沪A·12345"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField form={form} name="model" label={phrase('Model', '车型')} />
        <TextField form={form} name="color" label={phrase('Color', '颜色')} />
        {!vehicle && <WhichHomeField form={form} name="unitId" />}
      </Panel>
      {typed !== '' && isResting && <UnusualPlateNote plate={typed} />}
      {vehicle?.status === 'approved' && typed !== plate && (
        <Callout
          words={phrase('A new plate needs the office’s approval again.', '更换车牌后需要物业重新审核。')}
        />
      )}
      {vehicle && (
        <AskFirstButton
          label={phrase('Delete the vehicle', '删除车辆')}
          question={phrase('Delete this vehicle?', '删除该车辆？')}
          act={() => call(vehicleApi.remove, { params })}
          onDone={() => go.goBack()}
        />
      )}
    </FormPage>
  );
}
