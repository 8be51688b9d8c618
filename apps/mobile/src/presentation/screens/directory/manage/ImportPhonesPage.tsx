import { directoryManageApi } from '@smart-community/core/directory/manage';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ImportFlow } from '../../imports/ImportFlow';

export default function ImportPhonesPage(): ReactElement {
  return (
    <ImportFlow
      route={directoryManageApi.import}
      title={phrase('Import service phones', '导入服务电话')}
      hint={phrase(
        'Each row needs a name and a number. A name that is already listed is updated, and nothing is deleted.',
        '每行需填写名称和电话。已有的名称会被更新，不会删除任何条目。',
      )}
    />
  );
}
