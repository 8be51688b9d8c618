import { membershipApi } from '@smart-community/core/people/memberships';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { useAction } from '../../hooks/action';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { MemberFacts } from './MemberRow';

export default function MemberPage(params: Screens['Member']): ReactElement {
  const go = useGo();
  const member = useReply(membershipApi.get, { params, stored: false });
  const label = phrase('End the membership', '终止成员身份');
  const remove = useAction(() => call(membershipApi.remove, { params }), {
    ask: {
      title: phrase('End this membership?', '终止该成员身份？'),
      message: phrase(
        'Their doors stop working at once. If no other owner or tenant remains, so do their family’s.',
        '其门禁权限将立即失效。如该房屋没有其他业主或租户，其家属的权限也将失效。',
      ),
      action: label,
      isDestructive: true,
    },
    onDone: () => go.goBack(),
  });
  return (
    <Page title={phrase('Member', '成员')} reply={member}>
      <Loaded reply={member}>{facts => <MemberFacts member={facts} />}</Loaded>
      {member.data?.status === 'active' && (
        <ActionButton variant="danger" label={label} busy={remove.isBusy} onPress={remove.run} />
      )}
    </Page>
  );
}
