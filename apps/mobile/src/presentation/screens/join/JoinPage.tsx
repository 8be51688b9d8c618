import { listingApi } from '@smart-community/core/joining/api';
import { applicationInput, livesAsNames, membershipApi } from '@smart-community/core/people/memberships';
import { unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { call, uploadPhotos } from '../../../data/api';
import { refreshReplies } from '../../../data/cache';
import { changeSettings } from '../../../data/settings';
import { askToNotify } from '../../../infrastructure/notifications';
import { ActionButton } from '../../components/Buttons';
import { ChoiceField, TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { PhotosField } from '../../components/forms/PhotosField';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { optionsOf } from '../../components/Pills';
import { Row, RowGroup } from '../../components/Rows';
import { Spinner } from '../../components/States';
import { useAccount } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { ListedHomeCard } from '../joining/ListedHomeCard';
import { forgetLink } from '../joining/poster-link';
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
      forgetLink();
      changeSettings({ communityId });
    },
  });
  const { value: home, onChange: setHome } = useController({ control: form.control, name: 'home' }).field;
  const listed = useList(listingApi.mine, { stored: false });
  const [wantsAnother, setWantsAnother] = useState(false);
  // Someone on an office's list needs no application.
  if (listed.data?.length && !wantsAnother) {
    return (
      <Page title={phrase('Is this your home?', '这是您的房屋吗？')} reply={listed}>
        {listed.data.map(offer => (
          <ListedHomeCard key={offer.id} home={offer} onJoined={() => go.canGoBack() && go.goBack()} />
        ))}
        <ActionButton
          variant="quiet"
          label={phrase('Apply for another home', '申请其他房屋')}
          onPress={() => setWantsAnother(true)}
        />
      </Page>
    );
  }
  if (!home && !listed.data && !listed.error) return <Spinner />;
  if (!home)
    return (
      <HomeChooser onChoose={setHome} onBack={wantsAnother ? () => setWantsAnother(false) : undefined} />
    );
  return (
    <FormPage
      title={phrase('Apply to join', '申请入住')}
      onBack={() => setHome(null)}
      form={form}
      submitLabel={phrase('Send the application', '提交申请')}
    >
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
            'A deed, lease or utility bill. Only you and the approving staff see it, and it is deleted 30 days after the decision.',
            '房产证、租约或水电账单。仅您和审核人员可见，审核完成 30 天后删除。',
          )}
        />
      </Panel>
    </FormPage>
  );
}
