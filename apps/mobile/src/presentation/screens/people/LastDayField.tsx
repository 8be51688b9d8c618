import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ActionButton } from '../../components/Buttons';
import { CalendarField } from '../../components/forms/CalendarField';
import type { FieldProps } from '../../components/forms/Fields';
import { Stack } from '../../components/Layout';

export function LastDayField<Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, 'form' | 'name'>): ReactElement {
  const { field } = useController({ control: form.control, name });
  return (
    <Stack gap="xs">
      <CalendarField
        {...{ form, name }}
        mode="date"
        label={phrase('Last day (optional)', '到期日（选填）')}
        hint={phrase(
          'Access ends by itself that midnight. A warning goes out 14 days before.',
          '权限将于当天 24 点自动终止，提前 14 天提醒。',
        )}
      />
      {field.value ? (
        <ActionButton
          variant="quiet"
          compact
          label={phrase('Remove the end date', '清除到期日')}
          onPress={() => field.onChange('')}
        />
      ) : null}
    </Stack>
  );
}
