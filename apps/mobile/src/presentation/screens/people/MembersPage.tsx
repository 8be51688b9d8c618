import { membershipApi } from '@smart-community/core/people/memberships';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '../../components/Inputs';
import { ListPage, noMatches } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { useGo } from '../../navigation/types';
import { MemberRow } from './MemberRow';

export default function MembersPage(): ReactElement {
  const go = useGo();
  const [search, setSearch] = useState('');
  return (
    <ListPage
      title={phrase('Members', '成员')}
      list={useList(membershipApi.list, { query: { search: useSettled(search) } })}
      renderItem={member => (
        <MemberRow member={member} onPress={() => go.navigate('Member', { id: member.id })} />
      )}
      empty={noMatches}
    >
      <SearchBox
        label={phrase('Name, phone or unit number', '姓名、手机号或房号')}
        value={search}
        onChange={setSearch}
      />
    </ListPage>
  );
}
