import { phrase } from '@smart-community/core/phrase';
import { richTextApi } from '@smart-community/core/rich-text/api';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { DraftNote, SubmitButton } from '../../components/forms/Fields';
import { Frame, Page } from '../../components/Page';
import { useAction } from '../../hooks/action';
import type { Wording } from '../../hooks/appearance';
import type { Form } from '../../hooks/form';
import { RichTextView } from './RichTextView';

interface EditorProps<Values extends { body: string }> {
  form: Form<Values>;
  title: Wording;
  submitLabel: Wording;
  /** The heading that readers will see. */
  heading(values: Values): Wording;
  children: ReactNode;
  /** Below the preview button. */
  last?: ReactNode;
}

const PREVIEW = phrase('Preview', '预览');

/** A form with a rich-text `body`. Its preview comes from the server, so it is exactly what readers get. */
export function RichTextEditorPage<Values extends { body: string }>({
  form,
  title,
  submitLabel,
  heading,
  children,
  last,
}: EditorProps<Values>): ReactElement {
  const [html, setHtml] = useState<string | null>(null);
  const preview = useAction(async () => {
    if (!(await form.trigger(undefined, { shouldFocus: true }))) return;
    setHtml(
      (await call(richTextApi.preview, { body: { body: form.getValues('body' as Path<Values>) } })).body,
    );
  });
  const submit = <SubmitButton form={form} label={submitLabel} />;
  if (html !== null) {
    return (
      <Frame title={PREVIEW} onBack={() => setHtml(null)} footer={submit}>
        <RichTextView
          title={heading(form.getValues())}
          detail={phrase('As residents will see it', '住户看到的效果')}
          body={html}
        />
      </Frame>
    );
  }
  return (
    <Page title={title} footer={submit}>
      <DraftNote form={form} />
      {children}
      <ActionButton
        variant="tonal"
        icon="visibility"
        label={PREVIEW}
        busy={preview.isBusy}
        onPress={preview.run}
      />
      {last}
    </Page>
  );
}
