import { staffApi, staffInvitationInput } from '@smart-community/core/people/staff';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { FormPage } from '../../components/forms/FormPage';
import { Panel } from '../../components/Layout';
import { useApiForm } from '../../hooks/form';
import { useGo } from '../../navigation/types';
import { invitationSent, InviteeFields } from '../people/InviteeParts';
import { PostFields } from './PostFields';

export default function InviteStaffPage(): ReactElement {
  const go = useGo();
  const form = useApiForm({
    schema: staffInvitationInput,
    defaults: { name: '', to: '', title: 'guard', lastDay: '' },
    draft: 'staff-invitation',
    send: body => call(staffApi.invite, { body }),
    success: invitationSent,
    onDone: () => go.goBack(),
  });
  return (
    <FormPage
      title={phrase('Invite a colleague', '邀请员工')}
      form={form}
      submitLabel={phrase('Send the invitation', '发送邀请')}
    >
      <Panel>
        <InviteeFields form={form} />
        <PostFields form={form} />
      </Panel>
    </FormPage>
  );
}
