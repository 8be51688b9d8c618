import type { UnitAddress } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import type { sensorInput } from '@smart-community/core/sensors/api';
import { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { ChoiceField, TextField } from '../../components/forms/Fields';
import { Panel } from '../../components/Layout';
import type { Form } from '../../hooks/form';
import { GatewayField } from '../gateways/GatewayField';

/** `unit` is kept beside its id, so that a draft can show which home was picked. */
export type SensorValues = z.input<typeof sensorInput> & { unit?: UnitAddress | null };

const asTyped = { autoCapitalize: 'none', autoCorrect: false } as const;

interface ConnectionFieldsProps {
  form: Form<SensorValues>;
  simulates: boolean;
  keepsPassword: boolean;
}

/** Which gateway hears the sensor, and how. */
export function ConnectionFields({ form, simulates, keepsPassword }: ConnectionFieldsProps): ReactElement {
  const transport = useWatch({ control: form.control, name: 'transport' });

  return (
    <Panel>
      <GatewayField form={form} name="gatewayId" offersBuiltIn={simulates} />
      <ChoiceField
        form={form}
        name="transport"
        label={phrase('Reports by', '上报方式')}
        options={[
          { value: 'http', label: 'HTTP' },
          { value: 'mqtt', label: 'MQTT' },
        ]}
      />
      {transport === 'mqtt' && (
        <>
          <TextField
            form={form}
            name="address"
            label={phrase('Broker address', 'MQTT 服务器地址')}
            inputMode="url"
            {...asTyped}
          />
          <TextField form={form} name="topic" label={phrase('Topic', '主题')} {...asTyped} />
          <TextField
            form={form}
            name="user"
            label={phrase('User (optional)', '用户名（选填）')}
            {...asTyped}
          />
          <TextField
            form={form}
            name="password"
            label={phrase('Password', '密码')}
            hint={
              keepsPassword
                ? phrase('Leave blank to keep the saved one.', '留空则沿用已保存的密码。')
                : undefined
            }
            secureTextEntry
            {...asTyped}
          />
        </>
      )}
    </Panel>
  );
}
