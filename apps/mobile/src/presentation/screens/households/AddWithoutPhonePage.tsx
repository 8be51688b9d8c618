import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { UnitPicker } from '../../components/forms/UnitPicker';
import { Page } from '../../components/Page';
import { Callout } from '../../components/Tag';
import { useGo } from '../../navigation/types';

export default function AddWithoutPhonePage(): ReactElement {
  const go = useGo();
  return (
    <Page title={phrase('Choose their home', '选择房屋')}>
      <Callout
        words={phrase(
          'This adds someone with no smartphone. Everyone else joins in the app.',
          '此处用于添加无智能手机的住户，其他人请在应用中自行加入。',
        )}
      />
      <UnitPicker
        single
        value={[]}
        onChange={([unit]) => go.replace('AddToHousehold', { unitId: unit!.id, hasPhone: false })}
      />
    </Page>
  );
}
