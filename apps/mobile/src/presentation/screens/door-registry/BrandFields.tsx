import type { BrandField } from '@smart-community/core/doors/brand-fields';
import { brands } from '@smart-community/core/doors/drivers';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField, ToggleField } from '../../components/forms/Fields';
import type { TextBoxProps } from '../../components/Inputs';
import type { Form } from '../../hooks/form';
import type { DoorValues } from './AudienceFields';

const inputs: Partial<Record<BrandField['kind'], Partial<TextBoxProps>>> = {
  address: { inputMode: 'url' },
  number: { inputMode: 'numeric' },
  // It is the device's password, so the phone must not offer the manager's own.
  secret: { secureTextEntry: true, autoComplete: 'off' },
};

const keptHint = phrase(
  'Leave blank to keep it. With a new address or gateway, enter it again.',
  '留空则保持不变。更换地址或网关后须重新输入。',
);

interface BrandFieldsProps {
  form: Form<DoorValues>;
  driver: string;
  /** The server holds this brand's secrets for the door. */
  keepsSecrets: boolean;
}

/** The settings that one brand declares. */
export function BrandFields({ form, driver, keepsSecrets }: BrandFieldsProps): ReactElement {
  const settings = useWatch({ control: form.control, name: 'settings' }) ?? {};
  const shown = Object.entries(brands[driver]?.fields ?? {}).filter(
    // A hidden field that is wrong would block the form with no way to put it right.
    ([key, { needs, schema, initial }]) =>
      !needs || settings[needs] || !schema.safeParse(settings[key] ?? initial).success,
  );
  return (
    <>
      {shown.map(([key, { kind, label, hint }]) => {
        const field = {
          form,
          label,
          name: `settings.${key}` as const,
          hint: kind === 'secret' && keepsSecrets ? keptHint : hint,
        };
        return kind === 'toggle' ? (
          <ToggleField key={key} {...field} />
        ) : (
          <TextField key={key} {...field} autoCapitalize="none" autoCorrect={false} {...inputs[kind]} />
        );
      })}
    </>
  );
}
