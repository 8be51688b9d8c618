import { importApi } from '@smart-community/core/imports/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '../../components/Rows';
import { useGo } from '../../navigation/types';
import { ImportFlow } from '../imports/ImportFlow';

export default function ImportResidentsPage(): ReactElement {
  const go = useGo();
  return (
    <ImportFlow
      route={importApi.residents}
      title={phrase('Import residents', '导入住户')}
      hint={phrase(
        'Each row needs a unit that exists, a name, and a mobile number or e-mail. Whoever signs in with it joins that home with no approval, as its owner unless the row says tenant or family.',
        '每行须包含已有的房屋、姓名，以及手机号或邮箱。用该手机号或邮箱登录的人无需审核即可入住；未注明租户或家属的按业主处理。',
      )}
    >
      <RowGroup>
        <Row
          icon="qr-code-2"
          title={phrase('Next, print the lobby poster', '下一步：打印大堂海报')}
          detail={phrase('It tells residents how to join.', '告诉住户如何加入。')}
          onPress={() => go.replace('LobbyPoster')}
        />
      </RowGroup>
    </ImportFlow>
  );
}
