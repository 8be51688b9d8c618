import type { Member } from '@smart-community/core/people/memberships';
import { permissionNames } from '@smart-community/core/people/permission-names';
import {
  may,
  outranks,
  titleNames,
  type Permission,
  type Title,
} from '@smart-community/core/people/permissions';
import { postInput, staffApi } from '@smart-community/core/people/staff';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues, type Path } from 'react-hook-form';
import { call } from '../../../data/api';
import { ChoiceField, SubmitButton } from '../../components/forms/Fields';
import { Panel, Section } from '../../components/Layout';
import { optionsOf } from '../../components/Pills';
import { useAccount } from '../../hooks/account';
import { useApiForm, type Form } from '../../hooks/form';
import { useLastDay } from '../people/last-day';
import { LastDayField } from '../people/LastDayField';

/** The titles that this person may grant, what the chosen one allows, and the last day. */
export function PostFields<Values extends FieldValues & { title: Title }>({
  form,
}: {
  form: Form<Values>;
}): ReactElement {
  const own = useAccount().standing.title;
  const name = 'title' as Path<Values>;
  const chosen: Title = useWatch({ control: form.control, name });
  const allowed = (Object.keys(permissionNames) as Permission[]).filter(permission =>
    may(chosen, permission),
  );
  return (
    <>
      <ChoiceField
        form={form}
        name={name}
        label={phrase('Title', '职务')}
        options={optionsOf(titleNames).filter(({ value }) => !outranks(value, own))}
        hint={joinPhrases(
          allowed.map(permission => joinPhrases(['•', permissionNames[permission]], ' ')),
          '\n',
        )}
      />
      <LastDayField form={form} name={'lastDay' as Path<Values>} />
    </>
  );
}

export function PostForm({ member: { id, endsAt }, title }: { member: Member; title: Title }): ReactElement {
  const form = useApiForm({
    schema: postInput,
    defaults: { title, lastDay: useLastDay().date(endsAt) },
    send: body => call(staffApi.update, { params: { id }, body }),
    success: phrase('Saved', '已保存'),
  });
  return (
    <Section title={phrase('Post', '任职')}>
      <Panel>
        <PostFields form={form} />
        <SubmitButton form={form} variant="tonal" label={phrase('Save', '保存')} />
      </Panel>
    </Section>
  );
}
