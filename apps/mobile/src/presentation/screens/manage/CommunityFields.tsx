import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { TextField } from '../../components/forms/Fields';
import type { Form } from '../../hooks/form';

export function CommunityFields<Values extends { name: string; city: string; timezone: string }>({
  form,
}: {
  form: Form<Values>;
}): ReactElement {
  return (
    <>
      <TextField form={form} name={'name' as Path<Values>} label={phrase('Community name', '小区名称')} />
      <TextField form={form} name={'city' as Path<Values>} label={phrase('City', '城市')} />
      <TextField
        form={form}
        name={'timezone' as Path<Values>}
        label={phrase('Time zone', '时区')}
        placeholder="Asia/Shanghai"
        autoCapitalize="none"
      />
    </>
  );
}
