import { unitApi, unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/Buttons';
import { SearchBox } from '../../components/Inputs';
import { Cluster } from '../../components/Layout';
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
              hint: phrase(
                'Generate them from your buildings and floors, or import a file.',
                '可按楼栋和楼层批量生成，或从表格导入。',
              ),
            }
      }
      add={{ label: phrase('Add a unit', '添加房屋'), onPress: () => go.navigate('UnitEditor', {}) }}
    >
      <SearchBox label={phrase('Building or number', '楼栋或房号')} value={search} onChange={setSearch} />
      <Cluster>
        <ActionButton
          variant="tonal"
          compact
          icon="grid-view"
          label={phrase('Generate units', '批量生成')}
          onPress={() => go.navigate('GenerateUnits')}
        />
        <ActionButton
          variant="tonal"
          compact
          icon="upload-file"
          label={phrase('Import a file', '从表格导入')}
          onPress={() => go.navigate('ImportUnits')}
        />
      </Cluster>
    </ListPage>
  );
}
