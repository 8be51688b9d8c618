import { noticeApi, noticeInput } from '@smart-community/core/notices/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { TextField } from '../../components/forms/Fields';
import { Panel } from '../../components/Layout';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';
import { RichTextEditorPage } from '../rich-text/RichTextEditorPage';
import { RichTextField } from '../rich-text/RichTextField';

export default function NoticeEditorPage({ notice }: Screens['NoticeEditor']): ReactElement {
  const go = useGo();
  const params = { id: notice?.id ?? 'new' };
  const form = useApiForm({
    schema: noticeInput,
    defaults: { title: notice?.title ?? '', body: notice?.source ?? notice?.body ?? '' },
    draft: `notice.${params.id}`,
    send: (body, requestId) =>
      notice
        ? call(noticeApi.update, { params, body })
        : call(noticeApi.create, { body: { ...body, requestId } }),
    success: notice ? phrase('Saved', '已保存') : phrase('Published', '已发布'),
    onDone: () => go.goBack(),
  });
  return (
    <RichTextEditorPage
      form={form}
      title={notice ? phrase('Edit the notice', '编辑公告') : phrase('Write a notice', '写公告')}
      submitLabel={notice ? phrase('Save', '保存') : phrase('Publish', '发布')}
      heading={({ title }) => title}
      last={
        notice && (
          <AskFirstButton
            label={phrase('Delete the notice', '删除公告')}
            question={phrase('Delete this notice?', '删除该公告？')}
            act={() => call(noticeApi.remove, { params })}
            onDone={() => go.pop(2)}
          />
        )
      }
    >
      <Panel>
        <TextField form={form} name="title" label={phrase('Title', '标题')} />
        <RichTextField form={form} name="body" label={phrase('Text', '正文')} />
      </Panel>
    </RichTextEditorPage>
  );
}
