import { outranks } from '@smart-community/core/people/permissions';
import { staffApi } from '@smart-community/core/people/staff';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { ListPage } from '../../components/ListPage';
import { RowsAbove } from '../../components/RowsAbove';
import { useAccount } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { InviteeRow } from '../people/InviteeParts';
import { MemberRow } from '../people/MemberRow';

export default function StaffPage(): ReactElement {
  const go = useGo();
  const own = useAccount().standing.title;
  const { data: invitations = [] } = useList(staffApi.invitations, { all: true });
  return (
    <ListPage
      title={phrase('Staff', '员工')}
      list={useList(staffApi.list)}
      renderItem={member => (
        <MemberRow member={member} onPress={() => go.navigate('Member', { id: member.id })} />
      )}
      empty={{ icon: 'badge', title: phrase('No staff yet', '暂无员工') }}
      add={{ label: phrase('Invite a colleague', '邀请员工'), onPress: () => go.navigate('InviteStaff') }}
    >
      {invitations.length > 0 && (
        <RowsAbove title={phrase('Invited', '待接受邀请')} listTitle={phrase('On the staff', '在职员工')}>
          {invitations.map(invitation => (
            <InviteeRow
              key={invitation.id}
              invitation={invitation}
              cancel={
                outranks(invitation.title, own)
                  ? undefined
                  : () => call(staffApi.cancelInvitation, { params: { id: invitation.id } })
              }
            />
          ))}
        </RowsAbove>
      )}
    </ListPage>
  );
}
