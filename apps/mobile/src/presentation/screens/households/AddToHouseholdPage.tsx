import { enrolmentInput, householdApi } from '@smart-community/core/people/households';
import { inviteeInput } from '@smart-community/core/people/invitations';
import { livesAsNames } from '@smart-community/core/people/memberships';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { ChoiceField, TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Panel } from '../../components/Layout';
import { optionsOf } from '../../components/Pills';
import { Callout } from '../../components/Tag';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';
import { invitationSent, InviteeFields } from '../people/InviteeParts';
import { useActor } from './HousemateRow';

function InviteFamily({ unitId }: { unitId: string }): ReactElement {
  const go = useGo();
  const form = useApiForm({
    schema: inviteeInput,
    defaults: { name: '', to: '' },
    draft: `family.${unitId}`,
    send: body => call(householdApi.invite, { params: { id: unitId }, body }),
    success: invitationSent,
    onDone: () => go.goBack(),
  });
  return (
    <FormPage
      title={phrase('Invite family', '邀请家人')}
      form={form}
      submitLabel={phrase('Send the invitation', '发送邀请')}
    >
      <Callout
        words={phrase(
          'Once they accept, they open every door that your home does. Check the number with care.',
          '对方接受后即可打开您家可用的所有门，请仔细核对号码。',
        )}
      />
      <Panel>
        <InviteeFields form={form} />
      </Panel>
    </FormPage>
  );
}

function Enrol({ unitId }: { unitId: string }): ReactElement {
  const go = useGo();
  const isOffice = useActor(unitId) === 'office';
  const form = useApiForm({
    schema: enrolmentInput,
    defaults: { name: '', livesAs: 'family' },
    draft: `enrol.${unitId}`,
    send: (values, requestId) =>
      call(householdApi.enrol, { params: { id: unitId }, body: { ...values, requestId } }),
    success: phrase('Added', '已添加'),
    onDone: () => go.goBack(),
  });
  return (
    <FormPage
      title={phrase('No smartphone', '无智能手机的成员')}
      form={form}
      submitLabel={phrase('Add to the household', '添加到家庭')}
    >
      <Callout
        words={phrase(
          'They need no account. A guard finds them by name and lets them in at the gate or lobby.',
          '无需账号。保安可按姓名查找，并在大门或单元门为其开门。',
        )}
      />
      <Panel>
        <TextField form={form} name="name" label={phrase('Name', '姓名')} />
        {isOffice && (
          <ChoiceField
            form={form}
            name="livesAs"
            label={phrase('Lives there as', '身份')}
            options={optionsOf(livesAsNames)}
          />
        )}
      </Panel>
    </FormPage>
  );
}

export default function AddToHouseholdPage({ unitId, hasPhone }: Screens['AddToHousehold']): ReactElement {
  return hasPhone ? <InviteFamily unitId={unitId} /> : <Enrol unitId={unitId} />;
}
