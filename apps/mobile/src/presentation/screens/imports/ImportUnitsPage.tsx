import { importApi } from '@smart-community/core/imports/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ImportFlow } from './ImportFlow';

export default function ImportUnitsPage(): ReactElement {
  return (
    <ImportFlow
      route={importApi.units}
      title={phrase('Import units', '导入房屋')}
      hint={phrase(
        'The file needs a building and a number for each unit. Entrance and area are optional.',
        '文件须包含楼栋和房号，单元和面积选填。',
      )}
    />
  );
}
