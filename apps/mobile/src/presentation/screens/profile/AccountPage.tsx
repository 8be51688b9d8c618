import { displayAddress } from '@smart-community/core/accounts/api';
import { profileApi } from '@smart-community/core/accounts/profile';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { shareFile } from '../../../infrastructure/share';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useGo } from '../../navigation/types';
import { AppLockToggle } from './AppLockToggle';
import { NameSheet } from './NameSheet';

const notSet = phrase('Not set', '未设置');

export default function AccountPage(): ReactElement {
  const go = useGo();
  const { user } = useAccount();
  const [isRenaming, setRenaming] = useState(false);
  const exporting = useAction(async () => shareFile(await call(profileApi.exportData), 'my-data.json'));
  return (
    <Page title={phrase('Account and privacy', '账号与隐私')}>
      <RowGroup>
        <Row
          icon="person"
          title={phrase('Name', '姓名')}
          detail={user.name || notSet}
          onPress={() => setRenaming(true)}
        />
        <Row
          icon="phone-iphone"
          title={phrase('Mobile number', '手机号')}
          detail={user.phone ? displayAddress(user.phone) : notSet}
          onPress={() => go.navigate('ChangeNumber')}
        />
        {user.email && <Row icon="mail" title={phrase('E-mail', '邮箱')} detail={user.email} />}
      </RowGroup>
      <AppLockToggle />
      <RowGroup>
        <Row
          icon="download"
          title={phrase('Export my data', '导出我的数据')}
          detail={
            exporting.isBusy
              ? phrase('Preparing the file…', '正在生成文件…')
              : phrase('One file, which includes your door history', '包含开门记录在内的一个文件')
          }
          onPress={exporting.run}
        />
      </RowGroup>
      {isRenaming && <NameSheet onClose={() => setRenaming(false)} />}
    </Page>
  );
}
