import { guardianApi, linkInput } from '@smart-community/core/care/guardians';
import { subjectApi } from '@smart-community/core/care/subjects';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '../../../data/api';
import { ChoiceField, TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Panel } from '../../components/Layout';
import { Callout } from '../../components/Tag';
import { useAccount } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { silenceHint, silenceLabel } from './parts';

export default function AskToWatchPage(): ReactElement {
  const go = useGo();
  const { user } = useAccount();
  const links = useList(guardianApi.list, { all: true }).data ?? [];
  const taken = [user.id, ...links.filter(link => link.guardianId === user.id).map(({ wardId }) => wardId)];
  const free = (useList(subjectApi.relatives).data ?? []).filter(({ userId }) => !taken.includes(userId));
  const people = [...new Map(free.map(person => [person.userId, person])).values()];
  const form = useApiForm({
    schema: linkInput,
    defaults: { wardId: null, to: '', silenceHours: '24' },
    draft: 'guardian-link',
    send: (body, requestId) => call(guardianApi.create, { body: { ...body, requestId } }),
    onDone: () => go.goBack(),
  });
  const wardId = useWatch({ control: form.control, name: 'wardId' });
  const decides = people.some(({ userId, mayConsent }) => userId === wardId && mayConsent);
  return (
    <FormPage
      title={phrase('Watch over someone', '守护家人')}
      form={form}
      submitLabel={decides ? phrase('Agree and start', '同意并开始') : phrase('Send the request', '发送请求')}
    >
      <Panel>
        {people.length > 0 && (
          <ChoiceField
            form={form}
            name="wardId"
            label={phrase('Who', '守护谁')}
            options={[
              ...people.map(({ userId, name }) => ({ value: userId, label: name })),
              { value: null, label: phrase('Someone in another home', '其他房屋的家人') },
            ]}
          />
        )}
        {!wardId && (
          <TextField
            form={form}
            name="to"
            label={phrase('Their phone number or e-mail', '对方的手机号或邮箱')}
            hint={phrase(
              'The one that they sign in with here. A request to any other reaches nobody.',
              '须是对方在本小区登录所用的号码或邮箱，否则对方收不到请求。',
            )}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <TextField
          form={form}
          name="silenceHours"
          label={silenceLabel}
          hint={silenceHint}
          inputMode="numeric"
        />
      </Panel>
      <Callout
        words={
          decides
            ? phrase(
                'They have no account, so you agree for them as head of the household, and that is recorded. Only doors that staff open for them count as their access.',
                '对方没有账号，由您以户主身份代为同意并留存记录。只有物业为其代开的门才算作其通行记录。',
              )
            : phrase(
                'You see nothing until they agree, and they can end it at any time.',
                '对方同意前您看不到任何记录，对方也可随时解除。',
              )
        }
      />
    </FormPage>
  );
}
