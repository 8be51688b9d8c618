import { phrase } from '@smart-community/core/phrase';
import type { ReactElement, ReactNode } from 'react';
import { useController, useFormState, type FieldValues, type Path } from 'react-hook-form';
import type { Wording } from '../../hooks/appearance';
import type { Form } from '../../hooks/form';
import { ActionButton, type ActionButtonProps } from '../Buttons';
import { TextBox, Toggle, type TextBoxProps } from '../Inputs';
import { Stack } from '../Layout';
import { Pills, type Option } from '../Pills';
import { Callout } from '../Tag';
import { Words } from '../Words';

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<Values>;
  label: Wording;
  hint?: Wording | undefined;
}

interface LabelledProps {
  label: Wording;
  hint?: Wording | undefined;
  error?: string | undefined;
  children: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function Labelled({ label, hint, error, children }: LabelledProps): ReactElement {
  const note = error ?? hint;
  return (
    <Stack gap="xs">
      <Words size="small" weight="medium">
        {label}
      </Words>
      {children}
      {note ? (
        <Words size="small" {...(error ? { tone: 'bad', role: 'alert' } : { tone: 'quiet' })}>
          {note}
        </Words>
      ) : null}
    </Stack>
  );
}

/** Numbers are typed as text too: `typedNumber` in the schema reads them. */
export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  ...input
}: FieldProps<Values> & TextBoxProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        {...{ label, ref, onBlur }}
        value={String(value ?? '')}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
        {...input}
      />
    </Labelled>
  );
}

/** One of a few options, or several if the field holds a list. */
export function ChoiceField<Values extends FieldValues, Value>({
  form,
  name,
  options,
  ...words
}: FieldProps<Values> & { options: Option<Value>[] }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const current: Value | Value[] = field.value;
  const choose = (value: Value): void =>
    field.onChange(
      !Array.isArray(current)
        ? value
        : current.includes(value)
          ? current.filter(other => other !== value)
          : [...current, value],
    );
  return (
    <Labelled {...words} error={fieldState.error?.message}>
      <Pills options={options} value={current} onChange={choose} />
    </Labelled>
  );
}

export function ToggleField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { field } = useController({ control: form.control, name });
  return <Toggle label={label} detail={hint} value={Boolean(field.value)} onChange={field.onChange} />;
}

/** Goes at the top of a form that keeps a draft. */
export function DraftNote<Values extends FieldValues>({ form }: { form: Form<Values> }): ReactElement | null {
  return (
    form.discardDraft && (
      <Callout icon="edit-note" words={phrase('This is your unsent draft.', '这是您未提交的草稿。')}>
        <ActionButton
          variant="outline"
          compact
          label={phrase('Discard it', '放弃草稿')}
          onPress={form.discardDraft}
        />
      </Callout>
    )
  );
}

/** The button that sends a form, under the reason why the last try failed. */
export function SubmitButton<Values extends FieldValues>({
  form,
  ...button
}: { form: Form<Values> } & Omit<ActionButtonProps, 'onPress'>): ReactElement {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const wrongFields = Object.keys(errors).length;
  // On a long form, the fields at fault may have scrolled out of sight.
  const isLong = Object.keys(form.getValues()).length > 3;
  const failure =
    form.failure ??
    (errors.form?.message as string | undefined) ??
    (wrongFields > 0 && isLong ? phrase('Check the fields marked above.', '请检查上方标出的内容。') : null);
  return (
    <Stack>
      {failure ? <Callout tone="bad" words={failure} /> : null}
      <ActionButton {...button} busy={isSubmitting} onPress={form.submit} />
    </Stack>
  );
}
