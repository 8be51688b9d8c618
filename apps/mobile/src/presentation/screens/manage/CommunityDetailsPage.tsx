import { communityApi, communityInput } from '@smart-community/core/communities/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Panel } from '../../components/Layout';
import { useAccount } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useGo } from '../../navigation/types';
import { CommunityFields } from './CommunityFields';

export default function CommunityDetailsPage(): ReactElement {
  const go = useGo();
  const form = useApiForm({
    schema: communityInput,
    defaults: useAccount().community!,
    send: body => call(communityApi.update, { body }),
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  return (
    <FormPage title={phrase('Community details', '小区资料')} form={form}>
      <Panel>
        <CommunityFields form={form} />
        <TextField
          form={form}
          name="lat"
          label={phrase('Latitude by GPS (optional)', 'GPS 纬度（选填）')}
          keyboardType="numbers-and-punctuation"
        />
        <TextField
          form={form}
          name="lng"
          label={phrase('Longitude by GPS (optional)', 'GPS 经度（选填）')}
          keyboardType="numbers-and-punctuation"
        />
      </Panel>
    </FormPage>
  );
}
