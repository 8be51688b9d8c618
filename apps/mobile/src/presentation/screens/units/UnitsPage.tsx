import { unitApi, unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '../../components/Inputs';
import { ListPage, noMatches } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { useGo } from '../../navigation/types';

export default function UnitsPage(): ReactElement {
  const go = useGo();
  const [search, setSearch] = useState('');
  return (
    <ListPage
      title={phrase('Units', '房屋')}
      list={useList(unitApi.list, { query: { search: useSettled(search) } })}
      renderItem={unit => (
        <Row
          icon="door-front"
          title={unitLabel(unit)}
          detail={unit.areaM2 === null ? null : `${unit.areaM2} m²`}
          tag={
            unit.occupied
              ? { label: phrase('Occupied', '已入住'), tone: 'good' }
              : { label: phrase('Vacant', '空置'), tone: 'neutral' }
          }
          onPress={() => go.navigate('UnitEditor', { unit })}
        />
      )}
      empty={
        search
          ? noMatches
          : {
              icon: 'apartment',
              title: phrase('No units yet', '暂无房屋'),
              hint: phrase('Add the homes that residents can join.', '请添加住户可以加入的房屋。'),
            }
      }
      add={{ label: phrase('Add a unit', '添加房屋'), onPress: () => go.navigate('UnitEditor', {}) }}
    >
      <SearchBox label={phrase('Building or number', '楼栋或房号')} value={search} onChange={setSearch} />
    </ListPage>
  );
}
