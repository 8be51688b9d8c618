import { deskApi, retentionInput } from '@smart-community/core/doors/desk';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useApiForm } from '../../hooks/form';
import { useReply } from '../../hooks/replies';
import { useGo } from '../../navigation/types';

function RetentionForm({ days }: { days: number }): ReactElement {
  const go = useGo();
  const form = useApiForm({
    schema: retentionInput,
    defaults: { days: String(days) },
    send: body => call(deskApi.setRetention, { body }),
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  const isShorter = (retentionInput.safeParse(form.watch()).data?.days ?? days) < days;
  return (
    <Panel>
      <TextField
        form={form}
        name="days"
        label={phrase('Days to keep the access log', '通行记录保留天数')}
        hint={phrase(
          'From a week to three years. Keep it no longer than you need: it shows where people were.',
          '一周至三年。记录涉及个人行踪，请按最短必要期限保留。',
        )}
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
      {isShorter && (
        <Callout
          tone="caution"
          words={phrase('Saving deletes older entries for good.', '保存后，更早的记录将被永久删除。')}
        />
      )}
      <SubmitButton form={form} label={phrase('Save', '保存')} />
    </Panel>
  );
}

export default function LogRetentionPage(): ReactElement {
  const retention = useReply(deskApi.retention);
  return (
    <Page title={phrase('Log retention', '记录保留期')} reply={retention}>
      <Loaded reply={retention}>{({ days }) => <RetentionForm key={days} days={days} />}</Loaded>
    </Page>
  );
}
