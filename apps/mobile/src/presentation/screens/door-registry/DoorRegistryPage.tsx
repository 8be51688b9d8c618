import { doorKindNames, doorRegistryApi } from '@smart-community/core/doors/registry';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '../../components/Inputs';
import { ListPage, noMatches } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { useGo } from '../../navigation/types';
import { doorIcons } from '../doors/door-icons';
import { presenceTag } from '../gateways/presence';

export default function DoorRegistryPage(): ReactElement {
  const go = useGo();
  const [search, setSearch] = useState('');
  return (
    <ListPage
      title={phrase('Doors', '门禁')}
      list={useList(doorRegistryApi.list, { query: { search: useSettled(search) } })}
      renderItem={({ id, name, kind, simulated, online }) => (
        <Row
          icon={doorIcons[kind]}
          title={name}
          detail={joinPhrases([doorKindNames[kind], simulated && phrase('Simulated', '模拟')])}
          tag={presenceTag(online)}
          onPress={() => go.navigate('DoorSetup', { id })}
        />
      )}
      empty={
        search
          ? noMatches
          : {
              icon: 'door-front',
              title: phrase('No doors yet', '暂无门禁'),
              hint: phrase('Add one with the round button.', '点击圆形按钮添加。'),
            }
      }
      add={{ label: phrase('Add a door', '添加门禁'), onPress: () => go.navigate('DoorEditor', {}) }}
    >
      <SearchBox label={phrase('Door name', '门禁名称')} value={search} onChange={setSearch} />
    </ListPage>
  );
}
