import { brands, initialSettings, SIMULATED, type DeviceSettings } from '@smart-community/core/doors/drivers';
import type { RegisteredDoor } from '@smart-community/core/doors/registry';
import { gatewayApi } from '@smart-community/core/gateways/api';
import { phrase } from '@smart-community/core/phrase';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/forms/Fields';
import { Callout } from '../../components/Tag';
import type { Form } from '../../hooks/form';
import { useList } from '../../hooks/replies';
import { NoGatewayNote } from '../gateways/GatewayField';
import { builtInName } from '../gateways/presence';
import type { DoorValues } from './AudienceFields';
import { BrandFields } from './BrandFields';
import { ConnectionTest } from './ConnectionTest';

export function settingsToEdit(driver: string, door: RegisteredDoor | undefined): DeviceSettings {
  return { ...initialSettings(driver), ...(door?.driver === driver && door.settings) };
}

interface ControllerFieldsProps {
  form: Form<DoorValues>;
  door: RegisteredDoor | undefined;
}

/** Which controller drives the door, through which gateway, and how to reach it. */
export function ControllerFields({ form, door }: ControllerFieldsProps): ReactElement {
  const { control, setValue, clearErrors, getFieldState, trigger } = form;
  const [driver, gatewayId, settings] = useWatch({ control, name: ['driver', 'gatewayId', 'settings'] });
  const gateways = useList(gatewayApi.list, { all: true }).data;
  const onSite = (gateways ?? [])
    .filter(({ simulated }) => !simulated)
    .map(({ id, name }) => ({ value: id, label: name }));
  const builtIn = gateways?.find(({ id, simulated }) => simulated && id === gatewayId);
  const isReal = driver !== SIMULATED;
  const advice = brands[driver]?.advice;

  const shownDriver = useRef(driver);
  useEffect(() => {
    if (shownDriver.current === driver) return;
    shownDriver.current = driver;
    setValue('settings', settingsToEdit(driver, door));
    clearErrors('settings');
  }, [driver, door, setValue, clearErrors]);

  // Marks left by a connection test go as their fields are put right.
  const typed = JSON.stringify(settings);
  useEffect(() => {
    if (getFieldState('settings').invalid) void trigger('settings');
  }, [typed, getFieldState, trigger]);

  const onlyChoice = isReal && onSite.length === 1 && (!gatewayId || builtIn) ? onSite[0]?.value : undefined;
  useEffect(() => {
    if (onlyChoice) setValue('gatewayId', onlyChoice);
  }, [onlyChoice, setValue]);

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
        options={isReal ? onSite : [{ value: builtIn?.id ?? null, label: builtInName }, ...onSite]}
      />
      {isReal && gateways && onSite.length === 0 && <NoGatewayNote />}
      {advice && <Callout words={advice} />}
      <BrandFields key={driver} form={form} driver={driver} keepsSecrets={door?.driver === driver} />
      {isReal && (
        <ConnectionTest
          doorId={door?.id}
          controller={{ driver, gatewayId, settings }}
          isValid={() => form.trigger('settings', { shouldFocus: true })}
        />
      )}
    </>
  );
}
