import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Wording } from '../../hooks/appearance';
import type { Form } from '../../hooks/form';
import { Page, type FrameProps } from '../Page';
import { DraftNote, SubmitButton } from './Fields';

interface FormPageProps<Values extends FieldValues> extends Omit<FrameProps, 'footer'> {
  form: Form<Values>;
  submitLabel?: Wording;
}

/** A screen that is one form: a note if it holds a draft, the fields, and the button that sends them. */
export function FormPage<Values extends FieldValues>({
  form,
  submitLabel = phrase('Save', '保存'),
  children,
  ...frame
}: FormPageProps<Values>): ReactElement {
  return (
    <Page {...frame} footer={<SubmitButton form={form} label={submitLabel} />}>
      <DraftNote form={form} />
      {children}
    </Page>
  );
}
