import { applicationInput, livesAsNames, membershipApi } from '@smart-community/core/people/memberships';
import { unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { call, uploadPhotos } from '../../../data/api';
import { refreshReplies } from '../../../data/cache';
import { changeSettings } from '../../../data/settings';
import { askToNotify } from '../../../infrastructure/notifications';
import { ChoiceField, DraftNote, SubmitButton, TextField } from '../../components/forms/Fields';
import { PhotosField } from '../../components/forms/PhotosField';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { optionsOf } from '../../components/Pills';
import { Row, RowGroup } from '../../components/Rows';
import { useAccount } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useGo } from '../../navigation/types';
import { HomeChooser, type ChosenHome } from './HomeChooser';

const schema = applicationInput.pick({ name: true, livesAs: true }).extend({
  home: z.custom<ChosenHome | null>(),
  proof: z.array(z.string()).min(1),
});

async function apply({ home, proof, name, livesAs }: z.input<typeof schema>): Promise<string> {
  const [proofId = ''] = await uploadPhotos(proof);
  const { community, unit } = home!;
  await call(membershipApi.apply, {
    params: { id: community.id },
    body: { unitId: unit.id, name, livesAs, proofId },
  });
  return community.id;
}

export default function JoinPage(): ReactElement {
  const go = useGo();
  const form = useApiForm({
    schema,
    defaults: { name: useAccount().user.name, livesAs: 'owner', home: null, proof: [] },
    draft: 'join',
    send: apply,
    async onDone(communityId) {
      // Asked now, when there is news to wait for, and never between a cold start and a door.
      void askToNotify();
      await refreshReplies();
      if (go.canGoBack()) go.goBack();
      changeSettings({ communityId });
    },
  });
  const { value: home, onChange: setHome } = useController({ control: form.control, name: 'home' }).field;
  if (!home) return <HomeChooser onChoose={setHome} />;
  return (
    <Page
      title={phrase('Apply to join', '申请入住')}
      onBack={() => setHome(null)}
      footer={<SubmitButton form={form} label={phrase('Send the application', '提交申请')} />}
    >
      <DraftNote form={form} />
      <RowGroup>
        <Row
          icon="home"
          title={unitLabel(home.unit)}
          detail={home.community.name}
          onPress={() => setHome(null)}
        />
      </RowGroup>
      <Panel>
        <TextField form={form} name="name" label={phrase('Your name', '您的姓名')} autoComplete="name" />
        <ChoiceField
          form={form}
          name="livesAs"
          label={phrase('You live here as', '您的身份')}
          options={optionsOf(livesAsNames)}
        />
        <PhotosField
          form={form}
          name="proof"
          max={1}
          label={phrase('Proof that you live here', '居住证明')}
          hint={phrase(
            'A deed, lease or utility bill. Only you and the approving staff can see it.',
            '房产证、租约或水电账单。仅您和审核人员可见。',
          )}
        />
      </Panel>
    </Page>
  );
}
