import { membershipApi } from '@smart-community/core/people/memberships';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { MemberRow } from './MemberRow';

export default function ApprovalsPage(): ReactElement {
  const go = useGo();
  return (
    <ListPage
      title={phrase('Approvals', '入住审核')}
      list={useList(membershipApi.list, { query: { status: 'pending' } })}
      renderItem={member => (
        <MemberRow member={member} onPress={() => go.navigate('Application', { id: member.id })} />
      )}
      empty={{
        icon: 'task-alt',
        tone: 'good',
        title: phrase('Nobody is waiting', '没有待审核的申请'),
        hint: phrase('New applications appear here by themselves.', '新的申请会自动显示在这里。'),
      }}
    />
  );
}
