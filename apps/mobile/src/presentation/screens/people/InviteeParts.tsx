import { displayAddress } from '@smart-community/core/accounts/api';
import type { Invitation } from '@smart-community/core/people/invitations';
import { titleNames } from '@smart-community/core/people/permissions';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { IconButton } from '../../components/Buttons';
import { TextField } from '../../components/forms/Fields';
import { Row } from '../../components/Rows';
import { useAction } from '../../hooks/action';
import type { Form } from '../../hooks/form';

export const invitationSent = phrase(
  'Invited. They accept when they sign in.',
  '已邀请，对方登录后即可接受。',
);

export function InviteeFields<Values extends FieldValues & { name: string; to: string }>({
  form,
}: {
  form: Form<Values>;
}): ReactElement {
  return (
    <>
      <TextField form={form} name={'name' as Path<Values>} label={phrase('Name', '姓名')} />
      <TextField
        form={form}
        name={'to' as Path<Values>}
        label={phrase('Their mobile number or e-mail', '对方的手机号或邮箱')}
        hint={phrase(
          'They sign in with this and accept, within 14 days.',
          '对方需在 14 天内用它登录并接受邀请。',
        )}
        inputMode="email"
        autoCapitalize="none"
      />
    </>
  );
}

interface InviteeRowProps {
  invitation: Invitation;
  /** Left out for someone who may not cancel it. */
  cancel?: (() => Promise<unknown>) | undefined;
}

export function InviteeRow({ invitation: { name, to, title }, cancel }: InviteeRowProps): ReactElement {
  const label = phrase(`Cancel the invitation to ${name}`, `取消对 ${name} 的邀请`);
  const { run } = useAction(async () => cancel?.(), {
    ask: {
      title: phrase(`${label.en}?`, `${label.zh}？`),
      action: phrase('Withdraw it', '撤回邀请'),
      isDestructive: true,
    },
  });
  return (
    <Row
      icon="schedule-send"
      tone="caution"
      title={name}
      detail={joinPhrases([title && titleNames[title], displayAddress(to)])}
      end={cancel && <IconButton icon="close" label={label} onPress={run} />}
    />
  );
}
