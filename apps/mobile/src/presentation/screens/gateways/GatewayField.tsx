import { gatewayApi } from '@smart-community/core/gateways/api';
import { phrase } from '@smart-community/core/phrase';
import { useEffect, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ActionButton } from '../../components/Buttons';
import { Labelled, type FieldProps } from '../../components/forms/Fields';
import { Pills } from '../../components/Pills';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useMay } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { builtInName } from './presence';

export function NoGatewayNote(): ReactElement {
  const go = useGo();
  const maySetUp = useMay()('doors.manage');
  return (
    <Callout
      tone="caution"
      words={
        maySetUp
          ? phrase('A real device needs a gateway on its network.', '真实设备需要同一网络中的网关。')
          : phrase(
              'A real device needs a gateway on its network. Ask a manager to set one up.',
              '真实设备需要同一网络中的网关，请联系物业经理设置。',
            )
      }
    >
      {maySetUp && (
        <ActionButton
          variant="outline"
          compact
          label={phrase('Set up a gateway', '设置网关')}
          onPress={() => go.navigate('Gateways')}
        />
      )}
    </Callout>
  );
}

interface GatewayFieldProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'form' | 'name'> {
  /** Offers the server's own gateway too, which runs only simulated devices. */
  offersBuiltIn?: boolean;
}

/** The gateway that reaches a device. An only one is chosen unasked. */
export function GatewayField<Values extends FieldValues>({
  form,
  name,
  offersBuiltIn,
}: GatewayFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const gateways = useList(gatewayApi.list, { all: true });
  const options = (gateways.data ?? [])
    .filter(({ simulated }) => offersBuiltIn || !simulated)
    .map(gateway => ({ value: gateway.id, label: gateway.simulated ? builtInName : gateway.name }));
  const onlyChoice = !field.value && options.length === 1 ? options[0]?.value : undefined;
  const { setValue } = form;
  useEffect(() => {
    if (onlyChoice) setValue(name, onlyChoice as never);
  }, [onlyChoice, name, setValue]);
  return (
    <Labelled label={phrase('Gateway', '网关')} error={fieldState.error?.message}>
      <Loaded reply={gateways}>
        {() =>
          options.length === 0 ? (
            <NoGatewayNote />
          ) : (
            <Pills<string> options={options} value={field.value} onChange={field.onChange} />
          )
        }
      </Loaded>
    </Labelled>
  );
}
