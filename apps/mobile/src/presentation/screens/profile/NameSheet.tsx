import { accountApi } from '@smart-community/core/accounts/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';

export function NameSheet({ onClose }: { onClose(): void }): ReactElement {
  const form = useApiForm({
    schema: accountApi.rename.body,
    defaults: { name: useAccount().user.name },
    send: body => call(accountApi.rename, { body }),
    success: phrase('Saved', '已保存'),
    onDone: onClose,
  });
  return (
    <Sheet title={phrase('Change your name', '修改姓名')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={phrase('Your name', '您的姓名')}
        hint={phrase('The office and the guards know you by it.', '物业和保安通过姓名识别您。')}
        autoComplete="name"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={phrase('Save', '保存')} />
    </Sheet>
  );
}
