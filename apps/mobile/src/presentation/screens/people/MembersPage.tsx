import { membershipApi } from '@smart-community/core/people/memberships';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '../../components/Inputs';
import { ListPage, noMatches } from '../../components/ListPage';
import { optionsOf, Pills } from '../../components/Pills';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { useGo } from '../../navigation/types';
import { MemberRow } from './MemberRow';

const views = { active: phrase('Current', '在册'), removed: phrase('Former', '已迁出') };

export default function MembersPage(): ReactElement {
  const go = useGo();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<keyof typeof views>('active');
  return (
    <ListPage
      title={phrase('Members', '成员')}
      list={useList(membershipApi.list, { query: { status, search: useSettled(search) } })}
      renderItem={member => (
        <MemberRow member={member} onPress={() => go.navigate('Member', { id: member.id })} />
      )}
      empty={search ? noMatches : { icon: 'groups', title: phrase('Nobody is listed here', '暂无成员') }}
      add={{
        label: phrase('Add someone with no smartphone', '添加无智能手机的成员'),
        onPress: () => go.navigate('AddWithoutPhone'),
      }}
    >
      <SearchBox
        label={phrase('Name, phone or unit number', '姓名、手机号或房号')}
        value={search}
        onChange={setSearch}
      />
      <Pills options={optionsOf(views)} value={status} onChange={setStatus} />
    </ListPage>
  );
}
