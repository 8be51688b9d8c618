import { conventionApi, conventionInput } from '@smart-community/core/conventions/api';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useApiForm } from '../../hooks/form';
import { useList, useReply, type Reply } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { RichTextEditorPage } from '../rich-text/RichTextEditorPage';
import { RichTextField } from '../rich-text/RichTextField';
import { CONVENTIONS } from './wording';

const TITLE = phrase('Write a new version', '编写新版本');

function Editor({ startFrom }: { startFrom: string }): ReactElement {
  const go = useGo();
  const form = useApiForm({
    schema: conventionInput,
    defaults: { body: startFrom },
    draft: 'convention',
    send: (body, requestId) => call(conventionApi.publish, { body: { ...body, requestId } }),
    success: phrase('Published', '已发布'),
    onDone: () => go.goBack(),
  });
  return (
    <RichTextEditorPage
      form={form}
      title={TITLE}
      submitLabel={phrase('Publish', '发布')}
      heading={() => CONVENTIONS}
    >
      <Callout
        words={phrase(
          'Each version has to be acknowledged afresh, and cannot be edited once published.',
          '每个版本都需住户重新确认，发布后不可修改。',
        )}
      />
      <Panel>
        <RichTextField form={form} name="body" label={phrase('Text', '正文')} />
      </Panel>
    </RichTextEditorPage>
  );
}

export default function ConventionEditorPage(): ReactElement {
  const versions = useList(conventionApi.list);
  const id = versions.data?.[0]?.id ?? '';
  const current = useReply(conventionApi.get, { params: { id }, enabled: id !== '' });
  const loaded = versions.data?.length === 0 ? '' : (current.data?.source ?? current.data?.body);
  // Fixed once known, so that someone else's new version does not interrupt the writing.
  const [startFrom, setStartFrom] = useState(loaded);
  if (startFrom !== undefined) return <Editor startFrom={startFrom} />;
  if (loaded !== undefined) setStartFrom(loaded);
  const awaited: Reply<unknown> = id ? current : versions;
  return (
    <Page title={TITLE}>
      <Loaded reply={awaited}>{() => null}</Loaded>
    </Page>
  );
}
