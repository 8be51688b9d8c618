import { importApi } from '@smart-community/core/imports/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '../../components/Rows';
import { useGo } from '../../navigation/types';
import { ImportFlow } from './ImportFlow';

export default function ImportUnitsPage(): ReactElement {
  const go = useGo();
  return (
    <ImportFlow
      route={importApi.units}
      title={phrase('Import units', '导入房屋')}
      hint={phrase(
        'The file needs a building and a number for each unit. Entrance and area are optional.',
        '文件须包含楼栋和房号，单元和面积选填。',
      )}
    >
      <RowGroup>
        <Row
          icon="group-add"
          title={phrase('Next, import residents', '下一步：导入住户')}
          onPress={() => go.replace('ImportResidents')}
        />
      </RowGroup>
    </ImportFlow>
  );
}
