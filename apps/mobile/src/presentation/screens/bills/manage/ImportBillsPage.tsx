import { billApi } from '@smart-community/core/bills/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ImportFlow } from '../../imports/ImportFlow';

export default function ImportBillsPage(): ReactElement {
  return (
    <ImportFlow
      route={billApi.import}
      title={phrase('Import bills', '导入账单')}
      hint={phrase(
        'Each row needs a building, a number, a period, an item and an amount. With no due date, a bill is due at the end of its month. Paid bills are never changed.',
        '每行须包含楼栋、房号、账期、项目和金额。未填截止日的以当月最后一天为准。已缴账单不会被更改。',
      )}
    />
  );
}
