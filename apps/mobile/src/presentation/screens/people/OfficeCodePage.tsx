import { displayAddress } from '@smart-community/core/accounts/api';
import { addressInput, signInApi } from '@smart-community/core/accounts/sign-in';
import type { ReplyOf } from '@smart-community/core/api/route';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useApiForm } from '../../hooks/form';

export default function OfficeCodePage(): ReactElement {
  const [issued, setIssued] = useState<ReplyOf<typeof signInApi.officeCode> | null>(null);
  const form = useApiForm({
    schema: addressInput,
    defaults: { to: '' },
    send: body => call(signInApi.officeCode, { body }),
    onDone: setIssued,
  });
  return (
    <Page title={phrase('Issue a sign-in code', '发放登录验证码')}>
      <Callout
        words={phrase(
          'Check in person that this number or e-mail is theirs. The code opens their doors, so their household is told and the audit trail names you.',
          '请当面核实该手机号或邮箱属于本人。验证码可用于开门，因此其家庭成员会收到通知，操作也会记入审计日志。',
        )}
      />
      <Panel>
        <TextField
          form={form}
          name="to"
          label={phrase('Their mobile number or e-mail', '对方的手机号或邮箱')}
          inputMode="email"
          autoCapitalize="none"
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label={phrase('Issue the code', '发放验证码')} />
      </Panel>
      {issued && (
        <Panel gap="xs">
          <Words size="display" weight="bold" tone="brand" center selectable>
            {issued.code}
          </Words>
          <Words size="small" tone="quiet" center>
            {phrase(
              `For ${displayAddress(issued.to)}. It works once, within 5 minutes.`,
              `供 ${displayAddress(issued.to)} 使用，5 分钟内有效，仅限一次。`,
            )}
          </Words>
        </Panel>
      )}
    </Page>
  );
}
