import { because } from '@smart-community/core/api/fields';
import { phrase } from '@smart-community/core/phrase';
import { sensorApi, sensorInput, sensorKindNames, type SavedSensor } from '@smart-community/core/sensors/api';
import { isCareDevice } from '@smart-community/core/sensors/reports';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { ActionButton } from '../../components/Buttons';
import { ChoiceField, Labelled, TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { UnitPicker } from '../../components/forms/UnitPicker';
import { Panel } from '../../components/Layout';
import { optionsOf } from '../../components/Pills';
import { Callout } from '../../components/Tag';
import { useAction } from '../../hooks/action';
import { useApiForm, type Form } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';
import { ConnectionFields, type SensorValues } from './ConnectionFields';
import { PathSheet } from './PathSheet';

const blank: SensorValues = {
  ...{ name: '', kind: 'indoor', unitId: null, unit: null, gatewayId: null },
  ...{ transport: 'http', address: '', topic: '', user: '', password: '' },
};

// With no gateway the server would make a simulated sensor.
const schema = sensorInput.refine(
  ({ gatewayId }) => gatewayId !== null,
  because('Choose a gateway', '请选择网关', ['gatewayId']),
);

function HomeField({ form }: { form: Form<SensorValues> }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'unitId' });
  const address = useController({ control: form.control, name: 'unit' }).field;
  return (
    <Labelled label={phrase('Home', '所在房屋')} error={fieldState.error?.message}>
      <UnitPicker
        single
        value={field.value && address.value ? [{ ...address.value, id: field.value }] : []}
        onChange={([unit]) => {
          address.onChange(unit);
          field.onChange(unit?.id);
        }}
      />
    </Labelled>
  );
}

export default function SensorEditorPage({ sensor, simulates }: Screens['SensorEditor']): ReactElement {
  const go = useGo();
  const params = { id: sensor?.id ?? 'new' };
  const [path, setPath] = useState<string | null>(null);
  const onDone = (saved: SavedSensor): void => (saved.path ? setPath(saved.path) : go.goBack());
  const form = useApiForm<SensorValues, SavedSensor>({
    schema,
    defaults: { ...blank, ...sensor },
    draft: `sensor.${params.id}`,
    secret: ['password'],
    send: (body, requestId) =>
      sensor
        ? call(sensorApi.update, { params, body })
        : call(sensorApi.create, { body: { ...body, requestId } }),
    success: phrase('Saved', '已保存'),
    onDone,
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const renewal = phrase('Get a new path', '更换路径');
  const renew = useAction(() => call(sensorApi.renewToken, { params }), {
    ask: {
      title: phrase('Get a new path?', '更换路径？'),
      message: phrase(
        'The sensor is refused until you give it the new one.',
        '填入新路径之前，该传感器的上报将被拒绝。',
      ),
      action: renewal,
    },
    onDone,
  });
  return (
    <FormPage title={sensor ? sensorKindNames[kind] : phrase('Add a sensor', '添加传感器')} form={form}>
      {sensor?.trouble && <Callout tone="bad" words={sensor.trouble} />}
      <Panel>
        <TextField
          form={form}
          name="name"
          label={phrase('Name', '名称')}
          hint={phrase('Residents see this. Say where it is.', '住户可见，请写明所在位置。')}
        />
        {!sensor && (
          <ChoiceField
            form={form}
            name="kind"
            label={phrase('Kind', '类型')}
            options={optionsOf(sensorKindNames)}
          />
        )}
        {isCareDevice(kind) && <HomeField form={form} />}
      </Panel>
      <ConnectionFields form={form} simulates={simulates} keepsPassword={Boolean(sensor?.user)} />
      {sensor?.transport === 'http' && (
        <ActionButton variant="tonal" label={renewal} busy={renew.isBusy} onPress={renew.run} />
      )}
      {sensor && (
        <AskFirstButton
          label={phrase('Delete the sensor', '删除传感器')}
          question={phrase('Delete this sensor?', '删除该传感器？')}
          consequence={
            isCareDevice(kind)
              ? phrase(
                  'It will raise no more alerts. The household is told.',
                  '它将不再发出警报，住户会收到通知。',
                )
              : phrase('Its readings are deleted too.', '其历史数据也将一并删除。')
          }
          act={() => call(sensorApi.remove, { params })}
          onDone={() => go.goBack()}
        />
      )}
      {path && (
        <PathSheet
          {...{ kind, path }}
          onClose={() => {
            setPath(null);
            go.goBack();
          }}
        />
      )}
    </FormPage>
  );
}
