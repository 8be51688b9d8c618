import { listingApi, type ListingStatus } from '@smart-community/core/joining/api';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '../../components/Inputs';
import { ListPage, noMatches } from '../../components/ListPage';
import { optionsOf, Pills } from '../../components/Pills';
import type { MessageProps } from '../../components/States';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { useGo } from '../../navigation/types';
import { ListingRow } from './ListingRow';

const views = {
  waiting: phrase('Yet to join', '未加入'),
  joined: phrase('Joined', '已加入'),
  ended: phrase('Ended', '已失效'),
};

const whenEmpty: Record<ListingStatus, MessageProps> = {
  waiting: {
    icon: 'list-alt',
    title: phrase('Nobody on the list has yet to join', '名单中没有待加入的住户'),
    hint: phrase(
      'Import your residents, and they join with no approval.',
      '导入住户名单后，住户无需审核即可加入。',
    ),
  },
  joined: {
    icon: 'groups',
    title: phrase('Nobody on the list has joined', '名单中还没有人加入'),
    hint: phrase('The lobby poster tells them how.', '可张贴大堂海报，告诉住户如何加入。'),
  },
  ended: {
    icon: 'history',
    title: phrase('No entry has ended', '没有已失效的条目'),
    hint: phrase(
      'Entries end on a move-out, on their last day, or when you remove them.',
      '迁出、到期或被移除后，条目即失效。',
    ),
  },
};

export default function ResidentsListPage(): ReactElement {
  const go = useGo();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<ListingStatus>('waiting');
  return (
    <ListPage
      title={phrase('Residents list', '住户名单')}
      list={useList(listingApi.list, { query: { status, search: useSettled(search) } })}
      renderItem={listing => <ListingRow listing={listing} />}
      empty={search ? noMatches : whenEmpty[status]}
      add={{ label: phrase('Import residents', '导入住户'), onPress: () => go.navigate('ImportResidents') }}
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
