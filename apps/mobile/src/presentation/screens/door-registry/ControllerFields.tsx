import { brands } from '@smart-community/core/doors/drivers';
import { gatewayApi } from '@smart-community/core/gateways/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ChoiceField } from '../../components/forms/Fields';
import type { Form } from '../../hooks/form';
import { useList } from '../../hooks/replies';
import { builtInName } from '../gateways/presence';
import type { DoorValues } from './AudienceFields';

/** Which controller drives the door, and through which gateway. */
export function ControllerFields({ form }: { form: Form<DoorValues> }): ReactElement {
  const gateways = useList(gatewayApi.list, { all: true }).data ?? [];
  const builtIn = gateways.find(({ id, simulated }) => simulated && id === form.getValues('gatewayId'));
  const onSite = gateways
    .filter(({ simulated }) => !simulated)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <ChoiceField
        form={form}
        name="driver"
        label={phrase('Controller', '控制器')}
        options={Object.entries(brands).map(([value, { name }]) => ({ value, label: name }))}
      />
      <ChoiceField
        form={form}
        name="gatewayId"
        label={phrase('Gateway', '网关')}
        options={[{ value: builtIn?.id ?? null, label: builtInName }, ...onSite]}
      />
    </>
  );
}
