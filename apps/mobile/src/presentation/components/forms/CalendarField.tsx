import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { CalendarBox, type CalendarBoxProps } from './CalendarBox';
import { Labelled, type FieldProps } from './Fields';

/** A date or a time of day. `instantAt` places it in the community's time zone. */
export function CalendarField<Values extends FieldValues>({
  form,
  name,
  mode,
  label,
  hint,
}: FieldProps<Values> & Pick<CalendarBoxProps, 'mode'>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <CalendarBox label={label} mode={mode} value={field.value ?? ''} onChange={field.onChange} />
    </Labelled>
  );
}
